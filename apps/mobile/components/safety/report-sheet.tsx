import { LIMITS, reportInput, RULE_NAMES, type TargetType } from '@alumni/contract';
import { RULES } from '@alumni/text-check';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { ChipChoice, Sheet, Text } from '@/components/ui';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { refreshAll } from '@/lib/query-cache';
import { onSessionEnd } from '@/lib/session';

interface Target {
  targetType: TargetType;
  targetId: string;
}

const RULE_OPTIONS = [
  ...RULES.map((rule) => ({ value: rule, label: RULE_NAMES[rule] })),
  { value: null, label: 'Something else' },
];

const useReport = create<{ target: Target | null }>(() => ({ target: null }));
const close = (): void => useReport.setState({ target: null });
onSessionEnd(close);

/** Opens the report sheet over whichever screen is showing. */
export function openReport(targetType: TargetType, targetId: string): void {
  useReport.setState({ target: { targetType, targetId } });
}

function ReportForm({ target }: { target: Target }): ReactElement {
  const report = useRouteWrite('report');
  const form = useCheckedForm({
    schema: reportInput,
    defaults: { ...target, reason: '' },
    send: (body) => report.send({ body }),
    onDone: () => {
      close();
      showToast('Report sent. A moderator will look into it.');
      void refreshAll();
    },
  });
  return (
    <Sheet
      title={`Report this ${target.targetType === 'user' ? 'person' : target.targetType}`}
      onClose={() => form.leave(close)}
      footer={<FormSubmit form={form} label="Send report" />}
    >
      <Text variant="small" ink="quiet">
        Only moderators see your report. The person is never told who sent it.
      </Text>
      <FormField form={form} name="rule">
        {(field) => <ChipChoice {...field} label="What is it about?" options={RULE_OPTIONS} />}
      </FormField>
      <FormText form={form} name="reason" label="What happened" multiline limit={LIMITS.reportReason} />
    </Sheet>
  );
}

export function ReportSheet(): ReactElement | null {
  const target = useReport((state) => state.target);
  return target && <ReportForm key={target.targetId} target={target} />;
}
