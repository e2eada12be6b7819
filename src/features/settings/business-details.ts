import type { Business } from '@/services/api/generated';
import { formatPhone, parsePhone } from '@/utils/phone';
import { formatCoordinates, parseLocation } from './parse-location';

export type BusinessDetails = Pick<
  Business,
  'name' | 'phone' | 'address' | 'district' | 'lat' | 'lng'
>;

/** The details as they are typed. */
export interface DetailsValues {
  name: string;
  phone: string;
  address: string;
  district: string;
  location: string;
}

export function toDetailsValues(details: BusinessDetails): DetailsValues {
  return {
    name: details.name,
    phone: formatPhone(details.phone),
    address: details.address,
    district: details.district,
    location: formatCoordinates(details),
  };
}

/** `values` must have passed validation. */
export function toBusinessDetails(values: DetailsValues): BusinessDetails {
  const coordinates = parseLocation(values.location);
  if (typeof coordinates === 'string')
    throw new Error(`location must be valid, received ${values.location}`);
  return {
    name: values.name.trim(),
    phone: parsePhone(values.phone) ?? values.phone,
    address: values.address.trim(),
    district: values.district.trim(),
    ...coordinates,
  };
}
