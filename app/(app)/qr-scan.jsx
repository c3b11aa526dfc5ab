import { PayloadChooser } from '@/components/scanner/PayloadChooser';
import { ScannerUnavailable } from '@/components/scanner/ScannerUnavailable';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { useQrScan } from '@/features/checks/hooks/useQrScan';

export default function QrScanRoute() {
  const scan = useQrScan();
  const canScan = scan.cameraStatus === 'granted' && !scan.allowance.isExhausted;

  return (
    <>
      {canScan ? <Viewfinder scan={scan} /> : <ScannerUnavailable scan={scan} />}
      {scan.payloadChoices.length > 0 && (
        <PayloadChooser
          choices={scan.payloadChoices}
          onCancel={scan.dismissChoices}
          onChoose={scan.choosePayload}
        />
      )}
    </>
  );
}
