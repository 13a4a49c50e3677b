import type { Connection } from '@carrel/common/entities/connection';

export const MeetupButton: (props: { connection: Connection }) => null = () => null;
