import { useEffect, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { useServices } from "../context/services";

/** The stored records of each day, kept in memory while the caller is mounted. A day is undefined while it loads. */
export function useHeldDays(days) {
  const { diary } = useServices();
  const [error, setError] = useState(null);
  const key = days.join();
  useEffect(() => {
    const held = diary.hold(key ? key.split(",") : []);
    held.ready.catch(setError);
    return held.release;
  }, [diary, key]);
  const records = useSelector((state) => days.map((day) => state.diary.days[day]), shallowEqual);
  if (error) throw error;
  return records;
}
