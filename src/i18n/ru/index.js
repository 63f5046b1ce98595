import activeOrder from './activeOrder.json';
import address from './address.json';
import cargo from './cargo.json';
import common from './common.json';
import home from './home.json';
import invite from './invite.json';
import orders from './orders.json';
import profile from './profile.json';
import signIn from './signIn.json';
import tariffs from './tariffs.json';

export default {
  ...activeOrder,
  ...address,
  ...cargo,
  ...common,
  ...home,
  ...invite,
  ...orders,
  ...profile,
  ...signIn,
  ...tariffs,
};
