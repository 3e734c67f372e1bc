import browse from './browse.json';
import common from './common.json';
import compare from './compare.json';
import contact from './contact.json';
import editor from './editor.json';
import exportStrings from './export.json';
import listForm from './listForm.json';
import lists from './lists.json';
import play from './play.json';
import recruit from './recruit.json';
import settings from './settings.json';
import transfer from './transfer.json';
import unit from './unit.json';
import validation from './validation.json';

export const es = {
  browse,
  common,
  compare,
  contact,
  editor,
  export: exportStrings,
  listForm,
  lists,
  play,
  recruit,
  settings,
  transfer,
  unit,
  validation,
};
