import { FailureList } from './FailureList';
import { formatCount } from './format';
import { Text } from './Text';

const MAX_RENAMES = 20;

/**
 * What Save a copy could not write as it was.
 *
 * @param {{ report: import('../vault/exportItems').ExportReport }} props
 */
export function ExportSummary({ report: { failures, renamed } }) {
  const lines = renamed.slice(0, MAX_RENAMES).map(({ from, to }) => `${from} → ${to}`);
  if (renamed.length > MAX_RENAMES) lines.push(`And ${formatCount(renamed.length - MAX_RENAMES)} more.`);
  return (
    <>
      {failures.length > 0 && <FailureList failures={failures} />}
      {renamed.length > 0 && (
        <Text variant="note">{['These names were taken or not allowed there:', ...lines].join('\n')}</Text>
      )}
    </>
  );
}
