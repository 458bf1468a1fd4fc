import { useState, type ReactElement } from 'react';
import { SwitchRow, type IconName } from '@/components/ui';
import { useAccount } from '@/hooks/use-account';
import { useRouteWrite } from '@/hooks/use-route-write';
import { useOnline } from '@/lib/connection';
import { updateAccount } from '@/lib/query-cache';

interface Props {
  setting: 'paused' | 'snsSharePermitted';
  label: string;
  detail: string;
  icon: IconName;
}

/** Moves at once, and moves back if the save fails. */
export function SettingSwitch({ setting, ...row }: Props): ReactElement {
  const saved = useAccount()[setting];
  const online = useOnline();
  const update = useRouteWrite('updateSettings', {
    onDone: (account) => updateAccount({ [setting]: account[setting] }),
  });
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === saved) setWanted(null);

  async function change(on: boolean): Promise<void> {
    if (update.busy) return;
    setWanted(on);
    if (!(await update.run({ body: { [setting]: on } }))) setWanted(null);
  }

  return <SwitchRow {...row} value={wanted ?? saved} disabled={!online} onChange={change} />;
}
