import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import type { ServiceAction, ServiceRecord } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';
import { getPartFields } from '@/utils/parts';
import { getBannerOutcome, getPerformedAt, type BannerOutcome } from '@/utils/serviceRecordForm';
import { trimToNull } from '@/utils/text';
import { useScanSummaries } from './useScans';
import { useServiceRecordActions, useServiceRecords } from './useServiceRecords';

export interface ServiceRecordForm {
  /** Undefined for a new record. */
  editedRecord: ServiceRecord | undefined;
  serviceAction: ServiceAction;
  day: Date;
  note: string;
  hasChanges: boolean;
  bannerOutcome: BannerOutcome | null;
  setServiceAction: (serviceAction: ServiceAction) => void;
  setDay: (day: Date) => void;
  setNote: (note: string) => void;
  saveRecord: () => void;
  deleteRecord: () => void;
}

export function useServiceRecordForm({
  bikeId,
  partId,
  scanId,
  recordId,
}: RootStackParamList['ServiceRecordForm']): ServiceRecordForm {
  const scans = useScanSummaries().data ?? [];
  const records = useServiceRecords().data ?? [];
  const { createServiceRecord, deleteServiceRecord } = useServiceRecordActions();

  // Saving changes `records` while the screen is still closing, so the form keeps its first view.
  const [editedRecord] = useState(records.find(({ id }) => id === recordId));
  const [otherRecords] = useState(records.filter(({ id }) => id !== recordId));
  const isReplacementDue = scans.find(({ id }) => id === scanId)?.highestUrgency === 'replace_now';
  const [initialValues] = useState(() => ({
    serviceAction: editedRecord?.serviceAction ?? (isReplacementDue ? 'replaced' : 'serviced'),
    day: new Date(editedRecord?.performedAt ?? Date.now()),
    note: editedRecord?.note ?? '',
  }));
  const [serviceAction, setServiceAction] = useState(initialValues.serviceAction);
  const [day, setDay] = useState(initialValues.day);
  const [note, setNote] = useState(initialValues.note);

  function createDraft(): Omit<ServiceRecord, 'id'> {
    return {
      ...getPartFields(partId),
      bikeId,
      scanId: editedRecord?.scanId ?? scanId ?? null,
      serviceAction,
      performedAt: getPerformedAt(day, editedRecord),
      note: trimToNull(note),
    };
  }

  function deleteRecord(): void {
    if (editedRecord) deleteServiceRecord(editedRecord.id);
  }

  return {
    editedRecord,
    serviceAction,
    day,
    note,
    hasChanges:
      serviceAction !== initialValues.serviceAction ||
      !isSameDay(day, initialValues.day) ||
      note !== initialValues.note,
    bannerOutcome: getBannerOutcome(createDraft(), scans, otherRecords),
    setServiceAction,
    setDay,
    setNote,
    // Creating first means that an interrupted sync leaves both records rather than neither.
    saveRecord: () => {
      createServiceRecord(createDraft());
      deleteRecord();
    },
    deleteRecord,
  };
}
