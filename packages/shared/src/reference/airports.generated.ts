// Made by scripts/generate-reference.js. Sources and licences: docs/data.md.
export const timeZones: string[] = ["Africa/Abidjan","Africa/Accra","Africa/Addis_Ababa","Africa/Algiers","Africa/Asmara","Africa/Bamako","Africa/Bangui","Africa/Banjul","Africa/Bissau","Africa/Blantyre","Africa/Brazzaville","Africa/Bujumbura","Africa/Cairo","Africa/Casablanca","Africa/Conakry","Africa/Dakar","Africa/Dar_es_Salaam","Africa/Djibouti","Africa/Douala","Africa/Freetown","Africa/Gaborone","Africa/Harare","Africa/Johannesburg","Africa/Juba","Africa/Kampala","Africa/Khartoum","Africa/Kigali","Africa/Kinshasa","Africa/Lagos","Africa/Libreville","Africa/Lome","Africa/Luanda","Africa/Lubumbashi","Africa/Lusaka","Africa/Malabo","Africa/Maputo","Africa/Maseru","Africa/Mbabane","Africa/Mogadishu","Africa/Monrovia","Africa/Nairobi","Africa/Ndjamena","Africa/Niamey","Africa/Nouakchott","Africa/Ouagadougou","Africa/Porto-Novo","Africa/Sao_Tome","Africa/Tripoli","Africa/Tunis","Africa/Windhoek","America/Adak","America/Anchorage","America/Anguilla","America/Antigua","America/Argentina/Buenos_Aires","America/Argentina/Cordoba","America/Argentina/Jujuy","America/Argentina/Rio_Gallegos","America/Argentina/Salta","America/Argentina/Ushuaia","America/Aruba","America/Asuncion","America/Atikokan","America/Barbados","America/Belem","America/Belize","America/Blanc-Sablon","America/Boa_Vista","America/Bogota","America/Boise","America/Cambridge_Bay","America/Campo_Grande","America/Cancun","America/Caracas","America/Cayenne","America/Cayman","America/Chicago","America/Ciudad_Juarez","America/Costa_Rica","America/Cuiaba","America/Curacao","America/Dawson_Creek","America/Denver","America/Detroit","America/Dominica","America/Edmonton","America/Eirunepe","America/El_Salvador","America/Fort_Nelson","America/Fortaleza","America/Godthab","America/Goose_Bay","America/Grand_Turk","America/Grenada","America/Guadeloupe","America/Guatemala","America/Guayaquil","America/Guyana","America/Halifax","America/Havana","America/Hermosillo","America/Indiana/Indianapolis","America/Inuvik","America/Iqaluit","America/Jamaica","America/Juneau","America/Kentucky/Louisville","America/La_Paz","America/Lima","America/Los_Angeles","America/Managua","America/Manaus","America/Marigot","America/Martinique","America/Matamoros","America/Mazatlan","America/Menominee","America/Merida","America/Metlakatla","America/Mexico_City","America/Miquelon","America/Moncton","America/Monterrey","America/Montevideo","America/Montserrat","America/Nassau","America/New_York","America/Noronha","America/Panama","America/Pangnirtung","America/Paramaribo","America/Phoenix","America/Port-au-Prince","America/Port_of_Spain","America/Porto_Velho","America/Puerto_Rico","America/Punta_Arenas","America/Rankin_Inlet","America/Recife","America/Regina","America/Resolute","America/Rio_Branco","America/Santarem","America/Santiago","America/Santo_Domingo","America/Sao_Paulo","America/Scoresbysund","America/Sitka","America/St_Johns","America/St_Kitts","America/St_Lucia","America/St_Thomas","America/St_Vincent","America/Tegucigalpa","America/Thule","America/Thunder_Bay","America/Tijuana","America/Toronto","America/Tortola","America/Vancouver","America/Whitehorse","America/Winnipeg","America/Yellowknife","Arctic/Longyearbyen","Asia/Aden","Asia/Almaty","Asia/Amman","Asia/Anadyr","Asia/Aqtobe","Asia/Ashgabat","Asia/Atyrau","Asia/Baghdad","Asia/Bahrain","Asia/Baku","Asia/Bangkok","Asia/Barnaul","Asia/Beirut","Asia/Bishkek","Asia/Brunei","Asia/Colombo","Asia/Damascus","Asia/Dhaka","Asia/Dili","Asia/Dubai","Asia/Dushanbe","Asia/Famagusta","Asia/Ho_Chi_Minh","Asia/Hong_Kong","Asia/Hovd","Asia/Irkutsk","Asia/Jakarta","Asia/Jayapura","Asia/Jerusalem","Asia/Kabul","Asia/Kamchatka","Asia/Karachi","Asia/Kathmandu","Asia/Kolkata","Asia/Krasnoyarsk","Asia/Kuala_Lumpur","Asia/Kuwait","Asia/Macau","Asia/Magadan","Asia/Makassar","Asia/Manila","Asia/Muscat","Asia/Nicosia","Asia/Novokuznetsk","Asia/Novosibirsk","Asia/Omsk","Asia/Oral","Asia/Phnom_Penh","Asia/Pontianak","Asia/Pyongyang","Asia/Qatar","Asia/Qostanay","Asia/Qyzylorda","Asia/Riyadh","Asia/Sakhalin","Asia/Samarkand","Asia/Seoul","Asia/Shanghai","Asia/Singapore","Asia/Srednekolymsk","Asia/Taipei","Asia/Tashkent","Asia/Tbilisi","Asia/Tehran","Asia/Thimphu","Asia/Tokyo","Asia/Tomsk","Asia/Ulaanbaatar","Asia/Urumqi","Asia/Vientiane","Asia/Vladivostok","Asia/Yakutsk","Asia/Yangon","Asia/Yekaterinburg","Asia/Yerevan","Atlantic/Azores","Atlantic/Bermuda","Atlantic/Canary","Atlantic/Cape_Verde","Atlantic/Faroe","Atlantic/Madeira","Atlantic/Reykjavik","Atlantic/St_Helena","Atlantic/Stanley","Australia/Adelaide","Australia/Brisbane","Australia/Broken_Hill","Australia/Darwin","Australia/Hobart","Australia/Lindeman","Australia/Lord_Howe","Australia/Melbourne","Australia/Perth","Australia/Sydney","Europe/Amsterdam","Europe/Athens","Europe/Belgrade","Europe/Berlin","Europe/Bratislava","Europe/Brussels","Europe/Bucharest","Europe/Budapest","Europe/Chisinau","Europe/Copenhagen","Europe/Dublin","Europe/Gibraltar","Europe/Guernsey","Europe/Helsinki","Europe/Isle_of_Man","Europe/Istanbul","Europe/Jersey","Europe/Kaliningrad","Europe/Kiev","Europe/Kyiv","Europe/Lisbon","Europe/Ljubljana","Europe/London","Europe/Luxembourg","Europe/Madrid","Europe/Malta","Europe/Mariehamn","Europe/Minsk","Europe/Moscow","Europe/Oslo","Europe/Paris","Europe/Podgorica","Europe/Prague","Europe/Riga","Europe/Rome","Europe/Samara","Europe/Sarajevo","Europe/Saratov","Europe/Simferopol","Europe/Skopje","Europe/Sofia","Europe/Stockholm","Europe/Tallinn","Europe/Tirane","Europe/Vienna","Europe/Vilnius","Europe/Warsaw","Europe/Zagreb","Europe/Zurich","Indian/Antananarivo","Indian/Christmas","Indian/Cocos","Indian/Comoro","Indian/Mahe","Indian/Maldives","Indian/Mauritius","Indian/Mayotte","Indian/Reunion","Pacific/Apia","Pacific/Auckland","Pacific/Bougainville","Pacific/Chatham","Pacific/Chuuk","Pacific/Easter","Pacific/Efate","Pacific/Fiji","Pacific/Funafuti","Pacific/Galapagos","Pacific/Gambier","Pacific/Guadalcanal","Pacific/Guam","Pacific/Honolulu","Pacific/Kiritimati","Pacific/Kosrae","Pacific/Kwajalein","Pacific/Majuro","Pacific/Marquesas","Pacific/Nauru","Pacific/Niue","Pacific/Norfolk","Pacific/Noumea","Pacific/Pago_Pago","Pacific/Palau","Pacific/Pohnpei","Pacific/Port_Moresby","Pacific/Rarotonga","Pacific/Saipan","Pacific/Tahiti","Pacific/Tarawa","Pacific/Tongatapu","Pacific/Wake","Pacific/Wallis"];
/** iata|name, with ^ for "International Airport" and ~ for "Airport"|city|country|index in timeZones|lat|lon|radius unless 3000|first letter of the size */
export const table: string = `AAA|Anaa~|Anaa|PF|345|-17.3556|-145.5091||m
AAC|El Arish^|Arīsh|EG|12|31.0764|33.8323||m
AAE|Annaba Rabah Bitat~|Annaba|DZ|3|36.8317|7.8107||m
AAK|Aranuka~|Aranuka Island|KI|346|0.1853|173.637||s
AAL|Aalborg~|Aalborg|DK|267|57.0943|9.8553||l
AAN|Al Ain~|Al Ain City|AE|183|24.2617|55.6091|3100|m
AAP|Aji Pangeran Tumenggung Pranoto^|Samarinda|ID|203|-0.3736|117.2556||m
AAQ|Anapa~|Anapa|RU|286|45.0017|37.3466||m
AAR|Aarhus~|Tirstrup|DK|267|56.3082|10.6264||m
AAT|Altay~|Jinshanlu|CN|232|47.7504|88.0844||m
AAX|Araxa~|Araxá|BR|145|-19.5632|-46.9604||m
AAY|Al Ghaydah~|Al Ghayz̧ah|YE|164|16.196|52.1733||m
ABA|Abakan~|Abakan|RU|198|53.74|91.3851||m
ABB|Asaba^|Asaba|NG|28|6.2031|6.6672||m
ABD|Abadan~|Abadan|IR|227|30.3639|48.2266||m
ABE|Lehigh Valley^|Allentown|US|126|40.6516|-75.4344||m
ABI|Abilene Regional~|Abilene|US|76|32.4084|-99.6798|3300|m
ABJ|Felix Houphouet Boigny~|Abidjan|CI|0|5.2614|-3.9263||m
ABK|Kabri Dar~|Kebri Dahar|ET|2|6.7332|44.2497||m
ABL|Ambler~|Ambler|US|51|67.1057|-157.8603||m
ABM|Northern Peninsula~|Bamaga|AU|249|-10.9426|142.4503||s
ABQ|Albuquerque International Sunport|Albuquerque|US|82|35.0332|-106.6035|3800|m
ABR|Aberdeen Regional~|Aberdeen|US|76|45.4525|-98.4261||m
ABS|Abu Simbel~|Abu Simbel|EG|12|22.3676|31.6098||m
ABT|Al-Aqiq~|Al Bahah|SA|217|20.294|41.64||m
ABU|A.A. Bere Tallo~|Atambua|ID|203|-9.0752|124.907||s
ABV|Nnamdi Azikiwe^|Abuja|NG|28|9.0068|7.2632|3400|l
ABX|Albury~|Albury|AU|257|-36.0696|146.9545||m
ABY|Southwest Georgia Regional~|Albany|US|126|31.5322|-84.1961||m
ABZ|Aberdeen^|Aberdeen|GB|280|57.2019|-2.1978||l
ACA|Acapulco^|Acapulco de Juárez|MX|119|16.7553|-99.7485|3200|l
ACC|Kotoka^|Accra|GH|1|5.6052|-0.1668|3300|l
ACE|Lanzarote~|Lanzarote|ES|241|28.9455|-13.6052||l
ACF|Alaer Talimu~|Ālā'ĕr|CN|221|40.4331|81.2587||s
ACH|Altenrhein~|Altenrhein|CH|306|47.4833|9.5667||m
ACI|Alderney~|Alderney|GG|270|49.7067|-2.2153||m
ACK|Nantucket Memorial~|Nantucket|US|126|41.2567|-70.0597||m
ACT|Waco Regional~|Waco|US|76|31.6091|-97.2232||m
ACV|California Redwood Coast-Humboldt County~|Arcata|US|109|40.9709|-124.1069||m
ACX|Xingyi Wanfenglin~|Xingyi|CN|221|25.0856|104.9594||m
ACY|Atlantic City^|Atlantic City|US|126|39.4507|-74.5722||m
ADA|Adana Sakirpasa~|Adana|TR|273|36.9821|35.2804||m
ADB|Izmir Adnan Menderes~|İzmir|TR|273|38.2922|27.156|3200|l
ADD|Addis Ababa Bole^|Addis Ababa|ET|2|8.978|38.7996|3500|l
ADE|Aden^|Aden|YE|164|12.8295|45.0288||m
ADF|Adiyaman~|Adıyaman|TR|273|37.7313|38.4689||m
ADJ|Marka^|Amman|JO|166|31.9753|35.9828||m
ADK|Adak Island Naval Station|Adak Island|US|50|51.8828|-176.6447||m
ADL|Adelaide~|Adelaide|AU|248|-34.9496|138.53|3100|l
ADQ|Kodiak~|Kodiak|US|51|57.7491|-152.4995||m
ADS|Addison~|Dallas|US|76|32.9667|-96.8329||m
ADU|Ardabil~|Ardabīl|IR|227|38.3238|48.4213||m
ADW|Andrews Air Force Base|Camp Springs|US|126|38.8111|-76.8671|3100|l
ADZ|Gustavo Rojas Pinilla^|San Andrés|CO|68|12.5836|-81.7112||m
AEB|Baise Bama~|Baise|CN|221|23.7195|106.9678||m
AEG|Aek Godang~|Aekgadang|ID|190|1.4001|99.4304||m
AEH|Abeche~||TD|41|13.8514|20.8508||m
AEP|Aeroparque Internacional Jorge Newbery|Buenos Aires|AR|54|-34.5592|-58.4156||l
AER|Sochi^|Sochi|RU|286|43.4463|39.9425|3100|l
AES|Vigra Alesund~|Ålesund|NO|287|62.5596|6.1166||m
AET|Allakaket~|Allakaket|US|51|66.5537|-152.6105||s
AEU|Abu Musa~|Abu Musa Island|IR|227|25.8755|55.0339||m
AEX|Alexandria^ (Louisiana)|Alexandria|US|76|31.3226|-92.5426||m
AEY|Akureyri~|Akureyri|IS|245|65.6546|-18.0751||m
AFA|San Rafael~|San Rafael|AR|54|-34.5892|-68.4006||m
AFL|Alta Floresta~|Alta Floresta|BR|71|-9.8725|-56.1048||m
AFW|Perot Field Fort Worth Alliance~|Fort Worth|US|76|32.9857|-97.3153||m
AFZ|Sabzevar~|Sabzevar|IR|227|36.1715|57.6033||m
AGA|Agadir Al Massira~|Agadir|MA|13|30.3226|-9.4115|3100|l
AGF|La Garenne~|Agen|FR|288|44.1736|0.5986||m
AGH|Angelholm Helsingborg~|Helsingborg|SE|299|56.2871|12.8671||m
AGP|Malaga~|Málaga|ES|282|36.6782|-4.4968|3300|l
AGR|Agra~|Agra|IN|197|27.1583|77.9628||m
AGS|Augusta Regional~|Augusta|US|126|33.3737|-81.9734||m
AGT|Alejo Garcia~|Ciudad del Este|PY|61|-25.4555|-54.8436|3200|l
AGU|International~ of Aguascalientes|Aguascalientes|MX|119|21.7014|-102.3137||m
AGX|Agatti Island~|Agatti Island|IN|197|10.829|72.1799||m
AHB|Abha Regional~|Abha|SA|217|18.2343|42.6576||m
AHE|Ahe|Ahé Atoll|PF|345|-14.4281|-146.257||m
AHN|Athens-Ben Epps~|Athens|US|126|33.952|-83.3247||m
AHO|Alghero-Fertilia~|Alghero|IT|292|40.6304|8.2959||m
AHU|Charif Al Idrissi~|Al Hoceïma|MA|13|35.1797|-3.8369||m
AIA|Alliance Municipal~|Alliance|US|82|42.0517|-102.8067||m
AIN|Wainwright~|Wainwright|US|51|70.6381|-159.995||m
AIP|Adampur~|Adampur|IN|197|31.4331|75.7606||s
AIT|Aitutaki~|Aitutaki|CK|343|-18.8376|-159.761||s
AJA|Ajaccio Napoleon Bonaparte~|Ajaccio|FR|288|41.9199|8.794||m
AJF|Jouf~|Sakakah|SA|217|29.7887|40.1015||m
AJI|Agri~|Ağrı|TR|273|39.65|43.025||m
AJL|Aizawl~|Aizawl|IN|197|23.839|92.6248||m
AJN|Ouani~|Ouani|KM|310|-12.1311|44.4305||m
AJR|Arvidsjaur~|Arvidsjaur|SE|299|65.5914|19.2856||m
AJU|Santa Maria~|Aracaju|BR|64|-10.9872|-37.0728||m
AJY|Manu Dayak^|Agadez|NE|42|16.9642|7.9931||m
AKA|Ankang Fuqiang~|Ankang|CN|221|32.7081|108.931||s
AKB|Atka~|Atka|US|50|52.2172|-174.2008||s
AKF|Kufra~|Kufra|LY|47|24.1839|23.3208||m
AKI|Akiak~|Akiak|US|51|60.9056|-161.2233||s
AKJ|Asahikawa~|Asahikawa|JP|229|43.6711|142.4545||m
AKK|Akhiok Sea Plane Base|Akhiok|US|51|56.9386|-154.183||s
AKL|Auckland~|Auckland|NZ|317|-37.0119|174.786|3300|l
AKN|King Salmon~|King Salmon|US|51|58.6758|-156.6475||m
AKP|Anaktuvuk~|Anaktuvuk Pass|US|51|68.1375|-151.74||m
AKR|Akure~|Akure|NG|28|7.2503|5.3002||m
AKS|Gwaunaru'u~|Auki|SB|327|-8.7043|160.6815||s
AKT|Akrotiri Royal Air Force||CY|206|34.5833|32.9833||m
AKU|Aksu~|Aqsu|CN|221|41.26|80.2926||m
AKV|Akulivik~|Akulivik|CA|157|60.8186|-78.1486||m
AKX|Aktobe^|Aktobe|KZ|168|50.2493|57.2114||m
AKY|Sittwe~|Sittwe|MM|236|20.1303|92.8803||m
ALA|Almaty^|Almaty|KZ|165|43.3557|77.0443|4200|l
ALB|Albany^|Albany|US|126|42.7453|-73.8096||m
ALC|Alicante-Elche~|Alicante|ES|282|38.2822|-0.5582||l
ALF|Alta~|Alta|NO|287|69.9772|23.3558||m
ALG|Houari Boumediene~|Algiers|DZ|3|36.7025|3.2111|5300|l
ALH|Albany~|Albany|AU|256|-34.945|117.804||m
ALO|Waterloo Regional~|Waterloo|US|76|42.5561|-92.3997||m
ALP|Aleppo^|Aleppo|SY|180|36.1854|37.2271||m
ALS|San Luis Valley Regional~|Alamosa|US|82|37.4367|-105.8667||m
ALW|Walla Walla Regional~|Walla Walla|US|109|46.0947|-118.2911||m
AMA|Rick Husband Amarillo^|Amarillo|US|76|35.2094|-101.706|3600|m
AMD|Sardar Vallabhbhai Patel^|Ahmedabad|IN|197|23.0772|72.6346|3300|l
AMH|Arba Mintch~|Arba Minch|ET|2|6.0394|37.5904||m
AMM|Queen Alia^|Amman|JO|166|31.7233|35.9941|3900|l
AMQ|Pattimura^|Ambon|ID|191|-3.705|128.0889||m
AMS|Amsterdam~ Schiphol|Amsterdam|NL|258|52.3268|4.7446|6100|l
AMV|Amderma~|Amderma|RU|286|69.7615|61.5745||m
ANC|Ted Stevens Anchorage^|Anchorage|US|51|61.1771|-149.9963|4300|l
ANE|Angers-Marce~|Angers|FR|288|47.5604|-0.3122||m
ANF|Andres Sabella Galvez^|Antofagasta|CL|143|-23.449|-70.4408||m
ANI|Aniak~|Aniak|US|51|61.5744|-159.537||m
ANN|Annette Island~|Annette Island|US|118|55.0369|-131.5706||m
ANR|Antwerp^|Antwerp|BE|263|51.1892|4.4507||m
ANS|Andahuaylas~|Andahuaylas|PE|108|-13.7064|-73.3504||s
ANU|V.C. Bird^|Antigua Island|AG|53|17.1394|-61.7917||m
ANV|Anvik~|Anvik|US|51|62.6478|-160.1889||m
ANX|Andenes~|Andenes|NO|287|69.295|16.1238||m
AOE|Anadolu~|Eskişehir|TR|273|39.81|30.5194||m
AOG|Anshan Teng'ao~|Anshan|CN|221|41.1053|122.854||m
AOI|Ancona Falconara~|Ancona|IT|292|43.6163|13.3623||m
AOJ|Aomori~|Aomori|JP|229|40.7388|140.6892||m
AOK|Karpathos~|Karpathos|GR|259|35.4207|27.1467||m
AOO|Altoona~|Martinsburg|US|126|40.2972|-78.32||m
AOR|Sultan Abdul Halim~|Alor Setar|MY|199|6.1912|100.3966||m
APA|Centennial~|Denver|US|82|39.5721|-104.8487||m
APF|Naples~|Naples|US|126|26.1528|-81.7753||m
APK|Apataki~|Apataki|PF|345|-15.5729|-146.4141||s
APL|Nampula~|Nampula|MZ|35|-15.1109|39.2871||m
APN|Alpena County Regional~|Alpena|US|83|45.0817|-83.5558||m
APO|Apartado~|Apartadó|CO|68|7.8177|-76.7177||m
APW|Faleolo~|Apia|WS|316|-13.83|-172.008||m
AQA|Araraquara~|Araraquara|BR|145|-21.8066|-48.1369||m
AQG|Anqing Tianzhushan~|Anqing|CN|221|30.5825|117.0509||m
AQI|Qaisumah~|Qaisumah|SA|217|28.3344|46.1213||m
AQJ|King Hussein^|Aqaba|JO|166|29.6101|35.0215||m
AQP|Rodriguez Ballon^|Arequipa|PE|108|-16.3448|-71.568||m
ARC|Arctic Village~|Arctic Village|US|51|68.1146|-145.5795||m
ARD|Alor Island~|Alor Island|ID|203|-8.1326|124.5981||s
ARH|Talagi~|Arkhangel’sk|RU|286|64.5976|40.714||m
ARI|Chacalluta~|Arica|CL|143|-18.3498|-70.3356||m
ARK|Arusha~|Arusha|TZ|16|-3.3667|36.6257||m
ARM|Armidale~|Armidale|AU|257|-30.5323|151.6149||m
ARN|Stockholm Arlanda~|Stockholm|SE|299|59.6483|17.9485|4000|l
ART|Watertown^|Watertown|US|126|43.9908|-76.0214||m
ARU|Aracatuba~|Araçatuba|BR|145|-21.1436|-50.4261||m
ARW|Arad^|Arad|RO|264|46.1765|21.262||m
ASA|Assab~|Assab|ER|4|13.07|42.6383||m
ASB|Ashgabat^|Ashgabat|TM|169|37.9867|58.3583|3600|l
ASE|Aspen/Pitkin County~|Aspen|US|82|39.2197|-106.8647||m
ASF|Astrakhan~|Astrakhan|RU|293|46.2877|48||m
ASI|Wideawake Field|Georgetown|SH|246|-7.9667|-14.4||m
ASJ|Amami~|Amami Ōshima|JP|229|28.4315|129.7079||m
ASM|Asmara^|Asmara|ER|4|15.2911|38.9103||m
ASO|Asosa~|Āsosa|ET|2|10.0185|34.5862||m
ASP|Alice Springs~|Alice Springs|AU|251|-23.8014|133.9034||m
ASR|Kayseri Erkilet~|Kayseri|TR|273|38.7703|35.4949||m
ASU|Silvio Pettirossi^|Asunción|PY|61|-25.2399|-57.5191|3200|l
ASV|Amboseli~|Amboseli Safari Camp|KE|40|-2.645|37.2531||m
ASW|Aswan~|Aswān|EG|12|23.968|32.8248||m
ATC|Arthur's Town~|Arthur’s Town|BS|125|24.6286|-75.6714||m
ATH|Athens^|Athens|GR|259|37.9367|23.9448|4400|l
ATK|Atqasuk~|Atqasuk|US|51|70.4671|-157.4355||m
ATL|Hartsfield-Jackson Atlanta^|Atlanta|US|126|33.6335|-84.4267|4000|l
ATM|Altamira~|Altamira|BR|64|-3.2531|-52.2539||m
ATQ|Sri Guru Ram Dass Jee^|Amritsar|IN|197|31.7096|74.7973||m
ATT|Atmautluak~|Atmautluak|US|51|60.8666|-162.2737||s
ATW|Appleton^|Appleton|US|76|44.2588|-88.5195||l
ATY|Watertown Regional~|Watertown|US|76|44.9089|-97.1542||m
ATZ|Assiut~|Assiut|EG|12|27.0527|31.0113||m
AUA|Reina Beatrix^|Aruba Island|AW|60|12.5014|-70.0152||l
AUC|Arauca~|Arauca|CO|68|7.0717|-70.7425||m
AUG|Augusta State~|Augusta|US|126|44.3181|-69.7967||m
AUH|Abu Dhabi^|Abu Dhabi|AE|183|24.4433|54.6528|4400|l
AUK|Alakanuk~|Alakanuk|US|51|62.68|-164.6||s
AUQ|Hiva Oa~|Atuona|PF|334|-9.7686|-139.0099||m
AUR|Aurillac~|Aurillac|FR|288|44.8975|2.4181||m
AUS|Austin-Bergstrom^|Austin|US|76|30.1964|-97.6683|3700|l
AUU|Aurukun~|Aurukun|AU|249|-13.3565|141.7219||s
AUX|Araguaina~|Araguaína|BR|64|-7.2279|-48.2405||m
AVA|An Shun/Huang Guo Shu~|Anshun|CN|221|26.26|105.8728||m
AVK|Arvaikheer~|Arvayheer|MN|231|46.2503|102.802||m
AVL|Asheville Regional~|Asheville|US|126|35.4351|-82.5373||m
AVN|Avignon-Caumont~|Avignon|FR|288|43.9065|4.9021||m
AVP|Wilkes-Barre/Scranton^|Scranton|US|126|41.3367|-75.7306||m
AVR|Amravati~|Amravati|IN|278|38.8832|-9.0299||m
AVV|Avalon~|Melbourne|AU|257|-38.0408|144.4671||m
AWA|Awasa~|Awasa|ET|2|7.1013|38.3965||m
AWK|Wake Island~|Wake Atoll|UM|348|19.2833|166.6333||m
AWZ|Ahwaz^|Ahvaz|IR|227|31.3374|48.7619||m
AXA|Clayton J. Lloyd^|Anguilla|AI|52|18.2059|-63.0518||m
AXD|Demokritos~|Alexandroupoli|GR|259|40.8568|25.9449||m
AXF|Alxa Left Banner Bayanhot~|Alxa Left Banner|CN|221|38.7483|105.5886||m
AXJ|Amakusa~|Amakusa|JP|229|32.4833|130.1556||s
AXM|El Eden~|Armenia|CO|68|4.4529|-75.768||m
AXP|Springpoint~|Spring Point|BS|125|22.4418|-73.9708||m
AXR|Arutua~|Arutua|PF|345|-15.2483|-146.6165||m
AXT|Akita~|Akita|JP|229|39.6118|140.2201||m
AXU|Axum~|Aksum|ET|2|14.1467|38.7728||m
AYJ|Ayodhya~|Ayodhya|IN|197|26.748|82.1508||s
AYP|Ayacucho~|Ayacucho|PE|108|-13.1548|-74.2044||m
AYQ|Connellan~|Uluru|AU|251|-25.1909|130.9766||m
AYT|Antalya~|Antalya|TR|273|36.8983|30.7998|3600|l
AZA|Phoenix-Mesa Gateway~|Phoenix|US|131|33.3078|-111.6556||m
AZD|Yazd~|Yazd|IR|227|31.9049|54.2765|3100|m
AZI|Bateen~|Abu Dhabi|AE|183|24.4284|54.4596||m
AZN|Andizhan~|Andijon|UZ|225|40.7333|72.3||m
AZO|Kalamazoo Battle Creek^|Kalamazoo|US|83|42.24|-85.5566||m
AZR|Adrar~|Adrar|DZ|3|27.8377|-0.1864||m
AZS|Samana El Catey~|Samaná Province|DO|144|19.2706|-69.7369||m
BAG|Loakan~|Baguio|PH|204|16.3767|120.6178||m
BAH|Bahrain^|Kingdom of Bahrain|BH|172|26.2696|50.6341|3600|l
BAL|Batman~|Batman|TR|273|37.929|41.1166||m
BAQ|Ernesto Cortissoz^|Barranquilla|CO|68|10.8864|-74.7762||m
BAR|Qionghai Bo'ao~|Qionghai|CN|221|19.1394|110.4568||m
BAS|Balalae~|Balalai Island|SB|327|-6.9934|155.8833||s
BAV|Baotou Erliban~|Baotou|CN|221|40.5634|109.9985||m
BAX|Barnaul~|Barnaul|RU|175|53.3611|83.5476||m
BAY|Baia Mare~|Baia Mare|RO|264|47.6603|23.467||m
BAZ|Barcelos~|Barcelos|BR|67|-0.9813|-62.9196||s
BBA|Balmaceda~|Balmaceda|CL|143|-45.9167|-71.695||m
BBG|Butaritari~|Butaritari Atoll|KI|346|3.0858|172.811||s
BBI|Biju Patnaik^|Bhubaneswar|IN|197|20.2529|85.8174||m
BBK|Kasane~|Kasane|BW|20|-17.8306|25.1637||m
BBM|Battambang~|Battambang|KH|211|13.0955|103.2245||m
BBN|Bario~|Bario|MY|199|3.7346|115.4785||m
BBO|Berbera^|Berbera|SO|38|10.3892|44.9411|3100|m
BBQ|Barbuda Codrington~|Barbuda Island|AG|53|17.6364|-61.8267||m
BBU|Bucharest Baneasa-Aurel Vlaicu^|Bucharest|RO|264|44.5032|26.1022||m
BCA|Baracoa~|Baracoa|CU|99|20.3653|-74.5062||m
BCD|Bacolod-Silay^|Bacolod City|PH|204|10.7766|123.0127||m
BCI|Barcaldine~|Barcaldine|AU|249|-23.5592|145.3019||m
BCL|Barra del Colorado~|Colorado|CR|78|10.7719|-83.5866||m
BCM|Bacau~|Bacău|RO|264|46.5219|26.9102||m
BCN|Josep Tarradellas Barcelona-El Prat~|Barcelona|ES|282|41.2943|2.0886|3300|l
BCU|Bauchi~|Bauchi|NG|28|10.4828|9.744||m
BDA|L.F. Wade^|Bermuda|BM|240|32.364|-64.6787||m
BDB|Bundaberg~|Bundaberg|AU|249|-24.8987|152.3219||m
BDD|Badu Island~|Badu Island|AU|249|-10.1487|142.1717||s
BDH|Bandar Lengeh^|Bandar-e Lengeh|IR|227|26.5295|54.8291||m
BDJ|Syamsudin Noor^|Banjarmasin|ID|203|-3.4423|114.7625||m
BDL|Bradley^|Hartford|US|126|41.9408|-72.6836||l
BDO|Husein Sastranegara^|Bandung|ID|190|-6.9046|107.5818||m
BDP|Bhadrapur~|Bhadrapur|NP|196|26.5708|88.0795||s
BDQ|Vadodara~|Vadodara|IN|197|22.3361|73.2263||m
BDR|Bridgeport Igor I. Sikorsky Memorial~|Bridgeport|US|126|41.1642|-73.1244||m
BDS|Brindisi - Salento~|Brindisi|IT|292|40.6635|17.9396||l
BDT|Gbadolite~|Gbadolite|CD|27|4.2532|20.9753||m
BDU|Bardufoss~|Bardufoss|NO|287|69.0561|18.54||m
BEB|Benbecula~|Benbecula Island|GB|280|57.4811|-7.3627||m
BED|Laurence G. Hanscom Field|Bedford|US|126|42.4708|-71.29||m
BEF|Bluefields~|Bluefields|NI|110|11.9969|-83.7686||m
BEG|Belgrad Nikola Tesla~|Belgrade|RS|260|44.8174|20.3092|3300|l
BEJ|Kalimarau~|Tanjung Redeb|ID|203|2.1553|117.4335||m
BEK|Bareilly~|Bareilly|IN|197|28.422|79.4509||m
BEL|Val De Cans^|Belém|BR|64|-1.3791|-48.476||l
BEN|Benina^|Benina|LY|47|32.0969|20.2694||m
BER|Berlin Brandenburg~|Berlin|DE|261|52.3619|13.4993|4300|l
BES|Brest Bretagne~|Brest|FR|288|48.4434|-4.4202||m
BET|Bethel~|Bethel|US|51|60.7844|-161.8314||m
BEU|Bedourie~|Bedourie|AU|249|-24.3454|139.4598||m
BEW|Beira^|Beira|MZ|35|-19.7988|34.9019||m
BEY|Beirut-Rafic Hariri^|Beirut|LB|176|33.8191|35.4799|3900|l
BFD|Bradford Regional~|Bradford|US|126|41.8022|-78.6394||m
BFF|Western Nebraska Regional~|Scottsbluff|US|82|41.8685|-103.5908||m
BFI|King County^|Seattle|US|109|47.5302|-122.3023||m
BFJ|Bijie Feixiong~|Bijie|CN|221|27.2667|105.471||m
BFL|Meadows Field~|Bakersfield|US|109|35.4375|-119.0553||m
BFN|Bram Fischer^|Bloemfontein|ZA|22|-29.0959|26.2975||m
BFS|Belfast^|Belfast|GB|280|54.6549|-6.2135||l
BFV|Buriram~|Buri Ram|TH|174|15.2295|103.2535||m
BFY|Bengbu Tenghu~|Bengbu|CN|221|33.1663|117.0583||m
BGA|Palonegro^|Bucaramanga|CO|68|7.128|-73.1814||m
BGC|Braganca~|Bragança|PT|278|41.8562|-6.7061||m
BGF|Bangui-M'poko^|Bangui|CF|6|4.3961|18.5203||m
BGG|Bingol~|Bingöl|TR|273|38.86|40.5939||s
BGI|Grantley Adams^|Bridgetown|BB|63|13.0746|-59.4924|3200|l
BGK|Big Creek~|Big Creek|BZ|65|16.5194|-88.4079||m
BGM|Greater Binghamton~|Binghamton|US|126|42.2085|-75.9829||m
BGO|Bergen~|Bergen|NO|287|60.2933|5.2181||l
BGR|Bangor^|Bangor|US|126|44.8087|-68.8178||m
BGW|Baghdad^|Baghdad|IQ|171|33.2633|44.2329|3800|l
BGY|Orio al Serio^|Milan|IT|292|45.6677|9.7076||l
BHB|Hancock County-Bar Harbor~|Bar Harbor|US|126|44.4489|-68.3617||m
BHD|George Best Belfast City~|Belfast|GB|280|54.6181|-5.8726||l
BHE|Woodbourne~|Blenheim|NZ|317|-41.5178|173.8711||m
BHH|Bisha Domestic~|Bīshah|SA|217|19.9841|42.6228||m
BHI|Comandante Espora~|Bahía Blanca|AR|54|-38.7286|-62.1669||m
BHJ|Shyamji Krishna Verma~|Bhuj|IN|197|23.2875|69.6706||m
BHK|Bukhara~|Bukhara|UZ|225|39.775|64.4834||m
BHM|Birmingham-Shuttlesworth^|Birmingham|US|76|33.5608|-86.7522||m
BHO|Raja Bhoj~|Bhopal|IN|197|23.2906|77.3355||m
BHQ|Broken Hill~|Broken Hill|AU|250|-32.0006|141.4689||m
BHR|Bharatpur~|Bharatpur|NP|196|27.6764|84.4325||s
BHS|Bathurst~ (New South Wales)|Bathurst|AU|257|-33.4139|149.6552||m
BHU|Bhavnagar~|Bhavnagar|IN|197|21.755|72.1844||m
BHV|Bahawalpur~|Bahawalpur|PK|195|29.3481|71.718||m
BHX|Birmingham~|Birmingham|GB|280|52.4543|-1.7485|3100|l
BHY|Beihai Fucheng~|Beihai|CN|221|21.5431|109.2887||m
BIA|Airport of Bastia Poretta|Bastia|FR|288|42.5476|9.4801||m
BID|Block Island State~|Block Island|US|126|41.1694|-71.5796||s
BIH|Bishop~|Bishop|US|109|37.3733|-118.365||m
BIK|Frans Kaisiepo^|Biak|ID|191|-1.1919|136.1058||m
BIL|Billings Logan^|Billings|US|82|45.8034|-108.5372||m
BIM|Bimini^|Bimini District|BS|125|25.7001|-79.264||m
BIO|Bilbao~|Bilbao|ES|282|43.2996|-2.9167|3300|l
BIQ|Biarritz - Anglet - Bayonne~|Biarritz|FR|288|43.4724|-1.5312||m
BIR|Biratnagar~|Biratnagar|NP|196|26.4834|87.2662||m
BIS|Bismarck~|Bismarck|US|76|46.7745|-100.7582||m
BJA|Soummam – Abane Ramdane~|Béjaïa|DZ|3|36.7118|5.0699||m
BJB|Bojnurd^|Bojnūrd|IR|227|37.4897|57.3088||m
BJC|Rocky Mountain Metropolitan~|Denver|US|82|39.9104|-105.1172||m
BJF|Batsfjord~|Båtsfjord|NO|287|70.6|29.6667||m
BJL|Yundum^|Banjul|GM|7|13.338|-16.6522|3400|l
BJM|Bujumbura^|Bujumbura|BI|11|-3.3206|29.3201||m
BJR|Bahir Dar~|Bahir Dar|ET|2|11.6033|37.3232||m
BJV|Milas-Bodrum~|Milas|TR|273|37.2504|27.665||l
BJX|Guanajuato^|León de los Aldama|MX|119|20.9934|-101.481|3300|l
BJZ|Badajoz~|Badajoz|ES|282|38.8933|-6.8196||m
BKC|Buckland~|Buckland|US|51|65.9816|-161.149||m
BKG|Branson~|Branson|US|76|36.5321|-93.2005||m
BKI|Kota Kinabalu^|Kota Kinabalu|MY|199|5.9339|116.0498|3400|l
BKK|Suvarnabhumi~|Bangkok|TH|174|13.6802|100.7475|4200|l
BKM|Bakelalan~|Ba Kelalan|MY|199|3.9667|115.6167||s
BKO|Bamako-Senou^|Bamako|ML|5|12.5335|-7.9499||l
BKQ|Blackall~|Blackall|AU|249|-24.4342|145.4283||m
BKS|Fatmawati Soekarno~|Bengkulu|ID|190|-3.8606|102.3383||m
BKW|Raleigh County Memorial~|Beckley|US|126|37.7819|-81.1242||m
BKZ|Bukoba~|Bukoba|TZ|16|-1.3319|31.8225||s
BLA|General Jose Antonio Anzoategui^|Barcelona|VE|73|10.1109|-64.6924|3100|l
BLB|Panama Pacifico~|Balboa|PA|128|8.914|-79.5981||s
BLE|Dala~|Borlänge|SE|299|60.4297|15.5083||m
BLF|Mercer County~ (West Virginia)|Bluefield|US|126|37.2958|-81.2081||m
BLI|Bellingham^|Bellingham|US|109|48.7957|-122.5327||m
BLJ|Batna~|Batna|DZ|3|35.7521|6.3086||m
BLK|Blackpool~|Blackpool|GB|280|53.7727|-3.0291||m
BLL|Billund~|Billund|DK|267|55.7405|9.1571|3100|l
BLQ|Guglielmo Marconi~|Bologna|IT|292|44.5354|11.2887||l
BLR|Kempegowda^|Bengaluru|IN|197|13.1983|77.7065|4000|l
BLV|MidAmerica St. Louis~ / Scott AFB|Belleville|US|76|38.544|-89.8357|3500|m
BLZ|Chileka^|Blantyre|MW|9|-15.6747|34.9708||m
BMA|Bromma Stockholm~|Stockholm|SE|299|59.3544|17.9416||l
BME|Broome^|Broome|AU|256|-17.9526|122.2343||m
BMI|Central Illinois Regional~|Bloomington|US|76|40.484|-88.9148||m
BMO|Banmaw~|Bhamo|MM|236|24.2684|97.2491||s
BMU|Sultan Muhammad Salahuddin~|Bima|ID|203|-8.5425|118.6918||s
BMV|Phung-Duc~|Buôn Ma Thuột|VN|186|12.6683|108.12||m
BMW|Bordj Badji Mokhtar~|Bordj Badji Mokhtar|DZ|3|21.3758|0.9263||s
BMY|Belep Island~|Wala|NC|338|-19.7205|163.6605||m
BNA|Nashville^|Nashville|US|76|36.1236|-86.6819|3900|l
BND|Bandar Abbas^|Bandar Abbas|IR|227|27.2178|56.379||m
BNE|Brisbane~|Brisbane|AU|249|-27.3803|153.12|4200|l
BNI|Benin City~|Benin City|NG|28|6.3169|5.6039||m
BNK|Ballina Byron Gateway~|Ballina|AU|257|-28.8376|153.5564||m
BNN|Bronnoysund~, Bronnoy|Brønnøysund|NO|287|65.4594|12.21||m
BNS|Barinas~|Barinas|VE|73|8.6181|-70.2211||m
BNX|Banja Luka^|Banja Luka|BA|294|44.9333|17.3||m
BNY|Bellona~|Bellona Island|SB|327|-11.3025|159.7989||s
BOB|Bora Bora~|Bora Bora|PF|345|-16.4462|-151.7545||m
BOC|Bocas Del Toro~|Bocas del Toro|PA|128|9.34|-82.2519||m
BOD|Bordeaux~|Bordeaux|FR|288|44.8289|-0.715|3100|l
BOG|El Dorado^|Bogotá|CO|68|4.7016|-74.147|4200|l
BOH|Bournemouth^|Bournemouth|GB|280|50.7783|-1.8325||m
BOI|Boise~|Boise|US|69|43.5693|-116.2219||m
BOJ|Bourgas~|Burgas|BG|298|42.5701|27.5153|3200|l
BOM|Chhatrapati Shivaji Maharaj^|Mumbai|IN|197|19.0887|72.8645|3300|l
BON|Flamingo^|Bonaire Island|BQ|80|12.131|-68.2686||l
BOO|Bodo~|Bodø|NO|287|67.2685|14.3567|3200|l
BOS|Logan^|Boston|US|126|42.3635|-71.0064|3200|l
BOY|Bobo Dioulasso~|Bobo-Dioulasso|BF|44|11.1636|-4.3244||m
BPE|Qinhuangdao Beidaihe~|Qinhuangdao|CN|221|39.6657|119.0597||m
BPL|Bole Alashankou~|Bole|CN|221|44.8955|82.3001||m
BPN|Sultan Aji Muhammad^|Balikpapan|ID|203|-1.2683|116.8945||l
BPS|Porto Seguro^|Porto Seguro|BR|64|-16.4412|-39.0811||m
BPT|Jack Brooks Regional~|Beaumont|US|76|29.9508|-94.02||m
BPX|Changdu Bangda~|Qamdo|CN|221|30.5558|97.1067||m
BPY|Besalampy~|Besalampy|MG|307|-16.75|44.4833||m
BQB|Busselton Margaret River~|Busselton|AU|256|-33.6869|115.402||s
BQH|London Biggin Hill~|London|GB|280|51.3333|0.0333||m
BQJ|Batagay~|Batagay|RU|234|67.6489|134.695||s
BQK|Brunswick Golden Isles~|Brunswick|US|126|31.2588|-81.4665||m
BQL|Boulia~|Boulia|AU|249|-22.9127|139.9008||m
BQN|Rafael Hernández^|Aguadilla|PR|135|18.4953|-67.1341||m
BQS|Ignatievo~|Blagoveshchensk|RU|235|50.4254|127.4125||m
BQT|Brest~|Brest|BY|285|52.1101|23.8982||m
BRA|Barreiras~|Barreiras|BR|64|-12.0731|-45.0083||s
BRC|San Carlos de Bariloche^|San Carlos de Bariloche|AR|54|-41.146|-71.1611||m
BRD|Brainerd Lakes Regional~|Brainerd|US|76|46.3972|-94.1375||m
BRE|Bremen~|Bremen|DE|261|53.0469|8.7897||l
BRI|Bari^-Karol Wojtyla|Bari|IT|292|41.1376|16.7574||l
BRK|Bourke~|Bourke|AU|257|-30.0387|145.947||m
BRL|Southeast Iowa Regional~|Burlington|US|76|40.7861|-91.1233||m
BRM|Barquisimeto~|Barquisimeto|VE|73|10.0463|-69.3598||m
BRN|Bern~|Bern|CH|306|46.9117|7.5036||m
BRO|Brownsville/South Padre Island^|Brownsville|US|76|25.9089|-97.4233||m
BRQ|Turany~|Brno|CZ|290|49.15|16.7||m
BRR|Barra Eoligarry~|Barra|GB|280|57.0252|-7.4493||m
BRS|Bristol~|Bristol|GB|280|51.3826|-2.7191||l
BRU|Brussels~|Brussels|BE|263|50.8989|4.4895|3900|l
BRW|Wiley Post-Will Rogers Memorial~|Utqiagvik|US|51|71.2872|-156.7703||m
BRX|Barahona~|Santa Cruz de Barahona|DO|144|18.2514|-71.1204||m
BSA|Bosaso^|Bosaso|SO|38|11.2833|49.15||s
BSB|International~ of Brasilia|Brasília|BR|145|-15.8712|-47.9189|4000|l
BSC|Bahia Solano~|Bahía Solano|CO|68|6.2029|-77.3947||m
BSD|Baoshan~|Baoshan|CN|221|25.0552|99.1614||m
BSG|Bata~|Bata|GQ|34|1.9067|9.8022||m
BSK|Biskra~|Biskra|DZ|3|34.7933|5.7381||m
BSL|EuroAirport Basel-Mulhouse-Freiburg|EuroAirport Basel–Mulhouse–Freiburg|FR|288|47.6018|7.5209|3500|l
BSO|Basco~|Basco|PH|204|20.4531|121.9778||m
BSR|Basra^|Basrah|IQ|171|30.5527|47.6669||m
BSZ|Manas^|Egegik|KG|177|43.0613|74.4776|3600|l
BTC|Batticaloa~|Batticaloa|LK|179|7.7049|81.6785||m
BTH|Hang Nadim~|Batam|ID|190|1.121|104.119|3100|m
BTI|Barter Island~|Barter Island|US|51|70.1347|-143.5783||m
BTJ|Sultan Iskandar Muda^|Banda Aceh|ID|190|5.518|95.4183||m
BTK|Bratsk~|Bratsk|RU|189|56.3706|101.6985||m
BTM|Bert Mooney~|Butte|US|82|45.9511|-112.4939||m
BTR|Baton Rouge Metropolitan~|Baton Rouge|US|76|30.5325|-91.1569||m
BTS|Bratislava~|Bratislava|SK|262|48.166|17.2195|3200|l
BTT|Bettles~|Bettles|US|51|66.9153|-151.5264||m
BTU|Bintulu~|Bintulu|MY|199|3.1235|113.0231||m
BTV|Burlington^|Burlington|US|126|44.469|-73.1553||m
BTW|Batulicin~|Batu Licin|ID|203|-3.4119|116.0001||s
BUA|Buka~|Buka Island|PG|318|-5.4224|154.6729||m
BUC|Burketown~|Burketown|AU|249|-17.75|139.5333||s
BUD|Budapest~|Budapest|HU|265|47.4358|19.2574|4600|l
BUF|Buffalo Niagara^|Buffalo|US|126|42.9392|-78.7312||l
BUN|Buenaventura~|Buenaventura|CO|68|3.825|-76.9958||m
BUQ|Bulawayo Joshua Mqabuko Nkomo^|Bulawayo|ZW|21|-20.0149|28.6226||m
BUR|Hollywood Burbank~|Burbank|US|109|34.2029|-118.3593||l
BUS|Batumi~|Batumi|GE|226|41.6108|41.6006||m
BUT|Bathpalathang~|Jakar|BT|228|27.563|90.7461||s
BUU|Muara Bungo~|Muara Bungo|ID|190|-1.5425|102.1828||s
BUX|Bunia~|Bunia|CD|32|1.5658|30.2208||m
BUZ|Bushehr~|Bushehr|IR|227|28.9451|50.8349|3300|m
BVA|Paris Beauvais~|Paris|FR|288|49.4522|2.1178||l
BVB|Boa Vista~|Boa Vista|BR|134|2.8458|-60.6909||m
BVC|Aristides Pereira^|Rabil|CV|242|16.1373|-22.8886||m
BVE|Brive–Souillac~|Brive-la-Gaillarde|FR|288|45.0397|1.4856||m
BVG|Berlevag~|Berlevåg|NO|287|70.8713|29.0319||m
BVH|Vilhena~|Vilhena|BR|134|-12.6944|-60.0983||m
BVI|Birdsville~|Birdsville|AU|249|-25.8983|139.3433||m
BVJ|Bovanenkovo~|Bovanenkovo|RU|237|70.3153|68.3336||m
BVS|Breves~|Breves|BR|64|-1.6365|-50.4436||s
BWA|Gautam Buddha^|Bairihawa|NP|196|27.5042|83.42||m
BWB|Barrow Island~|Barrow Island|AU|256|-20.8613|115.407||s
BWE|Braunschweig-Wolfsburg~|Wolfsburg|DE|261|52.3181|10.5571||m
BWF|Walney Island~|Walney Island|GB|280|54.129|-3.2632||m
BWI|Baltimore/Washington International Thurgood Marshall~|Washington|US|126|39.1743|-76.6711|3100|l
BWK|Bol~|Otok Brač|HR|305|43.2833|16.6833||m
BWN|Brunei^|Bandar Seri Begawan|BN|178|4.9442|114.9285|3400|l
BWO|Balakovo~|Balakovo|RU|295|51.8621|47.7457||m
BWT|Burnie Wynyard~|Burnie|AU|252|-40.9989|145.7311||m
BWX|Banyuwangi^|Banyuwangi|ID|190|-8.3102|114.3405||s
BXG|Bendigo~|Bendigo|AU|255|-36.7376|144.3272||s
BXH|Balkhash~|Balqash|KZ|165|46.8942|75.0044||m
BXR|Bam~|Bam|IR|227|29.0801|58.4494||m
BXU|Butuan~|Butuan|PH|204|8.948|125.4812||m
BYF|Albert Bray~|Albert|FR|288|49.9704|2.6994||s
BYK|Bouake~|Bouaké|CI|0|7.7366|-5.0695||m
BYM|C.M. de Cespedes~|Bayamo|CU|99|20.3965|-76.6215||m
BYN|Bayankhongor~|Bayanhongor|MN|231|46.1634|100.704||m
BYO|Bonito~|Bonito|BR|71|-21.2439|-56.4509||s
BYP|Barimunya~|Barimunya|AU|256|-22.6739|119.1661||s
BYR|Laeso~|Læsø Island|DK|267|57.2776|11.0051||s
BZE|Philip S.W. Goldson^|Belize City|BZ|65|17.5399|-88.3046||l
BZG|Bydgoszcz Ignacy Jan Paderewski~|Bydgoszcz|PL|304|53.0967|17.9786||m
BZI|Balikesir~||TR|273|39.6172|27.9278||m
BZK|Bryansk^|Bryansk|RU|286|53.2139|34.1764||m
BZL|Barisal~|Barishal|BD|181|22.7989|90.3014||m
BZN|Bozeman Yellowstone^|Bozeman|US|82|45.7777|-111.1603||m
BZO|Bolzano~|Bolzano|IT|292|46.4624|11.3305||m
BZR|Beziers Vias~|Béziers|FR|288|43.3212|3.3535||m
BZV|Maya Maya~|Brazzaville|CG|10|-4.2492|15.2531||m
BZX|Bazhong Enyang~|Enyang|CN|221|31.738|106.645||m
BZZ|RAF Brize Norton|Brize Norton|GB|280|51.75|-1.5871||m
CAB|Cabinda~|Cabinda|AO|31|-5.597|12.1883||m
CAC|Cascavel~|Cascavel|BR|145|-25.0016|-53.5016||m
CAE|Columbia Metropolitan~|Columbia|US|126|33.9469|-81.125||m
CAF|Carauari~|Carauari|BR|111|-4.8715|-66.8975||s
CAG|Cagliari Elmas~|Cagliari|IT|292|39.2514|9.0543||l
CAH|Ca Mau~|Cà Mau|VN|186|9.1756|105.1794||m
CAI|Cairo^|Cairo|EG|12|30.1202|31.4154|4900|l
CAJ|Canaima~|Canaima|VE|73|6.2406|-62.8535||m
CAK|Akron-Canton Regional~|Akron|US|126|40.915|-81.4358||m
CAL|Campbeltown~|Campbeltown|GB|280|55.4364|-5.6867||m
CAN|Guangzhou Baiyun^|Guangzhou|CN|221|23.3826|113.3012|5100|l
CAP|Cap Haitien~|Cap-Haïtien|HT|132|19.7328|-72.195||m
CAT|Cascais Municipal Aerodrome|Tires|PT|278|38.7256|-9.3553||m
CAU|Caruaru~|Caruaru|BR|64|-8.2824|-36.0135||s
CAW|Bartolomeu Lisandro~|Campos dos Goytacazes|BR|145|-21.7002|-41.3035||m
CAY|Felix Eboue~|Cayenne|GF|74|4.8198|-52.3605|3100|l
CAZ|Cobar~|Cobar|AU|257|-31.5368|145.7966||m
CBB|Jorge Wilstermann^|Cochabamba|BO|107|-17.414|-66.1789||m
CBG|Cambridge City~|Cambridge|GB|280|52.208|0.1777||m
CBH|Boudghene Ben Ali Lotfi~|Béchar|DZ|3|31.6453|-2.2759|3100|m
CBO|Awang~|Cotabato|PH|204|7.1614|124.2146||m
CBQ|Calabar~|Calabar|NG|28|4.9689|8.3474||m
CBR|Canberra~|Canberra|AU|257|-35.3054|149.1944|3200|l
CBT|Catumbela~|Catumbela|AO|31|-12.4833|13.4833||m
CCC|Jardines del Rey~|Cayo Coco Island|CU|99|22.4611|-78.3286||m
CCF|Carcassonne~|Carcassonne|FR|288|43.2155|2.3086||m
CCJ|Kozhikode Calicut^|Kozhikode|IN|197|11.1388|75.95||m
CCK|Cocos Islands~|Cocos Islands|CC|309|-12.1913|96.8337||m
CCM|Criciuma~|Criciúma|BR|145|-28.7257|-49.4245||m
CCP|Carriel Sur~|Concepción|CL|143|-36.7771|-73.0594||m
CCR|Buchanan Field|Concord|US|109|37.9889|-122.0556||m
CCS|Simon Bolivar^|Caracas|VE|73|10.6045|-66.992|3800|l
CCU|Netaji Subhas Chandra Bose~|Kolkata|IN|197|22.6575|88.4471|3500|l
CCV|Craig Cove~|Craig Cove|VU|322|-16.265|167.924||s
CCZ|Chub Cay~|Chub Cay|BS|125|25.4175|-77.8814||m
CDB|Cold Bay~|Cold Bay|US|51|55.2101|-162.7205||m
CDC|Cedar City Regional~|Cedar City|US|82|37.7025|-113.0961||m
CDE|Chengde Puning~|Chengde|CN|221|41.1225|118.0739||m
CDG|Paris-Charles De Gaulle~|Paris|FR|288|49.0097|2.5616|5300|l
CDP|Kadapa~|Kadapa|IN|197|14.5146|78.7648||m
CDR|Chadron~|Chadron|US|82|42.835|-103.0978||m
CDT|Castellon-Costa Azahar~|Castelló de la Plana|ES|282|40.2139|0.0733||m
CDV|Mudhole Smith~|Cordova|US|51|60.4931|-145.47||m
CEB|Mactan-Cebu^|Cebu City|PH|204|10.3076|123.9794|3200|l
CEC|Del Norte County Regional~|Crescent City|US|109|41.78|-124.2358||m
CED|Ceduna~|Ceduna|AU|248|-32.1238|133.7012||m
CEE|Cherepovets~|Cherepovets|RU|286|59.276|38.0187||m
CEG|Hawarden~|Chester|GB|280|53.1786|-2.9707||m
CEI|Chiang Rai^|Chiang Rai|TH|174|19.9546|99.8788||m
CEK|Chelyabinsk^|Chelyabinsk|RU|237|55.3058|61.5033||m
CEM|Central~|Central|US|51|65.5747|-144.7819||s
CEN|Ciudad Obregon~|Ciudad Obregón|MX|100|27.3919|-109.8392||m
CEQ|Mandelieu~|Cannes|FR|288|43.5464|6.9542||m
CER|Cherbourg-Maupertus~|Maupertus-sur-Mer|FR|288|49.6508|-1.4752||m
CEZ|Montezuma County~|Cortez|US|82|37.3028|-108.6272||m
CFB|Cabo Frio^|Cabo Frio|BR|145|-22.925|-42.0786||s
CFE|Clermont-Ferrand Auvergne~|Clermont-Ferrand|FR|288|45.7891|3.1593||m
CFG|Jaime Gonzalez~|Cienfuegos|CU|99|22.15|-80.4142||m
CFK|Chlef^|Chlef|DZ|3|36.2122|1.3317||m
CFN|Donegal~|Donegal|IE|268|55.0417|-8.3403||m
CFR|Carpiquet~|Caen|FR|288|49.1834|-0.4593||m
CFS|Coffs Harbour~|Coffs Harbour|AU|257|-30.3229|153.1153||m
CFU|Ioannis Kapodistrias~|Corfu|GR|259|39.6078|19.9146||m
CGB|Marechal Rondon^|Cuiabá|BR|71|-15.6517|-56.1203||m
CGD|Changde~|Changde|CN|221|28.9245|111.6389||m
CGH|Sao Paulo Congonhas~|São Paulo|BR|145|-23.6276|-46.6558||l
CGI|Cape Girardeau Regional~|Cape Girardeau|US|76|37.2236|-89.5717||m
CGK|Soekarno-Hatta^|Jakarta|ID|190|-6.1232|106.6569|4100|l
CGM|Camiguin~|Mambajao|PH|204|9.2536|124.7069||m
CGN|Cologne Bonn~|Köln|DE|261|50.8678|7.1474|3500|l
CGO|Zhengzhou Xinzheng^|Zhengzhou|CN|221|34.5264|113.8505|4000|l
CGP|Shah Amanat^|Chattogram|BD|181|22.2452|91.8152||m
CGQ|Changchun Longjia^|Changchun|CN|221|43.9962|125.685|3100|l
CGR|Campo Grande^|Campo Grande|BR|71|-20.47|-54.6739||m
CGY|Laguindingan~|Lumbia Airport|PH|204|8.6125|124.4572||m
CHA|Chattanooga Metropolitan~|Chattanooga|US|126|35.0369|-85.1978||m
CHC|Christchurch^|Christchurch|NZ|317|-43.4863|172.535|3200|l
CHG|Chaoyang~|Chaoyang|CN|221|41.5451|120.4372||m
CHH|Chachapoyas~|Chachapoyas|PE|108|-6.2018|-77.856||m
CHM|Chimbote~|Chimbote|PE|108|-9.1506|-78.5311||m
CHO|Charlottesville Albemarle~|Charlottesville|US|126|38.1394|-78.4493||m
CHQ|Chania^|Chaniá|GR|259|35.5316|24.1512||m
CHR|Chateauroux~|Châteauroux|FR|288|46.862|1.7281||m
CHS|Charleston^|North Charleston|US|126|32.8989|-80.0469|3100|l
CHT|Chatham Islands / Tuuta~|Chatham Island|NZ|319|-43.8119|-176.465||m
CHU|Chuathbaluk~|Chuathbaluk|US|51|61.5791|-159.2156||s
CHX|Changuinola~|Changuinola|PA|128|9.4588|-82.5152||m
CHY|Choiseul Bay~|Choiseul Island|SB|327|-6.7138|156.3986||s
CIA|Rome Ciampino Giovan Battista Pastine~|Rome|IT|292|41.7993|12.5949||l
CID|Eastern Iowa~|Cedar Rapids|US|76|41.8842|-91.7134||m
CIF|Chifeng Yulong~|Chifeng|CN|221|42.235|118.908||m
CIH|Changzhi Wangcun~|Changzhi|CN|221|36.2459|113.1216||s
CIJ|Capitan Anibal Arab~|Cobija|BO|107|-11.0404|-68.7829||m
CIK|Chalkyitsik~|Chalkyitsik|US|51|66.6481|-143.7292||s
CIT|Shymkent^|Shymkent|KZ|165|42.3642|69.4791||m
CIU|Chippewa County^|Sault Ste. Marie|US|83|46.2471|-84.4741||m
CIW|Canouan Island~|Canouan Island|VC|152|12.7008|-61.3451||m
CIX|J.A. Quinones Gonzalez~|Chiclayo|PE|108|-6.7897|-79.8322||m
CIY|Comiso~|Comiso|IT|292|36.9962|14.6092||m
CJA|Cajamarca~|Cajamarca|PE|108|-7.1392|-78.4894||m
CJB|Coimbatore^|Coimbatore|IN|197|11.031|77.0389||m
CJC|El Loa~|Calama|CL|143|-22.4951|-68.9084||m
CJF|Coondewanna~|Coondewanna Mine|AU|256|-22.9666|118.8126||s
CJJ|Cheongju^|Cheongju-si|KR|220|36.7224|127.4951||m
CJL|Chitral~|Chitral|PK|195|35.8861|71.7944||m
CJM|Chumphon~|Chumphon|TH|174|10.7111|99.3614||m
CJS|Abraham Gonzalez^|Ciudad Juárez|MX|77|31.6359|-106.4361||m
CJU|Jeju^|Jeju City|KR|220|33.5029|126.4865|3200|l
CKB|North Central West Virginia~|Clarksburg|US|126|39.2956|-80.2294||m
CKD|Crooked Creek~|Crooked Creek|US|51|61.8711|-158.138||s
CKG|Chongqing Jiangbei^|Jiangbei|CN|221|29.7278|106.6574|4800|l
CKH|Chokurdah~|Chokurdakh|RU|202|70.6231|147.902||m
CKS|Carajas~|Parauapebas|BR|64|-6.1147|-50.0019||m
CKW|Christmas Creek Mine~|Christmas Creek Mine|AU|256|-22.3556|119.6522||s
CKX|Chicken~|Chicken|US|51|64.0678|-141.9492||s
CKY|Conakry^|Conakry|GN|14|9.5757|-13.6202||m
CKZ|Canakkale~|Çanakkale|TR|273|40.1374|26.4269||m
CLD|McClellan-Palomar~|San Diego|US|109|33.1273|-117.2789||m
CLE|Cleveland Hopkins^|Cleveland|US|126|41.408|-81.8529|3500|l
CLJ|Avram Iancu Cluj^|Cluj-Napoca|RO|264|46.7821|23.687||m
CLL|Easterwood~|College Station|US|76|30.5938|-96.3668||m
CLM|William R. Fairchild^|Port Angeles|US|109|48.1187|-123.4972||m
CLO|Alfonso Bonilla Aragon^|Cali|CO|68|3.5431|-76.3814||m
CLP|Clarks Point~|Clarks Point|US|51|58.8369|-158.5282||s
CLQ|Colima~|Colima|MX|119|19.277|-103.5775||m
CLT|Charlotte Douglas^|Charlotte|US|126|35.2131|-80.9507|3600|l
CLV|Nelson Ribeiro Guimaraes~|Caldas Novas|BR|145|-17.7256|-48.6075||s
CLY|Sainte Catherine~|Calvi|FR|288|42.5278|8.7917||m
CMA|Cunnamulla~|Cunnamulla|AU|249|-28.0314|145.6161||m
CMB|Bandaranaike^|Colombo|LK|179|7.1807|79.8841|3200|l
CME|Ciudad del Carmen^|Ciudad del Carmen|MX|117|18.651|-91.8027||m
CMF|Chambery~|Chambéry|FR|288|45.638|5.8844||m
CMG|Corumba Internacional~|Corumbá|BR|71|-19.0111|-57.6722||m
CMH|John Glenn Columbus^|Columbus|US|126|39.9976|-82.8906|3100|l
CMI|University of Illinois Willard~|Champaign|US|76|40.0397|-88.2691||m
CMN|Mohammed V^|Casablanca|MA|13|33.3674|-7.59|3400|l
CMU|Chimbu~|Kundiawa|PG|342|-6.0206|144.9728||m
CMW|Ign Agramonte^|Camagüey|CU|99|21.4186|-77.8497||m
CMX|Houghton County Memorial~|Hancock|US|83|47.1678|-88.4864||m
CNB|Coonamble~|Coonamble|AU|257|-30.9808|148.3783||m
CNC|Coconut Island~||AU|249|-10.0502|143.0666||s
CND|Kogalniceanu~|Mihail Kogălniceanu|RO|264|44.3621|28.4885||m
CNF|Tancredo Neves^|Belo Horizonte|BR|145|-19.6358|-43.9669|3400|l
CNI|Changhai~|Changhai Xian|CN|221|39.267|122.6639||m
CNJ|Cloncurry~|Cloncurry|AU|249|-20.6689|140.5085||m
CNM|Cavern City Air Terminal|Carlsbad|US|82|32.3372|-104.2628||m
CNN|Kannur^|Mattanur|IN|197|11.92|75.55||m
CNP|Neerlerit Inaat~|Jameson Land|GL|146|70.7431|-22.6583||s
CNQ|Camba Punta~|Corrientes|AR|54|-27.4497|-58.7622||m
CNS|Cairns~|Cairns|AU|249|-16.8765|145.754||m
CNX|Chiang Mai^|Chiang Mai|TH|174|18.7684|98.9629|3300|l
CNY|Canyonlands Regional~, Moab|Moab|US|82|38.7594|-109.7461||m
COD|Yellowstone Regional~|Cody|US|82|44.5158|-109.0275||m
COK|Cochin^|Kochi|IN|197|10.152|76.4019|3200|l
COO|Cotonou~|Cotonou|BJ|45|6.3539|2.3838||m
COR|Ingeniero Aeronautico Ambrosio L.V. Taravella^|Córdoba|AR|54|-31.3158|-64.2119||m
COS|Colorado Springs~|Colorado Springs|US|82|38.8015|-104.701|3900|m
COU|Columbia Regional~|Columbia|US|76|38.8136|-92.2192||m
COV|Çukurova^|Mersin|TR|273|36.8929|35.072|4000|l
CPC|Aviador Carlos Campos~|San Martín de los Andes|AR|58|-40.0754|-71.1372||m
CPD|Coober Pedy~|Coober Pedy|AU|248|-29.0401|134.7195||m
CPE|Campeche^|Campeche|MX|117|19.8168|-90.5003||m
CPH|Copenhagen~|Copenhagen|DK|267|55.6088|12.6356|4300|l
CPO|Chamonate~|Copiapó|CL|143|-27.2613|-70.7792||m
CPR|Casper/Natrona County^|Casper|US|82|42.9086|-106.4625||m
CPT|Cape Town^|Cape Town|ZA|22|-33.9738|18.6044|3200|l
CPV|Joao Suassuna~|Campina Grande|BR|64|-7.2667|-35.9||m
CPX|Benjamin Rivera Noriega~|Culebra|PR|135|18.3121|-65.3017||m
CQW|Chongqing Xiannyushan~|Wulong District|CN|221|29.4658|107.6922||m
CRA|Craiova~|Craiova|RO|264|44.3189|23.8864||m
CRD|General E. Mosconi^|Comodoro Rivadavia|AR|54|-45.7893|-67.4697||m
CRI|Crooked Island~|Colonel Hill|BS|125|22.7456|-74.1823||m
CRK|Clark^|Mabalacat City|PH|204|15.1879|120.5635||m
CRL|Brussels South Charleroi~|Brussels|BE|263|50.4609|4.4563|3100|l
CRM|Catarman National~|Catarman|PH|204|12.5024|124.6355||m
CRP|Corpus Christi^|Corpus Christi|US|76|27.7748|-97.5025||m
CRV|Crotone~|Crotone|IT|292|38.9963|17.0808||m
CRW|Yeager~|Charleston|US|126|38.3703|-81.5965||m
CRZ|Turkmenabat~|Türkmenabat|TM|169|38.9307|63.5639||m
CSG|Columbus~ (Georgia)|Columbus|US|126|32.5133|-84.9411||m
CSK|Cap Skirring~|Cap Skirring|SN|15|12.3922|-16.7441||m
CSW|Cabo San Lucas^|Colorado do Oeste|MX|115|22.9491|-109.9395||m
CSX|Changsha Huanghua^|Changsha|CN|221|28.192|113.2235|3500|l
CSY|Cheboksary~|Cheboksary|RU|286|56.0903|47.3473||m
CTA|Catania-Fontanarossa~|Catania|IT|292|37.4667|15.0664||l
CTC|Catamarca~|Catamarca|AR|54|-28.5955|-65.7516||m
CTD|Chitre Alonso Valderrama~|Chitré|PA|128|7.9816|-80.4107||m
CTG|Rafael Nunez^|Cartagena|CO|68|10.4457|-75.5166||m
CTL|Charleville~|Charleville|AU|249|-26.4133|146.2584||m
CTM|Chetumal~|Chetumal|MX|72|18.5047|-88.3268||m
CTN|Cooktown~|Cooktown|AU|249|-15.4433|145.1833||m
CTS|New Chitose~|Sapporo|JP|229|42.7752|141.6925|3100|l
CTU|Chengdu Shuangliu^|Chengdu|CN|221|30.5566|103.9455|5800|l
CUA|Ciudad Constitucion~|Ciudad Constitución|MX|115|25.0504|-111.6128||m
CUC|Camilo Daza^|Cúcuta|CO|68|7.9291|-72.517||m
CUE|Mariscal Lamar^|Cuenca|EC|96|-2.8893|-78.9869||m
CUF|Levaldigi~|Cuneo|IT|292|44.5476|7.6233||m
CUK|Caye Caulker~|Caye Caulker|BZ|65|17.735|-88.0329||m
CUL|Culiacan^|Culiacán|MX|115|24.7664|-107.4696||m
CUM|Antonio Jose de Sucre~|Cumaná|VE|73|10.4499|-64.1317||m
CUN|Cancun^|Cancún|MX|72|21.0397|-86.8747|3400|l
CUP|Carupano~|Carúpano|VE|73|10.6589|-63.2625||m
CUQ|Coen~|Coen|AU|249|-13.7653|143.1191||m
CUR|Curacao^|Country of Curaçao|CW|80|12.1889|-68.9598|3300|l
CUU|Gen Fierro Villalobos^|Chihuahua|MX|115|28.704|-105.9695||m
CUZ|Alejandro Velasco Astete^|Cusco|PE|108|-13.5357|-71.9388|3200|l
CVG|Cincinnati/Northern Kentucky^|Cincinnati|US|126|39.0496|-84.6652|4400|l
CVM|Ciudad Victoria~|Ciudad Victoria|MX|122|23.7034|-98.9565||m
CVN|Clovis Regional~|Clovis|US|82|34.4272|-103.0789||m
CVQ|Carnarvon~|Carnarvon|AU|256|-24.8834|113.6636||m
CVU|Corvo Island (Azores)~|Vila do Corvo|PT|239|39.6715|-31.1136||s
CWA|Central Wisconsin~|Wausau|US|76|44.774|-89.659||m
CWB|Afonso Pena^|Curitiba|BR|145|-25.5277|-49.1735||l
CWC|Chernivtsi^|Chernivtsi|UA|277|48.2593|25.9808||m
CWJ|Cangyuan Washan~|Cangyuan Va Autonomous County|CN|221|23.2749|99.3713||m
CWL|Cardiff~|Cardiff|GB|280|51.3988|-3.3391||m
CXB|Coxs Bazar~|Cox’s Bāzār|BD|181|21.45|91.9667||m
CXI|Christmas Island~|Kiritimati Island|KI|330|1.9863|-157.35||m
CXJ|Hugo Cantergiani Regional~|Caxias do Sul|BR|145|-29.1951|-51.1875||m
CXP|Tunggul Wulung~|Cilacap|ID|190|-7.6451|109.034||m
CXR|Cam Ranh^|Nha Trang|VN|186|11.9964|109.2202||m
CYA|Les Cayes~|Les Cayes|HT|132|18.2697|-73.7883||m
CYB|Charles Kirkconnel^|Cayman Brac Island|KY|75|19.6902|-79.8794||m
CYC|Caye Chapel~|Cay Chapel|BZ|65|17.6838|-88.045||m
CYF|Chefornak Sea Plane Base|Chefornak|US|51|60.2|-164.2||s
CYI|Chiayi~|Chiayi|TW|224|23.4636|120.3905||m
CYO|Cayo Largo Del Sur~|Cayo Largo|CU|99|21.6165|-81.546||m
CYP|Calbayog~|Calbayog City|PH|204|12.0758|124.5431||m
CYS|Cheyenne Regional~|Cheyenne|US|82|41.1558|-104.8167||m
CYX|Cherskiy~|Cherskiy|RU|202|68.7406|161.338||m
CYZ|Cauayan~|Cauayan|PH|204|16.93|121.7558||m
CZE|Coro~|Coro|VE|73|11.4158|-69.6819||m
CZH|Corozal~|Corozal|BZ|65|18.3823|-88.4107||m
CZL|Mohamed Boudiaf^|Constantine|DZ|3|36.2762|6.6189||m
CZM|Cozumel~|Cozumel|MX|72|20.5148|-86.9283||l
CZS|Cruzeiro do Sul^|Cruzeiro do Sul|BR|86|-7.5999|-72.7695||m
CZU|Corozal~|Corozal|CO|68|9.3375|-75.2828||m
CZX|Changzhou~|Changzhou|CN|221|31.9141|119.7798||m
DAB|Daytona Beach^|Daytona Beach|US|126|29.1852|-81.0608||m
DAC|Hazrat Shahjalal^|Dhaka|BD|181|23.8434|90.3977|3200|l
DAD|Da Nang^|Da Nang|VN|186|16.0439|108.199|3100|l
DAL|Dallas Love Field|Dallas|US|76|32.8456|-96.8501||l
DAM|Damascus^|Damascus|SY|180|33.3957|36.5104|3300|l
DAR|Julius Nyerere^|Dar es Salaam|TZ|16|-6.8733|39.2074|3100|l
DAT|Datong Yungang~|Datong|CN|221|40.0555|113.4814||s
DAU|Daru~|Daru Island|PG|342|-9.0835|143.2061||m
DAV|Enrique Malek~|David|PA|128|8.3833|-82.4333||m
DAY|James M. Cox Dayton^|Dayton|US|126|39.898|-84.2208||m
DBB|Al Alamain^|El Dabaa|EG|12|30.9244|28.4614||m
DBC|Baicheng Chang'an~|Baicheng|CN|221|45.505|123.0189||m
DBO|Dubbo City Regional~|Dubbo|AU|257|-32.2188|148.5696||m
DBQ|Dubuque Regional~|Dubuque|US|76|42.41|-90.7108||m
DBR|Darbhanga~|Darbhanga|IN|197|26.1947|85.9175||m
DBV|Dubrovnik~|Dubrovnik|HR|305|42.5607|18.2606||m
DCA|Ronald Reagan National~|Washington|US|126|38.8521|-77.0403||l
DCF|Canefield~|Dominica|DM|84|15.339|-61.3918||m
DCM|Mazamet~|Castres|FR|288|43.5558|2.2842||m
DCY|Daocheng Yading~|Daocheng Xian|CN|221|29.3163|100.0603||m
DDC|Dodge City Municipal~|Dodge City|US|76|37.7617|-99.965||m
DDG|Dandong Langtou~|Dandong|CN|221|40.0324|124.2808||m
DDR|Xigaze Dingri~|Rikaze|CN|221|28.6046|86.798||m
DEA|Dera Ghazi Khan~|Dera Ghazi Khan|PK|195|29.9611|70.4884||m
DEB|Debrecen~|Debrecen|HU|265|47.4889|21.6153||m
DEC|Decatur~|Decatur|US|76|39.8344|-88.8625||m
DED|Dehra Dun~|Dehradun|IN|197|30.1892|78.1766||m
DEE|Mendeleyevo~|Yuzhno-Kurilsk|RU|234|43.9584|145.683||s
DEF|Dezful~|Dezful|IR|227|32.4338|48.3984||m
DEL|Indira Gandhi^|Delhi|IN|197|28.5543|77.0936|4400|l
DEN|Denver^|Denver|US|82|39.859|-104.673|6600|l
DEX|Nop Goliath~|Kabupaten Yahukimo|ID|191|-4.8557|139.482||s
DFW|Dallas/Fort Worth^|Dallas|US|76|32.8972|-97.0433|5500|l
DGA|Dangriga~|Dangriga|BZ|65|16.982|-88.2288||m
DGH|Deoghar~|Deoghar|IN|197|24.4447|86.7025||s
DGO|Durango^|Victoria de Durango|MX|122|24.1242|-104.528||l
DGT|Dumaguete~|Dumaguete|PH|204|9.3325|123.296||m
DHG|Dalnegorsk~|Dalnegorsk|RU|234|44.5588|135.49||m
DHM|Gaggal~|Dharamsala|IN|197|32.1655|76.2607||m
DHN|Dothan Regional~|Dothan|US|76|31.3179|-85.4502||m
DIB|Dibrugarh~|Dibrugarh|IN|197|27.4832|95.0165||m
DIE|Antsiranana/Arrachart~|Antsiranana|MG|307|-12.3461|49.2925||m
DIG|Diqing Shangri-La~|Dêqên Tibetan Autonomous Prefecture|CN|221|27.7958|99.6806||m
DIJ|Dijon~|Dijon|FR|288|47.2708|5.0889||m
DIK|Dickinson Regional~|Dickinson|US|82|46.8015|-102.7932||m
DIL|Presidente Nicolau Lobato^|Dili|TL|182|-8.5496|125.525||m
DIN|Dien Bien~|Dien Bien Phu|VN|186|21.3977|103.0057||m
DIR|Aba Tenna D Yilma~|Dire Dawa|ET|2|9.625|41.8541||m
DIS|Dolisie~|Dolisie|CG|10|-4.211|12.6669||m
DIU|Diu~|Diu|IN|197|20.7167|70.9167||s
DIY|Diyarbakir~|Diyarbakır|TR|273|37.8937|40.2003||m
DJB|Sultan Thaha Syaifuddin~|Jambi City|ID|190|-1.6316|103.6388||s
DJE|Djerba–Zarzis^|Djerba Island|TN|48|33.8712|10.7751||m
DJG|Tiska Djanet~|Djanet|DZ|3|24.2799|9.46||m
DJJ|Sentani~|Sentani|ID|191|-2.5792|140.5194||l
DJT|President Donald J. Trump^|West Palm Beach|US|126|26.6825|-80.0931|3100|l
DLA|Douala^|Douala|CM|18|4.0135|9.717||m
DLC|Dalian^|Dalian|CN|221|38.9656|121.539|3200|l
DLE|Dole-Jura~|Dole|FR|288|47.0383|5.4287||m
DLG|Dillingham~|Dillingham|US|51|59.0426|-158.5111||m
DLH|Duluth^|Duluth|US|76|46.8458|-92.1983||m
DLI|Lien Khuong~|Ðà Lạt|VN|186|11.753|108.3618||m
DLM|Dalaman~|Dalaman|TR|273|36.7131|28.7925|3100|l
DLR|Dalnerechensk~|Dalnerechensk|RU|234|45.8783|133.7363||m
DLU|Dali~|Dali|CN|221|25.6514|100.3232||m
DLZ|Gurvan Saikhan~|Dalandzadgad|MN|231|43.5917|104.4295||m
DMB|Taraz~|Taraz|KZ|165|42.8554|71.3046||m
DMD|Doomadgee~|Doomadgee|AU|249|-17.9392|138.8216||s
DME|Moscow Domodedovo~|Moscow|RU|286|55.4102|37.9043|3900|l
DMK|Don Mueang^|Bangkok|TH|174|13.9122|100.6065|3600|l
DMM|King Fahd^|Dammam|SA|217|26.4712|49.7979|4100|l
DMU|Dimapur~|Dimāpur|IN|197|25.8798|93.7729||m
DND|Dundee~|Dundee|GB|280|56.4541|-3.0145||m
DNH|Dunhuang~|Dunhuang|CN|221|40.1611|94.8092||m
DNK|Dnepropetrovsk^|Dnipro|UA|277|48.3572|35.1005||m
DNR|Pleurtuit~|Saint-Malo|FR|288|48.5878|-2.0836||m
DNZ|Cardak~|Denizli|TR|273|37.7872|29.7033||m
DOD|Dodoma~|Dodoma|TZ|16|-6.1704|35.7527||m
DOG|Dongola~|Dongola|SD|25|19.152|30.4319||m
DOH|Hamad^|Doha|QA|214|25.2732|51.6083|4300|l
DOL|Saint Gatien~|Deauville|FR|288|49.3628|0.1642||m
DOM|Douglas-Charles~|Dominica|DM|84|15.5459|-61.3005||m
DOP|Dolpa~|Dolpa|NP|196|28.9857|82.8191||s
DOV|Dover Air Force Base|Cheswold|US|126|39.1286|-75.4642||m
DOY|Dongying~|Dongying|CN|221|37.5086|118.788||m
DPL|Dipolog~|Dipolog|PH|204|8.6013|123.3345||m
DPO|Devonport~|Devonport|AU|252|-41.1721|146.4275||m
DPS|Ngurah Rai^|Denpasar|ID|203|-8.7482|115.1675||l
DPT|Deputatskiy~|Deputatsky|RU|234|69.3926|139.8954||s
DQA|Daqing Sartu~|Daqing|CN|221|46.747|125.134||s
DQM|Duqm^|Duqm|OM|205|19.5|57.6428|3600|l
DRG|Deering~|Deering|US|51|66.0712|-162.7599||m
DRO|Durango-La Plata County~|Durango|US|82|37.16|-107.7511||m
DRP|Bicol^|Daraga|PH|204|13.1122|123.6772||m
DRS|Dresden^|Dresden|DE|261|51.1343|13.768||l
DRV|Dharavandhoo AIrport|Dharavandhoo|MV|312|5.1561|73.1303||s
DRW|Darwin^|Darwin|AU|251|-12.4143|130.8795|3200|l
DSE|Kombolcha~|Kombolcha|ET|2|11.0825|39.7114||s
DSI|Destin Executive~|Destin|US|76|30.3996|-86.4709||m
DSM|Des Moines^|Des Moines|US|76|41.5339|-93.6665||m
DSN|Ordos Ejin Horo^|Ordos|CN|221|39.4967|109.8605||m
DSO|Sondok~|Chongpyong County|KP|213|39.7473|127.4746||m
DSS|Blaise Diagne^|Dakar|SN|15|14.671|-17.0728|3300|l
DTB|Silangit~|Siborong-Borong|ID|190|2.2597|98.9953||s
DTM|Dortmund~|Dortmund|DE|261|51.5148|7.6131||m
DTU|Wudalianchi Dedu~|Wudalianchi|CN|221|48.445|126.133||m
DTW|Detroit Metropolitan Wayne County~|Detroit|US|126|42.2114|-83.3562|4100|l
DUB|Dublin^|Dublin|IE|268|53.4288|-6.2675|3200|l
DUD|Dunedin^|Dunedin|NZ|317|-45.9239|170.1991||m
DUE|Dundo~||AO|31|-7.4|20.8167||m
DUJ|DuBois Regional~|DuBois|US|126|41.1783|-78.8989||m
DUM|Pinang Kampai~|Dumai|ID|190|1.6117|101.4337||m
DUR|King Shaka^|Durban|ZA|22|-29.6144|31.1197|4000|l
DUS|Dusseldorf^|Düsseldorf|DE|261|51.2878|6.7691||l
DUT|Unalaska~|Dutch Harbor|US|51|53.8945|-166.5422||m
DVL|Devils Lake~|Devils Lake|US|76|48.1131|-98.9075||m
DVO|Francisco Bangoy Intl~|Davao|PH|204|7.1255|125.6455|3100|l
DWC|Al Maktoum^|Dubai|AE|183|24.8846|55.155|4400|l
DWD|Dawadmi~|Ad Dawādimī|SA|217|24.4455|44.1287||m
DXB|Dubai^|Dubai|AE|183|25.2503|55.3726|4300|l
DXJ|Xiangxi Biancheng~||CN|221|28.4972|109.5218||s
DXN|Noida^||IN|197|28.1756|77.6061|4000|l
DYG|Zhangjiajie Hehua~|Zhangjiajie|CN|221|29.1071|110.4457||s
DYR|Anadyr~|Anadyr|RU|167|64.7333|177.75||m
DYU|Dushanbe~|Dushanbe|TJ|184|38.5489|68.8173||m
DZA|Dzaoudzi–Pamandzi^|Pamandzi|YT|314|-12.8049|45.2821||m
DZH|Dazhou Jinya~|Dazhou|CN|221|31.04|107.44||m
DZN|Zhezkazgan~|Zhezqazghan|KZ|165|47.7088|67.7392||m
EAA|Eagle~|Eagle|US|51|64.7767|-141.1486||s
EAM|Nejran~|Najrān|SA|217|17.6133|44.4146||m
EAR|Kearney Regional~|Kearney|US|76|40.7285|-99.0085||m
EAS|San Sebastian~|Donostia / San Sebastián|ES|282|43.3564|-1.7935||m
EAT|Pangborn Memorial~|Wenatchee|US|109|47.3997|-120.2078||m
EAU|Chippewa Valley Regional~|Eau Claire|US|76|44.8644|-91.4872||m
EBA|Marina Di Campo~|Isola d'Elba|IT|292|42.7631|10.2404||m
EBB|Entebbe^|Entebbe|UG|24|0.0397|32.4411|3400|l
EBD|El Obeid~|El Obeid|SD|25|13.1597|30.2342||m
EBJ|Esbjerg~|Esbjerg|DK|267|55.5214|8.5491||m
EBL|Erbil^|Erbil|IQ|171|36.2381|43.9467|3500|m
EBU|Boutheon~|Saint-Étienne|FR|288|45.5414|4.2969||m
ECN|Ercan~|Ercan|CY|185|35.1581|33.5031||m
ECP|Northwest Florida Beaches^|Panama City|US|76|30.3558|-85.7988||m
EDI|Edinburgh~|Edinburgh|GB|280|55.95|-3.3726||l
EDL|Eldoret~|Eldoret|KE|40|0.404|35.2367||m
EDO|Balikesir Koca Seyit~|Edremit|TR|273|39.5493|27.0113||m
EDR|Edward River~|Pormpuraaw|AU|249|-14.9|141.6167||s
EEK|Eek~|Eek|US|51|60.2137|-162.0435||s
EFL|Kefallinia~|Kefalonia Island|GR|259|38.1181|20.5056||m
EGC|Roumanieres~|Bergerac|FR|288|44.8246|0.5188||m
EGE|Eagle County~|Eagle|US|82|39.6399|-106.9135||m
EGO|Belgorod^|Belgorod|RU|286|50.6447|36.5822||m
EGS|Egilsstadir~|Egilsstaðir|IS|245|65.2778|-14.4028||m
EGX|Egegik~|Egegik|US|51|58.1855|-157.3765||m
EHU|Ezhou Huahu~|Ezhou|CN|221|30.3412|115.0393|4000|l
EIE|Eniseysk~|Yeniseysk|RU|198|58.4667|92.1167||m
EIK|Yeysk~|Yeysk|RU|286|46.6835|38.2145||m
EIN|Eindhoven~|Eindhoven|NL|258|51.4502|5.3745||l
EIS|Terrance B. Lettsome^|Tortola|VG|158|18.4444|-64.5371||m
EJA|Yariguies~|Barrancabermeja|CO|68|7.0243|-73.8068||m
EJH|Wedjh~|Al Wajh|SA|217|26.1986|36.4761||m
EJN|Ejin Banner Taolai~|Ejina Banner|CN|221|42.0156|101.0006||s
EKO|Elko~|Elko|US|109|40.8239|-115.7897||m
EKS|Shakhtyorsk~|Shakhtërsk|RU|234|49.1896|142.0855||s
ELC|Elcho Island~|Elcho Island|AU|251|-12.0198|135.5698||m
ELD|South Arkansas Regional~|El Dorado|US|76|33.218|-92.8112||m
ELF|El Fasher~|El Fasher|SD|25|13.6167|25.3167||m
ELG|El Golea~|El Menia|DZ|3|30.5832|2.8687||m
ELH|North Eleuthera^|North Eleuthera District|BS|125|25.4769|-76.6819||m
ELI|Elim~|Elim|US|51|64.6136|-162.2703||s
ELM|Elmira Corning Regional~|Elmira|US|126|42.163|-76.8959||m
ELP|El Paso^|El Paso|US|82|31.8039|-106.376|3300|m
ELQ|Prince Nayef bin Abdulaziz Regional~|Al-Qassim Region|SA|217|26.305|43.7682||m
ELS|King Phalo~|East London|ZA|22|-33.0384|27.8289||m
ELU|Guemar~|Guemar|DZ|3|33.5115|6.7689||m
EMA|East Midlands~|Nottingham|GB|280|52.831|-1.3281||l
EMD|Emerald~|Emerald|AU|249|-23.5686|148.1744||m
EMK|Emmonak~|Emmonak|US|51|62.7849|-164.4905||m
ENA|Kenai Municipal~|Kenai|US|51|60.5652|-151.2464||m
ENE|H. Hasan Aroeboesman~|Ende|ID|203|-8.8482|121.6647||s
ENF|Enontekio~|Enontekiö|FI|271|68.3604|23.4212||m
ENH|Xujiaping~|Enshi|CN|221|30.3219|109.482||m
ENI|El Nido~|El Nido|PH|204|11.2035|119.414||s
ENU|Enugu~|Enugu|NG|28|6.472|7.5677||m
ENY|Yan'an Nanniwan~|Yan’an|CN|221|36.4764|109.4653||m
EOH|Olaya Herrera^|Medellín|CO|68|6.2187|-75.5864||m
EOI|Eday~|Eday|GB|280|59.1914|-2.7717||m
EPR|Esperance~|Esperance|AU|256|-33.6825|121.8304||m
EPU|Parnu~|Pärnu|EE|300|58.4189|24.4728||m
EQS|Esquel~|Esquel|AR|54|-42.9097|-71.1425||m
ERC|Erzincan~|Erzincan|TR|273|39.7117|39.5169||m
ERF|Erfurt–Weimar~|Erfurt|DE|261|50.9749|10.9612||m
ERH|Moulay Ali Cherif~|Errachidia|MA|13|31.947|-4.4003||m
ERI|Erie^|Erie|US|126|42.0831|-80.182||m
ERL|Erenhot Saiwusu^|Erenhot|CN|221|43.4267|112.0984||m
ERS|Eros~|Windhoek|NA|49|-22.6052|17.079||m
ERZ|Erzurum~|Erzurum|TR|273|39.9613|41.1794||m
ESB|Ankara Esenboga~|Ankara|TR|273|40.1282|32.9952|3400|l
ESC|Delta County~|Escanaba|US|83|45.7254|-87.0982||m
ESD|Orcas Island~|Eastsound|US|109|48.7083|-122.9125||m
ESL|Elista~|Elista|RU|286|46.3706|44.333||m
ESM|Colonel Carlos Concha Torres~|Esmeraldas|EC|96|0.9778|-79.6267||m
ESR|El Salvador~|El Salvador|CL|143|-26.3153|-69.7653||m
ESU|Essaouira Mogador~|Essaouira|MA|13|31.3975|-9.6817||m
ETM|Eilat-Ramon~|Eilat|IL|192|29.7272|35.014|3400|l
ETR|Coronel Artilleria Victor Larrea~|Santa Rosa|EC|96|-3.4419|-79.9967||m
ETZ|Metz-Nancy-Lorraine~|Nancy|FR|288|48.9817|6.243||m
EUG|Eugene~|Eugene|US|109|44.1192|-123.212||m
EUN|Hassan I~|Laayoune|MA|13|27.1426|-13.224||m
EUX|F D Roosevelt~|Oranjestad|BQ|80|17.4931|-62.9778||m
EVE|Harstad/Narvik~, Evenes|Harstad|NO|287|68.49|16.6832||m
EVG|Sveg~|Sveg|SE|299|62.0471|14.4196||m
EVN|Zvartnots^|Yerevan|AM|238|40.1473|44.3959|3500|l
EVV|Evansville Regional~|Evansville|US|76|38.0462|-87.528||m
EWB|New Bedford~|New Bedford|US|126|41.6769|-70.9592||m
EWN|Coastal Carolina Regional~|New Bern|US|126|35.0725|-77.0432||m
EWR|Newark Liberty^|New York City|US|126|40.6894|-74.1701|3300|l
EXT|Exeter~|Exeter|GB|280|50.7311|-3.411||m
EYK|Beloyarsky~|Beloyarskiy|RU|237|63.6967|66.7012||m
EYP|El Yopal~|Yopal|CO|68|5.3207|-72.3863||m
EYW|Key West^|Key West|US|126|24.5536|-81.755||m
EZE|Ezeiza/Ministro Pistarini^|Buenos Aires|AR|54|-34.8233|-58.5359|3200|l
EZS|Elazig~|Elazığ|TR|273|38.5976|39.2815||m
FAB|Farnborough~|Farnborough|GB|280|51.2788|-0.7706||m
FAE|Vagar~|Faroe Islands|FO|243|62.0667|-7.2667||m
FAI|Fairbanks^|Fairbanks|US|51|64.8153|-147.8625|3300|l
FAO|Faro~|Faro|PT|278|37.0153|-7.9723||l
FAR|Hector^|Fargo|US|76|46.9195|-96.8255||m
FAT|Fresno Yosemite^|Fresno|US|109|36.7696|-119.7202||m
FAU|Fahud~|Fahud|OM|205|22.3489|56.4891||s
FAV|Fakarava~|Fakarava|PF|345|-16.0535|-145.6522||m
FAY|Fayetteville Regional~|Fayetteville|US|126|34.9913|-78.8872||m
FBD|Faizabad~|Fayzabad|AF|193|37.1212|70.5181||s
FBM|Lubumbashi^|Lubumbashi|CD|32|-11.5897|27.5285||m
FCA|Glacier Park^|Kalispell|US|82|48.3073|-114.2532||m
FCO|Leonardo da Vinci-Fiumicino~|Rome|IT|292|41.814|12.251|5200|l
FDE|Bringeland~|Førde|NO|287|61.3918|5.7621||s
FDF|Martinique Aime Cesaire^|Fort-de-France|MQ|113|14.5906|-61.0057||l
FDH|Bodensee~ Friedrichshafen|Friedrichshafen|DE|261|47.6728|9.5235||m
FDU|Bandundu~|Bandundu Province|CD|27|-3.3056|17.3833||m
FEG|Fergana~|Fergana|UZ|225|40.3588|71.745||m
FEN|Fernando De Noronha~|Ilha de Fernando de Noronha|BR|127|-3.85|-32.4167||m
FEZ|Fes-Saiss~|Fes|MA|13|33.9273|-4.9779|3100|l
FGU|Fangatau~|Fangatau Atoll|PF|345|-15.82|-140.8875||m
FHU|Sierra Vista Municipal~/Libby Army Airfield||US|131|31.5889|-110.3431||m
FHZ|Fakahina~|Fakahina Atoll|PF|345|-15.9909|-140.1645||s
FIH|N'djili^|Kinshasa|CD|27|-4.3872|15.4422|3600|l
FIZ|Fitzroy Crossing~|Fitzroy Crossing|AU|256|-18.181|125.5608||m
FJR|Fujairah^|Fujairah|AE|183|25.1094|56.3306||m
FKB|Baden-Airpark|Karlsruhe|DE|261|48.781|8.0898||m
FKI|Kisangani Bangoka^|Kisangani|CD|32|0.4817|25.3381||m
FKQ|Fak Fak~|Fakfak|ID|191|-2.9202|132.267||m
FKS|Fukushima~|Fukushima|JP|229|37.2267|140.4328||m
FLA|Florencia~|Florencia|CO|68|1.5889|-75.5589||m
FLG|Flagstaff Pulliam~|Grand Canyon|US|131|35.1378|-111.6717||m
FLL|Fort Lauderdale-Hollywood^|Fort Lauderdale|US|126|26.0713|-80.1502|3300|l
FLN|Floripa~|Florianópolis|BR|145|-27.672|-48.5419||l
FLO|Florence~|Florence|US|126|34.1889|-79.7244||m
FLR|Florence~, Peretola|Florence|IT|292|43.81|11.205||l
FLS|Flinders Island~|Flinders Island|AU|252|-40.095|147.9967||s
FLW|Flores Island~|Santa Cruz das Flores|PT|239|39.4554|-31.1314||m
FLZ|Ferdinand Lumban Tobing~|Sibolga|ID|190|1.5558|98.8889||m
FMA|Formosa~|Formosa|AR|55|-26.2128|-58.235||m
FMI|Kalemie~|Kalemie|CD|32|-5.8756|29.25||m
FMM|Memmingen Allgau~|Memmingen|DE|261|47.9886|10.2394||m
FMO|Munster Osnabruck^|Münster|DE|261|52.1301|7.6949||m
FNA|Freetown^|Freetown|SL|19|8.6165|-13.1955|3100|l
FNC|Madeira~|Funchal|PT|244|32.6979|-16.7744||l
FNI|Garons~|Nîmes|FR|288|43.75|4.4167||m
FNJ|Pyongyang Sunan^|Pyongyang|KP|213|39.2006|125.6754||m
FNT|Bishop^|Flint|US|83|42.9628|-83.7461||m
FOC|Changle^|Changle|CN|221|25.9347|119.6632|4000|l
FOD|Fort Dodge~|Fort Dodge|US|76|42.5525|-94.1897||m
FOG|Gino Lisa~|Foggia|IT|292|41.434|15.5444||m
FOR|Pinto Martins – Fortaleza^|Fortaleza|BR|64|-3.7791|-38.5408||m
FPO|Grand Bahama^|Freeport|BS|125|26.5587|-78.6955||m
FRA|Frankfurt~|Frankfurt am Main|DE|261|50.0282|8.5448|5100|l
FRD|Friday Harbor~|Friday Harbor|US|109|48.5248|-123.0265||m
FRE|Fera Island~|Fera Island|SB|327|-8.1075|159.577||s
FRG|Farmingdale Republic~|Farmingdale|US|126|40.7333|-73.4167||m
FRL|Luigi Ridolfi~|Forlì|IT|292|44.1986|12.0708||m
FRO|Floro~|Florø|NO|287|61.5853|5.024||m
FRS|Santa Elena~|Santa Elena|GT|95|16.9139|-89.8663||m
FRW|Phillip Gaonwe Matante^|Francistown|BW|20|-21.1558|27.469||m
FSC|Sud Corse~|Figari|FR|288|41.4986|9.0982||m
FSD|Sioux Falls Regional~|Sioux Falls|US|76|43.5828|-96.744||m
FSM|Fort Smith Regional~|Fort Smith|US|76|35.3353|-94.3681||m
FSP|Saint Pierre~|Saint-Pierre|PM|120|46.7627|-56.1756||m
FSZ|Shizuoka~|Shizuoka|JP|229|34.7961|138.1894||m
FTA|Futuna~|Futuna|VU|322|-19.5164|170.232||s
FTE|Comandante Armando Tola^|El Calafate|AR|54|-50.2842|-72.0537||m
FTI|Fitiuta~|Fitiuta|AS|339|-14.2149|-169.426||m
FTU|Marillac~|Tôlanaro|MG|307|-25.0381|46.9556||m
FUE|Fuerteventura~|Fuerteventura|ES|241|28.4482|-13.8639|3300|l
FUG|Fuyang~|Fuyang|CN|221|32.8822|115.7344||m
FUJ|Fukue~|Fukuechō|JP|229|32.6678|128.8376||m
FUK|Fukuoka~|Fukuoka|JP|229|33.5858|130.4502||l
FUN|Funafuti Atol^|Funafuti|TV|324|-8.525|179.196||m
FUO|Fuoshan~|Foshan|CN|221|23.0812|113.0714||m
FUT|Futuna Island~|Futuna Island|WF|349|-14.3116|-178.0664||m
FWA|Fort Wayne^|Fort Wayne|US|101|40.9769|-85.2008||m
FXE|Fort Lauderdale Executive~|Fort Lauderdale|US|126|26.1966|-80.1715||m
FYJ|Fuyuan Dongji~|Fuyuan|CN|221|48.1972|134.3633||m
FYN|Fuyun Koktokay~|Fuyun|CN|221|46.8011|89.5383||m
FYU|Fort Yukon~|Fort Yukon|US|51|66.5679|-145.2581||m
GAE|Gabes - Matmata^|Gabès|TN|48|33.7357|9.9194||m
GAF|Gafsa – Ksar^|Gafsa|TN|48|34.4167|8.8167||m
GAJ|Yamagata~|Yamagata|JP|229|38.4106|140.3658||m
GAL|Edward G. Pitka Sr.~|Galena|US|51|64.7361|-156.9361||m
GAM|Gambell~|Gambell|US|51|63.7666|-171.733||m
GAN|Gan^|Gan Island|MV|312|-0.69|73.1565||m
GAO|Mariana Grajales~|Guantánamo|CU|99|20.0847|-75.1586||m
GAQ|Gao~|Gao|ML|5|16.2486|-0.0014||m
GAU|Lokpriya Gopinath Bordoloi^|Guwahati|IN|197|26.1052|91.5884||m
GAX|Gamba~|Gamba|GA|29|-2.7667|9.9833||s
GAY|Gaya~|Gaya|IN|197|24.7467|84.9458||m
GBB|Gabala^|Gabala|AZ|173|40.8212|47.719||m
GBE|Sir Seretse Khama^|Gaborone|BW|20|-24.5553|25.9182||l
GBI|Kalaburagi~|Kalaburagi|IN|197|17.3078|76.9581||s
GBJ|Marie-Galante~|Marie-Galante Island|GP|94|15.8692|-61.2722||m
GBW|Ginbata~|Sylvania|AU|256|-22.5787|120.0394||m
GBZ|Great Barrier Aerodrome|Great Barrier Island|NZ|317|-36.24|175.4688||s
GCC|Campbell County~|Gillette|US|82|44.3464|-105.5327||m
GCH|Gachsaran~|Dogonbadan|IR|227|30.3364|50.8317||m
GCI|Guernsey~|Guernsey|GG|270|49.4328|-2.595||m
GCK|Garden City Regional~|Garden City|US|76|37.9286|-100.7297||m
GCM|Owen Roberts^|Grand Cayman|KY|75|19.2928|-81.3577||l
GCN|Grand Canyon National Park~|Grand Canyon|US|131|35.9519|-112.1475||m
GDB|Gondia~|Gondiā|IN|197|21.5263|80.2905||m
GDE|Gode~|Gode|ET|2|5.9346|43.5782||m
GDL|Don Miguel Hidal Y Costilla^|Guadalajara|MX|119|20.5225|-103.3097|3600|l
GDN|Gdansk Lech Walesa~|Gdańsk|PL|304|54.3762|18.4718||l
GDQ|Gondar~|Gonder|ET|2|12.5199|37.434||m
GDT|JAGS McCartney^|Grand Turk|TC|92|21.4449|-71.1436||m
GDV|Dawson Community~|Glendive|US|82|47.1389|-104.8069||m
GDX|Magadan~|Magadan|RU|202|59.9167|150.7167||m
GDZ|Gelendzhik~|Gelendzhik|RU|286|44.582|38.013||m
GEA|Noumea Magenta~|Nouméa|NC|338|-22.2583|166.473||l
GEC|Gecitkale~||CY|185|35.2359|33.7201||m
GEG|Spokane^|Spokane|US|109|47.6251|-117.5376||m
GEL|Sepe Tiaraju~|Santo Ângelo|BR|145|-28.2811|-54.1681||m
GEO|Cheddi Jagan^|Georgetown|GY|97|6.5038|-58.2531||m
GER|Rafael Cabrera~|Nueva Gerona|CU|99|21.8375|-82.78||m
GES|General Santos^|General Santos|PH|204|6.0578|125.0958||m
GET|Geraldton~|Geraldton|AU|256|-28.7961|114.702||m
GEV|Gallivare~|Gällivare|SE|299|67.1344|20.8167||m
GFF|Griffith~|Griffith|AU|257|-34.2554|146.0627||m
GFK|Grand Forks^|Grand Forks|US|76|47.9498|-97.1771||m
GGF|Almeirim~|Almeirim|BR|142|-1.4919|-52.5783||s
GGG|Gregg County~|Longview|US|76|32.3867|-94.7153||m
GGR|Garowe~|Garoowe|SO|38|8.4608|48.5722||s
GGT|Exuma^|George Town|BS|125|23.564|-75.8725||m
GGW|Glasgow^|Glasgow|US|82|48.2146|-106.6005||m
GHA|Noumerate~|Ghardaïa|DZ|3|32.387|3.809|3400|m
GHB|Governor's Harbour~|Governor's Harbour District (historical)|BS|125|25.2774|-76.3268||m
GHT|Ghat~|Ghat|LY|47|25.1351|10.1476||m
GHV|Brașov-Ghimbav^|Braşov|RO|264|45.7017|25.52||m
GIB|North Front~|Gibraltar|GI|269|36.1538|-5.3493||m
GIC|Boigu Island~||AU|249|-9.2333|142.2167||s
GIG|RIOgaleao^|Rio de Janeiro|BR|145|-22.8054|-43.2391|4200|l
GIL|Gilgit~|Gilgit|PK|195|35.9197|74.3322||m
GIS|Gisborne~|Gisborne|NZ|317|-38.6619|177.9823||m
GIT|Geita~|Geita|TZ|16|-2.8137|32.1725||m
GIZ|Jazan Regional~|Jizan|SA|217|16.8989|42.5823||m
GJA|Guanaja~|Guanaja|HN|153|16.445|-85.9058||m
GJL|Jijel Ferhat Abbas~|Jijel|DZ|3|36.7936|5.8763||m
GJT|Grand Junction Regional~|Grand Junction|US|82|39.1227|-108.5283||m
GKA|Goroka~|Goroka|PG|342|-6.0752|145.3929||m
GKK|Kooddoo Island~|Kooddoo Atoll|MV|312|0.7308|73.433||s
GLA|Glasgow~|Glasgow|GB|280|55.8717|-4.4337||l
GLF|Golfito~|Golfito|CR|78|8.6514|-83.1808||m
GLH|Greenville Mid-Delta~|Greenville|US|76|33.4844|-90.985||m
GLK|Abdullahi Yusuf~|Gaalkacyo|SO|38|6.7808|47.4547||s
GLT|Gladstone~|Gladstone|AU|249|-23.8715|151.2235||m
GLV|Golovin~|Golovin|US|51|64.5504|-163.0075||s
GMA|Gemena~|Gemena|CD|27|3.2353|19.7711||m
GMB|Gambela~|Gambēla|ET|2|8.1287|34.5633||m
GME|Gomel~|Homyel'|BY|285|52.5261|31.0179||m
GMO|Gombe Lawanti^|Gombe|NG|28|10.2981|10.8989||m
GMP|Gimpo^|Seoul|KR|220|37.5588|126.7925|3400|l
GMQ|Golog Maqin~|Maqin County|CN|221|34.4158|100.3111||m
GMR|Gambier Island~|Totegegie|PF|326|-23.084|-134.8876||m
GMZ|La Gomera~||ES|241|28.0297|-17.2146||s
GNA|Grodno~|Hrodna|BY|285|53.6058|24.0539||m
GNB|Grenoble-Isere~|Lyon|FR|288|45.3598|5.332||m
GND|Maurice Bishop^|Grenada|GD|93|12.0042|-61.7861||m
GNJ|Gyandzha~|Ganja|AZ|173|40.7333|46.3167||m
GNS|Gunungsitoli~|Gunungsitoli|ID|190|1.1664|97.7047||m
GNU|Goodnews Bay~|Goodnews Bay|US|51|59.1125|-161.5806||s
GNV|Gainesville Regional~|Gainesville|US|126|29.6861|-82.2768||m
GNY|Sanliurfa GAP~|Şanlıurfa|TR|273|37.4475|38.9003||m
GOA|Genoa Cristoforo Colombo~|Genoa|IT|292|44.4151|8.8508||m
GOH|Nuuk~|Nuuk|GL|90|64.1908|-51.6794||m
GOI|Dabolim^|Goa|IN|197|15.3809|73.8314|3300|l
GOJ|Strigino^|Nizhniy Novgorod|RU|286|56.2186|43.7898||m
GOM|Goma~|Goma|CD|32|-1.6699|29.2383||m
GOP|Gorakhpur~|Gorakhpur|IN|197|26.7469|83.4438||m
GOQ|Golmud~|Golmud|CN|221|36.4046|94.7893||m
GOT|Goteborg Landvetter~|Gothenburg|SE|299|57.6628|12.2798|3200|l
GOU|Garoua~|Garoua|CM|18|9.3361|13.3756||m
GOV|Nhulunbuy~|Nhulunbuy|AU|251|-12.2696|136.8227||m
GOX|Manohar^|Goa|IN|197|15.7444|73.8608||m
GPA|Araxos~|Áraxos|GR|259|38.1511|21.4256||m
GPB|Tancredo Thomaz Faria~|Guarapuava|BR|145|-25.3875|-51.5202||s
GPI|Guapi~|Guapí|CO|68|2.5701|-77.8986||m
GPS|Baltra~|Baltra Island|EC|325|-0.4538|-90.266||s
GPT|Gulfport-Biloxi^|Gulfport|US|76|30.4133|-89.072||m
GRB|Austin Straubel^|Green Bay|US|76|44.4826|-88.1239||m
GRI|Grand Island~|Grand Island|US|76|40.9672|-98.3067||m
GRJ|George~|George|ZA|22|-34.0015|22.3822||m
GRK|Killeen Regional~|Killeen|US|76|31.0618|-97.8209||m
GRO|Girona-Costa Brava~|Girona|ES|282|41.898|2.7664||m
GRQ|Groningen~ Eelde|Groningen|NL|258|53.1203|6.5756||m
GRR|Gerald R. Ford^|Grand Rapids|US|83|42.885|-85.5297||m
GRU|Sao Paulo-Guarulhos^|São Paulo|BR|145|-23.4319|-46.4681|3600|l
GRV|Groznyy~|Grozny|RU|286|43.3881|45.6998||m
GRW|Graciosa Island~|Ilha Graciosa|PT|239|39.091|-28.028||m
GRX|Granada~|Granada|ES|282|37.1847|-3.777||m
GRZ|Graz~|Graz|AT|302|46.9962|15.4432||m
GSM|Dayrestan~|Qeshm Island|IR|227|26.7547|55.9023|3200|s
GSO|Piedmont Triad^|Greensboro|US|126|36.1053|-79.9373||m
GSP|Greenville-Spartanburg^|Greenville|US|126|34.8906|-82.2171||m
GST|Gustavus~|Gustavus|US|105|58.4233|-135.7037||m
GSV|Gagarin^|Saratov|RU|295|51.7126|46.1712||l
GTE|Groote Eylandt~|Groote Eylandt|AU|251|-13.9739|136.46||m
GTF|Great Falls^|Great Falls|US|82|47.4819|-111.3564||m
GTO|Tolotio~|Gorontalo|ID|203|0.639|122.8509||s
GTR|Golden Triangle Regional~|Columbus|US|76|33.45|-88.6||m
GUA|La Aurora^|La Aurora|GT|95|14.5832|-90.5275||l
GUB|Guerrero Negro~|Guerrero Negro|MX|156|28.026|-114.0239||s
GUC|Gunnison–Crested Butte Regional~|Gunnison|US|82|38.5339|-106.9389||m
GUM|A.B. Won Pat^|Guam|GU|328|13.4848|144.797|3100|l
GUO|Guriel~|Guriel|SO|38|5.3176|45.9856||m
GUP|Gallup Municipal~|Gallup|US|82|35.5111|-108.7867||m
GUR|Gurney~|Gurney|PG|342|-10.3108|150.3386||m
GUW|Atyrau~|Atyrau|KZ|170|47.1228|51.8296||m
GVA|Geneve~|Geneva|CH|306|46.2381|6.109|3500|l
GVR|Governador Valadares~|Governador Valadares|BR|145|-18.8962|-41.9832||m
GWD|Gwadar^|Gwadar|PK|195|25.2306|62.3389||m
GWL|Gwalior~|Gwalior|IN|197|26.2939|78.23||m
GWT|Westerland - Sylt~|Westerland|DE|261|54.9153|8.3431||m
GXF|Seiyun~|Seiyun|YE|164|15.9618|48.7871||m
GXG|Negage~|Mbanza Negage|AO|31|-7.7545|15.2878||m
GXH|Gannan Xiahe~|Xiahe County|CN|221|34.8106|102.6447||m
GYA|Guayaramerin~|Guayaramerín|BO|107|-10.8206|-65.3456||s
GYD|Heydar Aliyev^|Baku|AZ|173|40.4738|50.0469|3900|l
GYE|Jose Joaquin de Olmedo~|Guayaquil|EC|96|-2.1574|-79.8835||l
GYM|Gen Jose Maria Yanez^|Heroica Guaymas|MX|100|27.9697|-110.9219||m
GYN|Goiania Santa Genoveva~|Goiânia|BR|145|-16.6326|-49.2266||m
GYS|Guang Yuan~|Guangyuan|CN|221|32.395|105.6997||m
GYU|Guyuan Liupanshan~|Guyuan|CN|221|36.0753|106.218||m
GYZ|Gruyere Mine~|Gruyere Mine Camp|AU|256|-28.034|123.814||s
GZG|Garze (Ganzi) Gesar~|Garzê County|CN|221|31.7575|99.5542||s
GZO|Nusatupe~|Gizo|SB|327|-8.0985|156.8641||s
GZP|Gazipasa~|Gazipaşa|TR|273|36.2993|32.3014||m
GZT|Gaziantep~|Gaziantep|TR|273|36.9449|37.4737||m
HAA|Hasvik~|Hasvik|NO|287|70.4863|22.1419||s
HAC|Hachijo Jima~|Hachijō Jima|JP|229|33.1179|139.7812||m
HAD|Halmstad~|Halmstad|SE|299|56.6911|12.8202||m
HAH|Prince Said Ibrahim^|Moroni|KM|310|-11.5354|43.2738||m
HAJ|Hannover~|Hannover|DE|261|52.4612|9.6797|3800|l
HAK|Haikou Meilan^|Haikou|CN|221|19.9443|110.4624|3900|l
HAM|Hamburg~|Hamburg|DE|261|53.6358|9.9747|3600|l
HAN|Noi Bai^|Hanoi|VN|186|21.2207|105.8042|3600|l
HAQ|Hanimaadhoo~|Hanimaadhoo|MV|312|6.7484|73.1684||m
HAS|Hail~|Ha'il|SA|217|27.4382|41.6905||m
HAU|Haugesund~|Haugesund|NO|287|59.3448|5.2159||m
HAV|Jose Marti^|Havana|CU|99|22.9891|-82.409|3600|l
HBA|Hobart^|Hobart|AU|252|-42.8373|147.5052||m
HBE|Borg El Arab~|Alexandria|EG|12|30.9175|29.6949||m
HBQ|Haibei Qilian~|Haibei Tibetan Autonomous Prefecture|CN|221|38.012|100.644||s
HBX|Hubli~|Hubballi|IN|197|15.3596|75.0863||m
HCJ|Hechi Jinchengjiang~|Hechi|CN|221|24.7839|107.6997||m
HCR|Holy Cross~|Holy Cross|US|51|62.1907|-159.7735||m
HCZ|Chenzhou Beihu~|Chenzhou|CN|221|25.7506|112.8458||m
HDF|Heringsdorf~|Usedom Island|DE|261|53.8783|14.1382||m
HDG|Handan~|Handan|CN|221|36.5258|114.425||m
HDM|Hamadan~|Hamadān|IR|227|34.8674|48.5564||m
HDN|Yampa Valley~|Hayden|US|82|40.4848|-107.2208||m
HDO|Hindon~|Ghāziābād|IN|197|28.7077|77.3589||s
HDS|Hoedspruit~|Hoedspruit|ZA|22|-24.361|31.0409|3500|s
HDY|Hat Yai^|Hat Yai|TH|174|6.9368|100.3936||m
HEA|Herat^|Herāt|AF|193|34.2127|62.226||m
HEH|Heho~|Heho|MM|236|20.7439|96.7934||s
HEK|Heihe Aihui~|Heihe|CN|221|50.1716|127.3089||m
HEL|Helsinki-Vantaa~|Helsinki|FI|271|60.3154|24.9476|4000|l
HER|Heraklion~ N. Kazantzakis|Irákleion|GR|259|35.34|25.1758||l
HET|Hohhot Baita^|Hohhot|CN|221|40.8514|111.824|3100|l
HFA|Haifa~|Haifa|IL|192|32.8115|35.0446||m
HFE|Hefei Xinqiao^|Hefei|CN|221|31.9884|116.9765|3300|l
HFN|Hornafjordur~||IS|245|64.2956|-15.2273||m
HFS|Hagfors~|Hagfors|SE|299|60.0175|13.5692||m
HFT|Hammerfest~|Hammerfest|NO|287|70.68|23.6759||m
HGA|Hargeisa~|Hargeysa|SO|38|9.5158|44.0917||m
HGD|Hughenden~|Hughenden|AU|249|-20.8189|144.2244||s
HGH|Hangzhou Xiaoshan^|Hangzhou|CN|221|30.2375|120.4297|3600|l
HGI|Itanagar Hollongi~|Itanagar|IN|197|26.9668|93.6388||m
HGN|Mae Hong Son~|Mae Hong Son|TH|174|19.2997|97.9752||m
HGO|Korhogo~|Korhogo|CI|0|9.3894|-5.5543||m
HGR|Hagerstown Regional~|Hagerstown|US|126|39.7078|-77.73||m
HGU|Mount Hagen~|Mount Hagen|PG|342|-5.8288|144.2974||m
HHH|Hilton Head~|Hilton Head|US|126|32.2226|-80.697||m
HHN|Frankfurt - Hahn~|Frankfurt am Main|DE|261|49.9458|7.2611|3400|l
HHQ|Hua Hin~|Hua Hin|TH|174|12.6274|99.9514||m
HHR|Hawthorne Municipal~|Hawthorne|US|109|33.922|-118.3352||m
HHZ|Hikueru|Hikueru|PF|345|-17.5478|-142.6128||s
HIA|Huai'an Lianshui~|Huai'an|CN|221|33.7875|119.1278||m
HIB|Chisholm~|Hibbing|US|76|47.3886|-92.8386||m
HID|Horn Island~|Horn Island|AU|249|-10.5833|142.2833||m
HII|Lake Havasu City Municipal~|Lake Havasu City|US|131|34.5697|-114.3597||m
HIJ|Hiroshima~|Hiroshima|JP|229|34.4361|132.9194||m
HIN|Sacheon~|Chinju|KR|220|35.0887|128.071||m
HIR|Honiara^|Honiara|SB|327|-9.428|160.0545||l
HJB|Hejing Bayinbuluke~|Hejing|CN|232|42.9766|83.9729||s
HJJ|Zhijiang~|Huaihua|CN|221|27.4414|109.6997||m
HJR|Khajuraho~|Khajuraho Group of Monuments|IN|197|24.8187|79.9164||m
HKD|Hakodate~|Hakodate|JP|229|41.7761|140.8158||m
HKG|Hong Kong^|Hong Kong|HK|187|22.3143|113.9067|4300|l
HKK|Hokitika~|Hokitika|NZ|317|-42.7149|170.9835||m
HKN|Hoskins~|Hoskins|PG|342|-5.4569|150.403||m
HKT|Phuket^|Phuket|TH|174|8.1133|98.3169||l
HLA|Lanseria^|Johannesburg|ZA|22|-25.9359|27.9262||m
HLD|Hulunbuir Hailar~|Hailar|CN|221|49.2099|119.8181||m
HLE|Saint Helena~|Saint Helena Island|SH|246|-15.9592|-5.6458||s
HLH|Ulanhot~|Ulanhot|CN|221|46.1935|122.0015||s
HLN|Helena Regional~|Helena|US|82|46.6105|-111.9902||m
HLP|Halim Perdanakusuma~|Jakarta|ID|190|-6.2681|106.8903||m
HLZ|Hamilton^|Hamilton|NZ|317|-37.8662|175.336||m
HMA|Khanty-Mansiysk~|Khanty-Mansiysk|RU|237|61.0261|69.0971||m
HMB|Sohag^|Sohag|EG|12|26.3389|31.7372||m
HME|Oued Irara~|Hassi Messaoud|DZ|3|31.6753|6.1454||m
HMI|Hami~|Hami|CN|221|42.8414|93.6692||m
HMO|General Ignacio Pesqueira García^|Hermosillo|MX|100|29.0934|-111.0525||l
HMV|Hemavan Tarnaby~|Hemavan|SE|299|65.8056|15.0832||m
HNA|Hanamaki~|Hanamaki|JP|229|39.4269|141.1308||m
HND|Haneda~|Tokyo|JP|229|35.5454|139.7918|4300|l
HNH|Hoonah~|Hoonah|US|105|58.0986|-135.4118||s
HNL|Daniel K. Inouye^|Honolulu|US|329|21.3178|-157.926|4000|l
HNM|Hana~|Hana|US|329|20.7958|-156.0189||m
HNS|Haines Municipal~|Haines|US|105|59.2462|-135.5292||m
HNY|Hengyang Nanyue~|Nanyue|CN|221|26.7239|112.6183||s
HOB|Lea County~|Hobbs|US|82|32.6886|-103.2169||m
HOD|Hodeidah~|Al Ḩudaydah|YE|164|14.7556|42.9705||m
HOF|Al-Ahsa~|Al Hufūf|SA|217|25.2853|49.4851||m
HOG|Frank Pais~|Holguín|CU|99|20.7853|-76.315||m
HOI|Hao Island~|Hao|PF|345|-18.0749|-140.946||m
HOM|Homer~|Homer|US|51|59.6432|-151.4932||m
HON|Howes~|Huron|US|76|44.3836|-98.2264||m
HOR|Horta~|Horta|PT|239|38.52|-28.7172||m
HOT|Memorial Field|Hot Springs|US|76|34.4789|-93.0961||m
HOU|William P. Hobby~|Houston|US|76|29.6452|-95.2752||l
HOV|Orsta–Volda~|Ørsta|NO|287|62.1798|6.0788||m
HPA|Salote Pilolevu~|Lifuka Island|TO|347|-19.7785|-174.3409||m
HPB|Hooper Bay~|Hooper Bay|US|51|61.5251|-166.1459||m
HPG|Shennongjia Hongping~|Shennongjia|CN|221|31.6333|110.3378||m
HPH|Cat Bi^|Haiphong|VN|186|20.8233|106.7273||m
HPN|Westchester County~|Westchester County|US|126|41.0687|-73.7039||m
HQL|Tashkurgan Khunjerab~|Tashqorghan|CN|232|37.6627|75.2923||s
HQQ|Anyang Hongqiqu~|Anyang|CN|221|35.8681|114.475||s
HRB|Harbin Taiping^|Harbin|CN|221|45.606|126.236|5400|l
HRE|Robert Gabriel Mugabe^|Harare|ZW|21|-17.9318|31.0929|3900|l
HRG|Hurghada^|Hurghada|EG|12|27.1775|33.7964|3600|l
HRI|Mattala Rajapaksa^|Hambantota|LK|179|6.2845|81.1241|4000|l
HRK|International~ Kharkiv|Kharkiv|UA|277|49.9208|36.2812||m
HRL|Valley^|Harlingen|US|76|26.229|-97.6539||m
HRO|Boone County~|Harrison|US|76|36.2645|-93.1543||m
HSA|Hazrat Sultan^ (HSIA)|Turkistan|KZ|165|43.3111|68.5504|3200|l
HSC|Shaoguan Danxia~|Shaoguan|CN|221|24.9786|113.4211||m
HSG|Saga~|Saga|JP|229|33.1538|130.3028||m
HSL|Huslia~|Huslia|US|51|65.6979|-156.3515||m
HSN|Zhoushan~|Zhoushan|CN|221|29.9353|122.3569||m
HSR|Hirasar~||IN|197|22.3791|71.0397|3100|l
HSS|Maharaja Agrasen^|Hisar|IN|197|29.1794|75.7553||m
HSV|Huntsville^|Huntsville|US|76|34.6356|-86.7742|3100|m
HTA|Chita~|Chita|RU|235|52.0333|113.3||m
HTG|Hatanga~|Khatanga|RU|198|71.9757|102.4777||m
HTI|Hamilton Island~|Hamilton Island|AU|253|-20.3517|148.9485||m
HTN|Hotan~|Gujangbagh|CN|221|37.0404|79.8724||m
HTS|Huntington Tri-State~|Huntington|US|126|38.3669|-82.5561||m
HTT|Huatugou~|Huatugou|CN|221|38.2016|90.8378||m
HTY|Hatay~|Hatay|TR|273|36.3645|36.2806||m
HUH|Huahine~|Huahine|PF|345|-16.6897|-151.0283||m
HUI|Phu Bai~|Huế|VN|186|16.3982|107.7009||m
HUN|Hualien~|Hualien City|TW|224|24.0258|121.6134||m
HUO|Holingol Huolinhe~|Holingol County|CN|221|45.4872|119.4072||m
HUS|Hughes Municipal~|Hughes|US|51|66.0406|-154.2633||s
HUU|Huanuco~|Huánuco|PE|108|-9.8788|-76.2048||m
HUX|Bahias De Huatulco^|Santa María Huatulco|MX|119|15.7753|-96.2626||m
HUY|Humberside~|Humberside|GB|280|53.5744|-0.3508||m
HUZ|Huizhou~|Huizhou|CN|221|23.0504|114.5969||m
HVB|Hervey Bay~|Hervey Bay|AU|249|-25.3199|152.8852||m
HVD|Khovd~|Khovd|MN|188|47.9537|91.6273||m
HVG|Honningsvag~, Valan|Honningsvåg|NO|287|71.0097|25.9838||m
HVN|Tweed–New Haven Regional~|New Haven|US|126|41.2653|-72.8883||m
HVR|Havre City County~|Havre|US|82|48.5444|-109.7611||m
HXD|Delingha~|Delingha|CN|221|37.125|97.2686||s
HYA|Cape Cod Gateway~|Hyannis|US|126|41.6658|-70.2806||m
HYD|Rajiv Gandhi^|Hyderabad|IN|197|17.2309|78.4328|3700|l
HYN|Luqiao~|Huangyan|CN|221|28.5622|121.429||m
HYS|Hays Municipal~|Hays|US|76|38.8461|-99.2742||m
HZA|Heze Mudan~|Heze|CN|221|35.2133|115.7367||m
HZG|Hanzhong~|Hanzhong|CN|221|33.0634|107.0084||s
HZH|Liping~|Liping Xian|CN|221|26.3202|109.1538||m
HZK|Husavik~|Norðurþing|IS|245|65.9558|-17.4197||m
HZP|Fort MacKay/Horizon~|Fort MacKay|CA|85|57.3817|-111.7011||s
IAA|Igarka~|Igarka|RU|198|67.4333|86.6333||m
IAD|Washington Dulles^|Washington|US|126|38.9473|-77.4554|4600|l
IAG|Niagara Falls^|Niagara Falls|US|126|43.1098|-78.9504||m
IAH|George Bush Intercontinental~|Houston|US|76|29.9874|-95.3341|4800|l
IAM|In Amenas~|I-n-Amenas|DZ|3|28.0511|9.6381||m
IAN|Bob Baker Memorial~|Kiana|US|51|66.9748|-160.4412||m
IAO|Sayak~|Del Carmen|PH|204|9.8589|126.0139||s
IAS|Iasi~|Iaşi|RO|264|47.177|27.617||m
IBA|Ibadan~|Ibadan|NG|28|7.3602|3.9764||m
IBE|Ibague~|Ibagué|CO|68|4.4239|-75.1386||m
IBR|Ibaraki~|Ibaraki|JP|229|36.1817|140.4147||m
IBZ|Ibiza~|Ibiza|ES|282|38.8728|1.3731||l
ICI|Cicia~|Cicia Island|FJ|323|-17.7437|-179.3419||s
ICN|Incheon^|Seoul|KR|220|37.4626|126.4392|3900|l
ICT|Wichita Dwight D. Eisenhower National~|Wichita|US|76|37.653|-97.429||m
IDA|Idaho Falls Regional~|Idaho Falls|US|69|43.5149|-112.0675||m
IDR|Devi Ahilya Bai Holkar~|Indore|IN|197|22.7272|75.8082||m
IDY|Ile 'd' Yeu~|Île d'Yeu|FR|288|46.7179|-2.3887||m
IEG|Zielona Gora-Babimost~|Zielona Góra|PL|304|52.1385|15.7986||m
IEV|Kyiv^|Kyiv|UA|277|50.4019|30.4508||m
IFJ|Isafjordur~|Ísafjörður|IS|245|66.0597|-23.1328||m
IFN|Isfahan^|Isfahan|IR|227|32.7509|51.8612|3300|m
IFO|Ivano-Frankovsk~|Ivano-Frankivsk|UA|277|48.8842|24.6867||m
IGA|Inagua~|Matthew Town|BS|125|20.9833|-73.6667||m
IGD|Igdir~|Iğdır|TR|273|39.9744|43.8797||m
IGG|Igiugig~|Igiugig|US|51|59.3167|-155.9||s
IGR|Cataratas del Iguazu^|Puerto Iguazú|AR|54|-25.7315|-54.4763||m
IGT|Magas~|Magas|RU|286|43.3221|45.0126||m
IGU|Cataratas^|Foz do Iguaçu|BR|145|-25.5979|-54.4888||m
IJK|Izhevsk~|Izhevsk|RU|293|56.8304|53.4565||m
IKA|Imam Khomeini^|Tehran|IR|227|35.4181|51.1439|3700|l
IKI|Iki~|Iki Shi|JP|229|33.7456|129.7883||m
IKO|Nikolski Air Force Station|Nikolski|US|50|52.9417|-168.85||s
IKS|Tiksi~|Tiksi|RU|235|71.7|128.9||m
IKT|Irkutsk^|Irkutsk|RU|189|52.268|104.3915|3100|l
IKU|Issyk-Kul^|Issyk-Kul Region|KG|177|42.5856|76.7012||m
ILD|Lleida-Alguaire~|Lleida|ES|282|41.7269|0.5392||m
ILF|Ilford~|Ilford|CA|161|56.0516|-95.6205||m
ILG|New Castle~|Wilmington|US|126|39.6783|-75.6075||m
ILI|Iliamna~|Iliamna|US|51|59.7555|-154.9086||m
ILM|Wilmington^|Wilmington|US|126|34.2671|-77.9106||m
ILN|Wilmington Airpark|Wilmington|US|126|39.4333|-83.7911||m
ILO|Iloilo^|Iloilo|PH|204|10.8328|122.4933||m
ILP|Ile Des Pins~|Île des Pins|NC|338|-22.5897|167.4475||m
ILQ|Ilo~|Ilo|PE|108|-17.6949|-71.3439||m
ILR|Ilorin^|Ilorin|NG|28|8.4361|4.4936||m
ILS|Ilopango^|San Salvador|SV|87|13.6995|-89.1199||m
ILY|Islay~|Islay|GB|280|55.6819|-6.2542||m
IMF|Imphal~|Imphal|IN|197|24.7646|93.8971||m
IMP|Imperatriz~|Imperatriz|BR|64|-5.5313|-47.46||m
IMT|Ford~|Iron Mountain|US|116|45.8156|-88.1142||m
INC|Yinchuan Hedong^|Yinchuan|CN|221|38.3212|106.3922|3400|l
IND|Indianapolis^|Indianapolis|US|101|39.7141|-86.2957|3900|l
INH|Inhambane~|Inhambane|MZ|35|-23.8744|35.4083||m
INI|Nis Constantine the Great~|Niš|RS|260|43.3372|21.8655||m
INL|Falls^|International Falls|US|76|48.5631|-93.4042||m
INN|Innsbruck~|Innsbruck|AT|302|47.2574|11.3515||m
INU|Nauru Island^|Nauru Island|NR|335|-0.5475|166.919||m
INV|Inverness~|Inverness|GB|280|57.5425|-4.0475||m
INZ|In Salah~|In Salah|DZ|3|27.2508|2.5119||m
IOA|Ioannina~|Ioánnina|GR|259|39.6967|20.8258||m
IOM|Isle of Man~|Isle of Man|IM|272|54.0868|-4.6332||m
IOS|Ilheus/Bahia-Jorge Amado~|Ilhéus|BR|64|-14.8159|-39.0333||m
IPC|Mataveri^|Easter Island|CL|321|-27.1648|-109.422||m
IPH|Ipoh~|Ipoh|MY|199|4.5669|101.0958||m
IPI|San Luis~|Ipiales|CO|68|0.8615|-77.6675||m
IPL|Imperial County~|Imperial|US|109|32.8348|-115.5741||m
IPN|Vale do Aço Regional~|Ipatinga|BR|145|-19.4707|-42.4876||m
IPT|Williamsport Regional~|Williamsport|US|126|41.2422|-76.9206||m
IQM|Qiemo Yudu~|Qiemo|CN|232|38.2336|85.4656||m
IQN|Qingyang~|Qingyang Shi|CN|221|35.8001|107.6044||m
IQQ|Diego Aracena^|Iquique|CL|143|-20.5353|-70.1813||m
IQT|Coronel FAP Francisco Secada Vignetta^|Iquitos|PE|108|-3.7851|-73.3028||m
IRA|Kirakira~|Kirakira|SB|327|-10.4497|161.898||s
IRC|Circle City~|Circle|US|51|65.8292|-144.0639||s
IRG|Lockhart River~|Lockhart River|AU|249|-12.7856|143.3058||m
IRJ|La Rioja~|La Rioja|AR|54|-29.3816|-66.7958||m
IRK|Kirksville Municipal~|Kirksville|US|76|40.0925|-92.5439||m
IRP|Matari~|Isiro|CD|32|2.8275|27.5883||m
ISA|Mount Isa~|Mount Isa|AU|249|-20.6676|139.4918||m
ISB|Islamabad^|Islamabad|PK|195|33.5487|72.8256|3400|l
ISC|Isles of Scilly~|Isles of Scilly|GB|280|49.9133|-6.2917||s
ISE|Isparta Suleyman Demirel~|Isparta|TR|273|37.8554|30.3684||m
ISG|Painushima Ishigaki~|Ishigaki|JP|229|24.3445|124.187||m
ISK|Nashik^|Ozar|IN|197|20.1167|73.9167||m
ISL|Istanbul Ataturk~|Istanbul|TR|273|40.9721|28.8238||l
ISP|Long Island MacArthur~|Islip|US|126|40.7893|-73.0975||m
IST|Istanbul~|Istanbul|TR|273|41.2763|28.7534|6200|l
ISU|Sulaimaniyah^|Sulaymaniyah|IQ|171|35.5609|45.3147||m
ITB|Itaituba~|Itaituba|BR|64|-4.242|-56.0005||m
ITH|Ithaca Tompkins Regional~|Ithaca|US|126|42.4903|-76.4636||m
ITM|Osaka^|Osaka|JP|229|34.7837|135.4405|3200|l
ITO|Hilo^|Hilo|US|329|19.7146|-155.0396||m
ITU|Iturup~|Iturup Island|RU|218|45.2591|147.954||s
IUE|Hanan~|Niue|NU|336|-19.0833|-169.9333||m
IVC|Invercargill~|Invercargill|NZ|317|-46.4154|168.3217||m
IVL|Ivalo~|Ivalo|FI|271|68.6111|27.4156||m
IWA|Ivanovo Yuzhny~|Ivanovo|RU|286|56.943|40.9445||m
IWD|Gogebic–Iron County~|Ironwood|US|116|46.5256|-90.1317||s
IWJ|Hagi-Iwami~|Masuda|JP|229|34.6764|131.7903||m
IWK|Iwakuni Kintaikyo~|Iwakuni|JP|229|34.1449|132.2469||m
IXA|Maharaja Bir Bikram Singh~|Agartala|IN|197|23.8926|91.2445||m
IXB|Bagdogra~|Bagdogra|IN|197|26.6849|88.3248||m
IXC|Shaheed Bhagat Singh^|Chandigarh|IN|197|30.6768|76.788||m
IXD|Allahabad~|Prayagraj|IN|197|25.4397|81.7361||m
IXE|Mangalore^|Mangaluru|IN|197|12.9546|74.8868||m
IXG|Belgaum~|Belagavi|IN|197|15.8586|74.6183||m
IXI|Lilabari~|North Lakhimpur|IN|197|27.2883|94.0921||m
IXJ|Satwari~|Jammu|IN|197|32.6891|74.8374||m
IXK|Keshod~|Keshod|IN|197|21.3194|70.2708||m
IXL|Kushok Bakula Rimpoche~|Leh|IN|197|34.1404|77.5475||m
IXM|Madurai~|Madurai|IN|197|9.8386|78.0895||m
IXP|Pathankot~||IN|197|32.2336|75.6346||m
IXR|Birsa Munda~|Ranchi|IN|197|23.3182|85.3229||m
IXS|Kumbhirgram~|Silchar|IN|197|24.916|92.9793||m
IXU|Aurangabad~|Aurangabad|IN|197|19.8665|75.3972||m
IXY|Kandla~|Kāndla|IN|197|23.1111|70.1042||m
IXZ|Veer Savarkar^|Port Blair|IN|197|11.6411|92.7297||m
IZA|Presidente Itamar Franco~|Juiz de Fora|BR|145|-21.5131|-43.1731||m
IZO|Izumo~|Izumo|JP|229|35.4149|132.8858||m
IZT|Ixtepec~|Ixtepec|MX|119|16.4493|-95.0937||m
JAC|Jackson Hole~|Jackson|US|82|43.6028|-110.7361||m
JAE|Shumba~|Jaén|PE|108|-5.5944|-78.7736||m
JAF|Kankesanturai~|Jaffna|LK|179|9.7917|80.075||m
JAI|Jaipur^|Jaipur|IN|197|26.8303|75.8104||m
JAN|Jackson-Evers^|Jackson|US|76|32.3099|-90.075||m
JAU|Jauja~|Jauja|PE|108|-11.7831|-75.4734||m
JAV|Ilulissat~|Ilulissat|GL|90|69.2419|-51.0599||m
JAX|Jacksonville^|Jacksonville|US|126|30.4941|-81.6827|3300|l
JBB|Noto Hadinegoro~|Jember|ID|190|-8.2424|113.6953||s
JBK|Qitai Jiangbulake~|Qitai|CN|221|44.183|89.5945||s
JBQ|La Isabela^|Santo Domingo|DO|144|18.5757|-69.9814||m
JBR|Jonesboro~|Jonesboro|US|76|35.83|-90.6483||m
JCK|Julia Creek~|Julia Creek|AU|249|-20.6683|141.7185||s
JDF|Francisco De Assis~|Juiz de Fora|BR|145|-21.7915|-43.3861||m
JDH|Jodhpur~|Jodhpur|IN|197|26.2511|73.0489||m
JDO|Orlando Bezerra de Menezes~|Juazeiro do Norte|BR|64|-7.2156|-39.2724||s
JDZ|Jingdezhen~|Jingdezhen|CN|221|29.3355|117.1788||m
JED|King Abdulaziz^|Jeddah|SA|217|21.6846|39.1537|5000|l
JEE|Jeremie~|Jérémie|HT|132|18.6622|-74.1697||m
JEG|Aasiaat~|Aasiaat|GL|90|68.7218|-52.7847||m
JER|Jersey~|Saint Helier|JE|274|49.2053|-2.1943||m
JFK|John F. Kennedy^|New York City|US|126|40.6456|-73.7859|4200|l
JFR|Paamiut~|Paamiut|GL|90|62.0147|-49.6709||s
JGA|Govardhanpur~|Jamnagar|IN|197|22.4633|70.0119||m
JGB|Jagdalpur~|Jagdalpur|IN|197|19.0667|82.0333||s
JGD|Daxing'anling Elunchun~|Jiagedaqi|CN|221|50.3706|124.1167||m
JGN|Jiayuguan Jiuquan~|Jiayuguan|CN|221|39.8569|98.3414||s
JGS|Ji'An/Jing Gang Shan~|Jinggangshan|CN|221|26.8569|114.737||m
JHB|Senai^|Johor Bahru|MY|199|1.6367|103.668||m
JHG|Xishuangbanna Gasa~|Yunjinghong|CN|221|21.9734|100.7665||m
JHL|Albian Aerodrome|Fort MacKay|CA|85|57.2239|-111.4189||s
JHM|Kapalua~|Kapalua|US|329|20.9622|-156.6757||m
JHS|Sisimiut~|Sisimiut|GL|90|66.9513|-53.7293||m
JIB|Djibouti-Ambouli^|Djibouti|DJ|17|11.5473|43.1595|3100|l
JIC|Jinchang Jinchuan~|Jinchang|CN|221|38.5419|102.3486||s
JIJ|Jigiga~|Jijiga|ET|2|9.3325|42.9121||m
JIK|Ikaria~|Nisí Ikaría|GR|259|37.6827|26.3471||s
JIM|Jimma~|Jimma|ET|2|7.6544|36.8211||m
JIO|Ontario International Heliport|Tiakur|US|191|-8.1405|127.9071||m
JIQ|Qianjiang Wulingshan~|Qianjiang|CN|221|29.5176|108.8292||m
JIU|Jiujiang~|Jiujiang|CN|221|29.4769|115.8011||s
JJD|Comte. Ariston Pessoa Regional~|Cruz|BR|89|-2.9067|-40.3581||m
JJG|Humberto Bortoluzzi Regional~|Jaguaruna|BR|145|-28.6753|-49.0603||s
JJN|Quanzhou Jinjiang^|Quanzhou|CN|221|24.7972|118.5892||l
JKG|Jonkoping~|Jönköping|SE|299|57.7501|14.0705||m
JKH|Chios~|Chios|GR|259|38.3458|26.1423||m
JKL|Kalymnos Island National~|Kalymnos Island|GR|259|36.9633|26.9406||s
JKR|Janakpur~|Janakpur|NP|196|26.7083|85.9239||m
JLG|Jalgaon~|Jalgaon|IN|197|20.9619|75.6267||s
JLN|Joplin~|Joplin|US|76|37.1497|-94.4978||m
JLR|Jabalpur~|Jabalpur|IN|197|23.1778|80.052||m
JMJ|Lancang Jingmai~|Lancang Lahu Autonomous County|CN|221|22.4158|99.7864||m
JMK|Mikonos~|Mykonos|GR|259|37.4361|25.3444||m
JMO|Jomsom~|Jomsom|NP|196|28.7814|83.7234||s
JMS|Jamestown Regional~|Jamestown|US|76|46.93|-98.6783||m
JMU|Jiamusi Dongjiao~|Jiamusi|CN|221|46.8454|130.4554||m
JNB|O.R. Tambo^|Johannesburg|ZA|22|-26.1363|28.2473|4700|l
JNG|Jining Da'an~|Jining|CN|221|35.647|116.7443||m
JNH|North Park Inn Heliport|Jiaxing|US|221|30.6981|120.6631||m
JNU|Juneau^|Juneau|US|105|58.3593|-134.5834||m
JNX|Naxos~|Náxos|GR|259|37.0811|25.3681||s
JNZ|Liaoning Province~|Jinzhou|CN|221|40.936|121.2771||m
JOE|Joensuu~|Joensuu|FI|271|62.6568|29.6135||m
JOG|Adisutjipto^|Yogyakarta|ID|190|-7.7856|110.4371||m
JOI|Joinville-Lauro Carneiro de Loyola~|Joinville|BR|145|-26.2236|-48.8011||m
JOK|Yoshkar-Ola~|Yoshkar-Ola|RU|286|56.7007|47.9045||m
JOL|Jolo~|Jolo|PH|204|6.0536|121.0065||m
JOS|Jos~|Jos|NG|28|9.6398|8.8691||m
JPA|Presidente Castro Pinto^|João Pessoa|BR|64|-7.1454|-34.9482||m
JPR|Ji-Parana~|Ji Paraná|BR|134|-10.8706|-61.8467||s
JQA|Qaarsut~|Qaarsut|GL|90|70.7319|-52.7028||s
JRG|Veer Surendra Sai~|Jharsuguda|IN|197|21.9134|84.0512||s
JRH|Rowriah~|Jorhat|IN|197|26.7345|94.1849||m
JRO|Kilimanjaro^|Kilimanjaro|TZ|16|-3.4295|37.0745||m
JSA|Jaisalmer~|Jaisalmer|IN|197|26.8886|70.8649||m
JSH|Sitia~|Sitia|GR|259|35.2161|26.1013||m
JSI|Skiathos~|Skiathos Island|GR|259|39.1806|23.5056||m
JSJ|Jiansanjiang Shidi~|Jiansanjiang|CN|221|47.11|132.6603||m
JSO|Sobral Regional~|Sobral|BR|89|-3.6147|-40.2322||m
JSR|Jessore~|Jessore|BD|181|23.177|89.1606||m
JST|Cambria County~|Johnstown|US|126|40.3167|-78.8344||m
JSU|Maniitsoq~|Maniitsoq|GL|90|65.4124|-52.9354||s
JSY|Syros Island~|Nisí Sýros|GR|259|37.4236|24.95||s
JTC|Bauru-Arealva~|Bauru|BR|145|-22.166|-49.0723||m
JTR|Santorini^|Firá|GR|259|36.4043|25.476||m
JTY|Astypalaia~|Astypálaia|GR|259|36.5799|26.3758||s
JUB|Juba^|Juba|SS|23|4.872|31.6012||l
JUH|Chizhou Jiuhuashan~|Chizhou|CN|221|30.7403|117.6867||s
JUJ|Gobernador H. Guzman~|San Salvador de Jujuy|AR|56|-24.3927|-65.0978||m
JUL|Juliaca~|Juliaca|PE|108|-15.4671|-70.1582|3100|m
JUV|Upernavik~|Upernavik|GL|90|72.7903|-56.1306||s
JUZ|Quzhou~|Quzhou|CN|221|28.9658|118.899||m
JXA|Jixi Xingkaihu~|Jixi|CN|221|45.293|131.193||m
JYV|Jyvaskyla~|Jyväskylä|FI|271|62.4036|25.6814||m
JZH|Jiuzhai Huanglong~|Jiuzhaigou|CN|221|32.8567|103.6831||m
KAC|Kameshly~|Al Qāmishlī|SY|180|37.0206|41.1914||m
KAD|Kaduna~|Kaduna|NG|28|10.6959|7.3201||m
KAE|Kake Sea Plane Base|Kake|US|147|56.9614|-133.9105||m
KAI|Kaieteur~|Kaieteur National Park|GY|97|5.1696|-59.4905||m
KAJ|Kajaani~|Kajaani|FI|271|64.2778|27.6889||m
KAL|Kaltag~|Kaltag|US|51|64.3219|-158.7361||s
KAN|Mallam Aminu Kano^|Kano|NG|28|12.0455|8.5223||m
KAO|Kuusamo~|Kuusamo|FI|271|65.9903|29.2339||m
KAT|Kaitaia~|Kaitaia|NZ|317|-35.0663|173.2854||m
KAW|Kawthaung~|Kawthoung|MM|236|10.0493|98.538||m
KBC|Birch Creek~|Birch Creek|US|51|66.2759|-145.813||s
KBL|Hamid Karzai^|Kabul|AF|193|34.5607|69.2115||m
KBP|Boryspil^|Kyiv|UA|277|50.3407|30.8945|4000|l
KBR|Sultan Ismail Petra~|Kota Bharu|MY|199|6.1706|102.2909||m
KBU|Gusti Syamsir Alam~|Kotabaru Hilir|ID|203|-3.2958|116.1657||s
KBV|Krabi~|Krabi|TH|174|8.0973|98.9806||m
KCA|Kuqa Qiuci~|Xincheng|CN|232|41.7181|82.9869||m
KCH|Kuching^|Kuching|MY|199|1.4873|110.3527||m
KCM|Kahramanmaras~|Kahramanmaraş|TR|273|37.5344|36.9506||m
KCQ|Chignik Lake~|Chignik|US|51|56.255|-158.7753||s
KCT|Koggala~|Koggala|LK|179|5.9938|80.3197||m
KCZ|Kochi Ryoma~|Kochi|JP|229|33.5477|133.6749||m
KDH|Kandahar~|Kandahār|AF|193|31.5069|65.8475||m
KDI|Haluoleo~|Kendari|ID|203|-4.0815|122.4189||s
KDL|Kardla~|Kärdla|EE|300|58.9949|22.825||m
KDM|Kaadedhdhoo~|Kaadedhdhoo Island|MV|312|0.488|72.9956||m
KDO|Kadhdhoo~|Kadhdhoo Island|MV|312|1.8583|73.5198||m
KDU|Skardu~|Skardu|PK|195|35.333|75.5386||m
KDV|Kandavu~|Vunisea|FJ|323|-19.054|178.1561||s
KEB|Nanwalek~|Nanwalek|US|51|59.3528|-151.9222||s
KEF|Keflavik^|Reykjavík|IS|245|63.9782|-22.6228|3300|l
KEJ|Kemerovo~|Kemerovo|RU|207|55.2701|86.1072||m
KEM|Kemi/Tornio~|Kemi|FI|271|65.7801|24.5768||m
KEP|Nepalganj~|Nepalgunj|NP|196|28.1036|81.667||m
KER|Kerman~|Kerman|IR|227|30.2729|56.9505||m
KET|Keng Tung~|Kengtung|MM|236|21.3016|99.636||m
KFP|False Pass~|False Pass|US|51|54.8492|-163.4092||s
KGA|Kananga~|Kananga|CD|32|-5.9|22.4691||m
KGC|Kingscote~|Kingscote|AU|248|-35.7093|137.5233||m
KGD|Khrabrovo|Kaliningrad|RU|275|54.8916|20.5986||m
KGE|Kagau~|Kaghau Island|SB|327|-7.333|157.583||m
KGF|Karaganda~|Karagandy|KZ|165|49.6753|73.3284||m
KGI|Kalgoorlie-Boulder~|Kalgoorlie|AU|256|-30.7852|121.4579||m
KGK|Koliganek~|Koliganek|US|51|59.7267|-157.2671||s
KGL|Kigali^|Kigali|RW|26|-1.9686|30.1395|3300|l
KGP|Kogalym^|Kogalym|RU|237|62.1958|74.5336||m
KGS|Kos~|Kos|GR|259|36.801|27.0895||m
KGT|Kangding~|Kangding|CN|221|30.1425|101.7387||m
KGX|Grayling~|Grayling|US|51|62.8953|-160.0625||s
KHD|Khorramabad~|Khorramabad|IR|227|33.4386|48.2808||m
KHE|Kherson^|Kherson|UA|277|46.6724|32.508||m
KHG|Kashi Laining^|Kashgar|CN|221|39.5429|76.0199||m
KHH|Kaohsiung^|Kaohsiung|TW|224|22.5771|120.35|3100|l
KHI|Jinnah^|Karachi|PK|195|24.9064|67.1603|3500|l
KHK|Khark~|Kharg Island|IR|227|29.2617|50.3236||m
KHM|Khamti~|Hkāmpti|MM|236|25.9919|95.6772||s
KHN|Nanchang Changbei^|Nanchang|CN|221|28.865|115.9||l
KHS|Khasab~|Khasab|OM|205|26.1639|56.2351||m
KHV|Khabarovsk~|Khabarovsk|RU|234|48.5289|135.1895||m
KHZ|Kauehi~|Kauehi|PF|345|-15.7812|-145.1241||s
KID|Kristianstad~|Kristianstad|SE|299|55.9194|14.0889||m
KIE|Aropa~|Kieta|PG|318|-6.3042|155.7255||s
KIH|Kish^|Kish Island|IR|227|26.5262|53.9802||m
KIJ|Niigata~|Niigata|JP|229|37.952|139.1132||m
KIM|Kimberley~|Kimberley|ZA|22|-28.8058|24.7664||m
KIN|Norman Manley^|Kingston|JM|104|17.9357|-76.7876||l
KIR|Kerry County~|Kerry|IE|268|52.1815|-9.5357||m
KIS|Kisumu^|Kisumu|KE|40|-0.0887|34.7238||m
KIT|Kithira~|Cythera|GR|259|36.2741|23.0167||s
KIX|Kansai^|Osaka|JP|229|34.4329|135.2326|4000|l
KJA|Krasnoyarsk^|Krasnoyarsk|RU|198|56.173|92.4933|3400|l
KJB|Kurnool~|Kurnool|IN|197|15.7164|78.1683||m
KJH|Kaili Huangping~|Kaili|CN|221|26.9719|107.9875||m
KJI|Burqin Kanas~|Burqin|CN|232|48.2217|86.9961||m
KJT|Kertajati^|Kabupaten Majalengka|ID|190|-6.6474|108.1656||m
KKA|Koyuk~|Koyuk|US|51|64.9394|-161.15||s
KKC|Khon Kaen~|Khon Kaen|TH|174|16.4647|102.7875||m
KKE|Kerikeri~|Kerikeri|NZ|317|-35.2633|173.9124||m
KKH|Kongiganak~|Kongiganak|US|51|59.9608|-162.881||s
KKJ|Kitakyushu~|Kitakyushu|JP|229|33.8462|131.0349||m
KKN|Kirkenes~, Hoeybuktmoen|Kirkenes|NO|287|69.7235|29.8912||m
KKR|Kaukura Atoll~|Kaukura|PF|345|-15.6633|-146.8845||m
KKS|Kashan~|Kashan|IR|227|33.8953|51.577||m
KKW|Kikwit~|Kikwit|CD|27|-5.0361|18.7803||m
KKX|Kikaiga Shima~|Kikai Chō|JP|229|28.3214|129.9281||m
KLF|Grabtsevo~|Kaluga|RU|286|54.548|36.3681||m
KLG|Kalskag Municipal~|Kalskag|US|51|61.5326|-160.3465||s
KLH|Kolhapur~|Kolhāpur|IN|197|16.6647|74.2893||m
KLN|Larsen Sea Plane Base|Larsen Bay|US|51|57.535|-153.9765||s
KLO|Kalibo^|Kalibo|PH|204|11.6794|122.3765||m
KLR|Kalmar Oland~|Kalmar|SE|299|56.685|16.2872||m
KLU|Klagenfurt~|Klagenfurt am Wörthersee|AT|302|46.6425|14.3378||m
KLV|Karlovy Vary~|Karlovy Vary|CZ|290|50.2|12.9167||m
KLW|Klawock~|Klawock|US|105|55.5792|-133.076||m
KLX|Kalamata~|Kalamata|GR|259|37.0694|22.0278||m
KMA|Kerema~|Kerema|PG|342|-7.9617|145.7715||m
KMC|Hafar Al-Batin Domestic~|King Khalid Military City|SA|217|27.9009|45.5282||m
KME|Kamembe~|Kamembe|RW|26|-2.4593|28.909||m
KMG|Kunming Changshui^|Kunming|CN|221|25.1095|102.939|3900|l
KMI|Miyazaki~|Miyazaki|JP|229|31.8725|131.4415||m
KMJ|Kumamoto~|Kumamoto|JP|229|32.8341|130.858||m
KMO|Manokotak~|Manokotak|US|51|58.932|-158.902||s
KMQ|Komatsu~|Komatsu|JP|229|36.3946|136.4065||m
KMS|Kumasi~|Kumasi|GH|1|6.7125|-1.5911||m
KMW|Kostroma~|Kostroma|RU|286|57.7969|41.0194||m
KND|Kindu~|Kindu|CD|32|-2.9192|25.9153||m
KNG|Kaimana~|Kaimana|ID|191|-3.6445|133.6955||m
KNH|Kinmen~|Kinmen County|TW|224|24.4278|118.359||m
KNK|Kokhanok~|Kokhanok|US|51|59.4346|-154.7982||s
KNO|Kuala Namu^|Medan|ID|190|3.6379|98.8705|3400|l
KNQ|Kone~|Koné|NC|338|-21.0533|164.8378||m
KNS|King Island~|King Island|AU|252|-39.8798|143.8817||m
KNU|Kanpur~|Kanpur|IN|197|26.4043|80.4099||m
KNW|New Stuyahok~|New Stuyahok|US|51|59.4563|-157.3743||s
KNX|Kununurra~|Kununurra|AU|256|-15.784|128.7127||m
KOA|Kona^ at Keahole|Kailua-Kona|US|329|19.7362|-156.0411||m
KOC|Koumac~|Koumac|NC|338|-20.5463|164.256||m
KOE|El Tari Kupang^|Kupang|ID|203|-10.1685|123.6673||s
KOI|Kirkwall~|Kirkwall|GB|280|58.9581|-2.9006||m
KOJ|Kagoshima~|Kagoshima|JP|229|31.8034|130.719|3100|l
KOK|Kokkola-Pietarsaari~|Kronoby|FI|271|63.7188|23.1331||m
KOP|Nakhon Phanom~|Nakhon Phanom|TH|174|17.3837|104.643||m
KOS|Sihanouk^|Sihanoukville|KH|211|10.5807|103.6391||s
KOT|Kotlik~|Kotlik|US|51|63.031|-163.5323||s
KOV|Kokshetau~|Kokshetau|KZ|165|53.3291|69.5947||m
KOW|Ganzhou Huangjin~|Ganzhou|CN|221|25.8258|114.912||s
KPN|Kipnuk Sea Plane Base|Kipnuk|US|51|59.9329|-164.0305||s
KPO|Pohang~|Pohang|KR|220|35.9879|129.4205||m
KPV|Perryville~|Perryville|US|51|55.909|-159.1592||s
KPW|Keperveyem~|Keperveyem|RU|167|67.8469|166.1389||m
KQA|Akutan~|Akutan|US|51|54.1446|-165.6041||s
KQH|Kishangarh~|Kishangarh|IN|197|26.591|74.813||m
KQR|Karara~|Karara|AU|256|-29.2167|116.6867||s
KQT|Bokhtar^|Bokhtar|TJ|184|37.8656|68.8651||m
KRB|Karumba~|Karumba|AU|249|-17.455|140.8317||s
KRF|Kramfors/Solleftea~|Kramfors|SE|299|63.0494|17.7728||m
KRK|John Paul II Kraków-Balice^|Kraków|PL|304|50.0778|19.7855||l
KRL|Korla Licheng~|Korla|CN|221|41.6978|86.1289||m
KRN|Kiruna~|Kiruna|SE|299|67.8222|20.3458||m
KRO|Kurgan~|Kurgan|RU|237|55.4742|65.4132||m
KRP|Midtjyllands~|Karup|DK|267|56.3|9.1167||m
KRR|Krasnodar^|Krasnodar|RU|286|45.0358|39.1725|3600|m
KRS|Kristiansand~|Kristiansand|NO|287|58.2025|8.0737||m
KRT|Khartoum^|Khartoum|SD|25|15.5895|32.5532|3100|l
KRW|Turkmenbashi~|Türkmenbaşy|TM|169|40.0662|53.0041||m
KRY|Karamay Guhai~|Karamay|CN|221|45.4665|84.9527||s
KSA|Kosrae~|Kosrae Island|FM|331|5.3525|162.9566||m
KSC|Barca~|Košice|SK|262|48.6667|21.25||m
KSD|Karlstad~|Karlstad|SE|299|59.4447|13.3374||m
KSF|Kassel-Calden~|Kassel|DE|261|51.4208|9.3922||m
KSH|Kermanshah~|Kermanshah|IR|227|34.3458|47.1581||m
KSJ|Kasos Island~|Kasos Island|GR|259|35.4213|26.9109||s
KSL|Kassala~|Kassala|SD|25|15.3859|36.3282||m
KSM|Saint Mary's~|St. Mary's|US|51|62.0587|-163.2949||m
KSN|Kostanay~|Kostanay|KZ|215|53.2|63.55||m
KSO|Aristoteles~|Kastoria|GR|259|40.4508|21.2733||s
KSQ|Karshi-Khanabad AB|Qarshi|UZ|219|38.835|65.9125||s
KSR|H. Aroeppala~|Sandy River|ID|203|-6.1786|120.4372||s
KSU|Kristiansund~, Kvernberget|Kristiansund|NO|287|63.1134|7.826||m
KSY|Kars~|Kars|TR|273|40.5621|43.115||m
KSZ|Kotlas~|Kotlas|RU|286|61.2364|46.6983||m
KTA|Karratha~|Karratha|AU|256|-20.7083|116.7701||m
KTD|Kitadaito~|Kitadaitō Son|JP|229|25.9444|131.3252||m
KTG|Ketapang~|Ketapang|ID|190|-1.8166|109.9635||m
KTI|Kratie~|Ta Khmau|KH|211|11.3629|104.9166|4000|l
KTM|Tribhuvan^|Kathmandu|NP|196|27.6966|85.3591|3100|l
KTN|Ketchikan^|Ketchikan|US|147|55.3565|-131.7087||m
KTP|Tinson~|Kingston|JM|104|17.9875|-76.8233||m
KTS|Brevig Mission~|Brevig Mission|US|51|65.3294|-166.4717||s
KTT|Kittila~|Kittilä|FI|271|67.6959|24.859||m
KTW|Katowice~|Katowice|PL|304|50.4761|19.0821|3100|l
KUA|Sultan Haji Ahmad Shah~|Kuantan|MY|199|3.7808|103.2152||m
KUD|Kudat~|Kudat|MY|199|6.925|116.8342||s
KUF|Kurumoch Samara^|Samara|RU|293|53.5027|50.1617|3400|l
KUG|Kubin Island~|Kubin|AU|249|-10.2263|142.2198||s
KUH|Kushiro~|Kushiro|JP|229|43.0457|144.1968||m
KUK|Kasigluk~|Kasigluk|US|51|60.8734|-162.524||s
KUL|Kuala Lumpur^|Kuala Lumpur|MY|199|2.7433|101.7004|5400|l
KUM|Yakushima~|Yaku-shima|JP|229|30.3856|130.6592||m
KUN|Kaunas~|Kaunas|LT|303|54.9639|24.0848||m
KUO|Kuopio~|Kuopio|FI|271|63.0089|27.7887||m
KUS|Kulusuk~|Kulusuk|GL|90|65.5667|-37.1167||m
KUT|Kutaisi^|Kutaisi|GE|226|42.1764|42.4825||m
KUU|Bhuntar~|Kulu|IN|197|31.8767|77.1543||m
KUV|Gunsan~|Gunsan|KR|220|35.9038|126.616||m
KVA|Kavala^|Kavála|GR|259|40.913|24.6197||m
KVC|King Cove~|King Cove|US|51|55.1163|-162.2665||s
KVG|Kavieng~|Kavieng|PG|342|-2.5808|150.8065||m
KVK|Kirovsk~|Kirovsk|RU|286|67.4633|33.5883||s
KVL|Kivalina~|Kivalina|US|51|67.7317|-164.5472||m
KVO|Morava~|Kraljevo|RS|260|43.8186|20.5853||m
KVX|Kirov~|Pobedilovo|RU|286|58.5|49.35||m
KWA|Kwajalein~|Kwajalein Island|MH|332|8.7201|167.7315||m
KWE|Guiyang Longdongbao^|Guiyang|CN|221|26.5404|106.8045|3500|l
KWG|Krivoy Rog~|Lozuvatka|UA|277|48.05|33.2167||m
KWI|Kuwait^|Kuwait City|KW|200|29.2169|47.9699|4600|l
KWJ|Gwangju~|Gwangju|KR|220|35.1263|126.809||m
KWK|Kwigillingok~|Kwigillingok|US|51|59.8765|-163.1685||s
KWL|Guilin Liangjiang^|Guilin|CN|221|25.2181|110.039||l
KWM|Kowanyama~|Kowanyama|AU|249|-15.4875|141.7483||m
KWN|Kwinhagak~|Quinhagak|US|51|59.7512|-161.8405||s
KWT|Kwethluk~|Kwethluk|US|51|60.7903|-161.4435||s
KWZ|Kolwezi~|Kolwezi|CD|32|-10.7667|25.5069||m
KXB|Sangia Nibandera~|Pomalaa|ID|203|-4.3412|121.524||m
KXF|Koro Island~|Koro|FJ|323|-17.3444|179.4191||s
KXK|Khurba~|Komsomolsk-on-Amur|RU|234|50.4031|136.9336||m
KYA|Konya~|Konya|TR|273|37.9792|32.5622||m
KYD|Orchid Island~|Lan Yu|TW|224|22.0288|121.5335||m
KYK|Karluk~|Karluk|US|51|57.5661|-154.45||s
KYP|Kyaukpyu~|Kyaukpyu|MM|236|19.4291|93.5352||m
KYS|Kayes~|Kayes|ML|5|14.4812|-11.4044||m
KYU|Koyukuk~|Koyukuk|US|51|64.8781|-157.7131||s
KYZ|Kyzyl~|Kyzyl|RU|198|51.6731|94.4082||m
KZI|Philippos~|Kozáni|GR|259|40.2886|21.8419||m
KZN|Kazan^|Kazan|RU|286|55.6075|49.2754|3400|l
KZO|Kzyl-Orda~|Kyzylorda|KZ|216|44.7122|65.5929||s
KZR|Zafer~|Kütahya|TR|273|39.1115|30.1302||s
KZS|Kastellorizo~|Megísti|GR|259|36.1417|29.5764||s
LAD|4 de Fevereiro^|Luanda|AO|31|-8.862|13.2302|4000|l
LAE|Nadzab~|Lae|PG|342|-6.5661|146.7282||m
LAF|Purdue University~|Lafayette|US|101|40.4119|-86.9336||m
LAJ|Correia Pinto~|Lages|BR|145|-27.7821|-50.2798||m
LAK|Aklavik~|Aklavik|CA|162|68.2222|-134.9858||m
LAL|Lakeland Linder^|Lakeland|US|126|27.9889|-82.0147||m
LAN|Capital Region^|Lansing|US|83|42.7756|-84.5891||m
LAO|Laoag~|Laoag|PH|204|18.1824|120.5341||m
LAP|Leon~|La Paz|MX|115|24.0761|-110.3678||m
LAQ|La Braq~|Al Bayḑā’|LY|47|32.7909|21.9528||m
LAR|General Brees Field|Laramie|US|82|41.3136|-105.6731||m
LAS|Harry Reid^|Las Vegas|US|109|36.0795|-115.1462|3800|l
LAU|Lamu~|Manda Island|KE|40|-2.25|40.9117||m
LAW|Lawton-Fort Sill Regional~|Lawton|US|76|34.5697|-98.4161||m
LAX|Los Angeles^|Los Angeles|US|109|33.9434|-118.4072|4100|l
LBA|Leeds Bradford~|Leeds|GB|280|53.8659|-1.6606||l
LBB|Lubbock Preston Smith^|Lubbock|US|76|33.6666|-101.8224||m
LBC|Luebeck-Blankensee~|Lübeck|DE|261|53.8048|10.7168||m
LBD|Khujand~|Khujand|TJ|184|40.2199|69.6965||m
LBE|Arnold Palmer Regional~|Latrobe|US|126|40.2729|-79.4086||m
LBF|Lee Bird Field|North Platte|US|76|41.1262|-100.68||m
LBG|Le Bourget~|Paris|FR|288|48.9644|2.4415||m
LBJ|Komodo~|Labuan Bajo|ID|203|-8.4862|119.8893||s
LBL|Liberal Municipal~|Liberal|US|76|37.0444|-100.9606||m
LBP|Long Banga Airfield|Long Banga|MY|199|3.2|115.4||m
LBR|Labrea~|Lábrea|BR|111|-7.279|-64.7695||s
LBS|Labasa~|Labasa|FJ|323|-16.4662|179.3377||m
LBU|Labuan~|Labuan|MY|199|5.2944|115.2492||m
LBV|Libreville^|Libreville|GA|29|0.457|9.4099||m
LCA|Larnaca^|Larnaca|CY|206|34.8737|33.6239||l
LCE|Goloson^|La Ceiba|HN|153|15.7406|-86.8572||m
LCG|A Coruna~|A Coruña|ES|282|43.3024|-8.3819||m
LCH|Lake Charles Regional~|Lake Charles|US|76|30.1232|-93.2211||m
LCJ|Lodz Wladyslaw Reymont~|Łódź|PL|304|51.7219|19.3983||m
LCK|Rickenbacker^|Columbus|US|126|39.818|-82.9355||m
LCX|Longyan Guanzhishan~|Longyan|CN|221|25.6756|116.7456||m
LCY|London City~|London|GB|280|51.5052|0.0552||l
LDB|Londrina~|Londrina|BR|145|-23.3285|-51.1377||m
LDE|Tarbes Ossun Lourdes~||FR|288|43.1786|-0.0063||m
LDH|Lord Howe Island~|Lord Howe Island|AU|254|-31.5408|159.0781||s
LDS|Yichun Lindu~|Yichun|CN|221|47.7519|129.0189||m
LDU|Lahad Datu~|Lahad Datu|MY|199|5.0353|118.3261||m
LDY|City of Derry~|Derry|GB|280|55.041|-7.1569||m
LEA|Learmonth~|Learmonth|AU|256|-22.2399|114.0943||m
LEB|Lebanon Municipal~|Lebanon|US|126|43.6245|-72.2989||m
LEC|Coronel Horacio de Mattos~|Lençóis|BR|64|-12.4861|-41.2741||s
LED|Pulkovo~|Saint Petersburg|RU|286|59.8005|30.2609|3900|l
LEH|Octeville~|Le Havre|FR|288|49.5389|0.0886||m
LEI|Almeria~|Almería|ES|282|36.848|-2.3719||m
LEJ|Leipzig/Halle~|Leipzig|DE|261|51.4226|12.236|4000|l
LEN|Leon~|León|ES|282|42.5906|-5.6463||m
LEQ|Lands End~|St Just|GB|280|50.1028|-5.6702||s
LER|Leinster~|Leinster|AU|256|-27.8393|120.7044||m
LET|Gen. A.V. Cobo~|Leticia|CO|68|-4.1964|-69.9394||m
LEU|Andorra–La Seu d'Urgell~||ES|282|42.3411|1.4106||s
LEX|Blue Grass~|Lexington|US|126|38.0376|-84.5979||m
LEY|Lelystad~|Lelystad|NL|258|52.453|5.5142||m
LFM|Lamerd~|Lamerd|IR|227|27.3694|53.1954||m
LFQ|Linfen Yaodu~|Qiaoli|CN|221|36.1326|111.6412||m
LFT|Lafayette Regional~|Lafayette|US|76|30.2085|-91.9933||m
LFW|Lome–Tokoin^|Lomé|TG|30|6.1671|1.2503||m
LGA|LaGuardia~|New York City|US|126|40.7744|-73.8713||l
LGB|Long Beach~|Long Beach|US|109|33.8182|-118.1445||m
LGG|Liege~|Liège|BE|263|50.6376|5.4444||m
LGI|Deadmans Cay~|Long Island|BS|125|23.1794|-75.0906||m
LGK|Langkawi^|Kuah|MY|199|6.3297|99.7287||m
LGL|Long Lellang~|Long Lellang|MY|199|3.421|115.154||m
LGW|London Gatwick~|London|GB|280|51.1483|-0.1892|3200|l
LGZ|Shannan Longzi (Lhünzê)~|Shannan|CN|221|28.4225|92.3444||s
LHE|Allama Iqbal^|Lahore|PK|195|31.5216|74.4046|3200|l
LHG|Lightning Ridge~|Lightning Ridge|AU|257|-29.4583|147.9833||m
LHR|London Heathrow~|London|GB|280|51.472|-0.4613|3600|l
LHS|Las Heras~|Las Heras|AR|54|-46.5384|-68.966||m
LHW|Lanzhou Zhongchuan~|Lanzhou|CN|221|36.5176|103.6351|4100|l
LIF|Lifou~|Lifou Island|NC|338|-20.7748|167.24||m
LIG|Bellegarde~|Limoges|FR|288|45.8622|1.1762||m
LIH|Lihue~|Kaua‘i|US|329|21.9748|-159.3373||m
LIL|Lille~|Lille|FR|288|50.5657|3.1026||l
LIM|Jorge Chavez^|Lima|PE|108|-12.0217|-77.1204|3100|l
LIN|Milano Linate~|Milan|IT|292|45.4453|9.277||l
LIO|Limon^|Limón|CR|78|9.9627|-83.0255||m
LIR|Liberia Guanacaste~|Liberia|CR|78|10.5933|-85.5444||l
LIS|Lisbon Portela~|Lisbon|PT|278|38.7815|-9.1358|3500|l
LIT|Bill and Hillary Clinton National~|Little Rock|US|76|34.7274|-92.2214||m
LIW|Loikaw~|Loikaw|MM|236|19.6895|97.2144||m
LJG|Lijiang~|Lijiang|CN|221|26.6717|100.2447||m
LJU|Ljubljana Joze Pucnik~|Ljubljana|SI|279|46.2237|14.4576|3200|l
LKA|Gewayantana~|Larantuka|ID|203|-8.3467|122.981||s
LKB|Lakeba~|Lakeba Island|FJ|323|-18.1992|-178.817||m
LKL|Lakselv~|Lakselv|NO|287|70.0678|24.9736||m
LKN|Leknes~|Leknes|NO|287|68.1542|13.6149||m
LKO|Chaudhary Charan Singh^|Lucknow|IN|197|26.7643|80.8842||m
LLA|Lulea~|Luleå|SE|299|65.5483|22.1215||m
LLB|Libo County Libo City~|Libo County|CN|221|25.4525|107.9619||s
LLF|Yongzhou Lingling~|Yongzhou|CN|221|26.3456|111.6122||m
LLK|Lankaran^|Lankaran|AZ|173|38.7587|48.8063||s
LLO|Lagaligo~|Palopo|ID|203|-3.0852|120.2455||s
LLV|Luliang Dawu~|Lüliang|CN|221|37.6833|111.1428||m
LLW|Kamuzu^|Lilongwe|MW|9|-13.7894|33.781||m
LMA|Minchumina Intermediate~|Lake Minchumina|US|51|63.886|-152.302||s
LMC|Lamacarena~|La Macarena|CO|68|2.1791|-73.7876||s
LME|Arnage~|Le Mans|FR|288|47.9479|0.2013||m
LMM|Los Mochis^|Los Mochis|MX|115|25.6852|-109.0805||m
LMN|Limbang~|Limbang|MY|199|4.8083|115.01||m
LMP|Lampedusa~|Lampedusa|IT|292|35.5|12.6167||m
LMT|Crater Lake Klamath Regional~|Klamath Falls|US|109|42.1631|-121.7358||m
LNB|Lamen Bay~|Lamen|VU|322|-16.5842|168.159||s
LNE|Lonorore~|Lonorore|VU|322|-15.8601|168.1701||s
LNJ|Lincang~|Lincang|CN|221|23.7441|100.0262||m
LNK|Lincoln~|Lincoln|US|76|40.8474|-96.7658|3300|m
LNL|Longnan Chengxian~|Longnan|CN|221|33.788|105.797||m
LNO|Leonora~|Leonora|AU|256|-28.8793|121.3169||m
LNS|Lancaster~ (Pennsylvania)|Lancaster|US|126|40.1211|-76.2997||m
LNU|Robert Atty Bessing~|Malinau|ID|203|3.5753|116.6197||s
LNV|Lihir Island~|Londolovit|PG|342|-3.0432|152.6272||s
LNY|Lanai~|Lanai City|US|329|20.7901|-156.9505||m
LNZ|Linz~|Linz|AT|302|48.2399|14.1933||m
LOD|Longana~|Longana|VU|322|-15.3067|167.967||s
LOE|Loei~|Loei|TH|174|17.4378|101.7219||m
LOH|Camilo Ponce|Loja|EC|96|-3.9959|-79.3719||s
LOP|Zainuddin Abdul Madjid^|Praya|ID|203|-8.7616|116.2738||m
LOS|Murtala Muhammed^|Lagos|NG|28|6.5747|3.3213|4200|l
LPA|Gran Canaria~|Las Palmas de Gran Canaria|ES|241|27.9315|-15.3856|3100|l
LPB|El Alto^|La Paz|BO|107|-16.5133|-68.1923|3100|m
LPF|Liupanshui Yuezhao~|Liupanshui|CN|221|26.6059|104.9714||m
LPI|Linkoping City~|Linköping|SE|299|58.4063|15.6802||m
LPK|Lipetsk~|Lipetsk|RU|286|52.7034|39.5382||m
LPL|Liverpool John Lennon~|Liverpool|GB|280|53.3336|-2.8498||l
LPM|Lamap~|Lamap|VU|322|-16.454|167.823||s
LPP|Lappeenranta~|Lappeenranta|FI|271|61.0441|28.1552||m
LPQ|Luang Prabang^|Luang Prabang|LA|233|19.8971|102.1637||m
LPT|Lampang~|Lampang|TH|174|18.2742|99.5072||m
LPX|Liepaya~|Liepāja|LV|291|56.5167|21.1||m
LPY|Loudes~|Le Puy-en-Velay|FR|288|45.0833|3.7667||m
LQM|Puerto Leguizamo~|Puerto Leguízamo|CO|68|-0.1823|-74.7708||s
LRD|Laredo^|Laredo|US|76|27.5437|-99.4551||m
LRE|Longreach~|Longreach|AU|249|-23.432|144.2775||m
LRH|Laleu~|La Rochelle|FR|288|46.1806|-1.1858||m
LRM|La Romana~|La Romana|DO|144|18.4507|-68.9118||m
LRR|Lar~|Lār|IR|227|27.6697|54.3828||m
LRS|Leros~|Léros Island|GR|259|37.1849|26.8003||s
LRT|Lann Bihoue~|Lorient|FR|288|47.7616|-3.4449||m
LRU|Las Cruces Municipal~|Las Cruces|US|82|32.2908|-106.9217||m
LRV|Los Roques~|Gran Roque Island|VE|73|11.95|-66.67||s
LSA|Losuia~|Losuia|PG|342|-8.5058|151.081||s
LSC|La Florida~|La Serena|CL|143|-29.9173|-71.2037||m
LSE|La Crosse Regional~|La Crosse|US|76|43.8752|-91.2643||m
LSH|Lashio~|Lashio|MM|236|22.9779|97.7522||m
LSI|Sumburgh~|Shetland Islands|GB|280|59.8779|-1.2871||m
LSP|Josefa Camejo~|Punto Fijo|VE|73|11.7772|-70.1496||m
LSR|Alas Leuser~|Kutacane|ID|190|3.392|97.864||m
LST|Launceston~|Launceston|AU|252|-41.5435|147.2053||m
LSW|Malikus Saleh~|Lhokseumawe|ID|190|5.2267|96.9503||s
LSY|Lismore~|Lismore|AU|257|-28.8367|153.2634||m
LTI|Altai~|Altai|MN|231|46.3762|96.221||m
LTK|Bassel al-Assad^|Latakia|SY|180|35.4074|35.944||m
LTM|Lethem~|Lethem|GY|97|3.3717|-59.79||m
LTN|London Luton~|London|GB|280|51.8746|-0.3684||l
LTO|Loreto~|Loreto|MX|115|25.9833|-111.35||m
LTU|Latur~|Latur|IN|197|18.4096|76.4663||m
LTX|Cotopaxi^|Latacunga|EC|96|-0.9068|-78.6158||m
LUA|Tenzing-Hillary~|Lukla|NP|196|27.6876|86.7318||s
LUD|Luderitz~|Lüderitz|NA|49|-26.6864|15.2439||m
LUG|Lugano~|Lugano|CH|306|46.0024|8.9098||m
LUK|Cincinnati Municipal Lunken~|Cincinnati|US|126|39.103|-84.4269||m
LUM|Dehong Mangshi~|Mangshi|CN|221|24.4053|98.5319||m
LUN|Kenneth Kaunda^|Lusaka|ZM|33|-15.3308|28.4526|3500|l
LUP|Kalaupapa~|Kalaupapa|US|329|21.2111|-156.9744||s
LUQ|D. Cesar Raul Ojeda~|San Luis|AR|54|-33.2744|-66.3586||m
LUR|Cape Lisburne~||US|51|68.8758|-166.1069||m
LUV|Langgur~|Langgur|ID|191|-5.6616|132.7315||m
LUX|Luxembourg~|Luxembourg|LU|281|49.6266|6.2115|3500|l
LUZ|Lublin~|Lublin|PL|304|51.2401|22.7135||m
LVI|Harry Mwaanga Nkumbula^|Livingstone|ZM|33|-17.8206|25.8222||m
LVO|Laverton~|Laverton|AU|256|-28.6144|122.4231||s
LWB|Greenbrier Valley~|Lewisburg|US|126|37.8597|-80.3986||m
LWN|Shirak~|Gyumri|AM|238|40.7503|43.8593||m
LWO|Lviv^|Lviv|UA|277|49.8126|23.9561||l
LWS|Lewiston-Nez Perce County Regional~|Lewiston|US|109|46.3747|-117.0144||m
LWT|Lewistown Municipal~|Lewistown|US|82|47.0511|-109.4711||m
LWY|Lawas~|Lawas|MY|199|4.8466|115.407||s
LXA|Lhasa Gonggar~|Lhasa|CN|221|29.2981|90.9123||m
LXG|Luang Namtha~|Luang Namtha|LA|233|20.967|101.4||s
LXR|Luxor^|Luxor|EG|12|25.6749|32.6997||m
LXS|Limnos~|Lemnos|GR|259|39.9239|25.2334||s
LYA|Luoyang Beijiao~|Luoyang|CN|221|34.7364|112.3854||m
LYC|Lycksele~|Lycksele|SE|299|64.5507|18.7097||m
LYG|Lianyungang Huaguoshan^|Lianyungang|CN|221|34.4131|119.1772||m
LYH|Preston-Glenn Field|Lynchburg|US|126|37.3269|-79.2011||m
LYI|Linyi Qiyang~|Linyi|CN|221|35.0475|118.4071||m
LYP|Faisalabad~|Faisalabad|PK|195|31.363|72.9876||m
LYR|Svalbard~|Longyearbyen|SJ|163|78.246|15.4672||m
LYS|Lyon Saint-Exupery~|Lyon|FR|288|45.7288|5.0901|3600|l
LZC|Lazaro Cardenas~|Ciudad Lázaro Cárdenas|MX|119|18|-102.2167||m
LZG|Langzhong Gucheng~|Langzhong|CN|221|31.5037|106.0353||m
LZH|Liuzhou~|Liuzhou|CN|221|24.2062|109.3984||m
LZN|Matsu Nangan~|Nangan|TW|224|26.1594|119.9583||m
LZO|Luzhou Yunlong~|Yunlong|CN|221|29.03|105.47||m
LZY|Nyingchi Mainling~|Nyingchi Prefecture|CN|221|29.3091|94.3359||m
MAA|Chennai^|Chennai|IN|197|12.9901|80.1687|3400|l
MAB|Maraba~|Marabá|BR|64|-5.3686|-49.1381||m
MAD|Madrid-Barajas~|Madrid|ES|282|40.4937|-3.5606|6000|l
MAF|Midland^|Midland|US|76|31.9371|-102.2082||m
MAG|Madang~|Madang|PG|342|-5.2109|145.7878||m
MAH|Menorca~|Minorca|ES|282|39.8617|4.2185||l
MAJ|Amata Kabua^|Majuro|MH|333|7.0648|171.272||m
MAK|Malakal~|Malakal|SS|23|9.5556|31.6444||m
MAM|Matamoros~|Heroica Matamoros|MX|114|25.7703|-97.5236||m
MAN|Manchester~|Manchester|GB|280|53.3472|-2.2839|4000|l
MAO|Manaus^ – Eduardo Gomes|Manaus|BR|111|-3.0386|-60.0497||l
MAQ|Mae Sot~|Mae Sot|TH|174|16.7014|98.5435||m
MAR|La Chinita^|Maracaibo|VE|73|10.5556|-71.7235||m
MAS|Momote~|Manus Island|PG|342|-2.0567|147.4244||m
MAU|Maupiti~|Maupiti|PF|345|-16.4274|-152.2424||m
MAZ|Eugenio M. De Hostos~|Mayagüez|PR|135|18.2578|-67.1489||m
MBA|Moi^|Mombasa|KE|40|-4.0263|39.599|3200|l
MBD|Mafikeng~|Mmabatho|ZA|22|-25.7984|25.548|3400|m
MBE|Monbetsu~|Mombetsu|JP|229|44.3039|143.404||m
MBI|Songwe~|Mbeya|TZ|16|-8.9166|33.4589||m
MBJ|Sangster^|Montego Bay|JM|104|18.4985|-77.9166||m
MBL|Blacker~|Manistee|US|83|44.2739|-86.2533||s
MBS|MBS^|Saginaw|US|83|43.5345|-84.0784||m
MBT|Masbate~|Masbate|PH|204|12.3694|123.6295||m
MBW|Moorabbin~|Melbourne|AU|255|-37.9758|145.1022||m
MCE|Merced Municipal~|Merced|US|109|37.2847|-120.5128||m
MCG|McGrath~|McGrath|US|51|62.9507|-155.6019||m
MCI|Kansas City^|Kansas City|US|76|39.3021|-94.7132|3900|l
MCK|Mc Cook~|McCook|US|76|40.2067|-100.5905||m
MCN|Middle Georgia Regional~|Macon|US|126|32.6893|-83.6498||m
MCO|Orlando^|Orlando|US|126|28.4309|-81.3068|4300|l
MCP|Macapa^|Macapá|BR|64|0.0499|-51.0684||m
MCT|Muscat^|Muscat|OM|205|23.6002|58.2799|3900|l
MCV|Mcarthur River~|Here’s Your Chance Mine|AU|251|-16.4425|136.084||s
MCW|Mason City~|Mason City|US|76|43.1569|-93.3294||m
MCX|Makhachkala~|Makhachkala|RU|286|42.8209|47.6561||m
MCY|Sunshine Coast~|Sunshine Coast|AU|249|-26.5932|153.0831||m
MCZ|Maceio-Zumbi dos Palmares^|Maceió|BR|64|-9.514|-35.7921||m
MDC|Sam Ratulangi^|Manado|ID|203|1.5435|124.922||m
MDE|Jose Maria Cordova^|Medellín|CO|68|6.1648|-75.4231|3300|l
MDG|Mudanjiang Hailang^|Mudanjiang|CN|221|44.5241|129.569||m
MDI|Makurdi~|Makurdi|NG|28|7.7039|8.6139||m
MDK|Mbandaka~|Mbandaka|CD|27|0.0225|18.2886||m
MDL|Mandalay^|Mandalay|MM|236|21.701|95.9778|3700|l
MDQ|Astor Piazzolla^|Mar del Plata|AR|54|-37.9347|-57.5722||m
MDT|Harrisburg^|Harrisburg|US|126|40.196|-76.7561||m
MDU|Mendi~|Mendi|PG|342|-6.1477|143.657||m
MDW|Chicago Midway^|Chicago|US|76|41.7858|-87.7519||l
MDZ|El Plumerillo^|Mendoza|AR|54|-32.8279|-68.7989||m
MEA|Macae~|Macaé|BR|145|-22.3418|-41.764||m
MEB|Essendon~|Melbourne|AU|257|-37.7304|144.9008||m
MEC|Manta~|Manta|EC|96|-0.953|-80.684||m
MED|Prince Mohammad Bin Abdulaziz^|Madinah|SA|217|24.5562|39.7027|3800|l
MEE|Mare~|La Roche|NC|338|-21.4823|168.0361||m
MEG|Malanje~|Malanje|AO|31|-9.5264|16.319||m
MEH|Mehamn~|Mehamn|NO|287|71.0333|27.8333||m
MEI|Key Field|Meridian|US|76|32.3372|-88.7492||m
MEL|Melbourne~|Melbourne|AU|255|-37.6695|144.838|3400|l
MEM|Memphis^|Memphis|US|76|35.0409|-89.9715|3900|l
MEQ|Cut Nyak Dhien~|Meulaboh|ID|190|4.0406|96.2535||m
MEU|Monte Dourado~|Monte Dourado|BR|64|-0.8833|-52.6||m
MEX|Mexico City^|Mexico City|MX|119|19.4362|-99.0722|3700|l
MFA|Mafia Island~|Mafia Island|TZ|16|-7.9176|39.6686||s
MFE|McAllen^|McAllen|US|76|26.1813|-98.2398||m
MFK|Matsu Beigan~|Mazucun|TW|224|26.224|120.0005||m
MFM|Macau^|Macau|MO|201|22.1486|113.5915|3200|l
MFR|Rogue Valley International-Medford~|Medford|US|109|42.369|-122.8731||m
MFU|Mfuwe~|Mfuwe|ZM|33|-13.2667|31.9333||m
MGA|Augusto C Sandino^|Managua|NI|110|12.1448|-86.1713||m
MGB|Mount Gambier~|Mount Gambier|AU|248|-37.7441|140.7827||m
MGF|Regional De Maringa|Maringá|BR|145|-23.4794|-52.0122||m
MGH|Margate~|Margate|ZA|22|-30.8583|30.3445||m
MGM|Montgomery Regional~|Montgomery|US|76|32.305|-86.3903||m
MGQ|Aden Adde^|Mogadishu|SO|38|2.014|45.304||m
MGT|Milingimbi~|Millingimbi Island|AU|251|-12.0937|134.8935||s
MGW|Morgantown~|Morgantown|US|126|39.6428|-79.9158||m
MGZ|Myeik~|Myeik|MM|236|12.4398|98.6214||m
MHC|Mocopulli~|Castro|CL|143|-42.3461|-73.7139||s
MHD|Mashhad^|Mashhad|IR|227|36.2346|59.6402|3500|l
MHG|Mannheim City~|Mannheim|DE|261|49.4766|8.5211||m
MHH|Marsh Harbour^|Marsh Harbour|BS|125|26.5134|-77.0771||m
MHK|Manhattan Regional~|Manhattan|US|76|39.1422|-96.6689||m
MHM|Malaita Manaoba Island Baenalu~|Manaoba Island|SB|327|-8.3255|160.8012||m
MHQ|Mariehamn~|Mariehamn|AX|284|60.1233|19.8967||m
MHR|Mather~|Sacramento|US|109|38.5539|-121.298||m
MHT|Manchester Boston Regional~|Manchester|US|126|42.9279|-71.4384||m
MHU|Mount Hotham|Mount Hotham|AU|255|-37.0481|147.335||m
MIA|Miami^|Miami|US|126|25.794|-80.2922|4000|l
MID|Manuel Crescencio Rejon^|Mérida|MX|117|20.9301|-89.6465|3200|l
MIG|Mianyang Nanjiao~|Mianyang|CN|221|31.4276|104.7471||m
MII|Frank Miloye Milenkovich State~|Marília|BR|145|-22.2|-49.9333||m
MIM|Merimbula~|Merimbula|AU|257|-36.91|149.902||m
MIR|Habib Bourguiba^|Monastir|TN|48|35.7611|10.7532||m
MIS|Misima Island~|Misima Island|PG|342|-10.6892|152.838||s
MIU|Maiduguri^|Maiduguri|NG|28|11.8555|13.0829||m
MJD|Mohenjo Daro~|Moenjodaro|PK|195|27.3364|68.1417||m
MJF|Kjaerstad~|Mosjøen|NO|287|65.7844|13.2183||m
MJI|Mitiga^|Tripoli|LY|47|32.8918|13.2876|3200|l
MJK|Shark Bay~|Monkey Mia|AU|256|-25.8882|113.577||m
MJM|Mbuji Mayi~|Mbuji-Mayi|CD|32|-6.1212|23.569||m
MJN|Amborovy~|Mahajanga|MG|307|-15.6658|46.3531||m
MJT|Mytilene^|Mytilene|GR|259|39.0658|26.592||m
MJZ|Mirnyj~|Mirny|RU|235|62.5333|114.0333||m
MKE|Milwaukee Mitchell^|Milwaukee|US|76|42.9452|-87.8985|3100|l
MKG|Muskegon~|Muskegon|US|83|43.1706|-86.2375||m
MKK|Molokai~|Ho‘olehua|US|329|21.1552|-157.0929||m
MKL|McKellar–Sipes Regional~|Jackson|US|76|35.6014|-88.9153||m
MKM|Mukah~|Mukah|MY|199|2.9069|112.0797||m
MKP|Makemo~|Makemo|PF|345|-16.5879|-143.6544||m
MKQ|Mopah~|Merauke|ID|191|-8.5198|140.4189||m
MKR|Meekatharra~|Meekatharra|AU|256|-26.6111|118.546||m
MKU|Makokou~|Makokou|GA|29|0.5792|12.8909||m
MKW|Rendani~|Manokwari|ID|191|-0.8931|134.0528||m
MKY|Mackay~|Mackay|AU|249|-21.1763|149.1818||m
MLA|Malta^|Valletta|MT|283|35.8407|14.4835|3800|l
MLB|Orlando Melbourne^|Melbourne|US|126|28.102|-80.6454||m
MLE|Velana^|Male|MV|312|4.1972|73.531|3300|l
MLG|Abdul Rachman Saleh~|Malang|ID|190|-7.9266|112.7145||m
MLI|Quad City^|Moline|US|76|41.4539|-90.5061||m
MLL|Marshall Don Hunter Sr.~|Marshall|US|51|61.8642|-162.0262||m
MLM|Morelia^|Morelia|MX|119|19.8435|-101.0269||m
MLN|Melilla~|Melilla|ES|282|35.2771|-2.9575||m
MLO|Milos~|Milos Island|GR|259|36.6961|24.475||s
MLS|Miles City~|Miles City|US|82|46.4306|-105.8806||m
MLU|Monroe Regional~|Monroe|US|76|32.5118|-92.0437||m
MLW|Spriggs Payne~|Monrovia|LR|39|6.2894|-10.7583||m
MLX|Malatya~|Malatya|TR|273|38.4353|38.091||m
MLY|Manley Hot Springs~|Manley Hot Springs|US|51|64.9967|-150.6431||s
MMB|Memanbetsu~|Ozora|JP|229|43.8811|144.16||m
MMD|Minamidaito~|Minamidaitō Son|JP|229|25.8464|131.2637||m
MME|Teesside^|Durham|GB|280|54.5122|-1.434||m
MMG|Mount Magnet~|Mount Magnet|AU|256|-28.1164|117.843||m
MMH|Mammoth Lakes~|Mammoth Lakes|US|109|37.624|-118.8385||s
MMJ|Matsumoto~|Matsumoto|JP|229|36.1668|137.9225||m
MMK|Murmansk~|Murmansk|RU|286|68.7851|32.7592||m
MMO|Vila Do Maio~|Vila do Maio|CV|242|15.1559|-23.2137||m
MMU|Morristown Municipal~|Morristown|US|126|40.7952|-74.4211||m
MMX|Malmo~|Malmö|SE|299|55.5347|13.3717||l
MMY|Miyako~|Miyako Island|JP|229|24.7792|125.2978||m
MNG|Maningrida~|Maningrida|AU|251|-12.0549|134.2323||m
MNI|John A. Osborne~|Montserrat|MS|124|16.7914|-62.1933||m
MNJ|Mananjary~|Mananjary|MG|307|-21.2071|48.3568||m
MNL|Ninoy Aquino^|Manila|PH|204|14.5098|121.0128|3500|l
MNU|Mawlamyine~|Mawlamyine|MM|236|16.4447|97.6607||s
MNX|Manicore~|Manicoré|BR|111|-5.8167|-61.2833||m
MOB|Mobile Regional~|Mobile|US|76|30.6925|-88.2452||m
MOC|Montes Claros~|Montes Claros|BR|145|-16.7078|-43.8172||m
MOF|Frans Xavier Seda~|Maumere|ID|203|-8.6377|122.2383||s
MOG|Mong Hsat~|Möng Hsat|MM|236|20.5187|99.257||m
MOL|Molde~, Aro|Molde|NO|287|62.7457|7.261||m
MOQ|Morondava~|Morondava|MG|307|-20.2836|44.3183||m
MOT|Minot^|Minot|US|76|48.2563|-101.2915||m
MOU|Mountain Village~|Mountain Village|US|51|62.0948|-163.6825||s
MOV|Moranbah~|Moranbah|AU|249|-22.0606|148.0744||m
MOZ|Temae~|Moorea|PF|345|-17.4904|-149.7641||m
MPA|Mpacha~|Katima Mulilo|NA|49|-17.6345|24.1766||m
MPH|Boracay~|Caticlan|PH|204|11.9253|121.9521||m
MPL|Montpellier Mediterranee~|Montpellier|FR|288|43.5782|3.9678||l
MPM|Maputo^|Maputo|MZ|35|-25.9104|32.5789|3400|l
MPN|Mount Pleasant~|Mount Pleasant|FK|247|-51.8167|-58.45||m
MPW|Mariupol^|Mariupol|UA|276|47.0761|37.4496||m
MQC|Miquelon~|Miquelon|PM|120|47.0955|-56.3802||m
MQF|Magnitogorsk~|Magnitogorsk|RU|237|53.3931|58.7557||m
MQJ|Moma~|Khonuu|RU|223|66.4558|143.2531||m
MQL|Mildura~|Mildura|AU|255|-34.2308|142.0845||m
MQM|Mardin~|Mardin|TR|273|37.2233|40.6317||m
MQN|Mo i Rana~|Mo i Rana|NO|287|66.3646|14.3027||m
MQP|Kruger Mpumalanga^|Mbombela|ZA|22|-25.3849|31.0981||m
MQQ|Moundou~|Moundou|TD|41|8.625|16.0733||m
MQS|Mustique~|Mustique|VC|152|12.8883|-61.1819||m
MQT|Sawyer^|Marquette|US|83|46.3536|-87.3953||m
MQX|Alula Aba Nega~|Mek'ele|ET|2|13.4683|39.5264||m
MRA|Misurata~|Misratah|LY|47|32.3253|15.061||s
MRE|Mara Serena~|Maasai Mara Game Reserve|KE|40|-1.4061|35.0081||m
MRI|Merrill Field|Anchorage|US|51|61.2122|-149.842||m
MRS|Marseille Provence~|Marseille|FR|288|43.4382|5.2129|3300|l
MRU|Sir Seewoosagur Ramgoolam^|Republic of Mauritius|MU|313|-20.4302|57.6836|3200|l
MRV|Mineralnye Vody~|Mineralnye Vody|RU|286|44.2251|43.0819|3500|l
MRX|Mahshahr~|Bandar-e Māhshahr|IR|227|30.5538|49.1494||m
MRY|Monterey Regional~|Monterey|US|109|36.5873|-121.8508||m
MRZ|Moree~|Moree|AU|257|-29.4963|149.8502||m
MSA|Muskrat Dam~|Muskrat Dam|CA|161|53.4414|-91.7628||m
MSJ|Misawa~|Misawa|JP|229|40.7032|141.368||m
MSL|Northwest Alabama Regional~|Muscle Shoals|US|76|34.7486|-87.6161||m
MSN|Dane County Regional~|Madison|US|76|43.1364|-89.3465||m
MSO|Missoula Montana~|Missoula|US|82|46.919|-114.0832||m
MSP|Minneapolis-St. Paul^|Minneapolis|US|76|44.8796|-93.2194|3600|l
MSQ|Minsk National~|Minsk|BY|285|53.8875|28.0415|3600|l
MSR|Mus~|Muş|TR|273|38.7478|41.6612||m
MSS|Massena^|Massena|US|126|44.9378|-74.8467||m
MST|Maastricht Aachen~|Maastricht|NL|258|50.9156|5.7688||m
MSU|Moshoeshoe^|Maseru|LS|36|-29.4556|27.5545||m
MSY|Louis Armstrong New Orleans^|New Orleans|US|76|29.9973|-90.263|3400|l
MSZ|Yuri Gagarin~|Mossamedes|AO|31|-15.2583|12.1509||m
MTJ|Montrose Regional~|Montrose|US|82|38.5117|-107.8905|3100|m
MTP|Sky Portal~|Montauk|US|126|41.0744|-71.9236||s
MTR|Los Garzones^|Montería|CO|68|8.825|-75.8239||m
MTT|Minatitlan~|Minatitlán|MX|119|18.1034|-94.5807||m
MTY|Monterrey^|Monterrey|MX|122|25.777|-100.104|3100|l
MUA|Munda~|Munda|SB|327|-8.3279|157.2697||m
MUB|Maun~|Maun|BW|20|-19.9708|23.4306||m
MUC|Munich^|Munich|DE|261|48.3538|11.7861|4500|l
MUE|Waimea–Kohala~|Waimea|US|329|20.0013|-155.668||m
MUH|Marsa Matruh^|Marsá Maţrūḩ|EG|12|31.3251|27.2217||m
MUN|Jose Tadeo Monagas^|Maturín|VE|73|9.7494|-63.1569||m
MUR|Marudi~|Marudi|MY|199|4.1833|114.3167||m
MUX|Multan~|Multan|PK|195|30.1995|71.415||m
MUZ|Musoma~|Musoma|TZ|16|-1.4973|33.8025||s
MVB|M'Vengue El Hadj Omar Bongo Ondimba Intl~|Franceville|GA|29|-1.65|13.4333||m
MVD|Carrasco^|Montevideo|UY|123|-34.8354|-56.0259|3200|l
MVF|Dixsept Rosado~|Mossoró|BR|64|-5.2019|-37.3643||m
MVP|Mitu~|Mitú|CO|68|1.2537|-70.2339||m
MVQ|Mogilev~|Mahilyow|BY|285|53.9575|30.0964||m
MVR|Salak~|Maroua|CM|18|10.4522|14.2564||m
MVT|Mataiva~|Mataiva|PF|345|-14.8723|-148.7138||m
MVY|Martha's Vineyard~|Martha's Vineyard Island|US|126|41.3921|-70.6141||l
MWA|Veterans~ of Southern Illinois|Marion|US|76|37.7519|-89.0164||m
MWX|Muan^|Muan|KR|220|34.9914|126.3828||l
MWZ|Mwanza^|Mwanza|TZ|16|-2.4445|32.9327||m
MXH|Moro~|Moro|PG|342|-6.3633|143.238||s
MXL|Mexicali~|Mexicali|MX|156|32.6282|-115.2482||m
MXP|Milano Malpensa~|Milan|IT|292|45.6306|8.7281|3800|l
MXV|Murun~|Mörön|MN|231|49.6632|100.0953||m
MXX|Mora–Siljan~|Mora|SE|299|60.9581|14.5045||m
MXZ|Mei Xian~|Meizhou|CN|221|24.2668|116.1045||s
MYA|Moruya~|Moruya|AU|257|-35.9025|150.1472||m
MYD|Malindi~|Malindi|KE|40|-3.2308|40.1005||m
MYE|Miyake Jima~|Miyake Jima|JP|229|34.0694|139.5625||m
MYG|Mayaguana~|Mayaguana|BS|125|22.3767|-73.0183||m
MYI|Murray Island~|Murray Island|AU|253|-9.9167|144.055||s
MYJ|Matsuyama~|Matsuyama|JP|229|33.8291|132.7041||m
MYL|McCall Municipal|McCall|US|69|44.8897|-116.1015||m
MYP|Mary~|Mary|TM|169|37.6203|61.8976||m
MYQ|Mysore~|Mysuru|IN|197|12.3072|76.6497||s
MYR|Myrtle Beach^|Myrtle Beach|US|126|33.6827|-78.9229||m
MYT|Myitkyina~|Myitkyina|MM|236|25.3843|97.3569||m
MYU|Ellis Field|Mekoryuk|US|51|60.3728|-166.2681||m
MYW|Mtwara~|Mtwara|TZ|16|-10.3391|40.1818||m
MYY|Miri~|Miri|MY|199|4.3253|113.9831||m
MZG|Penghu~|Penghu County|TW|224|23.5605|119.6295||m
MZH|Merzifon~|Amasya|TR|273|40.8293|35.522||s
MZI|Mopti~|Mopti|ML|5|14.5083|-4.085||m
MZL|La Nubia~|Manizales|CO|68|5.029|-75.4688||m
MZO|Sierra Maestra~|Manzanillo|CU|99|20.2882|-77.0893||m
MZR|Mazar-I-Sharif~|Mazār-e Sharīf|AF|193|36.7092|67.2085||m
MZT|Mazatlan^|Mazatlán|MX|115|23.1613|-106.265||l
MZV|Mulu~|Gunung Mulu National Park|MY|199|4.0483|114.805||m
NAA|Narrabri~|Narrabri|AU|257|-30.3183|149.8291||m
NAG|Dr. Babasaheb Ambedkar^|Nagpur|IN|197|21.0974|79.043||m
NAH|Naha~|Tahuna|ID|203|3.6832|125.528||m
NAJ|Nakhichevan~|Naxçıvan|AZ|173|39.1903|45.4589||m
NAL|Nalchik~|Nalchik|RU|286|43.5129|43.6365||m
NAM|Namlea~|Namlea|ID|191|-3.2356|127.1||m
NAN|Nadi^|Nadi|FJ|323|-17.7642|177.4403||m
NAO|Nanchong~|Nanchong|CN|221|30.754|106.062||s
NAP|Naples^|Naples|IT|292|40.886|14.2907||l
NAQ|Qaanaaq~|Qaanaaq|GL|154|77.4895|-69.383||s
NAS|Lynden Pindling^|Nassau|BS|125|25.0395|-77.4656|3200|l
NAT|Natal^|Natal|BR|64|-5.7698|-35.3666||m
NAU|Napuka Island~|Napuka Atoll|PF|345|-14.1768|-141.267||s
NAV|Nevsehir~|Nevşehir|TR|273|38.7719|34.5346||s
NAW|Narathiwat~|Narathiwat|TH|174|6.5167|101.75||m
NBC|Begishevo~|Nizhnekamsk|RU|286|55.5658|52.1016||m
NBE|Enfidha - Hammamet^|Enfidha|TN|48|36.0833|10.4387||m
NBJ|Dr. Antonio Agostinho Neto^|Luanda|AO|31|-9.0468|13.5072|4000|l
NBO|Jomo Kenyatta^|Nairobi|KE|40|-1.3167|36.9314|3600|l
NBS|Changbaishan~|Baishan|CN|221|42.0669|127.6022||m
NBX|Nabire~|Nabire|ID|191|-3.3682|135.496||m
NCA|North Caicos~|North Caicos Island|TC|92|21.9175|-71.9395||m
NCE|Nice Cote D'Azur~|Nice|FR|288|43.6581|7.2155|3200|l
NCL|Newcastle^|Newcastle upon Tyne|GB|280|55.0379|-1.6898||l
NCN|New Chenega~|Chenega|US|51|60.0783|-147.9977||s
NCU|Nukus~|Nukus|UZ|225|42.4892|59.6227||m
NCY|Annecy-Meythet~|Annecy|FR|288|45.9306|6.1008||m
NDB|Nouadhibou~|Nouadhibou|MR|43|20.9342|-17.0283||m
NDC|Shri Guru Gobind Singh Ji~, Nanded|Nanded|IN|197|19.1833|77.3167||m
NDG|Qiqihar Sanjiazi~|Qiqihar|CN|221|47.2396|123.9185||m
NDJ|N'Djamena^|N'Djamena|TD|41|12.1337|15.034||l
NDR|Nador El Aroui^|Nador|MA|13|34.9929|-3.0262||m
NDU|Rundu~|Rundu|NA|49|-17.9558|19.7235||m
NEC|Necochea~|Necochea|AR|54|-38.4898|-58.8139||m
NER|Chulman Neryungri~|Chul’man|RU|235|56.9139|124.9135||m
NEV|Vance W. Amory^|Charlestown|KN|149|17.205|-62.5925||m
NFG|Nefteyugansk~|Nefteyugansk|RU|237|61.1083|72.65||m
NGB|Ningbo Lishe^|Ningbo|CN|221|29.8267|121.462|3200|l
NGE|Ngaoundere~|Ngaoundéré|CM|18|7.3591|13.5619||m
NGK|Nogliki~|Nogliki|RU|218|51.8|143.167||s
NGO|Chubu Centrair^|Nagoya|JP|229|34.8584|136.8055|3300|l
NGQ|Ngari Kunsha~|Gar|CN|221|32.1038|80.0543||m
NGS|Nagasaki~|Nagasaki|JP|229|32.9144|129.9226||m
NHV|Nuku Hiva~|Nuku Hiva Island|PF|334|-8.7952|-140.2222||m
NIB|Nikolai~|Nikolai|US|51|63.0185|-154.3585||s
NIM|Diori Hamani^|Niamey|NE|42|13.4824|2.187|3500|l
NIU|Niau~|Niau|PF|345|-16.122|-146.3732||s
NJC|Nizhnevartovsk~|Nizhnevartovsk|RU|237|60.9476|76.4914||m
NJF|Al-Najaf^|Najaf|IQ|171|31.9899|44.4043||m
NKC|Nouakchott–Oumtounsy^|Nouakchott|MR|43|18.2984|-15.9739|3500|l
NKG|Nanjing Lukou^|Nanjing|CN|221|31.732|118.8631|4100|l
NKM|Nagoya~|Nagoya|JP|229|35.2539|136.9196||m
NKT|Sirnak~|Cizre|TR|273|37.3633|42.0597||m
NLA|Simon Mwansa Kapwepwe^|Ndola|ZM|33|-12.9975|28.6657||m
NLD|Quetzalcoatl^|Nuevo Laredo|MX|114|27.4438|-99.5704||m
NLF|Darnley Island~|Darnley Island|AU|249|-9.5845|143.7869||s
NLG|Nelson Lagoon~|Nelson Lagoon|US|51|56.0014|-161.1525||s
NLH|Ninglang Luguhu~|Ninglang Yi Autonomous County|CN|221|27.5426|100.7593||m
NLI|Nikolayevsk-na-Amure~|Nikolayevsk-on-Amure|RU|234|53.1542|140.6511||m
NLK|Norfolk Island~|Norfolk Island|NF|337|-29.0425|167.9394||m
NLT|Xinyuan Nalati~|Xinyuan|CN|232|43.4322|83.3822||m
NLU|Felipe Ángeles^|Mexico City|MX|119|19.7446|-99.0152|4400|l
NLV|Nikolaev~|Mykolayiv|UA|277|47.05|31.9167||m
NMA|Namangan~|Namangan|UZ|225|40.9846|71.5567||s
NME|Nightmute~|Nightmute|US|51|60.471|-164.7008||s
NMF|Maafaru^|Maafaru Island|MV|312|5.8169|73.4673||m
NMI|Navi Mumbai^|Mumbai|IN|197|18.9919|73.0617|4000|l
NNB|Santa Ana~|Santa Ana Island|SB|327|-10.848|162.4541||s
NNG|Nanning Wuxu^|Nanning|CN|221|22.6079|108.1725||l
NNM|Naryan-Mar~|Nar'yan-Mar|RU|286|67.64|53.1219||m
NNT|Nan~|Nan|TH|174|18.8|100.7833||m
NNY|Nanyang Jiangying~|Nanyang|CN|221|32.9837|112.6131||s
NOB|Nosara Beach~|Nosara|CR|78|9.9764|-85.6531||m
NOC|Ireland West~ Knock|Knock|IE|268|53.914|-8.8105||m
NOJ|Noyabrsk~|Noyabrsk|RU|237|63.1839|75.269||m
NOP|Sinop~|Sinop|TR|273|42.0175|35.0689||m
NOS|Fascene~|Nosy Be|MG|307|-13.3111|48.3139||m
NOU|Tontouta~|Nouméa|NC|338|-22.0164|166.2161||m
NOV|Albano Machado (Huambo)~|Huambo|AO|31|-12.8056|15.7572||m
NOZ|Novokuznetsk~|Spichenkovo|RU|207|53.812|86.8784||m
NPE|Hawkes Bay~|Napier|NZ|317|-39.4667|176.8723||m
NPL|New Plymouth~|New Plymouth|NZ|317|-39.0101|174.1793||m
NPO|Nangapinoh~|Nangah Pinoh|ID|212|-0.3489|111.7475||m
NPT|Newport State~|Newport|US|126|41.5308|-71.2825||s
NQN|Presidente Peron^|Neuquén|AR|54|-38.949|-68.1557||m
NQU|Nuqui~|Nuquí|CO|68|5.6951|-77.2793||s
NQY|Cornwall~ Newquay|Newquay|GB|280|50.4374|-4.9979||m
NQZ|Nursultan Nazarbayev^|Astana|KZ|165|51.0222|71.4671|3300|l
NRA|Narrandera~|Narrandera|AU|257|-34.7056|146.5117||m
NRK|Norrkoping~|Norrköping|SE|299|58.5859|16.2507||m
NRN|Weeze~|Düsseldorf|DE|261|51.5993|6.1502||m
NRR|Jose Aponte de la Torre~|Ceiba|PR|135|18.25|-65.6389||m
NRT|Narita^|Tokyo|JP|229|35.773|140.3855|4900|l
NSH|Now Shahr~|Nowshahr|IR|227|36.6636|51.4652||m
NSI|Yaounde Nsimalen~|Yaoundé|CM|18|3.7226|11.5533||m
NSK|Noril'sk~|Alykel|RU|198|69.3087|87.3278||m
NSN|Nelson~|Nelson|NZ|317|-41.2991|173.2242||m
NST|Nakhon Si Thammarat^|Nakhon Si Thammarat|TH|174|8.54|99.9404||m
NTE|Nantes Atlantique~|Nantes|FR|288|47.1532|-1.6107||l
NTG|Nantong Xingdong~|Nantong|CN|221|32.0729|120.9756||m
NTL|Newcastle~|Newcastle|AU|257|-32.796|151.835||m
NTN|Normanton~|Normanton|AU|249|-17.6854|141.0731||m
NTQ|Noto~|Wajima|JP|229|37.2947|136.9568||m
NTX|Natuna Ranai~|Ranai|ID|190|3.9087|108.3875||m
NUE|Nuremberg~|Nuremberg|DE|261|49.4987|11.0776||l
NUI|Nuiqsut~|Nuiqsut|US|51|70.2097|-151.0056||m
NUL|Nulato~|Nulato|US|51|64.7278|-158.0767||s
NUM|Neom Bay~|Neom|SA|217|27.925|35.29||m
NUP|Nunapitchuk~|Nunapitchuk|US|51|60.906|-162.4406||s
NUS|Norsup~|Norsup|VU|322|-16.0797|167.401||s
NUX|Novy Urengoy~|Novyy Urengoy|RU|237|66.0734|76.5228||m
NVA|Benito Salas~|Neiva|CO|68|2.9469|-75.2935||m
NVI|Navoi~|Navoiy|UZ|225|40.1173|65.1712||m
NVT|Navegantes^|Navegantes|BR|145|-26.8799|-48.6494||m
NWA|Bandar Es Eslam~|Bandaressalam|KM|310|-12.2987|43.7672||m
NWI|Norwich^|Norwich|GB|280|52.6695|1.2768||m
NYA|Nyagan~|Nyagan|RU|237|62.1105|65.6138||m
NYI|Sunyani~|Sunyani|GH|1|7.3606|-2.3293||m
NYK|Nanyuki~|Nanyuki|KE|40|-0.0624|37.041||m
NYM|Nadym~|Nadym|RU|237|65.4833|72.7167||m
NYO|Stockholm Skavsta~|Stockholm|SE|299|58.7885|16.905||m
NYT|Nay Pyi Taw~|Nay Pyi Taw|MM|236|19.6225|96.2014||m
NYU|Nyaung U~|Nyaung-U|MM|236|21.1753|94.9283||s
NZC|Maria Reiche Neuman~|Nazca|PE|108|-14.8545|-74.9602||m
NZH|Manzhouli Xijiao~|Manzhouli|CN|221|49.5706|117.3316||m
NZL|Zhalantun Chengjisihan~|Zhalantun|CN|221|47.8659|122.7687||m
OAG|Orange~|Orange|AU|257|-33.3816|149.1245||m
OAJ|Albert J Ellis~|Jacksonville|US|126|34.8304|-77.6058||m
OAK|Metropolitan Oakland^|Oakland|US|109|37.7209|-122.2185|3700|l
OAL|Cacoal~|Cacoal|BR|134|-11.4955|-61.4508||s
OAX|Oaxaca^|Oaxaca|MX|119|17.0009|-96.7216||m
OBO|Tokachi-Obihiro~|Obihiro|JP|229|42.732|143.2124||m
OBU|Kobuk/Wien~|Kobuk|US|51|66.9106|-156.8833||s
OCC|Coca~|Puerto Francisco de Orellana|EC|96|-0.4622|-76.986||m
OCJ|Ian Fleming^|Ocho Rios|JM|104|18.4006|-76.9697||m
OCM|Boolgeeda~|Brockman 4 Mine|AU|256|-22.54|117.275||s
ODE|Hans Christian Andersen~|Odense|DK|267|55.4736|10.3288||m
ODN|Long Seridan~|Long Seridan|MY|199|3.967|115.05||s
ODO|Bodaybo~|Bodaybo|RU|189|57.8664|114.2425||s
ODS|Odessa^|Odesa|UA|277|46.4267|30.6765||m
ODY|Oudomxay~|Muang Xay|LA|233|20.682|101.9931||s
OER|Ornskoldsvik~|Örnsköldsvik|SE|299|63.4126|18.9921||m
OGD|Ogden Municipal~|Ogden|US|82|41.1964|-112.0108||m
OGG|Kahului~|Kahului|US|329|20.897|-156.4305||l
OGL|Ogle^|Georgetown|GY|97|6.8077|-58.1052||m
OGN|Yonaguni~||JP|229|24.4659|122.9797||m
OGS|Ogdensburg~|Ogdensburg|US|126|44.6817|-75.4658||m
OGU|Ordu Giresun~|Ordu|TR|273|40.9676|38.0814||m
OGX|Ain Beida~|Ouargla|DZ|3|31.917|5.4152||m
OGZ|Vladikavkaz~|Vladikavkaz|RU|286|43.2|44.6||m
OHD|Ohrid~|Ohrid|MK|297|41.1802|20.7432||m
OHE|Mohe~|Mohe|CN|221|52.9211|122.4206||m
OHO|Okhotsk~|Okhotsk|RU|234|59.4137|143.0644||m
OHS|Sohar~|Sohar|OM|205|24.4642|56.6283||s
OIM|Oshima~|Ō Shima|JP|229|34.7792|139.365||m
OIR|Okushiri~|Okushiri|JP|229|42.072|139.4349||m
OIT|Oita~|Ōita|JP|229|33.4772|131.7324||m
OJU|Tanjung Api~|Ampana|ID|203|-0.8644|121.6231||s
OKA|Naha~|Okinawa|JP|229|26.194|127.6395|3300|l
OKC|OKC Will Rogers^|Oklahoma City|US|76|35.3956|-97.5961||m
OKD|Sapporo Okadama~ (OKD)|Sapporo|JP|229|43.1104|141.382||m
OKE|Okino Erabu~|Okinoerabujima Island|JP|229|27.4317|128.7056||m
OKI|Oki Island~|Oki-gun|JP|229|36.1795|133.3225||m
OKJ|Okayama Momotaro~|Okayama|JP|229|34.7602|133.8528||m
OKL|Gunung Bintang~|Oksibil|ID|191|-4.9081|140.6305||m
OKR|Yorke Island~|Yorke Island|AU|249|-9.7516|143.4056||s
OKY|Oakey~|Oakey|AU|249|-27.4067|151.735||m
OLA|Orland Airbase|Ørland|NO|287|63.7|9.6167||m
OLB|Olbia Costa Smeralda~|Olbia|IT|292|40.9031|9.5148||m
OLF|Wolf Point^|Wolf Point|US|82|48.0947|-105.5664||m
OLG|Olare~|Maasai Mara Game Reserve|KE|40|-1.3244|35.2474||m
OLH|Old Harbor Sea Plane Base|Old Harbor|US|51|57.2042|-153.3||s
OLM|Olympia Regional~|Olympia|US|109|46.9671|-122.8925||m
OLP|Olympic Dam~|Olympic Dam|AU|248|-30.4839|136.8841||s
OLZ|Olyokminsk~|Olyokminsk|RU|235|60.3992|120.4642||m
OMA|Eppley Airfield|Omaha|US|76|41.2996|-95.8997||m
OMD|Oranjemund~|Oranjemund|NA|49|-28.5833|16.45||m
OME|Nome~|Nome|US|51|64.5106|-165.4311||m
OMH|Urmia~|Orūmīyeh|IR|227|37.665|45.0656||m
OMM|Marmul~|Marmūl|OM|205|18.1399|55.1817||s
OMO|Mostar~|Mostar|BA|294|43.2856|17.8467||m
OMR|Oradea~|Oradea|RO|264|47.0275|21.9031||m
OMS|Omsk~|Omsk|RU|209|54.9575|73.3167||m
OND|Andimba Toivo ya Toivo~|Ondangwa|NA|49|-17.8775|15.9523||m
ONG|Mornington~|Mornington Island|AU|249|-16.6626|139.17||s
ONJ|Odate Noshiro~|Ōdate|JP|229|40.1964|140.3738||m
ONQ|Zonguldak~|Zonguldak|TR|273|41.5061|32.0896||m
ONS|Onslow~|Onslow|AU|256|-21.6689|115.112||s
ONT|Ontario^|Los Angeles|US|109|34.056|-117.603|3400|l
ONX|Colon~|Colón|PA|128|9.3606|-79.8674||m
OOK|Toksook Bay~|Toksook Bay|US|51|60.5413|-165.0875||s
OOL|Gold Coast~|Gold Coast|AU|249|-28.1662|153.5131||m
OOM|Snowy Mountains~|Cooma|AU|257|-36.2927|148.9715||m
OPF|Opa-locka Executive~|Miami|US|126|25.9086|-80.2744||m
OPO|Porto~|Porto|PT|278|41.2479|-8.6812|3300|l
OPS|Sinop~|Sinop|BR|71|-11.8786|-55.5816||s
OPU|Balimo~|Balimo|PG|342|-8.05|142.933||m
ORB|Orebro-Bofors~|Örebro|SE|299|59.2258|15.0475||m
ORD|O'Hare^|Chicago|US|76|41.9781|-87.9129|4500|l
ORF|Norfolk^|Norfolk|US|126|36.8986|-76.2063||m
ORH|Worcester Regional~|Worcester|US|126|42.2692|-71.8744||m
ORI|Port Lions Sea Plane Base|Port Lions|US|51|57.8861|-152.8439||s
ORK|Cork~|Cork|IE|268|51.8491|-8.4898||m
ORN|Oran^ Ahmed Ben Bella|Oran|DZ|3|35.6216|-0.6235||m
ORT|Northway~|Northway|US|51|62.9619|-141.9239||m
ORV|Robert (Bob) Curtis Memorial~|Noorvik|US|51|66.8174|-161.0293||s
ORY|Paris Orly~|Paris|FR|288|48.7237|2.3595|4700|l
OSD|Are Ostersund~|Östersund|SE|299|63.1986|14.4944||m
OSI|Osijek~|Osijek|HR|305|45.4659|18.8072||m
OSJ|Ol Seki Airstrip|Maasai Mara Game Reserve|KE|40|-1.3784|35.3785||m
OSL|Oslo~|Oslo|NO|287|60.196|11.0997|3800|l
OSR|Mosnov~|Ostrava|CZ|290|49.6955|18.1213||m
OSS|Osh~|Osh|KG|177|40.6077|72.7865||m
OST|Ostend-Bruges^|Ostend|BE|263|51.1997|2.8636||m
OSW|Orsk~|Orsk|RU|237|51.0721|58.5958||m
OSY|Namsos~|Namsos|NO|287|64.4727|11.57||s
OTH|Southwest Oregon Regional~|North Bend|US|109|43.4162|-124.2459||m
OTP|Bucharest Henri Coanda^|Bucharest|RO|264|44.5722|26.1022|3800|l
OTZ|Ralph Wien Memorial~|Kotzebue|US|51|66.8806|-162.5921||m
OUA|Ouagadougou^|Ouagadougou|BF|44|12.355|-1.5143||m
OUD|Oujda Angads~|Oujda|MA|13|34.7987|-1.933|3200|m
OUL|Oulu~|Oulu|FI|271|64.9301|25.3754||m
OUZ|Zouerate~|Zouérat|MR|43|22.7564|-12.4836||s
OVB|Novosibirsk^ (Tolmachevo)|Novosibirsk|RU|208|55.0326|82.6359|4900|l
OVD|Asturias~||ES|282|43.5589|-6.0321||m
OVS|Sovetsky~|Sovetskiy|RU|237|61.3321|63.6019||m
OWB|Owensboro–Daviess County~|Owensboro|US|76|37.7408|-87.1658||m
OXB|Osvaldo Vieira~|Bissau|GW|8|11.8889|-15.6572||m
OYE|Oyem~|Oyem|GA|29|1.537|11.5784||m
OZC|Labo~|Ozamiz City|PH|204|8.182|123.8454||m
OZG|Zagora~|Zagora|MA|13|30.2671|-5.8525||m
OZH|Zaporozhye~|Zaporizhzhya|UA|277|47.8675|35.3158||m
OZZ|Ouarzazate~|Ouarzazate|MA|13|30.9391|-6.9095||m
PAB|Bilaspur~||IN|197|21.9884|82.111||m
PAC|Marcos A. Gelabert^|Panama City|PA|128|8.971|-79.5556||m
PAD|Paderborn Lippstadt~|Paderborn|DE|261|51.6103|8.6198||m
PAE|Seattle Paine Field^|Seattle|US|109|47.9097|-122.2856||m
PAG|Pagadian~|Pagadian|PH|204|7.8267|123.4575||m
PAH|Barkley Regional~|Paducah|US|76|37.0611|-88.7725||m
PAP|Toussaint Louverture^|Port-au-Prince|HT|132|18.58|-72.2926|3100|l
PAS|Paros National~|Nisí Páros|GR|259|37.0103|25.1281||s
PAT|Jay Prakash Narayan^|Patna|IN|197|25.5949|85.0907||m
PAV|Paulo Afonso~|Paulo Afonso|BR|64|-9.4008|-38.2499||m
PAZ|El Tajin National~|Poza Rica de Hidalgo|MX|119|20.6002|-97.4605||m
PBC|Hermanos Serdan^|Puebla|MX|119|19.1581|-98.3714||m
PBD|Porbandar~|Porbandar|IN|197|21.6472|69.6569||m
PBG|Plattsburgh^|Plattsburgh|US|126|44.6587|-73.4651||m
PBH|Paro~|Paro|BT|228|27.4033|89.4247||m
PBJ|Paama~|Paama Island|VU|322|-16.439|168.257||s
PBM|Zanderij^|Paramaribo|SR|130|5.4528|-55.1878|3300|l
PBO|Paraburdoo~|Paraburdoo|AU|256|-23.1739|117.748||m
PBR|Puerto Barrios~|Puerto Barrios|GT|95|15.7309|-88.5837||m
PBU|Putao~|Putao|MM|236|27.33|97.4263||m
PBZ|Plettenberg Bay~|Plettenberg Bay|ZA|22|-34.0882|23.3286||m
PCL|Capitan Rolden~|Pucallpa|PE|108|-8.3845|-74.5747||m
PCN|Picton Aerodrome|Picton|NZ|317|-41.3428|173.9596||s
PCP|Principe~|Príncipe Island|ST|46|1.6651|7.4124||m
PCR|Puerto Carreno~|Puerto Carreño|CO|68|6.1847|-67.4931||m
PDA|Puerto Inirida~|Inírida|CO|68|3.8535|-67.9062||m
PDB|Pedro Bay~|Pedro Bay|US|51|59.797|-154.1303||m
PDG|Minangkabau^|Padang|ID|190|-0.7867|100.2806||m
PDK|DeKalb Peachtree~|Atlanta|US|126|33.8756|-84.3019||m
PDL|Joao Paulo II~|Ponta Delgada|PT|239|37.742|-25.6977||l
PDO|Pendopo~|Pendopo|ID|190|-3.286|103.8795||m
PDP|Capitan de Corbeta Carlos A. Curbelo^|Punta del Este|UY|123|-34.8572|-55.0932||m
PDS|Piedras Negras^|Piedras Negras|MX|114|28.6289|-100.536||m
PDT|Eastern Oregon Regional~|Pendleton|US|109|45.693|-118.8432||m
PDV|Plovdiv~|Plovdiv|BG|298|42.0678|24.8509||m
PDX|Portland^|Portland|US|109|45.5893|-122.594|3800|l
PED|Pardubice~|Pardubice|CZ|290|50.0133|15.7386||m
PEE|Perm^|Perm|RU|237|57.92|56.0192||m
PEG|Perugia San Francesco d'Assisi – Umbria^|Perugia|IT|292|43.0981|12.514||m
PEI|Matecana^|Pereira|CO|68|4.8159|-75.7365||m
PEK|Beijing Capital^|Beijing|CN|221|40.0805|116.5936|4700|l
PEM|Puerto Maldonado~|Puerto Maldonado|PE|108|-12.6131|-69.2282||m
PEN|Penang^|George Town|MY|199|5.2971|100.277|3200|l
PER|Perth~|Perth|AU|256|-31.9446|115.9692|3300|l
PES|Petrozavodsk~|Petrozavodsk|RU|286|61.8783|34.1539||m
PET|Pelotas–João Simões Lopes Neto^|Pelotas|BR|145|-31.7181|-52.3244||m
PEU|Puerto Lempira~|Puerto Lempira|HN|153|15.2622|-83.7812||s
PEV|Pécs-Pogány~|Pécs|HU|265|45.9908|18.2408||m
PEW|Bacha Khan^|Peshawar|PK|195|33.9891|71.5193||m
PEX|Pechora~|Pechora|RU|286|65.1167|57.1333||m
PEZ|Penza~|Ternovka|RU|286|53.1185|45.023||m
PFB|Passo Fundo~|Passo Fundo|BR|145|-28.25|-52.3333||m
PFO|Paphos^|Paphos|CY|206|34.718|32.4858||l
PFQ|Parsabad Moghan~|Pārsābād|IR|227|39.6069|47.8775||s
PGA|Page~|Page|US|131|36.9264|-111.4472||m
PGD|Charlotte County~|Punta Gorda|US|126|26.9192|-81.9914||m
PGF|Llabanere~|Perpignan|FR|288|42.741|2.8682||m
PGH|Pantnagar~|Pantnagar|IN|197|29.0319|79.4736||m
PGK|Depati Amir~|Pangkalpinang|ID|190|-2.164|106.1371||m
PGM|Port Graham~|Port Graham|US|51|59.35|-151.8333||s
PGQ|Pekaulang Buli~|Maba|ID|191|0.9175|128.3831||s
PGU|Ala'Marvdasht~|Bandar-e ‘Asalūyah|IR|227|27.384|52.7355||m
PGV|Pitt-Greenville~|Greenville|US|126|35.6333|-77.3853||m
PGZ|Comte Antonio Amilton Beraldo~|Ponta Grossa|BR|145|-25.1857|-50.1458||m
PHB|Parnaiba-Prefeito Dr. Joao Silva Filho^|Parnaíba|BR|64|-2.8943|-41.7305||m
PHC|Port Harcourt^|Port Harcourt|NG|28|5.0065|6.9499||m
PHE|Port Hedland^|Port Hedland|AU|256|-20.3779|118.6316||m
PHF|Newport News/Williamsburg^|Newport News|US|126|37.1315|-76.4903||m
PHH|Pokhara^|Pokhara|NP|196|28.1874|84.0136||m
PHL|Philadelphia^|Philadelphia|US|126|39.8713|-75.244|4500|l
PHO|Point Hope~|Point Hope|US|51|68.35|-166.8||s
PHS|Phitsanulok~|Phitsanulok|TH|174|16.7829|100.279||m
PHW|Phalaborwa~|Phalaborwa|ZA|22|-23.9336|31.1561||m
PHX|Phoenix Sky Harbor^|Phoenix|US|131|33.4372|-112.011|3400|l
PHY|Phetchabun~|Phetchabun|TH|174|16.6819|101.1983||m
PIA|General Wayne A. Downing Peoria^|Peoria|US|76|40.6664|-89.6901||m
PIB|Hattiesburg-Laurel Regional~|Laurel|US|76|31.4675|-89.3367||m
PIE|St. Petersburg-Clearwater^|Tampa|US|126|27.9066|-82.6829||m
PIF|Pingtung~|Pingtung|TW|224|22.705|120.4902||m
PIH|Pocatello Regional~|Pocatello|US|69|42.9098|-112.5859||m
PIK|Glasgow Prestwick~|Glasgow|GB|280|55.5084|-4.6113||m
PIP|Pilot Point~|Pilot Point|US|51|57.5804|-157.572||s
PIR|Pierre Regional~|Pierre|US|76|44.3804|-100.2932||m
PIS|Poitiers-Biard~|Poitiers|FR|288|46.5861|0.3064||m
PIT|Pittsburgh^|Pittsburgh|US|126|40.4911|-80.238|4600|l
PIU|Cap. FAP Guillermo Concha Iberico^|Piura|PE|108|-5.2022|-80.6156||m
PIX|Pico Island~|Ilha do Pico|PT|239|38.5528|-28.4428||m
PIZ|Point Lay LRRS~|Point Lay|US|51|69.7321|-163.011||m
PJA|Pajala~|Pajala|SE|299|67.2457|23.0687||m
PJM|Puerto Jimenez~|Puerto Jiménez|CR|78|8.5333|-83.3||m
PKA|Napaskiak Sea Plane Base|Napaskiak|US|51|60.7029|-161.7785||s
PKB|Wood County~|Parkersburg|US|126|39.3456|-81.4389||m
PKC|Petropavlovsk-Kamchatsky~|Yelizovo|RU|194|53.1701|158.454||m
PKE|Parkes~|Parkes|AU|257|-33.1385|148.2329||m
PKN|Iskandar~|Pangkalanbuun|ID|190|-2.7038|111.6699||s
PKP|Puka Puka~|Atoll Pukapuka|PF|345|-14.8095|-138.813||m
PKR|Pokhara^|Pokhara|NP|196|28.2008|83.9821||m
PKU|Sultan Syarif Kasim II^|Pekanbaru|ID|190|0.4646|101.4469||m
PKV|Pskov~|Pskov|RU|286|57.791|28.3977||m
PKX|Beijing Daxing^|Beijing|CN|221|39.5038|116.4292|5400|l
PKY|Tjilik Riwut~|Palangkaraya|ID|190|-2.224|113.9458||m
PKZ|Pakse~|Pakse|LA|233|15.1363|105.7813||m
PLJ|Placencia~|Placencia|BZ|65|16.537|-88.3615||m
PLM|Sultan Mahmud Badaruddin II~|Palembang|ID|190|-2.9001|104.6986||m
PLN|Emmet County~|Pellston|US|83|45.5708|-84.7928||m
PLO|Port Lincoln~|Port Lincoln|AU|248|-34.6033|135.8745||m
PLQ|Palanga^|Palanga|LT|303|55.9731|21.0938||m
PLS|Providenciales^|Providenciales Island|TC|92|21.7738|-72.2687||l
PLU|Pampulha Belo Horizonte~|Belo Horizonte|BR|145|-19.8494|-43.9493||m
PLW|Mutiara~|Palu|ID|203|-0.9186|119.9097||m
PLX|Semey^|Semey|KZ|165|50.3513|80.2344||m
PLZ|Chief Dawid Stuurman^|Gqeberha|ZA|22|-33.9931|25.6144||m
PMC|El Tepual~|Puerto Montt|CL|143|-41.4337|-73.0983||m
PMF|Parma~|Milan|IT|292|44.8222|10.2953||m
PMG|Ponta Pora^|Ponta Porã|BR|71|-22.55|-55.7||m
PMI|Palma de Mallorca~|Palma|ES|282|39.5512|2.7361|3800|l
PMK|Palm Island~|Palm Island|AU|253|-18.752|146.5794||s
PMO|Palermo-Punta Raisi~|Palermo|IT|292|38.176|13.1032|3400|l
PMQ|Perito Moreno~|Perito Moreno|AR|54|-46.5364|-70.9836||m
PMR|Palmerston North~|Palmerston North|NZ|317|-40.3235|175.6213||m
PMV|Santiago Marino^|Porlamar|VE|73|10.9172|-63.969||m
PMW|Palmas–Brigadeiro Lysias Rodrigues^|Palmas|BR|64|-10.2947|-48.3577||m
PMY|El Tehuelche~|Puerto Madryn|AR|54|-42.7591|-65.1028||m
PMZ|Palmur'Sur~|Palmar Sur|CR|78|8.9508|-83.466||m
PNA|Pamplona~|Pamplona|ES|282|42.7675|-1.6393||m
PND|Punta Gorda~|Punta Gorda|BZ|65|16.1024|-88.8078||m
PNE|North Philadelphia~|Philadelphia|US|126|40.0803|-75.0125||m
PNI|Pohnpei~|Pohnpei Island|FM|341|6.9809|158.2033||m
PNK|Supadio^|Pontianak|ID|190|-0.1474|109.4053||m
PNL|Pantelleria~|Pantelleria|IT|292|36.8136|11.9661||m
PNP|Girua~|Popondetta|PG|342|-8.8075|148.3087||m
PNQ|Pune^|Pune|IN|197|18.5797|73.9181||l
PNR|Pointe Noire~|Pointe-Noire|CG|10|-4.8158|11.8841||m
PNS|Pensacola^|Pensacola|US|76|30.4759|-87.1942||m
PNT|Teniente J. Gallardo~|Puerto Natales|CL|143|-51.6687|-72.5291||m
PNY|Puducherry~|Puducherry|IN|197|11.969|79.8128||m
PNZ|Petrolina^|Petrolina|BR|64|-9.3657|-40.5658||m
POA|Porto Alegre^ Salgado Filho|Porto Alegre|BR|145|-29.9946|-51.1712||l
POG|Port Gentil~|Port-Gentil|GA|29|-0.72|8.7536||m
POL|Pemba~|Pemba|MZ|35|-12.9883|40.5225||m
POM|Jacksons^|Port Moresby|PG|342|-9.4415|147.2205||l
POP|Gregorio Luperón^|Puerto Plata|DO|144|19.7549|-70.5631||m
POR|Pori~|Pori|FI|271|61.4687|21.7914||m
POS|Piarco^|Trinidad|TT|133|10.6021|-61.3394||m
POZ|Poznan–Lawica~|Poznań|PL|304|52.4216|16.8236||l
PPB|A. De Barros~|Presidente Prudente|BR|145|-22.175|-51.4247||m
PPE|Puerto Penasco~|Puerto Peñasco|MX|100|31.3526|-113.5194||s
PPG|Pago Pago^|Pago Pago|AS|339|-14.3337|-170.713||m
PPK|Petropavlovsk~|Petropavl|KZ|165|54.7833|69.1833||m
PPN|Guillermo Leon Valencia~|Popayán|CO|68|2.453|-76.6096||m
PPP|Whitsunday Coast~|Proserpine|AU|249|-20.4889|148.5519||m
PPQ|Kapiti Coast~|Paraparaumu|NZ|317|-40.9057|174.9909||m
PPS|Puerto Princesa^|Puerto Princesa|PH|204|9.7402|118.7567||m
PPT|Tahiti Faa'a~|Papeete|PF|345|-17.5538|-149.607|3300|l
PPV|Port Protection~|Port Protection|US|51|56.33|-133.7||m
PQC|Phu Quoc~|Phu Quoc|VN|186|10.1634|103.998||m
PQI|Presque Isle^|Presque Isle|US|126|46.685|-68.0475||m
PQQ|Port Macquarie~|Port Macquarie|AU|257|-31.4314|152.8672||m
PQS|Pilot Station~|Pilot Station|US|51|61.9347|-162.8906||s
PRA|General Justo Jose de Urquiza~|Paraná|AR|54|-31.7947|-60.4803||m
PRC|Prescott~|Prescott|US|131|34.65|-112.4242||m
PRG|Vaclav Havel~ Prague|Prague|CZ|290|50.1004|14.2561|3700|l
PRI|Praslin Island~|Praslin Island|SC|311|-4.3239|55.6923||m
PRM|Portimao~|Portimão|PT|278|37.1477|-8.5814||m
PRN|Pristina^|Pristina|XK|260|42.5736|21.0356||m
PSA|Pisa^|Pisa|IT|292|43.6842|10.3931|3100|l
PSC|Tri-Cities~|Pasco|US|109|46.2591|-119.1152||m
PSE|Mercedita~|Ponce|PR|135|18.0107|-66.5635||m
PSG|Petersburg Municipal~|Petersburg|US|105|56.8042|-132.9425||m
PSM|Portsmouth^ at Pease|Boston|US|126|43.078|-70.8233||m
PSO|Antonio Nariño~|Pasto|CO|68|1.3962|-77.2914||m
PSP|Palm Springs^|Palm Springs|US|109|33.823|-116.5084||m
PSR|Abruzzo~|Pescara|IT|292|42.4372|14.1872||m
PSS|Posadas~|Posadas|AR|54|-27.3839|-55.9675||m
PSU|Putussibau~|Putussibau|ID|212|0.8333|112.9333||m
PSY|Port Stanley~|Stanley|FK|247|-51.6855|-57.7745||m
PSZ|Puerto Suarez~||BO|107|-18.9805|-57.8238||m
PTA|Port Alsworth~|Port Alsworth|US|51|60.2028|-154.3187||s
PTG|Polokwane^|Polokwane|ZA|22|-23.8453|29.4586||m
PTH|Port Heiden~|Port Heiden|US|51|56.9567|-158.6375||m
PTJ|Portland~ (Victoria)|Portland|AU|255|-38.3191|141.4703||m
PTO|Juvenal Loureiro Cardoso~|Pato Branco|BR|145|-26.2178|-52.6943||s
PTP|Pointe-a-Pitre^|Pointe-à-Pitre|GP|94|16.2653|-61.5318|3300|l
PTU|Platinum~|Platinum|US|51|59.0114|-161.8169||m
PTY|Tocumen^|Panama City|PA|128|9.0706|-79.3838|4300|l
PUB|Pueblo Memorial~|Pueblo|US|82|38.2928|-104.5035||m
PUD|Puerto Deseado~|Puerto Deseado|AR|54|-47.7353|-65.9041||m
PUF|Pau-Pyrenees~|Pau|FR|288|43.3823|-0.4136||m
PUG|Port Augusta~|Port Augusta|AU|248|-32.505|137.7145||m
PUJ|Punta Cana^|Punta Cana|DO|144|18.5694|-68.3659|3400|l
PUQ|Pres Ibanez~|Punta Arenas|CL|136|-53.0054|-70.8431||m
PUS|Gimhae^|Busan|KR|220|35.1796|128.938|3200|l
PUU|Puerto Asis~|Puerto Asís|CO|68|0.5052|-76.5008||m
PUW|Pullman–Moscow Regional~|Pullman|US|109|46.7447|-117.105||m
PUY|Pula~|Pula|HR|305|44.8917|13.9236||m
PUZ|Puerto Cabezas~|Puerto Cabezas|NI|110|14.0453|-83.3836||m
PVA|Providencia~|Isla de Providencia|CO|68|13.3569|-81.3584||m
PVD|T. F. Green~|Providence|US|126|41.7223|-71.4283||l
PVG|Shanghai Pudong^|Shanghai|CN|221|31.1444|121.8072|4300|l
PVH|Porto Velho^|Porto Velho|BR|134|-8.7143|-63.8983||m
PVK|Aktion~|Préveza|GR|259|38.9264|20.7658||m
PVR|Gustavo Diaz Ordaz^|Puerto Vallarta|MX|119|20.6801|-105.254|3100|l
PVU|Provo~|Provo|US|82|40.2181|-111.7222||m
PWE|Pevek~|Pevek|RU|167|69.7833|170.6||m
PWK|Chicago Executive~|Chicago|US|76|42.1142|-87.9017||m
PWM|Portland International Jetport|Portland|US|126|43.6454|-70.3125||l
PWQ|Pavlodar~|Pavlodar|KZ|165|52.1949|77.074||m
PXH|Prominent Hill~|Prominent Hill Mine|AU|248|-29.7104|135.527||s
PXM|Puerto Escondido~|Puerto Escondido|MX|119|15.8769|-97.0891||m
PXO|Porto Santo~|Ilha de Porto Santo|PT|244|33.07|-16.345||m
PXR|Surin~||TH|174|14.8667|103.5||m
PXU|Pleiku~|Pleiku|VN|186|14.0063|108.009||m
PYG|Pakyong~|Gangtok|IN|197|27.2325|88.5883||s
PYH|Puerto Ayacucho~|Puerto Ayacucho|VE|73|5.62|-67.6061||m
PYJ|Polyarnyj~|Udachny|RU|235|66.4004|112.0305||m
PYK|Payam|Karaj|IR|227|35.776|50.8269||m
PZB|Pietermaritzburg~|Pietermaritzburg|ZA|22|-29.643|30.3967||m
PZH|Zhob~|Zhob|PK|195|31.3582|69.4639||m
PZI|Pan Zhi Hua Bao An Ying|Panzhihua|CN|221|26.5387|101.7939||m
PZO|Manuel Carlos Piar Guayana~|Puerto Ordaz|VE|73|8.2865|-62.7591||m
PZU|Port Sudan New^|Port Sudan|SD|25|19.4336|37.2341||m
QBC|Bella Coola~|Bella Coola|CA|159|52.3876|-126.5955||m
QGY|Gyor-Per^||HU|265|47.6271|17.8083||s
QOW|Sam Mbakwe^|Owerri|NG|28|5.4279|7.2017||m
QRO|Queretaro Intercontinental~|Santiago de Querétaro|MX|119|20.6174|-100.1857||m
QRW|Osubi Airstrip|Warri|NG|28|5.5945|5.8193||m
QSF|Setif~|Sétif|DZ|3|36.1814|5.3311||m
QSR|Salerno Costa d'Amalfi~|Salerno|IT|292|40.6201|14.9208||m
QSZ|Shache Yeerqiang~|Shache|CN|221|38.245|77.06||m
QUO|Akwa Ibom~|Uyo|NG|28|4.8765|8.0857||m
RAB|Tokua~|Rabaul|PG|342|-4.342|152.3765||m
RAE|Arar~|Arar|SA|217|30.903|41.1371||m
RAH|Rafha~|Rafha|SA|217|29.6235|43.4888||m
RAI|Nelson Mandela^|Praia|CV|242|14.9453|-23.4866||m
RAK|Marrakech Menara~|Marrakesh|MA|13|31.607|-8.0363|3100|l
RAO|Dr. Leite Lopes State~|Ribeirão Preto|BR|145|-21.1394|-47.7759||m
RAP|Rapid City Regional~|Rapid City|US|82|44.0376|-103.0612||m
RAR|Rarotonga~|Rarotonga|CK|343|-21.1999|-159.7985||m
RAS|Rasht~|Rasht|IR|227|37.3255|49.6056||m
RBA|Rabat Sale~|Rabat|MA|13|34.0515|-6.7515|3300|l
RBQ|Rurrenabaque~|Rurrenabaque|BO|107|-14.45|-67.55||s
RBR|Rio Branco-Plácido de Castro^|Rio Branco|BR|141|-9.869|-67.8939||m
RBV|Ramata~|Ramata Island|SB|327|-8.1656|157.6394||s
RBY|Ruby~|Ruby|US|51|64.73|-155.4608||m
RCB|Richards Bay~|Richards Bay|ZA|22|-28.7406|32.0931||m
RCH|Riohacha~|Riohacha|CO|68|11.5292|-72.9244||m
RCM|Richmond~|Richmond|AU|249|-20.7004|143.1173||s
RDD|Redding Municipal~|Redding|US|109|40.5058|-122.2999||m
RDG|Reading Regional~|Reading|US|126|40.3786|-75.9639||m
RDM|Roberts Field Redmond Municipal~|Redmond|US|109|44.2524|-121.1601||m
RDO|Warsaw Radom~|Radom|PL|304|51.3892|21.2136||m
RDP|Kazi Nazrul Islam~|Durgapur|IN|197|23.6214|87.2433||m
RDU|Raleigh-Durham^|Durham|US|126|35.8792|-78.7876|3400|l
RDV|Red Devil~|Red Devil|US|51|61.7872|-157.3469||s
RDZ|Marcillac~|Rodez|FR|288|44.4106|2.4839||m
REC|Recife^|Recife|BR|64|-8.126|-34.9233|4000|l
REG|Tito Menniti~|Reggio Calabria|IT|292|38.0753|15.6508||m
REL|Trelew~|Trelew|AR|54|-43.2105|-65.2703||m
REN|Orenburg~|Orenburg|RU|237|51.791|55.4567||m
RES|Resistencia~|Resistencia|AR|54|-27.4514|-59.0508||m
RET|Rost~|Røst|NO|287|67.5265|12.1016||s
REU|Reus~|Reus|ES|282|41.148|1.1695||m
REW|Rewa~|Rewa|IN|197|24.5035|81.2203||m
REX|Gen Lucio Blanco^|Reynosa|MX|114|26.0112|-98.2276||m
RFD|Chicago Rockford^|Chicago|US|76|42.2017|-89.0954||m
RFP|Raiatea~|Uturoa|PF|345|-16.725|-151.4667||m
RGA|Hermes Quijada~|Río Grande|AR|59|-53.7792|-67.75||m
RGI|Rangiroa~|Rangiroa|PF|345|-14.9563|-147.6591||m
RGK|Gorno-Altaysk~|Gorno-Altaysk|RU|175|51.9692|85.8364||m
RGL|Piloto N. Fernandez~|Río Gallegos|AR|57|-51.6088|-69.3127||m
RGN|Yangon^|Yangon|MM|236|16.9073|96.1332||l
RGO|Chongjin Orang~|Chongjin|KP|213|41.4281|129.647||m
RGS|Burgos~|Burgos|ES|282|42.3549|-3.6229||m
RHD|Termas de Rio Hondo~|Termas de Río Hondo|AR|54|-27.4968|-64.9364||m
RHI|Oneida County~|Rhinelander|US|76|45.6257|-89.4625||m
RHO|Rhodes~|Rhodes|GR|259|36.4019|28.0907||m
RHT|Alxa Right Banner Badanjilin~|Alxa Right Banner|CN|221|39.225|101.546||s
RIA|Santa Maria~|Santa Maria|BR|145|-29.7106|-53.6875||m
RIB|Riberalta~|Riberalta|BO|107|-11|-66||m
RIC|Richmond^ (Byrd Field)|Richmond|US|126|37.5057|-77.3164||l
RIH|Scarlett Martinez^|Río Hato|PA|128|8.3801|-80.1296||s
RIS|Rishiri~|Rishiri Chō|JP|229|45.242|141.1875||m
RIV|March Air Reserve Base|Riverside|US|109|33.8807|-117.2595|3100|m
RIW|Riverton~|Riverton|US|82|43.0644|-108.4569||m
RIX|Riga^|Riga|LV|291|56.9208|23.9707|3200|l
RIY|Riyan~|Mukalla|YE|164|14.667|49.3737||m
RIZ|Rizhao Shanzihe~|Rizhao|CN|221|35.4008|119.3173||m
RJA|Rajahmundry~|Rajamahendravaram|IN|197|17.1096|81.8208||m
RJH|Rajshahi~|Rajshahi|BD|181|24.4333|88.6167||m
RJK|Rijeka~|Rijeka|HR|305|45.2158|14.5683||m
RJN|Rafsanjan~|Rafsanjān|IR|227|30.2969|56.0567||m
RKD|Knox County Regional~|Rockland|US|126|44.0592|-69.0981||m
RKE|Roskilde~|Copenhagen|DK|267|55.5897|12.1282||m
RKS|Southwest Wyoming Regional~|Rock Springs|US|82|41.598|-109.0721||m
RKT|Ras Al Khaimah^|Ras Al Khaimah|AE|183|25.6167|55.9412||m
RKV|Reykjavik Domestic~|Reykjavík|IS|245|64.1311|-21.9325||m
RKZ|Shigatse Peace~|Rikaze|CN|221|29.3519|89.31||m
RLG|Rostock–Laage~|Rostock|DE|261|53.92|12.2667||m
RLK|Bayannur Tianjitai~|Bayannur Shi|CN|221|40.9264|107.7389||m
RMA|Roma~|Roma|AU|249|-26.5436|148.7794||m
RMF|Marsa Alam^|Marsa Alam|EG|12|25.5558|34.5928||m
RMI|Federico Fellini^|Rimini|IT|292|44.023|12.6196||m
RML|Ratmalana~|Colombo|LK|179|6.8194|79.8875||m
RMO|Chisinau^|Chisinau|MD|266|46.9354|28.935||m
RMP|Rampart~|Rampart|US|51|65.5083|-150.1403||s
RMQ|Taichung^|Taichung|TW|224|24.265|120.621||m
RMS|Ramstein Air Base|Ramstein|DE|261|49.4345|7.6007||m
RMT|Rimatara~|Rimatara|PF|345|-22.6388|-152.8052||s
RMU|Murcia-Corvera~|San Javier|ES|282|37.8026|-1.1254||m
RMZ|Tobolsk Remezov~|Tobolsk|RU|237|58.0583|68.3486||m
RNB|Kallinge~|Ronneby|SE|299|56.2672|15.2653||m
RNJ|Yoron~|Yoronjima|JP|229|27.0422|128.4063||m
RNL|Rennell~|Rennell Island|SB|327|-11.5339|160.063||s
RNN|Bornholm~|Rønne|DK|267|55.0636|14.7583||m
RNO|Reno/Tahoe^|Reno|US|109|39.4987|-119.768|3200|l
RNS|Airport Rennes Bretagne|Rennes|FR|288|48.0681|-1.7262||m
ROA|Roanoke-Blacksburg Regional~|Roanoke|US|126|37.3205|-79.9704||m
ROB|Roberts^|Monrovia|LR|39|6.2338|-10.3623|3200|l
ROC|Greater Rochester^|Rochester|US|126|43.1151|-77.6718||m
ROI|Roi Et~|Roi Et|TH|174|16.1167|103.7738||m
ROK|Rockhampton~|Rockhampton|AU|249|-23.378|150.4784||m
ROO|Rondonopolis~|Rondonópolis|BR|71|-16.5843|-54.7248||m
ROP|Rota~|Rota Island|MP|344|14.1716|145.2441||m
ROR|Airai~|Koror|PW|340|7.3677|134.544||m
ROS|Aeropuerto Internacional de Rosario Islas Malvinas|Rosario|AR|54|-32.9036|-60.7846||m
ROT|Rotorua^|Rotorua|NZ|317|-38.1098|176.3175||m
ROV|Platov^|Rostov-on-Don|RU|286|47.494|39.9248|3300|l
ROW|Roswell International Air Center|Roswell|US|82|33.3012|-104.525|3100|m
RPR|Swami Vivekananda~|Raipur|IN|197|21.1846|81.7398||m
RQA|Ruoqiang Loulan~|Ruoqiang|CN|221|38.9747|88.0083||m
RRG|Rodrigues Island~|Rodrigues Island|MU|313|-19.7577|63.361||m
RRR|Raroia~|Raroia|PF|345|-16.0449|-142.4756||s
RRS|Roros~|Røros|NO|287|62.5792|11.3456||m
RSA|Santa Rosa~|Santa Rosa|AR|54|-36.5883|-64.2757||m
RSH|Russian Mission~|Russian Mission|US|51|61.7831|-161.3192||s
RSI|Red Sea^|Red Sea Project|SA|217|25.6283|37.0889||m
RST|Rochester^|Rochester|US|76|43.9081|-92.5041||m
RSU|Yeosu~|Yeosu|KR|220|34.8419|127.6127||m
RSW|Southwest Florida^|Fort Myers|US|126|26.5361|-81.7552|3400|l
RTA|Rotuma Island~|Rotuma|FJ|323|-12.4825|177.0711||s
RTB|Roatan~|Coxen Hole|HN|153|16.3182|-86.5272||m
RTG|Frans Sales Lega~|Ruteng|ID|203|-8.5969|120.4783||s
RTM|Rotterdam The Hague~|Rotterdam|NL|258|51.9575|4.4417||l
RUA|Arua~|Arua|UG|24|3.0492|30.9117||m
RUH|King Khaled^|Riyadh|SA|217|24.9574|46.6989|4400|l
RUN|Reunion Roland Garros~|Les cocos|RE|315|-20.8881|55.5195|3200|l
RUR|Rurutu~|Rurutu|PF|345|-22.4338|-151.361||m
RUS|Marau Sound~|Marau|SB|327|-9.8617|160.825||m
RUT|Rutland~|Rutland|US|126|43.5294|-72.9483||m
RVE|Saravena~|Saravena|CO|68|6.9473|-71.8563||s
RVK|Rorvik~, Ryumsjoen|Rørvik|NO|287|64.837|11.1431||m
RVN|Rovaniemi~|Rovaniemi|FI|271|66.559|25.8296||m
RVV|Raivavae~|Raivavae Island|PF|345|-23.8852|-147.6615||m
RWN|Rovno~|Rivne|UA|277|50.6|26.15||m
RXS|Roxas City~|Roxas City|PH|204|11.6007|122.7488||m
RYB|Rybinsk~|Rybinsk|RU|286|58.1042|38.9294||m
RYK|Rahim Yar Khan~|Rahim Yar Khan|PK|195|28.3839|70.2796||m
RZE|Rzeszow^|Rzeszów|PL|304|50.1152|22.0313||m
RZR|Ramsar~|Rāmsar|IR|227|36.9046|50.6824||m
RZV|Rize–Artvin~|Rize|TR|273|41.1798|40.8489||m
SAB|J. Yrausquin~|Saba Island|BQ|80|17.65|-63.2167||m
SAF|Santa Fe Regional~|Santa Fe|US|82|35.6175|-106.0883||m
SAG|Shirdi~|Shirdi|IN|197|19.6886|74.3789||m
SAH|Sana'a^|Sanaa|YE|164|15.4736|44.2251||m
SAI|Siem Reap–Angkor^|Siem Reap|KH|211|13.3692|104.2231|4000|l
SAL|El Salvador^|San Salvador|SV|87|13.441|-89.0557|3200|l
SAN|San Diego^|San Diego|US|109|32.7336|-117.1897||l
SAP|Ramon Villeda Morales^|San Pedro Sula|HN|153|15.4562|-87.9278||m
SAQ|San Andros~|San Andros|BS|125|25.05|-78.05||m
SAT|San Antonio^|San Antonio|US|76|29.5373|-98.4706|3100|l
SAV|Savannah/Hilton Head^|Savannah|US|126|32.1287|-81.2037||l
SAW|Sabiha Gokcen^|Istanbul|TR|273|40.8957|29.3169|3600|l
SBA|Santa Barbara Municipal~|Santa Barbara|US|109|34.4255|-119.8446||m
SBD|San Bernadino^|San Bernardino|US|109|34.0985|-117.2429||m
SBH|St. Barthelemy~|Saint Barthelemy|BL|94|17.9044|-62.8436||m
SBN|South Bend^|South Bend|US|101|41.7006|-86.3133||m
SBP|San Luis Obispo County Regional~|San Luis Obispo|US|109|35.2391|-120.6406||m
SBR|Saibai Island~|Saibai Island|AU|249|-9.3783|142.625||s
SBT|Sabetta^|Sabetta|RU|237|71.2171|72.0496||m
SBW|Sibu~|Sibu|MY|199|2.255|111.9866||m
SBY|Wicomico Regional~|Salisbury|US|126|38.3431|-75.5173||m
SBZ|Sibiu~|Sibiu|RO|264|45.7898|24.0935||m
SCC|Prudhoe Bay/Deadhorse~|Deadhorse|US|51|70.1966|-148.4642||m
SCE|University Park~|State College|US|126|40.8537|-77.8482||m
SCF|Scottsdale~|Phoenix|US|131|33.622|-111.9087||s
SCK|Stockton Metropolitan~|Sacramento|US|109|37.8944|-121.2392||m
SCL|Santiago^|Santiago|CL|143|-33.3909|-70.7945|3800|l
SCM|Scammon Bay Sea Plane Base|Scammon Bay|US|51|61.8445|-165.574||m
SCN|Saarbruecken~|Saarbrücken|DE|261|49.2201|7.1127||m
SCO|Aktau^|Aktau|KZ|210|43.8574|51.0891||m
SCQ|Santiago De Compostela~|Santiago de Compostela|ES|282|42.8978|-8.4157|3200|l
SCR|Sälen/Scandinavian Mountains~|Sälen|SE|299|61.159|12.84||m
SCT|Socotra~|Socotra|YE|164|12.6275|53.9092||m
SCU|Antonio Maceo~|Santiago de Cuba|CU|99|19.9692|-75.8358||m
SCV|Suceava~|Suceava|RO|264|47.6858|26.3517||m
SCW|Syktyvkar~|Syktyvkar|RU|286|61.647|50.8451||m
SCY|San Cristobal~|San Cristóbal Island|EC|325|-0.9102|-89.6175||s
SCZ|Santa Cruz Island~|Nendö Island|SB|327|-10.7203|165.795||m
SDD|Lubango~|Lubango|AO|31|-14.9244|13.5767||m
SDE|Santiago Del Estero~|Santiago del Estero|AR|54|-27.7657|-64.3101||m
SDF|Louisville Muhammad Ali^|Louisville|US|106|38.1735|-85.7395|3300|l
SDG|Sanandaj~|Sanandaj|IR|227|35.2515|47.0138||m
SDJ|Sendai~|Sendai|JP|229|38.1405|140.916|3100|l
SDK|Sandakan~|Sandakan|MY|199|5.8969|118.0618||m
SDL|Sundsvall-Timra~|Sundsvall|SE|299|62.5266|17.4387||m
SDN|Sandane~|Sandane|NO|287|61.8302|6.1083||s
SDP|Sand Point Municipal~|Sand Point|US|51|55.3167|-160.5139||m
SDQ|Las Americas^|Santo Domingo|DO|144|18.4297|-69.6689|3200|l
SDR|Santander~|Santander|ES|282|43.4231|-3.8245||m
SDS|Sado Shima~|Sado Shi|JP|229|38.0602|138.414||m
SDT|Saidu Sharif~||PK|195|34.8135|72.3528||m
SDU|Rio de Janeiro Santos Dumont~|Rio de Janeiro|BR|145|-22.9106|-43.1632||l
SDW|Sindhudurg~||IN|197|16|73.5333||m
SDY|Richland Municipal~|Sidney|US|82|47.7069|-104.1919||m
SEA|Seattle-Tacoma^|Seattle|US|109|47.4475|-122.313|3400|l
SEB|Sebha~|Sabha|LY|47|27.0015|14.4614||m
SEK|Srednekolymsk~|Srednekolymsk|RU|202|67.4792|153.735||m
SEN|London Southend~|London|GB|280|51.5727|0.6982||m
SET|Santa Magalhaes|Serra Talhada|BR|138|-8.0627|-38.325||s
SEU|Seronera Airstrip|Serengeti National Park|TZ|16|-2.4567|34.8215||s
SEZ|Seychelles^|Mahé|SC|311|-4.6744|55.5219||l
SFA|Sfax–Thyna^|Sfax|TN|48|34.7167|10.6833||m
SFB|Orlando Sanford^|Orlando|US|126|28.779|-81.241||l
SFG|Esperance~|Saint Martin|MF|112|18.1006|-63.0489||m
SFJ|Kangerlussuaq~|Kangerlussuaq|GL|90|67.0122|-50.7197||m
SFL|Sao Filipe~|São Filipe|CV|242|14.885|-24.48||s
SFN|Santa Fe~|Santa Fe|AR|54|-31.7167|-60.8167||m
SFO|San Francisco^|San Francisco|US|109|37.6202|-122.3759|3400|l
SFS|Subic Bay^|Subic Bay Freeport Zone|PH|204|14.7944|120.2715||m
SFT|Skelleftea~|Skellefteå|SE|299|64.6225|21.0685||m
SGC|Surgut^|Surgut|RU|237|61.3399|73.4095||m
SGD|Sonderborg~|Sønderborg|DK|267|54.9644|9.7917||m
SGF|Springfield-Branson National~|Springfield|US|76|37.2467|-93.3914||m
SGN|Tan Son Nhat^|Ho Chi Minh City|VN|186|10.8176|106.6535|3500|l
SGO|St. George~|Saint George|AU|249|-28.0533|148.5939||s
SGU|St. George Regional~|Saint George|US|82|37.0326|-113.5102||m
SGY|Skagway~|Skagway|US|105|59.4606|-135.3156||s
SHA|Shanghai Hongqiao^|Shanghai|CN|221|31.1978|121.336|3300|l
SHB|Nakashibetsu~|Nakashibetsu|JP|229|43.5722|144.9561||m
SHC|Indaselassie~|Inda Silasē|ET|2|14.076|38.2735||s
SHD|Shenandoah Valley~|Shenandoah|US|126|38.2639|-78.8967||m
SHE|Shenyang Taoxian^|Shenyang|CN|221|41.6399|123.4835|3100|l
SHF|Shihezi Huayuan~|Shihezi|CN|232|44.2442|85.8947||s
SHG|Shungnak~|Shungnak|US|51|66.8897|-157.1578||s
SHH|Shishmaref~|Shishmaref|US|51|66.2495|-166.0895||m
SHI|Shimojishima~|Miyako Island|JP|229|24.8269|125.145||m
SHJ|Sharjah^|Sharjah|AE|183|25.3304|55.5187|3200|l
SHL|Shillong~|Shillong|IN|197|25.7049|91.976||m
SHM|Shirahama~|Shirahama|JP|229|33.6614|135.3581||m
SHO|King Mswati III^|Matsapha|SZ|37|-26.3586|31.7169|4000|l
SHR|Sheridan~|Sheridan|US|82|44.7742|-106.9772||m
SHS|Jingzhou Shashi~|Shashi|CN|221|30.2928|112.4485||m
SHV|Shreveport Regional~|Shreveport|US|76|32.4455|-93.8254||m
SHW|Sharurah~|Sharurah|SA|217|17.4669|47.1214||m
SID|Amilcar Cabral^|Sal Island|CV|242|16.7363|-22.9489|3200|l
SIF|Simara~|Simarā|NP|196|27.1636|84.9792||s
SIG|Fernando Luis Ribas Dominicci~|San Juan|PR|135|18.456|-66.0993||m
SIN|Singapore Changi~|Singapore|SG|222|1.3556|103.9885|4600|l
SIP|Simferopol^|Simferopol|UA|296|45.0522|33.9751||m
SIS|Sishen~|Sishen|ZA|22|-27.6492|22.9991||m
SIT|Sitka~|Sitka|US|147|57.0472|-135.3615||m
SJC|Norman Y. Mineta San Jose^|San Jose|US|109|37.363|-121.9285|3200|l
SJD|Los Cabos^|San José del Cabo|MX|115|23.1518|-109.721|3100|l
SJE|San Jose del Guaviare~|San José del Guaviare|CO|68|2.5797|-72.6393||m
SJI|San Jose~|San Jose|PH|204|12.3608|121.0456||m
SJJ|Sarajevo^|Sarajevo|BA|294|43.8246|18.3315||l
SJK|Professor Urbano Ernesto Stumpf~|São José dos Campos|BR|145|-23.2289|-45.8711||m
SJL|Sao Gabriel da Cachoeira~|São Gabriel da Cachoeira|BR|111|-0.1483|-66.9856||m
SJO|Juan Santamaria^|San José|CR|78|9.9939|-84.2089|3100|l
SJP|Sao Jose do Rio Preto~|São José do Rio Preto|BR|145|-20.8149|-49.4062||m
SJT|San Angelo Regional~|San Angelo|US|76|31.3597|-100.4944||m
SJU|Luis Munoz Marin^|San Juan|PR|135|18.4415|-66.001|3200|l
SJW|Shijiazhuang Zhengding^|Shijiazhuang|CN|221|38.2807|114.6975|3300|l
SJY|Seinajoki~|Seinäjoki|FI|271|62.6926|22.8267||m
SJZ|Sao Jorge Island~|Ilha de São Jorge|PT|239|38.6646|-28.1684||m
SKB|Robert L. Bradshaw^|Saint Kitts|KN|149|17.3108|-62.714||m
SKD|Samarkand~|Samarkand|UZ|225|39.6962|66.9909||m
SKG|Thessaloniki~ Makedonia|Thessaloníki|GR|259|40.5202|22.9733||l
SKH|Surkhet~|Surkhet|NP|196|28.586|81.636||m
SKK|Shaktoolik~|Shaktoolik|US|51|64.3711|-161.224||s
SKN|Stokmarknes Skagen~|Stokmarknes|NO|287|68.5791|15.0329||m
SKO|Sokoto~|Sokoto|NG|28|12.9159|5.2069||m
SKP|Skopje^|Skopje|MK|297|41.9616|21.6214||l
SKT|Sialkot~|Sialkot|PK|195|32.5356|74.3639||m
SKU|Skiros~|Nisí Skýros|GR|259|38.9676|24.4872||s
SKX|Saransk~|Saransk|RU|286|54.1276|45.2161||m
SKZ|Sukkur~|Sukkur|PK|195|27.7234|68.7958||m
SLA|Martin Miguel de Guemes^|Salta|AR|54|-24.8588|-65.4804||m
SLC|Salt Lake City^|Salt Lake City|US|82|40.7902|-111.9807|4100|l
SLD|Sliac~|Sliač|SK|262|48.638|19.1344||m
SLE|McNary Field|Salem|US|109|44.9098|-123.002||m
SLH|Sola~|Sola|VU|322|-13.8517|167.537||s
SLI|Solwezi~|Solwezi|ZM|33|-12.1722|26.3667||s
SLK|Adirondack~|Saranac Lake|US|126|44.3828|-74.2067||m
SLL|Salalah^|Şalālah|OM|205|17.0452|54.0891||m
SLM|Matacan~|Salamanca|ES|282|40.9519|-5.5019||m
SLN|Salina Regional~|Salina|US|76|38.7908|-97.6525||m
SLP|San Luis Potosi~|San Luis Potosí|MX|119|22.2555|-100.9368||m
SLQ|Sleetmute~|Sleetmute|US|51|61.705|-157.1667||s
SLU|George F. L. Charles~|Saint Lucia Island|LC|150|14.02|-60.9958||m
SLW|Plan de Guadalupe^|Saltillo|MX|122|25.5433|-100.9283||m
SLX|Salt Cay~|Salt Cay|TC|92|21.3333|-71.2017||s
SLY|Salekhard~|Salekhard|RU|237|66.5904|66.5915||m
SLZ|Marechal Cunha Machado^|São Luís|BR|64|-2.5833|-44.2367||m
SMA|Vila Do Porto~|Santa Maria Island|PT|239|36.9714|-25.1706||m
SMF|Sacramento^|Sacramento|US|109|38.6954|-121.5908|3200|l
SMI|Samos~|Samos|GR|259|37.6914|26.9144||m
SMK|St. Michael~|St. Michael|US|51|63.4843|-162.1118||s
SML|Stella Maris~|Stella Maris|BS|125|23.5833|-75.2681||m
SMN|Lemhi County~|Salmon|US|69|45.1238|-113.8815||m
SMQ|H. Asan~|Sampit|ID|190|-2.5028|112.979||s
SMR|Simon Bolivar^|Santa Marta|CO|68|11.1171|-74.2327||m
SMS|Sainte Marie~|Sainte-Marie|MG|307|-17.0942|49.8162||m
SMT|Sorriso~|Sorriso|BR|79|-12.4728|-55.6689||s
SMX|Santa Maria Public~|Santa Maria|US|109|34.905|-120.4578||m
SNA|John Wayne~|Santa Ana|US|109|33.6744|-117.8688||l
SNB|Snake Bay~|Milikapiti|AU|251|-11.4178|130.649||m
SNE|Preguica~|Ilha de São Nicolau|CV|242|16.5869|-24.2886||m
SNN|Shannon~|Shannon|IE|268|52.702|-8.9248|3100|l
SNO|Sakon Nakhon~|Sakon Nakhon|TH|174|17.1952|104.1185||m
SNP|Saint Paul Island~|Saint Paul Island|US|51|57.1673|-170.2205||m
SNR|Montoir~|Saint-Nazaire|FR|288|47.312|-2.1539||m
SNU|Abel Santamaria~|Santa Clara|CU|99|22.4919|-79.9419||m
SNW|Thandwe~|Thandwe|MM|236|18.4539|94.3004||m
SOB|Sarmellek/Balaton~|Sármellék|HU|265|46.6864|17.1591||m
SOC|Adi Sumarmo^|Surakarta|ID|190|-7.5145|110.75||m
SOF|Sofia^|Sofia|BG|298|42.6963|23.4196|3200|l
SOG|Sogndal~|Sogndal|NO|287|61.1581|7.137||s
SOJ|Sorkjosen~|Sørkjosen|NO|287|69.7869|20.9595||m
SOM|San Tome~|San Tomé|VE|73|8.9461|-64.145||m
SON|Santo Pekoa^|Luganville|VU|322|-15.5083|167.2187||m
SOQ|Domine Eduard Osok~|Sorong|ID|191|-0.8902|131.2906||m
SOU|Southampton~|Southampton|GB|280|50.9507|-1.3613||m
SOV|Seldovia~|Seldovia|US|51|59.4425|-151.7042||s
SOW|Show Low~|Show Low|US|131|34.2644|-110.0042||m
SPC|La Palma~|Santa Cruz de la Palma|ES|241|28.6264|-17.7556||m
SPD|Saidpur~|Saidpur|BD|181|25.7593|88.909||m
SPI|Abraham Lincoln Capital~|Springfield|US|76|39.8442|-89.6789||m
SPN|Saipan^|Saipan|MP|344|15.1222|145.7233||m
SPP|Menongue~|Menongue|AO|31|-14.6576|17.7198||m
SPR|San Pedro~|San Pedro|BZ|65|17.9171|-87.9657||m
SPS|Sheppard Air Force Base|Wichita Falls|US|76|33.9871|-98.4946|3700|m
SPU|Split~|Split|HR|305|43.5365|16.2995||m
SPX|Sphinx^|Giza|EG|12|30.1097|30.8944||m
SPY|San Pedro~|San-Pédro|CI|0|4.7467|-6.6589||m
SQD|Shangrao Sanqingshan~|Shangrao|CN|221|28.3803|117.9614||m
SQG|Tebelian~|Sintang|ID|212|0.0636|111.4735||m
SQJ|Sanming Shaxian~|Shaxian|CN|221|26.4258|117.8389||m
SQL|San Carlos~|San Carlos|US|109|37.5119|-122.2495||m
SRE|Alcantari^|Sucre|BO|107|-19.007|-65.2887||m
SRG|Jenderal Ahmad Yani^|Semarang|ID|190|-6.9792|110.3785||m
SRP|Stord~|Stord|NO|287|59.7919|5.3408||m
SRQ|Sarasota Bradenton^|Sarasota|US|126|27.3875|-82.5533||m
SRT|Soroti~|Soroti|UG|24|1.7277|33.6228||m
SRV|Stony River~|Stony River|US|51|61.7888|-156.5886||s
SRX|Gardabya~|Sirte|LY|47|31.0599|16.6107||m
SRY|Dashte Naz~|Sari|IR|227|36.6446|53.1887||m
SRZ|El Trompillo~|Santa Cruz de la Sierra|BO|107|-17.811|-63.1717||m
SSA|Deputado Luis Eduardo Magalhaes^|Salvador|BR|64|-12.9086|-38.3225|4000|l
SSG|Malabo~|Malabo|GQ|34|3.7578|8.7161||m
SSH|Sharm El Sheikh^|Sharm el-Sheikh|EG|12|27.9773|34.395|3100|l
SSJ|Sandnessjoen~|Sandnessjøen|NO|287|65.9599|12.4765||m
SSR|Sara~|Pentecost Island|VU|322|-15.473|168.1537||s
SST|Santa Teresita~|Santa Teresita|AR|54|-36.5423|-56.7218||m
SSY|M'Banza Congo~|Mbanza Kongo|AO|31|-6.2739|14.2442||m
STC|St. Cloud Municipal~|Saint Cloud|US|76|45.5456|-94.0578||m
STD|Mayor Buenaventura Vivas|Santo Domingo|VE|73|7.5651|-72.0352||m
STG|St. George Island~|Saint George Island|US|51|56.5774|-169.664||m
STI|Cibao^|Santiago de los Caballeros|DO|144|19.4029|-70.6019||m
STL|St. Louis Lambert^|St. Louis|US|76|38.7493|-90.3748|4800|l
STM|Santarem-Maestro Wilson Fonseca~|Santarém|BR|142|-2.4249|-54.7864||m
STN|London Stansted~|London|GB|280|51.8851|0.235|3100|l
STR|Stuttgart~|Stuttgart|DE|261|48.6898|9.222|3200|l
STS|Charles M. Schulz–Sonoma County~|Santa Rosa|US|109|38.51|-122.8067||m
STT|Cyril E. King~|Saint Thomas Island|VI|151|18.3375|-64.9694||m
STV|Surat^|Surat|IN|197|21.1177|72.7453||m
STW|Stavropol~|Stavropol|RU|286|45.1093|42.1129||m
STX|Henry E. Rohlsen~|Christiansted|VI|151|17.7019|-64.7986||m
SUB|Juanda^|Surabaya|ID|190|-7.3798|112.7865|3100|l
SUF|Lamezia Terme^|Lamezia Terme|IT|292|38.91|16.245||m
SUG|Surigao~|Surigao|PH|204|9.7589|125.4792||m
SUI|Babusheri~|Sokhumi|GE|226|42.8582|41.1281||m
SUJ|Satu Mare^|Satu Mare|RO|264|47.7061|22.8834||m
SUK|Sakkyryr~|Batagay-Alyta|RU|235|67.7919|130.3908||s
SUN|Friedman Memorial~|Hailey|US|69|43.5065|-114.3008||m
SUU|Travis Air Force Base|Fairfield|US|109|38.2626|-121.9275|4400|m
SUV|Nausori~|Suva|FJ|323|-18.0459|178.5598||m
SUX|Sioux Gateway~|Sioux City|US|76|42.4019|-96.3842||m
SUY|Suntar~|Suntar|RU|235|62.1847|117.6361||s
SVA|Savoonga~|Savoonga|US|51|63.6909|-170.4868||m
SVB|Sambava~|Sambava|MG|307|-14.2769|50.175||m
SVC|Grant County~ (New Mexico)|Silver City|US|82|32.6319|-108.1539||m
SVD|Argyle^|Saint Vincent|VC|152|13.1564|-61.1503||m
SVG|Stavanger~ Sola|Stavanger|NO|287|58.8821|5.6306||l
SVI|San Vicente del Caguan~||CO|68|2.15|-74.7667||m
SVJ|Svolvaer~, Helle|Svolvær|NO|287|68.245|14.6678||m
SVL|Savonlinna~|Savonlinna|FI|271|61.9442|28.9325||m
SVO|Sheremetyevo^|Moscow|RU|286|55.9783|37.3863|5100|l
SVQ|Seville~|Sevilla|ES|282|37.4179|-5.8931|3200|l
SVS|Stevens Village~|Stevens Village|US|51|66.0172|-149.0545||s
SVU|Savusavu~|Savusavu|FJ|323|-16.7988|179.3391||s
SVX|Koltsovo~|Yekaterinburg|RU|237|56.7415|60.8037|3100|l
SVZ|Juan Vicente Gomez^|San Antonio del Táchira|VE|73|7.8393|-72.4401||m
SWA|Jieyang Chaoshan~|Shantou|CN|221|23.552|116.5035||l
SWF|Stewart^|New York City|US|126|41.4984|-74.101||m
SWL|San Vicente|San Vicente|PH|204|10.525|119.2739||s
SWO|Stillwater Regional~|Stillwater|US|76|36.1589|-97.0856||m
SWQ|Sultan Muhammad Kaharuddin III~|Sumbawa Besar|ID|203|-8.4891|117.4141||s
SXB|Strasbourg~|Strasbourg|FR|288|48.5383|7.6282||l
SXK|Mathilda Batlayeri~|Saumlaki|ID|191|-7.9889|131.306||s
SXM|Princess Juliana^|Sint Maarten|SX|94|18.0409|-63.109||l
SXP|Sheldon Sea Plane Base|Nunam Iqua|US|51|62.5204|-164.8476||s
SXR|Sheikh Ul-Alam^ Srinagar|Srinagar|IN|197|33.9871|74.7742||m
SYD|Sydney~|Sydney|AU|257|-33.9503|151.183|4100|l
SYM|Pu'er Simao~|Pu'er|CN|221|22.7966|100.9622||s
SYO|Shonai~|Shonai|JP|229|38.8094|139.7906||m
SYQ|Tobias Bolanos International|San José|CR|78|9.9571|-84.1398||m
SYR|Hancock^|Syracuse|US|126|43.1091|-76.1093||l
SYS|Saskylakh~|Saskylakh|RU|235|71.9289|114.0822||m
SYU|Warraber Island~|Sue Islet|AU|249|-10.2083|142.8167||s
SYX|Sanya Phoenix^|Sanya|CN|221|18.3029|109.412|3300|l
SYY|Stornoway~|Stornoway|GB|280|58.2136|-6.322||m
SYZ|Shahid Dastgheyb^|Shiraz|IR|227|29.5402|52.5902|3700|l
SZA|Soyo~|Soyo|AO|31|-6.1406|12.3752||m
SZB|Sultan Abdul Aziz Shah~|Kuala Lumpur|MY|199|3.1306|101.5581||m
SZE|Semera~|Samara|ET|2|11.7875|40.9917||s
SZF|Samsun-Carsamba~|Samsun|TR|273|41.2544|36.5671||m
SZG|Salzburg~|Salzburg|AT|302|47.7938|13.0036||l
SZX|Shenzhen Bao'an^|Shenzhen|CN|221|22.6423|113.7972|4400|l
SZY|Olsztyn-Mazury~|Szymany|PL|304|53.4819|20.9377||m
SZZ|Solidarity Szczecin–Goleniow~|Szczecin|PL|304|53.5847|14.9022||m
TAB|A.N.R. Robinson^|Tobago|TT|133|11.1525|-60.8397||m
TAC|D. Z. Romualdez~|Tacloban|PH|204|11.2268|125.0259||m
TAE|Daegu^|Daegu|KR|220|35.8941|128.659||m
TAG|Bohol–Panglao^|Tagbilaran City|PH|204|9.5667|123.775||m
TAH|Tanna~|Tanna|VU|322|-19.4584|169.2282||m
TAI|Al Janad~|Taiz|YE|164|13.6856|44.1343||m
TAK|Takamatsu~|Takamatsu|JP|229|34.219|134.0183||m
TAL|Ralph M Calhoun~|Tanana|US|51|65.1744|-152.11||s
TAM|Tampico^|Tampico|MX|119|22.2891|-97.8702||m
TAO|Qingdao Jiaodong^|Qingdao|CN|221|36.3607|120.0885|3900|l
TAP|Tapachula^|Tapachula|MX|119|14.7943|-92.3701||m
TAS|Tashkent^|Tashkent|UZ|225|41.2558|69.2825|3300|l
TAT|Poprad/Tatry~|Poprad|SK|262|49.0733|20.2481||m
TAY|Tartu~|Ülenurme|EE|300|58.3097|26.6909||m
TAZ|Dashoguz~|Daşoguz|TM|169|41.7637|59.8341||m
TBB|Tuy Hoa~|Tuy Hòa|VN|186|13.0484|109.334||m
TBG|Tabubil~|Tabubil|PG|342|-5.2747|141.227||s
TBH|Tugdan~|Tablas Island|PH|204|12.3158|122.082||m
TBI|New Bight~|Cat Island|BS|125|24.315|-75.4536||m
TBJ|Tabarka-Ain Draham~|Tabarka|TN|48|36.9783|8.8764||m
TBN|Forney Army Air Field|Fort Leonard Wood|US|76|37.7414|-92.1406||m
TBO|Tabora~|Tabora|TZ|16|-5.0734|32.8347||s
TBP|Capitan FAP Pedro Canga Rodriguez~|Tumbes|PE|108|-3.5508|-80.384||m
TBS|Tbilisi^|Tbilisi|GE|226|41.668|44.9525||l
TBT|Tabatinga^|Tabatinga|BR|134|-4.2514|-69.9396||m
TBU|Fua'amotu^|Nuku‘alofa|TO|347|-21.2422|-175.1419||m
TBZ|Tabriz~|Tabriz|IR|227|38.1337|46.2355||m
TCA|Tennant Creek~|Tennant Creek|AU|251|-19.6335|134.1787||m
TCB|Treasure Cay~|Treasure Cay|BS|125|26.7453|-77.3912||m
TCG|Tacheng~|Tacheng|CN|232|46.6706|83.3397||s
TCO|La Florida~|Tumaco|CO|68|1.8144|-78.7493||m
TCP|Taba^|Taba|EG|12|29.5889|34.7769|3100|m
TCQ|Tacna~|Tacna|PE|108|-18.0532|-70.2759||m
TCR|Tuticorin~|Thoothukudi|IN|197|8.7242|78.0259||s
TCT|Takotna~|Takotna|US|51|62.9928|-156.0656||s
TCZ|Tengchong Tuofeng~|Tengchong Xian|CN|221|24.9394|98.482||m
TDG|Tandag~|Tandag|PH|204|9.0721|126.1712||m
TDK|Taldykorgan~|Taldykorgan|KZ|165|45.1226|78.4428||m
TDX|Trat~|Trat|TH|174|12.274|102.3187||m
TEB|Teterboro~|Teterboro|US|126|40.8497|-74.0622||m
TEE|Cheikh Larbi Tebessi~|Tébessa|DZ|3|35.4286|8.1241||m
TEK|Tatitlek~|Tatitlek|US|51|60.8719|-146.6882||s
TEN|Tongren~|Tongren|CN|221|27.8837|109.299||m
TEQ|Corlu~|Tekirdağ|TR|273|41.1382|27.9189||m
TER|Lajes Field|Terceira Island|PT|239|38.7644|-27.0935||m
TET|Matundo~|Tete|MZ|35|-16.1033|33.6389||m
TEX|Telluride Regional~|Telluride|US|82|37.9535|-107.901||m
TEZ|Tezpur~|Tezpur|IN|197|26.7068|92.7779||m
TFF|Tefe~|Tefé|BR|111|-3.3798|-64.7242||m
TFI|Tufi~|Tufi|PG|342|-9.0777|149.3167||s
TFN|Tenerife North~|Santa Cruz de Tenerife|ES|241|28.4827|-16.3418|3100|l
TFS|Tenerife South~|Santa Cruz de Tenerife|ES|241|28.0445|-16.5724|3100|l
TFU|Chengdu Tianfu~|Chengdu|CN|221|30.2963|104.457|5400|l
TGD|Podgorica~|Podgorica|ME|289|42.3594|19.2519||l
TGG|Sultan Mahmud~|Kuala Terengganu|MY|199|5.38|103.1044||m
TGH|Tongoa~|Tongoa Island|VU|322|-16.8911|168.551||s
TGJ|Tiga~|Île Tiga|NC|338|-21.0984|167.8029||m
TGK|Taganrog Yuzhny~|Taganrog|RU|286|47.1985|38.8478||m
TGM|Targu Mures~|Târgu Mureş|RO|264|46.4678|24.4125||m
TGO|Tongliao~|Tongliao|CN|221|43.557|122.2046||m
TGQ|Tangara Da Serra~||BR|71|-14.6564|-57.4486||s
TGR|Touggourt~|Touggourt|DZ|3|33.0669|6.0892||m
TGT|Tanga~|Tanga|TZ|16|-5.0922|39.0717||m
TGU|Toncontin~|Tegucigalpa|HN|153|14.0601|-87.2197||m
TGZ|Angel Albino Corzo^|Tuxtla|MX|119|16.5636|-93.0225||m
THD|Tho Xuan~|Thanh Hóa|VN|186|19.9025|105.4692||s
THE|Teresina~|Teresina|BR|64|-5.0633|-42.8211||m
THG|Thangool~|Thangool|AU|249|-24.4942|150.5764||m
THL|Tachilek~|Tachilek|MM|236|20.4839|99.9353||m
THN|Trollhattan/Vanersborg~|Trollhättan|SE|299|58.3178|12.3447||m
THQ|Tianshui Maijishan~|Tianshui|CN|221|34.5562|105.865||m
THR|Mehrabad^|Tehran|IR|227|35.6885|51.3126|3600|l
THS|Sukhothai~|Sukhothai|TH|174|17.238|99.8182||m
THU|Pituffik Space Base|Pituffik|GL|154|76.5333|-68.7||m
THX|Turukhansk~|Turukhansk|RU|198|65.7972|87.9353||s
TIA|Tirana^|Tirana|AL|301|41.4147|19.7205||l
TIF|Taif~|Ta’if|SA|217|21.4887|40.536|3100|m
TIH|Tikehau Atoll~|Tikehau|PF|345|-15.1186|-148.2338||m
TIJ|Tijuana^|Tijuana|MX|156|32.541|-116.9705||l
TIM|Mozes Kilangin~|Tembagapura|ID|191|-4.5257|136.8875||m
TIN|Tindouf~|Tindouf|DZ|3|27.7012|-8.1632||m
TIR|Tirupati~|Tirupati|IN|197|13.6357|79.5429||s
TIU|Timaru~|Timaru|NZ|317|-44.3034|171.2263||m
TIV|Tivat~|Tivat|ME|289|42.4036|18.7256||m
TIW|Tacoma Narrows~|Tacoma|US|109|47.2676|-122.5765||m
TIZ|Tari~|Tari|PG|342|-5.845|142.948||s
TJA|Capitan Oriel Lea Plaza~|Tarija|BO|107|-21.5557|-64.7013||m
TJG|Tanjung Warukin~||ID|203|-2.2166|115.436||m
TJH|Tajima~|Toyooka|JP|229|35.5137|134.7877||m
TJK|Tokat~|Tokat|TR|273|40.3152|36.3817|3600|m
TJL|Tres Lagoas~|Três Lagoas|BR|71|-20.7536|-51.6813||s
TJM|Roshchino^|Tyumen|RU|237|57.1709|65.3182|3300|m
TJN|Takume~|Takume|PF|345|-15.8506|-142.2669||m
TJQ|H.A.S. Hanandjoeddin~|Tanjung Pandan|ID|190|-2.744|107.7545||s
TJS|Tanjung Harapan~|Tanjung Selor|ID|203|2.8364|117.3736||s
TJU|Kulyab~|Kŭlob|TJ|184|37.9883|69.8067||m
TKD|Takoradi~|Takoradi|GH|1|4.8927|-1.7739||m
TKF|Truckee Tahoe~|Truckee|US|109|39.3179|-120.1405||m
TKG|Radin Inten II~|Bandar Lampung|ID|190|-5.2428|105.1758||m
TKJ|Tok Junction~|Tok|US|51|63.3295|-142.9536||s
TKK|Chuuk^|Weno|FM|320|7.4574|151.842||m
TKN|Tokunoshima~|Tokuno Shima|JP|229|27.8333|128.8833||m
TKP|Takapoto~|Takapoto|PF|345|-14.7096|-145.246||m
TKQ|Kigoma~|Kigoma|TZ|16|-4.885|29.67||s
TKS|Tokushima Awaodori~|Tokushima|JP|229|34.1328|134.6065||m
TKU|Turku~|Turku|FI|271|60.5123|22.2728||m
TKV|Tatakoto~|Tatakoto Atoll|PF|345|-17.3553|-138.445||s
TKX|Takaroa~|Takaroa Atoll|PF|345|-14.4577|-145.0264||m
TLA|Teller~|Teller|US|51|65.2404|-166.3395||s
TLC|Toluca^|Mexico City|MX|119|19.3371|-99.566|3700|l
TLE|Toliara~|Toliara|MG|307|-23.3888|43.7239||m
TLH|Tallahassee^|Tallahassee|US|126|30.3958|-84.3444||m
TLI|Sultan Bantilan~|Toli-Toli|ID|203|-1.0298|120.817||m
TLK|Talakan~|Talakan|RU|235|59.8817|111.0455||s
TLL|Tallinn~|Tallinn|EE|300|59.4133|24.8366|3300|l
TLM|Zenata~|Tlemcen|DZ|3|35.0167|-1.45||m
TLN|Hyeres~|Toulon|FR|288|43.0935|6.1593||m
TLQ|Turpan Jiaohe~|Turpan|CN|232|43.0306|89.1006||m
TLS|Toulouse-Blagnac~|Toulouse|FR|288|43.6299|1.3631|3700|l
TLT|Tuluksak~|Tuluksak|US|51|61.0877|-160.9233||s
TLU|Tolu~|Santiago de Tolú|CO|68|9.5167|-75.5833||s
TLV|Ben Gurion~|Tel Aviv|IL|192|32.0129|34.8808|3500|l
TLY|Plastun~|Plastun|RU|234|44.8147|136.2893||s
TMC|Lede Kalumbang~|Tambolaka|ID|203|-9.4097|119.2445||s
TME|Gabriel Vargas Santos~|Tame|CO|68|6.4546|-71.7521||m
TMH|Tanahmerah~|Tanah Merah|ID|191|-6.0967|140.3035||m
TMI|Tumling Tar~||NP|196|27.315|87.1933||s
TMJ|Termez~||UZ|225|37.2867|67.3092||m
TML|Tamale~|Tamale|GH|1|9.5572|-0.8632||m
TMM|Toamasina Ambalamanasy~|Toamasina|MG|307|-18.11|49.3922||m
TMP|Tampere-Pirkkala~|Tampere|FI|271|61.4204|23.6176||m
TMR|Aguenar - Hadj Bey Akhamok~|Tamanghasset|DZ|3|22.8151|5.4414|3200|m
TMS|Sao Tome Island~|São Tomé|ST|46|0.3782|6.7122||m
TMT|Trombetas~|Porto Trombetas|BR|142|-1.4896|-56.3968||m
TMW|Tamworth Regional~|Tamworth|AU|257|-31.0845|150.8485||m
TMX|Timimoun~|Timimoun|DZ|3|29.2417|0.2841||m
TNA|Jinan Yaoqiang^|Jinan|CN|221|36.8572|117.216|3400|l
TNC|Tin City Air Force Station|Tin City|US|51|65.5639|-167.9189||s
TND|Trinidad~|Trinidad|CU|99|21.7885|-79.9972||m
TNE|New Tanegashima~|Tanega Shima|JP|229|30.6048|130.9929||m
TNG|Tangier Ibn Battouta~|Tangier|MA|13|35.7317|-5.9211|3300|l
TNH|Tonghua Sanyuanpu~|Tonghua|CN|221|42.2539|125.7039||m
TNJ|Raja Haji Fisabilillah~|Tanjung Pinang|ID|190|0.9192|104.5361||s
TNK|Tununak~|Tununak|US|51|60.5695|-165.2463||s
TNN|Tainan~|Tainan|TW|224|22.9504|120.2056||m
TNO|Tamarindo~|Tamarindo|CR|78|10.314|-85.8155||s
TNR|Ivato^|Antananarivo|MG|307|-18.7969|47.4788|3100|l
TOB|Tobruk~|Tobruk|LY|47|31.861|23.907||s
TOD|Tioman~|Pulau Tioman|MY|199|2.818|104.1598||m
TOE|Tozeur–Nefta^|Tozeur|TN|48|33.9396|8.1011||m
TOF|Tomsk~|Tomsk|RU|230|56.388|85.2099||m
TOG|Togiak Village~|Togiak|US|51|59.0529|-160.3977||m
TOL|Toledo Express~|Toledo|US|126|41.5925|-83.8069||m
TOM|Tombouctou~|Timbuktu|ML|5|16.7322|-3.0053||m
TOS|Tromso~|Tromsø|NO|287|69.6831|18.9188||l
TOU|Touho~|Touho|NC|338|-20.79|165.2595||m
TOW|Luis dal Canalle Filho~|Toledo|BR|145|-24.6863|-53.6975||s
TOY|Toyama~|Toyama|JP|229|36.6424|137.1895||m
TPA|Tampa^|Tampa|US|126|27.9781|-82.532|3500|l
TPE|Taiwan Taoyuan^|Taipei|TW|224|25.0776|121.2334|3700|l
TPJ|Taplejung~|Tāplejuṅ|NP|196|27.3509|87.6953||m
TPP|Cad. FAP Guillermo del Castillo Paredes~|Tarapoto|PE|108|-6.5122|-76.3696||m
TPQ|Tepic~|Tepic|MX|115|21.4195|-104.8425||m
TPS|Trapani-Birgi~|Trapani|IT|292|37.9114|12.4879||m
TQO|Felipe Carrillo Puerto^|Tulum|MX|72|20.1667|-87.6667||m
TRA|Tarama~||JP|229|24.6538|124.6768||m
TRC|Torreon^|Torreón|MX|122|25.5631|-103.3987||m
TRD|Trondheim~ Vaernes|Trondheim|NO|287|63.4577|10.9179||l
TRE|Tiree~|Tiree|GB|280|56.5006|-6.8714||m
TRF|Torp Sandefjord~|Oslo|NO|287|59.1863|10.2586||l
TRG|Tauranga City~|Tauranga|NZ|317|-37.6709|176.1977||m
TRI|Tri-Cities Regional~||US|126|36.4719|-82.4073||m
TRK|Juwata^|Tarakan|ID|203|3.3264|117.5686||m
TRN|Turin~|Turin|IT|292|45.2007|7.6496|3200|l
TRO|Taree~|Taree|AU|257|-31.8903|152.509||m
TRR|China Bay~|Trincomalee|LK|179|8.539|81.1819||m
TRS|Trieste - Friuli Venezia Giulia~|Trieste|IT|292|45.8279|13.4667||m
TRT|Toraja~||ID|203|-3.1858|119.9177||m
TRU|Trujillo~|Trujillo|PE|108|-8.0814|-79.1088||m
TRV|Thiruvananthapuram^|Thiruvananthapuram|IN|197|8.4821|76.9202|3300|l
TRW|Bonriki~|Tarawa|KI|346|1.3816|173.147||m
TRZ|Tiruchirapalli^|Tiruchirappalli|IN|197|10.7659|78.7158||m
TSA|Taipei Songshan~|Taipei|TW|224|25.0628|121.5519||m
TSF|Treviso~|Venice|IT|292|45.6484|12.1944||m
TSJ|Tsushima~|Tsushima|JP|229|34.2862|129.3264||m
TSM|Taos~|Taos|US|82|36.4592|-105.6753||m
TSN|Tianjin Binhai^|Tianjin|CN|221|39.1264|117.3584|3700|l
TSR|Timisoara Traian Vuia^|Timişoara|RO|264|45.8098|21.3379||m
TST|Trang~|Trang|TH|174|7.5|99.6167||m
TSV|Townsville~|Townsville|AU|249|-19.247|146.765||m
TTA|Tan Tan~|Tan-Tan|MA|13|28.4482|-11.1614||m
TTE|Sultan Babullah~|Ternate Island|ID|191|0.8322|127.3791||m
TTJ|Tottori~|Tottori-shi|JP|229|35.5259|134.1676||m
TTN|Trenton-Mercer~|Philadelphia|US|126|40.2781|-74.8125||m
TTQ|Barra de Tortuguero~|Tortuguero|CR|78|10.4177|-83.6||m
TTT|Taitung~|Taitung|TW|224|22.7568|121.106||m
TTU|Sania Ramel~|Tétouan|MA|13|35.5958|-5.3123||m
TUA|Tulcan~|Tulcán|EC|96|0.8095|-77.7081||m
TUB|Tubuai Island~|Tubuaï|PF|345|-23.3654|-149.5245||m
TUC|Teniente Benjamin Matienzo~|San Miguel de Tucumán|AR|54|-26.8361|-65.1075||m
TUF|Val de Loire~|Tours|FR|288|47.4322|0.7266||m
TUG|Tuguegarao~|Tuguegarao|PH|204|17.6411|121.7317||m
TUI|Turaif~|Turaif|SA|217|31.6887|38.7338||m
TUK|Turbat~|Turbat|PK|195|25.9864|63.0302||m
TUL|Tulsa^|Tulsa|US|76|36.2004|-95.8874|3100|l
TUN|Tunis-Carthage^|Tunis|TN|48|36.8524|10.2317|3200|l
TUO|Taupo~|Taupo|NZ|317|-38.7414|176.0823||m
TUP|Tupelo Regional~|Tupelo|US|76|34.2681|-88.7699||m
TUR|Tucurui~|Tucuruí|BR|64|-3.786|-49.7203||m
TUS|Tucson^|Tucson|US|131|32.1207|-110.9374||m
TUU|Tabuk Regional~|Tabuk|SA|217|28.3816|36.6225|3800|m
TVC|Cherry Capital~|Traverse City|US|83|44.7376|-85.5796||m
TVF|Thief River Falls Regional~|Thief River Falls|US|76|48.0661|-96.185||m
TVS|Tangshan Sannuhe~|Tangshan|CN|221|39.7188|117.9979||s
TVU|Matei~|Taveuni|FJ|323|-16.6907|-179.8772||s
TVY|Dawei~|Dawei|MM|236|14.1|98.2||m
TWA|Twin Hills~|Twin Hills|US|51|59.0738|-160.277||s
TWC|Tumxuk (Tumushuke) Tangwangcheng~|Tumxuk|CN|232|39.8881|79.2319||s
TWF|Magic Valley Regional~|Twin Falls|US|69|42.4819|-114.4867||m
TWT|Sanga Sanga~|Bongao|PH|204|5.0443|119.741||m
TWU|Tawau~|Tawau|MY|199|4.3131|118.1215||m
TXE|Takengon Rembele~|Takengon|ID|190|4.7212|96.849||m
TXK|Texarkana Municipal~|Texarkana|US|76|33.4564|-93.9892||m
TXN|Huangshan Tunxi^|Huangshan|CN|221|29.7314|118.2542||m
TYF|Torsby~|Torsby|SE|299|60.1545|12.9966||m
TYL|Captain FAP Victor Montes Arias~|Talara|PE|108|-4.5754|-81.2545||m
TYN|Taiyuan Wusu^|Taiyuan|CN|221|37.7469|112.6285|3200|l
TYR|Tyler Pounds Regional~|Tyler|US|76|32.3516|-95.4101||m
TYS|McGhee Tyson~|Knoxville|US|126|35.8056|-83.9897||m
TZA|Belize City Municipal~|Belize City|BZ|65|17.5158|-88.1944||m
TZL|Tuzla^|Tuzla|BA|294|44.4586|18.7248||m
TZN|South Andros~|South Andros|BS|125|24.1584|-77.5888||m
TZX|Trabzon~|Trabzon|TR|273|40.995|39.7897||l
UAH|Ua Huka~|Ua Huka|PF|334|-8.9333|-139.55||s
UAK|Narsarsuaq~|Narsarsuaq|GL|90|61.1626|-45.4179||m
UAP|Ua Pou~|Ua Pou Island|PF|334|-9.3435|-140.0813||s
UAQ|San Juan~|San Juan|AR|54|-31.5715|-68.4182||m
UBA|Uberaba~|Uberaba|BR|145|-19.7647|-47.9661||m
UBB|Mabuiag Island~||AU|249|-9.95|142.1833||s
UBJ|Yamaguchi Ube~|Ube|JP|229|33.9334|131.2749||m
UBN|Chinggis Khaan^|Ulan Bator|MN|231|47.6469|106.82|3300|l
UBP|Ubon Ratchathani^|Ubon Ratchathani|TH|174|15.2465|104.8707||m
UCB|Ulanqab (Wulanchabu) Jining~|Ulanqab|CN|221|41.1274|113.11||m
UCT|Ukhta~|Ukhta|RU|286|63.5667|53.8||m
UDI|Uberlandia~|Uberlândia|BR|145|-18.8893|-48.2301||m
UDJ|Uzhhorod^|Uzhhorod|UA|277|48.6363|22.2713||m
UDR|Maharana Pratap~|Udaipur|IN|197|24.6192|73.8913||m
UEL|Quelimane~|Quelimane|MZ|35|-17.8577|36.8715||m
UEO|Kume-jima~|Kumejima|JP|229|26.3653|126.7194||m
UET|Quetta~|Quetta|PK|195|30.2515|66.9379||m
UFA|Ufa^|Ufa|RU|237|54.5624|55.8757|3600|l
UGA|Bulgan~|Bulgan|MN|231|48.855|103.476||m
UGC|Urgench~|Urganch|UZ|225|41.5848|60.633||m
UGU|Bilogai-Sugapa~||ID|191|-3.7333|137.0333||m
UIB|El Carano~|Quibdó|CO|68|5.6906|-76.6419||m
UIH|Phu Cat~|Qui Nhon|VN|186|13.955|109.0422||m
UII|Utila~|Utila|HN|153|16.1131|-86.8803||s
UIN|Quincy Regional~|Quincy|US|76|39.9442|-91.1972||m
UIO|Mariscal Sucre^|Quito|EC|96|-0.1241|-78.3544|3600|l
UIP|Pluguffan~|Quimper|FR|288|47.9744|-4.1708||m
UKB|Kobe~|Osaka|JP|229|34.6373|135.2284||m
UKG|Ust-Kuyga~|Ust-Kuyga|RU|234|70.011|135.645||s
UKK|Ust-Kamenogorsk~|Ust-Kamenogorsk|KZ|165|50.0351|82.4977||m
UKX|Ust-Kut~|Ust’-Kut|RU|189|56.85|105.7333||m
ULH|Prince Abdul Majeed bin Abdulaziz~|Al-'Ula|SA|217|26.4809|38.1167||m
ULK|Lensk~|Lensk|RU|235|60.7225|114.8315||m
ULP|Quilpie~|Quilpie|AU|249|-26.6082|144.2576||m
ULU|Gulu~|Gulu|UG|24|2.8056|32.2718||m
ULV|Ulyanovsk Baratayevka~|Ulyanovsk|RU|293|54.2683|48.2267||m
ULY|Ulyanovsk Vostochny~|Ulyanovsk|RU|293|54.401|48.8027|3600|m
UME|Umea~|Umeå|SE|299|63.7933|20.2895||m
UMS|Ust-Maya~|Ust-Maya|RU|235|60.3568|134.4367||s
UMU|Umuarama~|Umuarama|BR|145|-23.7983|-53.3133||s
UNA|Una~|Una|BR|64|-15.3533|-38.9972||s
UNG|Kiunga~|Kiunga|PG|342|-6.1256|141.286||s
UNI|Union Island~|Union Island|VC|152|12.6001|-61.4119||m
UNK|Unalakleet~|Unalakleet|US|51|63.8819|-160.7994||m
UNN|Ranong~|Ranong|TH|174|9.7776|98.5855||m
UOL|Pogogul~|Kabupaten Buol|ID|203|1.159|121.428||s
UPG|Sultan Hasanuddin^|Makassar|ID|203|-5.0733|119.5445|3700|l
UPN|Licenciado y General Ignacio Lopez Rayon~|Uruapan|MX|119|19.4023|-102.038||m
URA|Oral Ak Zhol~|Oral|KZ|210|51.1537|51.5386||m
URC|Urumqi Diwopu^|Ürümqi|CN|221|43.9171|87.4727|3800|l
URE|Kuressaare~|Kuressaare|EE|300|58.2321|22.5094||m
URG|Ruben Berta~|Uruguaiana|BR|145|-29.7834|-57.036||m
URJ|Uraj~|Uray|RU|237|60.1033|64.8267||m
URO|Boos~|Rouen|FR|288|49.3886|1.1875||m
URS|Kursk Vostochny~|Kursk|RU|286|51.751|36.2831||m
URT|Surat Thani~|Surat Thani|TH|174|9.1339|99.1432||m
URY|Gurayat~|Qurayyat|SA|217|31.4096|37.275||m
USA|Concord–Padgett Regional~|Concord|US|126|35.3851|-80.7112||m
USH|Malvinas Argentinas~|Ushuaia|AR|59|-54.8433|-68.2957||m
USJ|Usharal~|Usharal|KZ|165|46.1903|80.8314||s
USK|Usinsk~|Usinsk|RU|286|66.0024|57.375||m
USM|Koh Samui~|Ko Samui Island|TH|174|9.5512|100.0629||m
USN|Ulsan~|Ulsan|KR|220|35.5937|129.356||m
USR|Ust-Nera~|Ust-Nera|RU|234|64.5494|143.1108||m
UST|St. Augustine~|Saint Augustine|US|126|29.9593|-81.3378||m
USU|Busuanga~|Busuanga|PH|204|12.1198|120.0987||m
UTH|Udon Thani^|Udon Thani|TH|174|17.3864|102.788||m
UTN|Upington~|Upington|ZA|22|-28.3996|21.2632|3500|m
UTP|Utapao~|U-Tapao|TH|174|12.6799|101.005||m
UTT|Mthatha~|Mthatha|ZA|22|-31.5463|28.6753||m
UUA|Bugulma~||RU|286|54.634|52.791||m
UUD|Ulan-Ude~|Ulan-Ude|RU|189|51.8098|107.441||m
UUS|Yuzhno-Sakhalinsk~|Yuzhno-Sakhalinsk|RU|218|46.8853|142.7216||m
UVE|Ouvea~|Ouvéa|NC|338|-20.6424|166.572||m
UVF|Hewanorra~|Saint Lucia Island|LC|150|13.7332|-60.9526||l
UYL|Nyala~|Nyala|SD|25|12.0534|24.9562||m
UYN|Yulin Yuyang~|Yulinshi|CN|221|38.2692|109.731|4000|l
UYU|Uyuni~|Uyuni|BO|107|-20.4413|-66.8574||s
VAA|Vaasa~|Vaasa|FI|271|63.0435|21.7601||m
VAI|Vanimo~|Vanimo|PG|342|-2.6873|141.299||m
VAK|Chevak~|Chevak|US|51|61.5408|-165.601||s
VAM|Villa^ Maamigili|Maamingili Island|MV|312|3.4706|72.8358||m
VAN|Van Ferit Melen~|Van|TR|273|38.4699|43.3373||m
VAO|Suavanao~|Suavanao|SB|327|-7.5856|158.731||s
VAR|Varna~|Varna|BG|298|43.232|27.8252||l
VAS|Sivas~|Sivas|TR|273|39.8139|36.9042||s
VAV|Lupepau'u~|ʻUtu Vavaʻu|TO|347|-18.5855|-173.9644||m
VAW|Vardo~|Vardø|NO|287|70.3547|31.0456||m
VBS|Montichiari~|Verona|IT|292|45.4254|10.3265||m
VBV|Vanua Balavu~|Vanuabalavu Island|FJ|323|-17.269|-178.976||s
VBY|Visby~|Visby|SE|299|57.6604|18.3382||m
VCA|Can Tho~|Cần Thơ|VN|186|10.0852|105.7115||m
VCE|Venice Marco Polo~|Venice|IT|292|45.5057|12.3508|3200|l
VCL|Chu Lai^|Chu Lai|VN|186|15.4139|108.7031||s
VCP|Viracopos^|São Paulo|BR|145|-23.0074|-47.1345|3200|l
VCS|Con Dao~|Côn Sơn Island|VN|186|8.7325|106.6289||m
VCT|Victoria Regional~|Victoria|US|76|28.8511|-96.9144||m
VDC|Glauber Rocha~|Vitória da Conquista|BR|64|-14.9078|-40.9147||m
VDE|Hierro~|Valverde|ES|241|27.814|-17.8849||m
VDH|Dong Hoi~|Đồng Hới|VN|186|17.515|106.5906||m
VDM|Gobernador Edgardo Castello~|Viedma|AR|54|-40.87|-62.9965||m
VDO|Van Don^|Cẩm Phả|VN|186|21.1178|107.4142||m
VDS|Vadso~|Vadsø|NO|287|70.065|29.8453||m
VDZ|Valdez Municipal~|Valdez|US|51|61.1325|-146.2389||m
VEE|Venetie~|Venetie|US|51|67.0087|-146.3665||s
VEL|Vernal Regional~|Vernal|US|82|40.4389|-109.5103||m
VER|Veracruz^|Veracruz|MX|119|19.1423|-96.1832||m
VFA|Victoria Falls~|Victoria Falls|ZW|21|-18.0931|25.8403||m
VGA|Vijayawada~|Vijayawada|IN|197|16.5294|80.7972||m
VGO|Vigo~|Vigo|ES|282|42.2319|-8.6268||m
VHM|Vilhelmina~|Vilhelmina|SE|299|64.579|16.8335||m
VHV|Verkhnevilyuysk~|Verkhnevilyuysk|RU|235|63.4592|120.2764||s
VIE|Vienna^|Vienna|AT|302|48.1057|16.5623|4400|l
VIG|El Vigia~|El Vigía|VE|73|8.6241|-71.6728||m
VII|Vinh^|Vinh|VN|186|18.7389|105.6706||m
VIJ|Virgin Gorda~|Virgin Gorda|VG|158|18.4503|-64.4277||s
VIL|Dakhla~|Dakhla|MA|13|23.7145|-15.9291||m
VIT|Vitoria~|Gasteiz / Vitoria|ES|282|42.8828|-2.7245||m
VIX|Eurico de Aguiar Salles~|Vitória|BR|145|-20.2568|-40.2896||m
VKG|Rach Gia~|Rạch Giá|VN|186|9.9582|105.1327||m
VKO|Vnukovo^|Moscow|RU|286|55.5978|37.2606|3400|l
VKT|Vorkuta~|Vorkuta|RU|286|67.4862|63.9952||m
VLC|Valencia~|Valencia|ES|282|39.49|-0.4834|3200|l
VLD|Valdosta Regional~|Valdosta|US|126|30.7841|-83.2724||m
VLI|Bauerfield^|Port-Vila|VU|322|-17.6982|168.3175||l
VLL|Valladolid~|Valladolid|ES|282|41.7058|-4.8446||m
VLN|Arturo Michelena^|Valencia|VE|73|10.1543|-67.9225||m
VLS|Valesdir~|Valesdir|VU|322|-16.8003|168.179||s
VLV|Colonel Antonio Nicolas Briceno~|Valera|VE|73|9.34|-70.5859||m
VMU|Baimuru~|Baimuru|PG|342|-7.4969|144.8199||m
VNO|Vilnius^|Vilnius|LT|303|54.6341|25.2858||l
VNS|Lal Bahadur Shastri^|Varanasi|IN|197|25.4497|82.8537||m
VNX|Vilanculos~|Vilankulo|MZ|35|-22.0172|35.3127||m
VNY|Van Nuys~|Los Angeles|US|109|34.2102|-118.4902||m
VOG|Volgograd^|Volgograd|RU|286|48.7803|44.3357||m
VOL|Nea Anchialos~|Volos|GR|259|39.2203|22.7927||m
VOZ|Voronezh^|Voronezh|RU|286|51.8124|39.227||m
VPE|Ongiva~|Ondjiva|AO|31|-17.0474|15.6896||m
VPS|Destin Fort Walton Beach~|Destin|US|76|30.4891|-86.5298|3200|m
VPY|Chimoio~|Chimoio|MZ|35|-19.1489|33.4269||m
VQS|Antonio Rivera Rodriguez~|Vieques Island|PR|135|18.1341|-65.488||m
VRA|Juan Gualberto Gomez~|Varadero|CU|99|23.0344|-81.4353|3300|l
VRB|Vero Beach Municipal~|Vero Beach|US|126|27.6525|-80.4136||m
VRC|Virac~|Virac|PH|204|13.5796|124.2119||m
VRK|Varkaus~|Varkaus|FI|271|62.1711|27.8686||m
VRL|Vila Real~|Vila Real|PT|278|41.2759|-7.7193||m
VRN|Valerio Catullo~|Verona|IT|292|45.3969|10.8904|3100|l
VSA|Carlos Rovirosa Perez^|Villahermosa|MX|119|17.9924|-92.819||m
VSE|Viseu~|Viseu|PT|278|40.7227|-7.8892||m
VST|Vasteras/Hasslo~|Stockholm|SE|299|59.5892|16.6306||m
VTE|Wattay^|Vientiane|LA|233|17.9883|102.5633||m
VTU|Hermanos Ameijeiras~|Las Tunas|CU|99|20.9856|-76.9398||m
VTZ|Visakhapatnam~|Visakhapatnam|IN|197|17.7236|83.2277||m
VUP|Valledupar~|Valledupar|CO|68|10.4367|-73.2528||m
VVC|La Vanguardia~|Villavicencio|CO|68|4.1679|-73.6137||m
VVI|Viru Viru^|Santa Cruz de la Sierra|BO|107|-17.6447|-63.1354|3300|l
VVO|Vladivostok^|Vladivostok|RU|234|43.3991|132.1555||l
VVZ|Illizi~|Illizi|DZ|3|26.7235|8.6227||m
VXC|Lichinga~|Lichinga|MZ|35|-13.274|35.2663||m
VXE|Cesaria Evora^|São Vicente|CV|242|16.8373|-25.0544||m
VXO|Vaxjo-Kronoberg~|Växjö|SE|299|56.9251|14.732||m
VYI|Vilyuysk~|Vilyuysk|RU|235|63.7561|121.6942||m
WAA|Wales~|Wales|US|51|65.6172|-168.0908||s
WAE|Wadi Ad Dawasir~|Wadi ad-Dawasir|SA|217|20.4984|45.2044||m
WAG|Wanganui~|Whanganui|NZ|317|-39.9609|175.0244||m
WAT|Waterford~|Waterford|IE|268|52.1889|-7.0815||m
WAW|Warsaw Chopin~|Warsaw|PL|304|52.164|20.9687|3400|l
WBB|Stebbins~|Stebbins|US|51|63.5154|-162.2846||s
WBM|Wapenamanda~|Wapenamanda|PG|342|-5.6433|143.8955||m
WBQ|Beaver~|Beaver|US|51|66.3622|-147.4083||s
WDH|Hosea Kutako^|Windhoek|NA|49|-22.4806|17.4694|3800|l
WDS|Shiyan Wudangshan~|Shiyan|CN|221|32.5899|110.9064||m
WEF|Weifang~|Weifang|CN|221|36.6411|119.1135||m
WEH|Weihai~|Weihai|CN|221|37.1881|122.2361||m
WEI|Weipa~|Weipa|AU|249|-12.6813|141.9247||m
WGA|Wagga Wagga~|Wagga Wagga|AU|257|-35.1599|147.4663||m
WGE|Walgett~|Walgett|AU|257|-30.0333|148.1333||m
WGN|Shaoyang Wugang~|Wugang|CN|221|26.802|110.642||m
WGP|Waingapu~|Waingapu|ID|203|-9.6667|120.3||s
WHA|Wuhu Xuanzhou~|Wuhu|CN|221|31.1044|118.6672||m
WHK|Whakatane~|Whakatane|NZ|317|-37.9247|176.9175||m
WIC|Wick~|Wick|GB|280|58.4569|-3.0867||m
WIL|Wilson~|Nairobi|KE|40|-1.318|36.8132||m
WIN|Winton~|Winton|AU|249|-22.3637|143.0843||m
WJR|Wajir~|Wajir|KE|40|1.7332|40.0916||m
WJU|Wonju~|Wŏnju|KR|220|37.4419|127.9658||m
WKA|Wanaka~|Wanaka|NZ|317|-44.7234|169.2442||m
WKJ|Hokkaido~|Wakkanai|JP|229|45.3994|141.7974||m
WKK|Aleknagik~|Aleknagik|US|51|59.2778|-158.6111||m
WLG|Wellington^|Wellington|NZ|317|-41.3261|174.8065||l
WLH|Walaha~|Walaha|VU|322|-15.4129|167.6916||s
WLK|Selawik~|Selawik|US|51|66.6028|-159.9833||s
WLP|West Angelas~|West Angelas Mine|AU|256|-23.1357|118.7074||s
WLS|Wallis Island~|Wallis Island|WF|349|-13.2383|-176.1995||m
WMI|Warsaw-Modlin~|Nowy Dwór Mazowiecki|PL|304|52.4511|20.6517||m
WMN|Maroantsetra~|Maroantsetra|MG|307|-15.4365|49.6903||m
WMO|White Mountain~|White Mountain|US|51|64.6869|-163.4067||s
WMT|Zunyi Maotai~|Zunyi|CN|221|27.9681|106.4389||m
WMX|Wamena~|Wamena|ID|191|-4.0999|138.9536||m
WNA|Napakiak Sea Plane Base|Napakiak|US|51|60.6904|-161.9785||s
WNH|Wenshan Puzhehei~|Wenshan City|CN|221|23.5667|104.3309||s
WNI|Matahora~|Wangi-wangi Island|ID|203|-5.294|123.634||m
WNP|Naga~|Naga|PH|204|13.5872|123.27||m
WNR|Windorah~|Windorah|AU|249|-25.4167|142.6667||m
WNS|Nawabshah~|Nawabshah|PK|195|26.2194|68.3922||m
WNZ|Wenzhou Longwan^|Wenzhou|CN|221|27.9085|120.8522|3200|l
WOL|Shellharbour~|Wollongong|AU|257|-34.5667|150.7833||m
WOS|Wonsan Kalma~|Wŏnsan|KP|213|39.1664|127.4842||m
WRE|Whangarei~|Whangarei|NZ|317|-35.7674|174.364||m
WRG|Wrangell~|Wrangell|US|147|56.4844|-132.3667||m
WRI|McGuire Air Force Base|Fort Dix|US|126|40.0146|-74.593||m
WRO|Wroclaw~|Wrocław|PL|304|51.1039|16.8819||l
WSI|Western Sydney~|Sydney|AU|257|-33.8881|150.7147|4000|l
WSK|Chongqing Wushan~|Wushan|CN|221|31.064|109.706||s
WSN|South Naknek~|South Naknek|US|51|58.7028|-157.004||s
WST|Westerly State~|Westerly|US|126|41.3502|-71.8069||m
WSZ|Westport~|Westport|NZ|317|-41.74|171.5786||m
WTB|Toowoomba Wellcamp~|Toowoomba|AU|249|-27.5586|151.795||m
WTK|Noatak~|Noatak|US|51|67.5631|-162.9842||m
WTL|Tuntutuliak~|Tuntutuliak|US|51|60.3511|-162.6546||s
WUA|Wuhai~|Wuhai|CN|221|39.7914|106.8019||s
WUH|Wuhan Tianhe^|Wuhan|CN|221|30.7762|114.2166|3700|l
WUN|Wiluna~|Wiluna|AU|256|-26.6282|120.2201||m
WUS|Wuyishan~|Wuyishan|CN|221|27.7013|118.0006||m
WUT|Xinzhou Wutaishan~|Xinzhou|CN|221|38.5992|112.9678||s
WUU|Wau~|Wau|SS|23|7.7244|27.9787||m
WUX|Sunan Shuofang^|Wuxi|CN|221|31.4974|120.4306|3200|l
WUZ|Wuzhou Xijiang~|Wuzhou|CN|221|23.4014|111.0986||m
WVB|Walvis Bay^|Walvis Bay|NA|49|-22.9794|14.6471||m
WWK|Wewak~|Wewak|PG|342|-3.58|143.6692||m
WWT|Newtok~|Newtok|US|51|60.8104|-164.4995||s
WXN|Wanzhou~|Wanzhou District|CN|221|30.7997|108.427||s
WYA|Whyalla~|Whyalla|AU|248|-33.0524|137.522||m
WYS|Yellowstone~|West Yellowstone|US|82|44.6884|-111.1176||m
XAI|Xinyang Minggang~|Xinyang|CN|221|32.5414|114.0778||m
XAP|Chapeco~|Chapecó|BR|145|-27.1324|-52.6604||m
XBJ|Birjand~|Bīrjand|IR|227|32.8937|59.2777|3200|m
XCH|Christmas Island~|Christmas Island|CX|308|-10.4503|105.691||m
XCR|Chalons Vatry~|Châlons-en-Champagne|FR|288|48.7796|4.191||m
XFN|Xiangyang~|Xiangyang|CN|221|32.1501|112.2907||m
XFW|Hamburg Finkenwerder~|Hamburg|DE|261|53.5383|9.8232||m
XGR|Kangiqsualujjuaq~|Kangiqsualujjuaq|CA|103|58.7114|-65.9928||m
XIC|Xichang Qingshan~|Xichang|CN|221|27.9819|102.1876||m
XIL|Xilinhot~|Xilin Hot|CN|221|43.9188|115.9592||m
XIY|Xianyang^|Xi’an|CN|221|34.4428|108.7589|4100|l
XKH|Xieng Khouang~|Phonsavan|LA|233|19.4443|103.1518||s
XKS|Kasabonika~|Kasabonika|CA|157|53.52|-88.6467||m
XMH|Manihi~|Manihi Atoll|PF|345|-14.4376|-146.0708||m
XMN|Xiamen Gaoqi^|Xiamen|CN|221|24.544|118.128|3200|l
XMS|Macas~|Macas|EC|96|-2.2992|-78.1208||m
XMY|Yam Island~|Yam Island|AU|253|-9.9011|142.776||m
XNA|Northwest Arkansas Regional~|Fayetteville|US|76|36.2818|-94.3068||m
XNN|Xining Caojiabao~|Xining|CN|221|36.5303|102.0395|3400|l
XPL|Palmerola^|Tegucigalpa|HN|153|14.3824|-87.6212||m
XQP|Quepos~|Quepos|CR|78|9.4391|-84.1333||m
XRY|Jerez~|Jerez de la Frontera|ES|282|36.7506|-6.0645||m
XSC|South Caicos^|South Caicos Island|TC|92|21.5158|-71.5297||m
XSP|Seletar~|Singapore|SG|222|1.4177|103.8711||m
XTG|Thargomindah~|Thargomindah|AU|249|-27.9874|143.8152||m
XTL|Tadoule Lake~|Tadoule Lake|CA|161|58.708|-98.5134||m
XUZ|Xuzhou Guanyin~|Xuzhou|CN|221|34.055|117.5548||m
XWA|Williston Basin^|Williston|US|76|48.2597|-103.7506||m
YAA|Anahim Lake~|Anahim Lake|CA|159|52.4569|-125.3073||m
YAB|Arctic Bay~|Arctic Bay|CA|137|73.0049|-85.0275||s
YAC|Cat Lake~|Cat Lake|CA|161|51.7272|-91.8244||m
YAG|Fort Frances Municipal~|Fort Frances|CA|161|48.6528|-93.4472||m
YAK|Yakutat~|Yakutat|US|51|59.4988|-139.66||m
YAL|Alert Bay~|Alert Bay|CA|159|50.5833|-126.9167||m
YAM|Sault Ste. Marie~|Sault Ste. Marie|CA|157|46.4853|-84.4999||m
YAP|Yap^|Yap Island|FM|320|9.4977|138.0867||m
YAT|Attawapiskat~|Attawapiskat|CA|157|52.9276|-82.432||m
YAY|St. Anthony~|St. Anthony|CA|148|51.3919|-56.0832||m
YAZ|Tofino Long Beach~|Tofino|CA|159|49.0782|-125.7686||m
YBB|Kugaaruk~|Kugaaruk|CA|70|68.5382|-89.7918||m
YBC|Baie-Comeau~|Baie-Comeau|CA|157|49.1332|-68.199||m
YBE|Uranium City~|Uranium City|CA|139|59.5667|-108.4833||m
YBG|Saguenay-Bagotville~|Saguenay|CA|157|48.3334|-70.9859||m
YBI|Black Tickle~|Black Tickle|CA|98|53.4682|-55.7857||s
YBK|Baker Lake~|Baker Lake|CA|137|64.3|-96.0833||m
YBL|Campbell River~|Campbell River|CA|159|49.9517|-125.2681||m
YBP|Yibin Wuliangye~|Yibin|CN|221|28.858|104.525||m
YBR|Brandon Municipal~|Brandon|CA|161|49.9087|-99.9468||m
YBT|Brochet~|Brochet|CA|161|57.8885|-101.679||m
YBV|Berens River~|Berens River|CA|161|52.3587|-97.0214||m
YBX|Blanc Sablon~|Blanc-Sablon|CA|66|51.4421|-57.1863||m
YBY|Bonnyville~|Bonnyville|CA|85|54.3048|-110.7508||m
YCB|Cambridge Bay~|Cambridge Bay|CA|70|69.1|-105.1333||m
YCD|Nanaimo~|Nanaimo|CA|159|49.0532|-123.873||m
YCG|West Kootenay Regional~|Castlegar|CA|159|49.2956|-117.6322||m
YCK|Colville Lake/Tommy Kochon|Colville Lake|CA|162|67.0333|-126.083||s
YCL|Charlo~|Charlo|CA|121|47.9909|-66.3288||m
YCO|Kugluktuk~|Kugluktuk|CA|70|67.8167|-115.144||m
YCS|Chesterfield Inlet~|Chesterfield Inlet|CA|137|63.3469|-90.7311||m
YCU|Yuncheng Guangong~|Yuncheng|CN|221|35.115|111.0371||m
YCY|Clyde River~|Clyde River|CA|103|70.4861|-68.5165||m
YDA|Dawson City~|Dawson City|CA|160|64.0455|-139.1171||m
YDF|Deer Lake Regional~|Deer Lake|CA|148|49.2103|-57.3997||m
YDL|Dease Lake~|Dease Lake|CA|159|58.4246|-130.0252||s
YDN|Dauphin~|Dauphin|CA|161|51.1|-100.05||m
YDP|Nain~|Nain|CA|91|56.5492|-61.6803||m
YDQ|Dawson Creek~|Dawson Creek|CA|81|55.7333|-120.1833||m
YEG|Edmonton^|Edmonton|CA|85|53.3105|-113.565|4200|l
YEI|Yenisehir~|Yenişehir|TR|273|40.2552|29.5625||m
YEK|Arviat~|Arviat|CA|137|61.0942|-94.0708||m
YER|Fort Severn~|Fort Severn|CA|157|56.0177|-87.6775||m
YEV|Inuvik Mike Zubko~|Inuvik|CA|102|68.3066|-133.4977||m
YFA|Fort Albany~|Fort Albany|CA|157|52.2014|-81.6969||m
YFB|Iqaluit~|Iqaluit|CA|103|63.7566|-68.5561||m
YFC|Fredericton^|Fredericton|CA|121|45.8732|-66.5298||m
YFH|Fort Hope~|Fort Hope|CA|157|51.5593|-87.898||m
YFI|Firebag Aerodrome|Fort MacKay|CA|85|57.2758|-110.9767||s
YFJ|Wekweeti~|Snare Lake|CA|162|64.1906|-114.0756||s
YFO|Flin Flon~|Flin Flon|CA|161|54.6833|-101.6833||m
YFS|Fort Simpson~|Fort Simpson|CA|162|61.7603|-121.237||m
YGH|Fort Good Hope~|Fort Good Hope|CA|162|66.2408|-128.651||m
YGJ|Miho~|Yonago|JP|229|35.4915|133.236||m
YGK|Kingston/Norman Rogers~|Kingston|CA|157|44.2195|-76.5937||m
YGL|La Grande Riviere|Radisson|CA|157|53.6297|-77.7064||m
YGO|Gods Lake Narrows~|Gods Lake Narrows|CA|161|54.5577|-94.4912||m
YGP|Michel-Pouliot Gaspe~|Gaspé|CA|157|48.7764|-64.476||m
YGR|Iles De La Madeleine~|Îles de la Madeleine|CA|98|47.4243|-61.7807||m
YGT|Igloolik~|Igloolik|CA|103|69.3647|-81.8165||m
YGV|Havre St. Pierre~|Havre-Saint-Pierre|CA|157|50.282|-63.6114||m
YGW|Kuujjuarapik~|Kuujjuarapik|CA|157|55.2792|-77.7667||m
YGX|Gillam~|Gillam|CA|161|56.3575|-94.7106||m
YGZ|Grise Fiord~|Grise Fiord|CA|103|76.4261|-82.9092||m
YHD|Dryden Regional~|Dryden|CA|161|49.8306|-92.7471||m
YHI|Ulukhaktok/Holman~|Ulukhaktok|CA|162|70.7631|-117.806||m
YHK|Gjoa Haven~|Gjoa Haven|CA|70|68.6355|-95.8498||m
YHM|Hamilton^|Toronto|CA|157|43.1764|-79.9353||m
YHO|Hopedale~|Hopedale|CA|91|55.4483|-60.2294||m
YHP|Poplar Hill~|Poplar Hill First Nation|CA|161|52.1133|-94.2556||s
YHR|Chevery~|Chevery|CA|66|50.4689|-59.6367||m
YHU|St. Hubert~|Montréal|CA|157|45.5163|-73.4208||m
YHY|Hay River~|Hay River|CA|162|60.8456|-115.7783||m
YHZ|Halifax Stanfield^|Halifax|CA|98|44.88|-63.5138|3100|l
YIA|Yogyakarta^|Yogyakarta|ID|190|-7.9075|110.0545||m
YIC|Yichun Mingyueshan~|Yichun|CN|221|27.8033|114.3081||m
YIE|Arxan Yiershi~|Wenquan|CN|221|47.3106|119.9119||m
YIF|St-Augustin/Pakuashipi~|Pakuashipi|CA|66|51.2167|-58.6667||m
YIH|Yichang Sanxia~|Yichang|CN|221|30.5499|111.4789||m
YIK|Ivujivik~|Ivujivik|CA|157|62.4172|-77.9253||m
YIN|Yining~|Yining|CN|221|43.952|81.3314||s
YIO|Pond Inlet~|Pond Inlet|CA|103|72.6834|-77.9667||m
YIP|Willow Run~|Detroit|US|126|42.2333|-83.5333||m
YIV|Island Lake~|Garden Hill|CA|161|53.8568|-94.653||m
YIW|Yiwu~|Yiwu|CN|221|29.3446|120.0288||m
YJT|Stephenville~|Stephenville|CA|148|48.5437|-58.553||m
YKA|Kamloops~|Kamloops|CA|159|50.7054|-120.442||m
YKF|Region of Waterloo^|Toronto|CA|157|43.459|-80.3851||m
YKG|Kangirsuk~|Kangirsuk|CA|157|60.0231|-70.0046||m
YKH|Yingkou~|Yingkou|CN|221|40.54|122.3554||m
YKL|Schefferville~|Schefferville|CA|157|54.8047|-66.8047||m
YKM|Yakima Air Terminal|Yakima|US|109|46.5669|-120.5378||m
YKO|Hakkari Yuksekova Selahaddin Eyyubi~|Yüksekova|TR|273|37.5498|44.2377||m
YKQ|Waskaganish~|Waskaganish|CA|157|51.4733|-78.7583||m
YKS|Yakutsk^|Yakutsk|RU|235|62.0941|129.7765||m
YKU|Chisasibi~|Chisasibi|CA|157|53.8068|-78.9241||s
YLC|Kimmirut~|Kimmirut|CA|103|62.85|-69.8833||m
YLE|Whati~|Whatì|CA|162|63.1329|-117.2432||s
YLH|Lansdowne House~||CA|157|52.1968|-87.9343||m
YLL|Lloydminster~|Lloydminster|CA|85|53.313|-110.0727||m
YLW|Kelowna^|Kelowna|CA|159|49.9515|-119.3814||m
YLX|Yulin Fumian~|Yulin|CN|221|22.4381|110.1208||m
YMH|Mary's Harbour~|Mary's Harbour|CA|148|52.303|-55.8478||m
YMM|Fort McMurray^|Fort McMurray|CA|85|56.6566|-111.224||m
YMN|Makkovik~|Makkovik|CA|91|55.0773|-59.1879||m
YMO|Moosonee~|Moosonee|CA|157|51.2911|-80.6042||m
YMS|Yurimaguas~|Yurimaguas|PE|108|-5.8938|-76.1182||m
YMT|Chibougamau~|Chibougamau|CA|157|49.7719|-74.528||m
YMX|Mirabel^|Montréal|CA|157|45.682|-74.0052||m
YNA|Natashquan~|Natashquan|CA|157|50.1898|-61.7892||m
YNB|Yanbu~|Yanbu|SA|217|24.1407|38.063||m
YNC|Wemindji~|Wemindji|CA|157|53.0106|-78.8311||m
YND|Gatineau~|Ottawa|CA|157|45.5206|-75.5628||m
YNE|Norway House~|Norway House|CA|161|53.9542|-97.8458||m
YNJ|Yanji Chaoyangchuan~|Yanji|CN|221|42.8828|129.4515||m
YNL|Points North Landing~||CA|139|58.275|-104.0811||m
YNO|North Spirit Lake~|North Spirit Lake|CA|161|52.4907|-92.975||s
YNP|Natuashish~|Natuashish|CA|91|55.9139|-61.1844||s
YNS|Nemiscau~|Nemiscau|CA|157|51.6911|-76.1356||m
YNT|Yantai Penglai^|Yantai|CN|221|37.6597|120.9781|4000|l
YNY|Yangyang~|Yangyang|KR|220|38.0595|128.664||m
YNZ|Yancheng Nanyang^|Yancheng|CN|221|33.4312|120.2044||m
YOC|Old Crow~|Old Crow|CA|160|67.5681|-139.8492||m
YOH|Oxford House~|Oxford House|CA|161|54.9342|-95.2767||m
YOJ|High Level~|High Level|CA|85|58.6183|-117.1683||m
YOL|Yola~|Yola|NG|28|9.2577|12.4305||m
YON|Yongphulla~|Trashigang|BT|228|27.2564|91.5144||s
YOW|Ottawa^|Ottawa|CA|157|45.324|-75.6671|3300|l
YPA|Prince Albert Glass Field~|Prince Albert|CA|139|53.2159|-105.6766||m
YPC|Paulatuk (Nora Aliqatchialuk Ruben)~|Paulatuk|CA|162|69.3551|-124.0747||m
YPE|Peace River~|Peace River|CA|85|56.2319|-117.4426||m
YPH|Inukjuak~|Inukjuak|CA|157|58.4719|-78.077||m
YPJ|Aupaluk~|Aupaluk|CA|157|59.2967|-69.5997||m
YPL|Pickle Lake~|Pickle Lake|CA|62|51.4465|-90.2141||m
YPM|Pikangikum~|Pikangikum|CA|161|51.8174|-93.9729||m
YPN|Port-Menier~|Port-Menier|CA|157|49.8371|-64.2911||m
YPO|Peawanuk~|Peawanuck|CA|157|54.9833|-85.4333||m
YPR|Prince Rupert~|Prince Rupert|CA|159|54.2872|-130.4408||m
YPW|Powell River~|Powell River|CA|159|49.8336|-124.4996||m
YPX|Puvirnituq~|Puvirnituq|CA|157|60.0521|-77.2876||m
YPY|Fort Chipewyan~|Fort Chipewyan|CA|85|58.768|-111.1141||m
YPZ|Burns Lake~|Burns Lake|CA|159|54.3764|-125.9515||m
YQB|Quebec City Jean Lesage^|Québec|CA|157|46.7911|-71.3937||l
YQC|Quaqtaq~|Quaqtaq|CA|157|61.0464|-69.6178||m
YQD|The Pas~|The Pas|CA|161|53.9667|-101.1||m
YQG|Windsor^|Windsor|CA|157|42.2791|-82.9559||m
YQH|Watson Lake~|Watson Lake|CA|160|60.1236|-128.825||m
YQK|Kenora~|Kenora|CA|161|49.7875|-94.3583||m
YQL|Lethbridge~|Lethbridge|CA|85|49.6319|-112.7917||m
YQM|Greater Moncton^|Moncton|CA|121|46.1136|-64.6861||m
YQN|Nakina~|Nakina|CA|157|50.183|-86.6992||m
YQQ|Comox Valley~|Comox|CA|159|49.7109|-124.887||m
YQR|Regina^|Regina|CA|139|50.4333|-104.6552||m
YQT|Thunder Bay^|Thunder Bay|CA|155|48.3718|-89.3117||m
YQU|Grande Prairie~|Grande Prairie|CA|85|55.182|-118.8899||m
YQX|Gander^|Gander|CA|148|48.9462|-54.5702||m
YQY|JA Douglas McCurdy Sydney~|Sydney|CA|98|46.1667|-60.05||m
YQZ|Quesnel~|Quesnel|CA|159|53.0267|-122.5097||m
YRA|Gameti/Rae Lakes~|Gamèti|CA|162|64.1169|-117.3117||m
YRB|Resolute Bay~|Resolute|CA|140|74.7167|-94.9667||m
YRF|Cartwright~|Cartwright|CA|91|53.6826|-57.0383||m
YRG|Rigolet~|Rigolet|CA|91|54.1797|-58.4575||s
YRJ|Roberval~|Roberval|CA|157|48.5223|-72.2673||m
YRL|Red Lake~|Red Lake|CA|161|51.0688|-93.8001||m
YRT|Rankin Inlet~|Rankin Inlet|CA|137|62.81|-92.1002||m
YSB|Greater Sudbury~|Greater Sudbury|CA|157|46.623|-80.7959||m
YSF|Stony Rapids~|Stony Rapids|CA|139|59.2512|-105.8366||m
YSG|Lutselke~|Łutselk'e|CA|162|62.4183|-110.682||m
YSJ|Saint John~|Saint John|CA|121|45.3159|-65.8971||m
YSK|Sanikiluaq~|Sanikiluaq|CA|103|56.5369|-79.2501||m
YSM|Fort Smith~|Fort Smith|CA|162|60.0167|-111.9667||m
YSO|Postville~|Postville|CA|91|54.9106|-59.7867||s
YSQ|Songyuan Chaganhu~|Songyuan|CN|221|44.9381|124.5502||m
YST|St. Theresa Point~|St. Theresa Point|CA|161|53.8461|-94.8516||m
YSY|Sachs Harbour (D. Nasogaluak Jr. Saaryuaq)~|Sachs Harbour|CA|162|71.9914|-125.241||m
YTE|Cape Dorset~|Kinngait|CA|103|64.2333|-76.5333||m
YTH|Thompson~|Thompson|CA|161|55.7975|-97.8605||m
YTL|Big Trout~|Kitchenuhmaykoosib Inninuwug First Nation|CA|161|53.8159|-89.8895||m
YTQ|Tasiujuaq~|Tasiujaq|CA|157|58.6678|-69.9563||m
YTS|Timmins Victor M. Power~|Timmins|CA|157|48.5664|-81.3716||m
YTW|Yutian Wanfang~||CN|221|36.8108|81.7808||s
YTY|Yangzhou Taizhou~|Yangzhou|CN|221|32.5631|119.7189||m
YTZ|Billy Bishop Toronto City~|Toronto|CA|157|43.6292|-79.3962||l
YUD|Umiujaq~|Umiujaq|CA|157|56.5361|-76.5183||m
YUL|Montreal-Pierre Elliott Trudeau^|Montréal|CA|157|45.469|-73.7405|3700|l
YUM|Yuma^|Yuma|US|131|32.6515|-114.6075|3600|m
YUS|Yushu Batang~|Yushu|CN|221|32.8395|97.0378||m
YUT|Naujaat~|Naujaat|CA|137|66.5248|-86.2286||m
YUX|Hall Beach~|Sanirajak|CA|103|68.7833|-81.25||m
YUY|Rouyn-Noranda~|Rouyn-Noranda|CA|157|48.2118|-78.829||m
YVC|La Ronge~|La Ronge|CA|139|55.1471|-105.267||m
YVM|Qikiqtarjuaq~|Qikiqtarjuaq|CA|129|67.5465|-64.0316||m
YVO|Val-d'Or~|Val-d'Or|CA|157|48.0526|-77.7886||m
YVP|Kuujjuaq~|Kuujjuaq|CA|157|58.1002|-68.418||m
YVQ|Norman Wells~|Norman Wells|CA|162|65.2779|-126.7934||m
YVR|Vancouver^|Vancouver|CA|159|49.1932|-123.1828|3400|l
YVZ|Deer Lake~|Deer Lake|CA|161|52.6558|-94.0614||m
YWB|Kangiqsujuaq~|Kangiqsujuaq|CA|157|61.5885|-71.9294||m
YWG|Winnipeg James Armstrong Richardson^|Winnipeg|CA|161|49.91|-97.2337|3300|l
YWJ|Deline~|Deline|CA|162|65.2111|-123.436||m
YWK|Wabush~|Wabush|CA|91|52.9263|-66.874||m
YWL|Williams Lake~|Williams Lake|CA|159|52.1847|-122.0444||m
YWP|Webequie~|Webequie|CA|157|52.9597|-87.3689||m
YXC|Canadian Rockies^|Cranbrook|CA|85|49.6144|-115.787||m
YXE|Saskatoon^|Saskatoon|CA|139|52.1697|-106.6904||m
YXH|Medicine Hat Regional~|Medicine Hat|CA|85|50.0211|-110.7246||m
YXJ|North Peace Regional~|Fort St. John|CA|81|56.2448|-120.7351||m
YXL|Sioux Lookout~|Sioux Lookout|CA|161|50.1152|-91.903||m
YXN|Whale Cove~|Whale Cove|CA|137|62.2333|-92.6||m
YXP|Pangnirtung~|Pangnirtung|CA|129|66.145|-65.7137||m
YXS|Prince George~|Prince George|CA|159|53.8894|-122.6751||l
YXT|Northwest Regional~|Terrace|CA|159|54.472|-128.5765||m
YXU|London^|London|CA|157|43.028|-81.1497||m
YXX|Abbotsford^|Vancouver|CA|159|49.02|-122.36||l
YXY|Whitehorse~|Whitehorse|CA|160|60.7167|-135.0667||m
YYA|Yueyang Sanhe~|Yueyang|CN|221|29.314|113.278||m
YYB|Jack Garland~|North Bay|CA|157|46.3568|-79.4273||m
YYC|Calgary^|Calgary|CA|85|51.1225|-114.0055|4600|l
YYD|Smithers~|Smithers|CA|159|54.8256|-127.1803||m
YYE|Northern Rockies Regional~|Fort Nelson|CA|88|58.8332|-122.597||m
YYF|Penticton~|Penticton|CA|159|49.4647|-119.6||m
YYG|Charlottetown~|Charlottetown|CA|98|46.2885|-63.1192||m
YYH|Taloyoak~|Taloyoak|CA|70|69.5461|-93.5761||m
YYJ|Victoria^|Victoria|CA|159|48.6485|-123.426||l
YYL|Lynn Lake~|Lynn Lake|CA|161|56.8594|-101.0703||m
YYQ|Churchill~|Churchill|CA|161|58.7392|-94.0533||m
YYR|Goose Bay~|Happy Valley-Goose Bay|CA|91|53.3175|-60.4321||m
YYT|St. John's^|St. John's|CA|148|47.617|-52.7536|3200|l
YYY|Mont Joli~|Mont-Joli|CA|157|48.6091|-68.2093||m
YYZ|Pearson^|Toronto|CA|157|43.6764|-79.6307|4200|l
YZF|Yellowknife~|Yellowknife|CA|162|62.4709|-114.4375||m
YZG|Salluit~|Salluit|CA|157|62.1794|-75.6672||m
YZP|Sandspit~|Sandspit|CA|159|53.2543|-131.8143||m
YZS|Coral Harbour~|Coral Harbour|CA|62|64.1883|-83.3542||m
YZT|Port Hardy~|Port Hardy|CA|159|50.6806|-127.3639||m
YZV|Sept-Iles~|Sept-Îles|CA|157|50.2175|-66.264||m
YZY|Zhangye Ganzhou~|Zhangye|CN|221|38.8075|100.6608||s
YZZ|Trail|Trail|CA|159|49.0667|-117.6||s
ZAD|Zadar~|Zadar|HR|305|44.0979|15.3384|3100|m
ZAG|Zagreb^|Zagreb|HR|305|45.7419|16.0672|3200|l
ZAH|Zahedan~|Zahedan|IR|227|29.4767|60.9061|3100|m
ZAL|Pichoy~|Valdivia|CL|143|-39.6499|-73.0862||m
ZAM|Zamboanga^|Zamboanga|PH|204|6.9193|122.0623||m
ZAT|Zhaotong~|Zhaotong|CN|221|27.3256|103.755||s
ZAZ|Zaragoza~|Zaragoza|ES|282|41.6678|-1.0454|4400|m
ZBF|Bathurst~|Bathurst|CA|121|47.6292|-65.7394||m
ZBR|Chah-Bahar~|Chabahar|IR|227|25.4365|60.3796||m
ZCL|La Calera~|Zacatecas|MX|119|22.8971|-102.687||m
ZCO|La Araucania^|Temuco|CL|143|-38.925|-72.6514||m
ZDY|Dalma Island~|Dalmā Island|AE|183|24.5083|52.3353||s
ZEL|Bella Bella~|Bella Bella|CA|159|52.185|-128.1567||m
ZEM|East Main~|Eastmain|CA|157|52.2264|-78.5225||m
ZFD|Fond Du Lac~|Fond-du-Lac|CA|139|59.3342|-107.1812||m
ZFL|Zhaosu Tianma~|Zhaosu|CN|232|43.0898|81.2291||s
ZFM|Fort Mcpherson~|Fort McPherson|CA|162|67.4075|-134.8621||m
ZFN|Tulita~|Tulita|CA|162|64.9167|-125.5667||m
ZGI|Gods River~|Gods River|CA|161|54.8391|-94.0797||m
ZGS|La Romaine~|La Romaine|CA|66|50.2596|-60.674||s
ZGU|Gaua~|Gaua Island|VU|322|-14.2201|167.5883||m
ZHA|Zhanjiang Wuchuan~|Zhanjiang|CN|221|21.2147|110.3627||m
ZHY|Zhongwei~|Zhongwei|CN|221|37.5689|105.1525||m
ZIA|Zhukovsky^|Moscow|RU|286|55.5533|38.15|4000|l
ZIG|Ziguinchor~|Ziguinchor|SN|15|12.5561|-16.2758||m
ZIH|Ixtapa/Zihuatanejo Internacional~|Ixtapa-Zihuatanejo|MX|119|17.6068|-101.4641||m
ZIX|Zhigansk~|Zhigansk|RU|235|66.7967|123.3614||m
ZKE|Kashechewan~|Kashechewan|CA|157|52.2825|-81.6778||m
ZKP|Zyryanka~|Zyryanka|RU|33|-12.5728|27.8943||m
ZLO|Manzanillo~|Manzanillo|MX|119|19.1447|-104.559||m
ZMT|Masset~|Masset|CA|159|54.0222|-132.1178||m
ZND|Zinder~|Zinder|NE|42|13.7794|8.9831||m
ZNE|Newman~|Newman|AU|256|-23.4165|119.8014||m
ZNZ|Abeid Amani Karume^|Zanzibar|TZ|16|-6.222|39.2249||l
ZOS|Canal Bajo~|Osorno|CL|143|-40.6078|-73.0556||m
ZPB|Sachigo Lake~|Sachigo Lake|CA|161|53.8906|-92.1953||m
ZQN|Queenstown~|Queenstown|NZ|317|-45.022|168.7391||m
ZQZ|Zhangjiakou Ningyuan~|Zhangjiakou|CN|221|40.7392|114.9315||m
ZRH|Zurich~|Zürich|CH|306|47.4643|8.5457|3800|l
ZRJ|Round Lake~|North Caribou Lake First Nation|CA|161|52.95|-91.3167||m
ZSA|San Salvador~|San Salvador Island|BS|125|24.06|-74.5331||m
ZSE|St. Pierre de la Reunion~|Saint-Pierre|RE|315|-21.3209|55.4269||m
ZSJ|Sandy Lake~|Sandy Lake|CA|161|53.0642|-93.3444||m
ZTH|Zakinthos~|Zakynthos|GR|259|37.7535|20.8847||m
ZTM|Shamattawa~|Shamattawa|CA|161|55.8585|-92.0804||m
ZUH|Zhuhai Jinwan~|Zhuhai|CN|221|22.0083|113.3783|3600|l
ZUM|Churchill Falls~|Churchill Falls|CA|91|53.5628|-64.1092||s
ZWL|Wollaston Lake~|Wollaston Lake|CA|139|58.1067|-103.1683||m
ZYI|Zunyi Xinzhou~|Zunyi|CN|221|27.5897|106.9998||m
ZYL|Osmani^, Sylhet|Sylhet|BD|181|24.9576|91.8705||m`;
