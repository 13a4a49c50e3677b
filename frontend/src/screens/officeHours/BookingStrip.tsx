import type { Connection } from '@carrel/common/entities/connection';

export const BookingStrip: (props: { connection: Connection }) => null = () => null;
