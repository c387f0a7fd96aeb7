import { z } from 'zod';
import { WEEKDAYS } from '../rules/hours';
import { endpoint } from './define';
import { id, idParams, instant, name, page, pageQuery, text, wholeNumber } from './fields';

export const MAX_DESTINATIONS = 200;
export const DEFAULT_CONCURRENCY_CAP = 10;
export const MAX_CONCURRENCY_CAP = 1000;

const HOURS_FORMAT = 'Give each day, mon to sun, a start and an end such as 09:00 and 17:00.';
const timeOfDay = z.string(HOURS_FORMAT).regex(/^([01]\d|2[0-3]):[0-5]\d$/, HOURS_FORMAT);
const weeklyHours = z.partialRecord(
  z.enum(WEEKDAYS),
  z.object({ start: timeOfDay, end: timeOfDay }, HOURS_FORMAT),
  HOURS_FORMAT,
);

const destinationSchema = z.object({
  id,
  workspaceId: id,
  name: z.string(),
  target: z.string(),
  hours: weeklyHours.nullable(),
  enabled: z.boolean(),
  concurrencyCap: z.int(),
  linesInUse: z.int(),
  state: z.enum(['paused_by_workspace', 'off', 'closed', 'lines_busy', 'receiving']),
  createdAt: instant,
});
export type Destination = z.output<typeof destinationSchema>;

const destinationInput = z.object({
  name,
  target: text(200).min(1, 'Enter a phone number or a SIP address.'),
  hours: weeklyHours.nullish(),
  enabled: z.boolean('Choose on or off.').optional(),
  concurrencyCap: wholeNumber(1, MAX_CONCURRENCY_CAP).optional(),
});

export type DestinationInput = z.output<typeof destinationInput>;

export const destinationsEndpoints = {
  listDestinations: endpoint({
    method: 'GET',
    path: '/destinations',
    summary: 'Where calls are sent, each with its state right now',
    access: 'receiving.read',
    query: pageQuery,
    output: page(destinationSchema),
  }),
  createDestination: endpoint({
    method: 'POST',
    path: '/destinations',
    summary: 'Adds a phone number or a SIP address',
    access: 'receiving.write',
    body: destinationInput,
    output: destinationSchema,
  }),
  updateDestination: endpoint({
    method: 'PATCH',
    path: '/destinations/:id',
    summary: 'Changes a destination, or switches it on or off',
    access: 'receiving.write',
    params: idParams,
    body: destinationInput.partial(),
    output: destinationSchema,
  }),
  deleteDestination: endpoint({
    method: 'DELETE',
    path: '/destinations/:id',
    summary: 'Deletes a destination. Past calls keep its name.',
    access: 'receiving.write',
    params: idParams,
  }),
};
