import addressBook from './addressBook.json';
import agenda from './agenda.json';
import attachments from './attachments.json';
import auth from './auth.json';
import chat from './chat.json';
import clients from './clients.json';
import common from './common.json';
import contracts from './contracts.json';
import exports from './exports.json';
import finances from './finances.json';
import home from './home.json';
import imports from './imports.json';
import profile from './profile.json';
import projects from './projects.json';
import reminders from './reminders.json';
import search from './search.json';
import sync from './sync.json';
import team from './team.json';
import viewer from './viewer.json';
import whatsapp from './whatsapp.json';

export const es = {
  addressBook,
  agenda,
  attachments,
  auth,
  chat,
  clients,
  common,
  contracts,
  exports,
  finances,
  home,
  imports,
  profile,
  projects,
  reminders,
  search,
  sync,
  team,
  viewer,
  whatsapp,
};
