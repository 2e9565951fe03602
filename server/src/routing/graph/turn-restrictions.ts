import type { OsmTags } from '@saltbush/core/roads/tags';
import type { TurnRestriction } from './repository';
import { Adjacency, type RoadGraph } from './road-graph';

/** Bounds the work on a malformed relation. */
const MAX_VIA_ARC_COUNT = 200;
const CAR_TYPES = ['restriction', 'restriction:motorcar', 'restriction:motor_vehicle'];

function findRestrictionKind(tags: OsmTags): 'no' | 'only' | null {
  if (!CAR_TYPES.includes(tags.type ?? '') || /\bmotor(car|_vehicle)\b/.test(tags.except ?? '')) return null;
  const value = tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction ?? '';
  if (value.endsWith('_on_red')) return null;
  return (['no', 'only'] as const).find((kind) => value.startsWith(`${kind}_`)) ?? null;
}

/** The drivable arc sequences that a relation describes: the last of `from`, all of `via`, and the first of `to`. */
function listManeuvers(
  graph: RoadGraph,
  arcsByWay: ReadonlyMap<number, number[]>,
  { members, tags }: TurnRestriction,
): number[][] {
  const [fromArcs = [], viaArcs = [], toArcs = []] = ['from', 'via', 'to'].map((role) =>
    members.flatMap(
      (member) => (member.type === 'way' && member.role === role && arcsByWay.get(member.ref)) || [],
    ),
  );
  const viaMembers = members.filter(({ role }) => role === 'via');
  if (!viaMembers[0] || viaArcs.length > MAX_VIA_ARC_COUNT) return [];
  const viaNode = viaMembers[0].type === 'node' ? graph.findNode(viaMembers[0].ref) : null;
  const listSuccessors = (arcs: number[], previous: number): number[] =>
    arcs.filter((arc) => graph.getStartNode(arc) === graph.getStartNode(previous ^ 1));
  const isUTurn = Object.values(tags).some((value) => value.endsWith('_u_turn'));

  const extendManeuver = (arcs: number[]): number[][] => {
    const last = arcs.at(-1)!;
    const isPastVia =
      viaNode === graph.getStartNode(last ^ 1) ||
      viaMembers.every(
        ({ type, ref }) => type === 'way' && arcs.some((arc) => graph.getEdge(arc).way.wayId === ref),
      );
    // When `from` and `to` are one way that passes through the node, a U-turn must not include driving on.
    const exits = listSuccessors(isPastVia ? toArcs : [], last).filter(
      (arc) => graph.getEdge(arc).way !== graph.getEdge(last).way || isUTurn === (arc === (last ^ 1)),
    );
    if (exits.length > 0) return exits.map((arc) => [...arcs, arc]);
    return listSuccessors(viaArcs, last)
      .filter((arc) =>
        arcs.every((earlier) => graph.getStartNode(earlier ^ 1) !== graph.getStartNode(arc ^ 1)),
      )
      .flatMap((arc) => extendManeuver([...arcs, arc]));
  };
  return fromArcs.flatMap((arc) => extendManeuver([arc]));
}

/** An `only` restriction prohibits every departure from its manoeuvres. */
function listBannedSequences(
  graph: RoadGraph,
  adjacency: Adjacency,
  restrictions: readonly TurnRestriction[],
): number[][] {
  const arcsByWay = new Map(
    restrictions.flatMap(({ members }) => members.map(({ ref }) => [ref, [] as number[]])),
  );
  graph.edges.forEach(({ way }, edge) =>
    arcsByWay.get(way.wayId)?.push(...[edge * 2, edge * 2 + 1].filter((arc) => graph.isDrivable(arc))),
  );
  return restrictions.flatMap((restriction) => {
    const kind = findRestrictionKind(restriction.tags);
    const maneuvers = kind ? listManeuvers(graph, arcsByWay, restriction) : [];
    if (kind === 'no') return maneuvers;
    return maneuvers
      .flatMap((arcs) => arcs.slice(1).map((_arc, index) => arcs.slice(0, index + 1)))
      .flatMap((prefix) =>
        adjacency.listArcs(adjacency.endNodes[prefix.at(-1)!]!).map((arc) => [...prefix, arc]),
      )
      .filter((sequence) => !maneuvers.some((arcs) => sequence.every((arc, index) => arc === arcs[index])));
  });
}

/**
 * Fills `graph.turnBans`. A search label holds only its last arc, so each partly driven restriction over via ways gets
 * a one-way duplicate of that arc, which only the restriction's earlier arcs lead to (an Aho-Corasick automaton).
 */
export function compileTurnRestrictions(graph: RoadGraph, restrictions: readonly TurnRestriction[]): void {
  if (restrictions.length === 0) return;
  const adjacency = new Adjacency(graph);
  const sequences = listBannedSequences(graph, adjacency, restrictions);
  const bannedKeys = new Set(sequences.map(String));
  const duplicatesByKey = new Map<string, number>();
  /** By duplicate arc: the original arcs that lead to it, ending with the one that it duplicates. */
  const histories = new Map<number, number[]>();
  /** The arcs that leave each node at which a restriction applies, duplicates included. */
  const nodeArcs = new Map<number, number[]>();
  const getSiblingArcs = (arc: number): number[] => {
    const node = graph.getStartNode(arc);
    if (!nodeArcs.has(node)) nodeArcs.set(node, adjacency.listArcs(node));
    return nodeArcs.get(node)!;
  };

  for (const sequence of sequences) {
    getSiblingArcs(sequence[1]!);
    for (let length = 2; length < sequence.length; length++) {
      const history = sequence.slice(0, length);
      if (duplicatesByKey.has(String(history))) continue;
      const arc = history.at(-1)!;
      const edge = graph.getEdge(arc);
      const duplicate = graph.edges.length * 2 + (arc & 1);
      graph.edges.push({ ...edge, flags: edge.flags | (1 << ((arc ^ 1) & 1)) });
      duplicatesByKey.set(String(history), duplicate);
      histories.set(duplicate, history);
      for (const direction of [duplicate, duplicate ^ 1]) getSiblingArcs(direction).push(direction);
    }
  }

  const isAllowed = (entry: number, exit: number): boolean => {
    const history = histories.get(entry) ?? [entry];
    const original = histories.get(exit)?.at(-1) ?? exit;
    const suffixKeys = history.map((_arc, index) => String([...history.slice(index), original]));
    if (original === (history.at(-1)! ^ 1) && exit !== (entry ^ 1)) return false;
    if (suffixKeys.some((key) => bannedKeys.has(key))) return false;
    return (
      exit ===
      (suffixKeys.map((key) => duplicatesByKey.get(key)).find((arc) => arc !== undefined) ?? original)
    );
  };
  for (const arcs of nodeArcs.values()) {
    for (const approach of arcs.filter((arc) => graph.isDrivable(arc ^ 1))) {
      const exits = arcs.filter((exit) => graph.isDrivable(exit) && !isAllowed(approach ^ 1, exit));
      if (exits.length > 0) graph.turnBans.set(approach, exits);
    }
  }
}
