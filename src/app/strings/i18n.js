import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import aircraft from './en/aircraft.json';
import cdu from './en/cdu.json';
import common from './en/common.json';
import connection from './en/connection.json';
import discovery from './en/discovery.json';
import entry from './en/entry.json';
import media from './en/media.json';
import settings from './en/settings.json';
import store from './en/store.json';
import unit from './en/unit.json';

/** The i18next instance behind `useTranslation`. A key starts with the name of its file, as in `settings.title`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: 'en',
    resources: {en: {translation: {aircraft, cdu, common, connection, discovery, entry, media, settings, store, unit}}},
    initAsync: false,
    // Values are rendered as native text, never as markup.
    interpolation: {escapeValue: false},
});
