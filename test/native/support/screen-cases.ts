import { listJobForms } from '@/domain/jobs/forms';
import { t } from './open-app';
import { admin, customer, fitter, fitterWithoutShop, shop } from './records/accounts';
import { startedJob } from './records/jobs';

const SEARCH = 'tireSize=225%2F45R17&quantity=4&zip=78745&installPlace=home';

/** Each route's cases: who opens it, from which link, and a text that it shows once loaded. */
export const CASES_BY_ROUTE = {
  CustomerTabs: [
    [customer, '/tires', 'Volkswagen Golf'],
    [customer, '/service', shop.name],
    [customer, '/my-jobs', shop.name],
    [customer, '/garage', 'Volkswagen Golf'],
    [customer, '/shortlist', shop.name],
  ],
  FitterTabs: [
    [fitter, '/today', 'Manchaca Rd'],
    [fitter, '/leads', 'Volkswagen Golf'],
    [fitter, '/messages', 'See you tomorrow'],
    [admin, '/dispatch', fitter.name],
    [admin, '/shop', shop.name],
  ],
  ConnectShop: [[fitterWithoutShop, '/connect', t('office.connect.detail')]],
  Account: [[customer, '/account', customer.name]],
  Vehicle: [[customer, '/garage/car/vehicle', 'Volkswagen Golf']],
  Assistant: [
    [customer, '/assistant', t('assistant.greeting')],
    [customer, `/assistant?${SEARCH}`, 'Volkswagen Golf'],
  ],
  TireResults: [[customer, `/tires/offers?${SEARCH}`, 'Pilot Sport 4']],
  Offer: [[customer, `/tires/offers/shop/price?${SEARCH}`, 'Pilot Sport 4']],
  Checkout: [[customer, `/checkout/shop?${SEARCH}&priceId=price`, '$735.00']],
  Booking: [
    [customer, '/bookings/en-route', shop.name],
    [customer, '/bookings/completed', 'On time and tidy'],
  ],
  Reschedule: [[customer, '/bookings/booked/reschedule', 'Jan 15']],
  Chat: [[customer, '/chat/booked', 'The gate code is 4412']],
  CustomerMessages: [[customer, '/chats', 'See you tomorrow']],
  Notices: [[customer, '/notifications', shop.name]],
  Blocked: [[customer, '/account/blocked', 'Eastside Wheels']],
  ShopReviews: [[admin, '/shop/reviews', 'On time and tidy']],
  LiveMap: [[admin, '/dispatch/map', fitter.name]],
  ConflictNotes: [[admin, '/dispatch/conflicts', 'Patch the tire']],
  BlockTime: [[admin, '/dispatch/block/2027-01-14', 'Jan 14']],
  Job: [
    [fitter, '/jobs/started', 'New valve'],
    [admin, '/jobs/booked', 'Manchaca Rd'],
  ],
  JobForm: listJobForms(startedJob).map((id) => [
    fitter,
    `/jobs/started/forms/${id}`,
    t(`fitter.forms.${id}.detail`),
  ]),
  JobHistory: [[fitter, '/job-history', 'Manchaca Rd']],
  UnsentChanges: [[fitter, '/unsent', t('fitter.sync.allSent')]],
  CreateShop: [[fitterWithoutShop, '/connect/new', t('office.create.hint')]],
  JoinShop: [[fitterWithoutShop, '/join/K7M2-Q9XD', t('office.join.detail')]],
  ShopDetails: [[admin, '/shop/details', t('office.details.businessIdHint')]],
  Coverage: [[admin, '/shop/coverage', 'Austin']],
  Hours: [[admin, '/shop/hours', '8:00']],
  Members: [[admin, '/shop/team', fitter.name]],
  Verification: [[admin, '/shop/verification', t('office.verification.instructions')]],
  TakePayment: [[fitter, '/jobs/started/payment', '$215.00']],
  ExtraWork: [[fitter, '/jobs/started/extra-work', t('payments.extra.offerDetail')]],
  Receipt: [[customer, '/receipts/completed', 'Receipt 1001']],
  Takings: [[admin, '/shop/takings', '$215.00']],
  PriceList: [[admin, '/shop/prices', 'Kinergy XP']],
  PriceImport: [[admin, '/shop/prices/import', t('prices.import.formats')]],
  Provider: [[customer, '/providers/shop', 'Flat tire repair']],
  ServicePage: [[customer, '/providers/shop/services/flat-repair', 'Patch and plug']],
  ServicePages: [[admin, '/shop/services', 'Flat tire repair']],
  ServicePageEditor: [[admin, '/shop/services/edit/flat-repair', t('providers.editor.editDetail')]],
  Request: [[customer, '/requests/request', '$320.00']],
  Lead: [[fitter, '/leads/lead', 'Grinding from the front left wheel']],
  AutoQuoteRules: [[admin, '/shop/rules', t('shared.category.flat_repair')]],
  AutoQuoteRule: [[admin, '/shop/rule/rule', t('shared.category.flat_repair')]],
};
