import type {Sport} from 'features/scoring';

import type {Focus} from './focus';

/** Court coordinates: `x` from 0 to 100 across, `y` from 0 (the user's baseline) to 200, with the net at 100. */
type CourtPosition = readonly [x: number, y: number];

type DrillDefinition = {
  sport: Sport;
  focus: Focus;
  minutes: number;
  /** The user first, then the practice partners. */
  players: readonly CourtPosition[];
  /** Two opposite corners of the area to hit. */
  targetArea: readonly [CourtPosition, CourtPosition];
};

// prettier-ignore
const DRILLS = {
  glassServe:        {sport: 'padel', focus: 'serve', minutes: 10, players: [[66, 22]], targetArea: [[0, 146], [20, 170]]},
  serveAndVolley:    {sport: 'padel', focus: 'serve', minutes: 12, players: [[66, 22], [20, 184]], targetArea: [[0, 170], [50, 200]]},
  bandejaHold:       {sport: 'padel', focus: 'serve', minutes: 15, players: [[72, 58], [22, 184]], targetArea: [[0, 170], [28, 200]]},
  returnDepth:       {sport: 'padel', focus: 'return', minutes: 10, players: [[80, 16], [34, 178]], targetArea: [[0, 170], [50, 200]]},
  sideGlassReturn:   {sport: 'padel', focus: 'return', minutes: 12, players: [[84, 18], [34, 178]], targetArea: [[8, 124], [50, 160]]},
  chiquita:          {sport: 'padel', focus: 'return', minutes: 15, players: [[76, 20], [26, 138]], targetArea: [[8, 108], [46, 130]]},
  goldenPoints:      {sport: 'padel', focus: 'pressure', minutes: 12, players: [[66, 22], [20, 184]], targetArea: [[0, 140], [50, 170]]},
  downTheMiddle:     {sport: 'padel', focus: 'pressure', minutes: 10, players: [[70, 72], [26, 184]], targetArea: [[36, 164], [64, 200]]},
  tiebreakFromBehind: {sport: 'padel', focus: 'pressure', minutes: 15, players: [[76, 20], [24, 184]], targetArea: [[0, 140], [50, 200]]},
  twentyBallRally:   {sport: 'padel', focus: 'recovery', minutes: 10, players: [[76, 18], [24, 186]], targetArea: [[0, 146], [50, 176]]},
  backGlassReset:    {sport: 'padel', focus: 'recovery', minutes: 12, players: [[76, 14], [72, 128]], targetArea: [[0, 170], [100, 200]]},
  twoInARow:         {sport: 'padel', focus: 'recovery', minutes: 15, players: [[26, 20], [76, 184]], targetArea: [[50, 140], [100, 200]]},
  deepServe:         {sport: 'pickleball', focus: 'serve', minutes: 10, players: [[72, 2]], targetArea: [[0, 178], [50, 200]]},
  thirdShotDrop:     {sport: 'pickleball', focus: 'serve', minutes: 15, players: [[74, 4], [28, 140]], targetArea: [[0, 106], [56, 132]]},
  driveThenDrop:     {sport: 'pickleball', focus: 'serve', minutes: 12, players: [[74, 10], [74, 140]], targetArea: [[50, 106], [100, 132]]},
  returnAndRun:      {sport: 'pickleball', focus: 'return', minutes: 10, players: [[76, 2], [22, 198]], targetArea: [[20, 168], [80, 192]]},
  fourthShot:        {sport: 'pickleball', focus: 'return', minutes: 12, players: [[74, 62], [74, 196]], targetArea: [[50, 164], [100, 190]]},
  blockVolley:       {sport: 'pickleball', focus: 'return', minutes: 10, players: [[26, 62], [26, 180]], targetArea: [[0, 106], [50, 132]]},
  nineAll:           {sport: 'pickleball', focus: 'pressure', minutes: 12, players: [[74, 2], [24, 198]], targetArea: [[0, 160], [50, 190]]},
  patientDinks:      {sport: 'pickleball', focus: 'pressure', minutes: 10, players: [[78, 62], [22, 140]], targetArea: [[0, 108], [44, 132]]},
  sevenEleven:       {sport: 'pickleball', focus: 'pressure', minutes: 15, players: [[74, 62], [74, 196]], targetArea: [[50, 156], [100, 188]]},
  transitionReset:   {sport: 'pickleball', focus: 'recovery', minutes: 12, players: [[74, 36], [74, 140]], targetArea: [[50, 106], [100, 132]]},
  dropLadder:        {sport: 'pickleball', focus: 'recovery', minutes: 15, players: [[26, 44], [26, 140]], targetArea: [[0, 106], [50, 132]]},
  stopTheRun:        {sport: 'pickleball', focus: 'recovery', minutes: 12, players: [[26, 2], [76, 198]], targetArea: [[50, 150], [100, 188]]},
} as const satisfies Record<string, DrillDefinition>;

export type DrillId = keyof typeof DRILLS;

export type Drill = DrillDefinition & {id: DrillId};

/** The weakness of a match, and the number of earlier weeks in which its sport had the same one. */
export type CoachAssignment = {focus: Focus; earlierWeekCount: number};

export function getDrill(id: DrillId): Drill {
  return {id, ...DRILLS[id]};
}

export function listDrills(sport: Sport): Drill[] {
  return (Object.keys(DRILLS) as DrillId[])
    .map(getDrill)
    .filter(drill => drill.sport === sport);
}

/** Rotates through the drills of `focus`, so a lasting weakness gets another drill each week. */
export function selectDrill(
  sport: Sport,
  {focus, earlierWeekCount}: CoachAssignment,
): Drill {
  const drills = listDrills(sport).filter(drill => drill.focus === focus);
  return drills[earlierWeekCount % drills.length];
}
