import { stampEdit } from "../../utils/records/stamps";
import { selectRecords } from "../selectors";
import { recordsEdited } from "../slices/recordsSlice";

/** Stamps and stores records that are not filed by day, all in one write. A deletion is `{ ...record, deleted: true }`. */
export const saveRecords = (records) => (dispatch, getState) => {
  const held = new Map(selectRecords(getState()).map((record) => [record.id, record]));
  dispatch(recordsEdited(records.map((record) => stampEdit(record, held.get(record.id), Date.now()))));
};

/** Stamps and stores a craving or chat message. For an edit, pass the stored record with its changes. */
export const saveDated =
  (record) =>
  (_dispatch, _getState, { diary }) => {
    const stamped = stampEdit(record, record.editedAt && record, Date.now());
    diary.edit([stamped]);
    return stamped;
  };
