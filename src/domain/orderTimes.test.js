import { listStatusTimes } from './orderTimes';

const listStatuses = (statusTimes) => listStatusTimes({ statusTimes }).map(({ status }) => status);

it('keeps the usual sequence for statuses with equal times', () => {
  const statuses = listStatuses({
    searching: '2027-01-09T11:00:00Z',
    created: '2027-01-09T11:00:00Z',
  });

  expect(statuses).toEqual(['created', 'searching']);
});

it('lists a resumed search after the assignment of the crew that withdrew', () => {
  const statuses = listStatuses({
    created: '2027-01-09T11:00:00Z',
    searching: '2027-01-09T11:05:00Z',
    assigned: '2027-01-09T11:02:00Z',
  });

  expect(statuses).toEqual(['created', 'assigned', 'searching']);
});
