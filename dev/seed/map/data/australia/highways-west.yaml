# Sealed roads of Western Australia.
highways:
  Great Eastern Highway:
    ref: '94'
    via: Perth > Midland > Mundaring > Northam > Cunderdin > Kellerberrin > Merredin > Southern Cross >
      Coolgardie > Kalgoorlie
  Coolgardie–Esperance Highway:
    ref: '94'
    via: Coolgardie > Widgiemooltha Roadhouse > -31.95 121.6 > Norseman > Salmon Gums > Esperance
  South Coast Highway:
    ref: '1'
    via: Esperance > -33.72 121.3 > Ravensthorpe > Jerramungup > -34.5 118.6 > -34.88 118.0 > Albany > -34.98
      117.6 > Denmark > Walpole
  South Western Highway:
    ref: '1'
    via: Walpole > Manjimup > Bridgetown > Donnybrook > Bunbury > -33.3 115.8 > Harvey > Pinjarra > Armadale >
      Perth
  Brand Highway:
    ref: '1'
    via: Muchea > Gingin > Cataby Roadhouse > Eneabba > -29.24 115.0 > -28.95 114.79 > Geraldton
  North West Coastal Highway:
    ref: '1'
    via: Geraldton > -28.6 114.65 > Northampton > -27.8 114.7 > Billabong Roadhouse > Overlander Roadhouse >
      Wooramel Roadhouse > Carnarvon > -24.5 114.0 > Minilya Roadhouse > -22.9 114.6 > Nanutarra Roadhouse >
      Fortescue River Roadhouse > Karratha > Roebourne > Whim Creek > South Hedland > -20.33 119.2 > Pardoo
      Roadhouse > Sandfire Roadhouse > -18.9 121.85 > -18.1 122.52 > Roebuck Plains Roadhouse
  Great Northern Highway:
    ref: '95'
    via: Midland > Muchea > New Norcia > Dalwallinu > Wubin > Paynes Find Roadhouse > Mount Magnet > Cue >
      Meekatharra > Kumarina Roadhouse > Newman > -23.0 118.85 > Karijini turn-off > Auski Roadhouse > -21.3
      118.8 > South Hedland
  Great Northern Highway (Kimberley):
    ref: '1'
    via:
      Roebuck Plains Roadhouse > Willare Bridge Roadhouse > Derby turn-off > -18.0 124.7 > Fitzroy Crossing >
      -18.75 126.2 > -18.7 126.95 > Tanami turn-off > Halls Creek > Purnululu turn-off > Warmun > Doon Doon
      Roadhouse > Wyndham turn-off > Gibb River turn-off > Wyndham

mainRoads:
  Albany Highway: { ref: '30', via: Armadale > Williams > Kojonup > Mount Barker > Albany }
  Bussell Highway: { ref: '10', via: Bunbury > Capel > Busselton > -33.75 115.18 > Margaret River > Augusta }
  Goldfields Highway: Kalgoorlie > Menzies > Leonora > Leinster > Wiluna > -26.55 119.4 > Meekatharra
  Geraldton–Mount Magnet Road: { ref: '123', via: Geraldton > Mullewa > Yalgoo > Mount Magnet }
  Broome Road: Roebuck Plains Roadhouse > -17.87 122.28 > Broome
  Derby Highway: Derby turn-off > Derby
  Wilson Street: South Hedland > -20.36 118.64 > Port Hedland

sealedRoads:
  Mount Magnet–Leinster Road: Mount Magnet > Sandstone > Leinster
  Laverton–Leonora Road: Leonora > -28.85 121.9 > Laverton
  Brookton Highway: Armadale > Brookton > Corrigin > Hyden > Lake King > Ravensthorpe
  Shark Bay Road: Overlander Roadhouse > -26.52 114.1 > -26.4 113.94 > -26.2 113.8 > -26.0 113.62 > Denham
  Minilya–Exmouth Road: Minilya Roadhouse > -23.1 113.92 > -22.55 114.02 > -22.15 114.05 > Exmouth
  Karijini Drive: Karijini turn-off > -22.6 118.4 > Tom Price
  Nanutarra Road: Tom Price > Paraburdoo > -22.85 116.9 > -22.55 116.1 > Nanutarra Roadhouse
  Marble Bar Road: on North West Coastal Highway > -20.5 119.05 > Marble Bar
  Cape Leveque Road: Broome > -17.75 122.32 > Beagle Bay > -16.72 122.86 > -16.5 122.93 > Ardyaloon
  Ajana–Kalbarri Road: on North West Coastal Highway > -27.93 114.6 > Kalbarri
  Cape Le Grand Road: Esperance > -33.79 122.0 > -33.85 122.17 > Lucky Bay Campground
