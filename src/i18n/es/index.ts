import type {en} from 'i18n/en';

import {badges} from './badges';
import {backup} from './backup';
import {coach} from './coach';
import {common} from './common';
import {courts} from './courts';
import {crews} from './crews';
import {display} from './display';
import {drills} from './drills';
import {events} from './events';
import {health} from './health';
import {history} from './history';
import {home} from './home';
import {insights} from './insights';
import {leaderboards} from './leaderboards';
import {legal} from './legal';
import {liveScore} from './liveScore';
import {match} from './match';
import {matchSetup} from './matchSetup';
import {paywall} from './paywall';
import {people} from './people';
import {progress} from './progress';
import {settings} from './settings';
import {story} from './story';
import {sync} from './sync';
import {watch} from './watch';
import {wear} from './wear';

export const es: typeof en = {
  badges,
  backup,
  coach,
  common,
  courts,
  crews,
  display,
  drills,
  events,
  health,
  history,
  home,
  insights,
  leaderboards,
  legal,
  liveScore,
  match,
  matchSetup,
  paywall,
  people,
  progress,
  settings,
  story,
  sync,
  watch,
  wear,
};
