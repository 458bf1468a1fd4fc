import { documentsForm, formOf, PDF } from '../files';
import { PASSWORD, unique } from '../world';
import { anyone, type Line, moderator, signedIn, student, worker } from './lines';
import { MODERATORS, secretOf } from './secrets';

const [OK, HIDDEN, CLOSED, DENIED, PENDING] = [
  'ok',
  'not_found',
  'unavailable',
  'not_allowed',
  'not_verified',
] as const;
const newLogin = () => ({ email: `${unique()}@example.com`, password: PASSWORD });
const newPassword = 'quiet-maple-ferry';

/**
 * One line for each route: a valid call, and what each caller gets. The tests of access, leaks, screening and
 * bad input all run from it. The three outcomes are those of a stranger, a blocked user and an unverified worker.
 */
// prettier-ignore
export const EXPECTATIONS: Record<string, Line> = {
  health: anyone(OK),
  getServiceInfo: anyone(OK),
  register: anyone(OK, () => ({ body: newLogin() })),
  login: anyone(OK, (_, { self }) => ({ body: { email: self.email, password: PASSWORD } })),
  resetPassword: anyone(OK, (s) => ({ body: { code: s.resetCode(), newPassword } })),
  logout: signedIn(),
  getAccount: signedIn(),
  deleteAccount: signedIn((s) => ({ given: s.message() })),
  changePassword: student(OK, OK, OK, () => ({ body: { currentPassword: PASSWORD, newPassword } })),
  updateSettings: student(OK, OK, OK, () => ({ body: { paused: true } })),

  saveProfile: worker(OK, OK, OK, (_, { self }) => ({ body: self.profile })),
  getPerson: student(OK, HIDDEN, OK, (_, { other }) => ({ id: other.id })),
  searchPeople: student(OK, OK, OK),
  submitVerification: worker('wrong_state', OK, OK, (s) => ({ given: s.loseApproval(), form: documentsForm() })),
  askToBeRecruiter: worker(OK, OK, OK),

  sendRequest: student(OK, HIDDEN, PENDING, (_, { other }) => ({ body: { toId: other.id, presetId: 2 } })),
  listRequests: worker(OK, OK, OK, (s) => ({ given: s.request() })),
  getRequestAllowance: student(OK, OK, OK),
  acceptRequest: worker(HIDDEN, HIDDEN, PENDING, (s) => ({ id: s.request() })),
  declineRequest: worker(HIDDEN, HIDDEN, OK, (s) => ({ id: s.request() })),
  withdrawRequest: student(HIDDEN, HIDDEN, HIDDEN, (s) => ({ id: s.request() })),

  getInbox: student(OK, OK, OK),
  listThreads: student(OK, OK, OK, (s) => ({ given: s.message() })),
  getThread: student(HIDDEN, OK, OK, (s) => ({ id: s.thread(), given: s.message() })),
  listMessages: student(HIDDEN, OK, OK, (s) => ({ id: s.thread(), given: s.message() })),
  sendMessage: student(HIDDEN, CLOSED, PENDING, (s) => ({ id: s.thread(), body: { text: s.between() } })),
  markRead: student(HIDDEN, OK, OK, (s) => ({ id: s.thread(), body: { upTo: '2027-03-01T00:00:00Z' } })),
  uploadAttachment: student(HIDDEN, CLOSED, PENDING, (s) => ({ id: s.thread(), form: formOf({ file: ['a.pdf', PDF] }) })),
  getFile: student(HIDDEN, OK, OK, (s) => ({ id: s.file() })),
  requestCorrection: student(HIDDEN, CLOSED, PENDING, (s) => ({ id: s.thread(), body: { attachmentUrl: s.upload() } })),
  returnCorrection: worker(HIDDEN, CLOSED, PENDING, (s) => ({ id: s.entrySheet(), body: { text: s.between() } })),

  proposeVisit: student(HIDDEN, CLOSED, PENDING, (s) => ({ id: s.thread(), body: s.plan(5) })),
  counterVisit: worker(HIDDEN, CLOSED, PENDING, (s) => ({ id: s.proposal(), body: s.plan(5) })),
  acceptVisit: worker(HIDDEN, 'wrong_state', PENDING, (s) => ({ id: s.proposal(), body: { noAlcohol: true } })),
  declineVisit: worker(HIDDEN, 'wrong_state', 'wrong_state', (s) => ({ id: s.proposal() })),
  cancelVisit: student(HIDDEN, OK, OK, (s) => ({ id: s.visit() })),
  completeVisit: student(HIDDEN, OK, OK, (s) => ({ id: s.pastVisit() })),
  getVisit: student(HIDDEN, OK, OK, (s) => ({ id: s.visit() })),
  listUpcomingVisits: student(OK, OK, OK, (s) => ({ given: s.visit() })),
  getVisitCalendar: student(HIDDEN, 'wrong_state', 'wrong_state', (s) => ({ id: s.visit() })),
  reviewVisit: student(HIDDEN, OK, DENIED, (s) => ({ id: s.completedVisit(), body: { stars: 4 } })),
  answerConduct: student(HIDDEN, OK, DENIED, (s) => ({ id: s.completedVisit(), body: { keptRules: false } })),
  listReviews: student(OK, HIDDEN, OK, (s) => ({ id: s.worker.id, given: s.review() })),

  listPosts: student(OK, OK, OK, (s) => ({ given: s.post() })),
  createPost: student(OK, OK, PENDING, () => ({ body: { text: 'How long is a first interview?' } })),
  getPost: worker(OK, HIDDEN, OK, (s) => ({ id: s.post() })),
  deletePost: student(DENIED, OK, DENIED, (s) => ({ id: s.post() })),
  boostPost: student(DENIED, OK, PENDING, (s) => ({ id: s.post(), body: {}, given: s.points() })),
  listComments: worker(OK, HIDDEN, OK, (s) => ({ id: s.post(), given: s.comment() })),
  createComment: worker(OK, HIDDEN, PENDING, (s) => ({ id: s.post(), body: { text: 'Half an hour.' } })),
  deleteComment: worker(DENIED, OK, OK, (s) => ({ id: s.comment() })),

  sendOffer: worker(OK, HIDDEN, PENDING, (s) => ({ body: { toId: s.student.id, kind: 'scout', title: 'Design team', body: 'Shall we talk?' } })),
  getOfferObstacle: worker(OK, HIDDEN, OK, (s) => ({ id: s.student.id })),
  listOffers: student(OK, OK, OK, (s) => ({ given: s.offer() })),
  acceptOffer: student(HIDDEN, HIDDEN, HIDDEN, (s) => ({ id: s.offer() })),
  declineOffer: student(HIDDEN, HIDDEN, HIDDEN, (s) => ({ id: s.offer() })),
  publishPosting: worker(OK, OK, PENDING, (s) => ({ body: { title: 'Summer internship', body: 'Two weeks.', deadline: s.dateIn(9) } })),
  getPostingObstacle: worker(OK, OK, OK),
  listPostings: student(OK, OK, OK, (s) => ({ given: s.posting() })),
  acceptPosting: student(OK, HIDDEN, DENIED, (s) => ({ id: s.posting() })),
  declinePosting: student(OK, HIDDEN, DENIED, (s) => ({ id: s.posting() })),
  closePosting: worker(HIDDEN, OK, OK, (s) => ({ id: s.posting() })),

  getSubscription: student(OK, OK, OK),
  subscribe: student(OK, OK, OK),
  restoreSubscription: student(OK, OK, OK),
  cancelSubscription: student(OK, OK, OK),
  listPoints: student(OK, OK, OK, (s) => ({ given: s.points() })),

  report: worker(HIDDEN, OK, OK, (s) => ({ body: { targetType: 'message', targetId: s.message(), reason: secretOf(MODERATORS) } })),
  block: student(OK, OK, OK, (_, { other }) => ({ id: other.id })),
  unblock: student(OK, OK, OK, (_, { other }) => ({ id: other.id })),
  listBlocks: student(OK, OK, OK, (s) => ({ given: s.stranger().then(({ id }) => s.student.call('block', { params: { id } })) })),
  listYellowCards: student(OK, OK, OK, (s) => ({ given: s.card() })),
  getRefuseList: student(OK, OK, OK),
  noteRefusal: student(OK, OK, OK, () => ({ body: { rule: 'slander' } })),

  'console.createFirstModerator': anyone(DENIED, (s) => ({ given: s.moderator(), body: { code: 'a guess', name: 'Mio', ...newLogin() } })),
  'console.signIn': anyone('wrong_credentials', (_, { self }) => ({ body: { email: self.email, password: PASSWORD } })),
  'console.signOut': moderator(),
  'console.listModerators': moderator(),
  'console.addModerator': moderator(() => ({ body: { name: 'Mio', ...newLogin() } })),
  'console.listLog': moderator((s) => ({ given: s.card() })),
  'console.countQueues': moderator(),
  'console.listSubmissions': moderator((s) => ({ given: s.submission() })),
  'console.getDocument': moderator((s) => ({ id: s.document() })),
  'console.approve': moderator((s) => ({ id: s.submission(), body: {} })),
  'console.reject': moderator((s) => ({ id: s.submission(), body: { reason: 'Blurred' } })),
  'console.listRecruiters': moderator(),
  'console.setRecruiter': moderator((s) => ({ id: s.worker.id, body: { recruiter: false } })),
  'console.listCases': moderator((s) => ({ query: { queue: 'reported' }, given: s.openCase() })),
  'console.getCase': moderator((s) => ({ id: s.openCase() })),
  'console.getCaseFile': moderator((s) => ({ params: { id: s.openCase(), messageId: s.message() } })),
  'console.decideCase': moderator((s) => ({ id: s.openCase(), body: { remove: true, penalty: 'card', reason: 'Rude' } })),
  'console.undoRemoval': moderator((s) => ({ id: s.removal() })),
  'console.findUsers': moderator((s) => ({ query: { text: s.student.email } })),
  'console.getUser': moderator((s) => ({ id: s.student.id })),
  'console.penalise': moderator((s) => ({ id: s.student.id, body: { penalty: 'suspend', reason: 'Rude' } })),
  'console.liftSuspension': moderator((s) => ({ id: s.student.id })),
  'console.undoCard': moderator((s) => ({ id: s.card() })),
  'console.listWords': moderator(),
  'console.saveWords': moderator(() => ({ body: { lines: unique(), list: 'watched', rule: 'slander' } })),
  'console.removeWord': moderator(() => ({ body: { text: unique() } })),
  'console.tryText': moderator(() => ({ body: { text: 'Hello' } })),
};
