import { COIN_RESET_WARNING_DAYS } from '../../../contract/limits';
import type { Shop, ShopItem } from '../../../contract/shop';
import type { ServerContext } from '../../context';
import { DAY_MS } from '../../time';
import { hasAccess, requireSchoolId, type Caller } from '../accounts/caller';
import { buildSinglePage } from '../paging';
import { getSchoolCalendar, type SchoolCalendar } from '../schools/calendar';

/** Lists the items on sale and those that the caller owns. Admins also get retired items. */
export async function getShop(context: ServerContext, caller: Caller): Promise<Shop> {
  const schoolId = requireSchoolId(caller);
  const items = await context.query<ShopItem>(
    `SELECT id, kind, name, price, image_url AS "imageUrl", still_url AS "stillUrl",
            is_active AS "isActive", item_id IS NOT NULL AS owned,
            (id IN (avatar_item_id, frame_item_id)) IS TRUE AS "isWorn"
     FROM shop_items
     JOIN profiles ON profiles.user_id = $userId
     LEFT JOIN ownerships ON ownerships.user_id = $userId AND item_id = id
     WHERE school_id = $schoolId AND (is_active OR item_id IS NOT NULL OR $isAdmin)
     ORDER BY price, seq`,
    { schoolId, userId: caller.id, isAdmin: hasAccess(caller, 'admin') },
  );
  const calendar = await getSchoolCalendar(context, schoolId, context.now());
  return { ...buildSinglePage(items), coinsResetOn: findCoinResetDate(calendar) };
}

function findCoinResetDate({ today, nextTerm }: SchoolCalendar): string | null {
  if (!nextTerm) return null;
  const daysLeft = (Date.parse(nextTerm.startDate) - Date.parse(today)) / DAY_MS;
  return daysLeft <= COIN_RESET_WARNING_DAYS ? nextTerm.startDate : null;
}
