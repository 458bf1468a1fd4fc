import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter, Navigate, Route, Routes } from 'react-router';
import './console.css';
import { CasePage, CaseQueue } from './cases';
import { Sections } from './sections';
import { Log, Moderators } from './staff';
import { UserPage, UserSearch } from './users';
import { WordLists } from './word-lists';
import { Recruiters } from './recruiters';
import { call, forgetSession, queries, useSession } from './server';
import { SignIn } from './sign-in';
import { THEME } from './theme';
import { VerificationQueue } from './verification';

function Console(): ReactElement {
  if (!useSession(({ token }) => token)) return <SignIn />;
  return (
    <>
      <header>
        <strong>Alumni Match</strong>
        <Sections />
        <button onClick={() => void call('signOut').then(forgetSession, forgetSession)}>Sign out</button>
      </header>
      <Routes>
        <Route path="/verification" element={<VerificationQueue />} />
        <Route path="/reported" element={<CaseQueue key="reported" queue="reported" />} />
        <Route path="/flagged" element={<CaseQueue key="flagged" queue="flagged" />} />
        <Route path="/cases/:id" element={<CasePage />} />
        <Route path="/users" element={<UserSearch />} />
        <Route path="/users/:id" element={<UserPage />} />
        <Route path="/words" element={<WordLists />} />
        <Route path="/moderators" element={<Moderators />} />
        <Route path="/log" element={<Log />} />
        <Route path="/recruiters" element={<Recruiters />} />
        <Route path="*" element={<Navigate to="/verification" replace />} />
      </Routes>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queries}>
    <style>{THEME}</style>
    <BrowserRouter basename="/console">
      <Console />
    </BrowserRouter>
  </QueryClientProvider>,
);
