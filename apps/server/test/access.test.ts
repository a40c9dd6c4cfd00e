import { routes } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { hangWith, profileWith, useWorld } from './support/world';

const world = useWorld();

const OUTCOMES = {
  ok: 'ok',
  '401': 'no_session',
  '402': 'membership_required',
  ver: 'not_verified',
  sus: 'suspended',
  stf: 'not_staff',
  '404': 'not_found',
  hst: 'not_host',
  prf: 'profile_required',
  don: 'already_verified',
  res: 'nothing_to_restore',
  bad: 'wrong_code',
};

// From the spec, and not derived from the routes' own access levels.
// `blocked` pays, and is blocked by the member whose hang, post and profile are asked for.
const TABLE = `
                  signedOut unverified pending rejected suspended free paying blocked staff
getHealth         ok  ok  ok  ok  ok  ok  ok  ok  ok
getService        ok  ok  ok  ok  ok  ok  ok  ok  ok
startSignIn       ok  ok  ok  ok  ok  ok  ok  ok  ok
finishSignIn      bad bad bad bad bad bad bad bad bad
getMe             401 ok  ok  ok  ok  ok  ok  ok  ok
submitPhotos      401 prf ok  ok  sus don don don prf
putProfile        401 ok  ok  ok  sus ok  ok  ok  ok
restoreProfile    401 res res res sus res res res res
setVisibility     401 ok  ok  ok  sus ok  ok  ok  ok
setNoticeSwitches 401 ok  ok  ok  sus ok  ok  ok  ok
listNotices       401 ok  ok  ok  sus ok  ok  ok  ok
readNotices       401 ok  ok  ok  sus ok  ok  ok  ok
dismissNotices    401 ok  ok  ok  sus ok  ok  ok  ok
reportPresence    401 ver ver ver sus ok  ok  ok  ver
getHome           401 ver ver ver sus ok  ok  ok  ver
listCrew          401 ver ver ver sus ok  ok  ok  ver
listAirportHangs  401 ver ver ver sus ok  ok  ok  ver
getPerson         401 ver ver ver sus ok  ok  404 ver
createHang        401 ver ver ver sus 402 ok  ok  ver
getHang           401 ver ver ver sus ok  ok  404 ver
listMessages      401 ver ver ver sus 404 404 404 ver
setReadMark       401 ver ver ver sus 404 404 404 ver
getShownHang      401 ver ver ver sus 404 404 404 ver
listShownHangs    401 ver ver ver sus ok  ok  ok  ver
listShownWritings 401 ver ver ver sus ok  ok  ok  ver
waitForSpot       401 ver ver ver sus 402 ok  404 ver
stopWaiting       401 ver ver ver sus ok  ok  ok  ver
joinHang          401 ver ver ver sus 402 ok  404 ver
changeHang        401 ver ver ver sus hst hst 404 ver
cancelHang        401 ver ver ver sus hst hst 404 ver
removeGuest       401 ver ver ver sus hst hst 404 ver
leaveHang         401 ver ver ver sus ok  ok  ok  ver
listMyHangs       401 ver ver ver sus ok  ok  ok  ver
listPosts         401 ver ver ver sus ok  ok  ok  ver
createPost        401 ver ver ver sus 402 ok  ok  ver
getPost           401 ver ver ver sus ok  ok  404 ver
listComments      401 ver ver ver sus ok  ok  404 ver
createComment     401 ver ver ver sus 402 ok  404 ver
deleteComment     401 ver ver ver sus 404 404 404 ver
deletePost        401 ver ver ver sus 404 404 404 ver
createReport      401 ver ver ver sus ok  ok  ok  ver
block             401 ver ver ver sus ok  ok  ok  ver
listBlocks        401 ok  ok  ok  sus ok  ok  ok  ok
unblock           401 ok  ok  ok  sus ok  ok  ok  ok
getPlans          401 ok  ok  ok  sus ok  ok  ok  ok
recordPurchase    401 ver ver ver sus ok  ok  ok  ver
clearPresence     401 ok  ok  ok  sus ok  ok  ok  ok
listQueue         401 stf stf stf sus stf stf stf ok
leaseNext         401 stf stf stf sus stf stf stf ok
leaseSubmission   401 stf stf stf sus stf stf stf ok
getSubmission     401 stf stf stf sus stf stf stf ok
skipSubmission    401 stf stf stf sus stf stf stf ok
putAirlineNote    401 stf stf stf sus stf stf stf ok
releaseLeases     401 stf stf stf sus stf stf stf ok
getPhoto          401 stf stf stf sus stf stf stf ok
decide            401 stf stf stf sus stf stf stf ok
undoDecision      401 stf stf stf sus stf stf stf ok
revokeApproval    401 stf stf stf sus stf stf stf ok
listHistory       401 stf stf stf sus stf stf stf ok
listOwnDecisions  401 stf stf stf sus stf stf stf ok
listReviewers     401 stf stf stf sus stf stf stf ok
getMemberRecord   401 stf stf stf sus stf stf stf ok
getSafetyRecord   401 stf stf stf sus stf stf stf ok
listReports       401 stf stf stf sus stf stf stf ok
resolveReport     401 stf stf stf sus stf stf stf ok
hideContent       401 stf stf stf sus stf stf stf ok
unhideContent     401 stf stf stf sus stf stf stf ok
suspendMember     401 stf stf stf sus stf stf stf ok
listSuspensions   401 stf stf stf sus stf stf stf ok
liftSuspension    401 stf stf stf sus stf stf stf ok
getFounding       401 stf stf stf sus stf stf stf ok
setFoundingCap    401 stf stf stf sus stf stf stf ok
exportData        401 ok  ok  ok  ok  ok  ok  ok  ok
endOtherSessions  401 ok  ok  ok  ok  ok  ok  ok  ok
signOut           401 ok  ok  ok  ok  ok  ok  ok  ok
deleteAccount     401 ok  ok  ok  ok  ok  ok  ok  ok`;

const [kinds, ...rows] = TABLE.trim()
  .split('\n')
  .map((line) => line.split(/ +/));

const callers = {
  signedOut: () => world.nobody,
  unverified: () => world.signIn(),
  pending: () => world.applicant({ displayName: 'Ann' }),
  async rejected() {
    const person = await world.applicant();
    await world.decide(person.submission, 'No');
    return person;
  },
  async suspended(owner) {
    // Staff as well, since a suspension outranks that too.
    const person = await world.member('Raj', { identifier: { email: 'raj@staff.test' } });
    await world.suspend(person, owner);
    return person;
  },
  free: () => world.member('Ann', { paying: false }),
  paying: () => world.member('Ann'),
  async blocked(owner) {
    const person = await world.member('Ann');
    await owner.block(about(person));
    return person;
  },
  staff: () => world.staff(),
};

async function inputsAbout(owner) {
  const guest = await world.member('Guest');
  const { submission } = await world.applicant();
  const hang = await world.hang(owner, {}, guest);
  const full = await world.hang(owner, { maxSize: 2 }, guest);
  const post = await owner.createPost({ body: { type: 'tip', title: 'Tip', body: 'Text' } });
  const complaint = { body: { targetType: 'post', targetId: post.id, reason: 'spam' } };
  return {
    startSignIn: { body: { email: 'new@crew.test' } },
    finishSignIn: { body: { email: 'other@crew.test', code: '123456' } },
    submitPhotos: { files: await twoPhotos() },
    putProfile: { body: profileWith() },
    readNotices: { body: { ids: [] } },
    dismissNotices: { body: { ids: [] } },
    reportPresence: { body: { airportIata: 'LHR' } },
    getPerson: on(owner, { query: { via: 'airport' } }),
    createHang: { body: hangWith() },
    ...Object.fromEntries(
      ['getHang', 'listMessages', 'joinHang', 'changeHang', 'cancelHang', 'leaveHang'].map(
        (name) => [name, on(hang)],
      ),
    ),
    setReadMark: on(hang, { body: { seq: 1 } }),
    getShownHang: on(hang),
    deleteComment: on(await owner.createComment(on(post, { body: { body: 'Mine' } }))),
    deletePost: on(post),
    getSubmission: on(submission),
    skipSubmission: on(submission),
    putAirlineNote: { params: { airlineCode: 'BAW' }, body: { note: 'Blue lanyard' } },
    getMemberRecord: on(guest),
    getSafetyRecord: about(guest),
    hideContent: { params: { targetType: 'post', id: post.id } },
    unhideContent: { params: { targetType: 'post', id: post.id } },
    suspendMember: { ...about(guest), body: { reason: 'Threats' } },
    waitForSpot: on(full),
    stopWaiting: on(full),
    removeGuest: { params: { id: hang.id, userId: guest.id } },
    createPost: { body: { type: 'tip', title: 'Tip', body: 'Text' } },
    getPost: on(post),
    listComments: on(post),
    createComment: on(post, { body: { body: 'Reply' } }),
    createReport: complaint,
    block: about(owner),
    unblock: about(owner),
    recordPurchase: { body: { plan: 'monthly', store: 'local', transactionId: 'receipt' } },
    leaseSubmission: on(submission),
    getPhoto: { params: { id: submission.id, kind: 'badge' } },
    decide: on(submission, { body: { state: 'approved' } }),
    undoDecision: on(submission),
    revokeApproval: on(guest.submission, { body: { reason: 'Mistake' } }),
    resolveReport: on(await guest.createReport(complaint), { body: { action: 'dismiss' } }),
    liftSuspension: about(guest),
    setFoundingCap: { body: { cap: 10 } },
    deleteAccount: { body: { confirm: 'DELETE' } },
  };
}

test('the table has every route', () => {
  expect(rows.map(([name]) => name).sort()).toEqual(Object.keys(routes).sort());
});

test.each(kinds)('a caller who is %s may do what the table says', async (kind) => {
  const owner = await world.member('Owner');
  const inputs = await inputsAbout(owner);
  let caller = await callers[kind](owner);
  const [actual, expected] = [{}, {}];
  for (const [name, ...cells] of rows) {
    expected[name] = OUTCOMES[cells[kinds.indexOf(kind)]];
    actual[name] = await outcomeOf(caller[name]({ airport: 'LHR', ...inputs[name] }));
    if (name === 'signOut' && caller.identifier)
      caller = await world.signIn({ email: caller.identifier });
  }
  expect(actual).toEqual(expected);
});

test('no route takes a search, and none sends a message to a person', () => {
  const queryNames = Object.values(routes).flatMap(({ query }) => Object.keys(query?.shape ?? {}));
  expect(new Set(queryNames)).toEqual(
    new Set([
      'cursor',
      'after',
      'only',
      'type',
      'via',
      'viaId',
      'when',
      'airline',
      'action',
      'reviewer',
      'since',
      'before',
    ]),
  );
  const aboutPeople = Object.values(routes).filter(({ path }) => path.startsWith('/people'));
  expect(aboutPeople.map(({ method }) => method)).toEqual(['GET']);
});
