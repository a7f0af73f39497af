import account from './account.json';
import assistant from './assistant.json';
import booking from './booking.json';
import chat from './chat.json';
import common from './common.json';
import dispatch from './dispatch.json';
import fitter from './fitter.json';
import garage from './garage.json';
import leads from './leads.json';
import maps from './maps.json';
import notices from './notices.json';
import office from './office.json';
import payments from './payments.json';
import photos from './photos.json';
import prices from './prices.json';
import privacy from './privacy.json';
import providers from './providers.json';
import requests from './requests.json';
import reviews from './reviews.json';
import tires from './tires.json';
import triage from './triage.json';
import validation from './validation.json';
import voice from './voice.json';

export const en = {
  account,
  assistant,
  booking,
  chat,
  common,
  dispatch,
  fitter,
  garage,
  leads,
  maps,
  notices,
  office,
  payments,
  photos,
  prices,
  privacy,
  providers,
  requests,
  reviews,
  tires,
  triage,
  validation,
  voice,
};
