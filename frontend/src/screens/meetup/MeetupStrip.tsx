import type { Connection } from '@carrel/common/entities/connection';

export const MeetupStrip: (props: { connection: Connection }) => null = () => null;
