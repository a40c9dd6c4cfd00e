import { tap, type, type Tour } from './stops';

export const tour: Tour = {
  stops: [
    ['create', 'host', '/hangs/new', 'Meeting area'],
    ['filters', 'host', '/hangs/new', 'Oldest age', tap(/^Who can join/), type('Oldest age', '50')],
    [
      'times',
      'host',
      '/hangs/new',
      'Start, in LHR time',
      (page) => page.getByText('Pick a time').click(),
    ],
    ['hosting', 'host', '/hangs/:full', 'Add a seat'],
    ['edit', 'host', '/hangs/:full', 'Edit area and note', tap('Edit')],
    ['waiting', 'outsider', '/hangs/:full', 'Stop waiting'],
    ['excluded', 'outsider', '/hangs/:filtered', 'Place and people are hidden'],
    ['joinable', 'host', '/hangs/:filtered', '11 spots left'],
    ['advice', 'host', '/hangs/:filtered', 'Before you go', tap(/^Join: /)],
    ['cancelled', 'guest', '/hangs/:past', 'Host again'],
    ['thread', 'host', '/hangs/:full/thread', 'See you by the lifts'],
    ['my-hangs', 'host', '/my-hangs', '2 new messages'],
    ['my-hangs-none', 'loner', '/my-hangs', 'Nothing planned yet'],
  ],
};
