import { drawAutumnTrail } from './autumnTrail.js';
import { drawBadminton } from './badminton.js';
import { drawBakery } from './bakery.js';
import { drawBoardGames } from './boardGames.js';
import { drawBooks } from './books.js';
import { drawBubbleTea } from './bubbleTea.js';
import { drawClinic } from './clinic.js';
import { drawDimSum } from './dimSum.js';
import { drawDriving } from './driving.js';
import { drawDumplings } from './dumplings.js';
import { drawHotPot } from './hotPot.js';
import { drawLake } from './lake.js';
import { drawLanterns } from './lanterns.js';
import { drawNoodles } from './noodles.js';
import { drawOffice } from './office.js';
import { drawRoom } from './room.js';
import { drawSalon } from './salon.js';
import { drawSkyline } from './skyline.js';
import { drawSnowStreet } from './snowStreet.js';
import { drawSupermarket } from './supermarket.js';

export const SUBJECTS = {
  autumnTrail: drawAutumnTrail,
  badminton: drawBadminton,
  bakery: drawBakery,
  boardGames: drawBoardGames,
  books: drawBooks,
  bubbleTea: drawBubbleTea,
  clinic: drawClinic,
  dimSum: drawDimSum,
  driving: drawDriving,
  dumplings: drawDumplings,
  hotPot: drawHotPot,
  lake: drawLake,
  lanterns: drawLanterns,
  noodles: drawNoodles,
  office: drawOffice,
  room: drawRoom,
  salon: drawSalon,
  skyline: drawSkyline,
  snowStreet: drawSnowStreet,
  supermarket: drawSupermarket,
};
