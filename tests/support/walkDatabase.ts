import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

/** Discovers every collection by itself, and returns each document with its data as text. */
export async function walkDatabase(parent: Firestore | DocumentReference = getFirestore()) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      if (data)
        documents.push({
          path: reference.path,
          collectionId: collection.id,
          data,
          text: `${reference.path} ${JSON.stringify(data)}`,
        });
      documents.push(...(await walkDatabase(reference)));
    }
  }
  return documents;
}
