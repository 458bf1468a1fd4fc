import { useQuery } from '@tanstack/react-query';
import { Compass } from 'lucide-react';
import type { ReactElement } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { Navigate, Route, Routes } from 'react-router';
import { isTextBox } from '../hooks/use-shortcut';
import { useSession } from '../lib/server';
import { adoptServiceZone } from '../lib/time';
import { CasePage, CaseQueuePage } from '../pages/cases/case-pages';
import { LogPage } from '../pages/staff/log-page';
import { ModeratorsPage } from '../pages/staff/moderators-page';
import { PasswordPage } from '../pages/staff/password-page';
import { SignInPage } from '../pages/staff/sign-in-page';
import { UserLookupPage } from '../pages/users/user-lookup-page';
import { UserPage } from '../pages/users/user-page';
import { RecruitersPage } from '../pages/verification/recruiters-page';
import { VerificationPage } from '../pages/verification/verification-page';
import { WordListsPage } from '../pages/words/word-lists-page';
import { Page } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { Blank } from '../ui/states';
import { NoticeBar } from './notice-bar';
import { Sidebar } from './sidebar';

const home = <Navigate to="/verification" replace />;

const unknownPage = (
  <Page title="Not found">
    <Blank icon={Compass} title="There is no page at this address">
      Check the link, or choose a section from the menu.
    </Blank>
  </Page>
);

const pages = (
  <Routes>
    <Route index element={home} />
    <Route path="setup" element={home} />
    <Route path="verification/:id?" element={<VerificationPage />} />
    <Route path="reported/:id?" element={<CaseQueuePage key="reported" name="reported" />} />
    <Route path="flagged/:id?" element={<CaseQueuePage key="flagged" name="flagged" />} />
    <Route path="cases/:id" element={<CasePage />} />
    <Route path="recruiters" element={<RecruitersPage />} />
    <Route path="users" element={<UserLookupPage />} />
    <Route path="users/:id" element={<UserPage />} />
    <Route path="words" element={<WordListsPage />} />
    <Route path="moderators" element={<ModeratorsPage />} />
    <Route path="log" element={<LogPage />} />
    <Route path="password" element={<PasswordPage />} />
    <Route path="*" element={unknownPage} />
  </Routes>
);

/** Signing in takes the place of any page and keeps its address, so a pasted link opens afterwards. */
export function Console(): ReactElement {
  const signedIn = useSession(({ token }) => token !== null);
  useHotkeys('escape', ({ target, isComposing }) => isTextBox(target) && !isComposing && target.blur(), {
    enableOnFormTags: true,
  });
  const zone = useQuery({
    queryKey: ['serviceZone'],
    queryFn: adoptServiceZone,
    staleTime: 'static',
    enabled: signedIn,
  });
  if (!signedIn) return <SignInPage />;
  return (
    <div className="shell">
      <Sidebar zone={zone.data} />
      {zone.data ? (
        pages
      ) : (
        <main className="page">
          <Loaded from={zone}>{() => null}</Loaded>
        </main>
      )}
      <NoticeBar />
    </div>
  );
}
