import { ApiError, type Role } from '@alumni/contract';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Button,
  Checkbox,
  ChipChoice,
  LinkRow,
  Row,
  RowGroup,
  Select,
  Sheet,
  Text,
  TextField,
} from '@/components/ui';
import { INDUSTRY_OPTIONS } from '@/constants/industry-options';
import { useAccount } from '@/hooks/use-account';
import { promptForPremium } from '@/lib/premium-prompt';
import { filtersSchema, type Filters } from '@/lib/search-filters';

interface Props {
  role: Role;
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

type Draft = Omit<Filters, 'joinYear'> & { joinYear?: string };
type TextName = 'company' | 'jobType' | 'university' | 'joinYear';

const INDUSTRIES_OR_ANY = [{ value: undefined, label: 'Any industry' }, ...INDUSTRY_OPTIONS];
const RATINGS = [
  { value: undefined, label: 'Any' },
  { value: 3, label: '3+ stars' },
  { value: 4, label: '4+ stars' },
  { value: 5, label: '5 stars' },
];

function LockedFilters(): ReactElement {
  return (
    <RowGroup>
      {['Join year', 'Minimum rating', 'Replies fast'].map((label) => (
        <LinkRow
          key={label}
          label={label}
          trailing={<Badge label="Premium" tone="warning" icon="lock-closed" />}
          onPress={() =>
            promptForPremium('Filtering by join year, rating and speed of reply is part of Premium.')
          }
        />
      ))}
    </RowGroup>
  );
}

export function FilterSheet({ role, filters, onApply, onClose }: Props): ReactElement {
  const { isPremium } = useAccount();
  const [draft, setDraft] = useState<Draft>({ ...filters, joinYear: filters.joinYear?.toString() });
  const [errors, setErrors] = useState<Record<string, string>>();
  const change = (part: Draft): void => setDraft({ ...draft, ...part });

  function apply(): void {
    const { data, error } = filtersSchema.safeParse({
      ...draft,
      joinYear: draft.joinYear?.trim() || undefined,
    });
    if (error) setErrors(ApiError.fromIssues(error.issues).body.fields);
    else onApply(data);
  }

  const textFilter = (name: TextName, label: string): ReactElement => (
    <TextField
      label={label}
      value={draft[name] ?? ''}
      error={errors?.[name]}
      inputMode={name === 'joinYear' ? 'numeric' : 'text'}
      onChange={(text) => change({ [name]: text })}
      onSubmitEditing={apply}
    />
  );

  return (
    <Sheet
      title="Filters"

      onClose={onClose}
      footer={
        <Row>
          <Button variant="outlined" label="Clear all" onPress={() => onApply({})} />
          <Button grow label="Show results" onPress={apply} />
        </Row>
      }
    >
      <Select
        label="Industry"
        options={INDUSTRIES_OR_ANY}
        value={draft.industry}
        onChange={(industry) => change({ industry })}
      />
      {role === 'worker' && textFilter('company', 'Company')}
      {role === 'worker' && textFilter('jobType', 'Job type')}
      {textFilter('university', 'University')}
      {role === 'worker' && !isPremium && <LockedFilters />}
      {role === 'worker' && isPremium && (
        <>
          <Text variant="name">Premium filters</Text>
          {textFilter('joinYear', 'Join year')}
          <ChipChoice
            label="Minimum rating"
            options={RATINGS}
            value={draft.minRating}
            onChange={(minRating) => change({ minRating })}
          />
          <Checkbox
            label="Replies fast"
            hint="Usually answers a request within a day."
            value={draft.repliesFast}
            onChange={(repliesFast) => change({ repliesFast })}
          />
        </>
      )}
    </Sheet>
  );
}
