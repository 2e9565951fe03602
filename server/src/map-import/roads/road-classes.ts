import type { NetworkWay } from '../../road-network/road-network';

interface RoadClassRule {
  /** The `class` property in tiles. */
  roadClass: 'highway' | 'main' | 'minor' | 'track' | 'ferry' | 'link' | 'street' | 'service';
  /** The latest first zooms outside and inside towns. */
  ruralZoom: number;
  urbanZoom: number;
}

const LINK_RULE: RoadClassRule = { roadClass: 'link', ruralZoom: 11, urbanZoom: 11 };
const RULES: Record<string, RoadClassRule> = {
  motorway: { roadClass: 'highway', ruralZoom: 1, urbanZoom: 0 },
  trunk: { roadClass: 'highway', ruralZoom: 1, urbanZoom: 0 },
  primary: { roadClass: 'main', ruralZoom: 5, urbanZoom: 5 },
  secondary: { roadClass: 'main', ruralZoom: 7, urbanZoom: 9 },
  tertiary: { roadClass: 'minor', ruralZoom: 8, urbanZoom: 10 },
  unclassified: { roadClass: 'minor', ruralZoom: 10, urbanZoom: 11 },
  road: { roadClass: 'minor', ruralZoom: 10, urbanZoom: 11 },
  track: { roadClass: 'track', ruralZoom: 10, urbanZoom: 12 },
  ferry: { roadClass: 'ferry', ruralZoom: 10, urbanZoom: 10 },
  residential: { roadClass: 'street', ruralZoom: 11, urbanZoom: 11 },
  living_street: { roadClass: 'street', ruralZoom: 12, urbanZoom: 12 },
  service: { roadClass: 'service', ruralZoom: 12, urbanZoom: 12 },
};

export function getClassRule({ highway }: NetworkWay): RoadClassRule {
  return RULES[highway] ?? LINK_RULE;
}

export function isArterial(way: NetworkWay): boolean {
  const { roadClass } = getClassRule(way);
  return roadClass === 'highway' || roadClass === 'main';
}
