/** `preferences/{userId}`: read and written by its owner. */
export interface Preferences {
  pushEnabled: boolean;
  digestEnabled: boolean;
}

/** `users/{userId}/readMarkers/{id}`, where the id is a connection id or INBOX_MARKER_ID. */
export interface ReadMarker {
  /** How many of the partner's messages the owner has seen. */
  readCount: number;
  readAt: Date;
}

export type ReadMarkersById = Record<string, ReadMarker>;

export const INBOX_MARKER_ID = 'inbox';
