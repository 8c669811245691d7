import { accountHelp } from './account';
import { fieldHelp } from './field';
import { financeHelp } from './finance';
import type { HelpSection } from './helpArticle';
import { herdHelp } from './herd';
import { husbandryHelp } from './husbandry';
import { reportsHelp } from './reports';
import { teamHelp } from './team';

export const HELP_SECTIONS: readonly HelpSection[] = [
  fieldHelp,
  husbandryHelp,
  herdHelp,
  financeHelp,
  reportsHelp,
  teamHelp,
  accountHelp,
];
