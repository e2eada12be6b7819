import { agenda } from './agenda';
import { auth } from './auth';
import { booking } from './booking';
import { business } from './business';
import { catalog } from './catalog';
import { common } from './common';
import { createBusiness } from './create-business';
import { customers } from './customers';
import { discover } from './discover';
import { errors } from './errors';
import { hours } from './hours';
import { manualBooking } from './manual-booking';
import { members } from './members';
import { myBookings } from './my-bookings';
import { notices } from './notices';
import { notify } from './notify';
import { panelMenu } from './panel-menu';
import { profile } from './profile';
import { reports } from './reports';
import { series } from './series';
import { settings } from './settings';

export const tr = {
  agenda,
  auth,
  booking,
  business,
  catalog,
  common,
  createBusiness,
  customers,
  discover,
  errors,
  hours,
  manualBooking,
  members,
  myBookings,
  notices,
  notify,
  panelMenu,
  profile,
  reports,
  series,
  settings,
};
