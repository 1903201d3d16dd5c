// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';
import m0001 from './0001_create_triggers.sql';
import m0002 from './0002_deactivate_dropped_words.sql';
import m0003 from './0003_track_unverified_states.sql';
import m0004 from './0004_add_word_actions.sql';
import m0005 from './0005_add_pictures.sql';
import m0006 from './0006_add_mistakes.sql';
import m0007 from './0007_add_card_level.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007
    }
  }
  