import account from './account.json';
import calibration from './calibration.json';
import catalogue from './catalogue.json';
import common from './common.json';
import criteria from './criteria.json';
import domain from './domain.json';
import errors from './errors.json';
import exportSection from './export.json';
import farms from './farms.json';
import home from './home.json';
import photos from './photos.json';
import report from './report.json';
import results from './results.json';
import scoring from './scoring.json';
import sessionSetup from './sessionSetup.json';
import settings from './settings.json';
import sync from './sync.json';

export const es = {
  account,
  calibration,
  catalogue,
  common,
  criteria,
  domain,
  errors,
  export: exportSection,
  farms,
  home,
  photos,
  report,
  results,
  scoring,
  sessionSetup,
  settings,
  sync,
};
