import type { Role } from '@alumni/contract';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Column, Field, RadioCard } from '@/components/ui';
import type { ProfileForm } from '@/hooks/use-profile-form';

const CHOICES = [
  { role: 'student', label: 'Student', detail: 'Find working people to ask about their jobs.' },
  { role: 'worker', label: 'Working person', detail: 'Advise students, once your documents are checked.' },
] as const;

export function RoleChoice({ form }: { form: ProfileForm }): ReactElement {
  const chosen = useWatch({ control: form.control, name: 'role' });
  // A student's profile holds no employment, so what was typed there waits here.
  const setAside = useRef<unknown>({ company: '', jobType: '', joinYear: '' });

  function choose(role: Role): void {
    if (role === chosen) return;
    if (role === 'student') setAside.current = { ...form.getValues('employment') };
    form.setValue('role', role);
    form.setValue('employment', role === 'worker' ? (setAside.current as never) : null);
  }

  return (
    <Field label="I am a" hint="This cannot be changed later.">
      <Column role="radiogroup" aria-label="I am a" gap="sm">
        {CHOICES.map(({ role, ...words }) => (
          <RadioCard key={role} {...words} chosen={role === chosen} onPress={() => choose(role)} />
        ))}
      </Column>
    </Field>
  );
}
