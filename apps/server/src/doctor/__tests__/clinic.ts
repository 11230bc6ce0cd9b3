import { MARKERS } from '@vena/core/markers';

export const PROFILE = { name: 'Maya Lindström', sex: 'female', birthDate: '1981-03-01' };

export function testOf(values, drawnAt = '2026-06-10') {
  return {
    drawnAt,
    results: Object.entries(values).map(([markerCode, value]) => ({
      markerCode,
      value,
      unit: MARKERS[markerCode].siUnit,
    })),
  };
}

/** A new member with one saved test, and the paths of its case and thread. */
export async function openCase(server, values = { LDL: 4.2 }, profile = PROFILE) {
  const member = await server.member(profile);
  const { body: test } = await member.post('/me/tests', testOf(values));
  const inbox = async () => (await member.get('/me/doctor-threads')).body;
  return {
    member,
    test,
    inbox,
    id: test.id,
    casePath: `/doctor/tests/${test.id}`,
    threadPath: `/me/doctor-threads/${test.id}`,
    thread: async () => (await inbox()).items[0],
    status: async () => (await member.get(`/me/tests/${test.id}`)).body.status,
  };
}

export async function findQueued(doctor, { id, member }, queue = 'review') {
  const { body } = await doctor.get(`/doctor/queue?queue=${queue}&search=${member.email}`);
  return body.items.find(item => item.testId === id);
}
