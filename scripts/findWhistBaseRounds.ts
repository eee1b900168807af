/**
 * Usage: npm run generate:whist
 * Prints the table of src/features/events/whistBaseRounds.ts.
 *
 * A base round yields a whist tournament when each difference between two
 * group elements occurs once among partners and twice among opponents.
 */
import {addGroupElements, getGroupOrder} from 'features/events/whistGroup';
import {createRandom, shuffleItems} from 'features/random';

const PLAYER_COUNTS = [4, 5, 8, 9, 12, 13, 16, 17, 20, 21, 24];

/** A restart in another order is faster than exhausting a subtree without a solution. */
const MAX_STEP_COUNT = 200_000;

/** `table[first][second]` is equal for two pairs that a shift maps to each other. */
function createDifferenceTable(order: number): number[][] {
  const elements = [...Array(order).keys()];
  const subtract = (first: number, second: number): number =>
    elements.findIndex(item => addGroupElements(order, second, item) === first);
  return elements.map(first =>
    elements.map(second =>
      Math.min(subtract(first, second), subtract(second, first)),
    ),
  );
}

/** Fills the slots by backtracking: four per game, partners adjacent. */
function searchBaseRound(playerCount: number, seed: number): number[] | null {
  const order = getGroupOrder(playerCount);
  const differenceTable = createDifferenceTable(order);
  const partnerCounts = Array<number>(order).fill(0);
  const opponentCounts = Array<number>(order).fill(0);
  const slots: number[] = [];
  let stepCount = 0;

  /** Adds `delta` to the differences between `player` and its game's filled slots. Returns whether the limits hold. */
  function countDifferences(player: number, delta: 1 | -1): boolean {
    const gameSlots = slots.slice(slots.length - (slots.length % 4));
    let isWithinLimits = true;
    gameSlots.forEach((other, slotIndex) => {
      if (player < order && other < order) {
        const isPartner =
          Math.floor(slotIndex / 2) === Math.floor(gameSlots.length / 2);
        const counts = isPartner ? partnerCounts : opponentCounts;
        const difference = differenceTable[player][other];
        counts[difference] += delta;
        isWithinLimits &&= counts[difference] <= (isPartner ? 1 : 2);
      }
    });
    return isWithinLimits;
  }

  function fillSlots(freePlayers: number[]): boolean {
    if (freePlayers.length === 0) {
      return true;
    }
    stepCount += 1;
    // The order of the games is irrelevant, so a game's first slot needs one candidate.
    const candidates =
      slots.length % 4 === 0 ? freePlayers.slice(0, 1) : freePlayers;
    for (const player of stepCount < MAX_STEP_COUNT ? candidates : []) {
      if (countDifferences(player, 1)) {
        slots.push(player);
        if (fillSlots(freePlayers.filter(other => other !== player))) {
          return true;
        }
        slots.pop();
      }
      countDifferences(player, -1);
    }
    return false;
  }

  // With 4k + 1 players, player 0 rests in the base round.
  const players = [...Array(playerCount).keys()].slice(playerCount % 4);
  return fillSlots(shuffleItems(players, createRandom(seed))) ? slots : null;
}

for (const playerCount of PLAYER_COUNTS) {
  let baseRound = null;
  for (let seed = 0; !baseRound; seed++) {
    baseRound = searchBaseRound(playerCount, seed);
  }
  console.log(`  ${playerCount}: [${baseRound.join(', ')}],`);
}
