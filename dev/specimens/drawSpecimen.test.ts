import { drawSpecimen } from './drawSpecimen';

const OPTIONS = { side: 'front', flaw: 'none', width: 60, height: 80, seed: 1 };

describe('drawSpecimen', () => {
  it('draws equal pixels for equal options', () => {
    expect(drawSpecimen(OPTIONS)).toEqual(drawSpecimen(OPTIONS));
  });

  it('draws different pixels for another seed', () => {
    expect(drawSpecimen({ ...OPTIONS, seed: 2 })).not.toEqual(
      drawSpecimen(OPTIONS),
    );
  });
});
