import { SECOND_MS } from '@carrel/common/duration';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/formatters';

export function CallTimer({ answeredAt }: { answeredAt: Date }) {
  const elapsedMs = useNow(SECOND_MS).getTime() - answeredAt.getTime();
  return formatDuration(Math.max(0, elapsedMs / SECOND_MS));
}
