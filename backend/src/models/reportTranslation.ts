import type { Language } from '@carrel/common/languages';
import { hasLetters } from '@carrel/common/rules/translation';
import type { BackendContext } from '../context';
import { getOpenReport, type ReportAccess } from './reportQueue';
import { translateInBatches } from './translationBatches';

/** Stores nothing, so that a report holds one copy of its evidence. */
export async function translateReport(
  context: BackendContext,
  access: ReportAccess,
  language: Language,
) {
  const report = await getOpenReport(access, context.now);
  const sources = [report.note, ...report.evidence.map(({ text }) => text)].map((body, index) => ({
    id: String(index),
    body,
  }));
  const translations = new Map(
    await translateInBatches(context, {
      readerId: access.moderatorId,
      sources: sources.filter(({ body }) => hasLetters(body)),
      language,
    }),
  );
  const [note = null, ...evidence] = sources.map(({ id, body }) =>
    hasLetters(body) ? (translations.get(id) ?? null) : body,
  );
  return { note, evidence, modelLabel: context.model.label };
}
