import { mergeLiveCells } from './liveCells';

test('a capture turns a rival’s cell and a target into the runner’s own', () => {
  const cells = mergeLiveCells({
    nearbyCells: ['a', 'b'].map(h3Index => ({ h3Index, ownership: 'rival' })),
    targets: ['c', 'd'].map(h3Index => ({ h3Index, reason: 'atRisk', daysLeft: 2 })),
    capturedCells: ['a', 'c'],
  });

  expect(cells.map(cell => cell.state)).toEqual(['mine', 'rival', 'mine', 'atRisk']);
});
