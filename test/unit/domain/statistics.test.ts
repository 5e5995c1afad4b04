import { range } from 'es-toolkit';
import { GroupFixture } from '../../support/group-fixture';

test('joining after 4 of 10 sessions and attending 5 gives 83.3', () => {
  const group = new GroupFixture();
  range(4).forEach(() => group.capture([]));
  const ann = group.join('Ann');
  range(5).forEach(() => group.capture([ann]));
  group.capture([]);

  expect(group.getStatistics().members).toMatchObject([{ rate: 83.3 }]);
});

test('there is no rate before the first closed session', () => {
  const group = new GroupFixture();
  const ann = group.join('Ann');
  group.setStatus(group.createSession(), ann, 'present');

  expect(group.getStatistics()).toMatchObject({
    rate: null,
    members: [{ rate: null }],
  });
});

test('a session with no attendees has no rate', () => {
  const group = new GroupFixture();
  group.capture([]);

  expect(group.getStatistics().sessions).toMatchObject([{ rate: null }]);
});

test('3 of 3 stays 3 of 3 after one is removed', () => {
  const group = new GroupFixture();
  const userIds = ['Ann', 'Ben', 'Cy'].map(name => group.join(name));
  group.capture(userIds);

  group.run({ type: 'removeMember', userId: userIds[0] });

  expect(group.getStatistics().sessions).toMatchObject([
    { presentCount: 3, absentCount: 0, rate: 100 },
  ]);
});

test('a promoted attendee keeps their past records and gets no new ones', () => {
  const group = new GroupFixture();
  const ann = group.join('Ann');
  group.capture([ann]);

  group.run({ type: 'setRole', userId: ann, role: 'admin' });
  group.capture([]);

  expect(group.getStatistics().members).toMatchObject([
    { statuses: ['present', undefined], rate: 100 },
  ]);
});

test('a mark made in advance is void if its member left before the close', () => {
  const group = new GroupFixture();
  const [ann, ben] = ['Ann', 'Ben'].map(name => group.join(name));
  const sessionId = group.createSession();
  group.setStatus(sessionId, ben, 'absent');
  group.run({ type: 'removeMember', userId: ben });

  group.capture([ann], sessionId);

  expect(group.getStatistics().rate).toBe(100);
});
