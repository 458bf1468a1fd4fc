import {
  EARLIEST_START,
  LATEST_END,
  PLACE_TYPE_NAMES,
  PLACE_TYPES,
  VISIT_PURPOSE,
  visitInput,
  visitPlanError,
  type PlaceType,
  type Visit,
} from '@alumni/contract';
import { router } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormField, FormSubmit, FormText } from '@/components/form';
import {
  Badge,
  Checkbox,
  ChipChoice,
  Column,
  FieldNote,
  Icon,
  NotLoaded,
  Row,
  ScrollScreen,
  Text,
  WhenField,
} from '@/components/ui';
import { askToNotify } from '@/hooks/talks/use-alerts';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteQuery } from '@/hooks/use-route-query';
import { serverNow } from '@/lib/server-clock';
import { formatClock } from '@/utils/dates';
import { foreignZoneName, wallDate } from '@/utils/visit-times';
import { PLEDGE } from './visit-actions';

const PLACE_OPTIONS = PLACE_TYPES.map((value) => ({ value, label: PLACE_TYPE_NAMES[value] }));
const PLACE_EXAMPLES: Record<PlaceType, string> = {
  cafe: 'The café and its branch',
  office: 'The company and its building',
  online: 'Zoom, Google Meet or Teams',
  other: 'A public place, such as a library',
};
const WHEN_FIELDS = ['date', 'startTime', 'endTime'] as const;
const DAY_MS = 24 * 60 * 60_000;

function startingPlan(
  zone: string,
  earlier?: Visit,
): Record<'date' | 'startTime' | 'endTime' | 'placeName', string> {
  if (!earlier) {
    const tomorrow = new Date(serverNow().getTime() + DAY_MS);
    return { date: wallDate(tomorrow, zone), startTime: '14:00', endTime: '15:00', placeName: '' };
  }
  return {
    date: wallDate(new Date(earlier.start), zone),
    startTime: formatClock(earlier.start, zone),
    endTime: formatClock(earlier.end, zone),
    placeName: earlier.placeName,
  };
}

/** The safety rules are part of validation, so that they show together with an unticked pledge, not after it. */
function safePlan(zone: string): typeof visitInput {
  return visitInput.superRefine((plan, context) => {
    const faults = visitPlanError(plan, zone, serverNow())?.body.fields ?? {};
    for (const [field, message] of Object.entries(faults))
      context.addIssue({ code: 'custom', path: [field], message });
  });
}

interface Props {
  header: ReactElement;
  threadId: string;
  /** The proposal that this one replaces. */
  counterTo?: Visit;
}

function PlanForm({ header, threadId, zone, counterTo }: Props & { zone: string }): ReactElement {
  const write = useThreadWrite(counterTo ? 'counterVisit' : 'proposeVisit', threadId);
  const schema = useMemo(() => safePlan(zone), [zone]);
  const form = useCheckedForm({
    schema,
    defaults: {
      ...startingPlan(zone, counterTo),
      placeType: counterTo?.placeType ?? 'cafe',
      noAlcohol: false,
    },
    send: (body) => write.send({ params: { id: counterTo?.id ?? threadId }, body }),
    onDone: () => {
      askToNotify();
      router.dismissTo(`/threads/${threadId}`);
    },
  });
  const { trigger } = form;
  const { errors, isSubmitted } = form.formState;
  // Changing one of these can mend the error beside another.
  const when = form.watch(WHEN_FIELDS).join();
  useEffect(() => {
    if (isSubmitted) void trigger(WHEN_FIELDS);
  }, [when, isSubmitted, trigger]);
  const zoneName = foreignZoneName(zone, serverNow());
  const timeError = [errors.startTime?.message, errors.endTime?.message].filter(Boolean).join(' ');
  const timeField = (name: 'startTime' | 'endTime', label: string): ReactElement => (
    <Column grow>
      <FormField form={form} name={name}>
        {({ value, onChange }) => <WhenField mode="time" {...{ label, value, onChange }} />}
      </FormField>
    </Column>
  );
  return (
    <ScrollScreen header={header} footer={<FormSubmit form={form} label="Send proposal" />}>
      <FormField form={form} name="date">
        {(field) => <WhenField {...field} mode="date" label="Date" earliest={wallDate(serverNow(), zone)} />}
      </FormField>
      <Column gap="xs">
        <Row gap="md" style={styles.times}>
          {timeField('startTime', 'Start time')}
          {timeField('endTime', 'End time')}
        </Row>
        <FieldNote error={timeError} hint={`Between ${EARLIEST_START} and ${LATEST_END}, online too.`} />
        {zoneName && (
          <Badge tone="info" icon="globe-outline" label={`These are in ${zoneName}, not this device’s`} />
        )}
      </Column>
      <FormField form={form} name="placeType">
        {(field) => <ChipChoice {...field} label="Place type" options={PLACE_OPTIONS} />}
      </FormField>
      <FormText
        form={form}
        name="placeName"
        label="Place name"
        placeholder={PLACE_EXAMPLES[form.watch('placeType')]}
        hint="No homes, karaoke, private rooms or drinking places."
      />
      <Column gap="xs">
        <Row accessible>
          <Text variant="label">Purpose</Text>
          <Icon name="lock-closed-outline" size={16} />
          <Text ink="quiet" style={styles.purpose}>
            {VISIT_PURPOSE}
          </Text>
        </Row>
        <FormField form={form} name="noAlcohol">
          {(field) => <Checkbox {...field} label={PLEDGE} />}
        </FormField>
      </Column>
    </ScrollScreen>
  );
}

export function VisitForm(props: Props): ReactElement {
  const service = useRouteQuery('getServiceInfo', {});
  if (service.data) return <PlanForm {...props} zone={service.data.timeZone} />;
  return (
    <ScrollScreen header={props.header}>
      <NotLoaded query={service} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' }, purpose: { flex: 1 } });
