import { sendFriendRequest } from '../../friend-factories.js';
import {
  allowOwner,
  allowStudents,
  type RouteCases,
  type RouteContext,
  type RouteInput,
  type Statuses,
} from '../route-case.js';

const ANY_MENTOR: Statuses = [401, 403, 403, 200, 200, 403];
const LINKED_MENTOR_ONLY: Statuses = [401, 403, 403, 200, 403, 403];

async function createFriendRequestInput({ app, student }: RouteContext): Promise<RouteInput> {
  return { params: { id: await sendFriendRequest(await app.createUser('student'), student) } };
}

function buildMentorCodeInput({ unlinkedMentor }: RouteContext): RouteInput {
  return { body: { code: unlinkedMentor.linkCode } };
}

function buildStudentInput({ student }: RouteContext): RouteInput {
  return { params: { studentId: student.id } };
}

export const PEOPLE_CASES: RouteCases = {
  'GET /friends': [allowStudents(200), createFriendRequestInput],
  'POST /friends': [
    allowStudents(200),
    async ({ app }) => ({ body: { code: (await app.createUser('student')).linkCode } }),
  ],
  'POST /friends/{id}/accept': [allowOwner(204), createFriendRequestInput],
  'POST /friends/{id}/decline': [allowOwner(204), createFriendRequestInput],
  'DELETE /friends/{id}': [allowStudents(204), createFriendRequestInput],

  'GET /mentors': [allowStudents(200)],
  'POST /mentors/lookup': [allowStudents(200), buildMentorCodeInput],
  'POST /mentors': [allowStudents(204), buildMentorCodeInput],
  'POST /mentors/invite': [allowStudents(200)],
  'DELETE /mentors/invite': [allowStudents(204)],
  'DELETE /mentors/{mentorId}': [
    allowStudents(204),
    ({ mentor }) => ({ params: { mentorId: mentor.id } }),
  ],

  'GET /students': [ANY_MENTOR],
  'POST /students': [
    ANY_MENTOR,
    async ({ otherStudent }) => {
      const { body } = await otherStudent.post('/mentors/invite').expect(200);
      return { body: { code: body.code } };
    },
  ],
  'GET /students/{studentId}': [LINKED_MENTOR_ONLY, buildStudentInput],
  'GET /students/{studentId}/activity': [
    LINKED_MENTOR_ONLY,
    (context) => ({ ...buildStudentInput(context), query: { month: '2027-01' } }),
  ],
  'DELETE /students/{studentId}': [[401, 403, 403, 204, 204, 403], buildStudentInput],
};
