import type { Scheme } from './tokens';

const light = {
  /** Metres, and the ground's colour at that height. */
  heights: [
    [0, '#D3DFB6'],
    [1000, '#D6E0B4'],
    [1600, '#E3E4B8'],
    [2100, '#EDE2BC'],
    [2500, '#ECDCC2'],
    [2850, '#F0E8DC'],
    [3300, '#FBF9F4'],
  ] as [number, string][],
  wood: '#7DB06E',
  scrub: '#A9BC86',
  grass: '#C2D795',
  rock: '#D2CAC4',
  ice: '#F2FAFE',
  iceEdge: '#8DB9D3',
  water: '#9CC8DE',
  shore: '#4A8DB2',
  waterName: '#1F5777',
  shade: 'rgba(43, 58, 102, 0.8)',
  sunlit: 'rgba(255, 253, 235, 0.8)',
  contour: '#8F6B3D',
  contourName: '#634722',
  building: '#A2968A',
  road: '#FFFDF6',
  roadEdge: '#8A7F6E',
  halo: '#F7F2E4',
  veil: '#EFEAE2',
  sky: '#86B4DC',
  haze: '#E6EDF0',
};

export type GroundColours = typeof light;

const dark: GroundColours = {
  heights: [
    [0, '#1E2E29'],
    [1000, '#21322C'],
    [1600, '#2A3932'],
    [2100, '#353F3C'],
    [2500, '#3E4348'],
    [2850, '#494E58'],
    [3300, '#555C69'],
  ],
  wood: '#16402F',
  scrub: '#2B4434',
  grass: '#35503A',
  rock: '#565964',
  ice: '#66798F',
  iceEdge: '#9DB8D2',
  water: '#1F5273',
  shore: '#5597C2',
  waterName: '#A5CFEA',
  shade: 'rgba(2, 5, 14, 0.8)',
  sunlit: '#93A9C4',
  contour: '#8C8E86',
  contourName: '#D0C6B0',
  building: '#6B6C6E',
  road: '#858580',
  roadEdge: '#12171A',
  halo: '#14191D',
  veil: '#0B0D12',
  sky: '#0C1630',
  haze: '#46566F',
};

/** The colours of the land itself: a survey map by day, and the same under the moon. */
export const groundColours: Record<Scheme, GroundColours> = { light, dark };
