import { Badge } from '../../components/Badge';
import { useContractStatus } from './hooks';

export function ContractStatusBadge({ contract }) {
  const { label, tone } = useContractStatus(contract);
  return <Badge label={label} tone={tone} />;
}
