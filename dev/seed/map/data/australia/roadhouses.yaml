fuel:
  # South Australia
  Pink Roadhouse:
    at: near Oodnadatta
    description: 'Fuel, meals, post and track advice in a building that is hard to miss.'
  William Creek Hotel: near William Creek
  Marree Roadhouse: near Marree
  Mungerannie Hotel: { at: -28.019 138.663, description: The only fuel between Marree and Birdsville. }
  Innamincka Trading Post: near Innamincka
  Mount Dare Hotel:
    at: -26.07 135.247
    description: The last fuel before the Simpson Desert when crossing from the west.
  Spud's Roadhouse: near Pimba
  Glendambo Roadhouse: near Glendambo
  Cadney Park Roadhouse: -27.906 134.056
  Marla Travellers Rest: near Marla
  Nundroo Roadhouse: -31.79 132.22
  Nullarbor Roadhouse: -31.45 130.897
  Border Village Roadhouse: -31.639 129.004
  Yunta Roadhouse: near Yunta
  # Northern Territory
  Kulgera Roadhouse: near Kulgera
  Erldunda Roadhouse: -25.198 133.201
  Curtin Springs Roadhouse: -25.314 131.757
  Kings Creek Station: -24.404 131.819
  Kings Canyon Resort: -24.251 131.511
  Stuarts Well Roadhouse: -24.34 133.459
  Aileron Roadhouse: -22.644 133.345
  Ti Tree Roadhouse: near Ti Tree
  Barrow Creek Hotel: near Barrow Creek
  Threeways Roadhouse: -19.437 134.209
  Barkly Homestead: -19.711 135.827
  Renner Springs Desert Inn: near Renner Springs
  Dunmarra Roadhouse: -16.68 133.412
  Hi-Way Inn: -16.308 133.385
  Heartbreak Hotel: -16.683 135.727
  Top Springs Roadhouse: -16.543 131.797
  Victoria River Roadhouse: -15.616 131.128
  Mary River Roadhouse: -13.605 132.218
  Bark Hut Inn: -12.9 131.676
  Roper Bar: -14.736 134.527
  Tilmouth Well Roadhouse: -22.81 132.598
  Jervois Station: -22.951 136.144
  Tobermorey Station: -22.274 137.974
  # Western Australia
  Mundrabilla Roadhouse: -31.818 128.225
  Madura Roadhouse: -31.9 127.02
  Cocklebiddy Roadhouse: -32.038 126.097
  Caiguna Roadhouse: -32.27 125.487
  Balladonia Roadhouse: -32.353 123.618
  Widgiemooltha Roadhouse: -31.495 121.58
  Ilkurlka Roadhouse: -28.35 127.518
  Tjukayirla Roadhouse: -27.155 124.574
  Warburton Roadhouse: -26.13 126.571
  Warakurna Roadhouse: -25.043 128.303
  Carnegie Station: -25.796 122.975
  Kunawarritji Store: near Kunawarritji
  Billiluna Store: near Billiluna
  Cataby Roadhouse: -30.74 115.54
  Billabong Roadhouse: -26.816 114.614
  Overlander Roadhouse: -26.411 114.464
  Wooramel Roadhouse: -25.77 114.295
  Minilya Roadhouse: -23.815 114.009
  Nanutarra Roadhouse: -22.543 115.501
  Fortescue River Roadhouse: -21.295 116.138
  Pardoo Roadhouse: -20.054 119.828
  Sandfire Roadhouse: -19.769 121.091
  Roebuck Plains Roadhouse: -17.849 122.502
  Willare Bridge Roadhouse: -17.727 123.654
  Paynes Find Roadhouse: -29.263 117.685
  Kumarina Roadhouse: -24.71 119.607
  Auski Roadhouse: -22.38 118.69
  Warmun Roadhouse: near Warmun
  Doon Doon Roadhouse: -16.309 128.247
  Mount Barnett Roadhouse: -16.717 125.927
  Drysdale River Station: -15.703 126.379
  # Queensland and New South Wales
  Birdsville Roadhouse: near Birdsville
  Cameron Corner Store: -28.998 141.001
  Middleton Hotel: -22.353 141.55
  Burke and Wills Roadhouse: -19.227 140.347
  Hells Gate Roadhouse: -17.455 138.357
  Belyando Crossing Roadhouse: -21.532 146.859
  Oasis Roadhouse: -18.877 144.545
  Palmer River Roadhouse: -16.107 144.777
  Hann River Roadhouse: -15.189 143.873
  Musgrave Roadhouse: -14.781 143.504
  Archer River Roadhouse: -13.438 142.942
  Bramwell Junction Roadhouse: -12.093 142.559
  Jardine River Ferry: -11.104 142.283
  Packsaddle Roadhouse: -30.61 141.965
  Coombah Roadhouse: -32.985 141.625
  Little Topar Roadhouse: -31.78 142.228
  Emmdale Roadhouse: -31.655 144.27
