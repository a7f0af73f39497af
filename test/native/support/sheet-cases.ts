import { pressControl, t, typeText } from './open-app';
import { admin, customer, fitter, fitterWithoutShop } from './records/accounts';

async function describeProblem() {
  await typeText(t('assistant.message'), 'It grinds when I brake');
  await pressControl(t('assistant.send'));
  await pressControl(t('assistant.review'));
}

/** By the file that renders the sheet: who opens it, where, with which control, after which steps. */
export const CASE_BY_SHEET_FILE = {
  AcceptExtraWorkSheet: [customer, '/bookings/started', /\$60\.00/],
  AssignFitterSheet: [admin, '/jobs/booked', t('dispatch.assign.assign')],
  AssistantComposer: [customer, '/assistant', t('assistant.addPhotos')],
  CancelBookingButton: [customer, '/bookings/booked', t('booking.cancel.label')],
  CategoryField: [admin, '/shop/services/edit', new RegExp(t('providers.terms.chooseCategory'))],
  ClosedDatesField: [admin, '/shop/hours', t('office.hours.chooseClosedDates')],
  ColumnMapping: [
    admin,
    '/shop/prices/import',
    /^Brand: /,
    () => pressControl(t('prices.import.chooseFile')),
  ],
  CompleteSheet: [fitter, '/jobs/started', t('fitter.actions.complete')],
  Confirm: [customer, '/requests/request', t('requests.cancel.label')],
  CouldNotCompleteButton: [fitter, '/jobs/started', t('fitter.couldNotComplete.title')],
  InviteScanner: [fitterWithoutShop, '/join', t('office.join.scan')],
  InviteSheet: [admin, '/shop/team', t('office.invites.create')],
  LanguagePicker: [null, null, /English/],
  ModerationSheet: [customer, '/chat/booked', t('chat.moderation.open')],
  OfferFilterSheet: [
    customer,
    '/tires/offers?tireSize=225%2F45R17&quantity=4&zip=78745&installPlace=home',
    t('tires.filters.title'),
  ],
  PayByCardSheet: [customer, '/bookings/booked', t('payments.card.add')],
  PayLinkSheet: [fitter, '/jobs/started/payment', t('payments.method.qr')],
  PhotoViewer: [customer, '/bookings/completed', t('photos.position', { number: 1, total: 1 })],
  PriceSheet: [admin, '/shop/prices', t('prices.add')],
  ProfileSheet: [customer, '/account', customer.email],
  RefundSheet: [admin, '/jobs/completed', t('payments.refund.title')],
  ReplySheet: [admin, '/shop/reviews', t('reviews.reply')],
  RuleTestSheet: [admin, '/shop/rule/rule', t('leads.test.start')],
  SettingsForm: [admin, '/shop/hours', t('common.save'), () => pressControl('Thursday')],
  SymptomFields: [customer, '/assistant', t('assistant.summary.editSymptoms'), describeProblem],
  TapSheet: [fitter, '/jobs/started/payment', t('payments.method.tap')],
  TimeButton: [admin, '/shop/hours', /^Monday: opens/],
  VoiceAssistantSheet: [fitter, '/jobs/started', t('voice.title')],
};
