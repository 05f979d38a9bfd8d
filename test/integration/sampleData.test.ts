import { loadSampleData } from '../../dev/sampleData';
import { getDayOverview } from '../../src/features/doses/day/dayOverview';
import { startTestApp } from '../support/startTestApp';

it('leaves only the doses of the sample patient that are due or ahead unlogged', async () => {
  const app = await startTestApp({ now: '18:05' });

  await app.runCommand(loadSampleData, undefined);

  const { doses } = await getDayOverview(app.services, '2027-03-01');
  expect(doses.filter(dose => dose.state !== 'taken').map(dose => dose.name)).toEqual([
    'Vitamin D3',
    'Warfarin',
    'Metformin',
    'Latanoprost',
  ]);
});
