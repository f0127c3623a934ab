import {
  addMenuItemSchema,
  claimShopSchema,
  createNewsPostSchema,
  createOfferSchema,
  deletePostSchema,
  deleteReplySchema,
  listReviewsSchema,
  ownedShopSchema,
  removeMenuItemSchema,
  saveReplySchema,
  setOpeningHoursSchema,
  setShopFactsSchema,
  setVerifiedPriceSchema,
  type OwnerCallables,
} from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { claimShop } from '../services/owner/claims';
import { getOwnerFigures } from '../services/owner/getOwnerFigures';
import { listOwnerReviews } from '../services/owner/listOwnerReviews';
import { addMenuItem, confirmVerifiedPrices, removeMenuItem, setVerifiedPrice } from '../services/owner/menu';
import { createNewsPost, createOffer, deleteNewsPost, deleteOffer } from '../services/owner/posts';
import { deleteReply, saveReply } from '../services/owner/replies';
import { setOpeningHours, setShopFacts } from '../services/owner/shopDetails';
import { requireActiveUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

/** The services check ownership, because it depends on the request's shop. */
export function createOwnerHandlers(createContext: ContextFactory): Record<keyof OwnerCallables, CallableHandler> {
  const authorizer = requireActiveUser;
  return {
    claimShop: createCallable(createContext, { authorizer, schema: claimShopSchema, service: claimShop }),
    getOwnerFigures: createCallable(createContext, { authorizer, schema: ownedShopSchema, service: getOwnerFigures }),
    setOpeningHours: createCallable(createContext, {
      authorizer,
      schema: setOpeningHoursSchema,
      service: setOpeningHours,
    }),
    setShopFacts: createCallable(createContext, { authorizer, schema: setShopFactsSchema, service: setShopFacts }),
    addMenuItem: createCallable(createContext, { authorizer, schema: addMenuItemSchema, service: addMenuItem }),
    removeMenuItem: createCallable(createContext, {
      authorizer,
      schema: removeMenuItemSchema,
      service: removeMenuItem,
    }),
    setVerifiedPrice: createCallable(createContext, {
      authorizer,
      schema: setVerifiedPriceSchema,
      service: setVerifiedPrice,
    }),
    confirmVerifiedPrices: createCallable(createContext, {
      authorizer,
      schema: ownedShopSchema,
      service: confirmVerifiedPrices,
    }),
    createOffer: createCallable(createContext, { authorizer, schema: createOfferSchema, service: createOffer }),
    deleteOffer: createCallable(createContext, { authorizer, schema: deletePostSchema, service: deleteOffer }),
    createNewsPost: createCallable(createContext, {
      authorizer,
      schema: createNewsPostSchema,
      service: createNewsPost,
    }),
    deleteNewsPost: createCallable(createContext, { authorizer, schema: deletePostSchema, service: deleteNewsPost }),
    listOwnerReviews: createCallable(createContext, {
      authorizer,
      schema: listReviewsSchema,
      service: listOwnerReviews,
    }),
    saveReply: createCallable(createContext, { authorizer, schema: saveReplySchema, service: saveReply }),
    deleteReply: createCallable(createContext, { authorizer, schema: deleteReplySchema, service: deleteReply }),
  };
}
