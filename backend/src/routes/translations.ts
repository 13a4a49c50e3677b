import { translateMessagesEndpoint } from '@carrel/common/api/translations';
import { defineRoute } from '../http/route';
import { translateMessages } from '../models/translations';

export const translationRoutes = [
  defineRoute(translateMessagesEndpoint, async ({ context, caller, input }) => ({
    translations: await translateMessages(context, caller.userId, input),
    modelLabel: context.model.label,
  })),
];
