import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';

const { ra } = englishMessages;

const messages = {
  ra: {
    ...ra,
    page: { ...ra.page, edit: '%{recordRepresentation}', show: '%{recordRepresentation}' },
    message: {
      ...ra.message,
      delete_title: 'Remove %{recordRepresentation}?',
      invalid_form: 'Not saved. Check the fields marked in red.',
    },
    notification: {
      ...ra.notification,
      created: 'Saved',
      updated: 'Saved',
      deleted: 'Removed',
      item_doesnt_exist: 'That record could not be loaded.',
    },
  },
};

// allowMissing lets a server message pass through the translator unchanged.
export const i18nProvider = polyglotI18nProvider(() => messages, 'en', [], { allowMissing: true });
