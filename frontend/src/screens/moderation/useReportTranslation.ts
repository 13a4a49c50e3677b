import { translateReportEndpoint, type ReportDetails } from '@carrel/common/api/moderation';
import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useEndpointQuery } from '../../hooks/useEndpoint';

/** `report` in the moderator's language while translation is on. A failed text stays as it is. */
export function useReportTranslation(report: ReportDetails) {
  const { language } = useAccount().profile;
  const [isOn, setIsOn] = useState(false);
  const query = useEndpointQuery(
    translateReportEndpoint,
    { reportId: report.id, language },
    // Fetched only on request, because each fetch calls the model.
    { enabled: false, gcTime: 0 },
  );
  const isComplete = query.data && ![query.data.note, ...query.data.evidence].includes(null);
  const translation = isOn ? query.data : undefined;

  function toggleTranslation() {
    setIsOn(!translation);
    if (!translation && !isComplete) void query.refetch();
  }

  return {
    shownReport: {
      ...report,
      note: translation?.note ?? report.note,
      evidence: report.evidence.map((item, index) => ({
        ...item,
        text: translation?.evidence[index] ?? item.text,
      })),
    },
    translation,
    isComplete,
    query,
    toggleTranslation,
  };
}
