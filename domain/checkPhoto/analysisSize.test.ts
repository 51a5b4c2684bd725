import { getAnalysisSize } from './analysisSize';

describe('getAnalysisSize', () => {
  it('reduces a camera photo and keeps its aspect ratio', () => {
    expect(getAnalysisSize({ width: 3024, height: 4032 })).toEqual({
      width: 720,
      height: 960,
    });
  });

  it('never upscales', () => {
    expect(getAnalysisSize({ width: 640, height: 480 })).toEqual({
      width: 640,
      height: 480,
    });
  });
});
