import { runSimulation } from '../../simulation/runSimulation';

test('a short simulation reaches every status with no violation', async () => {
  const { statusCounts } = await runSimulation({ seed: 2, stepCount: 150 });
  expect(Object.keys(statusCounts).sort()).toEqual([
    'cancelled',
    'completed',
    'failed',
    'processing',
    'scheduled',
    'sent',
  ]);
});
