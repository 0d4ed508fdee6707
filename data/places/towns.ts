// Written by scripts/buildPlaces.ts from city-timezones (MIT, Kevin Roberts). Largest town first.
// name|region|latitude|longitude|time zone|folded name|other folded words
export const TOWN_ROWS: string = `Tokyo|Japan|35.685|139.751|Asia/Tokyo|tokyo|japan jp
Mumbai|Maharashtra, India|19.017|72.857|Asia/Kolkata|mumbai|maharashtra india in
Mexico City|Distrito Federal, Mexico|19.442|-99.131|America/Mexico_City|mexico city|distrito federal mx
Shanghai|China|31.216|121.437|Asia/Shanghai|shanghai|china cn
Sao Paulo|São Paulo, Brazil|-23.559|-46.625|America/Sao_Paulo|sao paulo|brazil br
New York|United States of America|40.75|-73.98|America/New_York|new york|united states of america us ny usa
Karachi|Sind, Pakistan|24.87|66.99|Asia/Karachi|karachi|sind pakistan pk
Buenos Aires|Ciudad de Buenos Aires, Argentina|-34.603|-58.398|America/Argentina/Buenos_Aires|buenos aires|ciudad de argentina ar
Delhi|India|28.67|77.23|Asia/Kolkata|delhi|india in
Moscow|Moskva, Russia|55.752|37.616|Europe/Moscow|moscow|moskva russia ru
Istanbul|Turkey|41.105|29.01|Europe/Istanbul|istanbul|turkey tr
Dhaka|Bangladesh|23.723|90.409|Asia/Dhaka|dhaka|bangladesh bd
Cairo|Al Qahirah, Egypt|30.05|31.25|Africa/Cairo|cairo|al qahirah egypt eg
Seoul|South Korea|37.566|127|Asia/Seoul|seoul|south korea kr
Kolkata|West Bengal, India|22.495|88.325|Asia/Kolkata|kolkata|west bengal india in
Beijing|China|39.929|116.388|Asia/Shanghai|beijing|china cn
Jakarta|Jakarta Raya, Indonesia|-6.174|106.829|Asia/Jakarta|jakarta|raya indonesia id
Los Angeles|California, United States of America|33.99|-118.18|America/Los_Angeles|los angeles|california united states of america us ca usa
London|Westminster, United Kingdom|51.5|-0.117|Europe/London|london|westminster united kingdom gb uk england scotland wales britain
Tehran|Iran|35.672|51.424|Asia/Tehran|tehran|iran ir
Lima|Peru|-12.048|-77.05|America/Lima|lima|peru pe
Manila|Metropolitan Manila, Philippines|14.604|120.982|Asia/Manila|manila|metropolitan philippines ph
Bogota|Colombia|4.596|-74.083|America/Bogota|bogota|colombia co
Osaka|Japan|34.75|135.46|Asia/Tokyo|osaka|japan jp
Rio de Janeiro|Brazil|-22.925|-43.225|America/Sao_Paulo|rio de janeiro|brazil br
Kinshasa|Kinshasa City, Congo (Kinshasa)|-4.33|15.315|Africa/Kinshasa|kinshasa|city congo cd
Lahore|Punjab, Pakistan|31.56|74.35|Asia/Karachi|lahore|punjab pakistan pk
Guangzhou|Guangdong, China|23.145|113.325|Asia/Shanghai|guangzhou|guangdong china cn
Bengaluru|Karnataka, India|12.97|77.56|Asia/Kolkata|bengaluru|karnataka india in
Chicago|Illinois, United States of America|41.83|-87.75|America/Chicago|chicago|illinois united states of america us il usa
Bangkok|Bangkok Metropolis, Thailand|13.75|100.517|Asia/Bangkok|bangkok|metropolis thailand th
Hong Kong|Hong Kong S.A.R.|22.305|114.185|Asia/Hong_Kong|hong kong|s a r hk
Chennai|Tamil Nadu, India|13.09|80.28|Asia/Kolkata|chennai|tamil nadu india in
Wuhan|Hubei, China|30.58|114.27|Asia/Shanghai|wuhan|hubei china cn
Tianjin|China|39.13|117.2|Asia/Shanghai|tianjin|china cn
Sydney|New South Wales, Australia|-33.92|151.185|Australia/Sydney|sydney|new south wales australia au
Chongqing|China|29.565|106.595|Asia/Shanghai|chongqing|china cn
Baghdad|Iraq|33.339|44.394|Asia/Baghdad|baghdad|iraq iq
Hyderabad|Andhra Pradesh, India|17.4|78.48|Asia/Kolkata|hyderabad|andhra pradesh india in
Paris|Île-de-France, France|48.867|2.333|Europe/Paris|paris|ile de france fr
Melbourne|Victoria, Australia|-37.82|144.975|Australia/Melbourne|melbourne|victoria australia au
Taipei|Taipei City, Taiwan|25.036|121.568|Asia/Taipei|taipei|city taiwan tw
Lagos|Nigeria|6.443|3.392|Africa/Lagos|lagos|nigeria ng
Toronto|Ontario, Canada|43.7|-79.42|America/Toronto|toronto|ontario canada ca
Ahmedabad|Dadra and Nagar Haveli, India|23.03|72.58|Asia/Kolkata|ahmedabad|dadra and nagar haveli india in
Dongguan|Guangdong, China|23.049|113.745|Asia/Shanghai|dongguan|guangdong china cn
Ho Chi Minh City|Vietnam|10.78|106.695|Asia/Ho_Chi_Minh|ho chi minh city|vietnam vn
Riyadh|Ar Riyad, Saudi Arabia|24.641|46.773|Asia/Riyadh|riyadh|ar riyad saudi arabia sa
Shenzhen|Guangdong, China|22.552|114.122|Asia/Shanghai|shenzhen|guangdong china cn
Singapore|Singapore|1.293|103.856|Asia/Singapore|singapore|sg
Chittagong|Bangladesh|22.33|91.8|Asia/Dhaka|chittagong|bangladesh bd
Shenyeng|Liaoning, China|41.805|123.45|Asia/Shanghai|shenyeng|liaoning china cn
Houston|Texas, United States of America|29.82|-95.34|America/Chicago|houston|texas united states of america us tx usa
Chengdu|Sichuan, China|30.67|104.07|Asia/Shanghai|chengdu|sichuan china cn
St. Petersburg|City of St. Petersburg, Russia|59.939|30.316|Europe/Moscow|st petersburg|city of russia ru
Alexandria|Al Iskandariyah, Egypt|31.2|29.95|Africa/Cairo|alexandria|al iskandariyah egypt eg
Belo Horizonte|Minas Gerais, Brazil|-19.915|-43.915|America/Sao_Paulo|belo horizonte|minas gerais brazil br
Pune|Maharashtra, India|18.53|73.85|Asia/Kolkata|pune|maharashtra india in
Yokohama|Kanagawa, Japan|35.32|139.58|Asia/Tokyo|yokohama|kanagawa japan jp
Rangoon|Yangon, Myanmar|16.783|96.167|Asia/Rangoon|rangoon|yangon myanmar mm
Xian|Shaanxi, China|34.275|108.895|Asia/Shanghai|xian|shaanxi china cn
Luanda|Angola|-8.838|13.234|Africa/Luanda|luanda|angola ao
Ankara|Turkey|39.927|32.864|Europe/Istanbul|ankara|turkey tr
Philadelphia|Pennsylvania, United States of America|40|-75.17|America/New_York|philadelphia|pennsylvania united states of america us pa usa
Abidjan|Lagunes, Ivory Coast|5.32|-4.04|Africa/Abidjan|abidjan|lagunes ivory coast ci
Busan|South Korea|35.095|129.01|Asia/Seoul|busan|south korea kr
Harbin|Heilongjiang, China|45.75|126.65|Asia/Shanghai|harbin|heilongjiang china cn
Nanjing|Jiangsu, China|32.05|118.78|Asia/Shanghai|nanjing|jiangsu china cn
Surat|Dadra and Nagar Haveli, India|21.2|72.84|Asia/Kolkata|surat|dadra and nagar haveli india in
Khartoum|Sudan|15.588|32.534|Africa/Khartoum|khartoum|sudan sd
Hechi|Guangxi, China|23.097|109.609|Asia/Shanghai|hechi|guangxi china cn
Barcelona|Cataluña, Spain|41.383|2.183|Europe/Madrid|barcelona|cataluna spain es
Berlin|Germany|52.522|13.402|Europe/Berlin|berlin|germany de
Casablanca|Grand Casablanca, Morocco|33.6|-7.616|Africa/Casablanca|casablanca|grand morocco ma
Kabul|Afghanistan|34.517|69.183|Asia/Kabul|kabul|afghanistan af
Kano|Nigeria|12|8.52|Africa/Lagos|kano|nigeria ng
Brasilia|Distrito Federal, Brazil|-15.783|-47.916|America/Sao_Paulo|brasilia|distrito federal brazil br
Salvador|Bahia, Brazil|-12.97|-38.48|America/Bahia|salvador|bahia brazil br
Montréal|Québec, Canada|45.5|-73.583|America/Montreal|montreal|quebec canada ca
Dallas|Texas, United States of America|32.82|-96.84|America/Chicago|dallas|texas united states of america us tx usa
Kanpur|Uttar Pradesh, India|26.46|80.32|Asia/Kolkata|kanpur|uttar pradesh india in
Miami|Florida, United States of America|25.788|-80.224|America/New_York|miami|florida united states of america us fl usa
Fortaleza|Ceará, Brazil|-3.75|-38.58|America/Fortaleza|fortaleza|ceara brazil br
Jeddah|Makkah, Saudi Arabia|21.517|39.219|Asia/Riyadh|jeddah|makkah saudi arabia sa
Haora|West Bengal, India|22.58|88.33|Asia/Kolkata|haora|west bengal india in
Addis Ababa|Ethiopia|9.033|38.7|Africa/Addis_Ababa|addis ababa|ethiopia et
Guadalajara|Jalisco, Mexico|20.67|-103.33|America/Mexico_City|guadalajara|jalisco mexico mx
Hanoi|Thái Nguyên, Vietnam|21.033|105.85|Asia/Ho_Chi_Minh|hanoi|thai nguyen vietnam vn
Pyongyang|P'yongyang, North Korea|39.019|125.755|Asia/Pyongyang|pyongyang|north korea kp
Santiago|Región Metropolitana de Santiago, Chile|-33.45|-70.667|America/Santiago|santiago|region metropolitana de chile cl
Nairobi|Kenya|-1.283|36.817|Africa/Nairobi|nairobi|kenya ke
Changchun|Jilin, China|43.865|125.34|Asia/Shanghai|changchun|jilin china cn
Cape Town|Western Cape, South Africa|-33.92|18.435|Africa/Johannesburg|cape town|western south africa za
New Taipei|New Taipei City, Taiwan|25.013|121.465|Asia/Taipei|new taipei|city taiwan tw
Taiyuan|Shanxi, China|37.875|112.545|Asia/Shanghai|taiyuan|shanxi china cn
Jaipur|Rajasthan, India|26.921|75.81|Asia/Kolkata|jaipur|rajasthan india in
Dar es Salaam|Dar-Es-Salaam, Tanzania|-6.8|39.268|Africa/Dar_es_Salaam|dar es salaam|tanzania tz
Madrid|Comunidad de Madrid, Spain|40.4|-3.683|Europe/Madrid|madrid|comunidad de spain es
Quezon City|Metropolitan Manila, Philippines|14.65|121.03|Asia/Manila|quezon city|metropolitan manila philippines ph
Johannesburg|Gauteng, South Africa|-26.17|28.03|Africa/Johannesburg|johannesburg|gauteng south africa za
Durban|KwaZulu-Natal, South Africa|-29.865|30.98|Africa/Johannesburg|durban|kwazulu natal south africa za
Nagoya|Aichi, Japan|35.155|136.915|Asia/Tokyo|nagoya|aichi japan jp
El Giza|Al Jizah, Egypt|30.01|31.19|Africa/Cairo|el giza|al jizah egypt eg
Algiers|Alger, Algeria|36.763|3.051|Africa/Algiers|algiers|alger algeria dz
Medellin|Antioquia, Colombia|6.275|-75.575|America/Bogota|medellin|antioquia colombia co
Porto Alegre|Rio Grande do Sul, Brazil|-30.05|-51.2|America/Sao_Paulo|porto alegre|rio grande do sul brazil br
Surabaya|Jawa Timur, Indonesia|-7.249|112.751|Asia/Jakarta|surabaya|jawa timur indonesia id
Dalian|Liaoning, China|38.923|121.63|Asia/Shanghai|dalian|liaoning china cn
Lucknow|Uttar Pradesh, India|26.855|80.915|Asia/Kolkata|lucknow|uttar pradesh india in
Recife|Pernambuco, Brazil|-8.076|-34.916|America/Recife|recife|pernambuco brazil br
Faisalabad|Punjab, Pakistan|31.41|73.11|Asia/Karachi|faisalabad|punjab pakistan pk
Incheon|Inch'on-gwangyoksi, South Korea|37.476|126.642|Asia/Seoul|incheon|inchon gwangyoksi south korea kr
Dakar|Senegal|14.716|-17.473|Africa/Dakar|dakar|senegal sn
Boston|Massachusetts, United States of America|42.33|-71.07|America/New_York|boston|massachusetts united states of america us ma usa
Detroit|Michigan, United States of America|42.33|-83.08|America/Detroit|detroit|michigan united states of america us mi usa
Damascus|Syria|33.5|36.3|Asia/Damascus|damascus|syria sy
Atlanta|Georgia, United States of America|33.83|-84.4|America/New_York|atlanta|georgia united states of america us ga usa
Daegu|Taegu-gwangyoksi, South Korea|35.867|128.607|Asia/Seoul|daegu|taegu gwangyoksi south korea kr
Izmir|Turkey|38.436|27.152|Europe/Istanbul|izmir|turkey tr
Washington, D.C.|District of Columbia, United States of America|38.9|-77.009|America/New_York|washington d c|district of columbia united states america us usa
Hangzhou|Zhejiang, China|30.25|120.17|Asia/Shanghai|hangzhou|zhejiang china cn
Phoenix|Arizona, United States of America|33.54|-112.07|America/Phoenix|phoenix|arizona united states of america us az usa
Zhangzhou|Fujian, China|24.52|117.67|Asia/Shanghai|zhangzhou|fujian china cn
Jinan|Shandong, China|36.675|116.995|Asia/Shanghai|jinan|shandong china cn
Monterrey|Nuevo León, Mexico|25.67|-100.33|America/Monterrey|monterrey|nuevo leon mexico mx
Guiyang|Guizhou, China|26.58|106.72|Asia/Shanghai|guiyang|guizhou china cn
Caracas|Distrito Capital, Venezuela|10.501|-66.917|America/Caracas|caracas|distrito capital venezuela ve
Nagpur|Maharashtra, India|21.17|79.09|Asia/Kolkata|nagpur|maharashtra india in
Changsha|Hunan, China|28.2|112.97|Asia/Shanghai|changsha|hunan china cn
Zhengzhou|Henan, China|34.755|113.665|Asia/Shanghai|zhengzhou|henan china cn
Mashhad|Razavi Khorasan, Iran|36.27|59.57|Asia/Tehran|mashhad|razavi khorasan iran ir
Curitiba|Paraná, Brazil|-25.42|-49.32|America/Sao_Paulo|curitiba|parana brazil br
Omdurman|Khartoum, Sudan|15.617|32.48|Africa/Khartoum|omdurman|khartoum sudan sd
Lanzhou|Gansu, China|36.056|103.792|Asia/Shanghai|lanzhou|gansu china cn
Qingdao|Shandong, China|36.09|120.33|Asia/Shanghai|qingdao|shandong china cn
Guayaquil|Guayas, Ecuador|-2.22|-79.92|America/Guayaquil|guayaquil|guayas ecuador ec
Ibadan|Oyo, Nigeria|7.38|3.93|Africa/Lagos|ibadan|oyo nigeria ng
Cali|Valle del Cauca, Colombia|3.4|-76.5|America/Bogota|cali|valle del cauca colombia co
Shijianzhuang|Hebei, China|38.05|114.48|Asia/Shanghai|shijianzhuang|hebei china cn
Sapporo|Hokkaido, Japan|43.075|141.34|Asia/Tokyo|sapporo|hokkaido japan jp
Kyiv|Ukraine|50.433|30.517|Europe/Kyiv|kyiv|ukraine ua
Xiangtan|Hunan, China|27.85|112.9|Asia/Shanghai|xiangtan|hunan china cn
Nanchong|Sichuan, China|30.78|106.13|Asia/Shanghai|nanchong|sichuan china cn
Aleppo|Aleppo (Halab), Syria|36.23|37.17|Asia/Damascus|aleppo|halab syria sy
Kaohsiung|Kaohsiung City, Taiwan|22.633|120.267|Asia/Taipei|kaohsiung|city taiwan tw
Jilin|China|43.85|126.55|Asia/Shanghai|jilin|china cn
Milan|Lombardia, Italy|45.47|9.205|Europe/Rome|milan|lombardia italy it
Nanchang|Jiangxi, China|28.68|115.88|Asia/Shanghai|nanchang|jiangxi china cn
Fukuoka|Japan|33.595|130.41|Asia/Tokyo|fukuoka|japan jp
San Francisco|California, United States of America|37.74|-122.46|America/Los_Angeles|san francisco|california united states of america us ca usa
Havana|Ciudad de la Habana, Cuba|23.132|-82.364|America/Havana|havana|ciudad de la habana cuba cu
Tashkent|Uzbekistan|41.312|69.295|Asia/Tashkent|tashkent|uzbekistan uz
Vienna|Wien, Austria|48.2|16.367|Europe/Vienna|vienna|wien austria at
Bandung|Jawa Barat, Indonesia|-6.95|107.57|Asia/Jakarta|bandung|jawa barat indonesia id
Accra|Greater Accra, Ghana|5.55|-0.217|Africa/Accra|accra|greater ghana gh
Baku|Baki, Azerbaijan|40.395|49.862|Asia/Baku|baku|baki azerbaijan az
Athens|Attiki, Greece|37.983|23.733|Europe/Athens|athens|attiki greece gr
Kunming|Yunnan, China|25.07|102.68|Asia/Shanghai|kunming|yunnan china cn
Suzhou|Anhui, China|33.636|116.979|Asia/Shanghai|suzhou|anhui china cn
Bekasi|Jakarta Raya, Indonesia|-6.217|106.972|Asia/Jakarta|bekasi|jakarta raya indonesia id
San Diego|California, United States of America|32.82|-117.18|America/Los_Angeles|san diego|california united states of america us ca usa
Medan|Sumatera Utara, Indonesia|3.58|98.65|Asia/Jakarta|medan|sumatera utara indonesia id
Indore|Madhya Pradesh, India|22.715|75.865|Asia/Kolkata|indore|madhya pradesh india in
Denver|Colorado, United States of America|39.739|-104.984|America/Denver|denver|colorado united states of america us co usa
Sanaa|Amanat Al Asimah, Yemen|15.355|44.207|Asia/Aden|sanaa|amanat al asimah yemen ye
Campinas|São Paulo, Brazil|-22.9|-47.1|America/Sao_Paulo|campinas|sao paulo brazil br
Fuzhou|Fujian, China|26.08|119.3|Asia/Shanghai|fuzhou|fujian china cn
Patna|Bihar, India|25.625|85.13|Asia/Kolkata|patna|bihar india in
Zibo|Shandong, China|36.8|118.05|Asia/Shanghai|zibo|shandong china cn
Saidu|N.W.F.P., Pakistan|34.75|72.35|Asia/Karachi|saidu|n w f p pakistan pk
Santa Cruz|Bolivia|-17.754|-63.226|America/La_Paz|santa cruz|bolivia bo
Bucharest|Romania|44.433|26.1|Europe/Bucharest|bucharest|romania ro
Taichung|Taichung City, Taiwan|24.152|120.682|Asia/Taipei|taichung|city taiwan tw
Urumqi|Xinjiang Uygur, China|43.805|87.575|Asia/Urumqi|urumqi|xinjiang uygur china cn
Seattle|Washington, United States of America|47.57|-122.34|America/Los_Angeles|seattle|washington united states of america us wa usa
Rawalpindi|Punjab, Pakistan|33.6|73.04|Asia/Karachi|rawalpindi|punjab pakistan pk
Benoni|Gauteng, South Africa|-26.15|28.33|Africa/Johannesburg|benoni|gauteng south africa za
Puebla|Mexico|19.05|-98.2|America/Mexico_City|puebla|mexico mx
Belem|Pará, Brazil|-1.45|-48.48|America/Belem|belem|para brazil br
Frankfurt|Hessen, Germany|50.1|8.675|Europe/Berlin|frankfurt|hessen germany de
Beirut|Lebanon|33.872|35.51|Asia/Beirut|beirut|lebanon lb
Stuttgart|Baden-Württemberg, Germany|48.78|9.2|Europe/Berlin|stuttgart|baden wurttemberg germany de
Shuyang|Jiangsu, China|34.13|118.773|Asia/Shanghai|shuyang|jiangsu china cn
Maracaibo|Zulia, Venezuela|10.73|-71.66|America/Caracas|maracaibo|zulia venezuela ve
Hamburg|Germany|53.55|10|Europe/Berlin|hamburg|germany de
Tel Aviv-Yafo|Tel Aviv, Israel|32.08|34.77|Asia/Jerusalem|tel aviv yafo|israel il
Tangshan|Hebei, China|39.624|118.194|Asia/Shanghai|tangshan|hebei china cn
Hefei|Anhui, China|31.85|117.28|Asia/Shanghai|hefei|anhui china cn
Warsaw|Masovian, Poland|52.25|21|Europe/Warsaw|warsaw|masovian poland pl
Minsk|Belarus|53.9|27.567|Europe/Minsk|minsk|belarus by
Rome|Lazio, Italy|41.896|12.483|Europe/Rome|rome|lazio italy it
Rabat|Rabat - Salé - Zemmour - Zaer, Morocco|34.025|-6.836|Africa/Casablanca|rabat|sale zemmour zaer morocco ma
Wanzhou|Chongqing, China|30.82|108.4|Asia/Shanghai|wanzhou|wanxian chongqing china cn
Budapest|Hungary|47.5|19.083|Europe/Budapest|budapest|hungary hu
Lisbon|Lisboa, Portugal|38.723|-9.145|Europe/Lisbon|lisbon|lisboa portugal pt
Bhopal|Madhya Pradesh, India|23.25|77.41|Asia/Kolkata|bhopal|madhya pradesh india in
Xuzhou|Jiangsu, China|34.28|117.18|Asia/Shanghai|xuzhou|jiangsu china cn
Sendai|Miyagi, Japan|38.287|141.022|Asia/Tokyo|sendai|miyagi japan jp
Manaus|Amazonas, Brazil|-3.1|-60|America/Manaus|manaus|amazonas brazil br
Birmingham|West Midlands, United Kingdom|52.475|-1.92|Europe/London|birmingham|west midlands united kingdom gb uk england scotland wales britain
Kyoto|Japan|35.03|135.75|Asia/Tokyo|kyoto|japan jp
Taian|Shandong, China|36.2|117.12|Asia/Shanghai|taian|shandong china cn
Douala|Littoral, Cameroon|4.06|9.71|Africa/Douala|douala|littoral cameroon cm
Naples|Campania, Italy|40.84|14.245|Europe/Rome|naples|campania italy it
Port-au-Prince|Ouest, Haiti|18.541|-72.336|America/Port-au-Prince|port au prince|ouest haiti ht
Irvine|California, United States of America|33.68|-117.83|America/Los_Angeles|irvine|california united states of america us ca usa
George Town|Pulau Pinang, Malaysia|5.414|100.329|Asia/Kuala_Lumpur|george town|pulau pinang malaysia my
Wenzhou|Zhejiang, China|28.02|120.65|Asia/Shanghai|wenzhou|zhejiang china cn
Haikou|Hainan, China|20.05|110.32|Asia/Shanghai|haikou|hainan china cn
Ludhiana|Punjab, India|30.928|75.872|Asia/Kolkata|ludhiana|punjab india in
Goiania|Goiás, Brazil|-16.72|-49.3|America/Sao_Paulo|goiania|goias brazil br
Palembang|Sumatera Selatan, Indonesia|-2.98|104.75|Asia/Jakarta|palembang|sumatera selatan indonesia id
Hiroshima|Japan|34.388|132.443|Asia/Tokyo|hiroshima|japan jp
Vadodara|Dadra and Nagar Haveli, India|22.31|73.18|Asia/Kolkata|vadodara|dadra and nagar haveli india in
Kalyan|Maharashtra, India|19.25|73.16|Asia/Kolkata|kalyan|maharashtra india in
Isfahan|Esfahan, Iran|32.7|51.7|Asia/Tehran|isfahan|esfahan iran ir
Tunis|Tunisia|36.803|10.18|Africa/Tunis|tunis|tunisia tn
Valencia|Carabobo, Venezuela|10.23|-67.98|America/Caracas|valencia|carabobo venezuela ve
Harare|Zimbabwe|-17.818|31.045|Africa/Harare|harare|zimbabwe zw
Luoyang|Henan, China|34.68|112.47|Asia/Shanghai|luoyang|henan china cn
Quito|Pichincha, Ecuador|-0.215|-78.5|America/Guayaquil|quito|pichincha ecuador ec
Xiamen|Fujian, China|24.45|118.08|Asia/Shanghai|xiamen|fujian china cn
Antananarivo|Madagascar|-18.917|47.517|Indian/Antananarivo|antananarivo|madagascar mg
Luzhou|Sichuan, China|28.88|105.38|Asia/Shanghai|luzhou|sichuan china cn
Pittsburgh|Pennsylvania, United States of America|40.43|-80|America/New_York|pittsburgh|pennsylvania united states of america us pa usa
Kobe|Hyogo, Japan|34.68|135.17|Asia/Tokyo|kobe|hyogo japan jp
Katowice|Silesian, Poland|50.26|19.02|Europe/Warsaw|katowice|silesian poland pl
Barranquilla|Atlántico, Colombia|10.96|-74.8|America/Bogota|barranquilla|atlantico colombia co
Agra|Uttar Pradesh, India|27.17|78.015|Asia/Kolkata|agra|uttar pradesh india in
Suzhou|Jiangsu, China|31.3|120.62|Asia/Shanghai|suzhou|jiangsu china cn
Handan|Hebei, China|36.58|114.48|Asia/Shanghai|handan|hebei china cn
Conakry|Guinea|9.532|-13.68|Africa/Conakry|conakry|guinea gn
Minneapolis|Minnesota, United States of America|44.98|-93.252|America/Chicago|minneapolis|minnesota united states of america us mn usa
Nanning|Guangxi, China|22.82|108.32|Asia/Shanghai|nanning|guangxi china cn
Multan|Punjab, Pakistan|30.2|71.455|Asia/Karachi|multan|punjab pakistan pk
Santiago|Dominican Republic|19.5|-70.67|America/Santo_Domingo|santiago|dominican republic do
Kumasi|Ashanti, Ghana|6.69|-1.63|Africa/Accra|kumasi|ashanti ghana gh
Shantou|Guangdong, China|23.37|116.67|Asia/Shanghai|shantou|guangdong china cn
Phnom Penh|Cambodia|11.55|104.917|Asia/Phnom_Penh|phnom penh|cambodia kh
Tijuana|Baja California, Mexico|32.5|-117.08|America/Tijuana|tijuana|baja california mexico mx
Datong|Shanxi, China|40.08|113.3|Asia/Shanghai|datong|shanxi china cn
Vancouver|British Columbia, Canada|49.273|-123.122|America/Vancouver|vancouver|british columbia canada ca
Daejeon|South Korea|36.336|127.425|Asia/Seoul|daejeon|south korea kr
Gujranwala|Punjab, Pakistan|32.16|74.185|Asia/Karachi|gujranwala|punjab pakistan pk
Kuala Lumpur|Selangor, Malaysia|3.167|101.7|Asia/Kuala_Lumpur|kuala lumpur|selangor malaysia my
Khulna|Bangladesh|22.84|89.56|Asia/Dhaka|khulna|bangladesh bd
San Juan|Puerto Rico|18.44|-66.13|America/Puerto_Rico|san juan|puerto rico pr
Liuzhou|Guangxi, China|24.28|109.25|Asia/Shanghai|liuzhou|guangxi china cn
Fushun|Liaoning, China|41.865|123.87|Asia/Shanghai|fushun|liaoning china cn
Baltimore|Maryland, United States of America|39.3|-76.62|America/New_York|baltimore|maryland united states of america us md usa
Wuxi|Jiangsu, China|31.58|120.3|Asia/Shanghai|wuxi|jiangsu china cn
Gwangju|Kwangju-gwangyoksi, South Korea|35.171|126.91|Asia/Seoul|gwangju|kwangju gwangyoksi south korea kr
Bursa|Turkey|40.2|29.07|Europe/Istanbul|bursa|turkey tr
Suining|Sichuan, China|30.533|105.533|Asia/Shanghai|suining|sichuan china cn
Karaj|Tehran, Iran|35.8|50.97|Asia/Tehran|karaj|tehran iran ir
Hyderabad|Sind, Pakistan|25.38|68.375|Asia/Karachi|hyderabad|sind pakistan pk
Anshan|Liaoning, China|41.115|122.94|Asia/Shanghai|anshan|liaoning china cn
Yantai|Shandong, China|37.53|121.4|Asia/Shanghai|yantai|shandong china cn
Xinyang|Henan, China|32.13|114.07|Asia/Shanghai|xinyang|henan china cn
Ad Damman|Ash Sharqiyah, Saudi Arabia|26.428|50.1|Asia/Riyadh|ad damman|ash sharqiyah saudi arabia sa
Luan|Anhui, China|31.75|116.48|Asia/Shanghai|luan|anhui china cn
Bamako|Mali|12.65|-8|Africa/Bamako|bamako|mali ml
Faridabad|Haryana, India|28.433|77.317|Asia/Kolkata|faridabad|haryana india in
Brisbane|Queensland, Australia|-27.455|153.035|Australia/Brisbane|brisbane|queensland australia au
Kampala|Uganda|0.317|32.583|Africa/Kampala|kampala|uganda ug
Nasik|Maharashtra, India|20|73.78|Asia/Kolkata|nasik|maharashtra india in
Brussels|Belgium|50.833|4.333|Europe/Brussels|brussels|belgium be
Córdoba|Argentina|-31.4|-64.182|America/Argentina/Cordoba|cordoba|argentina ar
Kawasaki|Kanagawa, Japan|35.53|139.705|Asia/Tokyo|kawasaki|kanagawa japan jp
Jinxi|Liaoning, China|40.75|120.83|Asia/Shanghai|jinxi|liaoning china cn
San Antonio|Texas, United States of America|29.487|-98.507|America/Chicago|san antonio|texas united states of america us tx usa
Makkah|Saudi Arabia|21.43|39.82|Asia/Riyadh|makkah|saudi arabia sa
Ciudad Juárez|Chihuahua, Mexico|31.69|-106.49|America/Ciudad_Juarez|ciudad juarez|chihuahua mexico mx
Semarang|Jawa Tengah, Indonesia|-6.967|110.42|Asia/Jakarta|semarang|jawa tengah indonesia id
Kharkiv|Ukraine|50|36.25|Europe/Kyiv|kharkiv|ukraine ua
Pretoria|Gauteng, South Africa|-25.707|28.229|Africa/Johannesburg|pretoria|gauteng south africa za
Mannheim|Baden-Württemberg, Germany|49.5|8.47|Europe/Berlin|mannheim|baden wurttemberg germany de
Yaounde|Centre, Cameroon|3.867|11.517|Africa/Douala|yaounde|centre cameroon cm
Asansol|West Bengal, India|23.683|86.983|Asia/Kolkata|asansol|west bengal india in
Coimbatore|Tamil Nadu, India|11|76.95|Asia/Kolkata|coimbatore|tamil nadu india in
Ningbo|Zhejiang, China|29.88|121.55|Asia/Shanghai|ningbo|zhejiang china cn
Tampa|Florida, United States of America|27.947|-82.459|America/New_York|tampa|florida united states of america us fl usa
Tainan|Tainan City, Taiwan|23|120.2|Asia/Taipei|tainan|city taiwan tw
Maputo|Mozambique|-25.955|32.589|Africa/Maputo|maputo|mozambique mz
Manchester|United Kingdom|53.5|-2.248|Europe/London|manchester|united kingdom gb uk england scotland wales britain
Meerut|Uttar Pradesh, India|29|77.7|Asia/Kolkata|meerut|uttar pradesh india in
Davao|Davao Del Sur, Philippines|7.11|125.63|Asia/Manila|davao|del sur philippines ph
Tabriz|East Azarbaijan, Iran|38.086|46.301|Asia/Tehran|tabriz|east azarbaijan iran ir
Leon|Guanajuato, Mexico|21.15|-101.7|America/Mexico_City|leon|guanajuato mexico mx
Lusaka|Zambia|-15.417|28.283|Africa/Lusaka|lusaka|zambia zm
Vishakhapatnam|Andhra Pradesh, India|17.73|83.305|Asia/Kolkata|vishakhapatnam|andhra pradesh india in
Haiphong|Quảng Ninh, Vietnam|20.83|106.68|Asia/Ho_Chi_Minh|haiphong|quang ninh vietnam vn
San Jose|California, United States of America|37.3|-121.85|America/Los_Angeles|san jose|california united states of america us ca usa
Yekaterinburg|Sverdlovsk, Russia|56.85|60.6|Asia/Yekaterinburg|yekaterinburg|sverdlovsk russia ru
Ghaziabad|Uttar Pradesh, India|28.66|77.408|Asia/Kolkata|ghaziabad|uttar pradesh india in
Munich|Bayern, Germany|48.13|11.575|Europe/Berlin|munich|bayern germany de
Ujungpandang|Sulawesi Selatan, Indonesia|-5.14|119.432|Asia/Makassar|ujungpandang|sulawesi selatan indonesia id
Qiqihar|Heilongjiang, China|47.345|123.99|Asia/Shanghai|qiqihar|heilongjiang china cn
Peshawar|N.W.F.P., Pakistan|34.005|71.535|Asia/Karachi|peshawar|n w f p pakistan pk
St. Louis|Missouri, United States of America|38.635|-90.24|America/Chicago|st louis|missouri united states of america us mo usa
Brazzaville|Pool, Congo (Brazzaville)|-4.259|15.285|Africa/Brazzaville|brazzaville|pool congo cg
Stockholm|Sweden|59.351|18.097|Europe/Stockholm|stockholm|sweden se
Turin|Piemonte, Italy|45.07|7.67|Europe/Rome|turin|piemonte italy it
Varanasi|Uttar Pradesh, India|25.33|83|Asia/Kolkata|varanasi|uttar pradesh india in
Dubai|Dubay, United Arab Emirates|25.23|55.28|Asia/Dubai|dubai|dubay united arab emirates ae uae
Hohhot|Nei Mongol, China|40.82|111.66|Asia/Shanghai|hohhot|nei mongol china cn
Long Beach|California, United States of America|33.787|-118.158|America/Los_Angeles|long beach|california united states of america us ca usa
Nizhny Novgorod|Nizhegorod, Russia|56.333|44|Europe/Moscow|nizhny novgorod|nizhegorod russia ru
Adana|Turkey|36.995|35.32|Europe/Istanbul|adana|turkey tr
Shiraz|Fars, Iran|29.63|52.57|Asia/Tehran|shiraz|fars iran ir
Huainan|Anhui, China|32.63|116.98|Asia/Shanghai|huainan|anhui china cn
Baotou|Nei Mongol, China|40.652|109.822|Asia/Shanghai|baotou|nei mongol china cn
Mosul|Ninawa, Iraq|36.345|43.145|Asia/Baghdad|mosul|ninawa iraq iq
Maoming|Guangdong, China|21.92|110.87|Asia/Shanghai|maoming|guangdong china cn
Ganzhou|Jiangxi, China|25.92|114.95|Asia/Shanghai|ganzhou|jiangxi china cn
Novosibirsk|Russia|55.03|82.96|Asia/Novosibirsk|novosibirsk|russia ru
Tripoli|Tajura' wa an Nawahi al Arba, Libya|32.893|13.18|Africa/Tripoli|tripoli|tajura wa an nawahi al arba libya ly
Portland|Oregon, United States of America|45.52|-122.68|America/Los_Angeles|portland|oregon united states of america us or usa
Perth|Western Australia, Australia|-31.955|115.84|Australia/Perth|perth|western australia au
La Paz|Bolivia|-16.498|-68.15|America/La_Paz|la paz|bolivia bo
Kaduna|Nigeria|10.52|7.44|Africa/Lagos|kaduna|nigeria ng
Rajkot|Dadra and Nagar Haveli, India|22.31|70.8|Asia/Kolkata|rajkot|dadra and nagar haveli india in
Linyi|Shandong, China|35.08|118.33|Asia/Shanghai|linyi|shandong china cn
Cilacap|Jawa Tengah, Indonesia|-7.719|109.015|Asia/Jakarta|cilacap|jawa tengah indonesia id
Cleveland|Ohio, United States of America|41.47|-81.695|America/New_York|cleveland|ohio united states of america us oh usa
Mandalay|Myanmar|21.97|96.085|Asia/Rangoon|mandalay|myanmar mm
Zaozhuang|Shandong, China|34.88|117.57|Asia/Shanghai|zaozhuang|shandong china cn
Essen|Nordrhein-Westfalen, Germany|51.45|7.017|Europe/Berlin|essen|nordrhein westfalen germany de
Jabalpur|Madhya Pradesh, India|23.175|79.955|Asia/Kolkata|jabalpur|madhya pradesh india in
Amritsar|Punjab, India|31.64|74.87|Asia/Kolkata|amritsar|punjab india in
Las Vegas|Nevada, United States of America|36.21|-115.22|America/Los_Angeles|las vegas|nevada united states of america us nv usa
Changzhou|Jiangsu, China|31.78|119.97|Asia/Shanghai|changzhou|jiangsu china cn
Prayagraj|Uttar Pradesh, India|25.455|81.84|Asia/Kolkata|prayagraj|uttar pradesh india in
Xianyang|Shaanxi, China|34.346|108.715|Asia/Shanghai|xianyang|shaanxi china cn
Lubumbashi|Katanga, Congo (Kinshasa)|-11.68|27.48|Africa/Lubumbashi|lubumbashi|katanga congo kinshasa cd
Zhanjiang|Guangdong, China|21.2|110.38|Asia/Shanghai|zhanjiang|guangdong china cn
Indianapolis|Indiana, United States of America|39.75|-86.17|America/Indiana/Indianapolis|indianapolis|indiana united states of america us in usa
Fort Lauderdale|Florida, United States of America|26.136|-80.142|America/New_York|ft lauderdale|florida united states of america us fl usa
Madurai|Tamil Nadu, India|9.92|78.12|Asia/Kolkata|madurai|tamil nadu india in
Lome|Maritime, Togo|6.132|1.223|Africa/Lome|lome|maritime togo tg
Belgrade|Grad Beograd, Serbia|44.819|20.468|Europe/Belgrade|belgrade|grad beograd serbia rs
Nanyang|Henan, China|33|112.53|Asia/Shanghai|nanyang|henan china cn
Yerevan|Erevan, Armenia|40.181|44.514|Asia/Yerevan|yerevan|erevan armenia am
Marseille|Provence-Alpes-Côte-d'Azur, France|43.29|5.375|Europe/Paris|marseille|provence alpes cote dazur france fr
Bhilai|Chhattisgarh, India|21.217|81.433|Asia/Kolkata|bhilai|chhattisgarh india in
Almaty|Kazakhstan|43.325|76.915|Asia/Almaty|almaty|kazakhstan kz
Rosario|Santa Fe, Argentina|-32.951|-60.666|America/Argentina/Cordoba|rosario|santa fe argentina ar
Ft. Worth|Texas, United States of America|32.74|-97.34|America/Chicago|ft worth|texas united states of america us tx usa
Doha|Ad Dawhah, Qatar|25.287|51.533|Asia/Qatar|doha|ad dawhah qatar qa
Omsk|Russia|54.99|73.4|Asia/Omsk|omsk|russia ru
København|Hovedstaden, Denmark|55.679|12.563|Europe/Copenhagen|kobenhavn|hovedstaden denmark dk
Mbuji-Mayi|Kasaï-Oriental, Congo (Kinshasa)|-6.15|23.6|Africa/Lubumbashi|mbuji mayi|kasai oriental congo kinshasa cd
Changwon|Gyeongsangnam-do, South Korea|35.219|128.584|Asia/Seoul|changwon|masan gyeongsangnam do south korea kr
Santo Domingo|Distrito Nacional, Dominican Republic|18.47|-69.9|America/Santo_Domingo|santo domingo|distrito nacional dominican republic do
Suwon|Gyeonggi-do, South Korea|37.258|127.011|Asia/Seoul|suwon|gyeonggi do south korea kr
Chhatrapati Sambhajinagar|Maharashtra, India|19.896|75.32|Asia/Kolkata|chhatrapati sambhajinagar|maharashtra india in
Kochi|Kerala, India|10.015|76.224|Asia/Kolkata|kochi|kerala india in
Kuwait|Al Kuwayt, Kuwait|29.37|47.978|Asia/Kuwait|kuwait|al kuwayt kw
Santos|São Paulo, Brazil|-23.954|-46.333|America/Sao_Paulo|santos|sao paulo brazil br
Amman|Jordan|31.95|35.933|Asia/Amman|amman|jordan jo
Srinagar|Jammu and Kashmir, India|34.1|74.815|Asia/Kolkata|srinagar|jammu and kashmir india in
Tbilisi|Georgia|41.725|44.791|Asia/Tbilisi|tbilisi|georgia ge
Baoding|Hebei, China|38.87|115.48|Asia/Shanghai|baoding|hebei china cn
Sacramento|California, United States of America|38.575|-121.47|America/Los_Angeles|sacramento|california united states of america us ca usa
Warangal|Andhra Pradesh, India|18.01|79.58|Asia/Kolkata|warangal|andhra pradesh india in
Rostov|Russia|47.235|39.713|Europe/Moscow|rostov|russia ru
Abbottabad|N.W.F.P., Pakistan|34.15|73.2|Asia/Karachi|abbottabad|n w f p pakistan pk
Sofia|Grad Sofiya, Bulgaria|42.683|23.317|Europe/Sofia|sofia|grad sofiya bulgaria bg
Ankang|Shaanxi, China|32.68|109.02|Asia/Shanghai|ankang|shaanxi china cn
Zhuhai|Guangdong, China|22.277|113.568|Asia/Shanghai|zhuhai|guangdong china cn
Port Harcourt|Rivers, Nigeria|4.81|7.01|Africa/Lagos|port harcourt|rivers nigeria ng
Chelyabinsk|Russia|55.155|61.439|Asia/Yekaterinburg|chelyabinsk|russia ru
Toluca|México, Mexico|19.33|-99.67|America/Mexico_City|toluca|mexico mx
Dublin|Ireland|53.333|-6.249|Europe/Dublin|dublin|ireland ie
Kazan|Tatarstan, Russia|55.75|49.126|Europe/Moscow|kazan|tatarstan russia ru
Calgary|Alberta, Canada|51.083|-114.08|America/Edmonton|calgary|alberta canada ca
Ulsan|South Korea|35.547|129.317|Asia/Seoul|ulsan|south korea kr
Medina|Al Madinah, Saudi Arabia|24.5|39.58|Asia/Riyadh|medina|al madinah saudi arabia sa
Guatemala|Guatemala|14.621|-90.527|America/Guatemala|guatemala|gt
Sholapur|Maharashtra, India|17.67|75.9|Asia/Kolkata|sholapur|maharashtra india in
Vitória|Espírito Santo, Brazil|-20.324|-40.366|America/Sao_Paulo|vitoria|espirito santo brazil br
Maracay|Aragua, Venezuela|10.247|-67.596|America/Caracas|maracay|aragua venezuela ve
Neijiang|Sichuan, China|29.58|105.05|Asia/Shanghai|neijiang|sichuan china cn
Vijayawada|Andhra Pradesh, India|16.52|80.63|Asia/Kolkata|vijayawada|andhra pradesh india in
Columbus|Ohio, United States of America|39.98|-82.99|America/New_York|columbus|ohio united states of america us oh usa
Zhongli|Taoyuan, Taiwan|24.965|121.217|Asia/Taipei|zhongli|taoyuan taiwan tw
Maceio|Alagoas, Brazil|-9.62|-35.73|America/Maceio|maceio|alagoas brazil br
Maanshan|Anhui, China|31.73|118.48|Asia/Shanghai|maanshan|anhui china cn
Samara|Russia|53.195|50.151|Europe/Samara|samara|russia ru
Niteroi|Rio de Janeiro, Brazil|-22.9|-43.1|America/Sao_Paulo|niteroi|rio de janeiro brazil br
Changde|Hunan, China|29.03|111.68|Asia/Shanghai|changde|hunan china cn
Ouagadougou|Kadiogo, Burkina Faso|12.37|-1.525|Africa/Ouagadougou|ouagadougou|kadiogo burkina faso bf
Leeds|West Yorkshire, United Kingdom|53.83|-1.58|Europe/London|leeds|west yorkshire united kingdom gb uk england scotland wales britain
Adelaide|South Australia, Australia|-34.935|138.6|Australia/Adelaide|adelaide|south australia au
Kitakyushu|Fukuoka, Japan|33.87|130.82|Asia/Tokyo|kitakyushu|fukuoka japan jp
Mogadishu|Banaadir, Somalia|2.067|45.367|Africa/Mogadishu|mogadishu|banaadir somalia so
Songnam|Gyeonggi-do, South Korea|37.439|127.138|Asia/Seoul|songnam|gyeonggi do south korea kr
Huambo|Angola|-12.75|15.76|Africa/Luanda|huambo|angola ao
Cologne|Nordrhein-Westfalen, Germany|50.93|6.95|Europe/Berlin|cologne|nordrhein westfalen germany de
Milwaukee|Wisconsin, United States of America|43.053|-87.92|America/Chicago|milwaukee|wisconsin united states of america us wi usa
Fez|Fès - Boulemane, Morocco|34.055|-5|Africa/Casablanca|fez|fes boulemane morocco ma
Yichun|Jiangxi, China|27.833|114.4|Asia/Shanghai|yichun|jiangxi china cn
Natal|Amazonas, Brazil|-6.984|-60.27|America/Manaus|natal|amazonas brazil br
Ottawa|Ontario, Canada|45.417|-75.7|America/Toronto|ottawa|ontario canada ca
Weifang|Shandong, China|36.72|119.1|Asia/Shanghai|weifang|shandong china cn
San Bernardino|California, United States of America|34.12|-117.3|America/Los_Angeles|san bernardino|california united states of america us ca usa
Cincinnati|Ohio, United States of America|39.162|-84.457|America/New_York|cincinnati|ohio united states of america us oh usa
Ufa|Bashkortostan, Russia|54.79|56.04|Asia/Yekaterinburg|ufa|bashkortostan russia ru
Shangqiu|Henan, China|34.45|115.65|Asia/Shanghai|shangqiu|henan china cn
Barquisimeto|Lara, Venezuela|10.05|-69.3|America/Caracas|barquisimeto|lara venezuela ve
Xinyi|Jiangsu, China|34.38|118.35|Asia/Shanghai|xinyi|jiangsu china cn
Jodhpur|Rajasthan, India|26.292|73.017|Asia/Kolkata|jodhpur|rajasthan india in
Jamshedpur|Jharkhand, India|22.788|86.198|Asia/Kolkata|jamshedpur|jharkhand india in
Seville|Andalucía, Spain|37.405|-5.98|Europe/Madrid|seville|andalucia spain es
Kansas City|Missouri, United States of America|39.107|-94.604|America/Chicago|kansas city|missouri united states of america us mo usa
Mudangiang|Heilongjiang, China|44.575|129.59|Asia/Shanghai|mudangiang|heilongjiang china cn
The Hague|Zuid-Holland, Netherlands|52.08|4.27|Europe/Amsterdam|the hague|zuid holland netherlands nl
Oakland|California, United States of America|37.769|-122.221|America/Los_Angeles|oakland|california united states of america us ca usa
Sharjah|United Arab Emirates|25.371|55.406|Asia/Dubai|sharjah|united arab emirates ae uae
Dnipropetrovsk|Dnipropetrovs'k, Ukraine|48.48|35|Europe/Kyiv|dnipropetrovsk|ukraine ua
Daqing|Heilongjiang, China|46.58|125|Asia/Shanghai|daqing|heilongjiang china cn
Lyon|Rhône-Alpes, France|45.77|4.83|Europe/Paris|lyon|rhone alpes france fr
Chandigarh|India|30.72|76.78|Asia/Kolkata|chandigarh|india in
Ranchi|Jharkhand, India|23.37|85.33|Asia/Kolkata|ranchi|jharkhand india in
Charlotte|North Carolina, United States of America|35.205|-80.83|America/New_York|charlotte|north carolina united states of america us nc usa
Da Nang|Vietnam|16.06|108.25|Asia/Ho_Chi_Minh|da nang|vietnam vn
Gaziantep|Turkey|37.075|37.385|Europe/Istanbul|gaziantep|turkey tr
Asuncion|Asunción, Paraguay|-25.296|-57.642|America/Asuncion|asuncion|paraguay py
Jianmen|Hubei, China|30.65|113.16|Asia/Shanghai|jianmen|hubei china cn
Florence|Toscana, Italy|43.78|11.25|Europe/Rome|florence|toscana italy it
Qom|Iran|34.65|50.95|Asia/Tehran|qom|iran ir
Gwalior|Madhya Pradesh, India|26.23|78.18|Asia/Kolkata|gwalior|madhya pradesh india in
Nezahualcoyotl|México, Mexico|19.41|-99.03|America/Mexico_City|nezahualcoyotl|mexico mx
Benin City|Edo, Nigeria|6.34|5.62|Africa/Lagos|benin city|edo nigeria ng
Natal|Rio Grande do Norte, Brazil|-5.78|-35.24|America/Fortaleza|natal|rio grande do norte brazil br
Baoshan|Yunnan, China|25.12|99.15|Asia/Shanghai|baoshan|yunnan china cn
Perm|Perm', Russia|58|56.25|Asia/Yekaterinburg|perm|russia ru
Benxi|Liaoning, China|41.33|123.75|Asia/Shanghai|benxi|liaoning china cn
Sheffield|South Yorkshire, United Kingdom|53.367|-1.5|Europe/London|sheffield|south yorkshire united kingdom gb uk england scotland wales britain
Shangrao|Jiangxi, China|28.47|117.97|Asia/Shanghai|shangrao|jiangxi china cn
Managua|Nicaragua|12.153|-86.268|America/Managua|managua|nicaragua ni
Austin|Texas, United States of America|30.267|-97.743|America/Chicago|austin|texas united states of america us tx usa
Ahvaz|Khuzestan, Iran|31.28|48.72|Asia/Tehran|ahvaz|khuzestan iran ir
Kelang|Selangor, Malaysia|3.02|101.55|Asia/Kuala_Lumpur|kelang|selangor malaysia my
Jerusalem|Israel|31.778|35.207|Asia/Jerusalem|jerusalem|israel il
Monrovia|Montserrado, Liberia|6.311|-10.805|Africa/Monrovia|monrovia|montserrado liberia lr
Huaiyin|Jiangsu, China|33.58|119.03|Asia/Shanghai|huaiyin|jiangsu china cn
Huaibei|Anhui, China|33.95|116.75|Asia/Shanghai|huaibei|anhui china cn
Xining|Gansu, China|36.62|101.77|Asia/Shanghai|xining|gansu china cn
Düsseldorf|Nordrhein-Westfalen, Germany|51.22|6.78|Europe/Berlin|dusseldorf|nordrhein westfalen germany de
Jacksonville|Florida, United States of America|30.33|-81.67|America/New_York|jacksonville|florida united states of america us fl usa
Goyang|Gyeonggi-do, South Korea|37.653|126.837|Asia/Seoul|goyang|gyeonggi do south korea kr
Ikare|Ondo, Nigeria|7.53|5.76|Africa/Lagos|ikare|ondo nigeria ng
Tegucigalpa|Francisco Morazán, Honduras|14.102|-87.218|America/Tegucigalpa|tegucigalpa|francisco morazan honduras hn
Xiantao|Hubei, China|30.37|113.44|Asia/Shanghai|xiantao|hubei china cn
Zigong|Sichuan, China|29.4|104.78|Asia/Shanghai|zigong|sichuan china cn
Kathmandu|Bhaktapur, Nepal|27.717|85.317|Asia/Kathmandu|kathmandu|bhaktapur nepal np
Zhuzhou|Hunan, China|27.83|113.15|Asia/Shanghai|zhuzhou|hunan china cn
Hims|Homs (Hims), Syria|34.73|36.72|Asia/Damascus|hims|homs syria sy
Hengyang|Hunan, China|26.88|112.59|Asia/Shanghai|hengyang|hunan china cn
Hamamatsu|Shizuoka, Japan|34.718|137.733|Asia/Tokyo|hamamatsu|shizuoka japan jp
Cartagena|Bolívar, Colombia|10.4|-75.514|America/Bogota|cartagena|bolivar colombia co
Amsterdam|Noord-Holland, Netherlands|52.35|4.917|Europe/Amsterdam|amsterdam|noord holland netherlands nl
Lupanshui|Guizhou, China|26.594|104.833|Asia/Shanghai|lupanshui|guizhou china cn
Edmonton|Alberta, Canada|53.55|-113.5|America/Edmonton|edmonton|alberta canada ca
Glasgow|United Kingdom|55.874|-4.251|Europe/London|glasgow|united kingdom gb uk england scotland wales britain
Dushanbe|Tadzhikistan Territories, Tajikistan|38.56|68.774|Asia/Dushanbe|dushanbe|tadzhikistan territories tajikistan tj
Duisburg|Nordrhein-Westfalen, Germany|51.43|6.75|Europe/Berlin|duisburg|nordrhein westfalen germany de
Zhucheng|Shandong, China|35.99|119.38|Asia/Shanghai|zhucheng|shandong china cn
Bandar Lampung|Lampung, Indonesia|-5.45|105.3|Asia/Jakarta|bandar lampung|tanjungkarang telubketung indonesia id
Qinhuangdao|Hebei, China|39.93|119.62|Asia/Shanghai|qinhuangdao|hebei china cn
Banghazi|Benghazi, Libya|32.117|20.067|Africa/Tripoli|banghazi|benghazi libya ly
Mysuru|Karnataka, India|12.31|76.66|Asia/Kolkata|mysuru|karnataka india in
Virginia Beach|Virginia, United States of America|36.853|-75.978|America/New_York|virginia beach|united states of america us va usa
Aba|Abia, Nigeria|5.1|7.35|Africa/Lagos|aba|abia nigeria ng
Donetsk|Donets'k, Ukraine|48|37.83|Europe/Kyiv|donetsk|ukraine ua
Kaifeng|Henan, China|34.85|114.35|Asia/Shanghai|kaifeng|henan china cn
Basra|Al-Basrah, Iraq|30.514|47.814|Asia/Baghdad|basra|al basrah iraq iq
Thiruvananthapuram|Kerala, India|8.5|76.95|Asia/Kolkata|thiruvananthapuram|kerala india in
Abuja|Federal Capital Territory, Nigeria|9.083|7.533|Africa/Lagos|abuja|federal capital territory nigeria ng
Xuanzhou|Anhui, China|30.953|118.755|Asia/Shanghai|xuanzhou|anhui china cn
Puch'on|Gyeonggi-do, South Korea|37.499|126.783|Asia/Seoul|puchon|gyeonggi do south korea kr
Tiruchirappalli|Tamil Nadu, India|10.81|78.69|Asia/Kolkata|tiruchirappalli|tamil nadu india in
Cagayan de Oro|Misamis Oriental, Philippines|8.451|124.685|Asia/Manila|cagayan de oro|misamis oriental philippines ph
Bogor|Jawa Barat, Indonesia|-6.57|106.75|Asia/Jakarta|bogor|jawa barat indonesia id
Marrakesh|Marrakech - Tensift - Al Haouz, Morocco|31.63|-8|Africa/Casablanca|marrakesh|marrakech tensift al haouz morocco ma
Yangquan|Shanxi, China|37.87|113.57|Asia/Shanghai|yangquan|shanxi china cn
Pingdingshan|Henan, China|33.73|113.3|Asia/Shanghai|pingdingshan|henan china cn
Padang|Sumatera Barat, Indonesia|-0.96|100.36|Asia/Jakarta|padang|sumatera barat indonesia id
Odessa|Ukraine|46.49|30.71|Europe/Kyiv|odessa|ukraine ua
Panama City|Panama, Panama|8.968|-79.533|America/Panama|panama city|pa
Nova Iguacu|Rio de Janeiro, Brazil|-22.74|-43.47|America/Sao_Paulo|nova iguacu|rio de janeiro brazil br
Az Zarqa|Zarqa, Jordan|32.07|36.1|Asia/Amman|az zarqa|jordan jo
Duque de Caxias|Rio de Janeiro, Brazil|-22.77|-43.31|America/Sao_Paulo|duque de caxias|rio janeiro brazil br
Hubballi|Karnataka, India|15.36|75.125|Asia/Kolkata|hubballi|karnataka india in
Merida|Yucatán, Mexico|20.967|-89.617|America/Merida|merida|yucatan mexico mx
Mombasa|Coast, Kenya|-4.04|39.69|Africa/Nairobi|mombasa|coast kenya ke
Yancheng|Jiangsu, China|33.386|120.125|Asia/Shanghai|yancheng|jiangsu china cn
Johor Bahru|Johor, Malaysia|1.48|103.73|Asia/Kuala_Lumpur|johor bahru|malaysia my
Helsinki|Southern Finland, Finland|60.176|24.934|Europe/Helsinki|helsinki|southern finland fi
Ndjamena|Hadjer-Lamis, Chad|12.113|15.049|Africa/Ndjamena|ndjamena|hadjer lamis chad td
San Luis Potosi|San Luis Potosí, Mexico|22.17|-101|America/Mexico_City|san luis potosi|mexico mx
Anyang|Henan, China|36.08|114.35|Asia/Shanghai|anyang|henan china cn
Torreon|Coahuila, Mexico|25.57|-103.42|America/Monterrey|torreon|coahuila mexico mx
Port Elizabeth|Eastern Cape, South Africa|-33.97|25.6|Africa/Johannesburg|port elizabeth|eastern cape south africa za
Mianyang|Sichuan, China|31.47|104.77|Asia/Shanghai|mianyang|sichuan china cn
Niamey|Niger|13.517|2.117|Africa/Niamey|niamey|niger ne
Kermanshah|Iran|34.38|47.06|Asia/Tehran|kermanshah|iran ir
Mendoza|Argentina|-32.883|-68.817|America/Argentina/Mendoza|mendoza|argentina ar
Ulaanbaatar|Mongolia|47.917|106.917|Asia/Ulaanbaatar|ulaanbaatar|mongolia mn
Yueyang|Hunan, China|29.38|113.1|Asia/Shanghai|yueyang|hunan china cn
Salem|Tamil Nadu, India|11.67|78.18|Asia/Kolkata|salem|tamil nadu india in
Quanzhou|Fujian, China|24.9|118.58|Asia/Shanghai|quanzhou|fujian china cn
Xinxiang|Henan, China|35.32|113.87|Asia/Shanghai|xinxiang|henan china cn
Bishkek|Kyrgyzstan|42.873|74.585|Asia/Bishkek|bishkek|kyrgyzstan kg
Jullundur|Punjab, India|31.335|75.569|Asia/Kolkata|jullundur|punjab india in
Guilin|Guangxi, China|25.28|110.28|Asia/Shanghai|guilin|guangxi china cn
Jining|Shandong, China|35.4|116.55|Asia/Shanghai|jining|shandong china cn
Newcastle|New South Wales, Australia|-32.845|151.815|Australia/Sydney|newcastle|new south wales australia au
Saratov|Russia|51.58|46.03|Europe/Saratov|saratov|russia ru
Chifeng|Nei Mongol, China|42.27|118.95|Asia/Shanghai|chifeng|nei mongol china cn
Cebu|Philippines|10.32|123.9|Asia/Manila|cebu|philippines ph
Valencia|Comunidad Valenciana, Spain|39.485|-0.4|Europe/Madrid|valencia|comunidad valenciana spain es
Nantong|Jiangsu, China|32.03|120.825|Asia/Shanghai|nantong|jiangsu china cn
Lingyuan|Liaoning, China|41.24|119.401|Asia/Shanghai|lingyuan|liaoning china cn
Cochabamba|Bolivia|-17.41|-66.17|America/La_Paz|cochabamba|bolivia bo
Joao Pessoa|Paraíba, Brazil|-7.101|-34.876|America/Fortaleza|joao pessoa|paraiba brazil br
Bhubaneshwar|Orissa, India|20.27|85.827|Asia/Kolkata|bhubaneshwar|orissa india in
Zhangjiakou|Hebei, China|40.83|114.93|Asia/Shanghai|zhangjiakou|hebei china cn
Kigali|Kigali City, Rwanda|-1.954|30.061|Africa/Kigali|kigali|city rwanda rw
Volgograd|Russia|48.71|44.5|Europe/Volgograd|volgograd|russia ru
Rotterdam|Zuid-Holland, Netherlands|51.92|4.48|Europe/Amsterdam|rotterdam|zuid holland netherlands nl
Kingston|Jamaica|17.977|-76.767|America/Jamaica|kingston|jamaica jm
Baoji|Shaanxi, China|34.38|107.15|Asia/Shanghai|baoji|shaanxi china cn
Heze|Shandong, China|35.23|115.45|Asia/Shanghai|heze|shandong china cn
Irbil|Arbil, Iraq|36.179|44.009|Asia/Baghdad|irbil|arbil iraq iq
Bandar Lampung|Lampung, Indonesia|-5.43|105.27|Asia/Jakarta|bandar lampung|indonesia id
Kota|Rajasthan, India|25.18|75.835|Asia/Kolkata|kota|rajasthan india in
Porto|Portugal|41.15|-8.62|Europe/Lisbon|porto|portugal pt
Nampo|Namp'o-si, North Korea|38.767|125.452|Asia/Pyongyang|nampo|si north korea kp
Bucaramanga|Santander, Colombia|7.13|-73.126|America/Bogota|bucaramanga|santander colombia co
Raleigh|North Carolina, United States of America|35.819|-78.645|America/New_York|raleigh|north carolina united states of america us nc usa
Queretaro|Querétaro, Mexico|20.63|-100.38|America/Mexico_City|queretaro|mexico mx
Callao|Lima, Peru|-12.07|-77.135|America/Lima|callao|lima peru pe
Foshan|Guangdong, China|23.03|113.12|Asia/Shanghai|foshan|guangdong china cn
Jiamusi|Heilongjiang, China|46.83|130.35|Asia/Shanghai|jiamusi|heilongjiang china cn
Bareilly|Uttar Pradesh, India|28.345|79.42|Asia/Kolkata|bareilly|uttar pradesh india in
Jinzhou|Liaoning, China|41.12|121.1|Asia/Shanghai|jinzhou|liaoning china cn
Aligarh|Uttar Pradesh, India|27.892|78.062|Asia/Kolkata|aligarh|uttar pradesh india in
Orlando|Florida, United States of America|28.51|-81.38|America/New_York|orlando|florida united states of america us fl usa
Atal Nagar|Chhattisgarh, India|21.235|81.635|Asia/Kolkata|atal nagar|chhattisgarh india in
Yiyang|Hunan, China|28.6|112.33|Asia/Shanghai|yiyang|hunan china cn
Malang|Jawa Timur, Indonesia|-7.98|112.61|Asia/Jakarta|malang|jawa timur indonesia id
Arequipa|Peru|-16.42|-71.53|America/Lima|arequipa|peru pe
Aden|’Adan, Yemen|12.78|45.009|Asia/Aden|aden|adan yemen ye
Vereeniging|Gauteng, South Africa|-26.65|27.96|Africa/Johannesburg|vereeniging|gauteng south africa za
Fuyang|Zhejiang, China|30.053|119.952|Asia/Shanghai|fuyang|zhejiang china cn
Palermo|Sicily, Italy|38.125|13.35|Europe/Rome|palermo|sicily italy it
Xiangfan|Hubei, China|32.02|112.13|Asia/Shanghai|xiangfan|hubei china cn
Aguascalientes|Mexico|21.879|-102.29|America/Mexico_City|aguascalientes|mexico mx
Djibouti|Djibouti|11.595|43.148|Africa/Djibouti|djibouti|dj
Mesa|Arizona, United States of America|33.424|-111.736|America/Phoenix|mesa|arizona united states of america us az usa
Lvov|L'viv, Ukraine|49.835|24.03|Europe/Kyiv|lvov|lviv ukraine ua
Auckland|New Zealand|-36.85|174.765|Pacific/Auckland|auckland|new zealand nz
Montevideo|Uruguay|-34.858|-56.171|America/Montevideo|montevideo|uruguay uy
Lódz|Poland|51.775|19.451|Europe/Warsaw|lodz|poland pl
Kraków|Lesser Poland, Poland|50.06|19.96|Europe/Warsaw|krakow|lesser poland pl
Rajshahi|Bangladesh|24.375|88.605|Asia/Dhaka|rajshahi|bangladesh bd
Zaria|Kaduna, Nigeria|11.08|7.71|Africa/Lagos|zaria|kaduna nigeria ng
Moradabad|Uttar Pradesh, India|28.842|78.757|Asia/Kolkata|moradabad|uttar pradesh india in
Memphis|Tennessee, United States of America|35.12|-90|America/Chicago|memphis|tennessee united states of america us tn usa
Okayama|Japan|34.672|133.917|Asia/Tokyo|okayama|japan jp
Agadir|Souss - Massa - Draâ, Morocco|30.44|-9.62|Africa/Casablanca|agadir|souss massa draa morocco ma
Yangjiang|Guangdong, China|21.85|111.97|Asia/Shanghai|yangjiang|guangdong china cn
Bhiwandi|Maharashtra, India|19.35|73.13|Asia/Kolkata|bhiwandi|maharashtra india in
Dandong|Liaoning, China|40.144|124.394|Asia/Shanghai|dandong|liaoning china cn
Quetta|Baluchistan, Pakistan|30.22|67.025|Asia/Karachi|quetta|baluchistan pakistan pk
Chihuahua|Mexico|28.645|-106.085|America/Chihuahua|chihuahua|mexico mx
Teresina|Piauí, Brazil|-5.095|-42.78|America/Fortaleza|teresina|piaui brazil br
General Santos|South Cotabato, Philippines|6.111|125.175|Asia/Manila|general santos|south cotabato philippines ph
Zhenjiang|Jiangsu, China|32.22|119.43|Asia/Shanghai|zhenjiang|jiangsu china cn
Vila Velha|Amapá, Brazil|3.217|-51.217|America/Belem|vila velha|amapa brazil br
Vila Velha|Espírito Santo, Brazil|-20.368|-40.318|America/Sao_Paulo|vila velha|espirito santo brazil br
Liaoyang|Liaoning, China|41.28|123.18|Asia/Shanghai|liaoyang|liaoning china cn
Jos|Plateau, Nigeria|9.93|8.89|Africa/Lagos|jos|plateau nigeria ng
Mexicali|Baja California, Mexico|32.65|-115.48|America/Tijuana|mexicali|baja california mexico mx
Bengbu|Anhui, China|32.95|117.33|Asia/Shanghai|bengbu|anhui china cn
Dhanbad|Jharkhand, India|23.8|86.42|Asia/Kolkata|dhanbad|jharkhand india in
Bacolod|Negros Occidental, Philippines|10.632|122.982|Asia/Manila|bacolod|negros occidental philippines ph
Fuxin|Liaoning, China|42.01|121.66|Asia/Shanghai|fuxin|liaoning china cn
Bangui|Central African Republic|4.367|18.558|Africa/Bangui|bangui|central african republic cf
Jiaxing|Zhejiang, China|30.77|120.75|Asia/Shanghai|jiaxing|zhejiang china cn
Cotonou|Ouémé, Benin|6.4|2.52|Africa/Porto-Novo|cotonou|oueme benin bj
Albuquerque|New Mexico, United States of America|35.105|-106.641|America/Denver|albuquerque|new mexico united states of america us nm usa
Zürich|Switzerland|47.38|8.55|Europe/Zurich|zurich|switzerland ch
Riga|Latvia|56.95|24.1|Europe/Riga|riga|latvia lv
Oran|Algeria|35.71|-0.62|Africa/Algiers|oran|algeria dz
Cucuta|Norte de Santander, Colombia|7.92|-72.52|America/Bogota|cucuta|norte de santander colombia co
Cheongju|Chungcheongbuk-do, South Korea|36.644|127.501|Asia/Seoul|cheongju|chungcheongbuk do south korea kr
Tangier|Tanger - Tétouan, Morocco|35.747|-5.833|Africa/Casablanca|tangier|tanger tetouan morocco ma
Konya|Turkey|37.875|32.475|Europe/Istanbul|konya|turkey tr
San Salvador|El Salvador|13.71|-89.203|America/El_Salvador|san salvador|el sv
Geneva|Genève, Switzerland|46.21|6.14|Europe/Zurich|geneva|geneve switzerland ch
Lianyungang|Jiangsu, China|34.6|119.17|Asia/Shanghai|lianyungang|jiangsu china cn
Zagreb|Grad Zagreb, Croatia|45.8|16|Europe/Zagreb|zagreb|grad croatia hr
Joinville|Santa Catarina, Brazil|-26.32|-48.84|America/Sao_Paulo|joinville|santa catarina brazil br
New Haven|Connecticut, United States of America|41.33|-72.9|America/New_York|new haven|connecticut united states of america us ct usa
Oslo|Norway|59.917|10.75|Europe/Oslo|oslo|norway no
Qingyuan|Guangdong, China|23.7|113.03|Asia/Shanghai|qingyuan|guangdong china cn
Changzhi|Shanxi, China|36.184|113.105|Asia/Shanghai|changzhi|shanxi china cn
Pekanbaru|Riau, Indonesia|0.565|101.425|Asia/Jakarta|pekanbaru|riau indonesia id
Maiduguri|Borno, Nigeria|11.85|13.16|Africa/Lagos|maiduguri|borno nigeria ng
Nashville|Tennessee, United States of America|36.17|-86.78|America/Chicago|nashville|tennessee united states of america us tn usa
Antalya|Turkey|36.89|30.7|Europe/Istanbul|antalya|turkey tr
Nouakchott|Mauritania|18.086|-15.975|Africa/Nouakchott|nouakchott|mauritania mr
Ilorin|Kwara, Nigeria|8.49|4.55|Africa/Lagos|ilorin|kwara nigeria ng
Yongzhou|Hunan, China|26.23|111.62|Asia/Shanghai|yongzhou|hunan china cn
Kumamoto|Japan|32.801|130.701|Asia/Tokyo|kumamoto|japan jp
Bulawayo|Zimbabwe|-20.17|28.58|Africa/Harare|bulawayo|zimbabwe zw
Kozhikode|Kerala, India|11.25|75.77|Asia/Kolkata|kozhikode|kerala india in
Culiacan|Sinaloa, Mexico|24.83|-107.38|America/Mazatlan|culiacan|sinaloa mexico mx
Sao Jose dos Campos|São Paulo, Brazil|-23.2|-45.88|America/Sao_Paulo|sao jose dos campos|paulo brazil br
Ansan|Gyeonggi-do, South Korea|37.348|126.86|Asia/Seoul|ansan|gyeonggi do south korea kr
Huzhou|Zhejiang, China|30.87|120.1|Asia/Shanghai|huzhou|zhejiang china cn
Langfang|Hebei, China|39.52|116.68|Asia/Shanghai|langfang|hebei china cn
Yingkow|Liaoning, China|40.67|122.28|Asia/Shanghai|yingkow|liaoning china cn
Islamabad|F.C.T., Pakistan|33.7|73.167|Asia/Karachi|islamabad|f c t pakistan pk
Can Tho|Vietnam|10.05|105.77|Asia/Ho_Chi_Minh|can tho|vietnam vn
Antwerpen|Antwerp, Belgium|51.22|4.415|Europe/Brussels|antwerpen|antwerp belgium be
Enugu|Nigeria|6.45|7.5|Africa/Lagos|enugu|nigeria ng
Huangshi|Hubei, China|30.22|115.1|Asia/Shanghai|huangshi|hubei china cn
Campo Grande|Mato Grosso do Sul, Brazil|-20.45|-54.617|America/Campo_Grande|campo grande|mato grosso do sul brazil br
Jiaozuo|Henan, China|35.25|113.22|Asia/Shanghai|jiaozuo|henan china cn
Shizuoka|Japan|34.986|138.385|Asia/Tokyo|shizuoka|japan jp
Jixi|Heilongjiang, China|45.3|130.97|Asia/Shanghai|jixi|heilongjiang china cn
Acapulco|Guerrero, Mexico|16.85|-99.916|America/Mexico_City|acapulco|guerrero mexico mx
Taizz|Ta’izz, Yemen|13.604|44.039|Asia/Aden|taizz|yemen ye
Warri|Delta, Nigeria|5.52|5.76|Africa/Lagos|warri|delta nigeria ng
Jaboatao|Pernambuco, Brazil|-8.11|-35.02|America/Recife|jaboatao|pernambuco brazil br
Jeonju|Jeollabuk-do, South Korea|35.831|127.14|Asia/Seoul|jeonju|jeollabuk do south korea kr
Saltillo|Coahuila, Mexico|25.42|-101.005|America/Monterrey|saltillo|coahuila mexico mx
Tucumán|Argentina|-26.816|-65.217|America/Argentina/Tucuman|tucuman|san miguel de argentina ar
Yichang|Hubei, China|30.7|111.28|Asia/Shanghai|yichang|hubei china cn
West Palm Beach|Florida, United States of America|26.745|-80.124|America/New_York|west palm beach|florida united states of america us fl usa
Shaoguan|Guangdong, China|24.8|113.58|Asia/Shanghai|shaoguan|guangdong china cn
Gorakhpur|Uttar Pradesh, India|26.75|83.38|Asia/Kolkata|gorakhpur|uttar pradesh india in
Tucson|Arizona, United States of America|32.205|-110.89|America/Phoenix|tucson|arizona united states of america us az usa
Birmingham|Alabama, United States of America|33.53|-86.825|America/Chicago|birmingham|alabama united states of america us al usa
Tulsa|Oklahoma, United States of America|36.12|-95.93|America/Chicago|tulsa|oklahoma united states of america us ok usa
Amravati|Maharashtra, India|20.95|77.77|Asia/Kolkata|amravati|maharashtra india in
Pingxiang|Jiangxi, China|27.62|113.85|Asia/Shanghai|pingxiang|jiangxi china cn
Puyang|Henan, China|35.7|114.98|Asia/Shanghai|puyang|henan china cn
Providence|Rhode Island, United States of America|41.821|-71.415|America/New_York|providence|rhode island united states of america us ri usa
Sarajevo|Bosnia and Herzegovina|43.85|18.383|Europe/Sarajevo|sarajevo|bosnia and herzegovina ba
Santo Andre|São Paulo, Brazil|-23.653|-46.528|America/Sao_Paulo|santo andre|sao paulo brazil br
Vientiane|Vientiane [prefecture], Laos|17.967|102.6|Asia/Vientiane|vientiane|prefecture laos la
Chisinau|Moldova|47.005|28.858|Europe/Chisinau|chisinau|moldova md
Muscat|Oman|23.613|58.593|Asia/Muscat|muscat|oman om
Oklahoma City|Oklahoma, United States of America|35.47|-97.519|America/Chicago|oklahoma city|united states of america us ok usa
Olinda|Pernambuco, Brazil|-8|-34.85|America/Recife|olinda|pernambuco brazil br
Wuhu|Anhui, China|31.35|118.37|Asia/Shanghai|wuhu|anhui china cn
El Paso|Texas, United States of America|31.78|-106.51|America/Denver|el paso|texas united states of america us tx usa
Tirana|Durrës, Albania|41.328|19.819|Europe/Tirane|tirana|durres albania al
Hegang|Heilongjiang, China|47.4|130.37|Asia/Shanghai|hegang|heilongjiang china cn
Zunyi|Guizhou, China|27.7|106.92|Asia/Shanghai|zunyi|guizhou china cn
Yinchuan|Ningxia Hui, China|38.468|106.273|Asia/Shanghai|yinchuan|ningxia hui china cn
Ipoh|Perak, Malaysia|4.6|101.065|Asia/Kuala_Lumpur|ipoh|perak malaysia my
Kolhapur|Maharashtra, India|16.7|74.22|Asia/Kolkata|kolhapur|maharashtra india in
Leshan|Sichuan, China|29.567|103.733|Asia/Shanghai|leshan|sichuan china cn
As Sulaymaniyah|As-Sulaymaniyah, Iraq|35.561|45.431|Asia/Baghdad|as sulaymaniyah|iraq iq
Shiyan|Hubei, China|32.57|110.78|Asia/Shanghai|shiyan|hubei china cn
Ashgabat|Ahal, Turkmenistan|37.95|58.383|Asia/Ashgabat|ashgabat|ahal turkmenistan tm
Bien Hoa|Đồng Nai, Vietnam|10.97|106.83|Asia/Ho_Chi_Minh|bien hoa|dong nai vietnam vn
Zhanyi|Yunnan, China|25.6|103.817|Asia/Shanghai|zhanyi|yunnan china cn
Samarqand|Samarkand, Uzbekistan|39.67|66.945|Asia/Samarkand|samarqand|samarkand uzbekistan uz
Tianshui|Gansu, China|34.6|105.92|Asia/Shanghai|tianshui|gansu china cn
Tolyatti|Samara, Russia|53.48|49.53|Europe/Samara|tolyatti|samara russia ru
Sokoto|Nigeria|13.06|5.24|Africa/Lagos|sokoto|nigeria ng
Buffalo|New York, United States of America|42.88|-78.88|America/New_York|buffalo|new york united states of america us ny usa
Lilongwe|Malawi|-13.983|33.783|Africa/Blantyre|lilongwe|malawi mw
Dehra Dun|Uttaranchal, India|30.32|78.05|Asia/Kolkata|dehra dun|uttaranchal india in
Malacca|Melaka, Malaysia|2.206|102.246|Asia/Kuala_Lumpur|malacca|melaka malaysia my
Norfolk|Virginia, United States of America|36.85|-76.28|America/New_York|norfolk|virginia united states of america us va usa
Hue|Thừa Thiên–Huế, Vietnam|16.47|107.58|Asia/Ho_Chi_Minh|hue|thua thien vietnam vn
Omaha|Nebraska, United States of America|41.24|-96.01|America/Chicago|omaha|nebraska united states of america us ne usa
San Jose|San José, Costa Rica|9.935|-84.084|America/Costa_Rica|san jose|costa rica cr
Diyarbakir|Turkey|37.92|40.23|Europe/Istanbul|diyarbakir|turkey tr
Toulouse|Midi-Pyrénées, France|43.62|1.45|Europe/Paris|toulouse|midi pyrenees france fr
Liverpool|Merseyside, United Kingdom|53.416|-2.918|Europe/London|liverpool|merseyside united kingdom gb uk england scotland wales britain
Haifa|Israel|32.82|34.98|Asia/Jerusalem|haifa|israel il
Yulin|Guangxi, China|22.63|110.15|Asia/Shanghai|yulin|guangxi china cn
Yogyakarta|Indonesia|-7.78|110.375|Asia/Jakarta|yogyakarta|indonesia id
Lille|Nord-Pas-de-Calais, France|50.65|3.08|Europe/Paris|lille|nord pas de calais france fr
Bremen|Germany|53.08|8.8|Europe/Berlin|bremen|germany de
Ciudad Guayana|Bolívar, Venezuela|8.37|-62.62|America/Caracas|ciudad guayana|bolivar venezuela ve
Nice|Provence-Alpes-Côte-d'Azur, France|43.715|7.265|Europe/Paris|nice|provence alpes cote dazur france fr
Jammu|Jammu and Kashmir, India|32.712|74.847|Asia/Kolkata|jammu|and kashmir india in
Al Hudaydah|Yemen|14.798|42.953|Asia/Aden|al hudaydah|yemen ye
Genoa|Liguria, Italy|44.41|8.93|Europe/Rome|genoa|liguria italy it
Wroclaw|Lower Silesian, Poland|51.11|17.03|Europe/Warsaw|wroclaw|lower silesian poland pl
Meknes|Meknès - Tafilalet, Morocco|33.9|-5.56|Africa/Casablanca|meknes|tafilalet morocco ma
Pietermaritzburg|KwaZulu-Natal, South Africa|-29.61|30.39|Africa/Johannesburg|pietermaritzburg|kwazulu natal south africa za
Hamilton|Ontario, Canada|43.25|-79.83|America/Toronto|hamilton|ontario canada ca
Dahuk|Dihok, Iraq|36.867|43|Asia/Baghdad|dahuk|dihok iraq iq
Jhansi|Uttar Pradesh, India|25.453|78.557|Asia/Kolkata|jhansi|uttar pradesh india in
Hannover|Niedersachsen, Germany|52.367|9.717|Europe/Berlin|hannover|niedersachsen germany de
Morelia|Michoacán, Mexico|19.733|-101.189|America/Mexico_City|morelia|michoacan mexico mx
Nürnberg|Bayern, Germany|49.45|11.08|Europe/Berlin|nurnberg|bayern germany de
Jinhua|Zhejiang, China|29.12|119.65|Asia/Shanghai|jinhua|zhejiang china cn
Zamboanga|Zamboanga del Sur, Philippines|6.92|122.08|Asia/Manila|zamboanga|del sur philippines ph
Bilbao|País Vasco, Spain|43.25|-2.93|Europe/Madrid|bilbao|pais vasco spain es
Kananga|Kasaï-Occidental, Congo (Kinshasa)|-5.89|22.4|Africa/Lubumbashi|kananga|kasai occidental congo kinshasa cd
Kandahar|Afghanistan|31.61|65.695|Asia/Kabul|kandahar|afghanistan af
Krasnoyarsk|Russia|56.014|92.866|Asia/Krasnoyarsk|krasnoyarsk|russia ru
An Najaf|An-Najaf, Iraq|32|44.335|Asia/Baghdad|an najaf|iraq iq
Taizhou|Jiangsu, China|32.49|119.9|Asia/Shanghai|taizhou|jiangsu china cn
Xiangtai|Hebei, China|37.05|114.5|Asia/Shanghai|xiangtai|hebei china cn
Naha|Okinawa, Japan|26.207|127.673|Asia/Tokyo|naha|okinawa japan jp
Izhevsk|Udmurt, Russia|56.85|53.23|Europe/Samara|izhevsk|udmurt russia ru
Belagavi|Karnataka, India|15.865|74.505|Asia/Kolkata|belagavi|karnataka india in
Cardiff|United Kingdom|51.5|-3.225|Europe/London|cardiff|united kingdom gb uk england scotland wales britain
Winnipeg|Manitoba, Canada|49.883|-97.166|America/Winnipeg|winnipeg|manitoba canada ca
Cuiaba|Mato Grosso, Brazil|-15.57|-56.085|America/Cuiaba|cuiaba|mato grosso brazil br
Copenhagen|Hovedstaden, Denmark|55.676|12.568|Europe/Copenhagen|copenhagen|hovedstaden denmark dk
Pointe-Noire|Kouilou, Congo (Brazzaville)|-4.77|11.88|Africa/Brazzaville|pointe noire|kouilou congo brazzaville cg
Sangli|Maharashtra, India|16.86|74.575|Asia/Kolkata|sangli|maharashtra india in
Krasnodar|Russia|45.02|39|Europe/Moscow|krasnodar|russia ru
Zaporizhzhya|Ukraine|47.857|35.177|Europe/Zaporozhye|zaporizhzhya|ukraine ua
Anshun|Guizhou, China|26.25|105.93|Asia/Shanghai|anshun|guizhou china cn
Namangan|Uzbekistan|41|71.67|Asia/Tashkent|namangan|uzbekistan uz
Shaoxing|Zhejiang, China|30|120.57|Asia/Shanghai|shaoxing|zhejiang china cn
Gdansk|Pomeranian, Poland|54.36|18.64|Europe/Warsaw|gdansk|pomeranian poland pl
Poznan|Greater Poland, Poland|52.406|16.9|Europe/Warsaw|poznan|greater poland pl
Mangaluru|Karnataka, India|12.9|74.85|Asia/Kolkata|mangaluru|karnataka india in
Louisville|Kentucky, United States of America|38.225|-85.749|America/Kentucky/Louisville|louisville|kentucky united states of america us ky usa
Hamhung|Hamgyong-namdo, North Korea|39.91|127.545|Asia/Pyongyang|hamhung|hamgyong namdo north korea kp
Ogbomosho|Oyo, Nigeria|8.13|4.24|Africa/Lagos|ogbomosho|oyo nigeria ng
Al Hillah|Ar Riyad, Saudi Arabia|23.489|46.756|Asia/Riyadh|al hillah|ar riyad saudi arabia sa
At Taif|Makkah, Saudi Arabia|21.262|40.382|Asia/Riyadh|at taif|makkah saudi arabia sa
Asmara|Anseba, Eritrea|15.333|38.933|Africa/Asmara|asmara|anseba eritrea er
Cuernavaca|Morelos, Mexico|18.921|-99.24|America/Mexico_City|cuernavaca|morelos mexico mx
Thessaloniki|Kentriki Makedonia, Greece|40.696|22.885|Europe/Athens|thessaloniki|kentriki makedonia greece gr
Dortmund|Nordrhein-Westfalen, Germany|51.53|7.45|Europe/Berlin|dortmund|nordrhein westfalen germany de
Bandjarmasin|Kalimantan Selatan, Indonesia|-3.33|114.58|Asia/Makassar|bandjarmasin|kalimantan selatan indonesia id
Aracaju|Sergipe, Brazil|-10.9|-37.12|America/Maceio|aracaju|sergipe brazil br
Nanded|Maharashtra, India|19.17|77.3|Asia/Kolkata|nanded|maharashtra india in
Chiclayo|Lambayeque, Peru|-6.763|-79.837|America/Lima|chiclayo|lambayeque peru pe
Vladivostok|Primor'ye, Russia|43.13|131.91|Asia/Vladivostok|vladivostok|primorye russia ru
Bannu|N.W.F.P., Pakistan|32.989|70.599|Asia/Karachi|bannu|n w f p pakistan pk
Blantyre|Malawi|-15.79|34.99|Africa/Blantyre|blantyre|malawi mw
San Pedro Sula|Cortés, Honduras|15.5|-88.03|America/Tegucigalpa|san pedro sula|cortes honduras hn
Hsinchu|Hsinchu City, Taiwan|24.817|120.977|Asia/Taipei|hsinchu|city taiwan tw
Prague|Czech Republic|50.083|14.466|Europe/Prague|prague|czech republic cz
Abu Dhabi|United Arab Emirates|24.467|54.367|Asia/Dubai|abu dhabi|united arab emirates ae uae
Cuttack|Orissa, India|20.47|85.89|Asia/Kolkata|cuttack|orissa india in
Hachioji|Tokyo, Japan|35.658|139.326|Asia/Tokyo|hachioji|tokyo japan jp
Honolulu|Hawaii, United States of America|21.307|-157.858|Pacific/Honolulu|honolulu|hawaii united states of america us hi usa
Pontianak|Kalimantan Barat, Indonesia|-0.03|109.32|Asia/Pontianak|pontianak|kalimantan barat indonesia id
Bridgeport|Connecticut, United States of America|41.18|-73.2|America/New_York|bridgeport|connecticut united states of america us ct usa
Tampico|Tamaulipas, Mexico|22.3|-97.87|America/Monterrey|tampico|tamaulipas mexico mx
Icel|Mersin, Turkey|36.8|34.62|Europe/Istanbul|icel|mersin turkey tr
Urmia|West Azarbaijan, Iran|37.53|45|Asia/Tehran|urmia|orumiyeh west azarbaijan iran ir
Québec|Canada|46.84|-71.246|America/Montreal|quebec|canada ca
Zahedan|Sistan and Baluchestan, Iran|29.5|60.83|Asia/Tehran|zahedan|sistan and baluchestan iran ir
Samsun|Turkey|41.28|36.344|Europe/Istanbul|samsun|turkey tr
Veracruz|Mexico|19.177|-96.16|America/Mexico_City|veracruz|mexico mx
Shihezi|Xinjiang Uygur, China|44.3|86.03|Asia/Urumqi|shihezi|xinjiang uygur china cn
Tongliao|Nei Mongol, China|43.62|122.27|Asia/Shanghai|tongliao|nei mongol china cn
Irkutsk|Russia|52.32|104.245|Asia/Irkutsk|irkutsk|russia ru
Yibin|Sichuan, China|28.77|104.57|Asia/Shanghai|yibin|sichuan china cn
Salt Lake City|Utah, United States of America|40.775|-111.93|America/Denver|salt lake city|utah united states of america us ut usa
Kryvyy Rih|Dnipropetrovs'k, Ukraine|47.928|33.345|Europe/Kyiv|kryvyy rih|dnipropetrovsk ukraine ua
Ulyanovsk|Ul'yanovsk, Russia|54.33|48.41|Europe/Ulyanovsk|ulyanovsk|russia ru
Yaroslavl|Yaroslavl', Russia|57.62|39.87|Europe/Moscow|yaroslavl|russia ru
Voronezh|Russia|51.73|39.27|Europe/Moscow|voronezh|russia ru
Barnaul|Altay, Russia|53.355|83.745|Asia/Barnaul|barnaul|altay russia ru
Denpasar|Bali, Indonesia|-8.65|115.22|Asia/Makassar|denpasar|bali indonesia id
Florianopolis|Santa Catarina, Brazil|-27.58|-48.52|America/Sao_Paulo|florianopolis|santa catarina brazil br
Macau|Macau S.A.R|22.203|113.545|Asia/Macau|macau|s a r mo
Beihai|Guangxi, China|21.48|109.1|Asia/Shanghai|beihai|guangxi china cn
Tarsus|Mersin, Turkey|36.92|34.88|Europe/Istanbul|tarsus|mersin turkey tr
Nottingham|United Kingdom|52.97|-1.17|Europe/London|nottingham|united kingdom gb uk england scotland wales britain
Malegaon|Maharashtra, India|20.56|74.525|Asia/Kolkata|malegaon|maharashtra india in
Wuppertal|Nordrhein-Westfalen, Germany|51.25|7.17|Europe/Berlin|wuppertal|nordrhein westfalen germany de
Khabarovsk|Russia|48.455|135.12|Asia/Vladivostok|khabarovsk|russia ru
Naypyidaw|Mandalay, Myanmar|19.767|96.119|Asia/Rangoon|naypyidaw|mandalay myanmar mm
Kayseri|Turkey|38.735|35.49|Europe/Istanbul|kayseri|turkey tr
Bur Said|Bur Sa’id, Egypt|31.26|32.29|Africa/Cairo|bur said|egypt eg
Sorocaba|São Paulo, Brazil|-23.49|-47.47|America/Sao_Paulo|sorocaba|sao paulo brazil br
Kisangani|Orientale, Congo (Kinshasa)|0.52|25.22|Africa/Lubumbashi|kisangani|orientale congo kinshasa cd
Utsunomiya|Tochigi, Japan|36.55|139.87|Asia/Tokyo|utsunomiya|tochigi japan jp
Novo Hamburgo|Rio Grande do Sul, Brazil|-29.71|-51.14|America/Sao_Paulo|novo hamburgo|rio grande do sul brazil br
Kerman|Iran|30.3|57.08|Asia/Tehran|kerman|iran ir
Rizhao|Shandong, China|35.43|119.45|Asia/Shanghai|rizhao|shandong china cn
Surakarta|Jawa Tengah, Indonesia|-7.565|110.825|Asia/Jakarta|surakarta|jawa tengah indonesia id
Kirkuk|At-Ta'mim, Iraq|35.472|44.392|Asia/Baghdad|kirkuk|at tamim iraq iq
Mar del Plata|Ciudad de Buenos Aires, Argentina|-38|-57.58|America/Argentina/Buenos_Aires|mar del plata|ciudad de buenos aires argentina ar
Raurkela|Orissa, India|22.23|84.83|Asia/Kolkata|raurkela|orissa india in
Hermosillo|Sonora, Mexico|29.099|-110.954|America/Hermosillo|hermosillo|sonora mexico mx
Ajmer|Rajasthan, India|26.45|74.64|Asia/Kolkata|ajmer|rajasthan india in
Bahawalpur|Punjab, Pakistan|29.39|71.675|Asia/Karachi|bahawalpur|punjab pakistan pk
Dresden|Sachsen, Germany|51.05|13.75|Europe/Berlin|dresden|sachsen germany de
Richmond|Virginia, United States of America|37.55|-77.45|America/New_York|richmond|virginia united states of america us va usa
Concepcion|Bío-Bío, Chile|-36.83|-73.05|America/Santiago|concepcion|bio chile cl
Zaragoza|Aragón, Spain|41.65|-0.89|Europe/Madrid|zaragoza|aragon spain es
Hungnam|Hamgyong-namdo, North Korea|39.823|127.623|Asia/Pyongyang|hungnam|hamgyong namdo north korea kp
Luxor|Qina, Egypt|25.7|32.65|Africa/Cairo|luxor|qina egypt eg
Tiruppur|Tamil Nadu, India|11.08|77.33|Asia/Kolkata|tiruppur|tamil nadu india in
Salerno|Campania, Italy|40.68|14.77|Europe/Rome|salerno|campania italy it
Jiujiang|Jiangxi, China|29.73|115.98|Asia/Shanghai|jiujiang|jiangxi china cn
Arlington|Texas, United States of America|32.685|-97.02|America/Chicago|arlington|grand prairie texas united states of america us tx usa
Rasht|Gilan, Iran|37.3|49.63|Asia/Tehran|rasht|gilan iran ir
Qui Nhon|Bình Định, Vietnam|13.78|109.18|Asia/Ho_Chi_Minh|qui nhon|binh dinh vietnam vn
Sargodha|Punjab, Pakistan|32.085|72.675|Asia/Karachi|sargodha|punjab pakistan pk
Nellore|Andhra Pradesh, India|14.44|79.99|Asia/Kolkata|nellore|andhra pradesh india in
Fresno|California, United States of America|36.748|-119.773|America/Los_Angeles|fresno|california united states of america us ca usa
El Mansura|Ad Daqahliyah, Egypt|31.05|31.38|Africa/Cairo|el mansura|ad daqahliyah egypt eg
Yangzhou|Jiangsu, China|32.4|119.43|Asia/Shanghai|yangzhou|jiangsu china cn
Xingyi|Guizhou, China|25.09|104.89|Asia/Shanghai|xingyi|guizhou china cn
Malaga|Andalucía, Spain|36.72|-4.42|Europe/Madrid|malaga|andalucia spain es
Yuci|Shanxi, China|37.68|112.73|Asia/Shanghai|yuci|shanxi china cn
Kuching|Sarawak, Malaysia|1.53|110.33|Asia/Kuching|kuching|sarawak malaysia my
Niigata|Japan|37.92|139.04|Asia/Tokyo|niigata|japan jp
Newcastle|Tyne and Wear, United Kingdom|55|-1.6|Europe/London|newcastle|tyne and wear united kingdom gb uk england scotland wales britain
Kagoshima|Japan|31.586|130.561|Asia/Tokyo|kagoshima|japan jp
Linfen|Shanxi, China|36.08|111.52|Asia/Shanghai|linfen|shanxi china cn
Jiangmen|Guangdong, China|22.58|113.08|Asia/Shanghai|jiangmen|guangdong china cn
Orenburg|Russia|51.78|55.11|Asia/Yekaterinburg|orenburg|russia ru
Libreville|Estuaire, Gabon|0.385|9.458|Africa/Libreville|libreville|estuaire gabon ga
Guntur|Andhra Pradesh, India|16.33|80.45|Asia/Kolkata|guntur|andhra pradesh india in
Novokuznetsk|Kemerovo, Russia|53.75|87.115|Asia/Novokuznetsk|novokuznetsk|kemerovo russia ru
Siping|Jilin, China|43.17|124.33|Asia/Shanghai|siping|jilin china cn
Cangzhou|Hebei, China|38.32|116.87|Asia/Shanghai|cangzhou|hebei china cn
Constantine|Algeria|36.36|6.6|Africa/Algiers|constantine|algeria dz
New Orleans|Louisiana, United States of America|29.995|-90.04|America/Chicago|new orleans|louisiana united states of america us la usa
Makhachkala|Dagestan, Russia|42.98|47.5|Europe/Moscow|makhachkala|dagestan russia ru
Matsuyama|Ehime, Japan|33.846|132.766|Asia/Tokyo|matsuyama|ehime japan jp
Vilnius|Vilniaus, Lithuania|54.683|25.317|Europe/Vilnius|vilnius|vilniaus lithuania lt
São Luís|Maranhão, Brazil|-2.516|-44.266|America/Fortaleza|sao luis|maranhao brazil br
Leipzig|Sachsen, Germany|51.335|12.41|Europe/Berlin|leipzig|sachsen germany de
St. Petersburg|Florida, United States of America|27.771|-82.679|America/New_York|st petersburg|florida united states of america us fl usa
Trujillo|La Libertad, Peru|-8.12|-79.02|America/Lima|trujillo|la libertad peru pe
Göteborg|Västra Götaland, Sweden|57.75|12|Europe/Stockholm|goteborg|vastra gotaland sweden se
Ribeirao Preto|São Paulo, Brazil|-21.17|-47.83|America/Sao_Paulo|ribeirao preto|sao paulo brazil br
Soledad|Atlántico, Colombia|10.92|-74.77|America/Bogota|soledad|atlantico colombia co
Jincheng|Shanxi, China|35.5|112.83|Asia/Shanghai|jincheng|shanxi china cn
Al Hufuf|Ash Sharqiyah, Saudi Arabia|25.349|49.586|Asia/Riyadh|al hufuf|ash sharqiyah saudi arabia sa
Hartford|Connecticut, United States of America|41.77|-72.68|America/New_York|hartford|connecticut united states of america us ct usa
Bordeaux|Aquitaine, France|44.85|-0.595|Europe/Paris|bordeaux|aquitaine france fr
Siliguri|West Bengal, India|26.72|88.455|Asia/Kolkata|siliguri|west bengal india in
Vinh|Nghệ An, Vietnam|18.7|105.68|Asia/Ho_Chi_Minh|vinh|nghe an vietnam vn
Bouake|Vallée du Bandama, Ivory Coast|7.69|-5.03|Africa/Abidjan|bouake|vallee du bandama ivory coast ci
St. Paul|Minnesota, United States of America|44.944|-93.085|America/Chicago|st paul|minnesota united states of america us mn usa
Bhavnagar|Dadra and Nagar Haveli, India|21.778|72.13|Asia/Kolkata|bhavnagar|dadra and nagar haveli india in
Shashi|Hubei, China|30.32|112.23|Asia/Shanghai|shashi|hubei china cn
Beira|Sofala, Mozambique|-19.82|34.87|Africa/Maputo|beira|sofala mozambique mz
Xinyu|Jiangxi, China|27.8|114.93|Asia/Shanghai|xinyu|jiangxi china cn
Kanazawa|Ishikawa, Japan|36.56|136.64|Asia/Tokyo|kanazawa|ishikawa japan jp
Pereira|Risaralda, Colombia|4.81|-75.68|America/Bogota|pereira|risaralda colombia co
Braga|Portugal|41.555|-8.421|Europe/Lisbon|braga|portugal pt
Matola|Maputo, Mozambique|-25.97|32.46|Africa/Maputo|matola|maputo mozambique mz
Ryazan|Ryazan', Russia|54.62|39.72|Europe/Moscow|ryazan|russia ru
Lipetsk|Russia|52.62|39.64|Europe/Moscow|lipetsk|russia ru
Tabuk|Saudi Arabia|28.384|36.555|Asia/Riyadh|tabuk|saudi arabia sa
Santiago de Cuba|Cuba|20.025|-75.821|America/Havana|santiago de cuba|cu
Puerto la Cruz|Anzoátegui, Venezuela|10.17|-64.68|America/Caracas|puerto la cruz|anzoategui venezuela ve
Basel|Basel-Stadt, Switzerland|47.58|7.59|Europe/Zurich|basel|stadt switzerland ch
Guwahati|Assam, India|26.16|91.77|Asia/Kolkata|guwahati|assam india in
Shuangyashan|Heilongjiang, China|46.67|131.35|Asia/Shanghai|shuangyashan|heilongjiang china cn
Chongjin|Hamgyong-bukto, North Korea|41.785|129.79|Asia/Pyongyang|chongjin|hamgyong bukto north korea kp
Suez|As Suways, Egypt|30.005|32.55|Africa/Cairo|suez|as suways egypt eg
Trabzon|Turkey|40.98|39.72|Europe/Istanbul|trabzon|turkey tr
Bonn|Nordrhein-Westfalen, Germany|50.72|7.08|Europe/Berlin|bonn|nordrhein westfalen germany de
Londrina|Paraná, Brazil|-23.3|-51.18|America/Sao_Paulo|londrina|parana brazil br
Uyo|Akwa Ibom, Nigeria|5.008|7.85|Africa/Lagos|uyo|akwa ibom nigeria ng
Astrakhan|Astrakhan', Russia|46.349|48.055|Europe/Astrakhan|astrakhan|russia ru
Changhua|Taiwan|24.073|120.513|Asia/Taipei|changhua|taiwan tw
Wuwei|Gansu, China|37.928|102.641|Asia/Shanghai|wuwei|gansu china cn
Kota Kinabalu|Sabah, Malaysia|5.98|116.11|Asia/Kuching|kota kinabalu|sabah malaysia my
Bristol|United Kingdom|51.45|-2.583|Europe/London|bristol|united kingdom gb uk england scotland wales britain
Penza|Russia|53.18|45|Europe/Moscow|penza|russia ru
Eskisehir|Turkey|39.795|30.53|Europe/Istanbul|eskisehir|turkey tr
Jian|Jiangxi, China|27.13|115|Asia/Shanghai|jian|jiangxi china cn
Port Sudan|Red Sea, Sudan|19.616|37.216|Africa/Khartoum|port sudan|red sea sd
Cancun|Quintana Roo, Mexico|21.17|-86.83|America/Cancun|cancun|quintana roo mexico mx
Tirunelveli|Tamil Nadu, India|8.73|77.69|Asia/Kolkata|tirunelveli|tamil nadu india in
Stockton|California, United States of America|37.958|-121.29|America/Los_Angeles|stockton|california united states of america us ca usa
Andijon|Uzbekistan|40.79|72.34|Asia/Tashkent|andijon|uzbekistan uz
Shivamogga|Karnataka, India|13.93|75.56|Asia/Kolkata|shivamogga|karnataka india in
Bikaner|Rajasthan, India|28.03|73.33|Asia/Kolkata|bikaner|rajasthan india in
Liaoyuan|Jilin, China|42.9|125.13|Asia/Shanghai|liaoyuan|jilin china cn
Ujjain|Madhya Pradesh, India|23.19|75.79|Asia/Kolkata|ujjain|madhya pradesh india in
Saharanpur|Uttar Pradesh, India|29.97|77.55|Asia/Kolkata|saharanpur|uttar pradesh india in
Uberlandia|Minas Gerais, Brazil|-18.9|-48.28|America/Sao_Paulo|uberlandia|minas gerais brazil br
Salta|Argentina|-24.783|-65.417|America/Argentina/Salta|salta|argentina ar
Skopje|Centar, Macedonia|42|21.433|Europe/Skopje|skopje|centar macedonia mk
Albany|New York, United States of America|42.67|-73.82|America/New_York|albany|new york united states of america us ny usa
Rochester|New York, United States of America|43.17|-77.62|America/New_York|rochester|new york united states of america us ny usa
Bhatpara|West Bengal, India|22.85|88.52|Asia/Kolkata|bhatpara|west bengal india in
Catania|Sicily, Italy|37.5|15.08|Europe/Rome|catania|sicily italy it
Gulbarga|Karnataka, India|17.35|76.82|Asia/Kolkata|gulbarga|karnataka india in
Ife|Osun, Nigeria|7.48|4.56|Africa/Lagos|ife|osun nigeria ng
Fargona|Ferghana, Uzbekistan|40.39|71.78|Asia/Tashkent|fargona|ferghana uzbekistan uz
Shah Alam|Selangor, Malaysia|3.067|101.55|Asia/Kuala_Lumpur|shah alam|selangor malaysia my
Al Hillah|Babil, Iraq|32.472|44.422|Asia/Baghdad|al hillah|babil iraq iq
Tula|Russia|54.2|37.63|Europe/Moscow|tula|russia ru
Utrecht|Netherlands|52.1|5.12|Europe/Amsterdam|utrecht|netherlands nl
Gaza|Palestine|31.53|34.445|Asia/Gaza|gaza|palestine ps
Sialkote|Punjab, Pakistan|32.52|74.56|Asia/Karachi|sialkote|punjab pakistan pk
Nagano|Japan|36.65|138.17|Asia/Tokyo|nagano|japan jp
Oyo|Nigeria|7.85|3.93|Africa/Lagos|oyo|nigeria ng
Palu|Sulawesi Tengah, Indonesia|-0.907|119.833|Asia/Makassar|palu|sulawesi tengah indonesia id
Tuxtla Gutierrez|Chiapas, Mexico|16.75|-93.15|America/Mexico_City|tuxtla gutierrez|chiapas mexico mx
Samarinda|Kalimantan Timur, Indonesia|-0.5|117.15|Asia/Makassar|samarinda|kalimantan timur indonesia id
Saarbrucken|Saarland, Germany|49.25|6.97|Europe/Berlin|saarbrucken|saarland germany de
Liege|Belgium|50.63|5.58|Europe/Brussels|liege|belgium be
Karbala|Karbala', Iraq|32.615|44.024|Asia/Baghdad|karbala|iraq iq
Homyel|Homyel', Belarus|52.43|31|Europe/Minsk|homyel|belarus by
Sao Jose dos Pinhais|Paraná, Brazil|-25.57|-49.18|America/Sao_Paulo|sao jose dos pinhais|parana brazil br
Kashgar|Xinjiang Uygur, China|39.476|75.97|Asia/Kashgar|kashgar|kashi xinjiang uygur china cn
Tomsk|Russia|56.495|84.975|Asia/Tomsk|tomsk|russia ru
Jiaojing|Zhejiang, China|28.68|121.45|Asia/Shanghai|jiaojing|zhejiang china cn
Irbid|Jordan|32.55|35.85|Asia/Amman|irbid|jordan jo
Kemerovo|Russia|55.34|86.09|Asia/Novokuznetsk|kemerovo|russia ru
Ismailia|Al Isma’iliyah, Egypt|30.59|32.26|Africa/Cairo|ismailia|al ismailiyah egypt eg
Edinburgh|United Kingdom|55.948|-3.219|Europe/London|edinburgh|united kingdom gb uk england scotland wales britain
Anqing|Anhui, China|30.5|117.05|Asia/Shanghai|anqing|anhui china cn
Davangere|Karnataka, India|14.47|75.92|Asia/Kolkata|davangere|karnataka india in
Mazatlán|Sonora, Mexico|29.017|-110.133|America/Hermosillo|mazatlan|sonora mexico mx
Canoas|Rio Grande do Sul, Brazil|-29.92|-51.18|America/Sao_Paulo|canoas|rio grande do sul brazil br
Akola|Maharashtra, India|20.71|77.01|Asia/Kolkata|akola|maharashtra india in
Dayton|Ohio, United States of America|39.75|-84.2|America/New_York|dayton|ohio united states of america us oh usa
Kikwit|Bandundu, Congo (Kinshasa)|-5.03|18.85|Africa/Kinshasa|kikwit|bandundu congo kinshasa cd
Mwanza|Tanzania|-2.52|32.93|Africa/Dar_es_Salaam|mwanza|tanzania tz
Juiz de Fora|Minas Gerais, Brazil|-21.77|-43.375|America/Sao_Paulo|juiz de fora|minas gerais brazil br
Butterworth|Pulau Pinang, Malaysia|5.417|100.4|Asia/Kuala_Lumpur|butterworth|pulau pinang malaysia my
Iligan|Lanao del Norte, Philippines|8.171|124.215|Asia/Manila|iligan|lanao del norte philippines ph
Moshi|Kilimanjaro, Tanzania|-3.34|37.34|Africa/Dar_es_Salaam|moshi|kilimanjaro tanzania tz
Arak|Markazi, Iran|34.08|49.7|Asia/Tehran|arak|markazi iran ir
Chandrapur|Maharashtra, India|19.97|79.3|Asia/Kolkata|chandrapur|maharashtra india in
Naberezhnyye Chelny|Tatarstan, Russia|55.7|52.32|Europe/Moscow|naberezhnyye chelny|tatarstan russia ru
Tyumen|Tyumen', Russia|57.14|65.53|Asia/Yekaterinburg|tyumen|russia ru
Tacoma|Washington, United States of America|47.211|-122.515|America/Los_Angeles|tacoma|washington united states of america us wa usa
Bloemfontein|Orange Free State, South Africa|-29.12|26.23|Africa/Johannesburg|bloemfontein|orange free state south africa za
Zhaotang|Yunnan, China|27.32|103.72|Asia/Shanghai|zhaotang|yunnan china cn
Kenitra|Gharb - Chrarda - Béni Hssen, Morocco|34.27|-6.58|Africa/Casablanca|kenitra|gharb chrarda beni hssen morocco ma
Reynosa|Tamaulipas, Mexico|26.08|-98.3|America/Matamoros|reynosa|tamaulipas mexico mx
Naga|Camarines Sur, Philippines|13.619|123.181|Asia/Manila|naga|camarines sur philippines ph
Kirov|Russia|58.59|49.67|Europe/Kirov|kirov|russia ru
Durango|Mexico|24.031|-104.67|America/Monterrey|durango|mexico mx
Hengshui|Hebei, China|37.72|115.7|Asia/Shanghai|hengshui|hebei china cn
Bello|Antioquia, Colombia|6.33|-75.57|America/Bogota|bello|antioquia colombia co
Yazd|Iran|31.92|54.37|Asia/Tehran|yazd|iran ir
Malatya|Turkey|38.37|38.3|Europe/Istanbul|malatya|turkey tr
Matamoros|Tamaulipas, Mexico|25.88|-97.5|America/Matamoros|matamoros|tamaulipas mexico mx
Akron|Ohio, United States of America|41.07|-81.52|America/New_York|akron|ohio united states of america us oh usa
Taoyuan|Taiwan|24.989|121.311|Asia/Taipei|taoyuan|taiwan tw
Manado|Sulawesi Utara, Indonesia|1.48|124.85|Asia/Makassar|manado|sulawesi utara indonesia id
Xuchang|Henan, China|34.02|113.82|Asia/Shanghai|xuchang|henan china cn
Feira de Santana|Bahia, Brazil|-12.25|-38.97|America/Bahia|feira de santana|bahia brazil br
Chlef|Algeria|36.17|1.32|Africa/Algiers|chlef|algeria dz
Iquitos|Loreto, Peru|-3.75|-73.25|America/Lima|iquitos|loreto peru pe
Ado Ekiti|Ekiti, Nigeria|7.63|5.22|Africa/Lagos|ado ekiti|nigeria ng
Panzhihua|Sichuan, China|26.55|101.73|Asia/Shanghai|panzhihua|sichuan china cn
Udaipur|Rajasthan, India|24.6|73.73|Asia/Kolkata|udaipur|rajasthan india in
Wiesbaden|Hessen, Germany|50.08|8.25|Europe/Berlin|wiesbaden|hessen germany de
Cheboksary|Chuvash, Russia|56.13|47.25|Europe/Moscow|cheboksary|chuvash russia ru
Keelung|Keelung City, Taiwan|25.133|121.733|Asia/Taipei|keelung|city taiwan tw
Yichun|Heilongjiang, China|47.7|128.9|Asia/Shanghai|yichun|heilongjiang china cn
Abeokuta|Ogun, Nigeria|7.16|3.35|Africa/Lagos|abeokuta|ogun nigeria ng
La Plata|Ciudad de Buenos Aires, Argentina|-34.91|-57.96|America/Argentina/Buenos_Aires|la plata|ciudad de buenos aires argentina ar
Chaoyang|Liaoning, China|41.55|120.42|Asia/Shanghai|chaoyang|liaoning china cn
Balikpapan|Kalimantan Timur, Indonesia|-1.25|116.83|Asia/Makassar|balikpapan|kalimantan timur indonesia id
Hamah|Syria|35.15|36.73|Asia/Damascus|hamah|syria sy
Shymkent|South Kazakhstan, Kazakhstan|42.32|69.595|Asia/Almaty|shymkent|south kazakhstan kz
Al Ladhiqiyah|Lattakia (Al Ladhiqiyah), Syria|35.54|35.78|Asia/Damascus|al ladhiqiyah|lattakia syria sy
Herat|Hirat, Afghanistan|34.33|62.17|Asia/Kabul|herat|hirat afghanistan af
Jambi|Indonesia|-1.59|103.61|Asia/Jakarta|jambi|indonesia id
Xalapa|Veracruz, Mexico|19.53|-96.92|America/Mexico_City|xalapa|veracruz mexico mx
Otsu|Shiga, Japan|35.006|135.867|Asia/Tokyo|otsu|shiga japan jp
Tongling|Anhui, China|30.95|117.78|Asia/Shanghai|tongling|anhui china cn
Khomeini Shahr|Esfahan, Iran|32.7|51.47|Asia/Tehran|khomeini shahr|esfahan iran ir
Bilaspur|Chhattisgarh, India|22.09|82.16|Asia/Kolkata|bilaspur|chhattisgarh india in
Tuticorin|Tamil Nadu, India|8.82|78.13|Asia/Kolkata|tuticorin|tamil nadu india in
Pohang|Daegu, South Korea|36.021|129.372|Asia/Seoul|pohang|daegu south korea kr
Valparaiso|Valparaíso, Chile|-33.048|-71.621|America/Santiago|valparaiso|chile cl
Stamford|Connecticut, United States of America|41.053|-73.539|America/New_York|stamford|connecticut united states of america us ct usa
San Juan|Argentina|-31.55|-68.52|America/Argentina/San_Juan|san juan|argentina ar
Macapá|Amapá, Brazil|0.033|-51.05|America/Belem|macapa|amapa brazil br
Katsina|Nigeria|12.99|7.6|Africa/Lagos|katsina|nigeria ng
Aurora|Colorado, United States of America|39.696|-104.808|America/Denver|aurora|colorado united states of america us co usa
Sanliurfa|Turkey|37.17|38.795|Europe/Istanbul|sanliurfa|turkey tr
Gold Coast|Queensland, Australia|-28.082|153.448|Australia/Brisbane|gold coast|queensland australia au
Bologna|Emilia-Romagna, Italy|44.5|11.34|Europe/Rome|bologna|emilia romagna italy it
Likasi|Katanga, Congo (Kinshasa)|-10.97|26.78|Africa/Lubumbashi|likasi|katanga congo kinshasa cd
Colorado Springs|Colorado, United States of America|38.863|-104.792|America/Denver|colorado springs|united states of america us co usa
Bryansk|Russia|53.26|34.43|Europe/Moscow|bryansk|russia ru
An Nasiriyah|Dhi-Qar, Iraq|31.043|46.268|Asia/Baghdad|an nasiriyah|dhi qar iraq iq
Bytom|Silesian, Poland|50.35|18.91|Europe/Warsaw|bytom|silesian poland pl
Chaozhou|Guangdong, China|23.68|116.63|Asia/Shanghai|chaozhou|guangdong china cn
Gaya|Bihar, India|24.8|85|Asia/Kolkata|gaya|bihar india in
Arak|Tamanghasset, Algeria|25.28|3.75|Africa/Algiers|arak|tamanghasset algeria dz
Hisar|Haryana, India|29.17|75.725|Asia/Kolkata|hisar|haryana india in
Dhule|Maharashtra, India|20.9|74.77|Asia/Kolkata|dhule|maharashtra india in
Nagasaki|Japan|32.765|129.885|Asia/Tokyo|nagasaki|japan jp
Zhaoqing|Guangdong, China|23.05|112.45|Asia/Shanghai|zhaoqing|guangdong china cn
Akure|Ondo, Nigeria|7.25|5.2|Africa/Lagos|akure|ondo nigeria ng
Asyut|Egypt|27.19|31.18|Africa/Cairo|asyut|egypt eg
Freetown|Western, Sierra Leone|8.47|-13.234|Africa/Freetown|freetown|western sierra leone sl
Bamenda|Nord-Ouest, Cameroon|5.96|10.15|Africa/Douala|bamenda|nord ouest cameroon cm
Kolwezi|Katanga, Congo (Kinshasa)|-10.717|25.472|Africa/Lubumbashi|kolwezi|katanga congo kinshasa cd
Sukkur|Sind, Pakistan|27.714|68.849|Asia/Karachi|sukkur|sind pakistan pk
Ivanovo|Russia|57.01|41.01|Europe/Moscow|ivanovo|russia ru
Luohe|Henan, China|33.57|114.03|Asia/Shanghai|luohe|henan china cn
Santa Marta|Magdalena, Colombia|11.247|-74.202|America/Bogota|santa marta|magdalena colombia co
Knoxville|Tennessee, United States of America|35.97|-83.92|America/New_York|knoxville|tennessee united states of america us tn usa
Mariupol|Donets'k, Ukraine|47.096|37.556|Europe/Kyiv|mariupol|donetsk ukraine ua
Ibague|Tolima, Colombia|4.439|-75.232|America/Bogota|ibague|tolima colombia co
Lowell|Massachusetts, United States of America|42.634|-71.317|America/New_York|lowell|massachusetts united states of america us ma usa
Zhuozhou|Beijing, China|39.54|115.79|Asia/Shanghai|zhuozhou|zuozhou beijing china cn
Thai Nguyen|Thái Nguyên, Vietnam|21.6|105.83|Asia/Ho_Chi_Minh|thai nguyen|vietnam vn
Bandar-e-Abbas|Hormozgan, Iran|27.204|56.272|Asia/Tehran|bandar e abbas|hormozgan iran ir
Jundiai|São Paulo, Brazil|-23.2|-46.88|America/Sao_Paulo|jundiai|sao paulo brazil br
Kitchener|Ontario, Canada|43.45|-80.5|America/Toronto|kitchener|ontario canada ca
Ardabil|Ardebil, Iran|38.25|48.3|Asia/Tehran|ardabil|ardebil iran ir
Oita|Japan|33.243|131.598|Asia/Tokyo|oita|japan jp
Mataram|Nusa Tenggara Barat, Indonesia|-8.58|116.135|Asia/Makassar|mataram|nusa tenggara barat indonesia id
Luhansk|Luhans'k, Ukraine|48.57|39.334|Europe/Kyiv|luhansk|ukraine ua
Bari|Apulia, Italy|41.114|16.873|Europe/Rome|bari|apulia italy it
Oshogbo|Osun, Nigeria|7.77|4.56|Africa/Lagos|oshogbo|osun nigeria ng
Shuozhou|Shanxi, China|39.3|112.42|Asia/Shanghai|shuozhou|shanxi china cn
Yanji|Jilin, China|42.882|129.513|Asia/Shanghai|yanji|jilin china cn
Oujda|Oriental, Morocco|34.69|-1.91|Africa/Casablanca|oujda|oriental morocco ma
Douma|Damascus, Syria|33.583|36.4|Asia/Damascus|douma|duma damascus syria sy
Binjai|Sumatera Utara, Indonesia|3.62|98.5|Asia/Jakarta|binjai|sumatera utara indonesia id
Gifu|Japan|35.423|136.763|Asia/Tokyo|gifu|japan jp
Tanta|Al Gharbiyah, Egypt|30.79|31|Africa/Cairo|tanta|al gharbiyah egypt eg
Sohag|Suhaj, Egypt|26.55|31.7|Africa/Cairo|sohag|suhaj egypt eg
Syracuse|New York, United States of America|43.05|-76.15|America/New_York|syracuse|new york united states of america us ny usa
Yining|Xinjiang Uygur, China|43.9|81.35|Asia/Kashgar|yining|xinjiang uygur china cn
Kaliningrad|Russia|54.7|20.497|Europe/Kaliningrad|kaliningrad|russia ru
Pasay City|Metropolitan Manila, Philippines|14.55|121|Asia/Manila|pasay city|metropolitan manila philippines ph
Kitwe|Copperbelt, Zambia|-12.81|28.22|Africa/Lusaka|kitwe|copperbelt zambia zm
Jalalabad|Nangarhar, Afghanistan|34.442|70.436|Asia/Kabul|jalalabad|nangarhar afghanistan af
Awka|Anambra, Nigeria|6.21|7.07|Africa/Lagos|awka|anambra nigeria ng
Sunchon|P'yongan-namdo, North Korea|39.424|125.939|Asia/Pyongyang|sunchon|pyongan namdo north korea kp
Mawlamyine|Mon, Myanmar|16.5|97.67|Asia/Rangoon|mawlamyine|mon myanmar mm
Jingmen|Hubei, China|31.03|112.1|Asia/Shanghai|jingmen|hubei china cn
Quetzaltenango|Quezaltenango, Guatemala|14.83|-91.52|America/Guatemala|quetzaltenango|quezaltenango guatemala gt
Qazvin|Iran|36.27|50|Asia/Tehran|qazvin|iran ir
Vina del Mar|Valparaíso, Chile|-33.03|-71.54|America/Santiago|vina del mar|valparaiso chile cl
Kursk|Russia|51.74|36.19|Europe/Moscow|kursk|russia ru
Bratislava|Bratislavský, Slovakia|48.15|17.117|Europe/Bratislava|bratislava|bratislavsky slovakia sk
Leicester|United Kingdom|52.63|-1.133|Europe/London|leicester|united kingdom gb uk england scotland wales britain
Qitaihe|Heilongjiang, China|45.8|130.85|Asia/Shanghai|qitaihe|heilongjiang china cn
Bradford|West Yorkshire, United Kingdom|53.8|-1.75|Europe/London|bradford|west yorkshire united kingdom gb uk england scotland wales britain
Oaxaca|Mexico|17.083|-96.67|America/Mexico_City|oaxaca|mexico mx
Oceanside|California, United States of America|33.22|-117.335|America/Los_Angeles|oceanside|california united states of america us ca usa
Ostrava|Moravskoslezský, Czech Republic|49.83|18.25|Europe/Prague|ostrava|moravskoslezsky czech republic cz
Southend-on-Sea|United Kingdom|51.55|0.72|Europe/London|southend on sea|united kingdom gb uk england scotland wales britain
Bissau|Guinea Bissau|11.865|-15.598|Africa/Bissau|bissau|guinea gw
Wakayama|Japan|34.223|135.168|Asia/Tokyo|wakayama|japan jp
Villahermosa|Tabasco, Mexico|18|-92.9|America/Mexico_City|villahermosa|tabasco mexico mx
Ndola|Copperbelt, Zambia|-13|28.65|Africa/Lusaka|ndola|copperbelt zambia zm
Buraydah|Al Quassim, Saudi Arabia|26.366|43.963|Asia/Riyadh|buraydah|al quassim saudi arabia sa
Huancayo|Junín, Peru|-12.08|-75.2|America/Lima|huancayo|junin peru pe
Kollam|Kerala, India|8.9|76.57|Asia/Kolkata|kollam|kerala india in
Santa Fe|Argentina|-31.624|-60.69|America/Argentina/Cordoba|santa fe|argentina ar
Tsu|Mie, Japan|34.717|136.517|Asia/Tokyo|tsu|mie japan jp
Kota Baharu|Kelantan, Malaysia|6.12|102.23|Asia/Kuala_Lumpur|kota baharu|kelantan malaysia my
Niyala|South Darfur, Sudan|12.06|24.89|Africa/Khartoum|niyala|south darfur sudan sd
Erzurum|Turkey|39.92|41.29|Europe/Istanbul|erzurum|turkey tr
Xuanhua|Hebei, China|40.594|115.024|Asia/Shanghai|xuanhua|hebei china cn
Ballari|Karnataka, India|15.15|76.915|Asia/Kolkata|ballari|karnataka india in
Szczecin|West Pomeranian, Poland|53.42|14.53|Europe/Warsaw|szczecin|west pomeranian poland pl
Comilla|Chittagong, Bangladesh|23.47|91.17|Asia/Dhaka|comilla|chittagong bangladesh bd
Samut Prakan|Thailand|13.607|100.611|Asia/Bangkok|samut prakan|thailand th
Pasadena|Texas, United States of America|29.661|-95.148|America/Chicago|pasadena|texas united states of america us tx usa
Toledo|Ohio, United States of America|41.67|-83.58|America/New_York|toledo|ohio united states of america us oh usa
Zanzibar|Zanzibar West, Tanzania|-6.16|39.2|Africa/Dar_es_Salaam|zanzibar|west tanzania tz
Blida|Algeria|36.42|2.83|Africa/Algiers|blida|algeria dz
Iloilo|Philippines|10.705|122.545|Asia/Manila|iloilo|philippines ph
Chiayi|Chiayi City, Taiwan|23.475|120.435|Asia/Taipei|chiayi|city taiwan tw
Nampula|Mozambique|-15.136|39.293|Africa/Maputo|nampula|mozambique mz
San Lorenzo|Asunción, Paraguay|-25.34|-57.52|America/Asuncion|san lorenzo|asuncion paraguay py
Hail|Ha'il, Saudi Arabia|27.524|41.7|Asia/Riyadh|hail|saudi arabia sa
Southampton|United Kingdom|50.9|-1.4|Europe/London|southampton|united kingdom gb uk england scotland wales britain
Jingdezhen|Jiangxi, China|29.27|117.18|Asia/Shanghai|jingdezhen|jiangxi china cn
Izmit|Kocaeli, Turkey|40.776|29.931|Europe/Istanbul|izmit|kocaeli turkey tr
Campina Grande|Paraíba, Brazil|-7.23|-35.88|America/Fortaleza|campina grande|paraiba brazil br
Tver|Tver', Russia|56.86|35.89|Europe/Moscow|tver|russia ru
Dezhou|Shandong, China|37.45|116.3|Asia/Shanghai|dezhou|shandong china cn
Ahmednagar|Maharashtra, India|19.11|74.75|Asia/Kolkata|ahmednagar|maharashtra india in
Campos|Rio de Janeiro, Brazil|-21.75|-41.32|America/Sao_Paulo|campos|rio de janeiro brazil br
Brno|Kraj Vysocina, Czech Republic|49.2|16.61|Europe/Prague|brno|kraj vysocina czech republic cz
Wichita|Kansas, United States of America|37.72|-97.33|America/Chicago|wichita|kansas united states of america us ks usa
Qaraghandy|Kazakhstan|49.885|73.115|Asia/Almaty|qaraghandy|kazakhstan kz
Chengde|Hebei, China|40.96|117.93|Asia/Shanghai|chengde|hebei china cn
Caxias do Sul|Rio Grande do Sul, Brazil|-29.18|-51.17|America/Sao_Paulo|caxias do sul|rio grande brazil br
Zhoukou|Henan, China|33.63|114.63|Asia/Shanghai|zhoukou|henan china cn
Putian|Fujian, China|25.43|119.02|Asia/Shanghai|putian|fujian china cn
Kahramanmaras|K. Maras, Turkey|37.61|36.945|Europe/Istanbul|kahramanmaras|k maras turkey tr
Nizhny Tagil|Sverdlovsk, Russia|57.92|59.975|Asia/Yekaterinburg|nizhny tagil|sverdlovsk russia ru
Changping|Beijing, China|40.225|116.194|Asia/Shanghai|changping|beijing china cn
Port Louis|Mauritius|-20.167|57.5|Indian/Mauritius|port louis|mauritius mu
Damanhûr|Al Buhayrah, Egypt|31.05|30.47|Africa/Cairo|damanhur|al buhayrah egypt eg
Pasto|Nariño, Colombia|1.214|-77.281|America/Bogota|pasto|narino colombia co
Kassala|Sudan|15.46|36.39|Africa/Khartoum|kassala|sudan sd
Linxia|Gansu, China|35.6|103.2|Asia/Shanghai|linxia|gansu china cn
Resistencia|Chaco, Argentina|-27.46|-58.99|America/Argentina/Cordoba|resistencia|chaco argentina ar
Murcia|Región de Murcia, Spain|37.98|-1.13|Europe/Madrid|murcia|region de spain es
Bengkulu|Indonesia|-3.8|102.27|Asia/Jakarta|bengkulu|indonesia id
Longyan|Fujian, China|25.18|117.03|Asia/Shanghai|longyan|fujian china cn
Bakersfield|California, United States of America|35.37|-119.02|America/Los_Angeles|bakersfield|california united states of america us ca usa
Tallinn|Harju, Estonia|59.434|24.728|Europe/Tallinn|tallinn|harju estonia ee
Foz do Iguacu|Paraná, Brazil|-25.523|-54.53|America/Sao_Paulo|foz do iguacu|parana brazil br
Manizales|Caldas, Colombia|5.06|-75.52|America/Bogota|manizales|caldas colombia co
Bydgoszcz|Kuyavian-Pomeranian, Poland|53.12|18.01|Europe/Warsaw|bydgoszcz|kuyavian pomeranian poland pl
Garoua|Nord, Cameroon|9.3|13.39|Africa/Douala|garoua|nord cameroon cm
Mazar-e Sharif|Balkh, Afghanistan|36.7|67.1|Asia/Kabul|mazar e sharif|balkh afghanistan af
Sfax|Tunisia|34.75|10.72|Africa/Tunis|sfax|tunisia tn
Shillong|Meghalaya, India|25.57|91.88|Asia/Kolkata|shillong|meghalaya india in
Las Palmas|Spain|28.1|-15.43|Atlantic/Canary|las palmas|spain es
Larkana|Sind, Pakistan|27.562|68.207|Asia/Karachi|larkana|sind pakistan pk
Kaunas|Kauno, Lithuania|54.95|23.88|Europe/Vilnius|kaunas|kauno lithuania lt
El Minya|Al Minya, Egypt|28.09|30.75|Africa/Cairo|el minya|al egypt eg
Glendale|Arizona, United States of America|33.582|-112.196|America/Phoenix|glendale|arizona united states of america us az usa
Joliet|Illinois, United States of America|41.53|-88.107|America/Chicago|joliet|illinois united states of america us il usa
Belfast|United Kingdom|54.6|-5.96|Europe/London|belfast|united kingdom gb uk england scotland wales britain
Hargeysa|Somaliland|9.56|44.065|Africa/Mogadishu|hargeysa|somaliland 99
Grand Rapids|Michigan, United States of America|42.964|-85.67|America/Detroit|grand rapids|michigan united states of america us mi usa
San Mateo|California, United States of America|37.557|-122.313|America/Los_Angeles|san mateo|california united states of america us ca usa
Latur|Maharashtra, India|18.4|76.57|Asia/Kolkata|latur|maharashtra india in
Bhagalpur|Bihar, India|25.23|86.98|Asia/Kolkata|bhagalpur|bihar india in
Mazatlan|Sinaloa, Mexico|23.221|-106.42|America/Mazatlan|mazatlan|sinaloa mexico mx
Barcelona|Anzoátegui, Venezuela|10.13|-64.72|America/Caracas|barcelona|anzoategui venezuela ve
Sheikhu Pura|Punjab, Pakistan|31.72|73.99|Asia/Karachi|sheikhu pura|punjab pakistan pk
Trablous|North Lebanon, Lebanon|34.42|35.87|Asia/Beirut|trablous|north lebanon lb
Jeju|South Korea|33.51|126.522|Asia/Seoul|jeju|south korea kr
Piura|Peru|-5.21|-80.63|America/Lima|piura|peru pe
Manama|Bahrain|26.236|50.583|Asia/Bahrain|manama|bahrain bh
Baguio City|Benguet, Philippines|16.43|120.57|Asia/Manila|baguio city|benguet philippines ph
Pingtung|Taiwan|22.682|120.482|Asia/Taipei|pingtung|taiwan tw
Sao Jose do Rio Preto|São Paulo, Brazil|-20.8|-49.39|America/Sao_Paulo|sao jose do rio preto|paulo brazil br
Bhilwara|Rajasthan, India|25.35|74.635|Asia/Kolkata|bhilwara|rajasthan india in
Lublin|Poland|51.25|22.573|Europe/Warsaw|lublin|poland pl
Nantes|Pays de la Loire, France|47.21|-1.59|Europe/Paris|nantes|pays de la loire france fr
Maturin|Monagas, Venezuela|9.75|-63.17|America/Caracas|maturin|monagas venezuela ve
Strasbourg|Alsace, France|48.58|7.75|Europe/Paris|strasbourg|alsace france fr
Weihai|Shandong, China|37.5|122.1|Asia/Shanghai|weihai|shandong china cn
Tokushima|Japan|34.067|134.553|Asia/Tokyo|tokushima|japan jp
Annaba|Algeria|36.92|7.76|Africa/Algiers|annaba|algeria dz
Longxi|Gansu, China|35.048|104.639|Asia/Shanghai|longxi|gansu china cn
Zanjan|Iran|36.67|48.5|Asia/Tehran|zanjan|iran ir
Calabar|Cross River, Nigeria|4.96|8.33|Africa/Lagos|calabar|cross river nigeria ng
Ulan Ude|Buryat, Russia|51.825|107.625|Asia/Irkutsk|ulan ude|buryat russia ru
Wuzhou|Guangxi, China|23.48|111.32|Asia/Shanghai|wuzhou|guangxi china cn
Tumakuru|Karnataka, India|13.33|77.1|Asia/Kolkata|tumakuru|karnataka india in
Surgut|Khanty-Mansiy, Russia|61.26|73.425|Asia/Yekaterinburg|surgut|khanty mansiy russia ru
Gliwice|Silesian, Poland|50.33|18.67|Europe/Warsaw|gliwice|silesian poland pl
Rahim Yar Khan|Punjab, Pakistan|28.42|70.295|Asia/Karachi|rahim yar khan|rahimyar punjab pakistan pk
Volta Redonda|Rio de Janeiro, Brazil|-22.52|-44.095|America/Sao_Paulo|volta redonda|rio de janeiro brazil br
Mykolayiv|Ukraine|46.968|31.984|Europe/Kyiv|mykolayiv|ukraine ua
Khorramabad|Lorestan, Iran|33.48|48.35|Asia/Tehran|khorramabad|lorestan iran ir
Al Ayn|Abu Dhabi, United Arab Emirates|24.23|55.74|Asia/Dubai|al ayn|abu dhabi united arab emirates ae uae
Baicheng|Jilin, China|45.62|122.82|Asia/Shanghai|baicheng|jilin china cn
Kurnool|Andhra Pradesh, India|15.83|78.03|Asia/Kolkata|kurnool|andhra pradesh india in
Stavropol|Stavropol', Russia|45.05|41.98|Europe/Moscow|stavropol|russia ru
Muzaffarnagar|Uttar Pradesh, India|29.485|77.695|Asia/Kolkata|muzaffarnagar|uttar pradesh india in
Vinnytsya|Ukraine|49.225|28.482|Europe/Kyiv|vinnytsya|ukraine ua
Oshawa|Ontario, Canada|43.88|-78.85|America/Toronto|oshawa|ontario canada ca
Coventry|West Midlands, United Kingdom|52.42|-1.5|Europe/London|coventry|west midlands united kingdom gb uk england scotland wales britain
Villavicencio|Meta, Colombia|4.153|-73.635|America/Bogota|villavicencio|meta colombia co
Nha Trang|Khánh Hòa, Vietnam|12.25|109.17|Asia/Ho_Chi_Minh|nha trang|khanh hoa vietnam vn
Nizamabad|Andhra Pradesh, India|18.67|78.1|Asia/Kolkata|nizamabad|andhra pradesh india in
Sevastapol|Crimea, Ukraine|44.6|33.465|Europe/Simferopol|sevastapol|crimea ukraine ua
Bobo Dioulasso|Houet, Burkina Faso|11.18|-4.29|Africa/Ouagadougou|bobo dioulasso|houet burkina faso bf
Nazret|Addis Ababa, Ethiopia|8.55|39.27|Africa/Addis_Ababa|nazret|addis ababa ethiopia et
Celaya|Guanajuato, Mexico|20.53|-100.8|America/Mexico_City|celaya|guanajuato mexico mx
Banda Aceh|Aceh, Indonesia|5.55|95.32|Asia/Jakarta|banda aceh|indonesia id
Vancouver|Washington, United States of America|45.63|-122.64|America/Los_Angeles|vancouver|washington united states of america us wa usa
Mahilyow|Belarus|53.899|30.325|Europe/Minsk|mahilyow|belarus by
Pasuruan|Jawa Timur, Indonesia|-7.63|112.9|Asia/Jakarta|pasuruan|jawa timur indonesia id
Tamale|Northern, Ghana|9.4|-0.84|Africa/Accra|tamale|northern ghana gh
Denizli|Turkey|37.77|29.08|Europe/Istanbul|denizli|turkey tr
San Cristobal|Táchira, Venezuela|7.77|-72.25|America/Caracas|san cristobal|tachira venezuela ve
Sandakan|Sabah, Malaysia|5.843|118.108|Asia/Kuching|sandakan|sabah malaysia my
Jhang|Punjab, Pakistan|31.28|72.325|Asia/Karachi|jhang|punjab pakistan pk
Asahikawa|Hokkaido, Japan|43.755|142.38|Asia/Tokyo|asahikawa|hokkaido japan jp
Vladikavkaz|North Ossetia, Russia|43.05|44.67|Europe/Moscow|vladikavkaz|north ossetia russia ru
London|Ontario, Canada|42.97|-81.25|America/Toronto|london|ontario canada ca
Yaan|Sichuan, China|29.98|103.08|Asia/Shanghai|yaan|sichuan china cn
Corrientes|Argentina|-27.49|-58.81|America/Argentina/Cordoba|corrientes|argentina ar
Irapuato|Guanajuato, Mexico|20.67|-101.5|America/Mexico_City|irapuato|guanajuato mexico mx
Beni Suef|Bani Suwayf, Egypt|29.08|31.09|Africa/Cairo|beni suef|bani suwayf egypt eg
Rajapalaiyam|Tamil Nadu, India|9.42|77.58|Asia/Kolkata|rajapalaiyam|tamil nadu india in
East London|Eastern Cape, South Africa|-32.97|27.87|Africa/Johannesburg|east london|eastern cape south africa za
Ad Diwaniyah|Al-Qadisiyah, Iraq|31.989|44.924|Asia/Baghdad|ad diwaniyah|al qadisiyah iraq iq
Kawagoe|Saitama, Japan|35.918|139.491|Asia/Tokyo|kawagoe|saitama japan jp
Gent|East Flanders, Belgium|51.03|3.7|Europe/Brussels|gent|east flanders belgium be
Americana|São Paulo, Brazil|-22.75|-47.33|America/Sao_Paulo|americana|sao paulo brazil br
Horlivka|Donets'k, Ukraine|48.3|38.055|Europe/Kyiv|horlivka|donetsk ukraine ua
Tieling|Liaoning, China|42.3|123.82|Asia/Shanghai|tieling|liaoning china cn
Seremban|Negeri Sembilan, Malaysia|2.71|101.94|Asia/Kuala_Lumpur|seremban|negeri sembilan malaysia my
Cusco|Peru|-13.525|-71.972|America/Lima|cusco|peru pe
Manukau|Auckland, New Zealand|-37|174.885|Pacific/Auckland|manukau|auckland new zealand nz
Vigo|Galicia, Spain|42.22|-8.73|Europe/Madrid|vigo|galicia spain es
Gary|Indiana, United States of America|41.58|-87.33|America/Chicago|gary|indiana united states of america us in usa
Astana|Aqmola, Kazakhstan|51.181|71.428|Asia/Almaty|astana|aqmola kazakhstan kz
Posadas|Misiones, Argentina|-27.358|-55.885|America/Argentina/Cordoba|posadas|misiones argentina ar
Al Amarah|Maysan, Iraq|31.842|47.151|Asia/Baghdad|al amarah|maysan iraq iq
Parbhani|Maharashtra, India|19.27|76.76|Asia/Kolkata|parbhani|maharashtra india in
Chimbote|Ancash, Peru|-9.07|-78.57|America/Lima|chimbote|ancash peru pe
Vitsyebsk|Belarus|55.189|30.185|Europe/Minsk|vitsyebsk|belarus by
Muzaffarpur|Bihar, India|26.12|85.38|Asia/Kolkata|muzaffarpur|bihar india in
Taraz|Zhambyl, Kazakhstan|42.9|71.365|Asia/Almaty|taraz|zhambyl kazakhstan kz
Sanandaj|Kordestan, Iran|35.3|47.02|Asia/Tehran|sanandaj|kordestan iran ir
Bujumbura|Bujumbura Mairie, Burundi|-3.376|29.36|Africa/Bujumbura|bujumbura|mairie burundi bi
Pristina|Kosovo|42.667|21.166|Europe/Belgrade|pristina|kosovo 99
El Obeid|North Kurdufan, Sudan|13.183|30.217|Africa/Khartoum|el obeid|north kurdufan sudan sd
Bukavu|Sud-Kivu, Congo (Kinshasa)|-2.51|28.84|Africa/Lubumbashi|bukavu|sud kivu congo kinshasa cd
Chitungwiza|Harare, Zimbabwe|-18|31.1|Africa/Harare|chitungwiza|harare zimbabwe zw
Batangas|Philippines|13.782|121.022|Asia/Manila|batangas|philippines ph
Karlsruhe|Baden-Württemberg, Germany|49|8.4|Europe/Berlin|karlsruhe|baden wurttemberg germany de
Arusha|Tanzania|-3.36|36.67|Africa/Dar_es_Salaam|arusha|tanzania tz
Mathura|Uttar Pradesh, India|27.5|77.67|Asia/Kolkata|mathura|uttar pradesh india in
Mymensingh|Dhaka, Bangladesh|24.75|90.38|Asia/Dhaka|mymensingh|dhaka bangladesh bd
Baishan|Jilin, China|41.9|126.43|Asia/Shanghai|baishan|jilin china cn
Takamatsu|Kagawa, Japan|34.345|134.045|Asia/Tokyo|takamatsu|kagawa japan jp
Piracicaba|São Paulo, Brazil|-22.71|-47.64|America/Sao_Paulo|piracicaba|sao paulo brazil br
Kurgan|Russia|55.46|65.345|Asia/Yekaterinburg|kurgan|russia ru
Orel|Russia|52.97|36.07|Europe/Moscow|orel|russia ru
Patiala|Punjab, India|30.32|76.385|Asia/Kolkata|patiala|punjab india in
Toyama|Japan|36.7|137.23|Asia/Tokyo|toyama|japan jp
Belgorod|Russia|50.63|36.6|Europe/Moscow|belgorod|russia ru
Taubate|São Paulo, Brazil|-23.02|-45.56|America/Sao_Paulo|taubate|sao paulo brazil br
Sochi|Krasnodar, Russia|43.59|39.73|Europe/Moscow|sochi|krasnodar russia ru
Van|Turkey|38.495|43.4|Europe/Istanbul|van|turkey tr
Iasi|Romania|47.168|27.575|Europe/Bucharest|iasi|romania ro
Stoke|Stoke-on-Trent, United Kingdom|53|-2.18|Europe/London|stoke|on trent united kingdom gb uk england scotland wales britain
Guangyuan|Sichuan, China|32.43|105.87|Asia/Shanghai|guangyuan|sichuan china cn
Brahmapur|Orissa, India|19.32|84.8|Asia/Kolkata|brahmapur|orissa india in
Iwaki|Fukushima, Japan|37.055|140.89|Asia/Tokyo|iwaki|fukushima japan jp
Kansas City|Kansas, United States of America|39.114|-94.63|America/Chicago|kansas city|united states of america us ks usa
Portsmouth|United Kingdom|50.8|-1.08|Europe/London|portsmouth|united kingdom gb uk england scotland wales britain
Kochi|Japan|33.562|133.538|Asia/Tokyo|kochi|japan jp
Laredo|Texas, United States of America|27.506|-99.507|America/Chicago|laredo|texas united states of america us tx usa
Baton Rouge|Louisiana, United States of America|30.458|-91.14|America/Chicago|baton rouge|louisiana united states of america us la usa
Wonsan|Kangwon-do, North Korea|39.16|127.431|Asia/Pyongyang|wonsan|kangwon do north korea kp
Khmelnytskyy|Khmel'nyts'kyy, Ukraine|49.425|27.002|Europe/Kyiv|khmelnytskyy|ukraine ua
Camaguey|Camagüey, Cuba|21.381|-77.917|America/Havana|camaguey|cuba cu
Rouen|Haute-Normandie, France|49.43|1.08|Europe/Paris|rouen|haute normandie france fr
Sarasota|Florida, United States of America|27.336|-82.531|America/New_York|sarasota|florida united states of america us fl usa
Brighton|Brighton and Hove, United Kingdom|50.83|-0.17|Europe/London|brighton|and hove united kingdom gb uk england scotland wales britain
Cabimas|Trujillo, Venezuela|10.43|-71.45|America/Caracas|cabimas|trujillo venezuela ve
Piraiévs|Attiki, Greece|37.95|23.7|Europe/Athens|piraievs|attiki greece gr
Ciudad del Este|Alto Paraná, Paraguay|-25.517|-54.616|America/Asuncion|ciudad del este|alto parana paraguay py
Safi|Doukkala - Abda, Morocco|32.32|-9.24|Africa/Casablanca|safi|doukkala abda morocco ma
Kuantan|Pahang, Malaysia|3.83|103.32|Asia/Kuala_Lumpur|kuantan|pahang malaysia my
Shahjahanpur|Uttar Pradesh, India|27.88|79.905|Asia/Kolkata|shahjahanpur|uttar pradesh india in
Legazpi|Albay, Philippines|13.17|123.75|Asia/Manila|legazpi|albay philippines ph
Maringa|Paraná, Brazil|-23.41|-51.93|America/Sao_Paulo|maringa|parana brazil br
Palma|Islas Baleares, Spain|39.574|2.654|Europe/Madrid|palma|islas baleares spain es
Plovdiv|Bulgaria|42.154|24.754|Europe/Sofia|plovdiv|bulgaria bg
Makiyivka|Donets'k, Ukraine|48.03|37.975|Europe/Kyiv|makiyivka|donetsk ukraine ua
Sikar|Rajasthan, India|27.61|75.14|Asia/Kolkata|sikar|rajasthan india in
Neiva|Huila, Colombia|2.931|-75.33|America/Bogota|neiva|huila colombia co
Al Kut|Wasit, Iraq|32.491|45.83|Asia/Baghdad|al kut|wasit iraq iq
Ipatinga|Minas Gerais, Brazil|-19.48|-42.52|America/Sao_Paulo|ipatinga|minas gerais brazil br
Ciudad Bolivar|Bolívar, Venezuela|8.1|-63.6|America/Caracas|ciudad bolivar|venezuela ve
New Delhi|Delhi, India|28.6|77.2|Asia/Kolkata|new delhi|india in
Miyazaki|Japan|31.918|131.418|Asia/Tokyo|miyazaki|japan jp
Kuala Terengganu|Trengganu, Malaysia|5.33|103.12|Asia/Kuala_Lumpur|kuala terengganu|trengganu malaysia my
Santiago del Estero|Argentina|-27.783|-64.267|America/Argentina/Cordoba|santiago del estero|argentina ar
Rohtak|Haryana, India|28.9|76.58|Asia/Kolkata|rohtak|haryana india in
Pavlodar|Kazakhstan|52.3|76.95|Asia/Almaty|pavlodar|kazakhstan kz
Dezful|Khuzestan, Iran|32.38|48.47|Asia/Tehran|dezful|khuzestan iran ir
Sunderland|Tyne and Wear, United Kingdom|54.92|-1.38|Europe/London|sunderland|tyne and wear united kingdom gb uk england scotland wales britain
Abadan|Khuzestan, Iran|30.331|48.28|Asia/Tehran|abadan|khuzestan iran ir
Armenia|Quindío, Colombia|4.534|-75.681|America/Bogota|armenia|quindio colombia co
Angeles|Pampanga, Philippines|15.145|120.545|Asia/Manila|angeles|pampanga philippines ph
Vladimir|Russia|56.13|40.41|Europe/Moscow|vladimir|russia ru
Najran|Saudi Arabia|17.507|44.132|Asia/Riyadh|najran|saudi arabia sa
Gomez Palacio|Durango, Mexico|25.57|-103.5|America/Monterrey|gomez palacio|durango mexico mx
Maebashi|Gunma, Japan|36.393|139.073|Asia/Tokyo|maebashi|gunma japan jp
Kaluga|Russia|54.52|36.27|Europe/Moscow|kaluga|russia ru
Granada|Andalucía, Spain|37.165|-3.585|Europe/Madrid|granada|andalucia spain es
Covington|Kentucky, United States of America|39.084|-84.509|America/New_York|covington|kentucky united states of america us ky usa
Nakuru|Rift Valley, Kenya|-0.28|36.07|Africa/Nairobi|nakuru|rift valley kenya ke
Smolensk|Russia|54.783|32.047|Europe/Moscow|smolensk|russia ru
Bielefeld|Nordrhein-Westfalen, Germany|52.03|8.53|Europe/Berlin|bielefeld|nordrhein westfalen germany de
El Faiyum|Al Fayyum, Egypt|29.31|30.84|Africa/Cairo|el faiyum|al fayyum egypt eg
Pachuca|Hidalgo, Mexico|20.17|-98.73|America/Mexico_City|pachuca|hidalgo mexico mx
Greensboro|North Carolina, United States of America|36.07|-79.8|America/New_York|greensboro|north carolina united states of america us nc usa
Aksu|Xinjiang Uygur, China|41.15|80.25|Asia/Kashgar|aksu|xinjiang uygur china cn
Holguin|Holguín, Cuba|20.887|-76.263|America/Havana|holguin|cuba cu
Timisoara|Timis, Romania|45.759|21.223|Europe/Bucharest|timisoara|timis romania ro
Augsburg|Bayern, Germany|48.35|10.9|Europe/Berlin|augsburg|bayern germany de
Magnitogorsk|Chelyabinsk, Russia|53.423|58.98|Asia/Yekaterinburg|magnitogorsk|chelyabinsk russia ru
Medani|Gezira, Sudan|14.4|33.52|Africa/Khartoum|medani|gezira sudan sd
San Luis|Argentina|-33.3|-66.35|America/Argentina/San_Luis|san luis|argentina ar
Bauru|São Paulo, Brazil|-22.33|-49.08|America/Sao_Paulo|bauru|sao paulo brazil br
Antsirabe|Antananarivo, Madagascar|-19.85|47.033|Indian/Antananarivo|antsirabe|antananarivo madagascar mg
La Coruña|Galicia, Spain|43.33|-8.42|Europe/Madrid|la coruna|galicia spain es
Firozabad|Uttar Pradesh, India|27.15|78.395|Asia/Kolkata|firozabad|uttar pradesh india in
Kisumu|Nyanza, Kenya|-0.09|34.75|Africa/Nairobi|kisumu|nyanza kenya ke
Volzhskiy|Volgograd, Russia|48.795|44.774|Europe/Volgograd|volzhskiy|volgograd russia ru
Simferopol|Crimea, Ukraine|44.949|34.099|Europe/Simferopol|simferopol|crimea ukraine ua
Hatay|Turkey|36.23|36.12|Europe/Istanbul|hatay|turkey tr
Kaesong|North Korea|37.964|126.564|Asia/Pyongyang|kaesong|north korea kp
Viet Tri|Phú Thọ, Vietnam|21.33|105.43|Asia/Ho_Chi_Minh|viet tri|phu tho vietnam vn
Pucallpa|Ucayali, Peru|-8.369|-74.535|America/Lima|pucallpa|ucayali peru pe
Rajamahendravaram|Andhra Pradesh, India|17.03|81.79|Asia/Kolkata|rajamahendravaram|andhra pradesh india in
Qarshi|Kashkadarya, Uzbekistan|38.87|65.8|Asia/Samarkand|qarshi|kashkadarya uzbekistan uz
Eindhoven|Noord-Brabant, Netherlands|51.43|5.5|Europe/Amsterdam|eindhoven|noord brabant netherlands nl
Gijon|Principado de Asturias, Spain|43.53|-5.67|Europe/Madrid|gijon|principado de asturias spain es
Los Teques|Distrito Capital, Venezuela|10.42|-67.02|America/Caracas|los teques|distrito capital venezuela ve
Mengzi|Yunnan, China|23.362|103.406|Asia/Shanghai|mengzi|yunnan china cn
Saransk|Mordovia, Russia|54.17|45.18|Europe/Moscow|saransk|mordovia russia ru
Wafangdian|Liaoning, China|39.626|121.996|Asia/Shanghai|wafangdian|liaoning china cn
Bukittinggi|Sumatera Barat, Indonesia|-0.303|100.361|Asia/Jakarta|bukittinggi|sumatera barat indonesia id
Galati|Romania|45.456|28.046|Europe/Bucharest|galati|romania ro
Koriyama|Fukushima, Japan|37.41|140.38|Asia/Tokyo|koriyama|fukushima japan jp
Poltava|Ukraine|49.574|34.57|Europe/Kyiv|poltava|ukraine ua
Yeosu|Gwangju, South Korea|34.737|127.746|Asia/Seoul|yeosu|gwangju south korea kr
Semey|East Kazakhstan, Kazakhstan|50.435|80.275|Asia/Almaty|semey|east kazakhstan kz
Yoshkar Ola|Mariy-El, Russia|56.635|47.875|Europe/Moscow|yoshkar ola|mariy el russia ru
Barddhaman|West Bengal, India|23.25|87.865|Asia/Kolkata|barddhaman|west bengal india in
Ganca|Azerbaijan|40.685|46.35|Asia/Baku|ganca|azerbaijan az
Gujrat|Punjab, Pakistan|32.58|74.08|Asia/Karachi|gujrat|punjab pakistan pk
Misratah|Libya|32.38|15.1|Africa/Tripoli|misratah|libya ly
Craiova|Dolj, Romania|44.326|23.826|Europe/Bucharest|craiova|dolj romania ro
Allentown|Pennsylvania, United States of America|40.6|-75.5|America/New_York|allentown|pennsylvania united states of america us pa usa
Akita|Japan|39.71|140.09|Asia/Tokyo|akita|japan jp
Cordoba|Andalucía, Spain|37.88|-4.77|Europe/Madrid|cordoba|andalucia spain es
Mardan|N.W.F.P., Pakistan|34.2|72.04|Asia/Karachi|mardan|n w f p pakistan pk
Verona|Veneto, Italy|45.44|10.99|Europe/Rome|verona|veneto italy it
Mito|Ibaraki, Japan|36.37|140.48|Asia/Tokyo|mito|ibaraki japan jp
Montes Claros|Minas Gerais, Brazil|-16.72|-43.86|America/Sao_Paulo|montes claros|minas gerais brazil br
Tepic|Nayarit, Mexico|21.505|-104.88|America/Mazatlan|tepic|nayarit mexico mx
Cluj-Napoca|Cluj, Romania|46.788|23.598|Europe/Bucharest|cluj napoca|romania ro
Valladolid|Castilla y León, Spain|41.65|-4.75|Europe/Madrid|valladolid|castilla y leon spain es
Pelotas|Rio Grande do Sul, Brazil|-31.75|-52.33|America/Sao_Paulo|pelotas|rio grande do sul brazil br
Chiang Mai|Thailand|18.8|98.98|Asia/Bangkok|chiang mai|thailand th
Jember|Jawa Timur, Indonesia|-8.173|113.687|Asia/Jakarta|jember|jawa timur indonesia id
Al Kharj|Ar Riyad, Saudi Arabia|24.156|47.312|Asia/Riyadh|al kharj|ar riyad saudi arabia sa
Berkeley|California, United States of America|37.874|-122.271|America/Los_Angeles|berkeley|california united states of america us ca usa
Tawau|Sabah, Malaysia|4.271|117.896|Asia/Kuching|tawau|sabah malaysia my
Valledupar|Cesar, Colombia|10.48|-73.25|America/Bogota|valledupar|cesar colombia co
Riverside|California, United States of America|33.942|-117.398|America/Los_Angeles|riverside|california united states of america us ca usa
Spanish Town|Saint Catherine, Jamaica|17.983|-76.95|America/Jamaica|spanish town|st catherine jamaica jm
Kingston upon Hull|United Kingdom|53.75|-0.33|Europe/London|kingston upon hull|united kingdom gb uk england scotland wales britain
Tlaxcala|Mexico|19.32|-98.23|America/Mexico_City|tlaxcala|mexico mx
Rampur|Uttar Pradesh, India|28.815|79.025|Asia/Kolkata|rampur|uttar pradesh india in
Alicante|Comunidad Valenciana, Spain|38.351|-0.484|Europe/Madrid|alicante|comunidad valenciana spain es
Wellington|Manawatu-Wanganui, New Zealand|-41.3|174.783|Pacific/Auckland|wellington|manawatu wanganui new zealand nz
Tambov|Russia|52.73|41.43|Europe/Moscow|tambov|russia ru
Osh|Kyrgyzstan|40.54|72.79|Asia/Bishkek|osh|kyrgyzstan kg
Antofagasta|Chile|-23.65|-70.4|America/Santiago|antofagasta|chile cl
Christchurch|Canterbury, New Zealand|-43.535|172.63|Pacific/Auckland|christchurch|canterbury new zealand nz
Bournemouth|United Kingdom|50.73|-1.9|Europe/London|bournemouth|united kingdom gb uk england scotland wales britain
Archangel|Arkhangel'sk, Russia|64.575|40.545|Europe/Moscow|archangel|arkhangelsk russia ru
Morioka|Iwate, Japan|39.72|141.13|Asia/Tokyo|morioka|iwate japan jp
Al Mubarraz|Ash Sharqiyah, Saudi Arabia|25.429|49.566|Asia/Riyadh|al mubarraz|ash sharqiyah saudi arabia sa
Sungai Petani|Kedah, Malaysia|5.65|100.479|Asia/Kuala_Lumpur|sungai petani|kedah malaysia my
Chernihiv|Ukraine|51.505|31.302|Europe/Kyiv|chernihiv|ukraine ua
Brasov|Romania|45.648|25.607|Europe/Bucharest|brasov|romania ro
Chita|Russia|52.055|113.465|Asia/Chita|chita|russia ru
Thies|Thiès, Senegal|14.81|-16.93|Africa/Dakar|thies|senegal sn
Kakinada|Andhra Pradesh, India|16.967|82.238|Asia/Kolkata|kakinada|andhra pradesh india in
Panipat|Haryana, India|29.4|76.97|Asia/Kolkata|panipat|haryana india in
Everett|Washington, United States of America|47.96|-122.2|America/Los_Angeles|everett|washington united states of america us wa usa
Khujand|Leninabad, Tajikistan|40.29|69.62|Asia/Dushanbe|khujand|leninabad tajikistan tj
Halifax|Nova Scotia, Canada|44.65|-63.6|America/Halifax|halifax|nova scotia canada ca
Bafoussam|Ouest, Cameroon|5.49|10.41|Africa/Douala|bafoussam|ouest cameroon cm
Kasur|Punjab, Pakistan|31.125|74.455|Asia/Karachi|kasur|punjab pakistan pk
Naltchik|Kabardin-Balkar, Russia|43.498|43.618|Europe/Moscow|naltchik|kabardin balkar russia ru
Sumy|Ukraine|50.924|34.781|Europe/Kyiv|sumy|ukraine ua
Porto Velho|Rondônia, Brazil|-8.75|-63.9|America/Porto_Velho|porto velho|rondonia brazil br
Bhuj|Dadra and Nagar Haveli, India|23.25|69.81|Asia/Kolkata|bhuj|dadra and nagar haveli india in
Hakodate|Hokkaido, Japan|41.795|140.74|Asia/Tokyo|hakodate|hokkaido japan jp
Harrisburg|Pennsylvania, United States of America|40.274|-76.885|America/New_York|harrisburg|pennsylvania united states of america us pa usa
Huizhou|Guangdong, China|23.08|114.4|Asia/Shanghai|huizhou|guangdong china cn
Bialystok|Podlachian, Poland|53.15|23.17|Europe/Warsaw|bialystok|podlachian poland pl
Sagar|Madhya Pradesh, India|23.85|78.75|Asia/Kolkata|sagar|madhya pradesh india in
Montpellier|Languedoc-Roussillon, France|43.61|3.87|Europe/Paris|montpellier|languedoc roussillon france fr
Cumana|Sucre, Venezuela|10.45|-64.18|America/Caracas|cumana|sucre venezuela ve
Springfield|Massachusetts, United States of America|42.12|-72.58|America/New_York|springfield|massachusetts united states of america us ma usa
Des Moines|Iowa, United States of America|41.58|-93.62|America/Chicago|des moines|iowa united states of america us ia usa
Sakarya|Turkey|40.767|30.4|Europe/Istanbul|sakarya|turkey tr
Blumenau|Santa Catarina, Brazil|-26.92|-49.09|America/Sao_Paulo|blumenau|santa catarina brazil br
Mirput Khas|Sind, Pakistan|25.532|69.012|Asia/Karachi|mirput khas|sind pakistan pk
Eldoret|Rift Valley, Kenya|0.52|35.27|Africa/Nairobi|eldoret|rift valley kenya ke
Hrodna|Belarus|53.678|23.834|Europe/Minsk|hrodna|belarus by
Cherkasy|Ukraine|49.435|32.071|Europe/Kyiv|cherkasy|ukraine ua
Rangpur|Rajshahi, Bangladesh|25.75|89.28|Asia/Dhaka|rangpur|rajshahi bangladesh bd
Constanta|Romania|44.203|28.61|Europe/Bucharest|constanta|romania ro
Zagazig|Ash Sharqiyah, Egypt|30.583|31.517|Africa/Cairo|zagazig|ash sharqiyah egypt eg
Heidelberg|Baden-Württemberg, Germany|49.42|8.7|Europe/Berlin|heidelberg|baden wurttemberg germany de
Ljubljana|Osrednjeslovenska, Slovenia|46.055|14.515|Europe/Ljubljana|ljubljana|osrednjeslovenska slovenia si
Ar Ramadi|Al-Anbar, Iraq|33.42|43.3|Asia/Baghdad|ar ramadi|al anbar iraq iq
Oskemen|East Kazakhstan, Kazakhstan|49.99|82.615|Asia/Almaty|oskemen|east kazakhstan kz
Gdynia|Pomeranian, Poland|54.52|18.53|Europe/Warsaw|gdynia|pomeranian poland pl
Bukhara|Bukhoro, Uzbekistan|39.78|64.43|Asia/Samarkand|bukhara|bukhoro uzbekistan uz
Alwar|Rajasthan, India|27.545|76.605|Asia/Kolkata|alwar|rajasthan india in
Shache|Xinjiang Uygur, China|38.426|77.25|Asia/Kashgar|shache|xinjiang uygur china cn
Cuenca|Azuay, Ecuador|-2.9|-79|America/Guayaquil|cuenca|azuay ecuador ec
Aomori|Japan|40.825|140.71|Asia/Tokyo|aomori|japan jp
Franca|São Paulo, Brazil|-20.53|-47.39|America/Sao_Paulo|franca|sao paulo brazil br
Canberra|Australian Capital Territory, Australia|-35.283|149.129|Australia/Sydney|canberra|australian capital territory australia au
Ca Mau|Cà Mau, Vietnam|9.177|105.15|Asia/Ho_Chi_Minh|ca mau|vietnam vn
Newark|New Jersey, United States of America|40.7|-74.17|America/New_York|newark|new jersey united states of america us nj usa
Meizhou|Guangdong, China|24.3|116.12|Asia/Shanghai|meizhou|guangdong china cn
Petropolis|Rio de Janeiro, Brazil|-22.509|-43.2|America/Sao_Paulo|petropolis|rio de janeiro brazil br
Middlesbrough|Stockton-on-Tees, United Kingdom|54.58|-1.23|Europe/London|middlesbrough|stockton on tees united kingdom gb uk england scotland wales britain
Santa Cruz de Tenerife|Spain|28.47|-16.25|Atlantic/Canary|santa cruz de tenerife|spain es
Bahia Blanca|Ciudad de Buenos Aires, Argentina|-38.74|-62.265|America/Argentina/Buenos_Aires|bahia blanca|ciudad de buenos aires argentina ar
Welkom|Orange Free State, South Africa|-27.97|26.73|Africa/Johannesburg|welkom|orange free state south africa za
Fukushima|Japan|37.74|140.47|Asia/Tokyo|fukushima|japan jp
Anapolis|Goiás, Brazil|-16.32|-48.96|America/Sao_Paulo|anapolis|goias brazil br
Zhytomyr|Ukraine|50.246|28.662|Europe/Kyiv|zhytomyr|ukraine ua
Kherson|Crimea, Ukraine|46.633|32.601|Europe/Kyiv|kherson|crimea ukraine ua
Kaolack|Senegal|14.15|-16.1|Africa/Dakar|kaolack|senegal sn
Shahrisabz|Kashkadarya, Uzbekistan|39.062|66.831|Asia/Samarkand|shahrisabz|kashkadarya uzbekistan uz
Hulan Ergi|Heilongjiang, China|47.21|123.61|Asia/Shanghai|hulan ergi|heilongjiang china cn
Aswan|Egypt|24.088|32.899|Africa/Cairo|aswan|egypt eg
Alor Setar|Kedah, Malaysia|6.113|100.373|Asia/Kuala_Lumpur|alor setar|kedah malaysia my
Sukabumi|Jawa Barat, Indonesia|-6.91|106.9|Asia/Jakarta|sukabumi|jawa barat indonesia id
Batman|Turkey|37.89|41.14|Europe/Istanbul|batman|turkey tr
Madison|Wisconsin, United States of America|43.073|-89.401|America/Chicago|madison|wisconsin united states of america us wi usa
Dayr az Zawr|Dayr Az Zawr, Syria|35.33|40.13|Asia/Damascus|dayr az zawr|syria sy
Pematangsiantar|Sumatera Utara, Indonesia|2.961|99.061|Asia/Jakarta|pematangsiantar|sumatera utara indonesia id
Merida|Mérida, Venezuela|8.4|-71.13|America/Caracas|merida|venezuela ve
Chemnitz|Sachsen, Germany|50.83|12.92|Europe/Berlin|chemnitz|sachsen germany de
Setif|Sétif, Algeria|36.18|5.4|Africa/Algiers|setif|algeria dz
Bejaia|Béjaïa, Algeria|36.76|5.07|Africa/Algiers|bejaia|algeria dz
Kosti|White Nile, Sudan|13.17|32.66|Africa/Khartoum|kosti|white nile sudan sd
Aizawl|Mizoram, India|23.71|92.72|Asia/Kolkata|aizawl|mizoram india in
Aurora|Illinois, United States of America|41.765|-88.3|America/Chicago|aurora|illinois united states of america us il usa
Monteria|Córdoba, Colombia|8.758|-75.89|America/Bogota|monteria|cordoba colombia co
Grenoble|Rhône-Alpes, France|45.18|5.72|Europe/Paris|grenoble|rhone alpes france fr
Ciudad Obregon|Sonora, Mexico|27.467|-109.925|America/Hermosillo|ciudad obregon|sonora mexico mx
Charleroi|Belgium|50.42|4.45|Europe/Brussels|charleroi|belgium be
Spokane|Washington, United States of America|47.67|-117.42|America/Los_Angeles|spokane|washington united states of america us wa usa
Ciudad Victoria|Tamaulipas, Mexico|23.72|-99.13|America/Monterrey|ciudad victoria|tamaulipas mexico mx
Vitoria da Conquista|Bahia, Brazil|-14.85|-40.84|America/Bahia|vitoria da conquista|bahia brazil br
Sumqayt|Sumqayit, Azerbaijan|40.58|49.63|Asia/Baku|sumqayt|sumqayit azerbaijan az
Ratlam|Madhya Pradesh, India|23.35|75.03|Asia/Kolkata|ratlam|madhya pradesh india in
Nakhon Ratchasima|Thailand|15|102.1|Asia/Bangkok|nakhon ratchasima|thailand th
Murmansk|Russia|68.97|33.1|Europe/Moscow|murmansk|russia ru
Elazig|Turkey|38.68|39.23|Europe/Istanbul|elazig|turkey tr
Ponta Grossa|Paraná, Brazil|-25.09|-50.16|America/Sao_Paulo|ponta grossa|parana brazil br
Qoqon|Ferghana, Uzbekistan|40.54|70.94|Asia/Tashkent|qoqon|ferghana uzbekistan uz
Tasikmalaya|Jawa Barat, Indonesia|-7.325|108.215|Asia/Jakarta|tasikmalaya|jawa barat indonesia id
Bijapur|Karnataka, India|16.835|75.71|Asia/Kolkata|bijapur|karnataka india in
Venice|Veneto, Italy|45.439|12.335|Europe/Rome|venice|veneto italy it
Kupang|Nusa Tenggara Timur, Indonesia|-10.179|123.583|Asia/Makassar|kupang|nusa tenggara timur indonesia id
Hangu|Tianjin, China|39.232|117.777|Asia/Shanghai|hangu|tianjin china cn
Talcahuano|Bío-Bío, Chile|-36.717|-73.117|America/Santiago|talcahuano|bio chile cl
San Sebastián|País Vasco, Spain|43.32|-1.98|Europe/Madrid|san sebastian|pais vasco spain es
Victoria|British Columbia, Canada|48.433|-123.35|America/Vancouver|victoria|british columbia canada ca
Jining|Nei Mongol, China|41.03|113.08|Asia/Shanghai|jining|nei mongol china cn
Metairie|Louisiana, United States of America|29.984|-90.153|America/Chicago|metairie|louisiana united states of america us la usa
Modesto|California, United States of America|37.655|-120.99|America/Los_Angeles|modesto|california united states of america us ca usa
Batna|Algeria|35.57|6.17|Africa/Algiers|batna|algeria dz
Heyuan|Guangdong, China|23.73|114.68|Asia/Shanghai|heyuan|guangdong china cn
Tirupati|Andhra Pradesh, India|13.65|79.42|Asia/Kolkata|tirupati|andhra pradesh india in
Qena|Qina, Egypt|26.15|32.72|Africa/Cairo|qena|qina egypt eg
Port Moresby|Central, Papua New Guinea|-9.465|147.193|Pacific/Port_Moresby|port moresby|central papua new guinea pg
Chernivtsi|Ukraine|48.305|25.922|Europe/Kyiv|chernivtsi|ukraine ua
Porto-Novo|Ouémé, Benin|6.483|2.617|Africa/Porto-Novo|porto novo|oueme benin bj
Brest|Belarus|52.1|23.7|Europe/Minsk|brest|belarus by
Metz|Lorraine, France|49.12|6.18|Europe/Paris|metz|lorraine france fr
Olongapo|Zambales, Philippines|14.83|120.283|Asia/Manila|olongapo|zambales philippines ph
Cherepovets|Vologda, Russia|59.14|37.91|Europe/Moscow|cherepovets|vologda russia ru
Windhoek|Khomas, Namibia|-22.57|17.084|Africa/Windhoek|windhoek|khomas namibia na
Malmö|Skåne, Sweden|55.583|13.033|Europe/Stockholm|malmo|skane sweden se
Reno|Nevada, United States of America|39.53|-119.82|America/Los_Angeles|reno|nevada united states of america us nv usa
Linz|Oberösterreich, Austria|48.319|14.289|Europe/Vienna|linz|oberosterreich austria at
Windsor|Ontario, Canada|42.333|-83.033|America/Detroit|windsor|ontario canada ca
Pakalongan|Jawa Tengah, Indonesia|-6.88|109.67|Asia/Jakarta|pakalongan|jawa tengah indonesia id
Fort Wayne|Indiana, United States of America|41.08|-85.13|America/Indiana/Indianapolis|ft wayne|indiana united states of america us in usa
Umuahia|Abia, Nigeria|5.532|7.486|Africa/Lagos|umuahia|abia nigeria ng
Komsomolsk na Amure|Khabarovsk, Russia|50.555|137.02|Asia/Vladivostok|komsomolsk na amure|khabarovsk russia ru
Bago|Myanmar|17.32|96.515|Asia/Rangoon|bago|myanmar mm
Hamadan|Iran|34.796|48.515|Asia/Tehran|hamadan|iran ir
Mokpo|Gwangju, South Korea|34.807|126.396|Asia/Seoul|mokpo|gwangju south korea kr
Sari|Mazandaran, Iran|36.55|53.1|Asia/Tehran|sari|mazandaran iran ir
Yamagata|Japan|38.27|140.32|Asia/Tokyo|yamagata|japan jp
Toulon|Provence-Alpes-Côte-d'Azur, France|43.134|5.919|Europe/Paris|toulon|provence alpes cote dazur france fr
Ica|Peru|-14.068|-75.725|America/Lima|ica|peru pe
Gorgan|Golestan, Iran|36.83|54.48|Asia/Tehran|gorgan|golestan iran ir
Mbeya|Tanzania|-8.89|33.43|Africa/Dar_es_Salaam|mbeya|tanzania tz
Iksan|Jeollabuk-do, South Korea|35.941|126.945|Asia/Seoul|iksan|jeollabuk do south korea kr
Barinas|Venezuela|8.6|-70.25|America/Caracas|barinas|venezuela ve
Tacna|Peru|-18|-70.25|America/Lima|tacna|peru pe
Birjand|South Khorasan, Iran|32.88|59.22|Asia/Tehran|birjand|south khorasan iran ir
Maroua|Extrême-Nord, Cameroon|10.596|14.325|Africa/Douala|maroua|extreme nord cameroon cm
Aktobe|Aqtöbe, Kazakhstan|50.28|57.17|Asia/Aqtobe|aktobe|aqtobe kazakhstan kz
Gombe|Nigeria|10.29|11.17|Africa/Lagos|gombe|nigeria ng
Adapazari|Sakarya, Turkey|40.8|30.415|Europe/Istanbul|adapazari|sakarya turkey tr
Coatzacoalcos|Veracruz, Mexico|18.12|-94.42|America/Mexico_City|coatzacoalcos|veracruz mexico mx
Popayan|Cauca, Colombia|2.42|-76.61|America/Bogota|popayan|cauca colombia co
San Salvador de Jujuy|Jujuy, Argentina|-24.183|-65.3|America/Argentina/Jujuy|san salvador de jujuy|argentina ar
Nonthaburi|Thailand|13.834|100.483|Asia/Bangkok|nonthaburi|thailand th
Karimnagar|Andhra Pradesh, India|18.46|79.11|Asia/Kolkata|karimnagar|andhra pradesh india in
Reading|Oxfordshire, United Kingdom|51.47|-0.98|Europe/London|reading|oxfordshire united kingdom gb uk england scotland wales britain
Rio Branco|Acre, Brazil|-9.967|-67.8|America/Rio_Branco|rio branco|acre brazil br
Etawah|Uttar Pradesh, India|26.785|79.015|Asia/Kolkata|etawah|uttar pradesh india in
Columbia|South Carolina, United States of America|34.04|-80.9|America/New_York|columbia|south carolina united states of america us sc usa
Durham|North Carolina, United States of America|36|-78.92|America/New_York|durham|north carolina united states of america us nc usa
Kostroma|Russia|57.77|40.94|Europe/Moscow|kostroma|russia ru
Hampton|Virginia, United States of America|37.03|-76.35|America/New_York|hampton|virginia united states of america us va usa
Ondo|Nigeria|7.09|4.84|Africa/Lagos|ondo|nigeria ng
Damaturu|Yobe, Nigeria|11.749|11.966|Africa/Lagos|damaturu|yobe nigeria ng
Nuevo Laredo|Tamaulipas, Mexico|27.5|-99.55|America/Matamoros|nuevo laredo|tamaulipas mexico mx
Taganrog|Rostov, Russia|47.23|38.92|Europe/Moscow|taganrog|rostov russia ru
Gorontalo|Indonesia|0.55|123.07|Asia/Makassar|gorontalo|indonesia id
Hat Yai|Songkhla, Thailand|6.996|100.471|Asia/Bangkok|hat yai|songkhla thailand th
Kanggye|Chagang-do, North Korea|40.973|126.603|Asia/Pyongyang|kanggye|chagang do north korea kp
Chuxiong|Yunnan, China|25.036|101.546|Asia/Shanghai|chuxiong|yunnan china cn
Cirebon|Jawa Barat, Indonesia|-6.733|108.567|Asia/Jakarta|cirebon|jawa barat indonesia id
Charleston|South Carolina, United States of America|32.792|-79.992|America/New_York|charleston|south carolina united states of america us sc usa
Long Xuyen|An Giang, Vietnam|10.38|105.42|Asia/Ho_Chi_Minh|long xuyen|an giang vietnam vn
Sanya|Hainan, China|18.259|109.504|Asia/Shanghai|sanya|hainan china cn
Münster|Nordrhein-Westfalen, Germany|51.97|7.62|Europe/Berlin|munster|nordrhein westfalen germany de
Xichang|Sichuan, China|27.88|102.3|Asia/Shanghai|xichang|sichuan china cn
Rivne|Ukraine|50.617|26.253|Europe/Kyiv|rivne|ukraine ua
Tongchuan|Shaanxi, China|35.08|109.03|Asia/Shanghai|tongchuan|shaanxi china cn
Rach Gia|Kiên Giang, Vietnam|10.015|105.091|Asia/Ho_Chi_Minh|rach gia|kien giang vietnam vn
Bidar|Karnataka, India|17.923|77.518|Asia/Kolkata|bidar|karnataka india in
Anchorage|Alaska, United States of America|61.22|-149.9|America/Anchorage|anchorage|alaska united states of america us ak usa
Temuco|La Araucanía, Chile|-38.73|-72.58|America/Santiago|temuco|la araucania chile cl
Borujerd|Lorestan, Iran|33.92|48.8|Asia/Tehran|borujerd|lorestan iran ir
Encarnacion|Itapúa, Paraguay|-27.347|-55.874|America/Asuncion|encarnacion|itapua paraguay py
Vologda|Russia|59.21|39.92|Europe/Moscow|vologda|russia ru
Kiel|Schleswig-Holstein, Germany|54.33|10.13|Europe/Berlin|kiel|schleswig holstein germany de
Chenzhou|Hunan, China|25.8|113.03|Asia/Shanghai|chenzhou|hunan china cn
Uruapan|Michoacán, Mexico|19.42|-102.07|America/Mexico_City|uruapan|michoacan mexico mx
Suihua|Heilongjiang, China|46.63|126.98|Asia/Shanghai|suihua|heilongjiang china cn
Sonipat|Haryana, India|29|77.02|Asia/Kolkata|sonipat|haryana india in
Dire Dawa|Ethiopia|9.59|41.86|Africa/Addis_Ababa|dire dawa|ethiopia et
Yuxi|Yunnan, China|24.38|102.57|Asia/Shanghai|yuxi|yunnan china cn
Podolsk|Moskovsskaya, Russia|55.38|37.53|Europe/Moscow|podolsk|moskovsskaya russia ru
Corpus Christi|Texas, United States of America|27.743|-97.402|America/Chicago|corpus christi|texas united states of america us tx usa
Cranbourne|Victoria, Australia|-38.1|145.283|Australia/Melbourne|cranbourne|victoria australia au
Balikesir|Turkey|39.65|27.89|Europe/Istanbul|balikesir|turkey tr
Georgetown|East Berbice-Corentyne, Guyana|6.802|-58.167|America/Guyana|georgetown|east berbice corentyne guyana gy
Kashan|Esfahan, Iran|33.98|51.58|Asia/Tehran|kashan|esfahan iran ir
Hafar al Batin|Ash Sharqiyah, Saudi Arabia|28.434|45.96|Asia/Riyadh|hafar al batin|ash sharqiyah saudi arabia sa
Minna|Niger, Nigeria|9.62|6.55|Africa/Lagos|minna|niger nigeria ng
Haarlem|Noord-Holland, Netherlands|52.38|4.63|Europe/Amsterdam|haarlem|noord holland netherlands nl
Phan Thiet|Bình Thuận, Vietnam|10.934|108.1|Asia/Ho_Chi_Minh|phan thiet|binh thuan vietnam vn
Miami Beach|Florida, United States of America|25.81|-80.132|America/New_York|miami beach|florida united states of america us fl usa
Buon Me Thuot|Dak Lak, Vietnam|12.667|108.05|Asia/Ho_Chi_Minh|buon me thuot|dak lak vietnam vn
Petrozavodsk|Karelia, Russia|61.85|34.28|Europe/Moscow|petrozavodsk|karelia russia ru
Fuyu|Jilin, China|45.18|124.82|Asia/Shanghai|fuyu|jilin china cn
Kohat|N.W.F.P., Pakistan|33.603|71.433|Asia/Karachi|kohat|n w f p pakistan pk
Mbale|Bungokho, Uganda|1.09|34.17|Africa/Kampala|mbale|bungokho uganda ug
Buenaventura|Valle del Cauca, Colombia|3.872|-77.05|America/Bogota|buenaventura|valle del cauca colombia co
Sivas|Turkey|39.745|37.035|Europe/Istanbul|sivas|turkey tr
Sousse|Tunisia|35.83|10.625|Africa/Tunis|sousse|tunisia tn
Varna|Bulgaria|43.216|27.895|Europe/Sofia|varna|bulgaria bg
Makurdi|Benue, Nigeria|7.73|8.53|Africa/Lagos|makurdi|benue nigeria ng
Guantanamo|Guantánamo, Cuba|20.145|-75.206|America/Havana|guantanamo|cuba cu
Lexington|Kentucky, United States of America|38.05|-84.5|America/New_York|lexington|kentucky united states of america us ky usa
Columbia|Missouri, United States of America|38.952|-92.334|America/Chicago|columbia|missouri united states of america us mo usa
Hebi|Henan, China|35.95|114.22|Asia/Shanghai|hebi|henan china cn
Bauchi|Nigeria|10.31|9.84|Africa/Lagos|bauchi|nigeria ng
Thu Dau Mot|Bình Duong, Vietnam|10.969|106.653|Asia/Ho_Chi_Minh|thu dau mot|binh duong vietnam vn
Imphal|Manipur, India|24.8|93.95|Asia/Kolkata|imphal|manipur india in
Lincoln|Nebraska, United States of America|40.82|-96.68|America/Chicago|lincoln|nebraska united states of america us ne usa
Elgin|Illinois, United States of America|42.039|-88.29|America/Chicago|elgin|illinois united states of america us il usa
Jessore|Khulna, Bangladesh|23.17|89.2|Asia/Dhaka|jessore|khulna bangladesh bd
San Bernardo|Región Metropolitana de Santiago, Chile|-33.6|-70.7|America/Santiago|san bernardo|region metropolitana de santiago chile cl
Gunsan|Jeollabuk-do, South Korea|35.982|126.716|Asia/Seoul|gunsan|jeollabuk do south korea kr
Kirovohrad|Ukraine|48.504|32.26|Europe/Kyiv|kirovohrad|ukraine ua
McAllen|Texas, United States of America|26.203|-98.23|America/Chicago|mcallen|texas united states of america us tx usa
Nam Dinh|Nam Định, Vietnam|20.42|106.2|Asia/Ho_Chi_Minh|nam dinh|vietnam vn
Hapur|Uttar Pradesh, India|28.744|77.763|Asia/Kolkata|hapur|uttar pradesh india in
Graz|Steiermark, Austria|47.078|15.41|Europe/Vienna|graz|steiermark austria at
Morogoro|Tanzania|-6.82|37.66|Africa/Dar_es_Salaam|morogoro|tanzania tz
Prokopyevsk|Kemerovo, Russia|53.9|86.71|Asia/Novokuznetsk|prokopyevsk|kemerovo russia ru
Chimoio|Manica, Mozambique|-19.12|33.47|Africa/Maputo|chimoio|manica mozambique mz
Kassel|Hessen, Germany|51.3|9.5|Europe/Berlin|kassel|hessen germany de
Varzea Grande|Mato Grosso, Brazil|-15.65|-56.14|America/Cuiaba|varzea grande|mato grosso brazil br
Boise|Idaho, United States of America|43.609|-116.227|America/Boise|boise|idaho united states of america us id usa
Hosapete|Karnataka, India|15.28|76.375|Asia/Kolkata|hosapete|karnataka india in
Itajai|Santa Catarina, Brazil|-26.9|-48.68|America/Sao_Paulo|itajai|santa catarina brazil br
Fukui|Japan|36.07|136.22|Asia/Tokyo|fukui|japan jp
Linchuan|Jiangxi, China|27.97|116.36|Asia/Shanghai|linchuan|jiangxi china cn
Limeira|São Paulo, Brazil|-22.55|-47.4|America/Sao_Paulo|limeira|sao paulo brazil br
Wonju|Gangwon-do, South Korea|37.355|127.94|Asia/Seoul|wonju|gangwon do south korea kr
Raichur|Karnataka, India|16.21|77.355|Asia/Kolkata|raichur|karnataka india in
Ternopil|Ukraine|49.536|25.582|Europe/Kyiv|ternopil|ukraine ua
Braunschweig|Niedersachsen, Germany|52.25|10.5|Europe/Berlin|braunschweig|niedersachsen germany de
Maseru|Lesotho|-29.317|27.483|Africa/Maseru|maseru|lesotho ls
Sincelejo|Sucre, Colombia|9.29|-75.38|America/Bogota|sincelejo|sucre colombia co
Mirzapur|Uttar Pradesh, India|25.145|82.57|Asia/Kolkata|mirzapur|uttar pradesh india in
Plymouth|United Kingdom|50.385|-4.16|Europe/London|plymouth|united kingdom gb uk england scotland wales britain
Tehuacan|Puebla, Mexico|18.45|-97.38|America/Mexico_City|tehuacan|puebla mexico mx
Santa Maria|Rio Grande do Sul, Brazil|-29.683|-53.8|America/Sao_Paulo|santa maria|rio grande do sul brazil br
Udon Thani|Thailand|17.405|102.789|Asia/Bangkok|udon thani|thailand th
Paramaribo|Suriname|5.835|-55.167|America/Paramaribo|paramaribo|suriname sr
Ensenada|Baja California, Mexico|31.87|-116.62|America/Tijuana|ensenada|baja california mexico mx
Caruaru|Pernambuco, Brazil|-8.28|-35.98|America/Recife|caruaru|pernambuco brazil br
Orizaba|Veracruz, Mexico|18.85|-97.13|America/Mexico_City|orizaba|veracruz mexico mx
As Sib|Muscat, Oman|23.68|58.183|Asia/Muscat|as sib|muscat oman om
Manisa|Turkey|38.63|27.44|Europe/Istanbul|manisa|turkey tr
Winston-Salem|North Carolina, United States of America|36.105|-80.26|America/New_York|winston salem|north carolina united states of america us nc usa
Tegal|Jawa Tengah, Indonesia|-6.87|109.12|Asia/Jakarta|tegal|jawa tengah indonesia id
Sylhet|Bangladesh|24.904|91.874|Asia/Dhaka|sylhet|bangladesh bd
Soc Trang|Sóc Trang, Vietnam|9.604|105.98|Asia/Ho_Chi_Minh|soc trang|vietnam vn
Sambalpur|Orissa, India|21.47|83.97|Asia/Kolkata|sambalpur|orissa india in
Shimonoseki|Yamaguchi, Japan|33.965|130.945|Asia/Tokyo|shimonoseki|yamaguchi japan jp
Dera Ghazi Khan|Punjab, Pakistan|30.06|70.635|Asia/Karachi|dera ghazi khan|punjab pakistan pk
Sahiwal|Punjab, Pakistan|30.672|73.112|Asia/Karachi|sahiwal|punjab pakistan pk
Dzerzhinsk|Nizhegorod, Russia|56.25|43.46|Europe/Moscow|dzerzhinsk|nizhegorod russia ru
Freiburg|Baden-Württemberg, Germany|48|7.87|Europe/Berlin|freiburg|baden wurttemberg germany de
Sapele|Delta, Nigeria|5.89|5.68|Africa/Lagos|sapele|delta nigeria ng
Daloa|Haut-Sassandra, Ivory Coast|6.89|-6.45|Africa/Abidjan|daloa|haut sassandra ivory coast ci
Al Jubayl|Ash Sharqiyah, Saudi Arabia|27.005|49.646|Asia/Riyadh|al jubayl|ash sharqiyah saudi arabia sa
Kediri|Jawa Timur, Indonesia|-7.79|112|Asia/Jakarta|kediri|jawa timur indonesia id
Santa Clara|Villa Clara, Cuba|22.4|-79.967|America/Havana|santa clara|villa cuba cu
Ibb|Yemen|13.976|44.171|Asia/Aden|ibb|yemen ye
Uberaba|Minas Gerais, Brazil|-19.78|-47.95|America/Sao_Paulo|uberaba|minas gerais brazil br
Tacloban|Leyte, Philippines|11.25|125|Asia/Manila|tacloban|leyte philippines ph
Santa Ana|El Beni, Bolivia|-13.76|-65.58|America/La_Paz|santa ana|el beni bolivia bo
Juliaca|Callao, Peru|-15.5|-70.14|America/Lima|juliaca|callao peru pe
Yanbu al Bahr|Al Madinah, Saudi Arabia|24.094|38.049|Asia/Riyadh|yanbu al bahr|madinah saudi arabia sa
Pamplona|Comunidad Foral de Navarra, Spain|42.82|-1.65|Europe/Madrid|pamplona|comunidad foral de navarra spain es
Al-Qatif|Ash Sharqiyah, Saudi Arabia|26.52|50.012|Asia/Riyadh|al qatif|ash sharqiyah saudi arabia sa
Yumen|Gansu, China|39.83|97.73|Asia/Shanghai|yumen|gansu china cn
Swansea|United Kingdom|51.63|-3.95|Europe/London|swansea|united kingdom gb uk england scotland wales britain
Århus|Midtjylland, Denmark|56.157|10.211|Europe/Copenhagen|arhus|aarhus midtjylland denmark dk
Worcester|Massachusetts, United States of America|42.27|-71.8|America/New_York|worcester|massachusetts united states of america us ma usa
Saidpur|Rajshahi, Bangladesh|25.8|89|Asia/Dhaka|saidpur|rajshahi bangladesh bd
Los Mochis|Sinaloa, Mexico|25.79|-109|America/Mazatlan|los mochis|sinaloa mexico mx
Angarsk|Irkutsk, Russia|52.56|103.92|Asia/Irkutsk|angarsk|irkutsk russia ru
Turkmenabat|Chardzhou, Turkmenistan|39.11|63.58|Asia/Ashgabat|turkmenabat|chardzhou turkmenistan tm
Provo|Utah, United States of America|40.249|-111.638|America/Denver|provo|utah united states of america us ut usa
Tampere|Pirkanmaa, Finland|61.5|23.75|Europe/Helsinki|tampere|pirkanmaa finland fi
Ploiesti|Prahova, Romania|44.947|26.036|Europe/Bucharest|ploiesti|prahova romania ro
Khammam|Andhra Pradesh, India|17.28|80.16|Asia/Kolkata|khammam|andhra pradesh india in
Syktyvkar|Komi, Russia|61.66|50.82|Europe/Moscow|syktyvkar|komi russia ru
Nis|Nišavski, Serbia|43.33|21.9|Europe/Belgrade|nis|nisavski serbia rs
Novorossiysk|Krasnodar, Russia|44.73|37.77|Europe/Moscow|novorossiysk|krasnodar russia ru
Noginsk|Evenk, Russia|64.483|91.233|Asia/Krasnoyarsk|noginsk|evenk russia ru
Mbandaka|Équateur, Congo (Kinshasa)|0.04|18.26|Africa/Kinshasa|mbandaka|equateur congo kinshasa cd
Hualien|Taiwan|23.984|121.6|Asia/Taipei|hualien|taiwan tw
Nawabshah|Sind, Pakistan|26.245|68.4|Asia/Karachi|nawabshah|sind pakistan pk
Cotabato|Shariff Kabunsuan, Philippines|7.217|124.248|Asia/Manila|cotabato|shariff kabunsuan philippines ph
Bharatpur|Rajasthan, India|27.25|77.5|Asia/Kolkata|bharatpur|rajasthan india in
Cascavel|Paraná, Brazil|-24.96|-53.46|America/Sao_Paulo|cascavel|parana brazil br
Vung Tau|Bà Rịa–Vũng Tàu, Vietnam|10.355|107.085|Asia/Ho_Chi_Minh|vung tau|ba ria vietnam vn
Iskenderun|Hatay, Turkey|36.58|36.17|Europe/Istanbul|iskenderun|hatay turkey tr
Itu|São Paulo, Brazil|-23.26|-47.3|America/Sao_Paulo|itu|sao paulo brazil br
Er Rachidia|Meknès - Tafilalet, Morocco|31.94|-4.45|Africa/Casablanca|er rachidia|meknes tafilalet morocco ma
Nukus|Karakalpakstan, Uzbekistan|42.47|59.615|Asia/Samarkand|nukus|karakalpakstan uzbekistan uz
Cagliari|Sardegna, Italy|39.222|9.104|Europe/Rome|cagliari|sardegna italy it
Petrolina|Pernambuco, Brazil|-9.38|-40.51|America/Recife|petrolina|pernambuco brazil br
Ogden|Utah, United States of America|41.232|-111.968|America/Denver|ogden|utah united states of america us ut usa
Oruro|Bolivia|-17.98|-67.13|America/La_Paz|oruro|bolivia bo
Ambon|Maluku, Indonesia|-3.717|128.2|Asia/Jayapura|ambon|maluku indonesia id
Little Rock|Arkansas, United States of America|34.736|-92.331|America/Chicago|little rock|arkansas united states of america us ar usa
Hyeson|Ryanggang, North Korea|41.393|128.193|Asia/Pyongyang|hyeson|ryanggang north korea kp
Pondicherry|Puducherry, India|11.935|79.83|Asia/Kolkata|pondicherry|puducherry india in
Magdeburg|Sachsen-Anhalt, Germany|52.13|11.62|Europe/Berlin|magdeburg|sachsen anhalt germany de
Taiping|Perak, Malaysia|4.865|100.72|Asia/Kuala_Lumpur|taiping|perak malaysia my
Quillacollo|Cochabamba, Bolivia|-17.4|-66.28|America/La_Paz|quillacollo|cochabamba bolivia bo
Liaocheng|Shandong, China|36.43|115.97|Asia/Shanghai|liaocheng|shandong china cn
Parana|Entre Ríos, Argentina|-31.733|-60.533|America/Argentina/Cordoba|parana|entre rios argentina ar
Quzhou|Zhejiang, China|28.97|118.87|Asia/Shanghai|quzhou|zhejiang china cn
Baqubah|Diyala, Iraq|33.748|44.657|Asia/Baghdad|baqubah|diyala iraq iq
Lancaster|California, United States of America|34.698|-118.136|America/Los_Angeles|lancaster|california united states of america us ca usa
Trenton|New Jersey, United States of America|40.217|-74.743|America/New_York|trenton|new jersey united states of america us nj usa
Hachinohe|Aomori, Japan|40.51|141.54|Asia/Tokyo|hachinohe|aomori japan jp
Nyanza|Southern, Rwanda|-2.35|29.74|Africa/Kigali|nyanza|southern rwanda rw
Karnal|Haryana, India|29.68|76.97|Asia/Kolkata|karnal|haryana india in
Sasebo|Nagasaki, Japan|33.163|129.718|Asia/Tokyo|sasebo|nagasaki japan jp
San Pablo|Laguna, Philippines|14.07|121.323|Asia/Manila|san pablo|laguna philippines ph
Shreveport|Louisiana, United States of America|32.5|-93.77|America/Chicago|shreveport|louisiana united states of america us la usa
Messina|Sicily, Italy|38.2|15.55|Europe/Rome|messina|sicily italy it
Lubeck|Schleswig-Holstein, Germany|53.87|10.67|Europe/Berlin|lubeck|schleswig holstein germany de
Okara|Punjab, Pakistan|30.81|73.45|Asia/Karachi|okara|punjab pakistan pk
Narayanganj|Dhaka, Bangladesh|23.62|90.5|Asia/Dhaka|narayanganj|dhaka bangladesh bd
Oviedo|Principado de Asturias, Spain|43.35|-5.83|Europe/Madrid|oviedo|principado de asturias spain es
Oostanay|Qostanay, Kazakhstan|53.221|63.628|Asia/Qyzylorda|oostanay|qostanay kazakhstan kz
Haeju|Hwanghae-namdo, North Korea|38.039|125.714|Asia/Pyongyang|haeju|hwanghae namdo north korea kp
Sucre|Chuquisaca, Bolivia|-19.041|-65.26|America/La_Paz|sucre|chuquisaca bolivia bo
Iquique|Tarapacá, Chile|-20.25|-70.13|America/Santiago|iquique|tarapaca chile cl
Rancagua|Libertador General Bernardo O'Higgins, Chile|-34.17|-70.74|America/Santiago|rancagua|libertador general bernardo ohiggins chile cl
Juazeiro do Norte|Ceará, Brazil|-7.21|-39.32|America/Fortaleza|juazeiro do norte|ceara brazil br
Ivano-Frankivsk|Ivano-Frankivs'k, Ukraine|48.935|24.709|Europe/Kyiv|ivano frankivsk|ukraine ua
Mobile|Alabama, United States of America|30.68|-88.05|America/Chicago|mobile|alabama united states of america us al usa
Gueckedou|Nzerekore, Guinea|8.554|-10.151|Africa/Conakry|gueckedou|nzerekore guinea gn
Banja Luka|Serbian Republic, Bosnia and Herzegovina|44.78|17.18|Europe/Sarajevo|banja luka|serbian republic bosnia and herzegovina ba
Chon Buri|Thailand|13.4|101|Asia/Bangkok|chon buri|thailand th
Neyshabur|Razavi Khorasan, Iran|36.22|58.82|Asia/Tehran|neyshabur|razavi khorasan iran ir
Groznyy|Chechnya, Russia|43.319|45.699|Europe/Moscow|groznyy|chechnya russia ru
Hailar|Nei Mongol, China|49.2|119.7|Asia/Shanghai|hailar|nei mongol china cn
Saint-Etienne|Rhône-Alpes, France|45.43|4.38|Europe/Paris|st etienne|rhone alpes france fr
El Fasher|Northern Darfur, Sudan|13.63|25.35|Africa/Khartoum|el fasher|northern darfur sudan sd
Yakutsk|Sakha (Yakutia), Russia|62.035|129.735|Asia/Yakutsk|yakutsk|sakha yakutia russia ru
Butembo|Nord-Kivu, Congo (Kinshasa)|0.13|29.28|Africa/Lubumbashi|butembo|nord kivu congo kinshasa cd
Novi Sad|Južno-Backi, Serbia|45.25|19.85|Europe/Belgrade|novi sad|juzno backi serbia rs
Al Khalil|Palestine|31.541|35.096|Asia/Hebron|al khalil|palestine ps
Cabanatuan|Nueva Ecija, Philippines|15.502|120.962|Asia/Manila|cabanatuan|nueva ecija philippines ph
Sterlitamak|Bashkortostan, Russia|53.63|55.96|Asia/Yekaterinburg|sterlitamak|bashkortostan russia ru
Myeik|Tanintharyi, Myanmar|12.454|98.611|Asia/Rangoon|myeik|tanintharyi myanmar mm
Miri|Sarawak, Malaysia|4.4|113.985|Asia/Kuching|miri|sarawak malaysia my
Thanjavur|Tamil Nadu, India|10.77|79.15|Asia/Kolkata|thanjavur|tamil nadu india in
Nagercoil|Tamil Nadu, India|8.18|77.43|Asia/Kolkata|nagercoil|tamil nadu india in
Hami|Xinjiang Uygur, China|42.827|93.515|Asia/Urumqi|hami|xinjiang uygur china cn
Velikiy Novgorod|Novgorod, Russia|58.5|31.33|Europe/Moscow|velikiy novgorod|russia ru
Wuhai|Nei Mongol, China|39.665|106.812|Asia/Shanghai|wuhai|nei mongol china cn
Bandar Seri Begawan|Brunei and Muara, Brunei|4.883|114.933|Asia/Brunei|bandar seri begawan|brunei and muara bn
Chuncheon|Gangwon-do, South Korea|37.875|127.734|Asia/Seoul|chuncheon|gangwon do south korea kr
Ambato|Napo, Ecuador|-1.27|-78.62|America/Guayaquil|ambato|napo ecuador ec
Uitenhage|Eastern Cape, South Africa|-33.76|25.39|Africa/Johannesburg|uitenhage|eastern cape south africa za
Matsumoto|Nagano, Japan|36.24|137.97|Asia/Tokyo|matsumoto|nagano japan jp
Debrecen|Hajdú-Bihar, Hungary|47.53|21.63|Europe/Budapest|debrecen|hajdu bihar hungary hu
Alajuela|Costa Rica|10.02|-84.23|America/Costa_Rica|alajuela|costa rica cr
Tanga|Tanzania|-5.07|39.09|Africa/Dar_es_Salaam|tanga|tanzania tz
Colombo|Sri Lanka|6.932|79.858|Asia/Colombo|colombo|sri lanka lk
Xinzhou|Shanxi, China|38.41|112.72|Asia/Shanghai|xinzhou|shanxi china cn
Mutare|Manicaland, Zimbabwe|-18.97|32.65|Africa/Harare|mutare|manicaland zimbabwe zw
Palm Springs|California, United States of America|33.777|-116.533|America/Los_Angeles|palm springs|california united states of america us ca usa
Pathein|Ayeyarwady, Myanmar|16.77|94.75|Asia/Rangoon|pathein|ayeyarwady myanmar mm
Monclova|Coahuila, Mexico|26.9|-101.42|America/Monterrey|monclova|coahuila mexico mx
Sabzewar|Razavi Khorasan, Iran|36.22|57.63|Asia/Tehran|sabzewar|razavi khorasan iran ir
Palmas|Tocantins, Brazil|-10.238|-48.288|America/Araguaina|palmas|tocantins brazil br
Pescara|Abruzzo, Italy|42.455|14.219|Europe/Rome|pescara|abruzzo italy it
Owerri|Imo, Nigeria|5.493|7.026|Africa/Lagos|owerri|imo nigeria ng
Luton|United Kingdom|51.88|-0.42|Europe/London|luton|united kingdom gb uk england scotland wales britain
Mubi|Adamawa, Nigeria|10.27|13.27|Africa/Lagos|mubi|adamawa nigeria ng
Petropavlovsk|North Kazakhstan, Kazakhstan|54.88|69.22|Asia/Almaty|petropavlovsk|north kazakhstan kz
Poza Rica de Hidalgo|Veracruz, Mexico|20.55|-97.47|America/Mexico_City|poza rica de hidalgo|veracruz mexico mx
Pathankot|Himachal Pradesh, India|32.27|75.72|Asia/Kolkata|pathankot|himachal pradesh india in
Le Havre|Haute-Normandie, France|49.505|0.105|Europe/Paris|le havre|haute normandie france fr
Dili|East Timor|-8.559|125.579|Asia/Dili|dili|east timor tl
Neuquen|Neuquén, Argentina|-38.95|-68.06|America/Argentina/Salta|neuquen|argentina ar
Itabuna|Bahia, Brazil|-14.79|-39.28|America/Bahia|itabuna|bahia brazil br
Jackson|Mississippi, United States of America|32.299|-90.185|America/Chicago|jackson|mississippi united states of america us ms usa
Trieste|Friuli-Venezia Giulia, Italy|45.65|13.8|Europe/Rome|trieste|friuli venezia giulia italy it
Braila|Romania|45.292|27.969|Europe/Bucharest|braila|romania ro
Qyzylorda|Kazakhstan|44.8|65.465|Asia/Qyzylorda|qyzylorda|kazakhstan kz
St. Charles|Missouri, United States of America|38.784|-90.506|America/Chicago|st charles|missouri united states of america us mo usa
Matadi|Bas-Congo, Congo (Kinshasa)|-5.817|13.45|Africa/Kinshasa|matadi|bas congo kinshasa cd
Babruysk|Mahilyow, Belarus|53.127|29.193|Europe/Minsk|babruysk|mahilyow belarus by
Sekondi|Western, Ghana|4.943|-1.704|Africa/Accra|sekondi|western ghana gh
Nicosia|Cyprus|35.167|33.367|Asia/Nicosia|nicosia|cyprus cy
Lubbock|Texas, United States of America|33.58|-101.88|America/Chicago|lubbock|texas united states of america us tx usa
Evanston|Illinois, United States of America|42.048|-87.7|America/Chicago|evanston|illinois united states of america us il usa
Nacala|Nampula, Mozambique|-14.519|40.715|Africa/Maputo|nacala|nampula mozambique mz
Kielce|Swietokrzyskie, Poland|50.89|20.66|Europe/Warsaw|kielce|swietokrzyskie poland pl
Lutsk|Volyn, Ukraine|50.747|25.333|Europe/Kyiv|lutsk|volyn ukraine ua
Beni|Nord-Kivu, Congo (Kinshasa)|0.49|29.45|Africa/Lubumbashi|beni|nord kivu congo kinshasa cd
Springs|Gauteng, South Africa|-26.27|28.43|Africa/Johannesburg|springs|gauteng south africa za
San Pedro de Macoris|San Pedro de Macorís, Dominican Republic|18.45|-69.3|America/Santo_Domingo|san pedro de macoris|dominican republic do
Al Fallujah|Al-Anbar, Iraq|33.348|43.777|Asia/Baghdad|al fallujah|anbar iraq iq
Zinder|Niger|13.8|8.983|Africa/Niamey|zinder|niger ne
Kondoz|Kunduz, Afghanistan|36.728|68.873|Asia/Kabul|kondoz|kunduz afghanistan af
Amol|Mazandaran, Iran|36.471|52.363|Asia/Tehran|amol|mazandaran iran ir
Nizhnekamsk|Tatarstan, Russia|55.64|51.82|Europe/Moscow|nizhnekamsk|tatarstan russia ru
Kosice|Košický, Slovakia|48.73|21.25|Europe/Bratislava|kosice|kosicky slovakia sk
Oradea|Bihor, Romania|47.05|21.92|Europe/Bucharest|oradea|bihor romania ro
Miskolc|Borsod-Abaúj-Zemplén, Hungary|48.1|20.78|Europe/Budapest|miskolc|borsod abauj zemplen hungary hu
Thai Binh|Thái Bình, Vietnam|20.45|106.333|Asia/Ho_Chi_Minh|thai binh|vietnam vn
Koblenz|Rheinland-Pfalz, Germany|50.35|7.6|Europe/Berlin|koblenz|rheinland pfalz germany de
Mandya|Karnataka, India|12.57|76.92|Asia/Kolkata|mandya|karnataka india in
Laiyang|Shandong, China|36.968|120.708|Asia/Shanghai|laiyang|shandong china cn
Biysk|Altay, Russia|52.534|85.18|Asia/Barnaul|biysk|altay russia ru
Tapachula|Chiapas, Mexico|14.9|-92.27|America/Mexico_City|tapachula|chiapas mexico mx
Santarem|Pará, Brazil|-2.433|-54.7|America/Santarem|santarem|para brazil br
Kremenchuk|Poltava, Ukraine|49.084|33.43|Europe/Kyiv|kremenchuk|poltava ukraine ua
Lancaster|Pennsylvania, United States of America|40.038|-76.306|America/New_York|lancaster|pennsylvania united states of america us pa usa
Pali|Rajasthan, India|25.79|73.33|Asia/Kolkata|pali|rajasthan india in
Iwo|Osun, Nigeria|7.63|4.18|Africa/Lagos|iwo|osun nigeria ng
Kirikkale|Kinkkale, Turkey|39.85|33.53|Europe/Istanbul|kirikkale|kinkkale turkey tr
Toamasina|Madagascar|-18.182|49.405|Indian/Antananarivo|toamasina|madagascar mg
Cap-Haitien|Nord, Haiti|19.759|-72.213|America/Port-au-Prince|cap haitien|nord haiti ht
Blackpool|Lancashire, United Kingdom|53.83|-3.05|Europe/London|blackpool|lancashire united kingdom gb uk england scotland wales britain
Abha|’Asir, Saudi Arabia|18.23|42.5|Asia/Riyadh|abha|asir saudi arabia sa
Ksar El Kebir|Tanger - Tétouan, Morocco|35.02|-5.91|Africa/Casablanca|ksar el kebir|tanger tetouan morocco ma
Blagoveshchensk|Amur, Russia|50.267|127.533|Asia/Yakutsk|blagoveshchensk|amur russia ru
Chattanooga|Tennessee, United States of America|35.07|-85.25|America/New_York|chattanooga|tennessee united states of america us tn usa
Flint|Michigan, United States of America|43.013|-83.688|America/Detroit|flint|michigan united states of america us mi usa
Shakhty|Rostov, Russia|47.72|40.27|Europe/Moscow|shakhty|rostov russia ru
Cadiz|Negros Occidental, Philippines|10.959|123.309|Asia/Manila|cadiz|negros occidental philippines ph
Machala|El Oro, Ecuador|-3.26|-79.96|America/Guayaquil|machala|el oro ecuador ec
Santa Ana|El Salvador|13.995|-89.56|America/El_Salvador|santa ana|el salvador sv
Oral|West Kazakhstan, Kazakhstan|51.271|51.335|Asia/Oral|oral|west kazakhstan kz
Ijebu Ode|Ogun, Nigeria|6.82|3.92|Africa/Lagos|ijebu ode|ogun nigeria ng
Rockford|Illinois, United States of America|42.27|-89.07|America/Chicago|rockford|illinois united states of america us il usa
Rennes|Bretagne, France|48.1|-1.67|Europe/Paris|rennes|bretagne france fr
Monywa|Sagaing, Myanmar|22.105|95.15|Asia/Rangoon|monywa|sagaing myanmar mm
Campeche|Mexico|19.83|-90.5|America/Merida|campeche|mexico mx
Rybinsk|Yaroslavl', Russia|58.05|38.82|Europe/Moscow|rybinsk|yaroslavl russia ru
Ulanhot|Nei Mongol, China|46.08|122.08|Asia/Shanghai|ulanhot|nei mongol china cn
San-Pedro|Bas-Sassandra, Ivory Coast|4.77|-6.64|Africa/Abidjan|san pedro|bas sassandra ivory coast ci
Imperatriz|Maranhão, Brazil|-5.52|-47.49|America/Fortaleza|imperatriz|maranhao brazil br
Agartala|Tripura, India|23.835|91.28|Asia/Kolkata|agartala|tripura india in
Greenville|South Carolina, United States of America|34.853|-82.394|America/New_York|greenville|south carolina united states of america us sc usa
Timon|Maranhão, Brazil|-5.115|-42.845|America/Fortaleza|timon|maranhao brazil br
La Romana|Dominican Republic|18.417|-68.967|America/Santo_Domingo|la romana|dominican republic do
Linhai|Zhejiang, China|28.85|121.12|Asia/Shanghai|linhai|zhejiang china cn
Acarigua|Portuguesa, Venezuela|9.58|-69.2|America/Caracas|acarigua|portuguesa venezuela ve
Boa Vista|Roraima, Brazil|2.816|-60.666|America/Boa_Vista|boa vista|roraima brazil br
Mossoro|Rio Grande do Norte, Brazil|-5.19|-37.34|America/Fortaleza|mossoro|rio grande do norte brazil br
Formosa|Argentina|-26.173|-58.183|America/Argentina/Cordoba|formosa|argentina ar
Barisal|Bangladesh|22.7|90.375|Asia/Dhaka|barisal|bangladesh bd
Columbus|Georgia, United States of America|32.47|-84.98|America/New_York|columbus|georgia united states of america us ga usa
Biskra|Algeria|34.86|5.73|Africa/Algiers|biskra|algeria dz
Rzeszow|Subcarpathian, Poland|50.07|22|Europe/Warsaw|rzeszow|subcarpathian poland pl
Chiniot|Punjab, Pakistan|31.72|72.98|Asia/Karachi|chiniot|punjab pakistan pk
Pingzhen|Taoyuan, Taiwan|24.944|121.216|Asia/Taipei|pingzhen|taoyuan taiwan tw
Lashkar Gah|Hilmand, Afghanistan|31.583|64.36|Asia/Kabul|lashkar gah|hilmand afghanistan af
Wollongong|New South Wales, Australia|-34.415|150.89|Australia/Sydney|wollongong|new south wales australia au
Governador Valadares|Minas Gerais, Brazil|-18.87|-41.97|America/Sao_Paulo|governador valadares|minas gerais brazil br
Gedaref|Gedarif, Sudan|14.04|35.38|Africa/Khartoum|gedaref|gedarif sudan sd
Tshikapa|Kasaï-Occidental, Congo (Kinshasa)|-6.41|20.77|Africa/Lubumbashi|tshikapa|kasai occidental congo kinshasa cd
Sibu|Sarawak, Malaysia|2.303|111.843|Asia/Kuching|sibu|sarawak malaysia my
Puri|Orissa, India|19.82|85.9|Asia/Kolkata|puri|orissa india in
Owo|Ondo, Nigeria|7.2|5.59|Africa/Lagos|owo|ondo nigeria ng
Dindigul|Tamil Nadu, India|10.38|78|Asia/Kolkata|dindigul|tamil nadu india in
Haldia|West Bengal, India|22.026|88.058|Asia/Kolkata|haldia|west bengal india in
Rostock|Mecklenburg-Vorpommern, Germany|54.07|12.15|Europe/Berlin|rostock|mecklenburg vorpommern germany de
Yamoussoukro|Lacs, Ivory Coast|6.818|-5.276|Africa/Abidjan|yamoussoukro|lacs ivory coast ci
Bergen|Hordaland, Norway|60.391|5.325|Europe/Oslo|bergen|hordaland norway no
Bojnurd|North Khorasan, Iran|37.47|57.32|Asia/Tehran|bojnurd|north khorasan iran ir
Sidi bel Abbes|Sidi Bel Abbès, Algeria|35.19|-0.64|Africa/Algiers|sidi bel abbes|algeria dz
Starsy Oskol|Belgorod, Russia|51.3|37.84|Europe/Moscow|starsy oskol|belgorod russia ru
Pokhara|Gorkha, Nepal|28.264|83.972|Asia/Kathmandu|pokhara|gorkha nepal np
Meymaneh|Faryab, Afghanistan|35.93|64.77|Asia/Kabul|meymaneh|faryab afghanistan af
Presidente Prudente|São Paulo, Brazil|-22.12|-51.39|America/Sao_Paulo|presidente prudente|sao paulo brazil br
Dodoma|Tanzania|-6.183|35.75|Africa/Dar_es_Salaam|dodoma|tanzania tz
Khon Kaen|Thailand|16.42|102.83|Asia/Bangkok|khon kaen|thailand th
Kindu|Maniema, Congo (Kinshasa)|-2.964|25.91|Africa/Lubumbashi|kindu|maniema congo kinshasa cd
Vitoria|País Vasco, Spain|42.85|-2.67|Europe/Madrid|vitoria|pais vasco spain es
Groningen|Netherlands|53.22|6.58|Europe/Amsterdam|groningen|netherlands nl
Osnabrück|Niedersachsen, Germany|52.28|8.05|Europe/Berlin|osnabruck|niedersachsen germany de
Lansing|Michigan, United States of America|42.734|-84.547|America/Detroit|lansing|michigan united states of america us mi usa
Bulandshahr|Uttar Pradesh, India|28.41|77.848|Asia/Kolkata|bulandshahr|uttar pradesh india in
Bern|Switzerland|46.917|7.467|Europe/Zurich|bern|switzerland ch
Purnia|Bihar, India|25.785|87.48|Asia/Kolkata|purnia|bihar india in
Saint-Louis|Trarza, Mauritania|16.02|-16.51|Africa/Dakar|st louis|trarza mauritania mr
Ubon Ratchathani|Thailand|15.25|104.83|Asia/Bangkok|ubon ratchathani|thailand th
Zicheng|Hubei, China|30.3|111.5|Asia/Shanghai|zicheng|hubei china cn
Maradi|Niger|13.492|7.096|Africa/Niamey|maradi|niger ne
Thanh Hoa|Thanh Hóa, Vietnam|19.82|105.8|Asia/Ho_Chi_Minh|thanh hoa|vietnam vn
Gurugram|Haryana, India|28.45|77.02|Asia/Kolkata|gurugram|haryana india in
Burhanpur|Madhya Pradesh, India|21.3|76.13|Asia/Kolkata|burhanpur|madhya pradesh india in
Kure|Hiroshima, Japan|34.251|132.566|Asia/Tokyo|kure|hiroshima japan jp
Beer Sheva|HaDarom, Israel|31.25|34.83|Asia/Jerusalem|beer sheva|hadarom israel il
Santander|Cantabria, Spain|43.38|-3.8|Europe/Madrid|santander|cantabria spain es
Gandhinagar|Dadra and Nagar Haveli, India|23.3|72.64|Asia/Kolkata|gandhinagar|dadra and nagar haveli india in
Jinja|Uganda|0.44|33.2|Africa/Kampala|jinja|uganda ug
Split|Splitsko-Dalmatinska, Croatia|43.52|16.47|Europe/Zagreb|split|splitsko dalmatinska croatia hr
Adiyaman|Turkey|37.77|38.28|Europe/Istanbul|adiyaman|turkey tr
Eugene|Oregon, United States of America|44.05|-123.1|America/Los_Angeles|eugene|oregon united states of america us or usa
Sete Lagoas|Minas Gerais, Brazil|-19.45|-44.25|America/Sao_Paulo|sete lagoas|minas gerais brazil br
Youngstown|Ohio, United States of America|41.1|-80.65|America/New_York|youngstown|ohio united states of america us oh usa
Montgomery|Alabama, United States of America|32.362|-86.279|America/Chicago|montgomery|alabama united states of america us al usa
Nassau|The Bahamas|25.083|-77.35|America/Nassau|nassau|the bahamas bs
Al Jahra|Al Jahrah, Kuwait|29.337|47.658|Asia/Kuwait|al jahra|jahrah kuwait kw
Al Mukalla|Hadramawt, Yemen|14.541|49.126|Asia/Aden|al mukalla|hadramawt yemen ye
Saskatoon|Saskatchewan, Canada|52.17|-106.67|America/Regina|saskatoon|saskatchewan canada ca
Jizzax|Jizzakh, Uzbekistan|40.1|67.83|Asia/Tashkent|jizzax|jizzakh uzbekistan uz
Skikda|Algeria|36.88|6.9|Africa/Algiers|skikda|algeria dz
Kofu|Yamanashi, Japan|35.65|138.583|Asia/Tokyo|kofu|yamanashi japan jp
Da Lat|Lâm Đồng, Vietnam|11.93|108.42|Asia/Ho_Chi_Minh|da lat|lam dong vietnam vn
Santa Rosa|California, United States of America|38.45|-122.7|America/Los_Angeles|santa rosa|california united states of america us ca usa
Az Zawiyah|Libya|32.76|12.72|Africa/Tripoli|az zawiyah|libya ly
Ilheus|Bahia, Brazil|-14.78|-39.05|America/Bahia|ilheus|bahia brazil br
Korla|Xinjiang Uygur, China|41.73|86.15|Asia/Urumqi|korla|xinjiang uygur china cn
Machilipatnam|Andhra Pradesh, India|16.2|81.18|Asia/Kolkata|machilipatnam|andhra pradesh india in
Tebingtinggi|Sumatera Utara, Indonesia|3.33|99.13|Asia/Jakarta|tebingtinggi|sumatera utara indonesia id
Al Khums|Al Marqab, Libya|32.66|14.26|Africa/Tripoli|al khums|marqab libya ly
Az Aubayr|Al-Basrah, Iraq|30.389|47.708|Asia/Baghdad|az aubayr|al basrah iraq iq
Bila Tserkva|Kyiv, Ukraine|49.774|30.131|Europe/Kyiv|bila tserkva|kyiv ukraine ua
Nanping|Fujian, China|26.63|118.17|Asia/Shanghai|nanping|fujian china cn
Tubruq|Al Butnan, Libya|32.08|23.96|Africa/Tripoli|tubruq|al butnan libya ly
Curepipe|Mauritius|-20.316|57.517|Indian/Mauritius|curepipe|mauritius mu
Portoviejo|Manabi, Ecuador|-1.06|-80.46|America/Guayaquil|portoviejo|manabi ecuador ec
Armavir|Krasnodar, Russia|45|41.13|Europe/Moscow|armavir|krasnodar russia ru
Beipiao|Liaoning, China|41.81|120.76|Asia/Shanghai|beipiao|liaoning china cn
Klaipeda|Klaipedos, Lithuania|55.72|21.12|Europe/Vilnius|klaipeda|klaipedos lithuania lt
Dhamar|Yemen|14.557|44.387|Asia/Aden|dhamar|yemen ye
Lausanne|Vaud, Switzerland|46.53|6.65|Europe/Zurich|lausanne|vaud switzerland ch
Lalitpur|Bhaktapur, Nepal|27.667|85.333|Asia/Kathmandu|lalitpur|bhaktapur nepal np
Kushiro|Hokkaido, Japan|42.975|144.375|Asia/Tokyo|kushiro|hokkaido japan jp
Marilia|São Paulo, Brazil|-22.21|-49.95|America/Sao_Paulo|marilia|sao paulo brazil br
Bhiwani|Haryana, India|28.81|76.125|Asia/Kolkata|bhiwani|haryana india in
Butuan|Agusan del Norte, Philippines|8.95|125.544|Asia/Manila|butuan|agusan del norte philippines ph
Jiutai|Jilin, China|44.145|125.844|Asia/Shanghai|jiutai|jilin china cn
Pskov|Russia|57.83|28.33|Europe/Moscow|pskov|russia ru
Ann Arbor|Michigan, United States of America|42.3|-83.72|America/Detroit|ann arbor|michigan united states of america us mi usa
Sadiqabad|Punjab, Pakistan|28.301|70.13|Asia/Karachi|sadiqabad|punjab pakistan pk
Ninde|Fujian, China|26.68|119.53|Asia/Shanghai|ninde|fujian china cn
Sanford|Florida, United States of America|28.79|-81.28|America/New_York|sanford|florida united states of america us fl usa
Erfurt|Thüringen, Germany|50.97|11.03|Europe/Berlin|erfurt|thuringen germany de
Khvoy|West Azarbaijan, Iran|38.53|44.97|Asia/Tehran|khvoy|west azarbaijan iran ir
Zumpango|México, Mexico|19.81|-99.11|America/Mexico_City|zumpango|mexico mx
Salem|Massachusetts, United States of America|42.522|-70.883|America/New_York|salem|massachusetts united states of america us ma usa
Tours|Centre, France|47.38|0.7|Europe/Paris|tours|centre france fr
Kabwe|Central, Zambia|-14.44|28.45|Africa/Lusaka|kabwe|central zambia zm
Moratuwa|Colombo, Sri Lanka|6.78|79.88|Asia/Colombo|moratuwa|colombo sri lanka lk
Qurghonteppa|Khatlon, Tajikistan|37.837|68.771|Asia/Dushanbe|qurghonteppa|khatlon tajikistan tj
Dumyat|Egypt|31.42|31.82|Africa/Cairo|dumyat|egypt eg
Rize|Turkey|41.021|40.522|Europe/Istanbul|rize|turkey tr
Salem|Oregon, United States of America|44.928|-123.024|America/Los_Angeles|salem|oregon united states of america us or usa
Ongole|Andhra Pradesh, India|15.56|80.05|Asia/Kolkata|ongole|andhra pradesh india in
Hotan|Xinjiang Uygur, China|37.1|79.927|Asia/Kashgar|hotan|xinjiang uygur china cn
Bahir Dar|Amhara, Ethiopia|11.6|37.383|Africa/Addis_Ababa|bahir dar|amhara ethiopia et
Proddatur|Andhra Pradesh, India|14.75|78.57|Asia/Kolkata|proddatur|andhra pradesh india in
Valletta|Malta|35.9|14.515|Europe/Malta|valletta|malta mt
Nagaoka|Niigata, Japan|37.45|138.86|Asia/Tokyo|nagaoka|niigata japan jp
Bac Lieu|Bạc Liêu, Vietnam|9.28|105.72|Asia/Ho_Chi_Minh|bac lieu|vietnam vn
Tallahassee|Florida, United States of America|30.45|-84.28|America/New_York|tallahassee|florida united states of america us fl usa
Kimchaek|Hamgyong-bukto, North Korea|40.672|129.203|Asia/Pyongyang|kimchaek|hamgyong bukto north korea kp
Nancy|Lorraine, France|48.684|6.2|Europe/Paris|nancy|lorraine france fr
Manpo|Chagang-do, North Korea|41.145|126.296|Asia/Pyongyang|manpo|chagang do north korea kp
Porbandar|Dadra and Nagar Haveli, India|21.67|69.67|Asia/Kolkata|porbandar|dadra and nagar haveli india in
Aberdeen|United Kingdom|57.17|-2.08|Europe/London|aberdeen|united kingdom gb uk england scotland wales britain
Talca|Maule, Chile|-35.455|-71.67|America/Santiago|talca|maule chile cl
Madiun|Jawa Timur, Indonesia|-7.635|111.515|Asia/Jakarta|madiun|jawa timur indonesia id
Gusau|Zamfara, Nigeria|12.17|6.66|Africa/Lagos|gusau|zamfara nigeria ng
Clermont-Ferrand|Auvergne, France|45.78|3.08|Europe/Paris|clermont ferrand|auvergne france fr
Coral Springs|Florida, United States of America|26.271|-80.271|America/New_York|coral springs|florida united states of america us fl usa
Bacau|Romania|46.578|26.92|Europe/Bucharest|bacau|romania ro
Huntsville|Alabama, United States of America|34.72|-86.61|America/Chicago|huntsville|alabama united states of america us al usa
Arar|Al Hudud ash Shamaliyah, Saudi Arabia|30.99|41.021|Asia/Riyadh|arar|al hudud ash shamaliyah saudi arabia sa
Sikasso|Mali|11.32|-5.68|Africa/Bamako|sikasso|mali ml
Mainz|Rheinland-Pfalz, Germany|49.982|8.273|Europe/Berlin|mainz|rheinland pfalz germany de
Mayaguez|Puerto Rico|18.202|-67.14|America/Puerto_Rico|mayaguez|puerto rico pr
Cabo Frio|Rio de Janeiro, Brazil|-22.89|-42.04|America/Sao_Paulo|cabo frio|rio de janeiro brazil br
Tema|Greater Accra, Ghana|5.64|0.01|Africa/Accra|tema|greater accra ghana gh
Kismaayo|Jubbada Hoose, Somalia|-0.357|42.518|Africa/Mogadishu|kismaayo|jubbada hoose somalia so
Mbombela|Mpumalanga, South Africa|-25.47|30.98|Africa/Johannesburg|mbombela|nelspruit mpumalanga south africa za
Takapuna|Auckland, New Zealand|-36.791|174.776|Pacific/Auckland|takapuna|auckland new zealand nz
Quang Ngai|Quảng Ngãi, Vietnam|15.15|108.83|Asia/Ho_Chi_Minh|quang ngai|vietnam vn
Norwich|Norfolk, United Kingdom|52.63|1.3|Europe/London|norwich|norfolk united kingdom gb uk england scotland wales britain
Tiarat|Tiaret, Algeria|35.38|1.32|Africa/Algiers|tiarat|tiaret algeria dz
Singaraja|Bali, Indonesia|-8.115|115.094|Asia/Makassar|singaraja|bali indonesia id
Coro|Falcón, Venezuela|11.42|-69.68|America/Caracas|coro|falcon venezuela ve
Fayetteville|North Carolina, United States of America|35.063|-78.884|America/New_York|fayetteville|north carolina united states of america us nc usa
Maiquetia|Vargas, Venezuela|10.6|-66.97|America/Caracas|maiquetia|vargas venezuela ve
Puerto Vallarta|Jalisco, Mexico|20.677|-105.245|America/Mexico_City|puerto vallarta|jalisco mexico mx
Dasoguz|Tashauz, Turkmenistan|41.84|59.965|Asia/Ashgabat|dasoguz|tashauz turkmenistan tm
Tarlac|Philippines|15.484|120.583|Asia/Manila|tarlac|philippines ph
Gaborone|South-East, Botswana|-24.646|25.912|Africa/Gaborone|gaborone|south east botswana bw
Padangsidempuan|Sumatera Utara, Indonesia|1.389|99.273|Asia/Jakarta|padangsidempuan|sumatera utara indonesia id
Salalah|Dhofar, Oman|17.025|54.085|Asia/Muscat|salalah|dhofar oman om
Punto Fijo|Falcón, Venezuela|11.72|-70.21|America/Caracas|punto fijo|falcon venezuela ve
Engels|Saratov, Russia|51.5|46.12|Europe/Saratov|engels|saratov russia ru
Criciuma|Santa Catarina, Brazil|-28.68|-49.39|America/Sao_Paulo|criciuma|santa catarina brazil br
Shibin el Kom|Al Minufiyah, Egypt|30.592|30.9|Africa/Cairo|shibin el kom|al minufiyah egypt eg
Pinrang|Sulawesi Selatan, Indonesia|-3.786|119.652|Asia/Makassar|pinrang|sulawesi selatan indonesia id
Biratnagar|Bhojpur, Nepal|26.484|87.283|Asia/Kathmandu|biratnagar|bhojpur nepal np
Petropavlovsk Kamchatskiy|Kamchatka, Russia|53.062|158.623|Asia/Kamchatka|petropavlovsk kamchatskiy|kamchatka russia ru
Laayoune|Laâyoune - Boujdour - Sakia El Hamra, Morocco|27.15|-13.2|Africa/El_Aaiun|laayoune|boujdour sakia el hamra morocco ma
Bahraich|Uttar Pradesh, India|27.62|81.67|Asia/Kolkata|bahraich|uttar pradesh india in
Severodvinsk|Arkhangel'sk, Russia|64.57|39.83|Europe/Moscow|severodvinsk|arkhangelsk russia ru
Kom Ombo|Aswan, Egypt|24.47|32.95|Africa/Cairo|kom ombo|aswan egypt eg
San Miguel|El Salvador|13.483|-88.183|America/El_Salvador|san miguel|el salvador sv
Potsdam|Brandenburg, Germany|52.4|13.07|Europe/Berlin|potsdam|brandenburg germany de
Probolinggo|Jawa Timur, Indonesia|-7.75|113.15|Asia/Jakarta|probolinggo|jawa timur indonesia id
Divinopolis|Minas Gerais, Brazil|-20.15|-44.9|America/Sao_Paulo|divinopolis|minas gerais brazil br
Anda|Heilongjiang, China|46.4|125.32|Asia/Shanghai|anda|heilongjiang china cn
Kutaisi|Imereti, Georgia|42.25|42.73|Asia/Tbilisi|kutaisi|imereti georgia ge
Tlimcen|Tlemcen, Algeria|34.89|-1.32|Africa/Algiers|tlimcen|tlemcen algeria dz
Aydin|Turkey|37.85|27.85|Europe/Istanbul|aydin|turkey tr
Kolpino|City of St. Petersburg, Russia|59.73|30.65|Europe/Moscow|kolpino|city of st petersburg russia ru
Springfield|Missouri, United States of America|37.18|-93.32|America/Chicago|springfield|missouri united states of america us mo usa
La Paz|Baja California Sur, Mexico|24.14|-110.32|America/Mazatlan|la paz|baja california sur mexico mx
Tangail|Dhaka, Bangladesh|24.25|89.92|Asia/Dhaka|tangail|dhaka bangladesh bd
Lampang|Thailand|18.292|99.481|Asia/Bangkok|lampang|thailand th
Mallawi|Al Minya, Egypt|27.73|30.84|Africa/Cairo|mallawi|al minya egypt eg
Las Tunas|Cuba|20.96|-76.954|America/Havana|las tunas|cuba cu
Olsztyn|Warmian-Masurian, Poland|53.8|20.48|Europe/Warsaw|olsztyn|warmian masurian poland pl
Reggio di Calabria|Calabria, Italy|38.115|15.641|Europe/Rome|reggio di calabria|italy it
Quelimane|Zambezia, Mozambique|-17.88|36.89|Africa/Maputo|quelimane|zambezia mozambique mz
Kramatorsk|Donets'k, Ukraine|48.719|37.534|Europe/Kyiv|kramatorsk|donetsk ukraine ua
Turpan|Xinjiang Uygur, China|42.935|89.165|Asia/Urumqi|turpan|xinjiang uygur china cn
Fort Collins|Colorado, United States of America|40.561|-105.059|America/Denver|ft collins|colorado united states of america us co usa
Boma|Bas-Congo, Congo (Kinshasa)|-5.83|13.05|Africa/Kinshasa|boma|bas congo kinshasa cd
Amarillo|Texas, United States of America|35.23|-101.83|America/Chicago|amarillo|texas united states of america us tx usa
Jinshi|Hunan, China|29.632|111.852|Asia/Shanghai|jinshi|hunan china cn
Arica|Arica y Parinacota, Chile|-18.5|-70.29|America/Santiago|arica|y parinacota chile cl
Berbera|Somaliland|10.436|45.016|Africa/Mogadishu|berbera|somaliland 99
Sittwe|Rakhine, Myanmar|20.14|92.88|Asia/Rangoon|sittwe|rakhine myanmar mm
Angers|Pays de la Loire, France|47.48|-0.53|Europe/Paris|angers|pays de la loire france fr
Davenport|Iowa, United States of America|41.554|-90.588|America/Chicago|davenport|iowa united states of america us ia usa
Salzburg|Austria|47.81|13.04|Europe/Vienna|salzburg|austria at
Zabol|Sistan and Baluchestan, Iran|31.021|61.481|Asia/Tehran|zabol|sistan and baluchestan iran ir
Reims|Champagne-Ardenne, France|49.25|4.03|Europe/Paris|reims|champagne ardenne france fr
Batu Pahat|Johor, Malaysia|1.85|102.933|Asia/Kuala_Lumpur|batu pahat|johor malaysia my
Barrancabermeja|Santander, Colombia|7.09|-73.85|America/Bogota|barrancabermeja|santander colombia co
Rio Claro|São Paulo, Brazil|-22.41|-47.56|America/Sao_Paulo|rio claro|sao paulo brazil br
Bhusawal|Maharashtra, India|21.02|75.83|Asia/Kolkata|bhusawal|maharashtra india in
Bayamo|Granma, Cuba|20.38|-76.643|America/Havana|bayamo|granma cuba cu
El Oued|Biskra, Algeria|33.37|6.86|Africa/Algiers|el oued|biskra algeria dz
Cordoba|Veracruz, Mexico|18.92|-96.92|America/Mexico_City|cordoba|veracruz mexico mx
Arapiraca|Alagoas, Brazil|-9.75|-36.67|America/Maceio|arapiraca|alagoas brazil br
Shishou|Hubei, China|29.7|112.4|Asia/Shanghai|shishou|hubei china cn
Vellore|Tamil Nadu, India|12.92|79.15|Asia/Kolkata|vellore|tamil nadu india in
Nandyal|Andhra Pradesh, India|15.52|78.48|Asia/Kolkata|nandyal|andhra pradesh india in
Manta|Manabi, Ecuador|-0.98|-80.73|America/Guayaquil|manta|manabi ecuador ec
Alappuzha|Kerala, India|9.5|76.37|Asia/Kolkata|alappuzha|kerala india in
Kalemie|Katanga, Congo (Kinshasa)|-5.933|29.2|Africa/Lubumbashi|kalemie|katanga congo kinshasa cd
Kamensk Uralskiy|Sverdlovsk, Russia|56.42|61.935|Asia/Yekaterinburg|kamensk uralskiy|sverdlovsk russia ru
Nakhon Si Thammarat|Thailand|8.4|99.97|Asia/Bangkok|nakhon si thammarat|thailand th
Malayer|Hamadan, Iran|34.32|48.85|Asia/Tehran|malayer|hamadan iran ir
Zacatecas|Mexico|22.77|-102.58|America/Mexico_City|zacatecas|mexico mx
Minatitlan|Veracruz, Mexico|17.98|-94.53|America/Mexico_City|minatitlan|veracruz mexico mx
Castello|Comunidad Valenciana, Spain|39.97|-0.05|Europe/Madrid|castello|comunidad valenciana spain es
Szeged|Csongrád, Hungary|46.25|20.15|Europe/Budapest|szeged|csongrad hungary hu
Parakou|Borgou, Benin|9.34|2.62|Africa/Porto-Novo|parakou|borgou benin bj
Zlatoust|Chelyabinsk, Russia|55.175|59.65|Asia/Yekaterinburg|zlatoust|chelyabinsk russia ru
Ouargla|Algeria|31.97|5.34|Africa/Algiers|ouargla|algeria dz
Regina|Saskatchewan, Canada|50.45|-104.617|America/Regina|regina|saskatchewan canada ca
Tanjungpinang|Kepulauan Riau, Indonesia|0.917|104.471|Asia/Jakarta|tanjungpinang|kepulauan riau indonesia id
Ziguinchor|Senegal|12.59|-16.29|Africa/Dakar|ziguinchor|senegal sn
Fianarantsoa|Madagascar|-21.433|47.083|Indian/Antananarivo|fianarantsoa|madagascar mg
Ar Raqqah|Syria|35.93|39.02|Asia/Damascus|ar raqqah|syria sy
Turku|Finland Proper, Finland|60.454|22.255|Europe/Helsinki|turku|finland proper fi
Colima|Mexico|19.23|-103.72|America/Mexico_City|colima|mexico mx
Sao Carlos|São Paulo, Brazil|-22.02|-47.89|America/Sao_Paulo|sao carlos|paulo brazil br
Modena|Emilia-Romagna, Italy|44.65|10.92|Europe/Rome|modena|emilia romagna italy it
Furth|Bayern, Germany|49.47|11|Europe/Berlin|furth|bayern germany de
Singkawang|Kalimantan Barat, Indonesia|0.912|108.965|Asia/Pontianak|singkawang|kalimantan barat indonesia id
Cachoeiro de Itapemirim|Espírito Santo, Brazil|-20.85|-41.13|America/Sao_Paulo|cachoeiro de itapemirim|espirito santo brazil br
Brownsville|Texas, United States of America|25.92|-97.5|America/Chicago|brownsville|texas united states of america us tx usa
Yuzhno Sakhalinsk|Sakhalin, Russia|46.965|142.74|Asia/Sakhalin|yuzhno sakhalinsk|sakhalin russia ru
Huangyan|Zhejiang, China|28.65|121.25|Asia/Shanghai|huangyan|zhejiang china cn
Salatiga|Jawa Tengah, Indonesia|-7.31|110.49|Asia/Jakarta|salatiga|jawa tengah indonesia id
Burgas|Bulgaria|42.515|27.475|Europe/Sofia|burgas|bulgaria bg
Waterbury|Connecticut, United States of America|41.55|-73.05|America/New_York|waterbury|connecticut united states of america us ct usa
El Tigre|Anzoátegui, Venezuela|8.89|-64.26|America/Caracas|el tigre|anzoategui venezuela ve
Zhubei|Hsinchu, Taiwan|24.833|121.012|Asia/Taipei|zhubei|hsinchu taiwan tw
Puerto Cabello|Carabobo, Venezuela|10.47|-68.17|America/Caracas|puerto cabello|carabobo venezuela ve
Saida|South Lebanon, Lebanon|33.563|35.369|Asia/Beirut|saida|south lebanon lb
Chilpancingo|Guerrero, Mexico|17.55|-99.5|America/Mexico_City|chilpancingo|guerrero mexico mx
Gangneung|Gangwon-do, South Korea|37.756|128.896|Asia/Seoul|gangneung|gangwon do south korea kr
Oxford|Oxfordshire, United Kingdom|51.77|-1.25|Europe/London|oxford|oxfordshire united kingdom gb uk england scotland wales britain
Simla|Himachal Pradesh, India|31.1|77.167|Asia/Kolkata|simla|himachal pradesh india in
Pinar del Rio|Pinar del Río, Cuba|22.418|-83.698|America/Havana|pinar del rio|cuba cu
Qinzhou|Guangxi, China|21.95|108.62|Asia/Shanghai|qinzhou|guangxi china cn
Nablus|Palestine|32.221|35.254|Asia/Hebron|nablus|palestine ps
Noginsk|Moskovsskaya, Russia|55.87|38.48|Europe/Moscow|noginsk|moskovsskaya russia ru
Balakovo|Saratov, Russia|52.03|47.8|Europe/Saratov|balakovo|saratov russia ru
Bida|Niger, Nigeria|9.08|6.01|Africa/Lagos|bida|niger nigeria ng
Fort-de-France|Martinique, France|14.61|-61.08|America/Martinique|ft de france|martinique mq
Korhogo|Savanes, Ivory Coast|9.46|-5.64|Africa/Abidjan|korhogo|savanes ivory coast ci
Weinan|Shaanxi, China|34.5|109.5|Asia/Shanghai|weinan|shaanxi china cn
Navoi|Uzbekistan|40.11|65.355|Asia/Samarkand|navoi|uzbekistan uz
Varamin|Tehran, Iran|35.317|51.647|Asia/Tehran|varamin|tehran iran ir
Bade|Taoyuan, Taiwan|24.957|121.299|Asia/Taipei|bade|taoyuan taiwan tw
Port-of-Spain|Port of Spain, Trinidad and Tobago|10.652|-61.517|America/Port_of_Spain|port of spain|trinidad and tobago tt
Polokwane|Limpopo, South Africa|-23.89|29.45|Africa/Johannesburg|polokwane|limpopo south africa za
South Bend|Indiana, United States of America|41.683|-86.25|America/Indiana/Indianapolis|south bend|indiana united states of america us in usa
Tebessa|Tébessa, Algeria|35.41|8.12|Africa/Algiers|tebessa|algeria dz
Hirosaki|Aomori, Japan|40.57|140.47|Asia/Tokyo|hirosaki|aomori japan jp
Syzran|Samara, Russia|53.17|48.48|Europe/Samara|syzran|samara russia ru
Pecs|Baranya, Hungary|46.08|18.22|Europe/Budapest|pecs|baranya hungary hu
Sirjan|Kerman, Iran|29.47|55.73|Asia/Tehran|sirjan|kerman iran ir
Zhuanghe|Liaoning, China|39.682|122.962|Asia/Shanghai|zhuanghe|liaoning china cn
Djelfa|Algeria|34.68|3.25|Africa/Algiers|djelfa|algeria dz
Sirsa|Haryana, India|29.49|75.03|Asia/Kolkata|sirsa|haryana india in
Melbourne|Florida, United States of America|28.083|-80.608|America/New_York|melbourne|florida united states of america us fl usa
Taza|Taza - Al Hoceima - Taounate, Morocco|34.22|-4.02|Africa/Casablanca|taza|al hoceima taounate morocco ma
Lobito|Benguela, Angola|-12.37|13.541|Africa/Luanda|lobito|benguela angola ao
Orleans|Centre, France|47.9|1.9|Europe/Paris|orleans|centre france fr
Bo|Southern, Sierra Leone|7.97|-11.74|Africa/Freetown|bo|southern sierra leone sl
Atyrau|Kazakhstan|47.113|51.92|Asia/Atyrau|atyrau|kazakhstan kz
Colon|Colón, Panama|9.365|-79.875|America/Panama|colon|panama pa
Dunhua|Jilin, China|43.35|128.22|Asia/Shanghai|dunhua|jilin china cn
Ruse|Bulgaria|43.854|25.973|Europe/Sofia|ruse|bulgaria bg
Fuyang|Anhui, China|32.9|115.82|Asia/Shanghai|fuyang|anhui china cn
Chirala|Andhra Pradesh, India|15.86|80.34|Asia/Kolkata|chirala|andhra pradesh india in
Zamora|Michoacán, Mexico|19.98|-102.28|America/Mexico_City|zamora|michoacan mexico mx
Obihiro|Hokkaido, Japan|42.93|143.17|Asia/Tokyo|obihiro|hokkaido japan jp
Pitesti|Arges, Romania|44.856|24.876|Europe/Bucharest|pitesti|arges romania ro
Lhasa|Xizang, China|29.645|91.1|Asia/Shanghai|lhasa|xizang china cn
Medinipur|West Bengal, India|22.33|87.15|Asia/Kolkata|medinipur|west bengal india in
Jaffna|Sri Lanka|9.675|80.005|Asia/Colombo|jaffna|sri lanka lk
Puqi|Hubei, China|29.72|113.88|Asia/Shanghai|puqi|hubei china cn
Corum|Çorum, Turkey|40.52|34.95|Europe/Istanbul|corum|turkey tr
Kutahya|Kütahya, Turkey|39.42|29.93|Europe/Istanbul|kutahya|turkey tr
Canton|Ohio, United States of America|40.799|-81.379|America/New_York|canton|ohio united states of america us oh usa
Salamanca|Guanajuato, Mexico|20.57|-101.2|America/Mexico_City|salamanca|guanajuato mexico mx
Jamalpur|Dhaka, Bangladesh|24.9|89.95|Asia/Dhaka|jamalpur|dhaka bangladesh bd
Como|Lombardia, Italy|45.81|9.08|Europe/Rome|como|lombardia italy it
Puerto Montt|Los Lagos, Chile|-41.47|-72.93|America/Santiago|puerto montt|los lagos chile cl
Sinuiju|P'yongan-bukto, North Korea|40.086|124.421|Asia/Pyongyang|sinuiju|pyongan bukto north korea kp
Bandar-e Bushehr|Bushehr, Iran|28.92|50.83|Asia/Tehran|bandar e bushehr|iran ir
Temirtau|Qaraghandy, Kazakhstan|50.065|72.965|Asia/Almaty|temirtau|qaraghandy kazakhstan kz
Zhaodong|Heilongjiang, China|46.08|125.98|Asia/Shanghai|zhaodong|heilongjiang china cn
Benha|Al Qalyubiyah, Egypt|30.467|31.183|Africa/Cairo|benha|al qalyubiyah egypt eg
Barra Mansa|Rio de Janeiro, Brazil|-22.56|-44.17|America/Sao_Paulo|barra mansa|rio de janeiro brazil br
Tonk|Rajasthan, India|26.15|75.79|Asia/Kolkata|tonk|rajasthan india in
Fatehpur|Uttar Pradesh, India|25.88|80.8|Asia/Kolkata|fatehpur|uttar pradesh india in
Aracatuba|São Paulo, Brazil|-21.21|-50.45|America/Sao_Paulo|aracatuba|sao paulo brazil br
Cartagena|Región de Murcia, Spain|37.6|-0.98|Europe/Madrid|cartagena|region de murcia spain es
Maraba|Pará, Brazil|-5.35|-49.116|America/Belem|maraba|para brazil br
San Fernando|Trinidad and Tobago|10.28|-61.459|America/Port_of_Spain|san fernando|trinidad and tobago tt
Ciudad Madero|Tamaulipas, Mexico|22.319|-97.836|America/Monterrey|ciudad madero|tamaulipas mexico mx
Ha Tinh|Vietnam|18.334|105.9|Asia/Ho_Chi_Minh|ha tinh|vietnam vn
Kendari|Sulawesi Tenggara, Indonesia|-3.955|122.597|Asia/Makassar|kendari|sulawesi tenggara indonesia id
Chingola|Copperbelt, Zambia|-12.54|27.85|Africa/Lusaka|chingola|copperbelt zambia zm
Ceerigaabo|Somaliland|10.583|47.333|Africa/Mogadishu|ceerigaabo|somaliland
Martapura|Kalimantan Selatan, Indonesia|-3.414|114.836|Asia/Makassar|martapura|kalimantan selatan indonesia id
Barlett|Tennessee, United States of America|35.223|-89.841|America/Chicago|barlett|tennessee united states of america us tn usa
Gabes|Gabès, Tunisia|33.9|10.1|Africa/Tunis|gabes|tunisia tn
Serang|Banten, Indonesia|-6.11|106.15|Asia/Jakarta|serang|banten indonesia id
Caserta|Campania, Italy|41.06|14.337|Europe/Rome|caserta|campania italy it
Parma|Emilia-Romagna, Italy|44.81|10.32|Europe/Rome|parma|emilia romagna italy it
Gweru|Midlands, Zimbabwe|-19.45|29.82|Africa/Harare|gweru|midlands zimbabwe zw
Angren|Tashkent, Uzbekistan|41.03|70.155|Asia/Tashkent|angren|tashkent uzbekistan uz
Sitapur|Uttar Pradesh, India|27.63|80.75|Asia/Kolkata|sitapur|uttar pradesh india in
Uvira|Sud-Kivu, Congo (Kinshasa)|-3.37|29.14|Africa/Lubumbashi|uvira|sud kivu congo kinshasa cd
Tulua|Valle del Cauca, Colombia|4.09|-76.21|America/Bogota|tulua|valle del cauca colombia co
Kigoma|Tanzania|-4.88|29.61|Africa/Dar_es_Salaam|kigoma|tanzania tz
Hawalli|Kuwait|29.333|48|Asia/Kuwait|hawalli|kuwait kw
Crato|Ceará, Brazil|-7.23|-39.42|America/Fortaleza|crato|ceara brazil br
Crato|Amazonas, Brazil|-7.464|-63.04|America/Manaus|crato|amazonas brazil br
Passo Fundo|Rio Grande do Sul, Brazil|-28.25|-52.42|America/Sao_Paulo|passo fundo|rio grande do sul brazil br
El Jadida|Doukkala - Abda, Morocco|33.26|-8.51|Africa/Casablanca|el jadida|doukkala abda morocco ma
As Samawah|Al-Muthannia, Iraq|31.31|45.28|Asia/Baghdad|as samawah|al muthannia iraq iq
Luzern|Lucerne, Switzerland|47.05|8.28|Europe/Zurich|luzern|lucerne switzerland ch
Dagupan|Pangasinan, Philippines|16.048|120.341|Asia/Manila|dagupan|pangasinan philippines ph
St.-Denis|La Réunion, France|-20.879|55.448|Indian/Reunion|st denis|la reunion france re
Baghlan|Afghanistan|36.139|68.699|Asia/Kabul|baghlan|afghanistan af
Zhangye|Gansu, China|38.93|100.45|Asia/Shanghai|zhangye|gansu china cn
Mulhouse|Alsace, France|47.75|7.35|Europe/Paris|mulhouse|alsace france fr
Klerksdorp|North West, South Africa|-26.88|26.62|Africa/Johannesburg|klerksdorp|north west south africa za
Oldenburg|Niedersachsen, Germany|53.13|8.22|Europe/Berlin|oldenburg|niedersachsen germany de
Keluang|Johor, Malaysia|2.038|103.318|Asia/Kuala_Lumpur|keluang|johor malaysia my
Navsari|Dadra and Nagar Haveli, India|20.85|72.92|Asia/Kolkata|navsari|dadra and nagar haveli india in
Cork|Ireland|51.899|-8.496|Europe/Dublin|cork|ireland ie
Simao|Yunnan, China|22.781|100.978|Asia/Shanghai|simao|yunnan china cn
Nova Friburgo|Rio de Janeiro, Brazil|-22.26|-42.54|America/Sao_Paulo|nova friburgo|rio de janeiro brazil br
Catamarca|Argentina|-28.47|-65.78|America/Argentina/Catamarca|catamarca|argentina ar
Yangmei|Taoyuan, Taiwan|24.917|121.15|Asia/Taipei|yangmei|taoyuan taiwan tw
Jalal Abad|Jalal-Abad, Kyrgyzstan|40.943|73.003|Asia/Bishkek|jalal abad|kyrgyzstan kg
Budaun|Uttar Pradesh, India|28.03|79.09|Asia/Kolkata|budaun|uttar pradesh india in
Abakan|Krasnoyarsk, Russia|53.704|91.445|Asia/Krasnoyarsk|abakan|krasnoyarsk russia ru
Tomakomai|Hokkaido, Japan|42.65|141.55|Asia/Tokyo|tomakomai|hokkaido japan jp
Harar|Harari, Ethiopia|9.32|42.15|Africa/Addis_Ababa|harar|harari ethiopia et
Geneina|West Darfur, Sudan|13.45|22.44|Africa/Khartoum|geneina|west darfur sudan sd
Isparta|Turkey|37.77|30.53|Europe/Istanbul|isparta|turkey tr
Pizen|Karlovarský, Czech Republic|49.74|13.36|Europe/Prague|pizen|karlovarsky czech republic cz
Malakal|Upper Nile, South Sudan|9.537|31.656|Africa/Juba|malakal|upper nile south sudan ss
Bergamo|Lombardia, Italy|45.7|9.67|Europe/Rome|bergamo|lombardia italy it
Potosi|Potosí, Bolivia|-19.57|-65.75|America/La_Paz|potosi|bolivia bo
Hong Gai|Quảng Ninh, Vietnam|20.96|107.1|Asia/Ho_Chi_Minh|hong gai|quang ninh vietnam vn
Salamanca|Castilla y León, Spain|40.97|-5.67|Europe/Madrid|salamanca|castilla y leon spain es
Xiaogan|Hubei, China|30.92|113.9|Asia/Shanghai|xiaogan|hubei china cn
Taunggyi|Shan, Myanmar|20.782|97.038|Asia/Rangoon|taunggyi|shan myanmar mm
Dese|Amhara, Ethiopia|11.13|39.63|Africa/Addis_Ababa|dese|amhara ethiopia et
Dijon|Bourgogne, France|47.33|5.03|Europe/Paris|dijon|bourgogne france fr
Paarl|Western Cape, South Africa|-33.7|18.96|Africa/Johannesburg|paarl|western cape south africa za
Muar|Johor, Malaysia|2.034|102.567|Asia/Kuala_Lumpur|muar|johor malaysia my
Pagadian|Zamboanga Del Sur, Philippines|7.853|123.507|Asia/Manila|pagadian|zamboanga del sur philippines ph
Patra|Dytiki Ellada, Greece|38.23|21.73|Europe/Athens|patra|dytiki ellada greece gr
Nakhodka|Yamal-Nenets, Russia|67.75|77.52|Asia/Yekaterinburg|nakhodka|yamal nenets russia ru
Novocherkassk|Rostov, Russia|47.42|40.08|Europe/Moscow|novocherkassk|rostov russia ru
Orsk|Orenburg, Russia|51.21|58.627|Asia/Yekaterinburg|orsk|orenburg russia ru
Arad|Romania|46.17|21.32|Europe/Bucharest|arad|romania ro
Kragujevac|Šumadijski, Serbia|44.02|20.92|Europe/Belgrade|kragujevac|sumadijski serbia rs
Mostaganem|Algeria|35.94|0.09|Africa/Algiers|mostaganem|algeria dz
Rubtsovsk|Altay, Russia|51.52|81.21|Asia/Barnaul|rubtsovsk|altay russia ru
Coquimbo|Chile|-29.953|-71.344|America/Santiago|coquimbo|chile cl
Termiz|Surkhandarya, Uzbekistan|37.233|67.273|Asia/Samarkand|termiz|surkhandarya uzbekistan uz
Waukesha|Wisconsin, United States of America|43.012|-88.231|America/Chicago|waukesha|wisconsin united states of america us wi usa
Obuasi|Ashanti, Ghana|6.19|-1.66|Africa/Accra|obuasi|ashanti ghana gh
Nimes|Languedoc-Roussillon, France|43.83|4.35|Europe/Paris|nimes|languedoc roussillon france fr
Funtua|Katsina, Nigeria|11.52|7.32|Africa/Lagos|funtua|katsina nigeria ng
Cuddalore|Tamil Nadu, India|11.72|79.77|Asia/Kolkata|cuddalore|tamil nadu india in
Hetauda|Narayani, Nepal|27.417|85.033|Asia/Kathmandu|hetauda|narayani nepal np
Samarra|Sala ad-Din, Iraq|34.194|43.875|Asia/Baghdad|samarra|sala ad din iraq iq
Gainesville|Florida, United States of America|29.651|-82.325|America/New_York|gainesville|florida united states of america us fl usa
Hoshiarpur|Punjab, India|31.52|75.98|Asia/Kolkata|hoshiarpur|punjab india in
Gemena|Équateur, Congo (Kinshasa)|3.26|19.77|Africa/Kinshasa|gemena|equateur congo kinshasa cd
Hinthada|Ayeyarwady, Myanmar|17.648|95.468|Asia/Rangoon|hinthada|ayeyarwady myanmar mm
San Cristobal de Las Casas|Chiapas, Mexico|16.75|-92.633|America/Mexico_City|san cristobal de las casas|chiapas mexico mx
Pingliang|Gansu, China|35.53|106.68|Asia/Shanghai|pingliang|gansu china cn
Prizren|Kosovo|42.229|20.75|Europe/Belgrade|prizren|kosovo
Hurghada|Al Bahr al Ahmar, Egypt|27.23|33.83|Africa/Cairo|hurghada|al bahr ahmar egypt eg
Jamaame|Jubbada Hoose, Somalia|0.072|42.751|Africa/Mogadishu|jamaame|jubbada hoose somalia so
Thohoyandou|Limpopo, South Africa|-22.95|30.48|Africa/Johannesburg|thohoyandou|limpopo south africa za
Rustavi|Kvemo Kartli, Georgia|41.57|45.05|Asia/Tbilisi|rustavi|kvemo kartli georgia ge
Baranavichy|Brest, Belarus|53.137|26.013|Europe/Minsk|baranavichy|brest belarus by
Kasama|Northern, Zambia|-10.2|31.18|Africa/Lusaka|kasama|northern zambia zm
Ponce|Puerto Rico|18|-66.617|America/Puerto_Rico|ponce|puerto rico pr
Lakeville|Minnesota, United States of America|44.65|-93.243|America/Chicago|lakeville|minnesota united states of america us mn usa
Rijeka|Primorsko-Goranska, Croatia|45.33|14.45|Europe/Zagreb|rijeka|primorsko goranska croatia hr
Malabo|Bioko Norte, Equatorial Guinea|3.75|8.783|Africa/Malabo|malabo|bioko norte equatorial guinea gq
Savannah|Georgia, United States of America|32.021|-81.11|America/New_York|savannah|georgia united states of america us ga usa
Tarija|Bolivia|-21.517|-64.75|America/La_Paz|tarija|bolivia bo
Konibodom|Leninabad, Tajikistan|40.292|70.427|Asia/Dushanbe|konibodom|leninabad tajikistan tj
Chirchiq|Tashkent, Uzbekistan|41.455|69.56|Asia/Tashkent|chirchiq|tashkent uzbekistan uz
Gonder|Amhara, Ethiopia|12.61|37.46|Africa/Addis_Ababa|gonder|amhara ethiopia et
Majene|Sulawesi Barat, Indonesia|-3.534|118.966|Asia/Makassar|majene|sulawesi barat indonesia id
Kanchipuram|Tamil Nadu, India|12.834|79.717|Asia/Kolkata|kanchipuram|tamil nadu india in
Sariwon|Hwanghae-bukto, North Korea|38.507|125.762|Asia/Pyongyang|sariwon|hwanghae bukto north korea kp
Beian|Heilongjiang, China|48.239|126.482|Asia/Shanghai|beian|heilongjiang china cn
Antioch|Hatay, Turkey|36.233|36.117|Europe/Istanbul|antioch|hatay turkey tr
Xapeco|Santa Catarina, Brazil|-27.1|-52.64|America/Sao_Paulo|xapeco|santa catarina brazil br
Guaratingueta|São Paulo, Brazil|-22.82|-45.19|America/Sao_Paulo|guaratingueta|sao paulo brazil br
Arua|Arua Municipality, Uganda|3.02|30.9|Africa/Kampala|arua|municipality uganda ug
Laoag|Ilocos Norte, Philippines|18.199|120.594|Asia/Manila|laoag|ilocos norte philippines ph
Leon|León, Nicaragua|12.436|-86.879|America/Managua|leon|nicaragua ni
Pathum Thani|Thailand|14.017|100.533|Asia/Bangkok|pathum thani|thailand th
San Cristobal|San Cristóbal, Dominican Republic|18.416|-70.109|America/Santo_Domingo|san cristobal|dominican republic do
Cadiz|Andalucía, Spain|36.535|-6.225|Europe/Madrid|cadiz|andalucia spain es
Moanda|Bas-Congo, Congo (Kinshasa)|-5.923|12.355|Africa/Kinshasa|moanda|bas congo kinshasa cd
El Arish|Shamal Sina', Egypt|31.125|33.801|Africa/Cairo|el arish|shamal sina egypt eg
Sibiu|Romania|45.797|24.137|Europe/Bucharest|sibiu|romania ro
Kimberley|Northern Cape, South Africa|-28.747|24.77|Africa/Johannesburg|kimberley|northern cape south africa za
Mahabad|West Azarbaijan, Iran|36.77|45.72|Asia/Tehran|mahabad|west azarbaijan iran ir
Norilsk|Taymyr, Russia|69.34|88.225|Asia/Krasnoyarsk|norilsk|taymyr russia ru
Mwene-Ditu|Kasaï-Oriental, Congo (Kinshasa)|-7|23.44|Africa/Lubumbashi|mwene ditu|kasai oriental congo kinshasa cd
Berezniki|Perm', Russia|59.42|56.76|Asia/Yekaterinburg|berezniki|perm russia ru
Bertoua|Est, Cameroon|4.58|13.68|Africa/Douala|bertoua|est cameroon cm
Kattaqorgon|Samarkand, Uzbekistan|39.901|66.261|Asia/Samarkand|kattaqorgon|samarkand uzbekistan uz
Nakhodka|Primor'ye, Russia|42.837|132.887|Asia/Vladivostok|nakhodka|primorye russia ru
Manchester|New Hampshire, United States of America|42.996|-71.455|America/New_York|manchester|new hampshire united states of america us nh usa
Ayacucho|Peru|-13.175|-74.22|America/Lima|ayacucho|peru pe
Marbella|Andalucía, Spain|36.517|-4.883|Europe/Madrid|marbella|andalucia spain es
Kovrov|Vladimir, Russia|56.36|41.33|Europe/Moscow|kovrov|vladimir russia ru
Huanuco|Huánuco, Peru|-9.92|-76.24|America/Lima|huanuco|peru pe
Ayodhya|Uttar Pradesh, India|26.75|82.17|Asia/Kolkata|ayodhya|uttar pradesh india in
Dingzhou|Hebei, China|38.5|115|Asia/Shanghai|dingzhou|hebei china cn
Augusta|Georgia, United States of America|33.461|-81.985|America/New_York|augusta|georgia united states of america us ga usa
Funchal|Madeira, Portugal|32.65|-16.88|Atlantic/Madeira|funchal|madeira portugal pt
Myingyan|Mandalay, Myanmar|21.462|95.391|Asia/Rangoon|myingyan|mandalay myanmar mm
Salinas|California, United States of America|36.682|-121.642|America/Los_Angeles|salinas|california united states of america us ca usa
Djougou|Donga, Benin|9.7|1.68|Africa/Porto-Novo|djougou|donga benin bj
Battambang|Batdâmbâng, Cambodia|13.1|103.2|Asia/Phnom_Penh|battambang|batdambang cambodia kh
Silchar|Assam, India|24.79|92.79|Asia/Kolkata|silchar|assam india in
Deyang|Sichuan, China|31.133|104.4|Asia/Shanghai|deyang|sichuan china cn
Jayapura|Papua, Indonesia|-2.533|140.7|Asia/Jayapura|jayapura|papua indonesia id
Odense|Syddanmark, Denmark|55.4|10.383|Europe/Copenhagen|odense|syddanmark denmark dk
Almeria|Andalucía, Spain|36.83|-2.43|Europe/Madrid|almeria|andalucia spain es
Abbotsford|British Columbia, Canada|49.05|-122.3|America/Vancouver|abbotsford|british columbia canada ca
York|United Kingdom|53.97|-1.08|Europe/London|york|united kingdom gb uk england scotland wales britain
Afyon|Turkey|38.75|30.55|Europe/Istanbul|afyon|turkey tr
Zenica|Zenica-Doboj, Bosnia and Herzegovina|44.22|17.92|Europe/Sarajevo|zenica|doboj bosnia and herzegovina ba
Maragheh|East Azarbaijan, Iran|37.42|46.22|Asia/Tehran|maragheh|east azarbaijan iran ir
La Serena|Coquimbo, Chile|-29.9|-71.25|America/Santiago|la serena|coquimbo chile cl
Paterson|New Jersey, United States of America|40.92|-74.17|America/New_York|paterson|new jersey united states of america us nj usa
Wurzburg|Bayern, Germany|49.8|9.95|Europe/Berlin|wurzburg|bayern germany de
Dundee|United Kingdom|56.47|-3|Europe/London|dundee|united kingdom gb uk england scotland wales britain
Barrie|Ontario, Canada|44.384|-79.7|America/Toronto|barrie|ontario canada ca
Hindupur|Andhra Pradesh, India|13.78|77.49|Asia/Kolkata|hindupur|andhra pradesh india in
Matsue|Shimane, Japan|35.467|133.067|Asia/Tokyo|matsue|shimane japan jp
Nzerekore|Guinea|7.76|-8.83|Africa/Conakry|nzerekore|guinea gn
Caen|Basse-Normandie, France|49.184|-0.35|Europe/Paris|caen|basse normandie france fr
Burgos|Castilla y León, Spain|42.35|-3.68|Europe/Madrid|burgos|castilla y leon spain es
Chillan|Bío-Bío, Chile|-36.6|-72.106|America/Santiago|chillan|bio chile cl
Cao Lanh|Đồng Tháp, Vietnam|10.467|105.636|Asia/Ho_Chi_Minh|cao lanh|dong thap vietnam vn
Mataro|Cataluña, Spain|41.54|2.45|Europe/Madrid|mataro|cataluna spain es
Green Bay|Wisconsin, United States of America|44.53|-88|America/Chicago|green bay|wisconsin united states of america us wi usa
Limassol|Cyprus|34.675|33.033|Asia/Nicosia|limassol|cyprus cy
Cedar Rapids|Iowa, United States of America|41.97|-91.66|America/Chicago|cedar rapids|iowa united states of america us ia usa
Geelong|Victoria, Australia|-38.167|144.396|Australia/Melbourne|geelong|victoria australia au
Bhisho|Eastern Cape, South Africa|-32.87|27.39|Africa/Johannesburg|bhisho|eastern cape south africa za
Gyeongju|Daegu, South Korea|35.843|129.212|Asia/Seoul|gyeongju|daegu south korea kr
Miass|Chelyabinsk, Russia|54.995|60.095|Asia/Yekaterinburg|miass|chelyabinsk russia ru
Taranto|Apulia, Italy|40.508|17.23|Europe/Rome|taranto|apulia italy it
Ciudad del Carmen|Campeche, Mexico|18.654|-91.824|America/Merida|ciudad del carmen|campeche mexico mx
Sibolga|Sumatera Utara, Indonesia|1.75|98.8|Asia/Jakarta|sibolga|sumatera utara indonesia id
Riobamba|Chimborazo, Ecuador|-1.67|-78.65|America/Guayaquil|riobamba|chimborazo ecuador ec
Sobral|Ceará, Brazil|-3.69|-40.35|America/Fortaleza|sobral|ceara brazil br
Palangkaraya|Kalimantan Tengah, Indonesia|-2.21|113.91|Asia/Pontianak|palangkaraya|kalimantan tengah indonesia id
Keren|Semenawi Keyih Bahri, Eritrea|15.68|38.45|Africa/Asmara|keren|semenawi keyih bahri eritrea er
Lianxian|Guangdong, China|24.782|112.383|Asia/Shanghai|lianxian|guangdong china cn
Tirgu Mures|Mures, Romania|46.558|24.558|Europe/Bucharest|tirgu mures|romania ro
Sioux Falls|South Dakota, United States of America|43.55|-96.73|America/Chicago|sioux falls|south dakota united states of america us sd usa
Diourbel|Senegal|14.66|-16.24|Africa/Dakar|diourbel|senegal sn
Jijel|Algeria|36.822|5.766|Africa/Algiers|jijel|algeria dz
Lang Son|Lạng Sơn, Vietnam|21.846|106.757|Asia/Ho_Chi_Minh|lang son|vietnam vn
Puerto Princesa|Palawan, Philippines|9.754|118.744|Asia/Manila|puerto princesa|palawan philippines ph
Mangyshlak|Mangghystau, Kazakhstan|43.69|51.142|Asia/Aqtau|mangyshlak|mangghystau kazakhstan kz
Balkh|Afghanistan|36.75|66.9|Asia/Kabul|balkh|afghanistan af
El Progreso|Guatemala|14.85|-90.017|America/Guatemala|el progreso|guatemala gt
Usak|Turkey|38.68|29.42|Europe/Istanbul|usak|turkey tr
La Rioja|Argentina|-29.41|-66.85|America/Argentina/La_Rioja|la rioja|argentina ar
Foggia|Apulia, Italy|41.46|15.56|Europe/Rome|foggia|apulia italy it
Ilam|Iran|33.63|46.43|Asia/Tehran|ilam|iran ir
Willemstad|Curacao|12.2|-69.02|America/Curacao|willemstad|curacao cw
Rondonopolis|Mato Grosso, Brazil|-16.469|-54.64|America/Cuiaba|rondonopolis|mato grosso brazil br
Ambala|Haryana, India|30.32|76.82|Asia/Kolkata|ambala|haryana india in
Regensburg|Bayern, Germany|49.02|12.12|Europe/Berlin|regensburg|bayern germany de
Ulm|Baden-Württemberg, Germany|48.4|10|Europe/Berlin|ulm|baden wurttemberg germany de
Mary|Turkmenistan|37.6|61.833|Asia/Ashgabat|mary|turkmenistan tm
Limoges|Limousin, France|45.83|1.25|Europe/Paris|limoges|limousin france fr
Nyiregyhaza|Szabolcs-Szatmár-Bereg, Hungary|47.965|21.719|Europe/Budapest|nyiregyhaza|szabolcs szatmar bereg hungary hu
Cienfuegos|Cuba|22.144|-80.44|America/Havana|cienfuegos|cuba cu
Pisa|Toscana, Italy|43.72|10.4|Europe/Rome|pisa|toscana italy it
Valdivia|Los Ríos, Chile|-39.795|-73.245|America/Santiago|valdivia|los rios chile cl
Hanzhong|Shaanxi, China|33.13|107.03|Asia/Shanghai|hanzhong|shaanxi china cn
Moundou|Logone Oriental, Chad|8.55|16.09|Africa/Ndjamena|moundou|logone oriental chad td
Krishnanagar|West Bengal, India|23.38|88.53|Asia/Kolkata|krishnanagar|west bengal india in
Tabora|Tanzania|-5.02|32.8|Africa/Dar_es_Salaam|tabora|tanzania tz
Guangshui|Hubei, China|31.62|114|Asia/Shanghai|guangshui|hubei china cn
Medea|Médéa, Algeria|36.27|2.77|Africa/Algiers|medea|algeria dz
Gonbad-e Kavus|Golestan, Iran|37.252|55.171|Asia/Tehran|gonbad e kavus|golestan iran ir
Saveh|Markazi, Iran|35.022|50.331|Asia/Tehran|saveh|markazi iran ir
Dali|Yunnan, China|25.7|100.18|Asia/Shanghai|dali|yunnan china cn
Pensacola|Florida, United States of America|30.421|-87.217|America/Chicago|pensacola|florida united states of america us fl usa
Aix-en-Provence|Provence-Alpes-Côte-d'Azur, France|43.52|5.45|Europe/Paris|aix en provence|alpes cote dazur france fr
Tarakan|Kalimantan Timur, Indonesia|3.3|117.633|Asia/Makassar|tarakan|kalimantan timur indonesia id
Mahajanga|Madagascar|-15.67|46.345|Indian/Antananarivo|mahajanga|madagascar mg
Rustenburg|North West, South Africa|-25.65|27.24|Africa/Johannesburg|rustenburg|north west south africa za
Livorno|Toscana, Italy|43.551|10.302|Europe/Rome|livorno|toscana italy it
Osorno|Los Lagos, Chile|-40.57|-73.16|America/Santiago|osorno|los lagos chile cl
Evansville|Indiana, United States of America|37.975|-87.556|America/Chicago|evansville|indiana united states of america us in usa
Dourados|Mato Grosso do Sul, Brazil|-22.23|-54.81|America/Campo_Grande|dourados|mato grosso do sul brazil br
Roanoke|Virginia, United States of America|37.271|-79.942|America/New_York|roanoke|virginia united states of america us va usa
Cabo de Santo Agostinho|Pernambuco, Brazil|-8.29|-35.03|America/Recife|cabo de santo agostinho|pernambuco brazil br
Ternate|Maluku Utara, Indonesia|0.793|127.363|Asia/Jayapura|ternate|maluku utara indonesia id
Pasadena|California, United States of America|34.16|-118.139|America/Los_Angeles|pasadena|california united states of america us ca usa
Kissimmee|Florida, United States of America|28.292|-81.408|America/New_York|kissimmee|florida united states of america us fl usa
Waukegan|Illinois, United States of America|42.364|-87.845|America/Chicago|waukegan|illinois united states of america us il usa
Tall Afar|Ninawa, Iraq|36.376|42.45|Asia/Baghdad|tall afar|ninawa iraq iq
Chetumal|Quintana Roo, Mexico|18.5|-88.3|America/Cancun|chetumal|quintana roo mexico mx
Gulu|Aswa, Uganda|2.78|32.28|Africa/Kampala|gulu|aswa uganda ug
Trondheim|Sør-Trøndelag, Norway|63.417|10.417|Europe/Oslo|trondheim|sor trondelag norway no
Dibrugarh|Assam, India|27.483|94.9|Asia/Kolkata|dibrugarh|assam india in
Melun|Île-de-France, France|48.533|2.667|Europe/Paris|melun|ile de france fr
Goma|Nord-Kivu, Congo (Kinshasa)|-1.679|29.222|Africa/Lubumbashi|goma|nord kivu congo kinshasa cd
Tizi-Ouzou|Tizi Ouzou, Algeria|36.8|4.033|Africa/Algiers|tizi ouzou|algeria dz
Kafr el Sheikh|Kafr ash Shaykh, Egypt|31.109|30.936|Africa/Cairo|kafr el sheikh|ash shaykh egypt eg
George|Western Cape, South Africa|-33.95|22.45|Africa/Johannesburg|george|western cape south africa za
Bridgetown|Saint Michael, Barbados|13.102|-59.617|America/Barbados|bridgetown|st michael barbados bb
Tuzla|Bosnia and Herzegovina|44.55|18.68|Europe/Sarajevo|tuzla|bosnia and herzegovina ba
Le Mans|Pays de la Loire, France|48|0.1|Europe/Paris|le mans|pays de la loire france fr
Maykop|Adygey, Russia|44.61|40.12|Europe/Moscow|maykop|adygey russia ru
Man|Dix-Huit Montagnes, Ivory Coast|7.4|-7.55|Africa/Abidjan|man|dix huit montagnes ivory coast ci
Waco|Texas, United States of America|31.549|-97.146|America/Chicago|waco|texas united states of america us tx usa
Rio Grande|Rio Grande do Sul, Brazil|-32.049|-52.12|America/Sao_Paulo|rio grande|do sul brazil br
Denow|Surkhandarya, Uzbekistan|38.277|67.887|Asia/Samarkand|denow|surkhandarya uzbekistan uz
Brest|Bretagne, France|48.39|-4.495|Europe/Paris|brest|bretagne france fr
Tottori|Japan|35.5|134.233|Asia/Tokyo|tottori|japan jp
Peoria|Illinois, United States of America|40.7|-89.67|America/Chicago|peoria|illinois united states of america us il usa
Gejiu|Yunnan, China|23.38|103.15|Asia/Shanghai|gejiu|yunnan china cn
Massawa|Debub, Eritrea|15.61|39.45|Africa/Asmara|massawa|debub eritrea er
Valera|Trujillo, Venezuela|9.32|-70.62|America/Caracas|valera|trujillo venezuela ve
Bechar|Béchar, Algeria|31.611|-2.23|Africa/Algiers|bechar|algeria dz
Surat Thani|Thailand|9.15|99.34|Asia/Bangkok|surat thani|thailand th
Nawabganj|Rajshahi, Bangladesh|24.58|88.35|Asia/Dhaka|nawabganj|rajshahi bangladesh bd
Taitung|Taiwan|22.755|121.14|Asia/Taipei|taitung|taiwan tw
Limbe|Sud-Ouest, Cameroon|4.03|9.19|Africa/Douala|limbe|sud ouest cameroon cm
Isiro|Orientale, Congo (Kinshasa)|2.76|27.62|Africa/Lubumbashi|isiro|orientale congo kinshasa cd
Porlamar|Nueva Esparta, Venezuela|10.96|-63.85|America/Caracas|porlamar|nueva esparta venezuela ve
Benguela|Angola|-12.578|13.407|Africa/Luanda|benguela|angola ao
Perugia|Umbria, Italy|43.11|12.39|Europe/Rome|perugia|umbria italy it
Jieshou|Anhui, China|33.25|115.35|Asia/Shanghai|jieshou|anhui china cn
Ingolstadt|Bayern, Germany|48.77|11.45|Europe/Berlin|ingolstadt|bayern germany de
Mbanza-Ngungu|Bas-Congo, Congo (Kinshasa)|-5.25|14.86|Africa/Kinshasa|mbanza ngungu|bas congo kinshasa cd
Naples|Florida, United States of America|26.142|-81.795|America/New_York|naples|florida united states of america us fl usa
Arnhem|Gelderland, Netherlands|51.988|5.923|Europe/Amsterdam|arnhem|gelderland netherlands nl
Jinchang|Gansu, China|38.496|102.174|Asia/Shanghai|jinchang|gansu china cn
Dawei|Tanintharyi, Myanmar|14.098|98.195|Asia/Rangoon|dawei|tanintharyi myanmar mm
Nongan|Jilin, China|44.43|125.17|Asia/Shanghai|nongan|jilin china cn
Podgorica|Montenegro|42.466|19.266|Europe/Podgorica|podgorica|montenegro me
Daytona Beach|Florida, United States of America|29.211|-81.023|America/New_York|daytona beach|florida united states of america us fl usa
Ussuriysk|Primor'ye, Russia|43.8|132.02|Asia/Vladivostok|ussuriysk|primorye russia ru
Altay|Xinjiang Uygur, China|47.867|88.117|Asia/Urumqi|altay|xinjiang uygur china cn
Settat|Chaouia - Ouardigha, Morocco|33.01|-7.62|Africa/Casablanca|settat|chaouia ouardigha morocco ma
Banyuwangi|Jawa Timur, Indonesia|-8.195|114.37|Asia/Jakarta|banyuwangi|jawa timur indonesia id
Gyumri|Shirak, Armenia|40.789|43.847|Asia/Yerevan|gyumri|shirak armenia am
Peterborough|United Kingdom|52.58|-0.25|Europe/London|peterborough|united kingdom gb uk england scotland wales britain
Hancheng|Shaanxi, China|35.47|110.43|Asia/Shanghai|hancheng|shaanxi china cn
El Manaqil|Gezira, Sudan|14.25|32.98|Africa/Khartoum|el manaqil|gezira sudan sd
Reykjavík|Suðurnes, Iceland|64.15|-21.95|Atlantic/Reykjavik|reykjavik|sudurnes iceland is
Lajes|Santa Catarina, Brazil|-27.81|-50.31|America/Sao_Paulo|lajes|santa catarina brazil br
Sonsonate|El Salvador|13.72|-89.73|America/El_Salvador|sonsonate|el salvador sv
Tunja|Boyacá, Colombia|5.55|-73.37|America/Bogota|tunja|boyaca colombia co
Tartus|Syria|34.885|35.887|Asia/Damascus|tartus|syria sy
Cape Coast|Central, Ghana|5.11|-1.25|Africa/Accra|cape coast|central ghana gh
Kumbakonam|Tamil Nadu, India|10.98|79.4|Asia/Kolkata|kumbakonam|tamil nadu india in
Otaru|Hokkaido, Japan|43.189|140.978|Asia/Tokyo|otaru|hokkaido japan jp
Dunhuang|Gansu, China|40.143|94.662|Asia/Shanghai|dunhuang|gansu china cn
Ajdabiya|Libya|30.77|20.22|Africa/Tripoli|ajdabiya|libya ly
Ipswich|Suffolk, United Kingdom|52.07|1.17|Europe/London|ipswich|suffolk united kingdom gb uk england scotland wales britain
Erie|Pennsylvania, United States of America|42.13|-80.085|America/New_York|erie|pennsylvania united states of america us pa usa
Denton|Texas, United States of America|33.216|-97.129|America/Chicago|denton|texas united states of america us tx usa
Cajamarca|Peru|-7.15|-78.53|America/Lima|cajamarca|peru pe
Batumi|Ajaria, Georgia|41.6|41.63|Asia/Tbilisi|batumi|ajaria georgia ge
San Francisco de Macoris|Duarte, Dominican Republic|19.3|-70.25|America/Santo_Domingo|san francisco de macoris|duarte dominican republic do
Chincha Alta|Ica, Peru|-13.42|-76.14|America/Lima|chincha alta|ica peru pe
Ras al Khaymah|Ras Al Khaymah, United Arab Emirates|25.792|55.943|Asia/Dubai|ras al khaymah|united arab emirates ae uae
Atbara|River Nile, Sudan|17.71|33.98|Africa/Khartoum|atbara|river nile sudan sd
Tiruvannamalai|Tamil Nadu, India|12.26|79.1|Asia/Kolkata|tiruvannamalai|tamil nadu india in
La Ceiba|Atlántida, Honduras|15.763|-86.797|America/Tegucigalpa|la ceiba|atlantida honduras hn
Pabna|Rajshahi, Bangladesh|24|89.25|Asia/Dhaka|pabna|rajshahi bangladesh bd
Mendefera|Maekel, Eritrea|14.886|38.816|Africa/Asmara|mendefera|adi ugri maekel eritrea er
Livingstone|Southern, Zambia|-17.86|25.86|Africa/Lusaka|livingstone|southern zambia zm
Pec|Moravicki, Serbia|43.89|20.33|Europe/Belgrade|pec|moravicki serbia rs
Piedras Negras|Coahuila, Mexico|28.708|-100.532|America/Matamoros|piedras negras|coahuila mexico mx
Tiraspol|Bender, Moldova|46.853|29.64|Europe/Chisinau|tiraspol|bender moldova md
Mufulira|Copperbelt, Zambia|-12.55|28.26|Africa/Lusaka|mufulira|copperbelt zambia zm
Stavanger|Rogaland, Norway|58.97|5.68|Europe/Oslo|stavanger|rogaland norway no
Appleton|Wisconsin, United States of America|44.269|-88.401|America/Chicago|appleton|wisconsin united states of america us wi usa
Brikama|Banjul, The Gambia|13.28|-16.66|Africa/Banjul|brikama|banjul the gambia gm
Nizhenvartovsk|Khanty-Mansiy, Russia|60.935|76.58|Asia/Yekaterinburg|nizhenvartovsk|khanty mansiy russia ru
Rio Cuarto|Córdoba, Argentina|-33.13|-64.35|America/Argentina/Cordoba|rio cuarto|cordoba argentina ar
Ordu|Turkey|41|37.87|Europe/Istanbul|ordu|turkey tr
Bata|Litoral, Equatorial Guinea|1.87|9.77|Africa/Malabo|bata|litoral equatorial guinea gq
Sarh|Mandoul, Chad|9.15|18.39|Africa/Ndjamena|sarh|mandoul chad td
Lishui|Zhejiang, China|28.45|119.9|Asia/Shanghai|lishui|zhejiang china cn
Melitopol|Zaporizhzhya, Ukraine|46.838|35.377|Europe/Zaporozhye|melitopol|zaporizhzhya ukraine ua
Phan Rang|Ninh Thuận, Vietnam|11.567|108.983|Asia/Ho_Chi_Minh|phan rang|ninh thuan vietnam vn
Kolar|Karnataka, India|13.134|78.133|Asia/Kolkata|kolar|karnataka india in
Jiayuguan|Gansu, China|39.82|98.3|Asia/Shanghai|jiayuguan|gansu china cn
Los Angeles|Bío-Bío, Chile|-37.46|-72.36|America/Santiago|los angeles|bio chile cl
Matanzas|Cuba|23.042|-81.577|America/Havana|matanzas|cuba cu
Lafayette|Louisiana, United States of America|30.2|-92.02|America/Chicago|lafayette|louisiana united states of america us la usa
Zalantun|Nei Mongol, China|48|122.72|Asia/Shanghai|zalantun|nei mongol china cn
Paranagua|Paraná, Brazil|-25.528|-48.534|America/Sao_Paulo|paranagua|parana brazil br
Balti|Moldova|47.759|27.905|Europe/Chisinau|balti|moldova md
Santa Barbara|California, United States of America|34.435|-119.72|America/Los_Angeles|santa barbara|california united states of america us ca usa
Leon|Castilla y León, Spain|42.58|-5.57|Europe/Madrid|leon|castilla y spain es
Souk Ahras|Algeria|36.29|7.95|Africa/Algiers|souk ahras|algeria dz
Saida|Saïda, Algeria|34.84|0.14|Africa/Algiers|saida|algeria dz
Caxias|Maranhão, Brazil|-4.833|-43.35|America/Fortaleza|caxias|maranhao brazil br
Baia Mare|Maramures, Romania|47.659|23.579|Europe/Bucharest|baia mare|maramures romania ro
Sherbrooke|Québec, Canada|45.4|-71.9|America/Montreal|sherbrooke|quebec canada ca
's-Hertogenbosch|Noord-Brabant, Netherlands|51.683|5.317|Europe/Amsterdam|s hertogenbosch|noord brabant netherlands nl
Bordj Bou Arreridj|Bordj Bou Arréridj, Algeria|36.059|4.63|Africa/Algiers|bordj bou arreridj|algeria dz
Iraklio|Kriti, Greece|35.325|25.13|Europe/Athens|iraklio|kriti greece gr
Esmeraldas|Ecuador|0.93|-79.67|America/Guayaquil|esmeraldas|ecuador ec
Nevinnomyssk|Stavropol', Russia|44.62|41.95|Europe/Moscow|nevinnomyssk|stavropol russia ru
Uzhgorod|Transcarpathia, Ukraine|48.63|22.25|Europe/Uzhgorod|uzhgorod|transcarpathia ukraine ua
Nantou|Taiwan|23.917|120.683|Asia/Taipei|nantou|taiwan tw
Calama|Antofagasta, Chile|-22.45|-68.92|America/Santiago|calama|antofagasta chile cl
Ngaoundere|Adamaoua, Cameroon|7.32|13.58|Africa/Douala|ngaoundere|adamaoua cameroon cm
Kerch|Crimea, Ukraine|45.369|36.488|Europe/Simferopol|kerch|crimea ukraine ua
Kenema|Eastern, Sierra Leone|7.88|-11.19|Africa/Freetown|kenema|eastern sierra leone sl
Bratsk|Irkutsk, Russia|56.157|101.615|Asia/Irkutsk|bratsk|irkutsk russia ru
Innsbruck|Tirol, Austria|47.28|11.41|Europe/Vienna|innsbruck|tirol austria at
Mostar|Herzegovina-Neretva, Bosnia and Herzegovina|43.35|17.82|Europe/Sarajevo|mostar|herzegovina neretva bosnia and ba
Phitsanulok|Thailand|16.828|100.273|Asia/Bangkok|phitsanulok|thailand th
Yunxian|Hubei, China|32.808|110.814|Asia/Shanghai|yunxian|hubei china cn
Vallejo|California, United States of America|38.112|-122.258|America/Los_Angeles|vallejo|california united states of america us ca usa
Birganj|Narayani, Nepal|27|84.867|Asia/Kathmandu|birganj|narayani nepal np
Awasa|Southern Nations, Nationalities and Peoples, Ethiopia|7.06|38.477|Africa/Addis_Ababa|awasa|southern nations nationalities and peoples ethiopia et
Macae|Rio de Janeiro, Brazil|-22.38|-41.79|America/Sao_Paulo|macae|rio de janeiro brazil br
Fort Pierce|Florida, United States of America|27.447|-80.326|America/New_York|ft pierce|florida united states of america us fl usa
Elbasan|Albania|41.122|20.084|Europe/Tirane|elbasan|albania al
Bose|Guangxi, China|23.9|106.613|Asia/Shanghai|bose|guangxi china cn
San Juan del Rio|Querétaro, Mexico|20.38|-100|America/Mexico_City|san juan del rio|queretaro mexico mx
La Vega|Dominican Republic|19.217|-70.517|America/Santo_Domingo|la vega|dominican republic do
Concordia|Entre Ríos, Argentina|-31.39|-58.03|America/Argentina/Cordoba|concordia|entre rios argentina ar
Chinandega|Nicaragua|12.63|-87.13|America/Managua|chinandega|nicaragua ni
Oulu|Northern Ostrobothnia, Finland|65|25.47|Europe/Helsinki|oulu|northern ostrobothnia finland fi
Luanshya|Copperbelt, Zambia|-13.133|28.4|Africa/Lusaka|luanshya|copperbelt zambia zm
Masjed Soleyman|Khuzestan, Iran|31.98|49.3|Asia/Tehran|masjed soleyman|khuzestan iran ir
Blitar|Jawa Timur, Indonesia|-8.07|112.15|Asia/Jakarta|blitar|jawa timur indonesia id
Kislovodsk|Stavropol', Russia|43.91|42.72|Europe/Moscow|kislovodsk|stavropol russia ru
Kadugli|South Kordufan, Sudan|11.01|29.7|Africa/Khartoum|kadugli|south kordufan sudan sd
Durres|Durrës, Albania|41.318|19.448|Europe/Tirane|durres|albania al
Rivera|Uruguay|-30.9|-55.56|America/Montevideo|rivera|uruguay uy
Gyor|Gyor-Moson-Sopron, Hungary|47.7|17.63|Europe/Budapest|gyor|moson sopron hungary hu
Qairouan|Kairouan, Tunisia|35.68|10.1|Africa/Tunis|qairouan|kairouan tunisia tn
Cairns|Queensland, Australia|-16.888|145.763|Australia/Brisbane|cairns|queensland australia au
Novokuybishevsk|Samara, Russia|53.12|49.92|Europe/Samara|novokuybishevsk|samara russia ru
Siauliai|Šiauliai, Lithuania|55.939|23.325|Europe/Vilnius|siauliai|lithuania lt
Guanare|Portuguesa, Venezuela|9.05|-69.75|America/Caracas|guanare|portuguesa venezuela ve
Serpukhov|Moskovsskaya, Russia|54.93|37.43|Europe/Moscow|serpukhov|moskovsskaya russia ru
Suva|Central, Fiji|-18.133|178.442|Pacific/Fiji|suva|central fiji fj
Brugge|Belgium|51.22|3.23|Europe/Brussels|brugge|belgium be
Jequie|Bahia, Brazil|-13.85|-40.08|America/Bahia|jequie|bahia brazil br
Tra Vinh|Trà Vinh, Vietnam|9.934|106.334|Asia/Ho_Chi_Minh|tra vinh|vietnam vn
Kumba|Sud-Ouest, Cameroon|4.64|9.44|Africa/Douala|kumba|sud ouest cameroon cm
Pilibhit|Uttar Pradesh, India|28.64|79.81|Asia/Kolkata|pilibhit|uttar pradesh india in
Buzau|Romania|45.157|26.807|Europe/Bucharest|buzau|romania ro
Ocumare del Tuy|Miranda, Venezuela|10.12|-66.78|America/Caracas|ocumare del tuy|miranda venezuela ve
Gottingen|Niedersachsen, Germany|51.52|9.92|Europe/Berlin|gottingen|niedersachsen germany de
Independence|Missouri, United States of America|39.091|-94.415|America/Chicago|independence|missouri united states of america us mo usa
Abohar|Punjab, India|30.12|74.29|Asia/Kolkata|abohar|punjab india in
Ninh Binh|Ninh Bình, Vietnam|20.254|105.975|Asia/Ho_Chi_Minh|ninh binh|vietnam vn
Uppsala|Sweden|59.86|17.64|Europe/Stockholm|uppsala|sweden se
Kolomna|Moskovsskaya, Russia|55.08|38.785|Europe/Moscow|kolomna|moskovsskaya russia ru
Orsha|Vitsyebsk, Belarus|54.515|30.422|Europe/Minsk|orsha|vitsyebsk belarus by
Orekhovo-Zuevo|Moskovsskaya, Russia|55.82|38.98|Europe/Moscow|orekhovo zuevo|moskovsskaya russia ru
Masaya|Nicaragua|11.969|-86.095|America/Managua|masaya|nicaragua ni
Ormac|Leyte, Philippines|11.064|124.608|Asia/Manila|ormac|leyte philippines ph
Ghazni|Afghanistan|33.563|68.418|Asia/Kabul|ghazni|afghanistan af
Suhar|Al Batnah, Oman|24.362|56.734|Asia/Muscat|suhar|al batnah oman om
Tokat|Turkey|40.306|36.563|Europe/Istanbul|tokat|turkey tr
Opole|Poland|50.685|17.931|Europe/Warsaw|opole|poland pl
Townsville|Queensland, Australia|-19.25|146.77|Australia/Brisbane|townsville|queensland australia au
Shar e Kord|Chahar Mahall and Bakhtiari, Iran|32.321|50.854|Asia/Tehran|shar e kord|chahar mahall and bakhtiari iran ir
Murom|Vladimir, Russia|55.57|42.04|Europe/Moscow|murom|vladimir russia ru
Rashid|Kafr ash Shaykh, Egypt|31.46|30.39|Africa/Cairo|rashid|kafr ash shaykh egypt eg
Baydhabo|Bay, Somalia|3.12|43.65|Africa/Mogadishu|baydhabo|bay somalia so
Jaragua do Sul|Santa Catarina, Brazil|-26.48|-49.1|America/Sao_Paulo|jaragua do sul|santa catarina brazil br
York|Pennsylvania, United States of America|39.963|-76.728|America/New_York|york|pennsylvania united states of america us pa usa
Kalamazoo|Michigan, United States of America|42.292|-85.587|America/Detroit|kalamazoo|michigan united states of america us mi usa
Treviso|Veneto, Italy|45.67|12.24|Europe/Rome|treviso|veneto italy it
Perpignan|Languedoc-Roussillon, France|42.7|2.9|Europe/Paris|perpignan|languedoc roussillon france fr
Quchan|Razavi Khorasan, Iran|37.112|58.501|Asia/Tehran|quchan|razavi khorasan iran ir
Zonguldak|Zinguldak, Turkey|41.43|31.78|Europe/Istanbul|zonguldak|zinguldak turkey tr
Play Ku|Gia Lai, Vietnam|13.983|108|Asia/Ho_Chi_Minh|play ku|gia lai vietnam vn
Cambridge|Cambridgeshire, United Kingdom|52.2|0.117|Europe/London|cambridge|cambridgeshire united kingdom gb uk england scotland wales britain
Sakakah|Al Jawf, Saudi Arabia|30|40.133|Asia/Riyadh|sakakah|al jawf saudi arabia sa
Stara Zagora|Bulgaria|42.423|25.623|Europe/Sofia|stara zagora|bulgaria bg
Jima|Addis Ababa, Ethiopia|7.68|36.83|Africa/Addis_Ababa|jima|addis ababa ethiopia et
Namibe|Angola|-15.19|12.16|Africa/Luanda|namibe|angola ao
Xai-Xai|Gaza, Mozambique|-25.04|33.64|Africa/Maputo|xai xai|gaza mozambique mz
Bumba|Équateur, Congo (Kinshasa)|2.19|22.46|Africa/Kinshasa|bumba|equateur congo kinshasa cd
Divo|Sud-Bandama, Ivory Coast|5.839|-5.36|Africa/Abidjan|divo|sud bandama ivory coast ci
Ibarra|Imbabura, Ecuador|0.36|-78.13|America/Guayaquil|ibarra|imbabura ecuador ec
Barysaw|Minsk, Belarus|54.226|28.492|Europe/Minsk|barysaw|minsk belarus by
Bremerhaven|Bremen, Germany|53.55|8.58|Europe/Berlin|bremerhaven|bremen germany de
Albacete|Castilla-La Mancha, Spain|39|-1.87|Europe/Madrid|albacete|castilla la mancha spain es
Bizerte|Tunisia|37.29|9.855|Africa/Tunis|bizerte|tunisia tn
Nema|Hodh ech Chargui, Mauritania|16.617|-7.25|Africa/Nouakchott|nema|hodh ech chargui mauritania mr
Fargo|North Dakota, United States of America|46.877|-96.789|America/Chicago|fargo|north dakota united states of america us nd usa
Al Marj|Al Hizam Al Akhdar, Libya|32.5|20.83|Africa/Tripoli|al marj|hizam akhdar libya ly
Entebbe|Wakiso, Uganda|0.06|32.46|Africa/Kampala|entebbe|wakiso uganda ug
Lira|Uganda|2.26|32.89|Africa/Kampala|lira|uganda ug
Alipur Duar|West Bengal, India|26.484|89.567|Asia/Kolkata|alipur duar|west bengal india in
Alexandria|Virginia, United States of America|38.82|-77.1|America/New_York|alexandria|virginia united states of america us va usa
Pervouralsk|Sverdlovsk, Russia|56.91|59.955|Asia/Yekaterinburg|pervouralsk|sverdlovsk russia ru
Musoma|Mara, Tanzania|-1.49|33.8|Africa/Dar_es_Salaam|musoma|mara tanzania tz
Wilmington|North Carolina, United States of America|34.226|-77.945|America/New_York|wilmington|north carolina united states of america us nc usa
Hathras|Uttar Pradesh, India|27.6|78.05|Asia/Kolkata|hathras|uttar pradesh india in
Topeka|Kansas, United States of America|39.05|-95.67|America/Chicago|topeka|kansas united states of america us ks usa
Kokshetau|Aqmola, Kazakhstan|53.3|69.42|Asia/Almaty|kokshetau|aqmola kazakhstan kz
Kashmar|Razavi Khorasan, Iran|35.181|58.451|Asia/Tehran|kashmar|razavi khorasan iran ir
Urgentch|Khorezm, Uzbekistan|41.56|60.64|Asia/Samarkand|urgentch|khorezm uzbekistan uz
Koforidua|Eastern, Ghana|6.09|-0.26|Africa/Accra|koforidua|eastern ghana gh
Braganca Paulista|São Paulo, Brazil|-22.95|-46.55|America/Sao_Paulo|braganca paulista|sao paulo brazil br
Tay Ninh|Tây Ninh, Vietnam|11.323|106.147|Asia/Ho_Chi_Minh|tay ninh|vietnam vn
Macheng|Hubei, China|31.18|115.03|Asia/Shanghai|macheng|hubei china cn
Tengchong|Yunnan, China|25.033|98.467|Asia/Shanghai|tengchong|yunnan china cn
Arzamas|Nizhegorod, Russia|55.4|43.8|Europe/Moscow|arzamas|nizhegorod russia ru
Muroran|Hokkaido, Japan|42.35|140.98|Asia/Tokyo|muroran|hokkaido japan jp
Hajjah|Yemen|15.692|43.602|Asia/Aden|hajjah|yemen ye
Gonaives|L'Artibonite, Haiti|19.45|-72.683|America/Port-au-Prince|gonaives|lartibonite haiti ht
Parnaiba|Piauí, Brazil|-2.91|-41.77|America/Fortaleza|parnaiba|piaui brazil br
Sorong|Irian Jaya Barat, Indonesia|-0.855|131.285|Asia/Jayapura|sorong|irian jaya barat indonesia id
Pocos de Caldas|Minas Gerais, Brazil|-21.78|-46.57|America/Sao_Paulo|pocos de caldas|minas gerais brazil br
Ghardaia|Ghardaïa, Algeria|32.49|3.67|Africa/Algiers|ghardaia|algeria dz
Pakokku|Magway, Myanmar|21.332|95.087|Asia/Rangoon|pakokku|magway myanmar mm
Springfield|Illinois, United States of America|39.82|-89.65|America/Chicago|springfield|illinois united states of america us il usa
Castanhal|Pará, Brazil|-1.29|-47.93|America/Belem|castanhal|para brazil br
Shahrud|Semnan, Iran|36.423|54.963|Asia/Tehran|shahrud|semnan iran ir
M'sila|M'Sila, Algeria|35.7|4.545|Africa/Algiers|msila|algeria dz
Pyay|Bago, Myanmar|18.816|95.211|Asia/Rangoon|pyay|bago myanmar mm
Nueva San Salvador|La Libertad, El Salvador|13.674|-89.29|America/El_Salvador|nueva san salvador|la libertad el sv
Ekibastuz|Pavlodar, Kazakhstan|51.73|75.32|Asia/Almaty|ekibastuz|pavlodar kazakhstan kz
Takaoka|Toyama, Japan|36.67|137|Asia/Tokyo|takaoka|toyama japan jp
Marv Dasht|Fars, Iran|29.801|52.821|Asia/Tehran|marv dasht|fars iran ir
Elblag|Warmian-Masurian, Poland|54.19|19.403|Europe/Warsaw|elblag|warmian masurian poland pl
Teziutlan|Puebla, Mexico|19.82|-97.36|America/Mexico_City|teziutlan|puebla mexico mx
Ravenna|Emilia-Romagna, Italy|44.42|12.22|Europe/Rome|ravenna|emilia romagna italy it
Middelburg|Mpumalanga, South Africa|-25.76|29.47|Africa/Johannesburg|middelburg|mpumalanga south africa za
Gilgit|Northern Areas, Pakistan|35.917|74.3|Asia/Karachi|gilgit|northern areas pakistan pk
Besancon|Franche-Comté, France|47.23|6.03|Europe/Paris|besancon|franche comte france fr
Laiwu|Shandong, China|36.2|117.66|Asia/Shanghai|laiwu|shandong china cn
Pindamonhangaba|São Paulo, Brazil|-22.92|-45.47|America/Sao_Paulo|pindamonhangaba|sao paulo brazil br
Andong|Daegu, South Korea|36.566|128.725|Asia/Seoul|andong|daegu south korea kr
Logrono|La Rioja, Spain|42.47|-2.43|Europe/Madrid|logrono|la rioja spain es
Zuwarah|An Nuqat al Khams, Libya|32.934|12.079|Africa/Tripoli|zuwarah|an nuqat al khams libya ly
Higuey|La Altagracia, Dominican Republic|18.616|-68.708|America/Santo_Domingo|higuey|la altagracia dominican republic do
Guelma|Algeria|36.466|7.428|Africa/Algiers|guelma|algeria dz
Yulin|Shaanxi, China|38.283|109.733|Asia/Shanghai|yulin|shaanxi china cn
Guarapuava|Paraná, Brazil|-25.38|-51.48|America/Sao_Paulo|guarapuava|parana brazil br
Alagoinhas|Bahia, Brazil|-12.14|-38.43|America/Bahia|alagoinhas|bahia brazil br
Comodoro Rivadavia|Chubut, Argentina|-45.87|-67.5|America/Argentina/Catamarca|comodoro rivadavia|chubut argentina ar
Indramayu|Jawa Barat, Indonesia|-6.336|108.319|Asia/Jakarta|indramayu|jawa barat indonesia id
My Tho|Tiền Giang, Vietnam|10.35|106.35|Asia/Ho_Chi_Minh|my tho|tien giang vietnam vn
Cartago|Valle del Cauca, Colombia|4.75|-75.91|America/Bogota|cartago|valle del cauca colombia co
Siracusa|Sicily, Italy|37.07|15.29|Europe/Rome|siracusa|sicily italy it
Szekesfehervar|Fejér, Hungary|47.195|18.408|Europe/Budapest|szekesfehervar|fejer hungary hu
Lecce|Apulia, Italy|40.36|18.15|Europe/Rome|lecce|apulia italy it
Yilan|Taiwan|24.75|121.75|Asia/Taipei|yilan|taiwan tw
Pati|Jawa Tengah, Indonesia|-6.742|111.035|Asia/Jakarta|pati|jawa tengah indonesia id
Les Cayes|Sud, Haiti|18.2|-73.75|America/Port-au-Prince|les cayes|sud haiti ht
Baramula|Jammu and Kashmir, India|34.2|74.35|Asia/Kolkata|baramula|jammu and kashmir india in
Volgodonsk|Rostov, Russia|47.51|42.16|Europe/Moscow|volgodonsk|rostov russia ru
Panevežys|Panevezio, Lithuania|55.74|24.37|Europe/Vilnius|panevezys|panevezio lithuania lt
Maastricht|Limburg, Netherlands|50.853|5.677|Europe/Amsterdam|maastricht|limburg netherlands nl
Ciego de Avila|Ciego de Ávila, Cuba|21.84|-78.762|America/Havana|ciego de avila|cuba cu
Ash Shatrah|Dhi-Qar, Iraq|31.418|46.177|Asia/Baghdad|ash shatrah|dhi qar iraq iq
Dar'a|Dar’a, Syria|32.625|36.105|Asia/Damascus|dara|syria sy
Tete|Mozambique|-16.17|33.58|Africa/Maputo|tete|mozambique mz
Neftekamsk|Bashkortostan, Russia|56.084|54.263|Asia/Yekaterinburg|neftekamsk|bashkortostan russia ru
Clarksville|Tennessee, United States of America|36.53|-87.359|America/Chicago|clarksville|tennessee united states of america us tn usa
Loja|Ecuador|-3.99|-79.21|America/Guayaquil|loja|ecuador ec
Lazaro Cardenas|Michoacán, Mexico|17.959|-102.2|America/Mexico_City|lazaro cardenas|michoacan mexico mx
Shkoder|Shkodër, Albania|42.068|19.519|Europe/Tirane|shkoder|albania al
Girardot|Cundinamarca, Colombia|4.31|-74.81|America/Bogota|girardot|cundinamarca colombia co
Ferrara|Emilia-Romagna, Italy|44.85|11.61|Europe/Rome|ferrara|emilia romagna italy it
Carora|Lara, Venezuela|10.19|-70.08|America/Caracas|carora|lara venezuela ve
Erzincan|Turkey|39.753|39.493|Europe/Istanbul|erzincan|turkey tr
Samalut|Al Minya, Egypt|28.3|30.71|Africa/Cairo|samalut|al minya egypt eg
Dimitrovgrad|Ul'yanovsk, Russia|54.25|49.56|Europe/Ulyanovsk|dimitrovgrad|ulyanovsk russia ru
Songea|Ruvuma, Tanzania|-10.68|35.65|Africa/Dar_es_Salaam|songea|ruvuma tanzania tz
Itapetininga|São Paulo, Brazil|-23.59|-48.04|America/Sao_Paulo|itapetininga|sao paulo brazil br
Yala|Thailand|6.55|101.285|Asia/Bangkok|yala|thailand th
Pinsk|Brest, Belarus|52.128|26.094|Europe/Minsk|pinsk|brest belarus by
Nusaybin|Mardin, Turkey|37.075|41.218|Europe/Istanbul|nusaybin|mardin turkey tr
Ft. Myers|Florida, United States of America|26.64|-81.86|America/New_York|ft myers|florida united states of america us fl usa
Mudon|Mon, Myanmar|16.262|97.721|Asia/Rangoon|mudon|mon myanmar mm
Miaoli|Taiwan|24.57|120.82|Asia/Taipei|miaoli|taiwan tw
Killeen|Texas, United States of America|31.117|-97.727|America/Chicago|killeen|texas united states of america us tx usa
Larissa|Thessalia, Greece|39.63|22.42|Europe/Athens|larissa|thessalia greece gr
Shendi|River Nile, Sudan|16.68|33.42|Africa/Khartoum|shendi|river nile sudan sd
Sogamoso|Boyacá, Colombia|5.72|-72.94|America/Bogota|sogamoso|boyaca colombia co
College Station|Texas, United States of America|30.628|-96.334|America/Chicago|college station|texas united states of america us tx usa
Puerto Plata|Dominican Republic|19.79|-70.69|America/Santo_Domingo|puerto plata|dominican republic do
Sri Vijaya Puram|Andaman and Nicobar, India|11.667|92.736|Asia/Kolkata|sri vijaya puram|andaman and nicobar india in
Olmaliq|Tashkent, Uzbekistan|40.85|69.595|Asia/Tashkent|olmaliq|tashkent uzbekistan uz
Huelva|Andalucía, Spain|37.25|-6.93|Europe/Madrid|huelva|andalucia spain es
Zarzis|Médenine, Tunisia|33.51|11.1|Africa/Tunis|zarzis|medenine tunisia tn
Carupano|Sucre, Venezuela|10.67|-63.23|America/Caracas|carupano|sucre venezuela ve
Sudbury|Ontario, Canada|46.5|-80.967|America/Toronto|sudbury|ontario canada ca
Nikopol|Dnipropetrovs'k, Ukraine|47.567|34.406|Europe/Kyiv|nikopol|dnipropetrovsk ukraine ua
Amiens|Picardie, France|49.9|2.3|Europe/Paris|amiens|picardie france fr
Shuangcheng|Heilongjiang, China|45.35|126.28|Asia/Shanghai|shuangcheng|heilongjiang china cn
Qomsheh|Esfahan, Iran|32.011|51.86|Asia/Tehran|qomsheh|esfahan iran ir
Carpina|Pernambuco, Brazil|-7.84|-35.26|America/Recife|carpina|pernambuco brazil br
Trois-Rivières|Québec, Canada|46.35|-72.55|America/Montreal|trois rivieres|quebec canada ca
Lysychansk|Luhans'k, Ukraine|48.92|38.427|Europe/Kyiv|lysychansk|luhansk ukraine ua
Almetyevsk|Tatarstan, Russia|54.9|52.32|Europe/Moscow|almetyevsk|tatarstan russia ru
Nakhon Pathom|Thailand|13.818|100.064|Asia/Bangkok|nakhon pathom|thailand th
Semnan|Iran|35.555|53.374|Asia/Tehran|semnan|iran ir
Bintulu|Sarawak, Malaysia|3.166|113.036|Asia/Kuching|bintulu|sarawak malaysia my
Niagara Falls|New York, United States of America|43.095|-79.037|America/New_York|niagara falls|new york united states of america us ny usa
Setubal|Lisboa, Portugal|38.53|-8.9|Europe/Lisbon|setubal|lisboa portugal pt
Cape Coral|Florida, United States of America|26.603|-81.98|America/New_York|cape coral|florida united states of america us fl usa
Copiapo|Atacama, Chile|-27.36|-70.34|America/Santiago|copiapo|atacama chile cl
Langsa|Aceh, Indonesia|4.674|97.966|Asia/Jakarta|langsa|aceh indonesia id
San Nicolas|Ciudad de Buenos Aires, Argentina|-33.33|-60.24|America/Argentina/Buenos_Aires|san nicolas|ciudad de buenos aires argentina ar
Boke|Guinea|10.94|-14.3|Africa/Conakry|boke|guinea gn
Abeche|Ouaddaï, Chad|13.84|20.83|Africa/Ndjamena|abeche|ouaddai chad td
Wilmington|Delaware, United States of America|39.746|-75.547|America/New_York|wilmington|delaware united states of america us de usa
Xilinhot|Nei Mongol, China|43.944|116.044|Asia/Shanghai|xilinhot|nei mongol china cn
Navajoa|Sonora, Mexico|27.082|-109.455|America/Hermosillo|navajoa|sonora mexico mx
Gharyan|Mizdah, Libya|32.17|13.02|Africa/Tripoli|gharyan|mizdah libya ly
Buizhou|Shandong, China|37.37|118.02|Asia/Shanghai|buizhou|shandong china cn
Sri Jawewardenepura Kotte|Colombo, Sri Lanka|6.9|79.95|Asia/Colombo|sri jawewardenepura kotte|colombo lanka lk
Yelets|Lipetsk, Russia|52.58|38.5|Europe/Moscow|yelets|lipetsk russia ru
Idlib|Syria|35.93|36.632|Asia/Damascus|idlib|syria sy
Badajoz|Extremadura, Spain|38.88|-6.97|Europe/Madrid|badajoz|extremadura spain es
Girga|Suhaj, Egypt|26.33|31.88|Africa/Cairo|girga|suhaj egypt eg
St. John’s|Newfoundland and Labrador, Canada|47.585|-52.681|America/St_Johns|st johns|newfoundland and labrador canada ca
Nabeul|Tunisia|36.46|10.73|Africa/Tunis|nabeul|tunisia tn
Tuguegarao|Cagayan, Philippines|17.613|121.727|Asia/Manila|tuguegarao|cagayan philippines ph
Son Tay|Hà Tây, Vietnam|21.138|105.505|Asia/Ho_Chi_Minh|son tay|ha vietnam vn
New Bedford|Massachusetts, United States of America|41.656|-70.945|America/New_York|new bedford|massachusetts united states of america us ma usa
Myitkyina|Kachin, Myanmar|25.36|97.393|Asia/Rangoon|myitkyina|kachin myanmar mm
Zakho|Dihok, Iraq|37.145|42.687|Asia/Baghdad|zakho|dihok iraq iq
Taonan|Jilin, China|45.33|122.78|Asia/Shanghai|taonan|jilin china cn
Scranton|Pennsylvania, United States of America|41.409|-75.663|America/New_York|scranton|pennsylvania united states of america us pa usa
Visalia|California, United States of America|36.325|-119.316|America/Los_Angeles|visalia|california united states of america us ca usa
Larache|Tanger - Tétouan, Morocco|35.2|-6.16|Africa/Casablanca|larache|tanger tetouan morocco ma
Lhokseumawe|Aceh, Indonesia|5.191|97.141|Asia/Jakarta|lhokseumawe|aceh indonesia id
Edinburg|Texas, United States of America|26.303|-98.16|America/Chicago|edinburg|texas united states of america us tx usa
Sullana|Piura, Peru|-4.89|-80.68|America/Lima|sullana|piura peru pe
Edirne|Turkey|41.67|26.57|Europe/Istanbul|edirne|turkey tr
Lubango|Huíla, Angola|-14.91|13.49|Africa/Luanda|lubango|huila angola ao
Siirt|Turkey|37.944|41.933|Europe/Istanbul|siirt|turkey tr
Ad Damazin|Blue Nile, Sudan|11.77|34.35|Africa/Khartoum|ad damazin|ed blue nile sudan sd
Kuito|Bié, Angola|-12.38|16.94|Africa/Luanda|kuito|bie angola ao
Zhijiang|Hunan, China|27.441|109.678|Asia/Shanghai|zhijiang|hunan china cn
Zielona Gora|Lubusz, Poland|51.95|15.5|Europe/Warsaw|zielona gora|lubusz poland pl
Ayutthaya|Phra Nakhon Si Ayutthaya, Thailand|14.359|100.568|Asia/Bangkok|ayutthaya|phra nakhon si thailand th
Bærum|Akershus, Norway|59.913|11.347|Europe/Oslo|baerum|akershus norway no
Sarnia|Ontario, Canada|42.967|-82.4|America/Toronto|sarnia|ontario canada ca
Norman|Oklahoma, United States of America|35.228|-97.344|America/Chicago|norman|oklahoma united states of america us ok usa
Botosani|Romania|47.748|26.66|Europe/Bucharest|botosani|romania ro
Ourense|Galicia, Spain|42.33|-7.87|Europe/Madrid|ourense|galicia spain es
Karabuk|Zinguldak, Turkey|41.2|32.6|Europe/Istanbul|karabuk|zinguldak turkey tr
Port-Gentil|Ogooué-Maritime, Gabon|-0.72|8.78|Africa/Libreville|port gentil|ogooue maritime gabon ga
Maxixe|Inhambane, Mozambique|-23.866|35.389|Africa/Maputo|maxixe|inhambane mozambique mz
Kitale|Rift Valley, Kenya|1.03|34.99|Africa/Nairobi|kitale|rift valley kenya ke
Riohacha|La Guajira, Colombia|11.54|-72.91|America/Bogota|riohacha|la guajira colombia co
Yei|Central Equatoria, South Sudan|4.09|30.68|Africa/Juba|yei|central equatoria south sudan ss
Nefteyugansk|Khanty-Mansiy, Russia|61.078|72.703|Asia/Yekaterinburg|nefteyugansk|khanty mansiy russia ru
Mojokerto|Jawa Timur, Indonesia|-7.47|112.43|Asia/Jakarta|mojokerto|jawa timur indonesia id
Achinsk|Krasnoyarsk, Russia|56.27|90.5|Asia/Krasnoyarsk|achinsk|krasnoyarsk russia ru
Satu Mare|Romania|47.792|22.885|Europe/Bucharest|satu mare|romania ro
Ciudad Valles|San Luis Potosí, Mexico|21.98|-99.02|America/Mexico_City|ciudad valles|san luis potosi mexico mx
Bongor|Mayo-Kebbi Est, Chad|10.286|15.387|Africa/Ndjamena|bongor|mayo kebbi est chad td
Hamilton|Auckland, New Zealand|-37.77|175.3|Pacific/Auckland|hamilton|auckland new zealand nz
Juba|Central Equatoria, South Sudan|4.83|31.58|Africa/Juba|juba|central equatoria south sudan ss
Aalborg|Nordjylland, Denmark|57.034|9.917|Europe/Copenhagen|aalborg|nordjylland denmark dk
Nakhon Sawan|Thailand|15.7|100.07|Asia/Bangkok|nakhon sawan|thailand th
Kecskemet|Bács-Kiskun, Hungary|46.9|19.7|Europe/Budapest|kecskemet|bacs kiskun hungary hu
Zwolle|Overijssel, Netherlands|52.524|6.097|Europe/Amsterdam|zwolle|overijssel netherlands nl
Cartago|Costa Rica|9.87|-83.93|America/Costa_Rica|cartago|costa rica cr
Turbat|Baluchistan, Pakistan|25.992|63.072|Asia/Karachi|turbat|baluchistan pakistan pk
Kandy|Sri Lanka|7.28|80.67|Asia/Colombo|kandy|sri lanka lk
Salavat|Bashkortostan, Russia|53.37|55.93|Asia/Yekaterinburg|salavat|bashkortostan russia ru
Iskandar|Tashkent, Uzbekistan|41.551|69.681|Asia/Tashkent|iskandar|tashkent uzbekistan uz
Magway|Myanmar|20.145|94.92|Asia/Rangoon|magway|myanmar mm
Magelang|Jawa Tengah, Indonesia|-7.47|110.18|Asia/Jakarta|magelang|jawa tengah indonesia id
Puno|Callao, Peru|-15.833|-70.033|America/Lima|puno|callao peru pe
Fasa|Fars, Iran|28.972|53.671|Asia/Tehran|fasa|fars iran ir
Gagnoa|Fromager, Ivory Coast|6.15|-5.88|Africa/Abidjan|gagnoa|fromager ivory coast ci
Nsukka|Enugu, Nigeria|6.867|7.383|Africa/Lagos|nsukka|enugu nigeria ng
Rio Largo|Alagoas, Brazil|-9.48|-35.84|America/Maceio|rio largo|alagoas brazil br
Calabozo|Guárico, Venezuela|8.93|-67.44|America/Caracas|calabozo|guarico venezuela ve
Surt|Libya|31.21|16.59|Africa/Tripoli|surt|libya ly
Iguala|Guerrero, Mexico|18.37|-99.54|America/Mexico_City|iguala|guerrero mexico mx
Noyabrsk|Yamal-Nenets, Russia|63.167|75.617|Asia/Yekaterinburg|noyabrsk|yamal nenets russia ru
Manzini|Swaziland|-26.495|31.388|Africa/Mbabane|manzini|swaziland sz
Kankan|Guinea|10.39|-9.31|Africa/Conakry|kankan|guinea gn
Pleven|Bulgaria|43.424|24.613|Europe/Sofia|pleven|bulgaria bg
As Salt|Balqa, Jordan|32.039|35.727|Asia/Amman|as salt|balqa jordan jo
Kelowna|British Columbia, Canada|49.9|-119.483|America/Vancouver|kelowna|british columbia canada ca
Mzuzu|Mzimba, Malawi|-11.46|34.02|Africa/Blantyre|mzuzu|mzimba malawi mw
Dong Hoi|Quảng Bình, Vietnam|17.483|106.6|Asia/Ho_Chi_Minh|dong hoi|quang binh vietnam vn
Bouira|Algeria|36.38|3.9|Africa/Algiers|bouira|algeria dz
Linqing|Hebei, China|36.85|115.68|Asia/Shanghai|linqing|hebei china cn
Daugavpils|Latvia|55.88|26.51|Europe/Riga|daugavpils|latvia lv
Santa Cruz do Sul|Rio Grande do Sul, Brazil|-29.71|-52.44|America/Sao_Paulo|santa cruz do sul|rio grande brazil br
Shizuishan|Ningxia Hui, China|39.233|106.769|Asia/Shanghai|shizuishan|ningxia hui china cn
Cienaga|Magdalena, Colombia|11.01|-74.25|America/Bogota|cienaga|magdalena colombia co
Dali|Shaanxi, China|34.795|109.938|Asia/Shanghai|dali|shaanxi china cn
Pemba|Cabo Delgado, Mozambique|-12.983|40.532|Africa/Maputo|pemba|cabo delgado mozambique mz
Edea|Littoral, Cameroon|3.8|10.12|Africa/Douala|edea|littoral cameroon cm
Tieli|Heilongjiang, China|46.95|128.05|Asia/Shanghai|tieli|heilongjiang china cn
Worcester|Western Cape, South Africa|-33.64|19.44|Africa/Johannesburg|worcester|western cape south africa za
Delicias|Chihuahua, Mexico|28.2|-105.5|America/Chihuahua|delicias|chihuahua mexico mx
Karamay|Xinjiang Uygur, China|45.59|84.86|Asia/Urumqi|karamay|xinjiang uygur china cn
Leeuwarden|Friesland, Netherlands|53.25|5.783|Europe/Amsterdam|leeuwarden|friesland netherlands nl
Phuket|Thailand|7.877|98.382|Asia/Bangkok|phuket|thailand th
Trincomalee|Sri Lanka|8.569|81.233|Asia/Colombo|trincomalee|sri lanka lk
Wenshan|Yunnan, China|23.372|104.25|Asia/Shanghai|wenshan|yunnan china cn
Vryheid|KwaZulu-Natal, South Africa|-27.76|30.79|Africa/Johannesburg|vryheid|kwazulu natal south africa za
Male|Maldives|4.167|73.5|Indian/Maldives|male|maldives mv
Kingston|Ontario, Canada|44.234|-76.483|America/Toronto|kingston|ontario canada ca
Laghouat|Algeria|33.81|2.88|Africa/Algiers|laghouat|algeria dz
Fayetteville|Arkansas, United States of America|36.063|-94.157|America/Chicago|fayetteville|arkansas united states of america us ar usa
Tekirdag|Turkey|40.991|27.51|Europe/Istanbul|tekirdag|turkey tr
Pueblo|Colorado, United States of America|38.28|-104.63|America/Denver|pueblo|colorado united states of america us co usa
Exeter|Devon, United Kingdom|50.7|-3.53|Europe/London|exeter|devon united kingdom gb uk england scotland wales britain
Mascara|Algeria|35.4|0.14|Africa/Algiers|mascara|algeria dz
Umtata|Eastern Cape, South Africa|-31.58|28.79|Africa/Johannesburg|umtata|eastern cape south africa za
Bryan|Texas, United States of America|30.674|-96.37|America/Chicago|bryan|texas united states of america us tx usa
Nazareth|HaZafon, Israel|32.704|35.296|Asia/Jerusalem|nazareth|hazafon israel il
Curico|Maule, Chile|-34.98|-71.24|America/Santiago|curico|maule chile cl
Cerro de Pasco|Pasco, Peru|-10.69|-76.27|America/Lima|cerro de pasco|peru pe
Leninsk Kuznetsky|Kemerovo, Russia|54.66|86.17|Asia/Novokuznetsk|leninsk kuznetsky|kemerovo russia ru
Abilene|Texas, United States of America|32.449|-99.733|America/Chicago|abilene|texas united states of america us tx usa
Bandundu|Congo (Kinshasa)|-3.31|17.38|Africa/Kinshasa|bandundu|congo kinshasa cd
Batticaloa|Sri Lanka|7.717|81.7|Asia/Colombo|batticaloa|sri lanka lk
Tarragona|Cataluña, Spain|41.12|1.25|Europe/Madrid|tarragona|cataluna spain es
Letpadan|Bago, Myanmar|17.782|95.741|Asia/Rangoon|letpadan|bago myanmar mm
Segou|Ségou, Mali|13.44|-6.26|Africa/Bamako|segou|mali ml
Rimnicu Vilcea|Vâlcea, Romania|45.11|24.383|Europe/Bucharest|rimnicu vilcea|valcea romania ro
Beaumont|Texas, United States of America|30.086|-94.102|America/Chicago|beaumont|texas united states of america us tx usa
Koszalin|West Pomeranian, Poland|54.2|16.183|Europe/Warsaw|koszalin|west pomeranian poland pl
Manzanillo|Granma, Cuba|20.344|-77.117|America/Havana|manzanillo|granma cuba cu
Melilla|Spain|35.3|-2.95|Africa/Ceuta|melilla|spain es
Kamyanets-Podilskyy|Khmel'nyts'kyy, Ukraine|48.684|26.581|Europe/Kyiv|kamyanets podilskyy|khmelnytskyy ukraine ua
Garanhuns|Pernambuco, Brazil|-8.89|-36.5|America/Recife|garanhuns|pernambuco brazil br
Golmud|Gansu, China|36.417|94.883|Asia/Shanghai|golmud|gansu china cn
Sergiyev Posad|Moskovsskaya, Russia|56.33|38.17|Europe/Moscow|sergiyev posad|moskovsskaya russia ru
Yakeshi|Nei Mongol, China|49.28|120.73|Asia/Shanghai|yakeshi|nei mongol china cn
Udine|Friuli-Venezia Giulia, Italy|46.07|13.24|Europe/Rome|udine|friuli venezia giulia italy it
Boulder|Colorado, United States of America|40.038|-105.246|America/Denver|boulder|colorado united states of america us co usa
Bataysk|Rostov, Russia|47.137|39.745|Europe/Moscow|bataysk|rostov russia ru
Gibraltar|Gibraltar|36.132|-5.378|Europe/Gibraltar|gibraltar|gi
Goulimine|Guelmim - Es-Semara, Morocco|28.98|-10.07|Africa/Casablanca|goulimine|guelmim es semara morocco ma
Algeciras|Andalucía, Spain|36.127|-5.467|Europe/Madrid|algeciras|andalucia spain es
Matagalpa|Nicaragua|12.917|-85.917|America/Managua|matagalpa|nicaragua ni
Malanje|Angola|-9.54|16.34|Africa/Luanda|malanje|angola ao
Trento|Trentino-Alto Adige, Italy|46.08|11.12|Europe/Rome|trento|trentino alto adige italy it
Kyzyl|Tuva, Russia|51.707|94.383|Asia/Krasnoyarsk|kyzyl|tuva russia ru
Punta Arenas|Magallanes y Antártica Chilena, Chile|-53.165|-70.94|America/Punta_Arenas|punta arenas|magallanes y antartica chilena chile cl
Toliara|Toliary, Madagascar|-23.357|43.69|Indian/Antananarivo|toliara|toliary madagascar mg
Greeley|Colorado, United States of America|40.419|-104.74|America/Denver|greeley|colorado united states of america us co usa
Raba|Nusa Tenggara Barat, Indonesia|-8.45|118.767|Asia/Makassar|raba|nusa tenggara barat indonesia id
Tumbes|Peru|-3.57|-80.46|America/Lima|tumbes|peru pe
Asheville|North Carolina, United States of America|35.601|-82.554|America/New_York|asheville|north carolina united states of america us nc usa
Gandajika|Kasaï-Oriental, Congo (Kinshasa)|-6.74|23.96|Africa/Lubumbashi|gandajika|kasai oriental congo kinshasa cd
Douliou|Yunlin, Taiwan|23.707|120.544|Asia/Taipei|douliou|yunlin taiwan tw
Taungoo|Bago, Myanmar|18.948|96.418|Asia/Rangoon|taungoo|bago myanmar mm
Sadah|Sa’dah, Yemen|16.94|43.85|Asia/Aden|sadah|yemen ye
Assab|Debubawi Keyih Bahri, Eritrea|13.01|42.73|Africa/Asmara|assab|debubawi keyih bahri eritrea er
Racine|Wisconsin, United States of America|42.728|-87.812|America/Chicago|racine|wisconsin united states of america us wi usa
Escuintla|Guatemala|14.3|-90.78|America/Guatemala|escuintla|guatemala gt
Catanduva|São Paulo, Brazil|-21.14|-48.98|America/Sao_Paulo|catanduva|sao paulo brazil br
Nkongsamba|Littoral, Cameroon|4.96|9.94|Africa/Douala|nkongsamba|littoral cameroon cm
Sanming|Fujian, China|26.23|117.58|Asia/Shanghai|sanming|fujian china cn
Macon|Georgia, United States of America|32.85|-83.63|America/New_York|macon|georgia united states of america us ga usa
Hailun|Heilongjiang, China|47.45|126.93|Asia/Shanghai|hailun|heilongjiang china cn
Al Hasakah|Hasaka (Al Haksa), Syria|36.483|40.75|Asia/Damascus|al hasakah|hasaka haksa syria sy
Schenectady|New York, United States of America|42.815|-73.94|America/New_York|schenectady|new york united states of america us ny usa
Uroteppa|Leninabad, Tajikistan|39.922|69.001|Asia/Dushanbe|uroteppa|leninabad tajikistan tj
Nancha|Heilongjiang, China|47.136|129.286|Asia/Shanghai|nancha|heilongjiang china cn
Yaynangyoung|Magway, Myanmar|20.461|94.881|Asia/Rangoon|yaynangyoung|magway myanmar mm
Drobeta-Turnu Severin|Mehedinti, Romania|44.646|22.666|Europe/Bucharest|drobeta turnu severin|mehedinti romania ro
Tongren|Guizhou, China|27.68|109.13|Asia/Shanghai|tongren|guizhou china cn
Montego Bay|Saint James, Jamaica|18.467|-77.917|America/Jamaica|montego bay|st james jamaica jm
Zhezqazghan|Qaraghandy, Kazakhstan|47.78|67.77|Asia/Almaty|zhezqazghan|qaraghandy kazakhstan kz
National City|California, United States of America|32.672|-117.098|America/Los_Angeles|national city|california united states of america us ca usa
Huanghua|Hebei, China|38.37|117.33|Asia/Shanghai|huanghua|hunanghua hebei china cn
Rudny|Qostanay, Kazakhstan|52.953|63.13|Asia/Qyzylorda|rudny|qostanay kazakhstan kz
Al Qamishli|Hasaka (Al Haksa), Syria|37.03|41.23|Asia/Damascus|al qamishli|hasaka haksa syria sy
Adigrat|Tigray, Ethiopia|14.28|39.47|Africa/Addis_Ababa|adigrat|tigray ethiopia et
Gafsa|Tunisia|34.42|8.78|Africa/Tunis|gafsa|tunisia tn
Kitami|Hokkaido, Japan|43.85|143.9|Asia/Tokyo|kitami|hokkaido japan jp
Gera|Thüringen, Germany|50.87|12.07|Europe/Berlin|gera|thuringen germany de
Jalingo|Taraba, Nigeria|8.9|11.36|Africa/Lagos|jalingo|taraba nigeria ng
Potchefstroom|North West, South Africa|-26.7|27.1|Africa/Johannesburg|potchefstroom|north west south africa za
Trang|Thailand|7.563|99.608|Asia/Bangkok|trang|thailand th
Lae|Morobe, Papua New Guinea|-6.733|146.99|Pacific/Port_Moresby|lae|morobe papua new guinea pg
Karaman|Turkey|37.182|33.215|Europe/Istanbul|karaman|turkey tr
Biak|Papua, Indonesia|-1.161|136.048|Asia/Jayapura|biak|papua indonesia id
Darnah|Al Qubbah, Libya|32.765|22.639|Africa/Tripoli|darnah|al qubbah libya ly
Vinh Long|Vietnam|10.256|105.964|Asia/Ho_Chi_Minh|vinh long|vietnam vn
Sennar|Sudan|13.55|33.6|Africa/Khartoum|sennar|sudan sd
Iringa|Tanzania|-7.77|35.69|Africa/Dar_es_Salaam|iringa|tanzania tz
Agadez|Niger|16.996|7.983|Africa/Niamey|agadez|niger ne
Burco|Somaliland|9.52|45.54|Africa/Mogadishu|burco|somaliland 99
Conselheiro Lafaiete|Minas Gerais, Brazil|-20.67|-43.79|America/Sao_Paulo|conselheiro lafaiete|minas gerais brazil br
Sassari|Sardegna, Italy|40.73|8.57|Europe/Rome|sassari|sardegna italy it
Salto|Uruguay|-31.39|-57.969|America/Montevideo|salto|uruguay uy
Piatra-Neamt|Neamt, Romania|46.94|26.383|Europe/Bucharest|piatra neamt|romania ro
Khiwa|Khorezm, Uzbekistan|41.391|60.356|Asia/Samarkand|khiwa|khorezm uzbekistan uz
Fresnillo|Zacatecas, Mexico|23.17|-102.86|America/Mexico_City|fresnillo|zacatecas mexico mx
Apucarana|Paraná, Brazil|-23.55|-51.47|America/Sao_Paulo|apucarana|parana brazil br
Hidalgo del Parral|Chihuahua, Mexico|26.933|-105.667|America/Chihuahua|hidalgo del parral|chihuahua mexico mx
Jau|São Paulo, Brazil|-22.29|-48.57|America/Sao_Paulo|jau|sao paulo brazil br
Zabid|Al Hudaydah, Yemen|14.195|43.316|Asia/Aden|zabid|al hudaydah yemen ye
Bage|Rio Grande do Sul, Brazil|-31.32|-54.1|America/Sao_Paulo|bage|rio grande do sul brazil br
Pouso Alegre|Minas Gerais, Brazil|-22.22|-45.94|America/Sao_Paulo|pouso alegre|minas gerais brazil br
Rochester|Minnesota, United States of America|44.022|-92.47|America/Chicago|rochester|minnesota united states of america us mn usa
Houma|Shanxi, China|35.62|111.21|Asia/Shanghai|houma|shanxi china cn
Hoa Binh|Hòa Bình, Vietnam|20.814|105.338|Asia/Ho_Chi_Minh|hoa binh|vietnam vn
Birnin Kebbi|Kebbi, Nigeria|12.45|4.2|Africa/Lagos|birnin kebbi|nigeria ng
Valparai|Tamil Nadu, India|10.32|76.97|Asia/Kolkata|valparai|tamil nadu india in
Billings|Montana, United States of America|45.788|-108.54|America/Denver|billings|montana united states of america us mt usa
Koutiala|Sikasso, Mali|12.39|-5.47|Africa/Bamako|koutiala|sikasso mali ml
Esteli|Estelí, Nicaragua|13.09|-86.36|America/Managua|esteli|nicaragua ni
Rock Island|Illinois, United States of America|41.493|-90.535|America/Chicago|rock island|illinois united states of america us il usa
Zlin|Kraj Vysocina, Czech Republic|49.23|17.65|Europe/Prague|zlin|kraj vysocina czech republic cz
Drohobych|L'viv, Ukraine|49.344|23.499|Europe/Kyiv|drohobych|lviv ukraine ua
Sancti Spiritus|Sancti Spíritus, Cuba|21.93|-79.443|America/Havana|sancti spiritus|cuba cu
Bontang|Kalimantan Timur, Indonesia|0.133|117.5|Asia/Makassar|bontang|kalimantan timur indonesia id
Maribor|Slovenia|46.54|15.65|Europe/Ljubljana|maribor|slovenia si
Ibri|Al Dhahira, Oman|23.225|56.517|Asia/Muscat|ibri|al dhahira oman om
Barbacena|Minas Gerais, Brazil|-21.22|-43.77|America/Sao_Paulo|barbacena|minas gerais brazil br
Tyler|Texas, United States of America|32.351|-95.301|America/Chicago|tyler|texas united states of america us tx usa
Santa Cruz|California, United States of America|36.972|-122.026|America/Los_Angeles|santa cruz|california united states of america us ca usa
Kamina|Katanga, Congo (Kinshasa)|-8.73|25.01|Africa/Lubumbashi|kamina|katanga congo kinshasa cd
Cherkessk|Karachay-Cherkess, Russia|44.29|42.06|Europe/Moscow|cherkessk|karachay cherkess russia ru
Tan An|Long An, Vietnam|10.534|106.417|Asia/Ho_Chi_Minh|tan an|long vietnam vn
Praia|Cape Verde|14.917|-23.517|Atlantic/Cape_Verde|praia|cape verde cv
Grudziadz|Kuyavian-Pomeranian, Poland|53.48|18.75|Europe/Warsaw|grudziadz|kuyavian pomeranian poland pl
Olympia|Washington, United States of America|47.038|-122.899|America/Los_Angeles|olympia|washington united states of america us wa usa
Mazyr|Homyel', Belarus|52.046|29.272|Europe/Minsk|mazyr|homyel belarus by
Oum el Bouaghi|Algeria|35.85|7.15|Africa/Algiers|oum el bouaghi|algeria dz
San Fernando de Apure|Apure, Venezuela|7.9|-67.47|America/Caracas|san fernando de apure|venezuela ve
Poughkeepsie|New York, United States of America|41.7|-73.921|America/New_York|poughkeepsie|new york united states of america us ny usa
Tuscaloosa|Alabama, United States of America|33.225|-87.544|America/Chicago|tuscaloosa|alabama united states of america us al usa
Jizan|Saudi Arabia|16.907|42.557|Asia/Riyadh|jizan|saudi arabia sa
Elkhart|Indiana, United States of America|41.683|-85.969|America/Indiana/Indianapolis|elkhart|indiana united states of america us in usa
Sabha|Libya|27.033|14.433|Africa/Tripoli|sabha|libya ly
Murfreesboro|Tennessee, United States of America|35.846|-86.39|America/Chicago|murfreesboro|tennessee united states of america us tn usa
Västerås|Västmanland, Sweden|59.63|16.54|Europe/Stockholm|vasteras|vasteraas vastmanland sweden se
Anaco|Anzoátegui, Venezuela|9.44|-64.46|America/Caracas|anaco|anzoategui venezuela ve
Shashemene|Addis Ababa, Ethiopia|7.2|38.59|Africa/Addis_Ababa|shashemene|addis ababa ethiopia et
San Martin|Mendoza, Argentina|-33.07|-68.49|America/Argentina/Mendoza|san martin|mendoza argentina ar
Liberec|Liberecký, Czech Republic|50.8|15.08|Europe/Prague|liberec|liberecky czech republic cz
Barletta|Apulia, Italy|41.32|16.27|Europe/Rome|barletta|apulia italy it
Jena|Thüringen, Germany|50.93|11.58|Europe/Berlin|jena|thuringen germany de
Bloomington|Illinois, United States of America|40.485|-88.994|America/Chicago|bloomington|illinois united states of america us il usa
Wilkes Barre|Pennsylvania, United States of America|41.249|-75.878|America/New_York|wilkes barre|pennsylvania united states of america us pa usa
Pangkalpinang|Bangka-Belitung, Indonesia|-2.08|106.15|Asia/Jakarta|pangkalpinang|bangka belitung indonesia id
Elista|Kalmyk, Russia|46.329|44.209|Europe/Moscow|elista|kalmyk russia ru
Sokode|Centre, Togo|8.99|1.15|Africa/Lome|sokode|centre togo tg
Ratchaburi|Thailand|13.542|99.822|Asia/Bangkok|ratchaburi|thailand th
Labe|Guinea|11.32|-12.3|Africa/Conakry|labe|guinea gn
Portland|Maine, United States of America|43.672|-70.246|America/New_York|portland|maine united states of america us me usa
Nogales|Sonora, Mexico|31.305|-110.945|America/Hermosillo|nogales|sonora mexico mx
Balkanabat|Balkan, Turkmenistan|39.512|54.365|Asia/Ashgabat|balkanabat|balkan turkmenistan tm
Bam|Kerman, Iran|29.108|58.362|Asia/Tehran|bam|kerman iran ir
Wau|West Bahr-al-Ghazal, South Sudan|7.7|27.99|Africa/Juba|wau|west bahr al ghazal south sudan ss
Lida|Hrodna, Belarus|53.888|25.285|Europe/Minsk|lida|hrodna belarus by
Ahar|East Azarbaijan, Iran|38.483|47.063|Asia/Tehran|ahar|east azarbaijan iran ir
Giresun|Turkey|40.913|38.39|Europe/Istanbul|giresun|turkey tr
Coral Gables|Florida, United States of America|25.715|-80.291|America/New_York|coral gables|florida united states of america us fl usa
Odessa|Texas, United States of America|31.846|-102.367|America/Chicago|odessa|texas united states of america us tx usa
Thunder Bay|Ontario, Canada|48.446|-89.275|America/Thunder_Bay|thunder bay|ontario canada ca
Kpalime|Plateaux, Togo|6.9|0.63|Africa/Lome|kpalime|plateaux togo tg
Tahoua|Niger|14.9|5.26|Africa/Niamey|tahoua|niger ne
Midland|Texas, United States of America|32.031|-102.097|America/Chicago|midland|texas united states of america us tx usa
Lafayette|Indiana, United States of America|40.417|-86.878|America/Indiana/Indianapolis|lafayette|indiana united states of america us in usa
Santa Maria|California, United States of America|34.94|-120.437|America/Los_Angeles|santa maria|california united states of america us ca usa
Iseyin|Oyo, Nigeria|7.97|3.59|Africa/Lagos|iseyin|oyo nigeria ng
Chiang Rai|Thailand|19.912|99.826|Asia/Bangkok|chiang rai|thailand th
Loubomo|Niari, Congo (Brazzaville)|-4.18|12.67|Africa/Brazzaville|loubomo|niari congo brazzaville cg
Vyborg|Leningrad, Russia|60.704|28.755|Europe/Moscow|vyborg|leningrad russia ru
Pardubice|Královéhradecký, Czech Republic|50.04|15.76|Europe/Prague|pardubice|kralovehradecky czech republic cz
Coimbra|Portugal|40.2|-8.417|Europe/Lisbon|coimbra|portugal pt
Olomouc|Moravskoslezský, Czech Republic|49.63|17.25|Europe/Prague|olomouc|moravskoslezsky czech republic cz
Uruguaiana|Rio Grande do Sul, Brazil|-29.77|-57.09|America/Sao_Paulo|uruguaiana|rio grande do sul brazil br
Santa Rosa|La Pampa, Argentina|-36.62|-64.3|America/Argentina/Salta|santa rosa|la pampa argentina ar
L'Ariana|Manubah, Tunisia|36.867|10.2|Africa/Tunis|lariana|manubah tunisia tn
Las Cruces|New Mexico, United States of America|32.313|-106.778|America/Denver|las cruces|new mexico united states of america us nm usa
Konotop|Sumy, Ukraine|51.242|33.209|Europe/Kyiv|konotop|sumy ukraine ua
Barretos|São Paulo, Brazil|-20.55|-48.58|America/Sao_Paulo|barretos|sao paulo brazil br
Volos|Thessalia, Greece|39.37|22.95|Europe/Athens|volos|thessalia greece gr
Lahti|Päijänne Tavastia, Finland|60.994|25.665|Europe/Helsinki|lahti|paijanne tavastia finland fi
Ceske Budejovice|Jihoceský, Czech Republic|48.98|14.46|Europe/Prague|ceske budejovice|jihocesky czech republic cz
Wichita Falls|Texas, United States of America|33.914|-98.493|America/Chicago|wichita falls|texas united states of america us tx usa
Solikamsk|Perm', Russia|59.67|56.75|Asia/Yekaterinburg|solikamsk|perm russia ru
Granada|Nicaragua|11.934|-85.95|America/Managua|granada|nicaragua ni
Derbent|Dagestan, Russia|42.058|48.277|Europe/Moscow|derbent|dagestan russia ru
Siem Reap|Siemréab, Cambodia|13.367|103.85|Asia/Phnom_Penh|siem reap|siemreab cambodia kh
Targu Jiu|Gorj, Romania|45.045|23.274|Europe/Bucharest|targu jiu|gorj romania ro
Namur|Belgium|50.47|4.87|Europe/Brussels|namur|belgium be
Ourinhos|São Paulo, Brazil|-22.97|-49.87|America/Sao_Paulo|ourinhos|sao paulo brazil br
Kulob|Khatlon, Tajikistan|37.921|69.776|Asia/Dushanbe|kulob|khatlon tajikistan tj
Suceava|Romania|47.638|26.259|Europe/Bucharest|suceava|romania ro
Tororo|Uganda|0.71|34.17|Africa/Kampala|tororo|uganda ug
Pattani|Thailand|6.864|101.25|Asia/Bangkok|pattani|thailand th
Yasuj|Kohgiluyeh and Buyer Ahmad, Iran|30.659|51.594|Asia/Tehran|yasuj|kohgiluyeh and buyer ahmad iran ir
Brindisi|Apulia, Italy|40.64|17.93|Europe/Rome|brindisi|apulia italy it
Subotica|Severno-Backi, Serbia|46.07|19.68|Europe/Belgrade|subotica|severno backi serbia rs
Schwerin|Mecklenburg-Vorpommern, Germany|53.633|11.417|Europe/Berlin|schwerin|mecklenburg vorpommern germany de
Duitama|Boyacá, Colombia|5.83|-73.02|America/Bogota|duitama|boyaca colombia co
Yen Bai|Yên Bái, Vietnam|21.705|104.875|Asia/Ho_Chi_Minh|yen bai|vietnam vn
Half Way Tree|Saint Andrew, Jamaica|18.033|-76.8|America/Jamaica|half way tree|halfway st andrew jamaica jm
Bolu|Turkey|40.736|31.606|Europe/Istanbul|bolu|turkey tr
David|Chiriquí, Panama|8.433|-82.433|America/Panama|david|chiriqui panama pa
Ukhta|Komi, Russia|63.56|53.69|Europe/Moscow|ukhta|komi russia ru
Galle|Sri Lanka|6.03|80.24|Asia/Colombo|galle|sri lanka lk
Queenstown|Eastern Cape, South Africa|-31.9|26.88|Africa/Johannesburg|queenstown|eastern cape south africa za
Bethal|Mpumalanga, South Africa|-26.47|29.45|Africa/Johannesburg|bethal|mpumalanga south africa za
Maladzyechna|Minsk, Belarus|54.319|26.865|Europe/Minsk|maladzyechna|minsk belarus by
Tetovo|Macedonia|42.009|20.97|Europe/Skopje|tetovo|macedonia mk
Örebro|Orebro, Sweden|59.28|15.22|Europe/Stockholm|orebro|sweden se
Chhatrapati Sambhajinagar|Bihar, India|24.77|84.38|Asia/Kolkata|chhatrapati sambhajinagar|bihar india in
Nizhyn|Chernihiv, Ukraine|51.054|31.89|Europe/Kyiv|nizhyn|chernihiv ukraine ua
Mekele|Tigray, Ethiopia|13.5|39.47|Africa/Addis_Ababa|mekele|tigray ethiopia et
Ancona|Marche, Italy|43.6|13.5|Europe/Rome|ancona|marche italy it
Pakxe|Champasak, Laos|15.122|105.818|Asia/Vientiane|pakxe|champasak laos la
Ocala|Florida, United States of America|29.187|-82.14|America/New_York|ocala|florida united states of america us fl usa
Ozamis|Misamis Occidental, Philippines|8.146|123.844|Asia/Manila|ozamis|misamis occidental philippines ph
Bolzano|Trentino-Alto Adige, Italy|46.5|11.36|Europe/Rome|bolzano|trentino alto adige italy it
Wahiawa|Hawaii, United States of America|21.503|-158.024|Pacific/Honolulu|wahiawa|hawaii united states of america us hi usa
Guanajuato|Mexico|21.02|-101.28|America/Mexico_City|guanajuato|mexico mx
Bafra|Samsun, Turkey|41.568|35.907|Europe/Istanbul|bafra|samsun turkey tr
Hradec Kralove|Královéhradecký, Czech Republic|50.206|15.812|Europe/Prague|hradec kralove|kralovehradecky czech republic cz
Juazeiro|Bahia, Brazil|-9.42|-40.5|America/Bahia|juazeiro|bahia brazil br
Al Aqabah|Aqaba, Jordan|29.527|35.078|Asia/Amman|al aqabah|aqaba jordan jo
San Antonio|Valparaíso, Chile|-33.6|-71.61|America/Santiago|san antonio|valparaiso chile cl
Chanthaburi|Thailand|12.613|102.098|Asia/Bangkok|chanthaburi|thailand th
Botucatu|São Paulo, Brazil|-22.88|-48.45|America/Sao_Paulo|botucatu|sao paulo brazil br
Magangue|Bolívar, Colombia|9.23|-74.74|America/Bogota|magangue|bolivar colombia co
Cottbus|Brandenburg, Germany|51.77|14.33|Europe/Berlin|cottbus|brandenburg germany de
Inhambane|Mozambique|-23.858|35.34|Africa/Maputo|inhambane|mozambique mz
Manbij|Aleppo (Halab), Syria|36.527|37.956|Asia/Damascus|manbij|aleppo halab syria sy
Szombathely|Vas, Hungary|47.225|16.629|Europe/Budapest|szombathely|vas hungary hu
Kansk|Krasnoyarsk, Russia|56.19|95.71|Asia/Krasnoyarsk|kansk|krasnoyarsk russia ru
EdDamer|River Nile, Sudan|17.59|33.96|Africa/Khartoum|eddamer|river nile sudan sd
Kirsehir|Turkey|39.142|34.171|Europe/Istanbul|kirsehir|turkey tr
Lichinga|Nassa, Mozambique|-13.3|35.24|Africa/Maputo|lichinga|nassa mozambique mz
Zheleznogorsk|Kursk, Russia|52.355|35.404|Europe/Moscow|zheleznogorsk|kursk russia ru
Si Racha|Chon Buri, Thailand|13.159|100.929|Asia/Bangkok|si racha|chon buri thailand th
Yishui|Shandong, China|35.79|118.62|Asia/Shanghai|yishui|shandong china cn
Linköping|Östergötland, Sweden|58.41|15.63|Europe/Stockholm|linkoping|ostergotland sweden se
Usti Nad Labem|Liberecký, Czech Republic|50.663|14.081|Europe/Prague|usti nad labem|liberecky czech republic cz
Redding|California, United States of America|40.587|-122.391|America/Los_Angeles|redding|california united states of america us ca usa
Yakima|Washington, United States of America|46.602|-120.505|America/Los_Angeles|yakima|washington united states of america us wa usa
Shinyanga|Tanzania|-3.66|33.42|Africa/Dar_es_Salaam|shinyanga|tanzania tz
Ipiales|Nariño, Colombia|0.83|-77.65|America/Bogota|ipiales|narino colombia co
Samandagi|Hatay, Turkey|36.117|35.933|Europe/Istanbul|samandagi|hatay turkey tr
Thika|Central, Kenya|-1.04|37.09|Africa/Nairobi|thika|central kenya ke
Kindia|Guinea|10.06|-12.87|Africa/Conakry|kindia|guinea gn
Pec|Ðakovica, Kosovo|42.66|20.311|Europe/Belgrade|pec|dakovica kosovo 99
Michurinsk|Tambov, Russia|52.9|40.5|Europe/Moscow|michurinsk|tambov russia ru
Nazran|Ingush, Russia|43.233|44.783|Europe/Moscow|nazran|ingush russia ru
Glazov|Udmurt, Russia|58.123|52.629|Europe/Samara|glazov|udmurt russia ru
Mopti|Mali|14.49|-4.18|Africa/Bamako|mopti|mali ml
Velikiye Luki|Pskov, Russia|56.32|30.52|Europe/Moscow|velikiye luki|pskov russia ru
Chamdo|Xizang, China|31.167|97.233|Asia/Shanghai|chamdo|xizang china cn
Trelew|Chubut, Argentina|-43.25|-65.33|America/Argentina/Catamarca|trelew|chubut argentina ar
Trindade|Goiás, Brazil|-16.65|-49.5|America/Sao_Paulo|trindade|goias brazil br
Kuznetsk|Penza, Russia|53.12|46.6|Europe/Moscow|kuznetsk|penza russia ru
Jaén|Andalucía, Spain|37.77|-3.8|Europe/Madrid|jaen|andalucia spain es
Binghamton|New York, United States of America|42.099|-75.918|America/New_York|binghamton|new york united states of america us ny usa
Bath|Bath and North East Somerset, United Kingdom|51.384|-2.35|Europe/London|bath|and north east somerset united kingdom gb uk england scotland wales britain
Focsani|Vrancea, Romania|45.697|27.187|Europe/Bucharest|focsani|vrancea romania ro
Sarapul|Udmurt, Russia|56.479|53.799|Europe/Samara|sarapul|udmurt russia ru
Apatzingan|Michoacán, Mexico|19.08|-102.35|America/Mexico_City|apatzingan|michoacan mexico mx
Bento Goncalves|Rio Grande do Sul, Brazil|-29.169|-51.52|America/Sao_Paulo|bento goncalves|rio grande do sul brazil br
Dunedin|Otago, New Zealand|-45.88|170.48|Pacific/Auckland|dunedin|otago new zealand nz
Belleville|Illinois, United States of America|38.525|-90|America/Chicago|belleville|illinois united states of america us il usa
Szolnok|Jász-Nagykun-Szolnok, Hungary|47.186|20.179|Europe/Budapest|szolnok|jasz nagykun hungary hu
Dhangarhi|Achham, Nepal|28.695|80.593|Asia/Kathmandu|dhangarhi|achham nepal np
Yola|Adamawa, Nigeria|9.21|12.48|Africa/Lagos|yola|adamawa nigeria ng
Kohima|Nagaland, India|25.667|94.117|Asia/Kolkata|kohima|nagaland india in
Danjiangkou|Hubei, China|32.52|111.5|Asia/Shanghai|danjiangkou|hubei china cn
Luxembourg|Luxembourg|49.612|6.13|Europe/Luxembourg|luxembourg|lu
San Carlos de Bariloche|Río Negro, Argentina|-41.15|-71.3|America/Argentina/Salta|san carlos de bariloche|rio negro argentina ar
Spring Hill|Florida, United States of America|28.479|-82.548|America/New_York|spring hill|florida united states of america us fl usa
Flensburg|Schleswig-Holstein, Germany|54.784|9.433|Europe/Berlin|flensburg|schleswig holstein germany de
Roxas|Capiz, Philippines|11.585|122.751|Asia/Manila|roxas|capiz philippines ph
Kineshma|Ivanovo, Russia|57.47|42.13|Europe/Moscow|kineshma|ivanovo russia ru
Atlixco|Puebla, Mexico|18.9|-98.45|America/Mexico_City|atlixco|puebla mexico mx
Sangolqui|Pichincha, Ecuador|-0.31|-78.46|America/Guayaquil|sangolqui|pichincha ecuador ec
Serov|Sverdlovsk, Russia|59.615|60.585|Asia/Yekaterinburg|serov|sverdlovsk russia ru
Urbana|Illinois, United States of America|40.11|-88.204|America/Chicago|urbana|illinois united states of america us il usa
Mtwara|Tanzania|-10.27|40.19|Africa/Dar_es_Salaam|mtwara|tanzania tz
Osijek|Osjecko-Baranjska, Croatia|45.55|18.68|Europe/Zagreb|osijek|osjecko baranjska croatia hr
Jyväskylä|Central Finland, Finland|62.26|25.75|Europe/Helsinki|jyvaskyla|central finland fi
Touggourt|Ouargla, Algeria|33.1|6.06|Africa/Algiers|touggourt|ouargla algeria dz
Huanren|Liaoning, China|41.256|125.346|Asia/Shanghai|huanren|liaoning china cn
Mons|Hainaut, Belgium|50.446|3.939|Europe/Brussels|mons|hainaut belgium be
Kendu Bay|Nyanza, Kenya|-0.36|34.64|Africa/Nairobi|kendu bay|nyanza kenya ke
Votkinsk|Udmurt, Russia|57.03|53.99|Europe/Samara|votkinsk|udmurt russia ru
Magadan|Maga Buryatdan, Russia|59.575|150.81|Asia/Magadan|magadan|maga buryatdan russia ru
Arapongas|Paraná, Brazil|-23.41|-51.43|America/Sao_Paulo|arapongas|parana brazil br
Helsingborg|Skåne, Sweden|56.05|12.7|Europe/Stockholm|helsingborg|skane sweden se
Shostka|Sumy, Ukraine|51.873|33.48|Europe/Kyiv|shostka|sumy ukraine ua
Pingdu|Shandong, China|36.79|119.94|Asia/Shanghai|pingdu|shandong china cn
Nigde|Turkey|37.976|34.694|Europe/Istanbul|nigde|turkey tr
Mmabatho|North West, South Africa|-25.83|25.61|Africa/Johannesburg|mmabatho|north west south africa za
Yevpatoriya|Crimea, Ukraine|45.197|33.363|Europe/Simferopol|yevpatoriya|crimea ukraine ua
Catanzaro|Calabria, Italy|38.9|16.6|Europe/Rome|catanzaro|calabria italy it
Kuopio|Eastern Finland, Finland|62.894|27.695|Europe/Helsinki|kuopio|eastern finland fi
Ciudad Guzman|Jalisco, Mexico|19.71|-103.46|America/Mexico_City|ciudad guzman|jalisco mexico mx
Jiaohe|Jilin, China|43.716|127.346|Asia/Shanghai|jiaohe|jilin china cn
Novotroitsk|Orenburg, Russia|51.2|58.33|Asia/Yekaterinburg|novotroitsk|orenburg russia ru
Vizianagaram|Andhra Pradesh, India|18.12|83.5|Asia/Kolkata|vizianagaram|andhra pradesh india in
Gatchina|Leningrad, Russia|59.571|30.133|Europe/Moscow|gatchina|leningrad russia ru
Buea|Sud-Ouest, Cameroon|4.155|9.231|Africa/Douala|buea|sud ouest cameroon cm
Tartu|Estonia|58.384|26.71|Europe/Tallinn|tartu|estonia ee
Arlit|Agadez, Niger|18.82|7.33|Africa/Niamey|arlit|agadez niger ne
May Pen|Clarendon, Jamaica|17.967|-77.233|America/Jamaica|may pen|clarendon jamaica jm
Kuqa|Xinjiang Uygur, China|41.728|82.936|Asia/Urumqi|kuqa|xinjiang uygur china cn
Noumea|Sud, New Caledonia|-22.263|166.444|Pacific/Noumea|noumea|sud new caledonia nc
Kumbo|Nord-Ouest, Cameroon|6.22|10.68|Africa/Douala|kumbo|nord ouest cameroon cm
Shangzhi|Heilongjiang, China|45.22|127.97|Asia/Shanghai|shangzhi|heilongjiang china cn
Anuradhapura|Sri Lanka|8.35|80.383|Asia/Colombo|anuradhapura|sri lanka lk
Vlore|Vlorë, Albania|40.477|19.498|Europe/Tirane|vlore|albania al
Saginaw|Michigan, United States of America|43.419|-83.951|America/Detroit|saginaw|michigan united states of america us mi usa
Lagos de Moreno|Jalisco, Mexico|21.37|-101.93|America/Mexico_City|lagos de moreno|jalisco mexico mx
Tulcea|Constanta, Romania|45.199|28.797|Europe/Bucharest|tulcea|constanta romania ro
Hosaina|Southern Nations, Nationalities and Peoples, Ethiopia|7.55|37.85|Africa/Addis_Ababa|hosaina|southern nations nationalities and peoples ethiopia et
Vanadzor|Lori, Armenia|40.813|44.488|Asia/Yerevan|vanadzor|lori armenia am
Biarritz|Aquitaine, France|43.473|-1.562|Europe/Paris|biarritz|aquitaine france fr
Tumen|Jilin, China|42.97|129.82|Asia/Shanghai|tumen|jilin china cn
Tambacounda|Senegal|13.78|-13.68|Africa/Dakar|tambacounda|senegal sn
Francistown|Central, Botswana|-21.17|27.5|Africa/Gaborone|francistown|central botswana bw
Medford|Oregon, United States of America|42.327|-122.874|America/Los_Angeles|medford|oregon united states of america us or usa
Moncton|New Brunswick, Canada|46.083|-64.767|America/Moncton|moncton|new brunswick canada ca
Novara|Piemonte, Italy|45.45|8.62|Europe/Rome|novara|piemonte italy it
Thimphu|Bhutan|27.473|89.639|Asia/Thimphu|thimphu|bhutan bt
Chapayevsk|Samara, Russia|52.974|49.724|Europe/Samara|chapayevsk|samara russia ru
Klagenfurt|Kärnten, Austria|46.62|14.31|Europe/Vienna|klagenfurt|karnten austria at
Chaman|Baluchistan, Pakistan|30.925|66.446|Asia/Karachi|chaman|baluchistan pakistan pk
Machakos|Eastern, Kenya|-1.51|37.26|Africa/Nairobi|machakos|eastern kenya ke
Targoviste|Dâmbovita, Romania|44.938|25.459|Europe/Bucharest|targoviste|dambovita romania ro
Kroonstad|Orange Free State, South Africa|-27.66|27.21|Africa/Johannesburg|kroonstad|orange free state south africa za
Berdyansk|Zaporizhzhya, Ukraine|46.757|36.787|Europe/Zaporozhye|berdyansk|zaporizhzhya ukraine ua
Yuma|Arizona, United States of America|32.685|-114.624|America/Phoenix|yuma|arizona united states of america us az usa
Taldyqorghan|Almaty, Kazakhstan|45|78.4|Asia/Almaty|taldyqorghan|almaty kazakhstan kz
Kaposvar|Somogy, Hungary|46.367|17.8|Europe/Budapest|kaposvar|somogy hungary hu
Tsuruoka|Yamagata, Japan|38.7|139.83|Asia/Tokyo|tsuruoka|yamagata japan jp
Lawrence|Kansas, United States of America|38.96|-95.255|America/Chicago|lawrence|kansas united states of america us ks usa
Fort Smith|Arkansas, United States of America|35.386|-94.398|America/Chicago|ft smith|arkansas united states of america us ar usa
Tokmak|Bishkek, Kyrgyzstan|42.83|75.285|Asia/Bishkek|tokmak|bishkek kyrgyzstan kg
Azare|Bauchi, Nigeria|11.68|10.19|Africa/Lagos|azare|bauchi nigeria ng
Yozgat|Turkey|39.818|34.815|Europe/Istanbul|yozgat|turkey tr
Tobolsk|Tyumen', Russia|58.2|68.265|Asia/Yekaterinburg|tobolsk|tyumen russia ru
Agri|Turkey|39.72|43.051|Europe/Istanbul|agri|turkey tr
Kipushi|Katanga, Congo (Kinshasa)|-11.76|27.25|Africa/Lubumbashi|kipushi|katanga congo kinshasa cd
Abengourou|Moyen-Comoe, Ivory Coast|6.73|-3.49|Africa/Abidjan|abengourou|moyen comoe ivory coast ci
Oktyabrskiy|Bashkortostan, Russia|54.46|53.46|Asia/Yekaterinburg|oktyabrskiy|bashkortostan russia ru
Parepare|Sulawesi Selatan, Indonesia|-4.017|119.633|Asia/Makassar|parepare|sulawesi selatan indonesia id
San Juan De Los Morros|Guárico, Venezuela|9.901|-67.354|America/Caracas|san juan de los morros|guarico venezuela ve
Santiago de Compostela|Galicia, Spain|42.883|-8.541|Europe/Madrid|santiago de compostela|galicia spain es
Choluteca|Honduras|13.301|-87.191|America/Tegucigalpa|choluteca|honduras hn
Uman|Cherkasy, Ukraine|48.754|30.211|Europe/Kyiv|uman|cherkasy ukraine ua
Gitarama|Southern, Rwanda|-2.07|29.76|Africa/Kigali|gitarama|southern rwanda rw
Florencia|Caquetá, Colombia|1.61|-75.62|America/Bogota|florencia|caqueta colombia co
Yegoryevsk|Moskovsskaya, Russia|55.385|39.029|Europe/Moscow|yegoryevsk|moskovsskaya russia ru
Gao|Mali|16.267|-0.05|Africa/Bamako|gao|mali ml
Changting|Fujian, China|25.867|116.317|Asia/Shanghai|changting|fujian china cn
Sliven|Bulgaria|42.679|26.33|Europe/Sofia|sliven|bulgaria bg
Santana do Livramento|Rio Grande do Sul, Brazil|-30.88|-55.53|America/Sao_Paulo|santana do livramento|rio grande sul brazil br
San Angelo|Texas, United States of America|31.464|-100.437|America/Chicago|san angelo|texas united states of america us tx usa
Kiselevsk|Kemerovo, Russia|54|86.64|Asia/Novokuznetsk|kiselevsk|kemerovo russia ru
Longjiang|Heilongjiang, China|47.34|123.18|Asia/Shanghai|longjiang|heilongjiang china cn
Charleston|West Virginia, United States of America|38.35|-81.633|America/New_York|charleston|west virginia united states of america us wv usa
Sioux City|Iowa, United States of America|42.5|-96.4|America/Chicago|sioux city|iowa united states of america us ia usa
Lokossa|Mono, Benin|6.615|1.715|Africa/Porto-Novo|lokossa|mono benin bj
Bafang|Ouest, Cameroon|5.17|10.18|Africa/Douala|bafang|ouest cameroon cm
Teofilo Otoni|Minas Gerais, Brazil|-17.87|-41.5|America/Sao_Paulo|teofilo otoni|minas gerais brazil br
Zilina|Žilinský, Slovakia|49.22|18.749|Europe/Bratislava|zilina|zilinsky slovakia sk
Harlingen|Texas, United States of America|26.198|-97.69|America/Chicago|harlingen|texas united states of america us tx usa
Turkistan|South Kazakhstan, Kazakhstan|43.302|68.255|Asia/Almaty|turkistan|south kazakhstan kz
Nouadhibou|Dakhlet Nouadhibou, Mauritania|20.9|-17.056|Africa/Nouakchott|nouadhibou|dakhlet mauritania mr
Tumaco|Nariño, Colombia|1.81|-78.81|America/Bogota|tumaco|narino colombia co
Toowoomba|Queensland, Australia|-27.565|151.956|Australia/Brisbane|toowoomba|queensland australia au
Ruhengeri|Northern, Rwanda|-1.5|29.63|Africa/Kigali|ruhengeri|northern rwanda rw
Jawhar|Shabeellaha Dhexe, Somalia|2.767|45.517|Africa/Mogadishu|jawhar|shabeellaha dhexe somalia so
Reconquista|Santa Fe, Argentina|-29.14|-59.65|America/Argentina/Cordoba|reconquista|santa fe argentina ar
Bellingham|Washington, United States of America|48.76|-122.487|America/Los_Angeles|bellingham|washington united states of america us wa usa
Eregli|Konya, Turkey|37.506|34.052|Europe/Istanbul|eregli|konya turkey tr
Sakata|Yamagata, Japan|38.92|139.85|Asia/Tokyo|sakata|yamagata japan jp
Jönköping|Sweden|57.771|14.165|Europe/Stockholm|jonkoping|sweden se
Linhares|Espírito Santo, Brazil|-19.39|-40.05|America/Sao_Paulo|linhares|espirito santo brazil br
Bama|Borno, Nigeria|11.52|13.69|Africa/Lagos|bama|borno nigeria ng
Valle de la Pascua|Guárico, Venezuela|9.21|-66.02|America/Caracas|valle de la pascua|guarico venezuela ve
Barreiras|Bahia, Brazil|-12.14|-45|America/Bahia|barreiras|bahia brazil br
Pyatigorsk|Stavropol', Russia|44.08|43.09|Europe/Moscow|pyatigorsk|stavropol russia ru
Zarate|Ciudad de Buenos Aires, Argentina|-34.09|-59.04|America/Argentina/Buenos_Aires|zarate|ciudad de buenos aires argentina ar
St. Cloud|Minnesota, United States of America|45.561|-94.162|America/Chicago|st cloud|minnesota united states of america us mn usa
Fengzhen|Nei Mongol, China|40.455|113.144|Asia/Shanghai|fengzhen|nei mongol china cn
Lawton|Oklahoma, United States of America|34.599|-98.41|America/Chicago|lawton|oklahoma united states of america us ok usa
Moroni|Comoros|-11.704|43.24|Indian/Comoro|moroni|comoros km
Bloomington|Indiana, United States of America|39.166|-86.526|America/Indiana/Indianapolis|bloomington|indiana united states of america us in usa
Norrköping|Östergötland, Sweden|58.595|16.179|Europe/Stockholm|norrkoping|ostergotland sweden se
Patos|Paraíba, Brazil|-7.02|-37.29|America/Fortaleza|patos|paraiba brazil br
Madinat ath Thawrah|Ar Raqqah, Syria|35.837|38.548|Asia/Damascus|madinat ath thawrah|ar raqqah syria sy
Bukoba|Kagera, Tanzania|-1.32|31.8|Africa/Dar_es_Salaam|bukoba|kagera tanzania tz
Tecoman|Colima, Mexico|18.92|-103.88|America/Mexico_City|tecoman|colima mexico mx
Drammen|Buskerud, Norway|59.757|10.191|Europe/Oslo|drammen|buskerud norway no
Sokcho|Gangwon-do, South Korea|38.209|128.591|Asia/Seoul|sokcho|gangwon do south korea kr
Chongju|P'yongan-bukto, North Korea|39.681|125.216|Asia/Pyongyang|chongju|pyongan bukto north korea kp
Versailles|Île-de-France, France|48.8|2.133|Europe/Paris|versailles|ile de france fr
Bugulma|Tatarstan, Russia|54.554|52.794|Europe/Moscow|bugulma|tatarstan russia ru
Poitier|Poitou-Charentes, France|46.583|0.333|Europe/Paris|poitier|poitou charentes france fr
Presov|Prešov, Slovakia|49|21.239|Europe/Bratislava|presov|slovakia sk
Erechim|Rio Grande do Sul, Brazil|-27.63|-52.27|America/Sao_Paulo|erechim|rio grande do sul brazil br
Paulo Afonso|Bahia, Brazil|-9.331|-38.266|America/Bahia|paulo afonso|bahia brazil br
Koudougou|Boulkiemdé, Burkina Faso|12.25|-2.37|Africa/Ouagadougou|koudougou|boulkiemde burkina faso bf
Cam Ranh|Khánh Hòa, Vietnam|11.902|109.221|Asia/Ho_Chi_Minh|cam ranh|khanh hoa vietnam vn
Cáceres|Mato Grosso, Brazil|-16.05|-57.51|America/Cuiaba|caceres|mato grosso brazil br
Manzanillo|Colima, Mexico|19.05|-104.323|America/Mexico_City|manzanillo|colima mexico mx
Passos|Minas Gerais, Brazil|-20.71|-46.61|America/Sao_Paulo|passos|minas gerais brazil br
Palma Soriano|Santiago de Cuba, Cuba|20.217|-75.999|America/Havana|palma soriano|santiago de cuba cu
Kogon|Bukhoro, Uzbekistan|39.721|64.546|Asia/Samarkand|kogon|bukhoro uzbekistan uz
Louga|Senegal|15.61|-16.25|Africa/Dakar|louga|senegal sn
Qal at Bishah|’Asir, Saudi Arabia|20.009|42.599|Asia/Riyadh|qal at bishah|asir saudi arabia sa
Chauk|Magway, Myanmar|20.908|94.823|Asia/Rangoon|chauk|magway myanmar mm
Usolye Sibirskoye|Irkutsk, Russia|52.765|103.645|Asia/Irkutsk|usolye sibirskoye|irkutsk russia ru
Cuauhtemoc|Chihuahua, Mexico|28.426|-106.87|America/Chihuahua|cuauhtemoc|chihuahua mexico mx
Tandil|Ciudad de Buenos Aires, Argentina|-37.32|-59.15|America/Argentina/Buenos_Aires|tandil|ciudad de buenos aires argentina ar
Daan|Jilin, China|45.5|124.3|Asia/Shanghai|daan|jilin china cn
Buzuluk|Orenburg, Russia|52.782|52.262|Asia/Yekaterinburg|buzuluk|orenburg russia ru
Tauranga|Bay of Plenty, New Zealand|-37.696|176.154|Pacific/Auckland|tauranga|bay of plenty new zealand nz
Isna|Qina, Egypt|25.29|32.55|Africa/Cairo|isna|qina egypt eg
Sumenep|Jawa Timur, Indonesia|-7.005|113.85|Asia/Jakarta|sumenep|jawa timur indonesia id
En Nuhud|South Kordofan, Sudan|12.69|28.42|Africa/Khartoum|en nuhud|south kordofan sudan sd
Lynchburg|Virginia, United States of America|37.414|-79.142|America/New_York|lynchburg|virginia united states of america us va usa
Guaymas|Sonora, Mexico|27.93|-110.89|America/Hermosillo|guaymas|sonora mexico mx
Merced|California, United States of America|37.303|-120.482|America/Los_Angeles|merced|california united states of america us ca usa
Yuba City|California, United States of America|39.141|-121.616|America/Los_Angeles|yuba city|california united states of america us ca usa
Punta del Este|Maldonado, Uruguay|-34.97|-54.95|America/Montevideo|punta del este|maldonado uruguay uy
Balashov|Saratov, Russia|51.554|43.163|Europe/Saratov|balashov|saratov russia ru
Limerick|Ireland|52.665|-8.623|Europe/Dublin|limerick|ireland ie
Nong Khai|Thailand|17.873|102.748|Asia/Bangkok|nong khai|thailand th
Liepaga|Liepaja, Latvia|56.51|21.01|Europe/Riga|liepaga|liepaja latvia lv
Quibdo|Chocó, Colombia|5.69|-76.66|America/Bogota|quibdo|choco colombia co
Montero|Santa Cruz, Bolivia|-17.35|-63.26|America/La_Paz|montero|santa cruz bolivia bo
Perabumulih|Sumatera Selatan, Indonesia|-3.443|104.231|Asia/Jakarta|perabumulih|sumatera selatan indonesia id
Soubre|Bas-Sassandra, Ivory Coast|5.79|-6.61|Africa/Abidjan|soubre|bas sassandra ivory coast ci
Mbarara|Kashari, Uganda|-0.6|30.65|Africa/Kampala|mbarara|kashari uganda ug
Ebolowa|Sud, Cameroon|2.9|11.15|Africa/Douala|ebolowa|sud cameroon cm
Barahona|Dominican Republic|18.2|-71.1|America/Santo_Domingo|barahona|dominican republic do
Gisenyi|Western, Rwanda|-1.685|29.263|Africa/Kigali|gisenyi|western rwanda rw
Ouidah|Atlantique, Benin|6.36|2.09|Africa/Porto-Novo|ouidah|atlantique benin bj
Victorville|California, United States of America|34.537|-117.29|America/Los_Angeles|victorville|victoriaville california united states of america us ca usa
Caldwell|Idaho, United States of America|43.661|-116.671|America/Boise|caldwell|idaho united states of america us id usa
Ocana|Norte de Santander, Colombia|8.24|-73.35|America/Bogota|ocana|norte de santander colombia co
Waitakere|Auckland, New Zealand|-36.85|174.55|Pacific/Auckland|waitakere|auckland new zealand nz
Guider|Nord, Cameroon|9.93|13.94|Africa/Douala|guider|nord cameroon cm
Boli|Heilongjiang, China|45.756|130.576|Asia/Shanghai|boli|heilongjiang china cn
Calais|Nord-Pas-de-Calais, France|50.95|1.833|Europe/Paris|calais|nord pas de france fr
Codo|Maranhão, Brazil|-4.48|-43.88|America/Fortaleza|codo|maranhao brazil br
Chester|Cheshire, United Kingdom|53.2|-2.92|Europe/London|chester|cheshire united kingdom gb uk england scotland wales britain
Chico|California, United States of America|39.729|-121.836|America/Los_Angeles|chico|california united states of america us ca usa
Panshi|Jilin, China|42.943|126.056|Asia/Shanghai|panshi|jilin china cn
Mbabane|Hhohho, Swaziland|-26.317|31.133|Africa/Mbabane|mbabane|hhohho swaziland sz
Makeni|Northern, Sierra Leone|8.88|-12.05|Africa/Freetown|makeni|northern sierra leone sl
Anzhero Sudzhensk|Kemerovo, Russia|56.08|86.04|Asia/Novokuznetsk|anzhero sudzhensk|kemerovo russia ru
Helong|Jilin, China|42.535|129.004|Asia/Shanghai|helong|jilin china cn
Tulcan|Carchi, Ecuador|0.822|-77.732|America/Guayaquil|tulcan|carchi ecuador ec
Darwin|Northern Territory, Australia|-12.425|130.85|Australia/Darwin|darwin|northern territory australia au
Lahad Datu|Sabah, Malaysia|5.046|118.336|Asia/Kuching|lahad datu|sabah malaysia my
Izmayil|Odessa, Ukraine|45.35|28.837|Europe/Kyiv|izmayil|odessa ukraine ua
Novoshakhtinsk|Rostov, Russia|47.77|39.92|Europe/Moscow|novoshakhtinsk|rostov russia ru
Matruh|Egypt|31.35|27.23|Africa/Cairo|matruh|egypt eg
Potiskum|Yobe, Nigeria|11.71|11.08|Africa/Lagos|potiskum|yobe nigeria ng
Itanhaem|São Paulo, Brazil|-24.18|-46.8|America/Sao_Paulo|itanhaem|sao paulo brazil br
Huehuetenango|Guatemala|15.32|-91.47|America/Guatemala|huehuetenango|guatemala gt
Nanaimo|British Columbia, Canada|49.146|-123.934|America/Vancouver|nanaimo|british columbia canada ca
Gardiz|Paktya, Afghanistan|33.6|69.215|Asia/Kabul|gardiz|paktya afghanistan af
Guasave|Sinaloa, Mexico|25.57|-108.47|America/Mazatlan|guasave|sinaloa mexico mx
Londonderry|Derry, United Kingdom|55|-7.333|Europe/London|londonderry|derry united kingdom gb uk england scotland wales britain
Arezzo|Toscana, Italy|43.462|11.875|Europe/Rome|arezzo|toscana italy it
Kamyshin|Volgograd, Russia|50.08|45.4|Europe/Volgograd|kamyshin|volgograd russia ru
Behbehan|Khuzestan, Iran|30.582|50.261|Asia/Tehran|behbehan|khuzestan iran ir
Teluk Intan|Perak, Malaysia|4.012|101.031|Asia/Kuala_Lumpur|teluk intan|perak malaysia my
Nguru|Yobe, Nigeria|12.88|10.45|Africa/Lagos|nguru|yobe nigeria ng
Chipata|Eastern, Zambia|-13.63|32.64|Africa/Lusaka|chipata|eastern zambia zm
Kilchu|Hamgyong-bukto, North Korea|40.96|129.32|Asia/Pyongyang|kilchu|hamgyong bukto north korea kp
Nangong|Hebei, China|37.37|115.37|Asia/Shanghai|nangong|hebei china cn
Chimaltenango|Guatemala|14.662|-90.82|America/Guatemala|chimaltenango|guatemala gt
Kennewick|Washington, United States of America|46.211|-119.136|America/Los_Angeles|kennewick|washington united states of america us wa usa
Albany|Georgia, United States of America|31.579|-84.156|America/New_York|albany|georgia united states of america us ga usa
Resita|Caras-Severin, Romania|45.297|21.887|Europe/Bucharest|resita|caras severin romania ro
Asela|Addis Ababa, Ethiopia|7.95|39.14|Africa/Addis_Ababa|asela|addis ababa ethiopia et
Abomey|Zou, Benin|7.19|1.99|Africa/Porto-Novo|abomey|zou benin bj
Ad Dakhla|Oued el Dahab, Morocco|23.714|-15.937|Africa/El_Aaiun|ad dakhla|oued el dahab morocco ma
Wamba|Orientale, Congo (Kinshasa)|2.14|27.99|Africa/Lubumbashi|wamba|orientale congo kinshasa cd
Waterloo|Iowa, United States of America|42.493|-92.343|America/Chicago|waterloo|iowa united states of america us ia usa
Bremerton|Washington, United States of America|47.574|-122.642|America/Los_Angeles|bremerton|washington united states of america us wa usa
Duluth|Minnesota, United States of America|46.783|-92.106|America/Chicago|duluth|minnesota united states of america us mn usa
Tatui|São Paulo, Brazil|-23.35|-47.86|America/Sao_Paulo|tatui|sao paulo brazil br
Pointe-a-Pitre|Guadeloupe, France|16.241|-61.533|America/Guadeloupe|pointe a pitre|guadeloupe france gp
Utica|New York, United States of America|43.101|-75.233|America/New_York|utica|new york united states of america us ny usa
Fuan|Fujian, China|27.07|119.62|Asia/Shanghai|fuan|fujian china cn
Shwebo|Sagaing, Myanmar|22.578|95.693|Asia/Rangoon|shwebo|sagaing myanmar mm
Torbat-e Jam|Razavi Khorasan, Iran|35.223|60.613|Asia/Tehran|torbat e jam|razavi khorasan iran ir
Uba|Minas Gerais, Brazil|-21.12|-42.95|America/Sao_Paulo|uba|minas gerais brazil br
Tuapse|Krasnodar, Russia|44.115|39.064|Europe/Moscow|tuapse|krasnodar russia ru
Greenville|North Carolina, United States of America|35.613|-77.367|America/New_York|greenville|north carolina united states of america us nc usa
Ho|Volta, Ghana|6.6|0.47|Africa/Accra|ho|volta ghana gh
Iowa City|Iowa, United States of America|41.661|-91.53|America/Chicago|iowa city|united states of america us ia usa
Bistrita|Bistrita-Nasaud, Romania|47.138|24.513|Europe/Bucharest|bistrita|nasaud romania ro
Brits|North West, South Africa|-25.63|27.78|Africa/Johannesburg|brits|north west south africa za
Brusque|Santa Catarina, Brazil|-27.13|-48.93|America/Sao_Paulo|brusque|santa catarina brazil br
Malindi|Coast, Kenya|-3.21|40.1|Africa/Nairobi|malindi|coast kenya ke
Spartanburg|South Carolina, United States of America|34.949|-81.932|America/New_York|spartanburg|south carolina united states of america us sc usa
Santa Fe|New Mexico, United States of America|35.687|-105.937|America/Denver|santa fe|new mexico united states of america us nm usa
Zomba|Malawi|-15.39|35.31|Africa/Blantyre|zomba|malawi mw
Kwekwe|Midlands, Zimbabwe|-18.93|29.8|Africa/Harare|kwekwe|midlands zimbabwe zw
Banska Bystrica|Banskobystrický, Slovakia|48.733|19.15|Europe/Bratislava|banska bystrica|banskobystricky slovakia sk
Pernik|Bulgaria|42.61|23.023|Europe/Sofia|pernik|bulgaria bg
Balqash|Qaraghandy, Kazakhstan|46.853|74.95|Asia/Almaty|balqash|qaraghandy kazakhstan kz
Bingol|Bingöl, Turkey|38.885|40.498|Europe/Istanbul|bingol|turkey tr
Mus|Turkey|38.749|41.497|Europe/Istanbul|mus|turkey tr
Mishan|Heilongjiang, China|45.55|131.88|Asia/Shanghai|mishan|heilongjiang china cn
Council Bluffs|Iowa, United States of America|41.262|-95.861|America/Chicago|council bluffs|iowa united states of america us ia usa
Fujin|Heilongjiang, China|47.27|132.02|Asia/Shanghai|fujin|heilongjiang china cn
Qasserine|Kassérine, Tunisia|35.18|8.83|Africa/Tunis|qasserine|kasserine tunisia tn
St. George|Utah, United States of America|37.104|-113.583|America/Denver|st george|utah united states of america us ut usa
Southaven|Mississippi, United States of America|34.969|-90.003|America/Chicago|southaven|mississippi united states of america us ms usa
Araguari|Minas Gerais, Brazil|-18.64|-48.2|America/Sao_Paulo|araguari|minas gerais brazil br
Capenda-Camulemba|Lunda Norte, Angola|-9.42|18.43|Africa/Luanda|capenda camulemba|lunda norte angola ao
Wangqing|Jilin, China|43.325|129.734|Asia/Shanghai|wangqing|jilin china cn
Naxcivan|Naxçivan, Azerbaijan|39.209|45.412|Asia/Baku|naxcivan|azerbaijan az
Tubarao|Santa Catarina, Brazil|-28.48|-49.02|America/Sao_Paulo|tubarao|santa catarina brazil br
Peterborough|Ontario, Canada|44.3|-78.333|America/Toronto|peterborough|ontario canada ca
Nenjiang|Heilongjiang, China|49.18|125.23|Asia/Shanghai|nenjiang|heilongjiang china cn
Erdenet|Orhon, Mongolia|49.053|104.118|Asia/Ulaanbaatar|erdenet|orhon mongolia mn
San Rafael|Mendoza, Argentina|-34.6|-68.333|America/Argentina/Mendoza|san rafael|mendoza argentina ar
Lafia|Nassarawa, Nigeria|8.49|8.52|Africa/Lagos|lafia|nassarawa nigeria ng
Sampit|Kalimantan Tengah, Indonesia|-2.533|112.95|Asia/Pontianak|sampit|kalimantan tengah indonesia id
Slavonski Brod|Brodsko-Posavska, Croatia|45.16|18.016|Europe/Zagreb|slavonski brod|brodsko posavska croatia hr
Polatsk|Vitsyebsk, Belarus|55.489|28.786|Europe/Minsk|polatsk|vitsyebsk belarus by
Assis|São Paulo, Brazil|-22.66|-50.42|America/Sao_Paulo|assis|sao paulo brazil br
Slatina|Olt, Romania|44.435|24.371|Europe/Bucharest|slatina|olt romania ro
Cabinda|Angola|-5.56|12.19|Africa/Luanda|cabinda|angola ao
Kupyansk|Kharkiv, Ukraine|49.722|37.598|Europe/Kyiv|kupyansk|kharkiv ukraine ua
Papeete|French Polynesia|-17.533|-149.567|Pacific/Tahiti|papeete|french polynesia pf
Sagaing|Myanmar|21.88|95.962|Asia/Rangoon|sagaing|myanmar mm
Abaetetuba|Pará, Brazil|-1.725|-48.885|America/Belem|abaetetuba|para brazil br
Ceuta|Spain|35.889|-5.307|Africa/Ceuta|ceuta|spain es
Coronel|Bío-Bío, Chile|-37.03|-73.16|America/Santiago|coronel|bio chile cl
Itaituba|Pará, Brazil|-4.259|-55.925|America/Santarem|itaituba|para brazil br
Giessen|Hessen, Germany|50.584|8.65|Europe/Berlin|giessen|hessen germany de
New Albany|Indiana, United States of America|38.311|-85.821|America/Kentucky/Louisville|new albany|indiana united states of america us in usa
Inowroclaw|Kuyavian-Pomeranian, Poland|52.78|18.25|Europe/Warsaw|inowroclaw|kuyavian pomeranian poland pl
Ciudad Mante|Tamaulipas, Mexico|22.733|-98.95|America/Monterrey|ciudad mante|tamaulipas mexico mx
Al Fujayrah|Fujayrah, United Arab Emirates|25.123|56.337|Asia/Dubai|al fujayrah|united arab emirates ae uae
Pingyi|Shandong, China|35.51|117.62|Asia/Shanghai|pingyi|shandong china cn
Shulan|Jilin, China|44.409|126.949|Asia/Shanghai|shulan|jilin china cn
Athens|Georgia, United States of America|33.961|-83.378|America/New_York|athens|georgia united states of america us ga usa
Tukuyu|Mbeya, Tanzania|-9.25|33.64|Africa/Dar_es_Salaam|tukuyu|mbeya tanzania tz
Asbest|Sverdlovsk, Russia|57.023|61.458|Asia/Yekaterinburg|asbest|sverdlovsk russia ru
Beziers|Languedoc-Roussillon, France|43.35|3.21|Europe/Paris|beziers|languedoc roussillon france fr
Amasya|Turkey|40.654|35.833|Europe/Istanbul|amasya|turkey tr
Annecy|Rhône-Alpes, France|45.9|6.117|Europe/Paris|annecy|rhone alpes france fr
Salina Cruz|Oaxaca, Mexico|16.167|-95.2|America/Mexico_City|salina cruz|oaxaca mexico mx
Brovary|Kyiv, Ukraine|50.494|30.781|Europe/Kyiv|brovary|kyiv ukraine ua
Monterey|California, United States of America|36.6|-121.894|America/Los_Angeles|monterey|california united states of america us ca usa
Agua Prieta|Sonora, Mexico|31.322|-109.563|America/Hermosillo|agua prieta|sonora mexico mx
Louangphrabang|Laos|19.885|102.142|Asia/Vientiane|louangphrabang|laos la
Kayes|Mali|14.45|-11.44|Africa/Bamako|kayes|mali ml
San Carlos|Cojedes, Venezuela|9.658|-68.59|America/Caracas|san carlos|cojedes venezuela ve
Rio Gallegos|Santa Cruz, Argentina|-51.633|-69.217|America/Argentina/Rio_Gallegos|rio gallegos|santa cruz argentina ar
Jiexiu|Shanxi, China|37.04|111.9|Asia/Shanghai|jiexiu|shanxi china cn
Rock Hill|South Carolina, United States of America|34.94|-81.03|America/New_York|rock hill|south carolina united states of america us sc usa
Campana|Ciudad de Buenos Aires, Argentina|-34.16|-58.96|America/Argentina/Buenos_Aires|campana|ciudad de buenos aires argentina ar
Lake Charles|Louisiana, United States of America|30.226|-93.217|America/Chicago|lake charles|louisiana united states of america us la usa
Keffi|Nassarawa, Nigeria|8.849|7.874|Africa/Lagos|keffi|nassarawa nigeria ng
Butare|Southern, Rwanda|-2.59|29.73|Africa/Kigali|butare|southern rwanda rw
San Carlos del Zulia|Zulia, Venezuela|9.01|-71.92|America/Caracas|san carlos del zulia|venezuela ve
Karur|Tamil Nadu, India|10.95|78.083|Asia/Kolkata|karur|tamil nadu india in
La Rochelle|Poitou-Charentes, France|46.167|-1.15|Europe/Paris|la rochelle|poitou charentes france fr
Wa|Upper West, Ghana|10.06|-2.5|Africa/Accra|wa|upper west ghana gh
Fredericksburg|Virginia, United States of America|38.304|-77.461|America/New_York|fredericksburg|virginia united states of america us va usa
Yalta|Crimea, Ukraine|44.499|34.159|Europe/Simferopol|yalta|crimea ukraine ua
San Felipe|Yaracuy, Venezuela|10.336|-68.746|America/Caracas|san felipe|yaracuy venezuela ve
Linjiang|Jilin, China|41.836|126.936|Asia/Shanghai|linjiang|jilin china cn
Muriae|Minas Gerais, Brazil|-21.13|-42.39|America/Sao_Paulo|muriae|minas gerais brazil br
Villa Maria|Córdoba, Argentina|-32.41|-63.26|America/Argentina/Cordoba|villa maria|cordoba argentina ar
Baytown|Texas, United States of America|29.756|-94.968|America/Chicago|baytown|texas united states of america us tx usa
Monroe|Louisiana, United States of America|32.51|-92.119|America/Chicago|monroe|louisiana united states of america us la usa
Gulfport|Mississippi, United States of America|30.368|-89.093|America/Chicago|gulfport|mississippi united states of america us ms usa
Yeysk|Krasnodar, Russia|46.699|38.263|Europe/Moscow|yeysk|krasnodar russia ru
Sumbawanga|Rukwa, Tanzania|-7.96|31.62|Africa/Dar_es_Salaam|sumbawanga|rukwa tanzania tz
Rosenheim|Bayern, Germany|47.85|12.133|Europe/Berlin|rosenheim|bayern germany de
Giyon|Addis Ababa, Ethiopia|8.53|37.97|Africa/Addis_Ababa|giyon|addis ababa ethiopia et
Kon Tum|Vietnam|14.384|107.983|Asia/Ho_Chi_Minh|kon tum|vietnam vn
Antsiranana|Madagascar|-12.277|49.312|Indian/Antananarivo|antsiranana|madagascar mg
Masvingo|Zimbabwe|-20.06|30.82|Africa/Harare|masvingo|zimbabwe zw
Kasserine|Kassérine, Tunisia|35.217|8.717|Africa/Tunis|kasserine|tunisia tn
Tuban|Jawa Timur, Indonesia|-6.9|112.05|Asia/Jakarta|tuban|jawa timur indonesia id
Sukhumi|Abkhazia, Georgia|43.02|41.02|Asia/Tbilisi|sukhumi|abkhazia georgia ge
Novoaltaysk|Altay, Russia|53.399|83.959|Asia/Barnaul|novoaltaysk|altay russia ru
Petersburg|Virginia, United States of America|37.228|-77.402|America/New_York|petersburg|virginia united states of america us va usa
Paysandu|Paysandú, Uruguay|-32.33|-58.08|America/Montevideo|paysandu|uruguay uy
Umeå|Västerbotten, Sweden|63.83|20.24|Europe/Stockholm|umea|vasterbotten sweden se
Presidencia Roque Saenz Pena|Chaco, Argentina|-26.79|-60.45|America/Argentina/Cordoba|presidencia roque saenz pena|chaco argentina ar
Maumere|Nusa Tenggara Timur, Indonesia|-8.619|122.212|Asia/Makassar|maumere|nusa tenggara timur indonesia id
Cam Pha|Quảng Ninh, Vietnam|21.04|107.32|Asia/Ho_Chi_Minh|cam pha|quang ninh vietnam vn
Buynaksk|Dagestan, Russia|42.833|47.113|Europe/Moscow|buynaksk|dagestan russia ru
Savannakhet|Savannakhét, Laos|16.538|104.773|Asia/Vientiane|savannakhet|laos la
Longview|Texas, United States of America|32.501|-94.74|America/Chicago|longview|texas united states of america us tx usa
Bitola|Macedonia|41.039|21.34|Europe/Skopje|bitola|macedonia mk
Nevsehir|Turkey|38.624|34.724|Europe/Istanbul|nevsehir|turkey tr
Shumen|Bulgaria|43.27|26.929|Europe/Sofia|shumen|bulgaria bg
Muncie|Indiana, United States of America|40.194|-85.386|America/Indiana/Indianapolis|muncie|indiana united states of america us in usa
Linares|Maule, Chile|-35.84|-71.59|America/Santiago|linares|maule chile cl
Dondo|Sofala, Mozambique|-19.62|34.73|Africa/Maputo|dondo|sofala mozambique mz
Ioanina|Ipeiros, Greece|39.668|20.851|Europe/Athens|ioanina|ipeiros greece gr
Grand Junction|Colorado, United States of America|39.094|-108.55|America/Denver|grand junction|colorado united states of america us co usa
Ponta Pora|Mato Grosso do Sul, Brazil|-22.53|-55.73|America/Campo_Grande|ponta pora|mato grosso do sul brazil br
Birobidzhan|Yevrey, Russia|48.797|132.951|Asia/Vladivostok|birobidzhan|yevrey russia ru
Huaraz|Ancash, Peru|-9.53|-77.53|America/Lima|huaraz|ancash peru pe
Decatur|Illinois, United States of America|39.841|-88.955|America/Chicago|decatur|illinois united states of america us il usa
Nehe|Heilongjiang, China|48.49|124.88|Asia/Shanghai|nehe|heilongjiang china cn
St. Joseph|Missouri, United States of America|39.769|-94.846|America/Chicago|st joseph|missouri united states of america us mo usa
Columbia|Tennessee, United States of America|35.615|-87.035|America/Chicago|columbia|tennessee united states of america us tn usa
Gashua|Yobe, Nigeria|12.87|11.04|Africa/Lagos|gashua|yobe nigeria ng
Talara|Piura, Peru|-4.58|-81.28|America/Lima|talara|piura peru pe
Atakpame|Plateaux, Togo|7.53|1.12|Africa/Lome|atakpame|plateaux togo tg
Darhan|Selenge, Mongolia|49.617|106.35|Asia/Ulaanbaatar|darhan|selenge mongolia mn
Canakkale|Çanakkale, Turkey|40.146|26.406|Europe/Istanbul|canakkale|turkey tr
Novomoskovsk|Tula, Russia|54.09|38.22|Europe/Moscow|novomoskovsk|tula russia ru
Shanxian|Shandong, China|34.79|116.08|Asia/Shanghai|shanxian|shandong china cn
Springfield|Ohio, United States of America|39.92|-83.8|America/New_York|springfield|ohio united states of america us oh usa
Guliston|Sirdaryo, Uzbekistan|40.496|68.791|Asia/Tashkent|guliston|sirdaryo uzbekistan uz
Sheberghan|Jawzjan, Afghanistan|36.658|65.738|Asia/Kabul|sheberghan|jawzjan afghanistan af
Wukari|Taraba, Nigeria|7.87|9.78|Africa/Lagos|wukari|taraba nigeria ng
Red Deer|Alberta, Canada|52.267|-113.8|America/Edmonton|red deer|alberta canada ca
Manzhouli|Nei Mongol, China|49.6|117.43|Asia/Shanghai|manzhouli|nei mongol china cn
Campo Murao|Paraná, Brazil|-24.05|-52.42|America/Sao_Paulo|campo murao|parana brazil br
Puerto Limon|Limón, Costa Rica|10|-83.033|America/Costa_Rica|puerto limon|costa rica cr
Riberalta|El Beni, Bolivia|-10.983|-66.1|America/La_Paz|riberalta|el beni bolivia bo
Prey Veng|Prey Vêng, Cambodia|11.484|105.324|Asia/Phnom_Penh|prey veng|cambodia kh
Kiffa|Assaba, Mauritania|16.62|-11.4|Africa/Nouakchott|kiffa|assaba mauritania mr
Dobrich|Bulgaria|43.585|27.84|Europe/Sofia|dobrich|bulgaria bg
Quillota|Valparaíso, Chile|-32.88|-71.26|America/Santiago|quillota|valparaiso chile cl
Munchon|Kangwon-do, North Korea|39.381|127.252|Asia/Pyongyang|munchon|kangwon do north korea kp
Urgut|Samarkand, Uzbekistan|39.401|67.261|Asia/Samarkand|urgut|samarkand uzbekistan uz
Kandi|Alibori, Benin|11.13|2.94|Africa/Porto-Novo|kandi|alibori benin bj
Ballarat|Victoria, Australia|-37.56|143.84|Australia/Melbourne|ballarat|victoria australia au
Shchekino|Tula, Russia|54.014|37.514|Europe/Moscow|shchekino|tula russia ru
Onitsha|Anambra, Nigeria|6.14|6.78|Africa/Lagos|onitsha|anambra nigeria ng
Latacunga|Cotopaxi, Ecuador|-0.93|-78.61|America/Guayaquil|latacunga|cotopaxi ecuador ec
Mpanda|Rukwa, Tanzania|-6.36|31.05|Africa/Dar_es_Salaam|mpanda|rukwa tanzania tz
Skien|Telemark, Norway|59.2|9.6|Europe/Oslo|skien|telemark norway no
Kilis|Gaziantep, Turkey|36.72|37.12|Europe/Istanbul|kilis|gaziantep turkey tr
Bonao|Monseñor Nouel, Dominican Republic|18.942|-70.409|America/Santo_Domingo|bonao|monsenor nouel dominican republic do
Galway|Ireland|53.272|-9.049|Europe/Dublin|galway|ireland ie
Agboville|Agnéby, Ivory Coast|5.94|-4.28|Africa/Abidjan|agboville|agneby ivory coast ci
Nekemte|Addis Ababa, Ethiopia|9.09|36.53|Africa/Addis_Ababa|nekemte|addis ababa ethiopia et
Ovalle|Coquimbo, Chile|-30.59|-71.2|America/Santiago|ovalle|coquimbo chile cl
San Juan|Dominican Republic|18.807|-71.229|America/Santo_Domingo|san juan|dominican republic do
Khaskovo|Haskovo, Bulgaria|41.944|25.563|Europe/Sofia|khaskovo|haskovo bulgaria bg
Soke|Aydin, Turkey|37.751|27.41|Europe/Istanbul|soke|aydin turkey tr
Quang Tri|Quảng Trị, Vietnam|16.75|107.2|Asia/Ho_Chi_Minh|quang tri|vietnam vn
Jacksonville|North Carolina, United States of America|34.754|-77.431|America/New_York|jacksonville|north carolina united states of america us nc usa
Polatli|Ankara, Turkey|39.584|32.147|Europe/Istanbul|polatli|ankara turkey tr
Kandalaksha|Murmansk, Russia|67.164|32.414|Europe/Moscow|kandalaksha|murmansk russia ru
Yurga|Kemerovo, Russia|55.726|84.885|Asia/Novokuznetsk|yurga|kemerovo russia ru
Kampong Cham|Kâmpóng Cham, Cambodia|12|105.45|Asia/Phnom_Penh|kampong cham|cambodia kh
Keshan|Heilongjiang, China|48.026|125.866|Asia/Shanghai|keshan|heilongjiang china cn
Klin|Moskovsskaya, Russia|56.343|36.699|Europe/Moscow|klin|moskovsskaya russia ru
Sao Tome|Sao Tome and Principe|0.333|6.733|Africa/Sao_Tome|sao tome|and principe st
Porto Seguro|Bahia, Brazil|-16.43|-39.08|America/Bahia|porto seguro|bahia brazil br
Idah|Kogi, Nigeria|7.11|6.74|Africa/Lagos|idah|kogi nigeria ng
Tamanrasset|Tamanghasset, Algeria|22.785|5.523|Africa/Algiers|tamanrasset|tamanghasset algeria dz
Gode|Somali, Ethiopia|5.95|43.45|Africa/Addis_Ababa|gode|somali ethiopia et
Kirovo-Chepetsk|Kirov, Russia|58.554|50.044|Europe/Kirov|kirovo chepetsk|kirov russia ru
Pisco|Ica, Peru|-13.71|-76.22|America/Lima|pisco|ica peru pe
Lorient|Bretagne, France|47.75|-3.367|Europe/Paris|lorient|bretagne france fr
Pori|Satakunta, Finland|61.479|21.775|Europe/Helsinki|pori|satakunta finland fi
Pergamino|Ciudad de Buenos Aires, Argentina|-33.9|-60.57|America/Argentina/Buenos_Aires|pergamino|ciudad de buenos aires argentina ar
Cankiri|Çankiri, Turkey|40.607|33.621|Europe/Istanbul|cankiri|turkey tr
Tailai|Heilongjiang, China|46.39|123.41|Asia/Shanghai|tailai|heilongjiang china cn
Eau Claire|Wisconsin, United States of America|44.811|-91.498|America/Chicago|eau claire|wisconsin united states of america us wi usa
Dabou|Lagunes, Ivory Coast|5.32|-4.39|Africa/Abidjan|dabou|lagunes ivory coast ci
Goya|Corrientes, Argentina|-29.14|-59.27|America/Argentina/Cordoba|goya|corrientes argentina ar
Vorkuta|Komi, Russia|67.5|64.01|Europe/Moscow|vorkuta|komi russia ru
Anlu|Hubei, China|31.27|113.67|Asia/Shanghai|anlu|hubei china cn
Calarasi|Romania|44.206|27.326|Europe/Bucharest|calarasi|romania ro
Saint John|New Brunswick, Canada|45.267|-66.077|America/Moncton|st john|new brunswick canada ca
Ilebo|Kasaï-Occidental, Congo (Kinshasa)|-4.32|20.61|Africa/Lubumbashi|ilebo|kasai occidental congo kinshasa cd
Muyinga|Burundi|-2.852|30.317|Africa/Bujumbura|muyinga|burundi bi
Saraburi|Thailand|14.53|100.88|Asia/Bangkok|saraburi|thailand th
Chumphon|Thailand|10.513|99.187|Asia/Bangkok|chumphon|thailand th
Avare|São Paulo, Brazil|-23.11|-48.93|America/Sao_Paulo|avare|sao paulo brazil br
Muskegon|Michigan, United States of America|43.235|-86.248|America/Detroit|muskegon|michigan united states of america us mi usa
Prijedor|Serbian Republic, Bosnia and Herzegovina|44.98|16.7|Europe/Sarajevo|prijedor|serbian republic bosnia and herzegovina ba
Bend|Oregon, United States of America|44.072|-121.31|America/Los_Angeles|bend|oregon united states of america us or usa
Byumba|Northern, Rwanda|-1.58|30.06|Africa/Kigali|byumba|northern rwanda rw
Saint Gallen|Sankt Gallen, Switzerland|47.423|9.362|Europe/Zurich|st gallen|sankt switzerland ch
Scarborough|North Yorkshire, United Kingdom|54.28|-0.43|Europe/London|scarborough|north yorkshire united kingdom gb uk england scotland wales britain
Necochea|Ciudad de Buenos Aires, Argentina|-38.56|-58.75|America/Argentina/Buenos_Aires|necochea|ciudad de buenos aires argentina ar
Tatabanya|Komárom-Esztergom, Hungary|47.55|18.433|Europe/Budapest|tatabanya|komarom esztergom hungary hu
Kropotkin|Krasnodar, Russia|45.447|40.582|Europe/Moscow|kropotkin|krasnodar russia ru
Ali Bayramli|Azerbaijan|39.932|48.92|Asia/Baku|ali bayramli|li azerbaijan az
Lavras|Minas Gerais, Brazil|-21.25|-45.01|America/Sao_Paulo|lavras|minas gerais brazil br
Nizwa|Ad Dakhliyah, Oman|22.926|57.531|Asia/Muscat|nizwa|ad dakhliyah oman om
Kastamonu|Turkey|41.389|33.783|Europe/Istanbul|kastamonu|turkey tr
Grahamstown|Eastern Cape, South Africa|-33.3|26.52|Africa/Johannesburg|grahamstown|eastern cape south africa za
Ouahigouya|Yatenga, Burkina Faso|13.57|-2.42|Africa/Ouagadougou|ouahigouya|yatenga burkina faso bf
Sunyani|Brong Ahafo, Ghana|7.336|-2.336|Africa/Accra|sunyani|brong ahafo ghana gh
Chau Doc|An Giang, Vietnam|10.7|105.117|Asia/Ho_Chi_Minh|chau doc|an giang vietnam vn
Itauna|Minas Gerais, Brazil|-20.06|-44.57|America/Sao_Paulo|itauna|minas gerais brazil br
Bourges|Centre, France|47.084|2.4|Europe/Paris|bourges|centre france fr
Araxa|Minas Gerais, Brazil|-19.58|-46.95|America/Sao_Paulo|araxa|minas gerais brazil br
Corumba|Mato Grosso do Sul, Brazil|-19.016|-57.65|America/Campo_Grande|corumba|mato grosso do sul brazil br
Troitsk|Chelyabinsk, Russia|54.106|61.57|Asia/Yekaterinburg|troitsk|chelyabinsk russia ru
Fier|Albania|40.73|19.573|Europe/Tirane|fier|albania al
Lujan|Ciudad de Buenos Aires, Argentina|-34.58|-59.11|America/Argentina/Buenos_Aires|lujan|ciudad de buenos aires argentina ar
Totonicapan|Totonicapán, Guatemala|14.914|-91.358|America/Guatemala|totonicapan|guatemala gt
Chililabombwe|Copperbelt, Zambia|-12.37|27.82|Africa/Lusaka|chililabombwe|copperbelt zambia zm
Coronel Oviedo|Caaguazú, Paraguay|-25.45|-56.44|America/Asuncion|coronel oviedo|caaguazu paraguay py
Rafaela|Santa Fe, Argentina|-31.25|-61.5|America/Argentina/Cordoba|rafaela|santa fe argentina ar
San Luis|Petén, Guatemala|16.2|-89.44|America/Guatemala|san luis|peten guatemala gt
La Crosse|Wisconsin, United States of America|43.801|-91.239|America/Chicago|la crosse|wisconsin united states of america us wi usa
Tuy Hoa|Phú Yên, Vietnam|13.082|109.316|Asia/Ho_Chi_Minh|tuy hoa|phu yen vietnam vn
San Ramon de la Nueva Oran|Salta, Argentina|-23.14|-64.32|America/Argentina/Salta|san ramon de la nueva oran|salta argentina ar
Zhob|Baluchistan, Pakistan|31.349|69.439|Asia/Karachi|zhob|baluchistan pakistan pk
Kelo|Tandjilé, Chad|9.317|15.8|Africa/Ndjamena|kelo|tandjile chad td
Trinidad|El Beni, Bolivia|-14.833|-64.9|America/La_Paz|trinidad|el beni bolivia bo
Carlisle|Cumbria, United Kingdom|54.88|-2.93|Europe/London|carlisle|cumbria united kingdom gb uk england scotland wales britain
Vaslui|Romania|46.633|27.733|Europe/Bucharest|vaslui|romania ro
Hasselt|Limburg, Belgium|50.964|5.484|Europe/Brussels|hasselt|limburg belgium be
Abu Kamal|Dayr Az Zawr, Syria|34.45|40.919|Asia/Damascus|abu kamal|dayr az zawr syria sy
Giurgiu|Romania|43.93|25.84|Europe/Bucharest|giurgiu|romania ro
Potenza|Basilicata, Italy|40.642|15.799|Europe/Rome|potenza|basilicata italy it
Belogorsk|Amur, Russia|50.919|128.464|Asia/Yakutsk|belogorsk|amur russia ru
Kamensk Shakhtinskiy|Rostov, Russia|48.332|40.252|Europe/Moscow|kamensk shakhtinskiy|rostov russia ru
Jorhat|Assam, India|26.75|94.217|Asia/Kolkata|jorhat|assam india in
Korosten|Zhytomyr, Ukraine|50.95|28.65|Europe/Kyiv|korosten|zhytomyr ukraine ua
Mocuba|Zambezia, Mozambique|-16.85|38.26|Africa/Maputo|mocuba|zambezia mozambique mz
Mangochi|Malawi|-14.46|35.27|Africa/Blantyre|mangochi|malawi mw
Timbuktu|Mali|16.767|-3.017|Africa/Bamako|timbuktu|mali ml
Beni Mazar|Al Minya, Egypt|28.49|30.81|Africa/Cairo|beni mazar|al minya egypt eg
Panama City|Florida, United States of America|30.159|-85.655|America/Chicago|panama city|florida united states of america us fl usa
Kovel|Volyn, Ukraine|51.217|24.717|Europe/Kyiv|kovel|volyn ukraine ua
Porto Santana|Amapá, Brazil|-0.04|-51.18|America/Belem|porto santana|amapa brazil br
Ust-Ulimsk|Irkutsk, Russia|57.99|102.633|Asia/Irkutsk|ust ulimsk|irkutsk russia ru
Bendigo|Victoria, Australia|-36.76|144.28|Australia/Melbourne|bendigo|victoria australia au
Al Ahmadi|Kuwait|29.077|48.084|Asia/Kuwait|al ahmadi|kuwait kw
Saywun|Hadramawt, Yemen|15.943|48.787|Asia/Aden|saywun|hadramawt yemen ye
Sur|Ash Sharqiyah, Oman|22.576|59.535|Asia/Muscat|sur|ash sharqiyah oman om
Sao Joao del Rei|Minas Gerais, Brazil|-21.13|-44.25|America/Sao_Paulo|sao joao del rei|minas gerais brazil br
Kamloops|British Columbia, Canada|50.667|-120.333|America/Vancouver|kamloops|british columbia canada ca
Sao Joao da Boa Vista|São Paulo, Brazil|-21.98|-46.79|America/Sao_Paulo|sao joao da boa vista|paulo brazil br
Kongolo|Katanga, Congo (Kinshasa)|-5.379|26.98|Africa/Lubumbashi|kongolo|katanga congo kinshasa cd
Phetchaburi|Thailand|13.113|99.941|Asia/Bangkok|phetchaburi|thailand th
Albury|New South Wales, Australia|-36.06|146.92|Australia/Sydney|albury|new south wales australia au
Kanoya|Kagoshima, Japan|31.383|130.85|Asia/Tokyo|kanoya|kagoshima japan jp
Kara Balta|Bishkek, Kyrgyzstan|42.831|73.886|Asia/Bishkek|kara balta|bishkek kyrgyzstan kg
Tatvan|Bitlis, Turkey|38.507|42.282|Europe/Istanbul|tatvan|bitlis turkey tr
Winter Haven|Florida, United States of America|28.022|-81.733|America/New_York|winter haven|florida united states of america us fl usa
Bolgatanga|Upper East, Ghana|10.79|-0.85|Africa/Accra|bolgatanga|upper east ghana gh
Vratsa|Bulgaria|43.21|23.563|Europe/Sofia|vratsa|bulgaria bg
Lodja|Kasaï-Oriental, Congo (Kinshasa)|-3.49|23.42|Africa/Lubumbashi|lodja|kasai oriental congo kinshasa cd
Matara|Sri Lanka|5.949|80.543|Asia/Colombo|matara|sri lanka lk
Gävle|Gävleborg, Sweden|60.667|17.167|Europe/Stockholm|gavle|gavleborg sweden se
Oturkpo|Benue, Nigeria|7.19|8.13|Africa/Lagos|oturkpo|benue nigeria ng
Cuamba|Nassa, Mozambique|-14.79|36.54|Africa/Maputo|cuamba|nassa mozambique mz
Esbjerg|Syddanmark, Denmark|55.467|8.45|Europe/Copenhagen|esbjerg|syddanmark denmark dk
Johnson City|Tennessee, United States of America|36.313|-82.354|America/New_York|johnson city|tennessee united states of america us tn usa
Missoula|Montana, United States of America|46.872|-113.993|America/Denver|missoula|montana united states of america us mt usa
Pontiac|Michigan, United States of America|42.652|-83.29|America/Detroit|pontiac|michigan united states of america us mi usa
Luleburgaz|Kirklareli, Turkey|41.407|27.355|Europe/Istanbul|luleburgaz|kirklareli turkey tr
Liuhe|Jilin, China|42.279|125.717|Asia/Shanghai|liuhe|jilin china cn
Oshkosh|Wisconsin, United States of America|44.025|-88.543|America/Chicago|oshkosh|wisconsin united states of america us wi usa
Minxian|Gansu, China|34.436|104.031|Asia/Shanghai|minxian|gansu china cn
Deva|Hunedoara, Romania|45.883|22.917|Europe/Bucharest|deva|hunedoara romania ro
Rapid City|South Dakota, United States of America|44.081|-103.231|America/Denver|rapid city|south dakota united states of america us sd usa
Sakhon Nakhon|Sakon Nakhon, Thailand|17.168|104.148|Asia/Bangkok|sakhon nakhon|sakon thailand th
Boorama|Somaliland|9.94|43.18|Africa/Mogadishu|boorama|somaliland 99
Cozumel|Quintana Roo, Mexico|20.51|-86.95|America/Cancun|cozumel|quintana roo mexico mx
Huacho|Lima, Peru|-11.11|-77.62|America/Lima|huacho|lima peru pe
Uttaradit|Thailand|17.632|100.097|Asia/Bangkok|uttaradit|thailand th
El Bayadh|Algeria|33.69|1.01|Africa/Algiers|el bayadh|algeria dz
Oktyabrskiy|Kamchatka, Russia|52.664|156.239|Asia/Kamchatka|oktyabrskiy|kamchatka russia ru
Ragusa|Sicily, Italy|36.93|14.73|Europe/Rome|ragusa|sicily italy it
Shadrinsk|Kurgan, Russia|56.084|63.633|Asia/Yekaterinburg|shadrinsk|kurgan russia ru
Kericho|Rift Valley, Kenya|-0.36|35.28|Africa/Nairobi|kericho|rift valley kenya ke
Kasese|Uganda|0.232|29.988|Africa/Kampala|kasese|uganda ug
Lanxi|Heilongjiang, China|46.266|126.276|Asia/Shanghai|lanxi|heilongjiang china cn
Jaltipan|Veracruz, Mexico|17.94|-94.74|America/Mexico_City|jaltipan|veracruz mexico mx
Huntington|West Virginia, United States of America|38.42|-82.445|America/New_York|huntington|west virginia united states of america us wv usa
Turkmenbasy|Balkan, Turkmenistan|40.023|52.97|Asia/Ashgabat|turkmenbasy|balkan turkmenistan tm
Ongjin|Hwanghae-namdo, North Korea|37.937|125.357|Asia/Pyongyang|ongjin|hwanghae namdo north korea kp
Bani|Peravia, Dominican Republic|18.28|-70.331|America/Santo_Domingo|bani|peravia dominican republic do
Karlstad|Värmland, Sweden|59.367|13.5|Europe/Stockholm|karlstad|varmland sweden se
St.-Jerome|Québec, Canada|45.767|-74|America/Montreal|st jerome|quebec canada ca
Dera Ismail Khan|Khyber-Pakhtunkhwa, Pakistan|31.829|70.899|Asia/Karachi|dera ismail khan|khyber pakhtunkhwa pakistan pk
Las Heras|Mendoza, Argentina|-32.825|-68.802|America/Argentina/Mendoza|las heras|mendoza argentina ar
Hania|Kriti, Greece|35.512|24.016|Europe/Athens|hania|kriti greece gr
Palmerston North|Manawatu-Wanganui, New Zealand|-40.353|175.607|Pacific/Auckland|palmerston north|manawatu wanganui new zealand nz
Mansehra|Khyber-Pakhtunkhwa, Pakistan|34.342|73.197|Asia/Karachi|mansehra|khyber pakhtunkhwa pakistan pk
Linkou|Heilongjiang, China|45.282|130.252|Asia/Shanghai|linkou|heilongjiang china cn
Nalut|Ghadamis, Libya|31.88|10.97|Africa/Tripoli|nalut|ghadamis libya ly
Bethlehem|Orange Free State, South Africa|-28.22|28.3|Africa/Johannesburg|bethlehem|orange free state south africa za
Honiara|Guadalcanal, Solomon Islands|-9.438|159.95|Pacific/Guadalcanal|honiara|guadalcanal solomon islands sb
Pyongsan|Hwanghae-bukto, North Korea|38.337|126.387|Asia/Pyongyang|pyongsan|hwanghae bukto north korea kp
Obninsk|Kaluga, Russia|55.08|36.62|Europe/Moscow|obninsk|kaluga russia ru
Burlington|Vermont, United States of America|44.476|-73.212|America/New_York|burlington|vermont united states of america us vt usa
Burdur|Turkey|37.717|30.283|Europe/Istanbul|burdur|turkey tr
Junin|Ciudad de Buenos Aires, Argentina|-34.585|-60.959|America/Argentina/Buenos_Aires|junin|ciudad de buenos aires argentina ar
Alba Lulia|Alba, Romania|46.077|23.58|Europe/Bucharest|alba lulia|romania ro
Mackay|Queensland, Australia|-21.144|149.15|Australia/Brisbane|mackay|queensland australia au
Pedro Juan Caballero|Amambay, Paraguay|-22.545|-55.76|America/Asuncion|pedro juan caballero|amambay paraguay py
Garissa|North-Eastern, Kenya|-0.44|39.67|Africa/Nairobi|garissa|north eastern kenya ke
Lugano|Ticino, Switzerland|46|8.967|Europe/Zurich|lugano|ticino switzerland ch
Kompong Chhnang|Kâmpóng Chhnang, Cambodia|12.25|104.667|Asia/Phnom_Penh|kompong chhnang|kampong cambodia kh
Idaho Falls|Idaho, United States of America|43.467|-112.033|America/Boise|idaho falls|united states of america us id usa
Sabanalarga|Atlántico, Colombia|10.64|-74.92|America/Bogota|sabanalarga|atlantico colombia co
Sodo|Southern Nations, Nationalities and Peoples, Ethiopia|6.9|37.75|Africa/Addis_Ababa|sodo|southern nations nationalities and peoples ethiopia et
Narva|Ida-Viru, Estonia|59.378|28.16|Europe/Tallinn|narva|ida viru estonia ee
As Suwayda|As Suwayda', Syria|32.7|36.567|Asia/Damascus|as suwayda|syria sy
Lesosibirsk|Krasnoyarsk, Russia|58.243|92.483|Asia/Krasnoyarsk|lesosibirsk|krasnoyarsk russia ru
Panaji|Goa, India|15.492|73.818|Asia/Kolkata|panaji|goa india in
Janesville|Wisconsin, United States of America|42.683|-89.022|America/Chicago|janesville|wisconsin united states of america us wi usa
Masaka|Uganda|-0.33|31.73|Africa/Kampala|masaka|uganda ug
Natitingou|Atakora, Benin|10.32|1.39|Africa/Porto-Novo|natitingou|atakora benin bj
Itumbiara|Goiás, Brazil|-18.4|-49.21|America/Sao_Paulo|itumbiara|goias brazil br
Debre Markos|Amhara, Ethiopia|10.34|37.72|Africa/Addis_Ababa|debre markos|amhara ethiopia et
Soyo|Zaire, Angola|-6.13|12.37|Africa/Luanda|soyo|zaire angola ao
Bawku|Upper East, Ghana|11.06|-0.24|Africa/Accra|bawku|upper east ghana gh
Bekescsaba|Békés, Hungary|46.672|21.101|Europe/Budapest|bekescsaba|bekes hungary hu
Terre Haute|Indiana, United States of America|39.467|-87.414|America/Indiana/Indianapolis|terre haute|indiana united states of america us in usa
Launceston|Tasmania, Australia|-41.45|147.13|Australia/Hobart|launceston|tasmania australia au
Olavarria|Ciudad de Buenos Aires, Argentina|-36.9|-60.33|America/Argentina/Buenos_Aires|olavarria|ciudad de buenos aires argentina ar
Ji-Parana|Rondônia, Brazil|-10.833|-61.967|America/Porto_Velho|ji parana|rondonia brazil br
Santo Angelo|Rio Grande do Sul, Brazil|-28.3|-54.28|America/Sao_Paulo|santo angelo|rio grande do sul brazil br
Borisoglebsk|Voronezh, Russia|51.369|42.089|Europe/Moscow|borisoglebsk|voronezh russia ru
Surigao|Dinagat Islands, Philippines|9.784|125.489|Asia/Manila|surigao|dinagat islands philippines ph
Comayagua|Honduras|14.46|-87.65|America/Tegucigalpa|comayagua|honduras hn
Hickory|North Carolina, United States of America|35.733|-81.341|America/New_York|hickory|north carolina united states of america us nc usa
State College|Pennsylvania, United States of America|40.794|-77.86|America/New_York|state college|pennsylvania united states of america us pa usa
Krasnoturinsk|Sverdlovsk, Russia|59.795|60.485|Asia/Yekaterinburg|krasnoturinsk|sverdlovsk russia ru
Beaver Falls|Pennsylvania, United States of America|40.752|-80.319|America/New_York|beaver falls|pennsylvania united states of america us pa usa
Yacuiba|Salta, Argentina|-22.03|-63.7|America/Argentina/Salta|yacuiba|salta argentina ar
Rafha|Al Hudud ash Shamaliyah, Saudi Arabia|29.62|43.495|Asia/Riyadh|rafha|al hudud ash shamaliyah saudi arabia sa
Binga|Équateur, Congo (Kinshasa)|2.383|20.42|Africa/Kinshasa|binga|equateur congo kinshasa cd
Biu|Borno, Nigeria|10.62|12.19|Africa/Lagos|biu|borno nigeria ng
Lethbridge|Alberta, Canada|49.7|-112.833|America/Edmonton|lethbridge|alberta canada ca
Jelgava|Latvia|56.653|23.713|Europe/Riga|jelgava|latvia lv
Mardin|Turkey|37.312|40.743|Europe/Istanbul|mardin|turkey tr
Parintins|Amazonas, Brazil|-2.61|-56.74|America/Manaus|parintins|amazonas brazil br
Nepalganj|Banke, Nepal|28.05|81.617|Asia/Kathmandu|nepalganj|banke nepal np
Foumban|Ouest, Cameroon|5.73|10.9|Africa/Douala|foumban|ouest cameroon cm
Kilinochchi|Sri Lanka|9.4|80.4|Asia/Colombo|kilinochchi|sri lanka lk
Hobart|Tasmania, Australia|-42.85|147.295|Australia/Hobart|hobart|tasmania australia au
Lisala|Équateur, Congo (Kinshasa)|2.14|21.51|Africa/Kinshasa|lisala|equateur congo kinshasa cd
Taloqan|Takhar, Afghanistan|36.73|69.54|Asia/Kabul|taloqan|takhar afghanistan af
Tres Lagoas|Mato Grosso do Sul, Brazil|-20.79|-51.72|America/Campo_Grande|tres lagoas|mato grosso do sul brazil br
Cheyenne|Wyoming, United States of America|41.14|-104.82|America/Denver|cheyenne|wyoming united states of america us wy usa
Ouezzane|Gharb - Chrarda - Béni Hssen, Morocco|34.81|-5.57|Africa/Casablanca|ouezzane|gharb chrarda beni hssen morocco ma
Prince George|British Columbia, Canada|53.917|-122.767|America/Vancouver|prince george|british columbia canada ca
Borås|Västra Götaland, Sweden|57.73|12.92|Europe/Stockholm|boras|vastra gotaland sweden se
Zrenjanin|Srednje-Banatski, Serbia|45.379|20.399|Europe/Belgrade|zrenjanin|srednje banatski serbia rs
Apatity|Murmansk, Russia|67.573|33.393|Europe/Moscow|apatity|murmansk russia ru
Mansfield|Ohio, United States of America|40.758|-82.516|America/New_York|mansfield|ohio united states of america us oh usa
Kolda|Senegal|12.91|-14.95|Africa/Dakar|kolda|senegal sn
Ituiutaba|Minas Gerais, Brazil|-18.97|-49.46|America/Sao_Paulo|ituiutaba|minas gerais brazil br
Kangar|Perlis, Malaysia|6.433|100.19|Asia/Kuala_Lumpur|kangar|perlis malaysia my
Ramla|HaMerkaz, Israel|31.917|34.867|Asia/Jerusalem|ramla|hamerkaz israel il
Manokwari|Irian Jaya Barat, Indonesia|-0.871|134.069|Asia/Jayapura|manokwari|irian jaya barat indonesia id
Kanchanaburi|Thailand|14.017|99.522|Asia/Bangkok|kanchanaburi|thailand th
Biel|Bern, Switzerland|47.167|7.25|Europe/Zurich|biel|bern switzerland ch
Matehuala|San Luis Potosí, Mexico|23.66|-100.65|America/Mexico_City|matehuala|san luis potosi mexico mx
Saki|Azerbaijan|41.192|47.171|Asia/Baku|saki|s ki azerbaijan az
Chukai|Trengganu, Malaysia|4.233|103.448|Asia/Kuala_Lumpur|chukai|trengganu malaysia my
Samut Sakhon|Thailand|13.536|100.274|Asia/Bangkok|samut sakhon|thailand th
Kakamega|Western, Kenya|0.29|34.73|Africa/Nairobi|kakamega|western kenya ke
Karakol|Ysyk-Köl, Kyrgyzstan|42.492|78.382|Asia/Bishkek|karakol|ysyk kol kyrgyzstan kg
Asti|Piemonte, Italy|44.93|8.21|Europe/Rome|asti|piemonte italy it
Tan Tan|Guelmim - Es-Semara, Morocco|28.43|-11.1|Africa/Casablanca|tan tan|guelmim es semara morocco ma
Sao Mateus|Espírito Santo, Brazil|-18.73|-39.86|America/Sao_Paulo|sao mateus|espirito santo brazil br
Bhairawa|Lumbini, Nepal|27.533|83.383|Asia/Kathmandu|bhairawa|lumbini nepal np
Zalau|Salaj, Romania|47.175|23.063|Europe/Bucharest|zalau|salaj romania ro
Vilhena|Rondônia, Brazil|-12.717|-60.117|America/Porto_Velho|vilhena|rondonia brazil br
Kilifi|Coast, Kenya|-3.61|39.85|Africa/Nairobi|kilifi|coast kenya ke
Chalkida|Stereá Elláda, Greece|38.464|23.612|Europe/Athens|chalkida|sterea ellada greece gr
Phyarpon|Ayeyarwady, Myanmar|16.293|95.683|Asia/Rangoon|phyarpon|ayeyarwady myanmar mm
Victoria|Texas, United States of America|28.805|-97.003|America/Chicago|victoria|texas united states of america us tx usa
Mindelo|Cape Verde|16.884|-25|Atlantic/Cape_Verde|mindelo|cape verde cv
Balboa|Panama, Panama|8.95|-79.567|America/Panama|balboa|panama pa
Rzhev|Tver', Russia|56.257|34.327|Europe/Moscow|rzhev|tver russia ru
Kars|Turkey|40.608|43.097|Europe/Istanbul|kars|turkey tr
Altoona|Pennsylvania, United States of America|40.519|-78.395|America/New_York|altoona|pennsylvania united states of america us pa usa
Tejen|Ahal, Turkmenistan|37.379|60.496|Asia/Ashgabat|tejen|ahal turkmenistan tm
Jackson|Tennessee, United States of America|35.615|-88.814|America/Chicago|jackson|tennessee united states of america us tn usa
Formosa|Goiás, Brazil|-15.539|-47.34|America/Sao_Paulo|formosa|goias brazil br
Tataouine|Tunisia|33|10.467|Africa/Tunis|tataouine|tunisia tn
Maizuru|Kyoto, Japan|35.45|135.333|Asia/Tokyo|maizuru|kyoto japan jp
Galveston|Texas, United States of America|29.301|-94.797|America/Chicago|galveston|texas united states of america us tx usa
Balakhna|Nizhegorod, Russia|56.494|43.594|Europe/Moscow|balakhna|nizhegorod russia ru
Battle Creek|Michigan, United States of America|42.321|-85.18|America/Detroit|battle creek|michigan united states of america us mi usa
Tikhoretsk|Krasnodar, Russia|45.853|40.138|Europe/Moscow|tikhoretsk|krasnodar russia ru
Oudtshoorn|Western Cape, South Africa|-33.58|22.19|Africa/Johannesburg|oudtshoorn|western cape south africa za
Svobodnyy|Amur, Russia|51.406|128.131|Asia/Yakutsk|svobodnyy|amur russia ru
Juchitan|Oaxaca, Mexico|16.43|-95.02|America/Mexico_City|juchitan|oaxaca mexico mx
Belize City|Belize, Belize|17.499|-88.188|America/Belize|belize city|bz
Assen|Drenthe, Netherlands|53|6.55|Europe/Amsterdam|assen|drenthe netherlands nl
L'Aquila|Abruzzo, Italy|42.35|13.39|Europe/Rome|laquila|abruzzo italy it
Kontagora|Niger, Nigeria|10.4|5.47|Africa/Lagos|kontagora|niger nigeria ng
Upington|Northern Cape, South Africa|-28.46|21.23|Africa/Johannesburg|upington|northern cape south africa za
Volsk|Saratov, Russia|52.035|47.374|Europe/Saratov|volsk|saratov russia ru
Veszprem|Veszprém, Hungary|47.091|17.911|Europe/Budapest|veszprem|hungary hu
Zalaegerszeg|Zala, Hungary|46.844|16.84|Europe/Budapest|zalaegerszeg|zala hungary hu
Auburn|Alabama, United States of America|32.61|-85.481|America/Chicago|auburn|alabama united states of america us al usa
Cachoeira do Sul|Rio Grande do Sul, Brazil|-30.03|-52.91|America/Sao_Paulo|cachoeira do sul|rio grande brazil br
Bamian|Bamyan, Afghanistan|34.821|67.521|Asia/Kabul|bamian|bamyan afghanistan af
Bassar|Kara, Togo|9.261|0.789|Africa/Lome|bassar|kara togo tg
Moca|Espaillat, Dominican Republic|19.397|-70.523|America/Santo_Domingo|moca|espaillat dominican republic do
Tuymazy|Bashkortostan, Russia|54.605|53.694|Asia/Yekaterinburg|tuymazy|bashkortostan russia ru
Agana|Guam|13.47|144.75|Pacific/Guam|agana|guam gu
Dothan|Alabama, United States of America|31.223|-85.391|America/Chicago|dothan|alabama united states of america us al usa
Medenine|Médenine, Tunisia|33.4|10.417|Africa/Tunis|medenine|medemine tunisia tn
Tanjungpandan|Bangka-Belitung, Indonesia|-2.75|107.65|Asia/Jakarta|tanjungpandan|bangka belitung indonesia id
Bunia|Orientale, Congo (Kinshasa)|1.56|30.24|Africa/Lubumbashi|bunia|orientale congo kinshasa cd
Debre Birhan|Amhara, Ethiopia|9.68|39.53|Africa/Addis_Ababa|debre birhan|amhara ethiopia et
Fengcheng|Jiangxi, China|28.2|115.77|Asia/Shanghai|fengcheng|jiangxi china cn
Kalamata|Peloponnisos, Greece|37.039|22.114|Europe/Athens|kalamata|peloponnisos greece gr
Kaspiysk|Dagestan, Russia|42.875|47.624|Europe/Moscow|kaspiysk|dagestan russia ru
Marietta|Georgia, United States of America|33.956|-84.543|America/New_York|marietta|georgia united states of america us ga usa
Bowling Green|Kentucky, United States of America|36.991|-86.444|America/Chicago|bowling green|kentucky united states of america us ky usa
Sarqan|Almaty, Kazakhstan|45.42|79.915|Asia/Almaty|sarqan|almaty kazakhstan kz
Great Falls|Montana, United States of America|47.5|-111.3|America/Denver|great falls|montana united states of america us mt usa
Charlottesville|Virginia, United States of America|38.029|-78.477|America/New_York|charlottesville|virginia united states of america us va usa
Troyes|Champagne-Ardenne, France|48.34|4.083|Europe/Paris|troyes|champagne ardenne france fr
New London|Connecticut, United States of America|41.356|-72.1|America/New_York|new london|connecticut united states of america us ct usa
Grand Bassam|Lagunes, Ivory Coast|5.2|-3.75|Africa/Abidjan|grand bassam|lagunes ivory coast ci
Zahle|Mount Lebanon, Lebanon|33.85|35.904|Asia/Beirut|zahle|mt lebanon lb
Puerto Madryn|Chubut, Argentina|-42.77|-65.04|America/Argentina/Catamarca|puerto madryn|chubut argentina ar
Chusovoy|Perm', Russia|58.293|57.813|Asia/Yekaterinburg|chusovoy|perm russia ru
Owensboro|Kentucky, United States of America|37.775|-87.113|America/Chicago|owensboro|kentucky united states of america us ky usa
Nowra|New South Wales, Australia|-34.883|150.6|Australia/Sydney|nowra|new south wales australia au
Yopal|Casanare, Colombia|5.347|-72.406|America/Bogota|yopal|casanare colombia co
Cherbourg|Basse-Normandie, France|49.65|-1.65|Europe/Paris|cherbourg|basse normandie france fr
Guamuchil|Sinaloa, Mexico|25.47|-108.09|America/Mazatlan|guamuchil|sinaloa mexico mx
Bouafle|Marahoué, Ivory Coast|6.978|-5.748|Africa/Abidjan|bouafle|marahoue ivory coast ci
Qinggang|Heilongjiang, China|46.69|126.1|Asia/Shanghai|qinggang|heilongjiang china cn
Ende|Nusa Tenggara Timur, Indonesia|-8.862|121.649|Asia/Makassar|ende|nusa tenggara timur indonesia id
Sundsvall|Västernorrland, Sweden|62.4|17.317|Europe/Stockholm|sundsvall|vasternorrland sweden se
Trnava|Trnavský, Slovakia|48.367|17.6|Europe/Bratislava|trnava|trnavsky slovakia sk
Klintsy|Bryansk, Russia|52.765|32.245|Europe/Moscow|klintsy|bryansk russia ru
Alexandria|Louisiana, United States of America|31.311|-92.445|America/Chicago|alexandria|louisiana united states of america us la usa
Iskitim|Novosibirsk, Russia|54.651|83.287|Asia/Novosibirsk|iskitim|novosibirsk russia ru
Ishim|Tyumen', Russia|56.15|69.45|Asia/Yekaterinburg|ishim|tyumen russia ru
Jaboticabal|São Paulo, Brazil|-21.25|-48.33|America/Sao_Paulo|jaboticabal|sao paulo brazil br
Flagstaff|Arizona, United States of America|35.198|-111.651|America/Phoenix|flagstaff|arizona united states of america us az usa
San Fernando|Libertador General Bernardo O'Higgins, Chile|-34.58|-70.99|America/Santiago|san fernando|libertador general bernardo ohiggins chile cl
Sopore|Jammu and Kashmir, India|34.3|74.467|Asia/Kolkata|sopore|sopur jammu and kashmir india in
Sfintu-Gheorghe|Covasna, Romania|45.868|25.793|Europe/Bucharest|sfintu gheorghe|covasna romania ro
Homestead|Florida, United States of America|25.468|-80.478|America/New_York|homestead|florida united states of america us fl usa
Kayes|Bouenza, Congo (Brazzaville)|-4.18|13.28|Africa/Brazzaville|kayes|bouenza congo brazzaville cg
Wiener Neustadt|Niederösterreich, Austria|47.816|16.25|Europe/Vienna|wiener neustadt|niederosterreich austria at
Tidore|Maluku Utara, Indonesia|0.696|127.436|Asia/Jayapura|tidore|maluku utara indonesia id
Berberati|Mambéré-Kadéï, Central African Republic|4.25|15.78|Africa/Bangui|berberati|mambere kadei central african republic cf
Langzhong|Sichuan, China|31.576|105.966|Asia/Shanghai|langzhong|sichuan china cn
Marsala|Sicily, Italy|37.805|12.439|Europe/Rome|marsala|sicily italy it
Chulucanas|Piura, Peru|-5.09|-80.17|America/Lima|chulucanas|piura peru pe
Nova Lima|Minas Gerais, Brazil|-19.98|-43.85|America/Sao_Paulo|nova lima|minas gerais brazil br
Vyska|Nizhegorod, Russia|55.325|42.164|Europe/Moscow|vyska|nizhegorod russia ru
Pula|Istarska, Croatia|44.869|13.848|Europe/Zagreb|pula|istarska croatia hr
Joplin|Missouri, United States of America|37.085|-94.513|America/Chicago|joplin|missouri united states of america us mo usa
Bismarck|North Dakota, United States of America|46.808|-100.783|America/Chicago|bismarck|north dakota united states of america us nd usa
Villa Carlos Paz|Córdoba, Argentina|-31.42|-64.5|America/Argentina/Cordoba|villa carlos paz|cordoba argentina ar
Lankaran|Astara, Azerbaijan|38.754|48.851|Asia/Baku|lankaran|astara azerbaijan az
Stralsund|Mecklenburg-Vorpommern, Germany|54.3|13.1|Europe/Berlin|stralsund|mecklenburg vorpommern germany de
Laascaanood|Somaliland|8.433|47.317|Africa/Mogadishu|laascaanood|somaliland
Koktokay|Xinjiang Uygur, China|47|89.467|Asia/Urumqi|koktokay|xinjiang uygur china cn
Nabatiye et Tahta|An Nabatiyah, Lebanon|33.383|35.45|Asia/Beirut|nabatiye et tahta|an nabatiyah lebanon lb
Tartagal|Salta, Argentina|-22.55|-63.81|America/Argentina/Salta|tartagal|salta argentina ar
Kungur|Perm', Russia|57.435|56.954|Asia/Yekaterinburg|kungur|perm russia ru
Babahoyo|Los Rios, Ecuador|-1.8|-79.54|America/Guayaquil|babahoyo|los rios ecuador ec
Dubuque|Iowa, United States of America|42.501|-90.664|America/Chicago|dubuque|iowa united states of america us ia usa
Al Musayyib|Babil, Iraq|32.779|44.29|Asia/Baghdad|al musayyib|babil iraq iq
Shuya|Ivanovo, Russia|56.854|41.364|Europe/Moscow|shuya|ivanovo russia ru
Ciudad Hidalgo|Michoacán, Mexico|19.68|-100.57|America/Mexico_City|ciudad hidalgo|michoacan mexico mx
Kotlas|Arkhangel'sk, Russia|61.263|46.663|Europe/Moscow|kotlas|arkhangelsk russia ru
Truc Giang|Bến Tre, Vietnam|10.235|106.375|Asia/Ho_Chi_Minh|truc giang|ben tre vietnam vn
Agrinio|Dytiki Ellada, Greece|38.622|21.408|Europe/Athens|agrinio|dytiki ellada greece gr
Dengzhou|Henan, China|32.68|112.08|Asia/Shanghai|dengzhou|henan china cn
Xigaze|Xizang, China|29.25|88.883|Asia/Shanghai|xigaze|xizang china cn
Crotone|Calabria, Italy|39.083|17.123|Europe/Rome|crotone|calabria italy it
Arecibo|Puerto Rico|18.44|-66.73|America/Puerto_Rico|arecibo|puerto rico pr
Coban|Alta Verapaz, Guatemala|15.47|-90.38|America/Guatemala|coban|alta verapaz guatemala gt
Benevento|Campania, Italy|41.134|14.75|Europe/Rome|benevento|campania italy it
Rio Verde|San Luis Potosí, Mexico|21.93|-99.98|America/Mexico_City|rio verde|san luis potosi mexico mx
Zadar|Zadarska, Croatia|44.12|15.262|Europe/Zagreb|zadar|zadarska croatia hr
Aleksin|Tula, Russia|54.514|37.094|Europe/Moscow|aleksin|tula russia ru
Beledweyne|Hiiraan, Somalia|4.74|45.2|Africa/Mogadishu|beledweyne|hiiraan somalia so
Georgievsk|Stavropol', Russia|44.16|43.47|Europe/Moscow|georgievsk|stavropol russia ru
Azua|Dominican Republic|18.454|-70.729|America/Santo_Domingo|azua|dominican republic do
Santa Rosa|Rio Grande do Sul, Brazil|-27.87|-54.46|America/Sao_Paulo|santa rosa|rio grande do sul brazil br
Greenock|Inverclyde, United Kingdom|55.933|-4.75|Europe/London|greenock|inverclyde united kingdom gb uk england scotland wales britain
Kasongo|Maniema, Congo (Kinshasa)|-4.45|26.66|Africa/Lubumbashi|kasongo|maniema congo kinshasa cd
Ijui|Rio Grande do Sul, Brazil|-28.39|-53.92|America/Sao_Paulo|ijui|rio grande do sul brazil br
Rockhampton|Queensland, Australia|-23.364|150.52|Australia/Brisbane|rockhampton|queensland australia au
Putrajaya|Selangor, Malaysia|2.914|101.702|Asia/Kuala_Lumpur|putrajaya|selangor malaysia my
Watampone|Sulawesi Selatan, Indonesia|-4.533|120.333|Asia/Makassar|watampone|sulawesi selatan indonesia id
Tezpur|Assam, India|26.634|92.8|Asia/Kolkata|tezpur|assam india in
Kamphaeng Phet|Thailand|16.473|99.529|Asia/Bangkok|kamphaeng phet|thailand th
Annapolis|Maryland, United States of America|38.978|-76.492|America/New_York|annapolis|maryland united states of america us md usa
Tuxpam|Veracruz, Mexico|20.96|-97.41|America/Mexico_City|tuxpam|veracruz mexico mx
Logan|Utah, United States of America|41.736|-111.834|America/Denver|logan|utah united states of america us ut usa
Farah|Afghanistan|32.392|62.097|Asia/Kabul|farah|afghanistan af
Atlantic City|New Jersey, United States of America|39.365|-74.423|America/New_York|atlantic city|new jersey united states of america us nj usa
San Marcos|Texas, United States of America|29.883|-97.941|America/Chicago|san marcos|texas united states of america us tx usa
Santa Ines|Maranhão, Brazil|-3.66|-45.39|America/Fortaleza|santa ines|maranhao brazil br
Hagerstown|Maryland, United States of America|39.642|-77.72|America/New_York|hagerstown|maryland united states of america us md usa
Temple|Texas, United States of America|31.102|-97.363|America/Chicago|temple|texas united states of america us tx usa
Beja|Béja, Tunisia|36.73|9.19|Africa/Tunis|beja|tunisia tn
Medicine Hat|Alberta, Canada|50.033|-110.683|America/Edmonton|medicine hat|alberta canada ca
Jonesboro|Arkansas, United States of America|35.843|-90.704|America/Chicago|jonesboro|arkansas united states of america us ar usa
Escuintla|Chiapas, Mexico|15.33|-92.63|America/Mexico_City|escuintla|chiapas mexico mx
Kristiansand|Vest-Agder, Norway|58.167|8|Europe/Oslo|kristiansand|vest agder norway no
Korce|Korçë, Albania|40.617|20.767|Europe/Tirane|korce|albania al
San Andres|Colombia|12.562|-81.69|America/Bogota|san andres|colombia co
Kirklareli|Turkey|41.743|27.226|Europe/Istanbul|kirklareli|turkey tr
Kogalym|Khanty-Mansiy, Russia|62.045|74.494|Asia/Yekaterinburg|kogalym|khanty mansiy russia ru
Ariquemes|Rondônia, Brazil|-9.94|-63.08|America/Porto_Velho|ariquemes|rondonia brazil br
Hai Duong|Hải Dương, Vietnam|20.942|106.331|Asia/Ho_Chi_Minh|hai duong|vietnam vn
Narathiwat|Thailand|6.432|101.821|Asia/Bangkok|narathiwat|thailand th
Mazabuka|Southern, Zambia|-15.86|27.76|Africa/Lusaka|mazabuka|southern zambia zm
Angoche|Nampula, Mozambique|-16.23|39.91|Africa/Maputo|angoche|nampula mozambique mz
Goiana|Pernambuco, Brazil|-7.56|-35|America/Recife|goiana|pernambuco brazil br
Qunghirot|Karakalpakstan, Uzbekistan|43.07|58.9|Asia/Samarkand|qunghirot|karakalpakstan uzbekistan uz
Molepolole|Kweneng, Botswana|-24.4|25.51|Africa/Gaborone|molepolole|kweneng botswana bw
Belebey|Bashkortostan, Russia|54.129|54.119|Asia/Yekaterinburg|belebey|bashkortostan russia ru
Moron|Ciego de Ávila, Cuba|22.11|-78.627|America/Havana|moron|ciego de avila cuba cu
Stepanakert|Xocali, Azerbaijan|39.816|46.752|Asia/Baku|stepanakert|xocali azerbaijan az
Suileng|Heilongjiang, China|47.246|127.106|Asia/Shanghai|suileng|heilongjiang china cn
Guines|La Habana, Cuba|22.836|-82.028|America/Havana|guines|la habana cuba cu
Ferkessedougou|Savanes, Ivory Coast|9.6|-5.2|Africa/Abidjan|ferkessedougou|savanes ivory coast ci
Gorno Altaysk|Gorno-Altay, Russia|51.961|85.958|Asia/Barnaul|gorno altaysk|altay russia ru
Alton|Illinois, United States of America|38.891|-90.184|America/Chicago|alton|illinois united states of america us il usa
Gaalkacyo|Mudug, Somalia|6.77|47.43|Africa/Mogadishu|gaalkacyo|mudug somalia so
Mikhaylovka|Volgograd, Russia|50.068|43.217|Europe/Volgograd|mikhaylovka|volgograd russia ru
Pocatello|Idaho, United States of America|42.871|-112.445|America/Boise|pocatello|idaho united states of america us id usa
Bacabal|Maranhão, Brazil|-4.23|-44.8|America/Fortaleza|bacabal|maranhao brazil br
Ayr|South Ayrshire, United Kingdom|55.45|-4.617|Europe/London|ayr|south ayrshire united kingdom gb uk england scotland wales britain
Borovichi|Novgorod, Russia|58.398|33.897|Europe/Moscow|borovichi|novgorod russia ru
Sunshine Coast|Queensland, Australia|-26.68|153.05|Australia/Brisbane|sunshine coast|queensland australia au
Cayenne|Guinaa, France|4.933|-52.33|America/Cayenne|cayenne|guinaa france gf
Rocky Mount|North Carolina, United States of America|35.938|-77.791|America/New_York|rocky mount|mt north carolina united states of america us nc usa
Cacador|Santa Catarina, Brazil|-26.77|-51.02|America/Sao_Paulo|cacador|santa catarina brazil br
Jatai|Goiás, Brazil|-17.88|-51.75|America/Sao_Paulo|jatai|goias brazil br
Al Mafraq|Mafraq, Jordan|32.283|36.233|Asia/Amman|al mafraq|jordan jo
Kissidougou|Faranah, Guinea|9.19|-10.12|Africa/Conakry|kissidougou|faranah guinea gn
Adrar|Algeria|27.87|-0.29|Africa/Algiers|adrar|algeria dz
Shaowu|Fujian, China|27.3|117.5|Asia/Shanghai|shaowu|fujian china cn
Braganca|Pará, Brazil|-1.05|-46.77|America/Belem|braganca|para brazil br
Cruzeiro do Sul|Acre, Brazil|-7.63|-72.67|America/Rio_Branco|cruzeiro do sul|acre brazil br
Ames|Iowa, United States of America|42.054|-93.62|America/Chicago|ames|iowa united states of america us ia usa
Drummondville|Québec, Canada|45.883|-72.483|America/Montreal|drummondville|quebec canada ca
Port Charlotte|Florida, United States of America|27|-82.106|America/New_York|port charlotte|florida united states of america us fl usa
Uige|Uíge, Angola|-7.62|15.05|Africa/Luanda|uige|angola ao
Napier|Gisborne, New Zealand|-39.49|176.915|Pacific/Auckland|napier|gisborne new zealand nz
Sungaipenuh|Jambi, Indonesia|-2.063|101.396|Asia/Jakarta|sungaipenuh|jambi indonesia id
Altamira|Pará, Brazil|-3.2|-52.21|America/Santarem|altamira|para brazil br
Conway|Arkansas, United States of America|35.091|-92.451|America/Chicago|conway|arkansas united states of america us ar usa
Arsenyev|Primor'ye, Russia|44.162|133.282|Asia/Vladivostok|arsenyev|primorye russia ru
Birni Nkonni|Tahoua, Niger|13.79|5.26|Africa/Niamey|birni nkonni|tahoua niger ne
Eger|Heves, Hungary|47.895|20.383|Europe/Budapest|eger|heves hungary hu
Iguatu|Ceará, Brazil|-6.36|-39.3|America/Fortaleza|iguatu|ceara brazil br
Valenca|Bahia, Brazil|-13.36|-39.08|America/Bahia|valenca|bahia brazil br
Roanne|Rhône-Alpes, France|46.033|4.067|Europe/Paris|roanne|rhone alpes france fr
Rodos|Notio Aigaio, Greece|36.441|28.223|Europe/Athens|rodos|notio aigaio greece gr
Chabahar|Sistan and Baluchestan, Iran|25.3|60.63|Asia/Tehran|chabahar|sistan and baluchestan iran ir
Lorca|Región de Murcia, Spain|37.689|-1.699|Europe/Madrid|lorca|region de murcia spain es
Monastir|Tunisia|35.731|10.767|Africa/Tunis|monastir|monasir tunisia tn
Magong|Penghu, Taiwan|23.567|119.583|Asia/Taipei|magong|penghu taiwan tw
Kadoma|Mashonaland West, Zimbabwe|-18.33|29.91|Africa/Harare|kadoma|mashonaland west zimbabwe zw
Tiznit|Souss - Massa - Draâ, Morocco|29.71|-9.74|Africa/Casablanca|tiznit|souss massa draa morocco ma
Alxa Zuoqi|Nei Mongol, China|38.839|105.669|Asia/Shanghai|alxa zuoqi|nei mongol china cn
Mamou|Guinea|10.38|-12.1|Africa/Conakry|mamou|guinea gn
Zouirat|Tiris Zemmour, Mauritania|22.73|-12.483|Africa/Nouakchott|zouirat|tiris zemmour mauritania mr
Prachin Buri|Thailand|14.057|101.377|Asia/Bangkok|prachin buri|thailand th
Casper|Wyoming, United States of America|42.867|-106.312|America/Denver|casper|wyoming united states of america us wy usa
Wausau|Wisconsin, United States of America|44.959|-89.63|America/Chicago|wausau|wisconsin united states of america us wi usa
Kavala|Anatoliki Makedonia kai Thraki, Greece|40.941|24.402|Europe/Athens|kavala|anatoliki makedonia kai thraki greece gr
Nizhnyaya Tura|Sverdlovsk, Russia|58.644|59.798|Asia/Yekaterinburg|nizhnyaya tura|sverdlovsk russia ru
Slidell|Louisiana, United States of America|30.275|-89.781|America/Chicago|slidell|louisiana united states of america us la usa
Punta Alta|Ciudad de Buenos Aires, Argentina|-38.88|-62.08|America/Argentina/Buenos_Aires|punta alta|ciudad de buenos aires argentina ar
Bungoma|Western, Kenya|0.57|34.56|Africa/Nairobi|bungoma|western kenya ke
Pirapora|Minas Gerais, Brazil|-17.33|-44.93|America/Sao_Paulo|pirapora|minas gerais brazil br
Lautoka|Western, Fiji|-17.616|177.467|Pacific/Fiji|lautoka|western fiji fj
Bani Walid|Libya|31.77|13.99|Africa/Tripoli|bani walid|libya ly
Kentau|South Kazakhstan, Kazakhstan|43.517|68.52|Asia/Almaty|kentau|south kazakhstan kz
Gualeguaychu|Entre Ríos, Argentina|-33.02|-58.52|America/Argentina/Cordoba|gualeguaychu|entre rios argentina ar
Jabal Ali|Dubay, United Arab Emirates|24.976|55.011|Asia/Dubai|jabal ali|dubay united arab emirates ae uae
Manacapuru|Amazonas, Brazil|-3.29|-60.62|America/Manaus|manacapuru|amazonas brazil br
Texas City|Texas, United States of America|29.411|-94.963|America/Chicago|texas city|united states of america us tx usa
Parachinar|F.A.T.A., Pakistan|33.899|70.101|Asia/Karachi|parachinar|f a t pakistan pk
Civitavecchia|Lazio, Italy|42.1|11.8|Europe/Rome|civitavecchia|lazio italy it
Evora|Évora, Portugal|38.56|-7.906|Europe/Lisbon|evora|portugal pt
Arras|Nord-Pas-de-Calais, France|50.283|2.783|Europe/Paris|arras|nord pas de calais france fr
Fernandopolis|São Paulo, Brazil|-20.27|-50.26|America/Sao_Paulo|fernandopolis|sao paulo brazil br
Springfield|Oregon, United States of America|44.052|-122.978|America/Los_Angeles|springfield|oregon united states of america us or usa
Lake Havasu City|Arizona, United States of America|34.498|-114.308|America/Phoenix|lake havasu city|arizona united states of america us az usa
Milagro|Guayas, Ecuador|-2.18|-79.6|America/Guayaquil|milagro|guayas ecuador ec
Halmstad|Halland, Sweden|56.672|12.856|Europe/Stockholm|halmstad|halland sweden se
Itapeva|São Paulo, Brazil|-23.98|-48.88|America/Sao_Paulo|itapeva|sao paulo brazil br
Zarafshon|Navoi, Uzbekistan|41.582|64.202|Asia/Samarkand|zarafshon|navoi uzbekistan uz
San Pedro|Jujuy, Argentina|-24.22|-64.87|America/Argentina/Jujuy|san pedro|jujuy argentina ar
Khujayli|Karakalpakstan, Uzbekistan|42.405|59.452|Asia/Samarkand|khujayli|karakalpakstan uzbekistan uz
Chaiyaphum|Thailand|15.804|102.039|Asia/Bangkok|chaiyaphum|thailand th
Caborca|Sonora, Mexico|30.716|-112.164|America/Hermosillo|caborca|sonora mexico mx
Kalasin|Thailand|16.428|103.509|Asia/Bangkok|kalasin|thailand th
Calbayog|Samar, Philippines|12.067|124.604|Asia/Manila|calbayog|samar philippines ph
Port Arthur|Texas, United States of America|29.899|-93.929|America/Chicago|port arthur|texas united states of america us tx usa
Heihe|Heilongjiang, China|50.25|127.446|Asia/Shanghai|heihe|heilongjiang china cn
Nkawkaw|Eastern, Ghana|6.55|-0.78|Africa/Accra|nkawkaw|eastern ghana gh
Kati|Bamako, Mali|12.75|-8.08|Africa/Bamako|kati|bamako mali ml
Puerto Barrios|Izabal, Guatemala|15.717|-88.593|America/Guatemala|puerto barrios|izabal guatemala gt
Corvallis|Oregon, United States of America|44.572|-123.28|America/Los_Angeles|corvallis|oregon united states of america us or usa
Meiganga|Adamaoua, Cameroon|6.52|14.29|Africa/Douala|meiganga|adamaoua cameroon cm
Ed Dueim|White Nile, Sudan|13.99|32.3|Africa/Khartoum|ed dueim|white nile sudan sd
San Luis Obispo|California, United States of America|35.283|-120.659|America/Los_Angeles|san luis obispo|california united states of america us ca usa
Salsk|Rostov, Russia|46.478|41.542|Europe/Moscow|salsk|rostov russia ru
Ridder|East Kazakhstan, Kazakhstan|50.355|83.515|Asia/Almaty|ridder|east kazakhstan kz
Mafetang|Mafeteng, Lesotho|-29.817|27.25|Africa/Maseru|mafetang|mafeteng lesotho ls
Sibay|Bashkortostan, Russia|52.709|58.639|Asia/Yekaterinburg|sibay|bashkortostan russia ru
Dover|Delaware, United States of America|39.158|-75.525|America/New_York|dover|delaware united states of america us de usa
Ningan|Heilongjiang, China|44.331|129.466|Asia/Shanghai|ningan|heilongjiang china cn
Surin|Thailand|14.887|103.491|Asia/Bangkok|surin|thailand th
Lappeenranta|South Karelia, Finland|61.067|28.183|Europe/Helsinki|lappeenranta|south karelia finland fi
El Carmen de Bolivar|Bolívar, Colombia|9.72|-75.13|America/Bogota|el carmen de bolivar|colombia co
Brive|Limousin, France|45.15|1.533|Europe/Paris|brive|limousin france fr
Mazatenango|Suchitepéquez, Guatemala|14.53|-91.51|America/Guatemala|mazatenango|suchitepequez guatemala gt
Az Zahran|Ash Sharqiyah, Saudi Arabia|26.291|50.158|Asia/Riyadh|az zahran|ash sharqiyah saudi arabia sa
Arba Minch|Southern Nations, Nationalities and Peoples, Ethiopia|6.04|37.55|Africa/Addis_Ababa|arba minch|southern nations nationalities and peoples ethiopia et
Gangtok|Sikkim, India|27.333|88.617|Asia/Kolkata|gangtok|sikkim india in
Roslavl|Smolensk, Russia|53.951|32.86|Europe/Moscow|roslavl|smolensk russia ru
Ash Shihr|Hadramawt, Yemen|14.759|49.609|Asia/Aden|ash shihr|hadramawt yemen ye
Aveiro|Portugal|40.641|-8.651|Europe/Lisbon|aveiro|portugal pt
Lima|Ohio, United States of America|40.743|-84.105|America/New_York|lima|ohio united states of america us oh usa
Viedma|Ciudad de Buenos Aires, Argentina|-40.8|-63|America/Argentina/Salta|viedma|ciudad de buenos aires argentina ar
Abancay|Apurímac, Peru|-13.64|-72.89|America/Lima|abancay|apurimac peru pe
Chicoutimi|Québec, Canada|48.433|-71.067|America/Montreal|chicoutimi|quebec canada ca
Illichivsk|Odessa, Ukraine|46.3|30.667|Europe/Kyiv|illichivsk|odessa ukraine ua
Toledo|Castilla-La Mancha, Spain|39.867|-4.017|Europe/Madrid|toledo|castilla la mancha spain es
Blacksburg|Virginia, United States of America|37.229|-80.414|America/New_York|blacksburg|virginia united states of america us va usa
Telemaco Borba|Paraná, Brazil|-24.33|-50.62|America/Sao_Paulo|telemaco borba|parana brazil br
Carson City|Nevada, United States of America|39.164|-119.766|America/Los_Angeles|carson city|nevada united states of america us nv usa
Bac Giang|Bắc Giang, Vietnam|21.267|106.2|Asia/Ho_Chi_Minh|bac giang|vietnam vn
San Pedro de las Colonias|Coahuila, Mexico|25.759|-102.983|America/Monterrey|san pedro de las colonias|coahuila mexico mx
Charikar|Parwan, Afghanistan|35.018|69.168|Asia/Kabul|charikar|parwan afghanistan af
Kokomo|Indiana, United States of America|40.487|-86.134|America/Indiana/Indianapolis|kokomo|indiana united states of america us in usa
Catalao|Goiás, Brazil|-18.18|-47.95|America/Sao_Paulo|catalao|goias brazil br
Concepcion|Concepción, Paraguay|-23.406|-57.434|America/Asuncion|concepcion|paraguay py
Nan|Thailand|18.787|100.771|Asia/Bangkok|nan|thailand th
Mbalmayo|Centre, Cameroon|3.52|11.5|Africa/Douala|mbalmayo|centre cameroon cm
Hattiesburg|Mississippi, United States of America|31.327|-89.29|America/Chicago|hattiesburg|mississippi united states of america us ms usa
Grand Forks|North Dakota, United States of America|47.925|-97.032|America/Chicago|grand forks|north dakota united states of america us nd usa
Tarbes|Midi-Pyrénées, France|43.233|0.083|Europe/Paris|tarbes|midi pyrenees france fr
Upata|Bolívar, Venezuela|8.02|-62.41|America/Caracas|upata|bolivar venezuela ve
Valdosta|Georgia, United States of America|30.833|-83.279|America/New_York|valdosta|georgia united states of america us ga usa
Supham Buri|Suphan Buri, Thailand|14.471|100.129|Asia/Bangkok|supham buri|suphan thailand th
Joensuu|North Karelia, Finland|62.6|29.767|Europe/Helsinki|joensuu|north karelia finland fi
Leninogorsk|Tatarstan, Russia|54.599|52.449|Europe/Moscow|leninogorsk|tatarstan russia ru
Whangarei|Northland, New Zealand|-35.72|174.31|Pacific/Auckland|whangarei|northland new zealand nz
Melo|Cerro Largo, Uruguay|-32.359|-54.18|America/Montevideo|melo|cerro largo uruguay uy
Taxco|Guerrero, Mexico|18.57|-99.62|America/Mexico_City|taxco|guerrero mexico mx
Qingan|Heilongjiang, China|46.872|127.512|Asia/Shanghai|qingan|heilongjiang china cn
Ilo|Moquegua, Peru|-17.64|-71.34|America/Lima|ilo|moquegua peru pe
Los Andes|Valparaíso, Chile|-32.83|-70.6|America/Santiago|los andes|valparaiso chile cl
Turnovo|Veliko Tarnovo, Bulgaria|43.086|25.656|Europe/Sofia|turnovo|veliko tarnovo bulgaria bg
Gelendzhik|Krasnodar, Russia|44.575|38.064|Europe/Moscow|gelendzhik|krasnodar russia ru
Nuevo Casas Grandes|Chihuahua, Mexico|30.418|-107.912|America/Chihuahua|nuevo casas grandes|chihuahua mexico mx
Växjö|Kronoberg, Sweden|56.884|14.817|Europe/Stockholm|vaxjo|kronoberg sweden se
Arcoverde|Pernambuco, Brazil|-8.42|-37.07|America/Recife|arcoverde|pernambuco brazil br
Tacuarembo|Tacuarembó, Uruguay|-31.71|-55.98|America/Montevideo|tacuarembo|uruguay uy
Tadmur|Homs (Hims), Syria|34.55|38.283|Asia/Damascus|tadmur|homs hims syria sy
Tulare|California, United States of America|36.207|-119.344|America/Los_Angeles|tulare|california united states of america us ca usa
St.-Brieuc|Bretagne, France|48.517|-2.783|Europe/Paris|st brieuc|bretagne france fr
Bitlis|Turkey|38.394|42.123|Europe/Istanbul|bitlis|turkey tr
Serrinha|Bahia, Brazil|-11.65|-39.01|America/Bahia|serrinha|bahia brazil br
Pamplona|Norte de Santander, Colombia|7.39|-72.66|America/Bogota|pamplona|norte de santander colombia co
Mandurah|Western Australia, Australia|-32.523|115.747|Australia/Perth|mandurah|western australia au
Chinhoyi|Mashonaland West, Zimbabwe|-17.36|30.18|Africa/Harare|chinhoyi|mashonaland west zimbabwe zw
St. Charles|Maryland, United States of America|38.603|-76.939|America/New_York|st charles|maryland united states of america us md usa
Sayanogorsk|Krasnoyarsk, Russia|53.089|91.4|Asia/Krasnoyarsk|sayanogorsk|krasnoyarsk russia ru
Hof|Bayern, Germany|50.317|11.917|Europe/Berlin|hof|bayern germany de
Slobozia|Ialomita, Romania|44.57|27.382|Europe/Bucharest|slobozia|ialomita romania ro
Baiquan|Heilongjiang, China|47.602|126.082|Asia/Shanghai|baiquan|heilongjiang china cn
Lokoja|Kogi, Nigeria|7.8|6.74|Africa/Lagos|lokoja|kogi nigeria ng
Kilosa|Morogoro, Tanzania|-6.84|36.99|Africa/Dar_es_Salaam|kilosa|morogoro tanzania tz
Jijiga|Somali, Ethiopia|9.35|42.79|Africa/Addis_Ababa|jijiga|somali ethiopia et
Rongzhag|Sichuan, China|30.95|101.917|Asia/Shanghai|rongzhag|sichuan china cn
Uvinza|Kigoma, Tanzania|-5.12|30.39|Africa/Dar_es_Salaam|uvinza|kigoma tanzania tz
Feyzabad|Badakhshan, Afghanistan|37.13|70.579|Asia/Kabul|feyzabad|badakhshan afghanistan af
Merida|Extremadura, Spain|38.912|-6.338|Europe/Madrid|merida|extremadura spain es
Linares|Nuevo León, Mexico|24.86|-99.57|America/Monterrey|linares|nuevo leon mexico mx
Puerto Maldonado|Madre de Dios, Peru|-12.6|-69.183|America/Lima|puerto maldonado|madre de dios peru pe
Krasnokamensk|Chita, Russia|50.066|118.026|Asia/Chita|krasnokamensk|chita russia ru
Livny|Orel, Russia|52.425|37.604|Europe/Moscow|livny|orel russia ru
Oak Park|Illinois, United States of America|41.883|-87.8|America/Chicago|oak park|illinois united states of america us il usa
Chistopol|Tatarstan, Russia|55.365|50.641|Europe/Moscow|chistopol|tatarstan russia ru
Basankusu|Équateur, Congo (Kinshasa)|1.234|19.8|Africa/Kinshasa|basankusu|equateur congo kinshasa cd
Texarkana|Arkansas, United States of America|33.442|-94.037|America/Chicago|texarkana|arkansas united states of america us ar usa
Venado Tuerto|Santa Fe, Argentina|-33.75|-61.97|America/Argentina/Cordoba|venado tuerto|santa fe argentina ar
Jihlava|Kraj Vysocina, Czech Republic|49.4|15.583|Europe/Prague|jihlava|kraj vysocina czech republic cz
Azogues|Cañar, Ecuador|-2.74|-78.84|America/Guayaquil|azogues|canar ecuador ec
Chilliwack|British Columbia, Canada|49.167|-121.95|America/Vancouver|chilliwack|british columbia canada ca
Usulutan|Usulután, El Salvador|13.346|-88.432|America/El_Salvador|usulutan|el salvador sv
Guadalajara|Castilla-La Mancha, Spain|40.634|-3.167|Europe/Madrid|guadalajara|castilla la mancha spain es
Coari|Amazonas, Brazil|-4.08|-63.13|America/Manaus|coari|amazonas brazil br
Maldonado|Uruguay|-34.91|-54.96|America/Montevideo|maldonado|uruguay uy
Buguruslan|Orenburg, Russia|53.663|52.433|Asia/Yekaterinburg|buguruslan|orenburg russia ru
Lao Chi|Lào Cai, Vietnam|22.501|103.966|Asia/Ho_Chi_Minh|lao chi|cai vietnam vn
Guajara-Miram|Rondônia, Brazil|-10.8|-65.35|America/La_Paz|guajara miram|rondonia brazil br
Tupa|São Paulo, Brazil|-21.93|-50.52|America/Sao_Paulo|tupa|sao paulo brazil br
Solwezi|North-Western, Zambia|-12.18|26.4|Africa/Lusaka|solwezi|north western zambia zm
Pirassununga|São Paulo, Brazil|-21.99|-47.43|America/Sao_Paulo|pirassununga|sao paulo brazil br
Cheremkhovo|Irkutsk, Russia|53.159|103.074|Asia/Irkutsk|cheremkhovo|irkutsk russia ru
Paracatu|Minas Gerais, Brazil|-17.2|-46.87|America/Sao_Paulo|paracatu|minas gerais brazil br
Vero Beach|Florida, United States of America|27.642|-80.391|America/New_York|vero beach|florida united states of america us fl usa
Puerto Ayacucho|Amazonas, Venezuela|5.664|-67.624|America/Caracas|puerto ayacucho|amazonas venezuela ve
Labinsk|Krasnodar, Russia|44.635|40.744|Europe/Moscow|labinsk|krasnodar russia ru
Karlovac|Karlovacka, Croatia|45.487|15.548|Europe/Zagreb|karlovac|karlovacka croatia hr
Maha Sarakham|Thailand|16.184|103.298|Asia/Bangkok|maha sarakham|thailand th
Thakhek|Khammouan, Laos|17.411|104.836|Asia/Vientiane|thakhek|khammouan laos la
Bay City|Michigan, United States of America|43.594|-83.889|America/Detroit|bay city|michigan united states of america us mi usa
Itacoatiara|Amazonas, Brazil|-3.14|-58.44|America/Manaus|itacoatiara|amazonas brazil br
Rotorua|Auckland, New Zealand|-38.135|176.245|Pacific/Auckland|rotorua|auckland new zealand nz
Coburg|Bayern, Germany|50.267|10.967|Europe/Berlin|coburg|bayern germany de
Pine Bluff|Arkansas, United States of America|34.229|-92.003|America/Chicago|pine bluff|arkansas united states of america us ar usa
Jendouba|Tunisia|36.5|8.75|Africa/Tunis|jendouba|tunisia tn
Jacundá|Pará, Brazil|-4.6|-49.39|America/Belem|jacunda|para brazil br
Timbauba|Pernambuco, Brazil|-7.5|-35.32|America/Recife|timbauba|pernambuco brazil br
Elk|Warmian-Masurian, Poland|53.834|22.35|Europe/Warsaw|elk|warmian masurian poland pl
Longview|Washington, United States of America|46.139|-122.937|America/Los_Angeles|longview|washington united states of america us wa usa
Manhattan|Kansas, United States of America|39.194|-96.592|America/Chicago|manhattan|kansas united states of america us ks usa
Vejle|Syddanmark, Denmark|55.709|9.535|Europe/Copenhagen|vejle|syddanmark denmark dk
Sheboygan|Wisconsin, United States of America|43.751|-87.714|America/Chicago|sheboygan|wisconsin united states of america us wi usa
Sefra|Naâma, Algeria|32.76|-0.58|Africa/Algiers|sefra|naama algeria dz
Nyeri|Central, Kenya|-0.417|36.951|Africa/Nairobi|nyeri|central kenya ke
Jinotega|Nicaragua|13.091|-86|America/Managua|jinotega|nicaragua ni
Musan|Hamgyong-bukto, North Korea|42.23|129.23|Asia/Pyongyang|musan|hamgyong bukto north korea kp
Seres|Kentriki Makedonia, Greece|41.086|23.55|Europe/Athens|seres|kentriki makedonia greece gr
Oranjestad|Aruba|12.53|-70.029|America/Aruba|oranjestad|aruba aw
Al Karak|Karak, Jordan|31.185|35.705|Asia/Amman|al karak|jordan jo
Katerini|Kentriki Makedonia, Greece|40.272|22.502|Europe/Athens|katerini|kentriki makedonia greece gr
Ye|Mon, Myanmar|15.253|97.868|Asia/Rangoon|ye|mon myanmar mm
Tikhvin|Leningrad, Russia|59.645|33.514|Europe/Moscow|tikhvin|leningrad russia ru
Campobasso|Molise, Italy|41.563|14.656|Europe/Rome|campobasso|molise italy it
Kingsport|Tennessee, United States of America|36.548|-82.562|America/New_York|kingsport|tennessee united states of america us tn usa
Estancia|Sergipe, Brazil|-11.27|-37.45|America/Maceio|estancia|sergipe brazil br
Phetchabun|Thailand|16.419|101.159|Asia/Bangkok|phetchabun|thailand th
Salima|Malawi|-13.783|34.433|Africa/Blantyre|salima|malawi mw
Kimry|Tver', Russia|56.869|37.344|Europe/Moscow|kimry|tver russia ru
Ushuaia|Tierra del Fuego, Argentina|-54.79|-68.31|America/Argentina/Ushuaia|ushuaia|tierra del fuego argentina ar
Lahat|Sumatera Selatan, Indonesia|-3.8|103.533|Asia/Jakarta|lahat|sumatera selatan indonesia id
Andkhvoy|Faryab, Afghanistan|36.932|65.101|Asia/Kabul|andkhvoy|faryab afghanistan af
Araguaina|Tocantins, Brazil|-7.19|-48.21|America/Araguaina|araguaina|tocantins brazil br
Krasnokamsk|Perm', Russia|58.075|55.744|Asia/Yekaterinburg|krasnokamsk|perm russia ru
Sawahlunto|Sumatera Barat, Indonesia|-0.666|100.783|Asia/Jakarta|sawahlunto|sumatera barat indonesia id
Ma'an|Ma’an, Jordan|30.192|35.736|Asia/Amman|maan|jordan jo
Lobatse|South-East, Botswana|-25.22|25.68|Africa/Gaborone|lobatse|south east botswana bw
Zelenodolsk|Tatarstan, Russia|55.841|48.655|Europe/Moscow|zelenodolsk|tatarstan russia ru
Vyshnniy Volochek|Tver', Russia|57.583|34.563|Europe/Moscow|vyshnniy volochek|tver russia ru
Porto Uniao|Santa Catarina, Brazil|-26.24|-51.08|America/Sao_Paulo|porto uniao|santa catarina brazil br
Sault Ste. Marie|Michigan, United States of America|46.495|-84.345|America/Detroit|sault ste marie|michigan united states of america us mi usa
Yevlax|Azerbaijan|40.617|47.15|Asia/Baku|yevlax|azerbaijan az
Passau|Oberösterreich, Austria|48.567|13.467|Europe/Berlin|passau|oberosterreich austria at
Pa-an|Kayin, Myanmar|16.85|97.617|Asia/Rangoon|pa an|kayin myanmar mm
El Kharga|Al Wadi at Jadid, Egypt|25.44|30.55|Africa/Cairo|el kharga|al wadi at jadid egypt eg
Portimao|Faro, Portugal|37.134|-8.533|Europe/Lisbon|portimao|faro portugal pt
Zaranj|Nimroz, Afghanistan|31.112|61.887|Asia/Kabul|zaranj|nimroz afghanistan af
Apia|Samoa|-13.842|-171.739|Pacific/Apia|apia|samoa ws
Tacheng|Xinjiang Uygur, China|46.75|82.95|Asia/Urumqi|tacheng|xinjiang uygur china cn
Emden|Niedersachsen, Germany|53.367|7.217|Europe/Berlin|emden|niedersachsen germany de
Ad Nabk|Damascus, Syria|34.017|36.733|Asia/Damascus|ad nabk|damascus syria sy
Chachoengsao|Thailand|13.679|101.076|Asia/Bangkok|chachoengsao|thailand th
Tucupita|Monagas, Venezuela|9.06|-62.06|America/Caracas|tucupita|monagas venezuela ve
Kyustendil|Bulgaria|42.284|22.691|Europe/Sofia|kyustendil|bulgaria bg
Chiquinquira|Boyacá, Colombia|5.62|-73.82|America/Bogota|chiquinquira|boyaca colombia co
Linares|Andalucía, Spain|38.083|-3.633|Europe/Madrid|linares|andalucia spain es
Tikrit|Sala ad-Din, Iraq|34.597|43.677|Asia/Baghdad|tikrit|sala ad din iraq iq
Walvis Bay|Erongo, Namibia|-22.958|14.505|Africa/Windhoek|walvis bay|erongo namibia na
Registro|São Paulo, Brazil|-24.49|-47.84|America/Sao_Paulo|registro|sao paulo brazil br
Marzuq|Murzuq, Libya|25.904|13.897|Africa/Tripoli|marzuq|murzuq libya ly
Xanthi|Anatoliki Makedonia kai Thraki, Greece|41.142|24.884|Europe/Athens|xanthi|anatoliki makedonia kai thraki greece gr
Alexandria|Teleorman, Romania|43.902|25.287|Europe/Bucharest|alexandria|teleorman romania ro
Mercedes|San Luis, Argentina|-33.69|-65.47|America/Argentina/San_Luis|mercedes|san luis argentina ar
Waterford|Kilkenny, Ireland|52.258|-7.112|Europe/Dublin|waterford|kilkenny ireland ie
San Felipe|Valparaíso, Chile|-32.75|-70.72|America/Santiago|san felipe|valparaiso chile cl
Jaen|Cajamarca, Peru|-5.71|-78.81|America/Lima|jaen|cajamarca peru pe
Fengjie|Chongqing, China|31.05|109.517|Asia/Shanghai|fengjie|chongqing china cn
Carazinho|Rio Grande do Sul, Brazil|-28.29|-52.8|America/Sao_Paulo|carazinho|rio grande do sul brazil br
Vyazma|Smolensk, Russia|55.212|34.292|Europe/Moscow|vyazma|smolensk russia ru
Montepuez|Cabo Delgado, Mozambique|-13.12|39|Africa/Maputo|montepuez|cabo delgado mozambique mz
Kanash|Chuvash, Russia|55.509|47.469|Europe/Moscow|kanash|chuvash russia ru
Coffs Harbour|New South Wales, Australia|-30.307|153.112|Australia/Sydney|coffs harbour|new south wales australia au
Cahul|Moldova|45.908|28.194|Europe/Chisinau|cahul|moldova md
Larnaca|Cyprus|34.917|33.636|Asia/Nicosia|larnaca|cyprus cy
Vaasa|Western Finland, Finland|63.1|21.6|Europe/Helsinki|vaasa|western finland fi
Barra do Corda|Maranhão, Brazil|-5.51|-45.26|America/Fortaleza|barra do corda|maranhao brazil br
Tromsø|Troms, Norway|69.635|18.992|Europe/Oslo|tromso|troms norway no
Bijar|Kordestan, Iran|35.874|47.594|Asia/Tehran|bijar|kordestan iran ir
Arqalyq|Qostanay, Kazakhstan|50.242|66.898|Asia/Qyzylorda|arqalyq|qostanay kazakhstan kz
Siena|Toscana, Italy|43.317|11.35|Europe/Rome|siena|toscana italy it
Alexandroupoli|Anatoliki Makedonia kai Thraki, Greece|40.849|25.874|Europe/Athens|alexandroupoli|anatoliki makedonia kai thraki greece gr
Kumertau|Bashkortostan, Russia|52.775|55.784|Asia/Yekaterinburg|kumertau|bashkortostan russia ru
Songkhla|Songkhla (Songkhla Lake), Thailand|7.21|100.56|Asia/Bangkok|songkhla|lake thailand th
Namtu|Shan, Myanmar|23.084|97.4|Asia/Rangoon|namtu|shan myanmar mm
Vigan|Ilocos Sur, Philippines|17.575|120.387|Asia/Manila|vigan|ilocos sur philippines ph
Bairin Zuoqi|Nei Mongol, China|43.984|119.183|Asia/Shanghai|bairin zuoqi|nei mongol china cn
Verkhnyaya Salda|Sverdlovsk, Russia|58.05|60.55|Asia/Yekaterinburg|verkhnyaya salda|sverdlovsk russia ru
Yamburg|Yamal-Nenets, Russia|68.35|77.133|Asia/Yekaterinburg|yamburg|yamal nenets russia ru
Sao Borja|Rio Grande do Sul, Brazil|-28.66|-56.01|America/Sao_Paulo|sao borja|rio grande do sul brazil br
Allanmyo|Magway, Myanmar|19.378|95.228|Asia/Rangoon|allanmyo|magway myanmar mm
Cojutepeque|Cuscatlán, El Salvador|13.717|-88.933|America/El_Salvador|cojutepeque|cuscatlan el salvador sv
Mercedes|Ciudad de Buenos Aires, Argentina|-34.66|-59.44|America/Argentina/Buenos_Aires|mercedes|ciudad de buenos aires argentina ar
Tulun|Irkutsk, Russia|54.565|100.565|Asia/Irkutsk|tulun|irkutsk russia ru
Asadabad|Kunar, Afghanistan|34.866|71.15|Asia/Kabul|asadabad|kunar afghanistan af
Rio Verde|Goiás, Brazil|-17.82|-50.93|America/Sao_Paulo|rio verde|goias brazil br
Mao|Valverde, Dominican Republic|19.552|-71.075|America/Santo_Domingo|mao|valverde dominican republic do
Concepcion del Uruguay|Entre Ríos, Argentina|-32.48|-58.24|America/Argentina/Cordoba|concepcion del uruguay|entre rios argentina ar
Houma|Louisiana, United States of America|29.596|-90.719|America/Chicago|houma|louisiana united states of america us la usa
Tefe|Amazonas, Brazil|-3.36|-64.7|America/Manaus|tefe|amazonas brazil br
Smara|Guelmim - Es-Semara, Morocco|26.733|-11.683|Africa/El_Aaiun|smara|guelmim es semara morocco ma
Kankakee|Illinois, United States of America|41.12|-87.861|America/Chicago|kankakee|illinois united states of america us il usa
Khanty Mansiysk|Khanty-Mansiy, Russia|61.002|69.002|Asia/Yekaterinburg|khanty mansiysk|mansiy russia ru
Irece|Bahia, Brazil|-11.3|-41.87|America/Bahia|irece|bahia brazil br
Fond du Lac|Wisconsin, United States of America|43.773|-88.447|America/Chicago|fond du lac|wisconsin united states of america us wi usa
Albany|Oregon, United States of America|44.62|-123.087|America/Los_Angeles|albany|oregon united states of america us or usa
Solnechnogorsk|Moskovsskaya, Russia|56.181|36.981|Europe/Moscow|solnechnogorsk|moskovsskaya russia ru
Kibuye|Western, Rwanda|-2.05|29.35|Africa/Kigali|kibuye|western rwanda rw
Bombo|Bamunanika, Uganda|0.583|32.533|Africa/Kampala|bombo|bamunanika uganda ug
Serowe|Central, Botswana|-22.39|26.71|Africa/Gaborone|serowe|central botswana bw
Paita|Piura, Peru|-5.09|-81.12|America/Lima|paita|piura peru pe
Ratnapura|Sri Lanka|6.693|80.386|Asia/Colombo|ratnapura|sri lanka lk
Belaya Kalitva|Rostov, Russia|48.187|40.786|Europe/Moscow|belaya kalitva|rostov russia ru
Singida|Tanzania|-4.82|34.74|Africa/Dar_es_Salaam|singida|tanzania tz
Banes|Holguín, Cuba|20.963|-75.719|America/Havana|banes|holguin cuba cu
Tokar|Red Sea, Sudan|18.433|37.733|Africa/Khartoum|tokar|red sea sudan sd
Hilo|Hawaii, United States of America|19.7|-155.09|Pacific/Honolulu|hilo|hawaii united states of america us hi usa
Picos|Piauí, Brazil|-7.08|-41.44|America/Fortaleza|picos|piaui brazil br
Hlotse|Leribe, Lesotho|-28.878|28.056|Africa/Maseru|hlotse|leribe lesotho ls
Megion|Khanty-Mansiy, Russia|61.061|76.095|Asia/Yekaterinburg|megion|khanty mansiy russia ru
Mahalapye|Central, Botswana|-23.1|26.82|Africa/Gaborone|mahalapye|central botswana bw
Cornwall|Ontario, Canada|45.017|-74.733|America/Toronto|cornwall|ontario canada ca
Cutral Co|Neuquén, Argentina|-38.94|-69.24|America/Argentina/Salta|cutral co|neuquen argentina ar
Prescott|Arizona, United States of America|34.59|-112.448|America/Phoenix|prescott|arizona united states of america us az usa
Libertador General San Martin|Jujuy, Argentina|-23.82|-64.79|America/Argentina/Jujuy|libertador general san martin|jujuy argentina ar
Caratinga|Minas Gerais, Brazil|-19.79|-42.14|America/Sao_Paulo|caratinga|minas gerais brazil br
Titusville|Florida, United States of America|28.612|-80.808|America/New_York|titusville|florida united states of america us fl usa
Montana|Bulgaria|43.414|23.237|Europe/Sofia|montana|bulgaria bg mt
Ladysmith|KwaZulu-Natal, South Africa|-28.549|29.78|Africa/Johannesburg|ladysmith|kwazulu natal south africa za
Novy Urengoy|Yamal-Nenets, Russia|66.083|76.633|Asia/Yekaterinburg|novy urengoy|yamal nenets russia ru
Bambari|Ouaka, Central African Republic|5.762|20.667|Africa/Bangui|bambari|ouaka central african republic cf
Zyryanovsk|East Kazakhstan, Kazakhstan|49.745|84.255|Asia/Almaty|zyryanovsk|east kazakhstan kz
Buriram|Buri Ram, Thailand|15|103.117|Asia/Bangkok|buriram|buri ram thailand th
Vacaria|Rio Grande do Sul, Brazil|-28.5|-50.94|America/Sao_Paulo|vacaria|rio grande do sul brazil br
Hameenlinna|Tavastia Proper, Finland|60.997|24.472|Europe/Helsinki|hameenlinna|tavastia proper finland fi
Lamia|Stereá Elláda, Greece|38.899|22.434|Europe/Athens|lamia|sterea ellada greece gr
Meru|Eastern, Kenya|0.06|37.64|Africa/Nairobi|meru|eastern kenya ke
Arjona|Bolívar, Colombia|10.26|-75.35|America/Bogota|arjona|bolivar colombia co
Rosso|Trarza, Mauritania|16.524|-15.813|Africa/Nouakchott|rosso|trarza mauritania mr
Arrecife|Spain|28.969|-13.538|Atlantic/Canary|arrecife|spain es
Canela|Rio Grande do Sul, Brazil|-29.36|-50.81|America/Sao_Paulo|canela|rio grande do sul brazil br
Mandeville|Manchester, Jamaica|18.033|-77.5|America/Jamaica|mandeville|manchester jamaica jm
Tamazunchale|San Luis Potosí, Mexico|21.27|-98.78|America/Mexico_City|tamazunchale|san luis potosi mexico mx
Busia|Uganda|0.454|34.076|Africa/Kampala|busia|uganda ug
Luleå|Norrbotten, Sweden|65.597|22.158|Europe/Stockholm|lulea|norrbotten sweden se
Yishan|Guangxi, China|24.5|108.667|Asia/Shanghai|yishan|guangxi china cn
Maun|North-West, Botswana|-19.99|23.42|Africa/Gaborone|maun|north west botswana bw
Puzi|Chiayi, Taiwan|23.461|120.242|Asia/Taipei|puzi|chiayi taiwan tw
Dila|Southern Nations, Nationalities and Peoples, Ethiopia|6.41|38.31|Africa/Addis_Ababa|dila|southern nations nationalities and peoples ethiopia et
Korogwe|Tanga, Tanzania|-5.09|38.54|Africa/Dar_es_Salaam|korogwe|tanga tanzania tz
Boosaaso|Bari, Somalia|11.28|49.18|Africa/Mogadishu|boosaaso|bari somalia so
Monchegorsk|Murmansk, Russia|67.929|32.829|Europe/Moscow|monchegorsk|murmansk russia ru
Sandnes|Rogaland, Norway|58.845|5.69|Europe/Oslo|sandnes|rogaland norway no
Ajaccio|Corse, France|41.927|8.728|Europe/Paris|ajaccio|corse france fr
Aketi|Orientale, Congo (Kinshasa)|2.74|23.78|Africa/Lubumbashi|aketi|orientale congo kinshasa cd
Siguiri|Kankan, Guinea|11.417|-9.167|Africa/Conakry|siguiri|kankan guinea gn
Salina|Kansas, United States of America|38.825|-97.607|America/Chicago|salina|kansas united states of america us ks usa
Berat|Albania|40.71|19.972|Europe/Tirane|berat|albania al
Gannan|Heilongjiang, China|47.92|123.51|Asia/Shanghai|gannan|heilongjiang china cn
Breves|Pará, Brazil|-1.68|-50.49|America/Belem|breves|para brazil br
Nuevitas|Camagüey, Cuba|21.546|-77.264|America/Havana|nuevitas|camaguey cuba cu
Zima|Irkutsk, Russia|53.933|102.033|Asia/Irkutsk|zima|irkutsk russia ru
Embu|Eastern, Kenya|-0.52|37.45|Africa/Nairobi|embu|eastern kenya ke
Parkersburg|West Virginia, United States of America|39.267|-81.562|America/New_York|parkersburg|west virginia united states of america us wv usa
Kokkola|Western Finland, Finland|63.833|23.117|Europe/Helsinki|kokkola|western finland fi
Severomorsk|Murmansk, Russia|69.073|33.423|Europe/Moscow|severomorsk|murmansk russia ru
Changling|Jilin, China|44.27|123.99|Asia/Shanghai|changling|jilin china cn
Lewiston|Maine, United States of America|44.101|-70.215|America/New_York|lewiston|maine united states of america us me usa
Lorica|Córdoba, Colombia|9.242|-75.816|America/Bogota|lorica|cordoba colombia co
Mikkeli|Southern Savonia, Finland|61.69|27.285|Europe/Helsinki|mikkeli|southern savonia finland fi
Arauca|Colombia|7.091|-70.762|America/Bogota|arauca|colombia co
Middelburg|Zeeland, Netherlands|51.502|3.61|Europe/Amsterdam|middelburg|zeeland netherlands nl
General Pico|La Pampa, Argentina|-35.66|-63.77|America/Argentina/Salta|general pico|la pampa argentina ar
Dosso|Niger|13.05|3.2|Africa/Niamey|dosso|niger ne
Dimbokro|N'zi-Comoé, Ivory Coast|6.65|-4.71|Africa/Abidjan|dimbokro|nzi comoe ivory coast ci
Gryazi|Lipetsk, Russia|52.495|39.934|Europe/Moscow|gryazi|lipetsk russia ru
Otradnyy|Samara, Russia|53.378|51.347|Europe/Samara|otradnyy|samara russia ru
Puntarenas|Costa Rica|9.97|-84.834|America/Costa_Rica|puntarenas|costa rica cr
Mt. Hagen|Western Highlands, Papua New Guinea|-5.863|144.217|Pacific/Port_Moresby|mt hagen|western highlands papua new guinea pg
Morshansk|Tambov, Russia|53.455|41.804|Europe/Moscow|morshansk|tambov russia ru
Agen|Aquitaine, France|44.2|0.633|Europe/Paris|agen|aquitaine france fr
New Plymouth|Taranaki, New Zealand|-39.064|174.081|Pacific/Auckland|new plymouth|taranaki zealand nz
Kyshtym|Chelyabinsk, Russia|55.7|60.56|Asia/Yekaterinburg|kyshtym|chelyabinsk russia ru
Kibungo|Eastern, Rwanda|-2.167|30.533|Africa/Kigali|kibungo|eastern rwanda rw
Nyagan|Khanty-Mansiy, Russia|62.147|65.381|Asia/Yekaterinburg|nyagan|khanty mansiy russia ru
Elmira|New York, United States of America|42.09|-76.808|America/New_York|elmira|new york united states of america us ny usa
Markala|Ségou, Mali|13.67|-6.07|Africa/Bamako|markala|segou mali ml
Concordia|Santa Catarina, Brazil|-27.23|-52.03|America/Sao_Paulo|concordia|santa catarina brazil br
Manono|Katanga, Congo (Kinshasa)|-7.3|27.45|Africa/Lubumbashi|manono|katanga congo kinshasa cd
Formiga|Minas Gerais, Brazil|-20.46|-45.43|America/Sao_Paulo|formiga|minas gerais brazil br
Bundaberg|Queensland, Australia|-24.879|152.351|Australia/Brisbane|bundaberg|queensland australia au
Standerton|Mpumalanga, South Africa|-26.94|29.24|Africa/Johannesburg|standerton|mpumalanga south africa za
Artemisa|La Habana, Cuba|22.813|-82.762|America/Havana|artemisa|la habana cuba cu
Leticia|Amazonas, Colombia|-4.22|-69.94|America/Bogota|leticia|amazonas colombia co
Moyobamba|San Martín, Peru|-6.05|-76.967|America/Lima|moyobamba|san martin peru pe
Poti|Samegrelo-Zemo Svaneti, Georgia|42.156|41.672|Asia/Tbilisi|poti|samegrelo zemo svaneti georgia ge
North Bay|Ontario, Canada|46.3|-79.45|America/Toronto|north bay|ontario canada ca
Mahdia|Tunisia|35.484|11.041|Africa/Tunis|mahdia|tunisia tn
Enid|Oklahoma, United States of America|36.396|-97.878|America/Chicago|enid|oklahoma united states of america us ok usa
Pechora|Komi, Russia|65.159|57.209|Europe/Moscow|pechora|komi russia ru
Curvelo|Minas Gerais, Brazil|-18.76|-44.43|America/Sao_Paulo|curvelo|minas gerais brazil br
Banfora|Komoé, Burkina Faso|10.63|-4.76|Africa/Ouagadougou|banfora|komoe burkina faso bf
Amursk|Khabarovsk, Russia|50.223|136.897|Asia/Vladivostok|amursk|khabarovsk russia ru
Wenatchee|Washington, United States of America|47.424|-120.309|America/Los_Angeles|wenatchee|washington united states of america us wa usa
Torzhok|Tver', Russia|57.029|34.979|Europe/Moscow|torzhok|tver russia ru
Jalapa|Guatemala|14.633|-89.989|America/Guatemala|jalapa|guatemala gt
Capanema|Pará, Brazil|-1.19|-47.18|America/Belem|capanema|para brazil br
Johnstown|Pennsylvania, United States of America|40.327|-78.922|America/New_York|johnstown|pennsylvania united states of america us pa usa
Kanye|Southern, Botswana|-24.97|25.34|Africa/Gaborone|kanye|southern botswana bw
Mankato|Minnesota, United States of America|44.164|-93.999|America/Chicago|mankato|minnesota united states of america us mn usa
Guanambi|Bahia, Brazil|-14.23|-42.79|America/Bahia|guanambi|bahia brazil br
Andradina|São Paulo, Brazil|-20.91|-51.38|America/Sao_Paulo|andradina|sao paulo brazil br
Puttalan|Puttalam, Sri Lanka|8.033|79.826|Asia/Colombo|puttalan|puttalam sri lanka lk
Santiago|Veraguas, Panama|8.1|-80.983|America/Panama|santiago|veraguas panama pa
Kahemba|Bandundu, Congo (Kinshasa)|-7.283|19|Africa/Kinshasa|kahemba|bandundu congo kinshasa cd
Komatini|Anatoliki Makedonia kai Thraki, Greece|41.133|25.417|Europe/Athens|komatini|anatoliki makedonia kai thraki greece gr
Shaoyang|Hunan, China|27|111.2|Asia/Shanghai|shaoyang|hunan china cn
Gurupi|Tocantins, Brazil|-11.72|-49.06|America/Araguaina|gurupi|tocantins brazil br
Wakema|Ayeyarwady, Myanmar|16.613|95.183|Asia/Rangoon|wakema|ayeyarwady myanmar mm
Wagga Wagga|New South Wales, Australia|-35.122|147.34|Australia/Sydney|wagga wagga|new south wales australia au
Ithaca|New York, United States of America|42.441|-76.497|America/New_York|ithaca|new york united states of america us ny usa
Jefferson City|Missouri, United States of America|38.577|-92.173|America/Chicago|jefferson city|missouri united states of america us mo usa
Ålesund|Møre og Romsdal, Norway|62.545|6.388|Europe/Oslo|alesund|more og romsdal norway no
Solola|Sololá, Guatemala|14.773|-91.183|America/Guatemala|solola|guatemala gt
Volkhov|Leningrad, Russia|59.929|32.339|Europe/Moscow|volkhov|leningrad russia ru
Dedougou|Mou Houn, Burkina Faso|12.455|-3.464|Africa/Ouagadougou|dedougou|mou houn burkina faso bf
Koidu|Eastern, Sierra Leone|8.44|-10.85|Africa/Freetown|koidu|eastern sierra leone sl
Salcedo|Hermanas, Dominican Republic|19.383|-70.417|America/Santo_Domingo|salcedo|hermanas dominican republic do
New Braunfels|Texas, United States of America|29.698|-98.126|America/Chicago|new braunfels|texas united states of america us tx usa
Bossangoa|Ouham, Central African Republic|6.484|17.45|Africa/Bangui|bossangoa|ouham central african republic cf
Rida|Al Bayda', Yemen|14.429|44.834|Asia/Aden|rida|al bayda yemen ye
Mweka|Kasaï-Occidental, Congo (Kinshasa)|-4.84|21.57|Africa/Lubumbashi|mweka|kasai occidental congo kinshasa cd
Stillwater|Oklahoma, United States of America|36.135|-97.068|America/Chicago|stillwater|oklahoma united states of america us ok usa
Grand Island|Nebraska, United States of America|40.922|-98.358|America/Chicago|grand island|nebraska united states of america us ne usa
Pittsfield|Massachusetts, United States of America|42.448|-73.26|America/New_York|pittsfield|massachusetts united states of america us ma usa
Numan|Adamawa, Nigeria|9.46|12.04|Africa/Lagos|numan|adamawa nigeria ng
Mae Sot|Tak, Thailand|16.716|98.571|Asia/Bangkok|mae sot|tak thailand th
Camaqua|Rio Grande do Sul, Brazil|-30.84|-51.81|America/Sao_Paulo|camaqua|rio grande do sul brazil br
Leiria|Portugal|39.739|-8.805|Europe/Lisbon|leiria|portugal pt
Mongu|Western, Zambia|-15.28|23.12|Africa/Lusaka|mongu|western zambia zm
Roswell|New Mexico, United States of America|33.395|-104.522|America/Denver|roswell|new mexico united states of america us nm usa
Dalton|Georgia, United States of America|34.77|-84.97|America/New_York|dalton|georgia united states of america us ga usa
Palm Coast|Florida, United States of America|29.538|-81.223|America/New_York|palm coast|florida united states of america us fl usa
Iganga|Uganda|0.609|33.469|Africa/Kampala|iganga|uganda ug
Nakhon Phanom|Thailand|17.394|104.769|Asia/Bangkok|nakhon phanom|thailand th
Tayshet|Irkutsk, Russia|55.928|97.988|Asia/Irkutsk|tayshet|irkutsk russia ru
Itanagar|Arunachal Pradesh, India|27.1|93.617|Asia/Kolkata|itanagar|arunachal pradesh india in
Nevers|Bourgogne, France|46.984|3.167|Europe/Paris|nevers|bourgogne france fr
Machiques|Zulia, Venezuela|10.07|-72.55|America/Caracas|machiques|zulia venezuela ve
Yefremov|Tula, Russia|53.149|38.122|Europe/Moscow|yefremov|tula russia ru
Zhetiqara|Qostanay, Kazakhstan|52.193|61.24|Asia/Qyzylorda|zhetiqara|qostanay kazakhstan kz
Autlan|Jalisco, Mexico|19.77|-104.37|America/Mexico_City|autlan|jalisco mexico mx
Badulla|Sri Lanka|6.984|81.05|Asia/Colombo|badulla|sri lanka lk
Spassk Dalniy|Primor'ye, Russia|44.6|132.82|Asia/Vladivostok|spassk dalniy|primorye russia ru
Lahij|Yemen|13.058|44.884|Asia/Aden|lahij|yemen ye
Penapolis|São Paulo, Brazil|-21.41|-50.08|America/Sao_Paulo|penapolis|sao paulo brazil br
Madang|Papua New Guinea|-5.225|145.785|Pacific/Port_Moresby|madang|papua new guinea pg
Ruzayevka|Mordovia, Russia|54.064|44.924|Europe/Moscow|ruzayevka|mordovia russia ru
Kabale|Uganda|-1.25|29.98|Africa/Kampala|kabale|uganda ug
Chosica|Lima, Peru|-11.93|-76.71|America/Lima|chosica|lima peru pe
Östersund|Jämtland, Sweden|63.183|14.65|Europe/Stockholm|ostersund|jamtland sweden se
Trollhättan|Västra Götaland, Sweden|58.267|12.3|Europe/Stockholm|trollhattan|vastra gotaland sweden se
Fredericton|New Brunswick, Canada|45.95|-66.633|America/Moncton|fredericton|new brunswick canada ca
Mugla|Turkey|37.216|28.364|Europe/Istanbul|mugla|turkey tr
Mandera|Gedo, Somalia|3.94|41.86|Africa/Nairobi|mandera|gedo somalia so
Safonovo|Smolensk, Russia|55.146|33.216|Europe/Moscow|safonovo|smolensk russia ru
Aksum|Tigray, Ethiopia|14.13|38.72|Africa/Addis_Ababa|aksum|tigray ethiopia et
Olbia|Sardegna, Italy|40.914|9.515|Europe/Rome|olbia|sardegna italy it
Gogrial|Warap, South Sudan|8.534|28.117|Africa/Juba|gogrial|warap south sudan ss
Rio Negro|Paraná, Brazil|-26.1|-49.79|America/Sao_Paulo|rio negro|parana brazil br
Alatyr|Chuvash, Russia|54.85|46.6|Europe/Moscow|alatyr|chuvash russia ru
Ruteng|Nusa Tenggara Timur, Indonesia|-8.612|120.47|Asia/Makassar|ruteng|nusa tenggara timur indonesia id
Atar|Adrar, Mauritania|20.517|-13.05|Africa/Nouakchott|atar|adrar mauritania mr
Trujillo|Venezuela|9.38|-70.44|America/Caracas|trujillo|venezuela ve
St. Augustine|Florida, United States of America|29.895|-81.315|America/New_York|st augustine|florida united states of america us fl usa
Buta|Orientale, Congo (Kinshasa)|2.82|24.74|Africa/Lubumbashi|buta|orientale congo kinshasa cd
Shahhat|Al Jabal al Akhdar, Libya|32.828|21.862|Africa/Tripoli|shahhat|al jabal akhdar libya ly
Changyon|Hwanghae-namdo, North Korea|38.252|125.102|Asia/Pyongyang|changyon|hwanghae namdo north korea kp
Sonbong|Hamgyong-bukto, North Korea|42.338|130.403|Asia/Pyongyang|sonbong|hamgyong bukto north korea kp
Padangpanjang|Sumatera Barat, Indonesia|-0.45|100.417|Asia/Jakarta|padangpanjang|sumatera barat indonesia id
Valladolid|Yucatán, Mexico|20.67|-88.2|America/Merida|valladolid|yucatan mexico mx
Batatais|São Paulo, Brazil|-20.89|-47.59|America/Sao_Paulo|batatais|sao paulo brazil br
Chitre|Herrera, Panama|7.97|-80.42|America/Panama|chitre|herrera panama pa
Timashevsk|Krasnodar, Russia|45.625|38.944|Europe/Moscow|timashevsk|krasnodar russia ru
Naryn|Kyrgyzstan|41.426|75.991|Asia/Bishkek|naryn|kyrgyzstan kg
Belleville|Ontario, Canada|44.167|-77.383|America/Toronto|belleville|ontario canada ca
Florence|South Carolina, United States of America|34.196|-79.763|America/New_York|florence|south carolina united states of america us sc usa
Morgantown|West Virginia, United States of America|39.63|-79.956|America/New_York|morgantown|west virginia united states of america us wv usa
Biloxi|Mississippi, United States of America|30.396|-88.885|America/Chicago|biloxi|mississippi united states of america us ms usa
Williamsport|Pennsylvania, United States of America|41.241|-77.001|America/New_York|williamsport|pennsylvania united states of america us pa usa
Freeport|Texas, United States of America|28.959|-95.357|America/Chicago|freeport|texas united states of america us tx usa
Chivilcoy|Ciudad de Buenos Aires, Argentina|-34.9|-60.04|America/Argentina/Buenos_Aires|chivilcoy|ciudad de buenos aires argentina ar
Alapayevsk|Sverdlovsk, Russia|57.847|61.692|Asia/Yekaterinburg|alapayevsk|sverdlovsk russia ru
Fairbanks|Alaska, United States of America|64.837|-147.711|America/Anchorage|fairbanks|alaska united states of america us ak usa
Senhor do Bonfim|Bahia, Brazil|-10.45|-40.19|America/Bahia|senhor do bonfim|bahia brazil br
Mbaiki|Lobaye, Central African Republic|3.87|18|Africa/Bangui|mbaiki|lobaye central african republic cf
Luwuk|Sulawesi Tengah, Indonesia|-0.94|122.79|Asia/Makassar|luwuk|sulawesi tengah indonesia id
Phatthalung|Thailand|7.615|100.081|Asia/Bangkok|phatthalung|thailand th
Rundu|Kavango, Namibia|-17.92|19.75|Africa/Windhoek|rundu|kavango namibia na
Anderson|South Carolina, United States of America|34.504|-82.65|America/New_York|anderson|south carolina united states of america us sc usa
Quincy|Illinois, United States of America|39.936|-91.41|America/Chicago|quincy|illinois united states of america us il usa
Azul|Ciudad de Buenos Aires, Argentina|-36.78|-59.87|America/Argentina/Buenos_Aires|azul|ciudad de buenos aires argentina ar
Guaxupe|Minas Gerais, Brazil|-21.29|-46.71|America/Sao_Paulo|guaxupe|minas gerais brazil br
Laranjal do Jari|Amapá, Brazil|-0.85|-52.48|America/Santarem|laranjal do jari|amapa brazil br
Mozdok|North Ossetia, Russia|43.754|44.654|Europe/Moscow|mozdok|north ossetia russia ru
Huinan|Jilin, China|42.623|126.261|Asia/Shanghai|huinan|jilin china cn
San Francisco|Córdoba, Argentina|-31.43|-62.09|America/Argentina/Cordoba|san francisco|cordoba argentina ar
Itapetinga|Bahia, Brazil|-15.25|-40.25|America/Bahia|itapetinga|bahia brazil br
Coihaique|Aisén del General Carlos Ibáñez del Campo, Chile|-45.57|-72.07|America/Coyhaique|coihaique|aisen del general carlos ibanez campo chile cl
Danville|Virginia, United States of America|36.586|-79.395|America/New_York|danville|virginia united states of america us va usa
Apsheronsk|Krasnodar, Russia|44.469|39.729|Europe/Moscow|apsheronsk|krasnodar russia ru
Voznesensk|Mykolayiv, Ukraine|47.55|31.333|Europe/Kyiv|voznesensk|mykolayiv ukraine ua
Mozhga|Udmurt, Russia|56.455|52.184|Europe/Samara|mozhga|udmurt russia ru
Novozybkov|Bryansk, Russia|52.535|31.945|Europe/Moscow|novozybkov|bryansk russia ru
Garzon|Huila, Colombia|2.21|-75.65|America/Bogota|garzon|huila colombia co
Huancavelica|Peru|-12.79|-74.99|America/Lima|huancavelica|peru pe
Twin Falls|Idaho, United States of America|42.561|-114.461|America/Boise|twin falls|idaho united states of america us id usa
Inverness|Highland, United Kingdom|57.467|-4.233|Europe/London|inverness|highland united kingdom gb uk england scotland wales britain
Goldsboro|North Carolina, United States of America|35.385|-77.993|America/New_York|goldsboro|north carolina united states of america us nc usa
Farmington|New Mexico, United States of America|36.754|-108.186|America/Denver|farmington|new mexico united states of america us nm usa
Usinsk|Komi, Russia|65.923|57.403|Europe/Moscow|usinsk|komi russia ru
Sisaket|Si Sa Ket, Thailand|15.12|104.33|Asia/Bangkok|sisaket|si sa ket thailand th
Ergun Zuoqi|Nei Mongol, China|50.783|121.517|Asia/Shanghai|ergun zuoqi|nei mongol china cn
Dzhankoy|Crimea, Ukraine|45.717|34.4|Europe/Simferopol|dzhankoy|crimea ukraine ua
Ventspils|Latvia|57.39|21.561|Europe/Riga|ventspils|latvia lv
Aweil|North Bahr-al-Ghazal, South Sudan|8.767|27.4|Africa/Juba|aweil|north bahr al ghazal south sudan ss
Polevskoy|Sverdlovsk, Russia|56.443|60.188|Asia/Yekaterinburg|polevskoy|sverdlovsk russia ru
Kaga Bandoro|Nana-Grébizi, Central African Republic|6.98|19.18|Africa/Bangui|kaga bandoro|nana grebizi central african republic cf
Fort Portal|Kabarole, Uganda|0.671|30.275|Africa/Kampala|ft portal|kabarole uganda ug
Concord|New Hampshire, United States of America|43.208|-71.538|America/New_York|concord|new hampshire united states of america us nh usa
Xinqing|Heilongjiang, China|48.236|129.506|Asia/Shanghai|xinqing|heilongjiang china cn
Wum|Nord-Ouest, Cameroon|6.4|10.07|Africa/Douala|wum|nord ouest cameroon cm
Hulin|Heilongjiang, China|45.769|132.992|Asia/Shanghai|hulin|heilongjiang china cn
Hutchinson|Kansas, United States of America|38.065|-97.923|America/Chicago|hutchinson|kansas united states of america us ks usa
Jutiapa|Guatemala|14.29|-89.9|America/Guatemala|jutiapa|guatemala gt
Birak|Ash Shati', Libya|27.533|14.283|Africa/Tripoli|birak|ash shati libya ly
Delano|California, United States of America|35.762|-119.243|America/Los_Angeles|delano|california united states of america us ca usa
Hakkari|Turkey|37.574|43.741|Europe/Istanbul|hakkari|turkey tr
Caico|Rio Grande do Norte, Brazil|-6.46|-37.1|America/Fortaleza|caico|rio grande do norte brazil br
Kotabumi|Lampung, Indonesia|-4.833|104.9|Asia/Jakarta|kotabumi|lampung indonesia id
Nkhotakota|Malawi|-12.916|34.3|Africa/Blantyre|nkhotakota|malawi mw
Chernyakhovsk|Kaliningrad, Russia|54.632|21.811|Europe/Kaliningrad|chernyakhovsk|kaliningrad russia ru
Lancaster|Ohio, United States of America|39.719|-82.605|America/New_York|lancaster|ohio united states of america us oh usa
Choma|Southern, Zambia|-16.809|26.97|Africa/Lusaka|choma|southern zambia zm
Bulungu|Bandundu, Congo (Kinshasa)|-4.55|18.6|Africa/Kinshasa|bulungu|bandundu congo kinshasa cd
El Kef|Le Kef, Tunisia|36.183|8.715|Africa/Tunis|el kef|le tunisia tn
Roskilde|Sjaælland, Denmark|55.65|12.083|Europe/Copenhagen|roskilde|sjaaelland denmark dk
Batouri|Est, Cameroon|4.434|14.367|Africa/Douala|batouri|est cameroon cm
Ferrenafe|Lambayeque, Peru|-6.63|-79.8|America/Lima|ferrenafe|lambayeque peru pe
Turbo|Antioquia, Colombia|8.1|-76.74|America/Bogota|turbo|antioquia colombia co
Lovec|Lovech, Bulgaria|43.138|24.719|Europe/Sofia|lovec|lovech bulgaria bg
Mbanza-Congo|Zaire, Angola|-6.27|14.24|Africa/Luanda|mbanza congo|zaire angola ao
Ararangua|Santa Catarina, Brazil|-28.94|-49.5|America/Sao_Paulo|ararangua|santa catarina brazil br
Macenta|Nzerekore, Guinea|8.55|-9.48|Africa/Conakry|macenta|nzerekore guinea gn
Harrisonburg|Virginia, United States of America|38.449|-78.869|America/New_York|harrisonburg|virginia united states of america us va usa
Lop Buri|Thailand|14.804|100.619|Asia/Bangkok|lop buri|thailand th
Tzaneen|Limpopo, South Africa|-23.82|30.17|Africa/Johannesburg|tzaneen|limpopo south africa za
Sdid Bouzid|Sidi Bou Zid, Tunisia|35.017|9.5|Africa/Tunis|sdid bouzid|sidi bou zid tunisia tn
Port Macquarie|New South Wales, Australia|-31.445|152.919|Australia/Sydney|port macquarie|new south wales australia au
Campo Belo|Minas Gerais, Brazil|-20.89|-45.28|America/Sao_Paulo|campo belo|minas gerais brazil br
Njombe|Iringa, Tanzania|-9.33|34.77|Africa/Dar_es_Salaam|njombe|iringa tanzania tz
Mercedes|Soriano, Uruguay|-33.26|-58.03|America/Montevideo|mercedes|soriano uruguay uy
Winneba|Central, Ghana|5.35|-0.63|Africa/Accra|winneba|central ghana gh
Saratoga Springs|New York, United States of America|43.083|-73.785|America/New_York|saratoga springs|new york united states of america us ny usa
Sao Gabriel|Rio Grande do Sul, Brazil|-30.32|-54.32|America/Sao_Paulo|sao gabriel|rio grande do sul brazil br
Ambatondrazaka|Toamasina, Madagascar|-17.833|48.417|Indian/Antananarivo|ambatondrazaka|toamasina madagascar mg
Huajuapan de Leon|Oaxaca, Mexico|17.81|-97.79|America/Mexico_City|huajuapan de leon|oaxaca mexico mx
Shawinigan|Québec, Canada|46.55|-72.733|America/Montreal|shawinigan|quebec canada ca
El Centro|California, United States of America|32.792|-115.558|America/Los_Angeles|el centro|california united states of america us ca usa
Conroe|Texas, United States of America|30.312|-95.456|America/Chicago|conroe|texas united states of america us tx usa
Cotui|Sánchez Ramírez, Dominican Republic|19.059|-70.152|America/Santo_Domingo|cotui|sanchez ramirez dominican republic do
Bagamoyo|Pwani, Tanzania|-6.44|38.89|Africa/Dar_es_Salaam|bagamoyo|pwani tanzania tz
Irati|Paraná, Brazil|-25.47|-50.66|America/Sao_Paulo|irati|parana brazil br
Liberia|Guanacaste, Costa Rica|10.634|-85.433|America/Costa_Rica|liberia|guanacaste costa rica cr
Sao Jose de Ribamar|Maranhão, Brazil|-2.55|-44.07|America/Fortaleza|sao jose de ribamar|maranhao brazil br
Chiquimula|Guatemala|14.797|-89.544|America/Guatemala|chiquimula|guatemala gt
Poso|Sulawesi Tengah, Indonesia|-1.39|120.76|Asia/Makassar|poso|sulawesi tengah indonesia id
Lushnje|Fier, Albania|40.94|19.716|Europe/Tirane|lushnje|fier albania al
Mariinsk|Kemerovo, Russia|56.211|87.76|Asia/Novokuznetsk|mariinsk|kemerovo russia ru
Tizimin|Yucatán, Mexico|21.13|-88.15|America/Merida|tizimin|yucatan mexico mx
Shebekino|Belgorod, Russia|50.414|36.894|Europe/Moscow|shebekino|belgorod russia ru
Barra do Garcas|Mato Grosso, Brazil|-15.88|-52.26|America/Cuiaba|barra do garcas|mato grosso brazil br
Bafia|Centre, Cameroon|4.75|11.23|Africa/Douala|bafia|centre cameroon cm
Naivasha|Rift Valley, Kenya|-0.71|36.43|Africa/Nairobi|naivasha|rift valley kenya ke
Villarrica|Guairá, Paraguay|-25.75|-56.433|America/Asuncion|villarrica|guaira paraguay py
Grand Prairie|Alberta, Canada|55.167|-118.8|America/Edmonton|grand prairie|alberta canada ca
Shu|Zhambyl, Kazakhstan|43.595|73.745|Asia/Almaty|shu|zhambyl kazakhstan kz
Cao Bang|Cao Bằng, Vietnam|22.664|106.268|Asia/Ho_Chi_Minh|cao bang|vietnam vn
Palmeira dos Indios|Alagoas, Brazil|-9.417|-36.617|America/Maceio|palmeira dos indios|alagoas brazil br
Franceville|Haut-Ogooué, Gabon|-1.633|13.583|Africa/Libreville|franceville|haut ogooue gabon ga
Pol-e Khomri|Baghlan, Afghanistan|35.951|68.701|Asia/Kabul|pol e khomri|baghlan afghanistan af
Nizhneudinsk|Irkutsk, Russia|54.898|99.028|Asia/Irkutsk|nizhneudinsk|irkutsk russia ru
Richmond|Indiana, United States of America|39.829|-84.89|America/Indiana/Indianapolis|richmond|indiana united states of america us in usa
New Amsterdam|Essequibo Islands-West Demerara, Guyana|6.25|-57.53|America/Guyana|new amsterdam|essequibo islands west demerara guyana gy
Wheeling|West Virginia, United States of America|40.064|-80.721|America/New_York|wheeling|west virginia united states of america us wv usa
Saurimo|Lunda Sul, Angola|-9.66|20.39|Africa/Luanda|saurimo|lunda sul angola ao
Kamenna Obi|Altay, Russia|53.794|81.339|Asia/Barnaul|kamenna obi|altay russia ru
Meridian|Mississippi, United States of America|32.364|-88.704|America/Chicago|meridian|mississippi united states of america us ms usa
Bangor|Maine, United States of America|44.801|-68.778|America/New_York|bangor|maine united states of america us me usa
Hot Springs|Arkansas, United States of America|34.504|-93.055|America/Chicago|hot springs|arkansas united states of america us ar usa
Florence|Alabama, United States of America|34.8|-87.677|America/Chicago|florence|alabama united states of america us al usa
Ponta Delgada|Azores, Portugal|37.748|-25.667|Atlantic/Azores|ponta delgada|azores portugal pt
Sagua la Grande|Villa Clara, Cuba|22.809|-80.071|America/Havana|sagua la grande|villa clara cuba cu
Partizansk|Primor'ye, Russia|43.135|133.135|Asia/Vladivostok|partizansk|primorye russia ru
Mocambique|Nampula, Mozambique|-15.04|40.682|Africa/Maputo|mocambique|nampula mozambique mz
Bom Jesus da Lapa|Bahia, Brazil|-13.25|-43.44|America/Bahia|bom jesus da lapa|bahia brazil br
Colon|Matanzas, Cuba|22.72|-80.906|America/Havana|colon|matanzas cuba cu
Antalaha|Antsiranana, Madagascar|-14.883|50.283|Indian/Antananarivo|antalaha|antsiranana madagascar mg
Slobodskoy|Kirov, Russia|58.718|50.188|Europe/Kirov|slobodskoy|kirov russia ru
Bastia|Corse, France|42.703|9.45|Europe/Paris|bastia|corse france fr
Moatize|Tete, Mozambique|-16.1|33.95|Africa/Maputo|moatize|tete mozambique mz
Alta Floresta|Mato Grosso, Brazil|-9.9|-55.91|America/Cuiaba|alta floresta|mato grosso brazil br
Chone|Manabi, Ecuador|-0.69|-80.09|America/Guayaquil|chone|manabi ecuador ec
Ponte Nova|Minas Gerais, Brazil|-20.41|-42.9|America/Sao_Paulo|ponte nova|minas gerais brazil br
Crateus|Ceará, Brazil|-5.166|-40.666|America/Fortaleza|crateus|ceara brazil br
Qapshaghay|Almaty, Kazakhstan|43.884|77.069|Asia/Almaty|qapshaghay|almaty kazakhstan kz
Bilecik|Turkey|40.15|29.983|Europe/Istanbul|bilecik|turkey tr
Hon Quan|Bình Phước, Vietnam|11.65|106.6|Asia/Ho_Chi_Minh|hon quan|binh phuoc vietnam vn
Arawa|North Solomons, Papua New Guinea|-6.228|155.566|Pacific/Bougainville|arawa|north solomons papua new guinea pg
Balykchy|Ysyk-Köl, Kyrgyzstan|42.456|76.185|Asia/Bishkek|balykchy|ysyk kol kyrgyzstan kg
Parnu|Pärnu, Estonia|58.375|24.514|Europe/Tallinn|parnu|estonia ee
Wajir|North-Eastern, Kenya|1.75|40.05|Africa/Nairobi|wajir|north eastern kenya ke
Krasnoufimsk|Sverdlovsk, Russia|56.599|57.759|Asia/Yekaterinburg|krasnoufimsk|sverdlovsk russia ru
Mango|Savanes, Togo|10.36|0.471|Africa/Lome|mango|savanes togo tg
Canoinhas|Santa Catarina, Brazil|-26.18|-50.4|America/Sao_Paulo|canoinhas|santa catarina brazil br
Montemorelos|Nuevo León, Mexico|25.19|-99.84|America/Monterrey|montemorelos|nuevo leon mexico mx
Sovetsk|Kaliningrad, Russia|55.072|21.882|Europe/Kaliningrad|sovetsk|kaliningrad russia ru
Buzmeyin|Ahal, Turkmenistan|38.052|58.21|Asia/Ashgabat|buzmeyin|ahal turkmenistan tm
Orongen Zizhiqi|Nei Mongol, China|50.567|123.717|Asia/Shanghai|orongen zizhiqi|nei mongol china cn
Frolovo|Volgograd, Russia|49.772|43.652|Europe/Volgograd|frolovo|volgograd russia ru
Lewiston|Idaho, United States of America|46.417|-117.017|America/Los_Angeles|lewiston|idaho united states of america us id usa
Tehuantepec|Oaxaca, Mexico|16.33|-95.23|America/Mexico_City|tehuantepec|oaxaca mexico mx
Joliette|Québec, Canada|46.033|-73.433|America/Montreal|joliette|quebec canada ca
Bluefields|Atlántico Sur, Nicaragua|12|-83.765|America/Managua|bluefields|atlantico sur nicaragua ni
Miercurea Cuic|Harghita, Romania|46.361|25.524|Europe/Bucharest|miercurea cuic|harghita romania ro
Tômbua|Namibe, Angola|-15.8|11.86|Africa/Luanda|tombua|namibe angola ao
Salama|Baja Verapaz, Guatemala|15.103|-90.314|America/Guatemala|salama|baja verapaz guatemala gt
Port Vila|Shefa, Vanuatu|-17.733|168.317|Pacific/Efate|port vila|shefa vanuatu vu
Hanggin Houqi|Nei Mongol, China|40.885|107.14|Asia/Shanghai|hanggin houqi|nei mongol china cn
Richland|Washington, United States of America|46.292|-119.291|America/Los_Angeles|richland|washington united states of america us wa usa
Yian|Heilongjiang, China|47.88|125.3|Asia/Shanghai|yian|heilongjiang china cn
Chernogorsk|Khakass, Russia|53.831|91.223|Asia/Krasnoyarsk|chernogorsk|khakass russia ru
Balsas|Maranhão, Brazil|-7.52|-46.05|America/Fortaleza|balsas|maranhao brazil br
Daman|Dadra and Nagar Haveli, India|20.417|72.85|Asia/Kolkata|daman|dadra and nagar haveli india in
Gay|Orenburg, Russia|51.475|58.454|Asia/Yekaterinburg|gay|orenburg russia ru
Mochudi|Kgatleng, Botswana|-24.377|26.152|Africa/Gaborone|mochudi|kgatleng botswana bw
Eagle Pass|Texas, United States of America|28.711|-100.489|America/Chicago|eagle pass|texas united states of america us tx usa
Ayakoz|East Kazakhstan, Kazakhstan|47.965|80.43|Asia/Almaty|ayakoz|east kazakhstan kz
Perth|Perthshire and Kinross, United Kingdom|56.4|-3.47|Europe/London|perth|perthshire and kinross united kingdom gb uk england scotland wales britain
Salgotarjan|Nógrád, Hungary|48.105|19.826|Europe/Budapest|salgotarjan|nograd hungary hu
El Banco|Magdalena, Colombia|9|-73.98|America/Bogota|el banco|magdalena colombia co
Kaya|Sanmatenga, Burkina Faso|13.09|-1.09|Africa/Ouagadougou|kaya|sanmatenga burkina faso bf
Zacatecoluca|La Paz, El Salvador|13.508|-88.868|America/El_Salvador|zacatecoluca|la paz el salvador sv
Minas|Lavalleja, Uruguay|-34.37|-55.23|America/Montevideo|minas|lavalleja uruguay uy
Cabo San Lucas|Baja California Sur, Mexico|22.893|-109.905|America/Mazatlan|cabo san lucas|baja california sur mexico mx
Arys|South Kazakhstan, Kazakhstan|42.437|68.805|Asia/Almaty|arys|south kazakhstan kz
Winchester|Virginia, United States of America|39.179|-78.167|America/New_York|winchester|virginia united states of america us va usa
Hagere Hiywet|Addis Ababa, Ethiopia|8.98|37.85|Africa/Addis_Ababa|hagere hiywet|addis ababa ethiopia et
Antigua Guatemala|Sacatepéquez, Guatemala|14.567|-90.733|America/Guatemala|antigua guatemala|sacatepequez gt
Roi Et|Thailand|16.051|103.655|Asia/Bangkok|roi et|thailand th
Gadsden|Alabama, United States of America|34.015|-86.007|America/Chicago|gadsden|alabama united states of america us al usa
Lesozavodsk|Primor'ye, Russia|45.475|133.43|Asia/Vladivostok|lesozavodsk|primorye russia ru
Goianesia|Goiás, Brazil|-15.31|-49.13|America/Sao_Paulo|goianesia|goias brazil br
Artemovskiy|Sverdlovsk, Russia|57.365|61.87|Asia/Yekaterinburg|artemovskiy|sverdlovsk russia ru
Hastings|Gisborne, New Zealand|-39.638|176.837|Pacific/Auckland|hastings|gisborne new zealand nz
Dieppe|Haute-Normandie, France|49.934|1.083|Europe/Paris|dieppe|haute normandie france fr
Bozeman|Montana, United States of America|45.68|-111.038|America/Denver|bozeman|montana united states of america us mt usa
Toumodi|Lacs, Ivory Coast|6.552|-5.019|Africa/Abidjan|toumodi|lacs ivory coast ci
Strezhevoy|Tomsk, Russia|60.733|77.578|Asia/Tomsk|strezhevoy|tomsk russia ru
Muskogee|Oklahoma, United States of America|35.748|-95.369|America/Chicago|muskogee|oklahoma united states of america us ok usa
Mollendo|Arequipa, Peru|-17.02|-72.02|America/Lima|mollendo|arequipa peru pe
Xam Nua|Houaphan, Laos|20.417|104.033|Asia/Vientiane|xam nua|houaphan laos la
Borlänge|Dalarna, Sweden|60.483|15.417|Europe/Stockholm|borlange|dalarna sweden se
Tønsberg|Vestfold, Norway|59.264|10.421|Europe/Oslo|tonsberg|vestfold norway no
Dundalk|Louth, Ireland|54|-6.417|Europe/Dublin|dundalk|louth ireland ie
Banjul|The Gambia|13.454|-16.592|Africa/Banjul|banjul|the gambia gm
Sherman|Texas, United States of America|33.636|-96.609|America/Chicago|sherman|texas united states of america us tx usa
Janauba|Minas Gerais, Brazil|-15.8|-43.31|America/Sao_Paulo|janauba|minas gerais brazil br
Alekseyevka|Belgorod, Russia|50.653|38.693|Europe/Moscow|alekseyevka|belgorod russia ru
Moquegua|Peru|-17.19|-70.94|America/Lima|moquegua|peru pe
General Roca|Río Negro, Argentina|-39.02|-67.61|America/Argentina/Salta|general roca|rio negro argentina ar
Umm al Qaywayn|Umm Al Qaywayn, United Arab Emirates|25.565|55.553|Asia/Dubai|umm al qaywayn|united arab emirates ae uae
Bondoukou|Zanzan, Ivory Coast|8.03|-2.8|Africa/Abidjan|bondoukou|zanzan ivory coast ci
Tucurui|Pará, Brazil|-3.68|-49.72|America/Belem|tucurui|para brazil br
Lufkin|Texas, United States of America|31.338|-94.729|America/Chicago|lufkin|texas united states of america us tx usa
Garca|São Paulo, Brazil|-22.22|-49.66|America/Sao_Paulo|garca|sao paulo brazil br
Ruyigi|Burundi|-3.481|30.244|Africa/Bujumbura|ruyigi|burundi bi
Castro|Paraná, Brazil|-24.79|-50.01|America/Sao_Paulo|castro|parana brazil br
Casa Grande|Arizona, United States of America|32.879|-111.757|America/Phoenix|casa grande|arizona united states of america us az usa
Angol|La Araucanía, Chile|-37.79|-72.71|America/Santiago|angol|la araucania chile cl
Puerto Cabezas|Atlántico Norte, Nicaragua|14.033|-83.383|America/Managua|puerto cabezas|atlantico norte nicaragua ni
Razgrad|Bulgaria|43.534|26.536|Europe/Sofia|razgrad|bulgaria bg
Zvolen|Banskobystrický, Slovakia|48.584|19.133|Europe/Bratislava|zvolen|banskobystricky slovakia sk
Rezekne|Latgale, Latvia|56.5|27.317|Europe/Riga|rezekne|latgale latvia lv
Akhtubinsk|Astrakhan', Russia|48.279|46.169|Europe/Astrakhan|akhtubinsk|astrakhan russia ru
Cape Girardeau|Illinois, United States of America|37.306|-89.518|America/Chicago|cape girardeau|illinois united states of america us il usa
Andorra|Andorra|42.5|1.516|Europe/Andorra|andorra|ad
Paragominas|Pará, Brazil|-2.96|-47.49|America/Belem|paragominas|para brazil br
Vichuga|Ivanovo, Russia|57.219|41.929|Europe/Moscow|vichuga|ivanovo russia ru
Aquidauana|Mato Grosso do Sul, Brazil|-20.47|-55.79|America/Campo_Grande|aquidauana|mato grosso do sul brazil br
Rio Tercero|Córdoba, Argentina|-32.18|-64.12|America/Argentina/Cordoba|rio tercero|cordoba argentina ar
Auxerre|Bourgogne, France|47.8|3.567|Europe/Paris|auxerre|bourgogne france fr
Uryupinsk|Volgograd, Russia|50.773|42.003|Europe/Volgograd|uryupinsk|volgograd russia ru
Bullhead City|Arizona, United States of America|35.148|-114.567|America/Phoenix|bullhead city|arizona united states of america us az usa
Victoriaville|Québec, Canada|46.05|-71.967|America/Montreal|victoriaville|quebec canada ca
Remanso|Bahia, Brazil|-9.6|-42.11|America/Bahia|remanso|bahia brazil br
Jamestown|New York, United States of America|42.097|-79.236|America/New_York|jamestown|new york united states of america us ny usa
Tenkodogo|Boulgou, Burkina Faso|11.78|-0.37|Africa/Ouagadougou|tenkodogo|boulgou burkina faso bf
Vallenar|Atacama, Chile|-28.57|-70.76|America/Santiago|vallenar|atacama chile cl
Walla Walla|Washington, United States of America|46.065|-118.342|America/Los_Angeles|walla walla|washington united states of america us wa usa
Al Bayda|Al Bayda', Yemen|13.979|45.574|Asia/Aden|al bayda|yemen ye
Dori|Séno, Burkina Faso|14.034|-0.028|Africa/Ouagadougou|dori|seno burkina faso bf
Kapan|Azerbaijan|39.202|46.415|Asia/Yerevan|kapan|z ngilan azerbaijan az
San Antonio de los Banos|La Habana, Cuba|22.891|-82.499|America/Havana|san antonio de los banos|la habana cuba cu
Aboisso|Sud-Comoé, Ivory Coast|5.467|-3.2|Africa/Abidjan|aboisso|sud comoe ivory coast ci
Pyu|Bago, Myanmar|18.478|96.438|Asia/Rangoon|pyu|bago myanmar mm
Gwadar|Baluchistan, Pakistan|25.139|62.329|Asia/Karachi|gwadar|baluchistan pakistan pk
Ciudad Constitucion|Baja California Sur, Mexico|25.04|-111.66|America/Mazatlan|ciudad constitucion|baja california sur mexico mx
Sydney|Nova Scotia, Canada|46.066|-60.18|America/Glace_Bay|sydney|nova scotia canada ca
Reo|Sanguié, Burkina Faso|12.333|-2.467|Africa/Ouagadougou|reo|sanguie burkina faso bf
Penedo|Alagoas, Brazil|-10.27|-36.58|America/Maceio|penedo|alagoas brazil br
Sambava|Antsiranana, Madagascar|-14.266|50.167|Indian/Antananarivo|sambava|antsiranana madagascar mg
Guiglo|Moyen-Cavally, Ivory Coast|6.55|-7.49|Africa/Abidjan|guiglo|moyen cavally ivory coast ci
Saldanha|Western Cape, South Africa|-33.01|17.93|Africa/Johannesburg|saldanha|western cape south africa za
Mityana|Busujju, Uganda|0.4|32.05|Africa/Kampala|mityana|busujju uganda ug
Leopoldina|Minas Gerais, Brazil|-21.53|-42.64|America/Sao_Paulo|leopoldina|minas gerais brazil br
Kabinda|Kasaï-Oriental, Congo (Kinshasa)|-6.13|24.48|Africa/Lubumbashi|kabinda|kasai oriental congo kinshasa cd
Myrtle Beach|South Carolina, United States of America|33.689|-78.887|America/New_York|myrtle beach|south carolina united states of america us sc usa
San Vicente|El Salvador|13.641|-88.785|America/El_Salvador|san vicente|el salvador sv
Port Shepstone|KwaZulu-Natal, South Africa|-30.72|30.46|Africa/Johannesburg|port shepstone|kwazulu natal south africa za
'Ataq|Shabwah, Yemen|14.55|46.8|Asia/Aden|ataq|shabwah yemen ye
Tozeur|Tunisia|33.93|8.13|Africa/Tunis|tozeur|tunisia tn
Minot|North Dakota, United States of America|48.232|-101.296|America/Chicago|minot|north dakota united states of america us nd usa
Oyem|Wouleu-Ntem, Gabon|1.617|11.583|Africa/Libreville|oyem|wouleu ntem gabon ga
Invercargill|Southland, New Zealand|-46.409|168.365|Pacific/Auckland|invercargill|southland new zealand nz
Nelson|New Zealand|-41.293|173.247|Pacific/Auckland|nelson|new zealand nz
Luga|Leningrad, Russia|58.736|29.839|Europe/Moscow|luga|leningrad russia ru
Sibenik|Šibensko-Kninska, Croatia|43.727|15.906|Europe/Zagreb|sibenik|sibensko kninska croatia hr
Qulsary|Atyrau, Kazakhstan|46.983|54.017|Asia/Atyrau|qulsary|atyrau kazakhstan kz
Rayong|Thailand|12.672|101.281|Asia/Bangkok|rayong|thailand th
Buchanan|Grand Bassa, Liberia|5.916|-10.052|Africa/Monrovia|buchanan|grand bassa liberia lr
Kingstown|Saint Vincent and the Grenadines|13.148|-61.212|America/St_Vincent|kingstown|st vincent and the grenadines vc
Sotik|Rift Valley, Kenya|-0.68|35.12|Africa/Nairobi|sotik|rift valley kenya ke
Charlottetown|Prince Edward Island, Canada|46.249|-63.131|America/Halifax|charlottetown|prince edward island canada ca
Raub|Pahang, Malaysia|3.793|101.842|Asia/Kuala_Lumpur|raub|pahang malaysia my
Sisophon|Bântéay Méanchey, Cambodia|13.584|102.983|Asia/Phnom_Penh|sisophon|banteay meanchey cambodia kh
Aiken|South Carolina, United States of America|33.549|-81.721|America/New_York|aiken|south carolina united states of america us sc usa
Orange|New South Wales, Australia|-33.28|149.1|Australia/Sydney|orange|new south wales australia au
Grants Pass|Oregon, United States of America|42.44|-123.327|America/Los_Angeles|grants pass|oregon united states of america us or usa
Retalhuleu|Guatemala|14.537|-91.677|America/Guatemala|retalhuleu|guatemala gt
Bermejo|Tarija, Bolivia|-22.73|-64.35|America/La_Paz|bermejo|tarija bolivia bo
Greenville|Mississippi, United States of America|33.41|-91.062|America/Chicago|greenville|mississippi united states of america us ms usa
Berekum|Brong Ahafo, Ghana|7.45|-2.59|Africa/Accra|berekum|brong ahafo ghana gh
Falun|Dalarna, Sweden|60.613|15.647|Europe/Stockholm|falun|dalarna sweden se
San Jose de Mayo|San José, Uruguay|-34.35|-56.71|America/Montevideo|san jose de mayo|uruguay uy
Tuyen Quang|Tuyên Quang, Vietnam|21.818|105.211|Asia/Ho_Chi_Minh|tuyen quang|vietnam vn
Kampot|Kâmpôt, Cambodia|10.617|104.183|Asia/Phnom_Penh|kampot|cambodia kh
Monaco|Monaco|43.74|7.407|Europe/Paris|monaco|mc
Uglich|Yaroslavl', Russia|57.524|38.33|Europe/Moscow|uglich|yaroslavl russia ru
Yirga Alem|Southern Nations, Nationalities and Peoples, Ethiopia|6.75|38.41|Africa/Addis_Ababa|yirga alem|southern nations nationalities and peoples ethiopia et
Haugesund|Rogaland, Norway|59.412|5.277|Europe/Oslo|haugesund|rogaland norway no
Baykonur|Qyzylorda, Kazakhstan|45.691|63.241|Asia/Qyzylorda|baykonur|qyzylorda kazakhstan kz
Yandoon|Ayeyarwady, Myanmar|17.043|95.643|Asia/Rangoon|yandoon|ayeyarwady myanmar mm
Tingo Maria|Huánuco, Peru|-9.29|-75.99|America/Lima|tingo maria|huanuco peru pe
Inhumas|Goiás, Brazil|-16.36|-49.5|America/Sao_Paulo|inhumas|goias brazil br
Zacapa|Guatemala|14.972|-89.529|America/Guatemala|zacapa|guatemala gt
Kasimov|Ryazan', Russia|54.943|41.393|Europe/Moscow|kasimov|ryazan russia ru
Guayaramerin|El Beni, Bolivia|-10.83|-65.41|America/La_Paz|guayaramerin|el beni bolivia bo
Umm Ruwaba|North Kurdufan, Sudan|12.91|31.2|Africa/Khartoum|umm ruwaba|north kurdufan sudan sd
Hato Mayor|Dominican Republic|18.764|-69.257|America/Santo_Domingo|hato mayor|dominican republic do
Thongwa|Yangon, Myanmar|16.755|96.519|Asia/Rangoon|thongwa|yangon myanmar mm
Waingapu|Nusa Tenggara Timur, Indonesia|-9.658|120.253|Asia/Makassar|waingapu|nusa tenggara timur indonesia id
Berber|River Nile, Sudan|18.017|33.983|Africa/Khartoum|berber|river nile sudan sd
Boyarka|Taymyr, Russia|70.767|97.5|Asia/Krasnoyarsk|boyarka|taymyr russia ru
Paphos|Cyprus|34.756|32.422|Asia/Nicosia|paphos|cyprus cy
Asha|Chelyabinsk, Russia|54.998|57.273|Asia/Yekaterinburg|asha|chelyabinsk russia ru
Yemanzhelinsk|Chelyabinsk, Russia|54.749|61.294|Asia/Yekaterinburg|yemanzhelinsk|chelyabinsk russia ru
Floriano|Piauí, Brazil|-6.77|-43.03|America/Fortaleza|floriano|piaui brazil br
Ciudad Camargo|Chihuahua, Mexico|27.69|-105.17|America/Chihuahua|ciudad camargo|chihuahua mexico mx
Comendador|Elias Pina, Dominican Republic|18.876|-71.707|America/Santo_Domingo|comendador|elias pina dominican republic do
Newport|Rhode Island, United States of America|41.49|-71.313|America/New_York|newport|rhode island united states of america us ri usa
Wanganui|Manawatu-Wanganui, New Zealand|-39.931|175.029|Pacific/Auckland|wanganui|manawatu new zealand nz
Chake Chake|Kusini-Pemba, Tanzania|-5.24|39.77|Africa/Dar_es_Salaam|chake chake|kusini pemba tanzania tz
Del Rio|Texas, United States of America|29.363|-100.896|America/Chicago|del rio|texas united states of america us tx usa
Phichit|Thailand|16.439|100.349|Asia/Bangkok|phichit|thailand th
Nueva Rosita|Coahuila, Mexico|27.95|-101.22|America/Monterrey|nueva rosita|coahuila mexico mx
Qaratau|Zhambyl, Kazakhstan|43.185|70.46|Asia/Almaty|qaratau|zhambyl kazakhstan kz
Moss|Ãstfold, Norway|59.437|10.669|Europe/Oslo|moss|astfold norway no
Sokol|Vologda, Russia|59.465|40.114|Europe/Moscow|sokol|vologda russia ru
Rimouski|Québec, Canada|48.434|-68.517|America/Montreal|rimouski|quebec canada ca
Juticalpa|Olancho, Honduras|14.67|-86.23|America/Tegucigalpa|juticalpa|olancho honduras hn
Ha Giang|Hà Giang, Vietnam|22.834|104.983|Asia/Ho_Chi_Minh|ha giang|vietnam vn
Cobija|Pando, Bolivia|-11.033|-68.733|America/Rio_Branco|cobija|pando bolivia bo
Barreiros|Pernambuco, Brazil|-8.83|-35.2|America/Recife|barreiros|pernambuco brazil br
Zharkent|Almaty, Kazakhstan|44.162|79.98|Asia/Almaty|zharkent|almaty kazakhstan kz
Juigalpa|Chontales, Nicaragua|12.11|-85.38|America/Managua|juigalpa|chontales nicaragua ni
Kundian|Punjab, Pakistan|32.452|71.472|Asia/Karachi|kundian|punjab pakistan pk
Chur|Graubünden, Switzerland|46.85|9.5|Europe/Zurich|chur|graubunden switzerland ch
Yarumal|Antioquia, Colombia|7.031|-75.59|America/Bogota|yarumal|antioquia colombia co
Atbasar|Aqmola, Kazakhstan|51.822|68.348|Asia/Almaty|atbasar|aqmola kazakhstan kz
Oriximina|Pará, Brazil|-1.76|-55.87|America/Santarem|oriximina|para brazil br
Zaraza|Guárico, Venezuela|9.34|-65.32|America/Caracas|zaraza|guarico venezuela ve
Kahama|Shinyanga, Tanzania|-3.82|32.58|Africa/Dar_es_Salaam|kahama|shinyanga tanzania tz
Shumerlya|Chuvash, Russia|55.485|46.424|Europe/Moscow|shumerlya|chuvash russia ru
Zelenokumsk|Stavropol', Russia|44.409|43.879|Europe/Moscow|zelenokumsk|stavropol russia ru
Karlskrona|Blekinge, Sweden|56.203|15.296|Europe/Stockholm|karlskrona|blekinge sweden se
Vac|Pest, Hungary|47.784|19.133|Europe/Budapest|vac|pest hungary hu
Gbadolite|Équateur, Congo (Kinshasa)|4.29|21.02|Africa/Kinshasa|gbadolite|equateur congo kinshasa cd
Praya|Nusa Tenggara Barat, Indonesia|-8.722|116.292|Asia/Makassar|praya|nusa tenggara barat indonesia id
Vichy|Auvergne, France|46.117|3.417|Europe/Paris|vichy|auvergne france fr
La Asuncion|Nueva Esparta, Venezuela|11.033|-63.883|America/Caracas|la asuncion|nueva esparta venezuela ve
Tamworth|New South Wales, Australia|-31.103|150.917|Australia/Sydney|tamworth|new south wales australia au
Samut Songkhram|Thailand|13.413|100.001|Asia/Bangkok|samut songkhram|thailand th
Itamaraju|Bahia, Brazil|-17.04|-39.53|America/Bahia|itamaraju|bahia brazil br
Goycay|Göyçay, Azerbaijan|40.653|47.741|Asia/Baku|goycay|azerbaijan az
Mayda Shahr|Wardak, Afghanistan|34.45|68.8|Asia/Kabul|mayda shahr|wardak afghanistan af
Pogradec|Korçë, Albania|40.9|20.664|Europe/Tirane|pogradec|korce albania al
Anbyon|Kangwon-do, North Korea|39.028|127.519|Asia/Pyongyang|anbyon|kangwon do north korea kp
Drogheda|Louth, Ireland|53.719|-6.348|Europe/Dublin|drogheda|louth ireland ie
New Iberia|Louisiana, United States of America|30.004|-91.818|America/Chicago|new iberia|louisiana united states of america us la usa
Placetas|Villa Clara, Cuba|22.316|-79.655|America/Havana|placetas|villa clara cuba cu
Kamsar|Boke, Guinea|10.685|-14.605|Africa/Conakry|kamsar|boke guinea gn
Al Wajh|Tabuk, Saudi Arabia|26.232|36.464|Asia/Riyadh|al wajh|tabuk saudi arabia sa
Opobo|Akwa Ibom, Nigeria|4.57|7.56|Africa/Lagos|opobo|akwa ibom nigeria ng
La Barca|Jalisco, Mexico|20.28|-102.56|America/Mexico_City|la barca|jalisco mexico mx
Bogoroditsk|Tula, Russia|53.775|38.114|Europe/Moscow|bogoroditsk|tula russia ru
Kalmar|Sweden|56.667|16.367|Europe/Stockholm|kalmar|sweden se
Sinop|Turkey|42.023|35.153|Europe/Istanbul|sinop|turkey tr
Severouralsk|Sverdlovsk, Russia|60.157|59.962|Asia/Yekaterinburg|severouralsk|sverdlovsk russia ru
Viacha|La Paz, Bolivia|-16.65|-68.3|America/La_Paz|viacha|la paz bolivia bo
Tres Arroyos|Ciudad de Buenos Aires, Argentina|-38.37|-60.27|America/Argentina/Buenos_Aires|tres arroyos|ciudad de buenos aires argentina ar
Adjumani|Uganda|3.361|31.81|Africa/Kampala|adjumani|uganda ug
Taibao|Chiayi, Taiwan|23.45|120.333|Asia/Taipei|taibao|chiayi taiwan tw
Port-De-Paix|Nord-Ouest, Haiti|19.932|-72.829|America/Port-au-Prince|port de paix|nord ouest haiti ht
Benton Harbor|Michigan, United States of America|42.117|-86.454|America/Detroit|benton harbor|michigan united states of america us mi usa
Upper Hutt|Manawatu-Wanganui, New Zealand|-41.135|175.029|Pacific/Auckland|upper hutt|manawatu wanganui new zealand nz
Zvishavane|Midlands, Zimbabwe|-20.33|30.05|Africa/Harare|zvishavane|midlands zimbabwe zw
Satun|Thailand|6.617|100.067|Asia/Bangkok|satun|thailand th
Coeur d'Alene|Idaho, United States of America|47.678|-116.779|America/Los_Angeles|coeur dalene|idaho united states of america us id usa
Odienne|Denguélé, Ivory Coast|9.51|-7.58|Africa/Abidjan|odienne|denguele ivory coast ci
Huntsville|Texas, United States of America|30.724|-95.551|America/Chicago|huntsville|texas united states of america us tx usa
Altagracia de Orituco|Guárico, Venezuela|9.85|-66.38|America/Caracas|altagracia de orituco|guarico venezuela ve
Merauke|Papua, Indonesia|-8.493|140.402|Asia/Jayapura|merauke|papua indonesia id
Braganca|Bragança, Portugal|41.808|-6.755|Europe/Lisbon|braganca|portugal pt
Nanyuki|Rift Valley, Kenya|0.02|37.06|Africa/Nairobi|nanyuki|rift valley kenya ke
Moorhead|Minnesota, United States of America|46.874|-96.742|America/Chicago|moorhead|minnesota united states of america us mn usa
Chimboy|Karakalpakstan, Uzbekistan|42.931|59.771|Asia/Samarkand|chimboy|karakalpakstan uzbekistan uz
Marion|Indiana, United States of America|40.558|-85.659|America/Indiana/Indianapolis|marion|indiana united states of america us in usa
Pacasmayo|La Libertad, Peru|-7.401|-79.571|America/Lima|pacasmayo|la libertad peru pe
Szekszard|Tolna, Hungary|46.344|18.713|Europe/Budapest|szekszard|tolna hungary hu
Coroata|Maranhão, Brazil|-4.13|-44.15|America/Fortaleza|coroata|maranhao brazil br
Ahuachapan|Ahuachapán, El Salvador|13.919|-89.845|America/El_Salvador|ahuachapan|el salvador sv
Aosta|Valle d'Aosta, Italy|45.737|7.315|Europe/Rome|aosta|valle daosta italy it
Penticton|British Columbia, Canada|49.5|-119.583|America/Vancouver|penticton|british columbia canada ca
Eureka|California, United States of America|40.802|-124.147|America/Los_Angeles|eureka|california united states of america us ca usa
Durazno|Uruguay|-33.41|-56.51|America/Montevideo|durazno|uruguay uy
Hua Hin|Prachuap Khiri Khan, Thailand|12.57|99.944|Asia/Bangkok|hua hin|prachuap khiri khan thailand th
Kakata|Margibi, Liberia|6.526|-10.349|Africa/Monrovia|kakata|margibi liberia lr
Timmins|Ontario, Canada|48.467|-81.333|America/Toronto|timmins|ontario canada ca
Leesburg|Florida, United States of America|28.811|-81.883|America/New_York|leesburg|florida united states of america us fl usa
Ocotal|Nueva Segovia, Nicaragua|13.63|-86.473|America/Managua|ocotal|nueva segovia nicaragua ni
Tupelo|Mississippi, United States of America|34.258|-88.703|America/Chicago|tupelo|mississippi united states of america us ms usa
Fada Ngourma|Gourma, Burkina Faso|12.055|0.361|Africa/Ouagadougou|fada ngourma|gourma burkina faso bf
Salisbury|North Carolina, United States of America|35.671|-80.474|America/New_York|salisbury|north carolina united states of america us nc usa
Birsk|Bashkortostan, Russia|55.424|55.544|Asia/Yekaterinburg|birsk|bashkortostan russia ru
Progreso|Yucatán, Mexico|21.283|-89.667|America/Merida|progreso|yucatan mexico mx
Knysna|Western Cape, South Africa|-34.033|23.033|Africa/Johannesburg|knysna|western cape south africa za
Zaozernyy|Krasnoyarsk, Russia|55.962|94.703|Asia/Krasnoyarsk|zaozernyy|krasnoyarsk russia ru
Schaffhausen|Switzerland|47.706|8.633|Europe/Zurich|schaffhausen|switzerland ch
Nagua|María Trinidad Sánchez, Dominican Republic|19.376|-69.847|America/Santo_Domingo|nagua|maria trinidad sanchez dominican republic do
Kirov|Kaluga, Russia|54.085|34.305|Europe/Moscow|kirov|kaluga russia ru
Orillia|Ontario, Canada|44.6|-79.417|America/Toronto|orillia|ontario canada ca
Luuq|Gedo, Somalia|3.8|42.55|Africa/Mogadishu|luuq|gedo somalia so
Paducah|Kentucky, United States of America|37.084|-88.6|America/Chicago|paducah|kentucky united states of america us ky usa
Caloundra|Queensland, Australia|-26.8|153.133|Australia/Brisbane|caloundra|queensland australia au
Villazon|Potosí, Bolivia|-22.08|-65.6|America/La_Paz|villazon|potosi bolivia bo
Alamogordo|New Mexico, United States of America|32.899|-105.96|America/Denver|alamogordo|new mexico united states of america us nm usa
Russas|Ceará, Brazil|-4.94|-37.98|America/Fortaleza|russas|ceara brazil br
Hwange|Matabeleland North, Zimbabwe|-18.37|26.5|Africa/Harare|hwange|matabeleland north zimbabwe zw
Rostov|Yaroslavl', Russia|57.189|39.404|Europe/Moscow|rostov|yaroslavl russia ru
Jacmel|Sud-Est, Haiti|18.235|-72.537|America/Port-au-Prince|jacmel|sud est haiti ht
Verkhniy Ufaley|Chelyabinsk, Russia|56.066|60.231|Asia/Yekaterinburg|verkhniy ufaley|chelyabinsk russia ru
Jacarezinho|Paraná, Brazil|-23.16|-49.98|America/Sao_Paulo|jacarezinho|parana brazil br
Prachuap Khiri Khan|Thailand|11.803|99.8|Asia/Bangkok|prachuap khiri khan|thailand th
Castelo Branco|Portugal|39.811|-7.488|Europe/Lisbon|castelo branco|portugal pt
Clovis|New Mexico, United States of America|34.405|-103.205|America/Denver|clovis|new mexico united states of america us nm usa
Panuco|Veracruz, Mexico|22.06|-98.19|America/Mexico_City|panuco|veracruz mexico mx
Shepparton|Victoria, Australia|-36.375|145.391|Australia/Melbourne|shepparton|victoria australia au
Choybalsan|Dornod, Mongolia|48.067|114.506|Asia/Choibalsan|choybalsan|dornod mongolia mn
Neryungri|Sakha (Yakutia), Russia|56.674|124.71|Asia/Yakutsk|neryungri|sakha yakutia russia ru
Dyatkovo|Bryansk, Russia|53.589|34.339|Europe/Moscow|dyatkovo|bryansk russia ru
La Oroya|Junín, Peru|-11.52|-75.94|America/Lima|la oroya|junin peru pe
Karonga|Chitipa, Malawi|-9.933|33.933|Africa/Blantyre|karonga|chitipa malawi mw
Mildura|Victoria, Australia|-34.185|142.151|Australia/Melbourne|mildura|victoria australia au
Kingman|Arizona, United States of America|35.19|-114.052|America/Phoenix|kingman|arizona united states of america us az usa
Acu|Rio Grande do Norte, Brazil|-5.58|-36.91|America/Fortaleza|acu|rio grande do norte brazil br
Kampong Spoe|Kâmpóng Spœ, Cambodia|11.452|104.519|Asia/Phnom_Penh|kampong spoe|cambodia kh
Goba|Addis Ababa, Ethiopia|7.01|39.97|Africa/Addis_Ababa|goba|addis ababa ethiopia et
Puerto Berrio|Antioquia, Colombia|6.48|-74.42|America/Bogota|puerto berrio|antioquia colombia co
Tynda|Amur, Russia|55.174|124.708|Asia/Yakutsk|tynda|amur russia ru
Korsakov|Sakhalin, Russia|46.642|142.777|Asia/Sakhalin|korsakov|sakhalin russia ru
Bowling Green|Ohio, United States of America|41.375|-83.651|America/New_York|bowling green|ohio united states of america us oh usa
Nukualofa|Tonga|-21.139|-175.221|Pacific/Tongatapu|nukualofa|tonga to
San|Ségou, Mali|13.3|-4.9|Africa/Bamako|san|segou mali ml
Tweed Heads|New South Wales, Australia|-28.183|153.547|Australia/Sydney|tweed heads|new south wales australia au
Rajbiraj|Sagarmatha, Nepal|26.533|86.733|Asia/Kathmandu|rajbiraj|sagarmatha nepal np
Helena|Montana, United States of America|46.593|-112.035|America/Denver|helena|montana united states of america us mt usa
Ammochostos|Cyprus|35.125|33.95|Asia/Famagusta|ammochostos|cyprus cy
Pursat|Pouthisat, Cambodia|12.534|103.917|Asia/Phnom_Penh|pursat|pouthisat cambodia kh
Graaff Reinet|Eastern Cape, South Africa|-32.3|24.54|Africa/Johannesburg|graaff reinet|eastern cape south africa za
Kaniama|Katanga, Congo (Kinshasa)|-7.57|24.17|Africa/Lubumbashi|kaniama|katanga congo kinshasa cd
Viborg|Midtjylland, Denmark|56.433|9.4|Europe/Copenhagen|viborg|midtjylland denmark dk
Velikiy Ustyug|Vologda, Russia|60.769|46.299|Europe/Moscow|velikiy ustyug|vologda russia ru
Hamilton|Bermuda|32.294|-64.784|Atlantic/Bermuda|hamilton|bermuda bm
Cradock|Eastern Cape, South Africa|-32.2|25.61|Africa/Johannesburg|cradock|eastern cape south africa za
Alayat Samail|Ad Dakhliyah, Oman|23.303|57.978|Asia/Muscat|alayat samail|ad dakhliyah oman om
Fribourg|Switzerland|46.8|7.15|Europe/Zurich|fribourg|switzerland ch
Kholmsk|Sakhalin, Russia|47.047|142.062|Asia/Sakhalin|kholmsk|sakhalin russia ru
Kitgum|Uganda|3.3|32.87|Africa/Kampala|kitgum|uganda ug
Wailuku|Hawaii, United States of America|20.891|-156.505|Pacific/Honolulu|wailuku|hawaii united states of america us hi usa
Kerkira|Ionioi Nisoi, Greece|39.615|19.915|Europe/Athens|kerkira|ionioi nisoi greece gr
Millerovo|Rostov, Russia|48.938|40.397|Europe/Moscow|millerovo|rostov russia ru
Dubrovnik|Dubrovacko-Neretvanska, Croatia|42.661|18.091|Europe/Zagreb|dubrovnik|dubrovacko neretvanska croatia hr
Capitao Poco|Pará, Brazil|-1.75|-47.09|America/Belem|capitao poco|para brazil br
Lota|Bío-Bío, Chile|-37.09|-73.16|America/Santiago|lota|bio chile cl
Sharya|Kostroma, Russia|58.38|45.509|Europe/Moscow|sharya|kostroma russia ru
Piripiri|Piauí, Brazil|-4.27|-41.79|America/Fortaleza|piripiri|piaui brazil br
Staraya Russa|Novgorod, Russia|57.995|31.354|Europe/Moscow|staraya russa|novgorod russia ru
Christiansted|Virgin Islands, United States Virgin Islands|17.75|-64.75|America/St_Thomas|christiansted|virgin islands united states vi
Laguna|Santa Catarina, Brazil|-28.48|-48.78|America/Sao_Paulo|laguna|santa catarina brazil br
Zanesville|Ohio, United States of America|39.94|-82.013|America/New_York|zanesville|ohio united states of america us oh usa
Quiemo|Xinjiang Uygur, China|38.134|85.533|Asia/Urumqi|quiemo|xinjiang uygur china cn
Altay|Govi-Altay, Mongolia|46.396|95.845|Asia/Hovd|altay|govi mongolia mn
Beyneu|Mangghystau, Kazakhstan|45.183|55.1|Asia/Aqtau|beyneu|mangghystau kazakhstan kz
Salekhard|Yamal-Nenets, Russia|66.535|66.61|Asia/Yekaterinburg|salekhard|yamal nenets russia ru
Queanbeyan|Australian Capital Territory, Australia|-35.355|149.211|Australia/Sydney|queanbeyan|australian capital territory australia au
Tavda|Sverdlovsk, Russia|58.054|65.258|Asia/Yekaterinburg|tavda|sverdlovsk russia ru
Salinopolis|Pará, Brazil|-0.609|-47.34|America/Belem|salinopolis|para brazil br
Carnot|Mambéré-Kadéï, Central African Republic|4.934|15.867|Africa/Bangui|carnot|mambere kadei central african republic cf
Dover|Kent, United Kingdom|51.134|1.3|Europe/London|dover|kent united kingdom gb uk england scotland wales britain
Cleburne|Texas, United States of America|32.352|-97.392|America/Chicago|cleburne|texas united states of america us tx usa
Gumushane|Gümüshane, Turkey|40.464|39.484|Europe/Istanbul|gumushane|turkey tr
Florida|Uruguay|-34.099|-56.215|America/Montevideo|florida|uruguay uy fl
Frankfort|Kentucky, United States of America|38.201|-84.873|America/New_York|frankfort|kentucky united states of america us ky usa
Atamyrat|Chardzhou, Turkmenistan|37.825|65.2|Asia/Ashgabat|atamyrat|chardzhou turkmenistan tm
Vibo Valentia|Calabria, Italy|38.667|16.1|Europe/Rome|vibo valentia|calabria italy it
Ali Sabih|Ali Sabieh, Djibouti|11.156|42.713|Africa/Djibouti|ali sabih|sabieh djibouti dj
Guarda|Portugal|40.541|-7.262|Europe/Lisbon|guarda|portugal pt
Ob|Novosibirsk, Russia|54.998|82.708|Asia/Novosibirsk|ob|novosibirsk russia ru
Caninde|Ceará, Brazil|-4.35|-39.31|America/Fortaleza|caninde|ceara brazil br
Galesburg|Illinois, United States of America|40.948|-90.371|America/Chicago|galesburg|illinois united states of america us il usa
Artigas|Uruguay|-30.416|-56.486|America/Montevideo|artigas|uruguay uy
Kalgoorlie|Western Australia, Australia|-30.735|121.46|Australia/Perth|kalgoorlie|western australia au
Koupela|Kouritenga, Burkina Faso|12.177|-0.356|Africa/Ouagadougou|koupela|kouritenga burkina faso bf
El Golea|Ghardaïa, Algeria|30.567|2.883|Africa/Algiers|el golea|ghardaia algeria dz
Valuyki|Belgorod, Russia|50.209|38.099|Europe/Moscow|valuyki|belgorod russia ru
Arxan|Nei Mongol, China|47.183|119.967|Asia/Shanghai|arxan|nei mongol china cn
Kudymkar|Komi-Permyak, Russia|59.016|54.633|Asia/Yekaterinburg|kudymkar|komi permyak russia ru
West Bend|Wisconsin, United States of America|43.426|-88.183|America/Chicago|west bend|wisconsin united states of america us wi usa
Kondopoga|Karelia, Russia|62.209|34.289|Europe/Moscow|kondopoga|karelia russia ru
Ulaangom|Uvs, Mongolia|49.983|92.067|Asia/Hovd|ulaangom|uvs mongolia mn
Seguela|Worodougou, Ivory Coast|7.95|-6.67|Africa/Abidjan|seguela|worodougou ivory coast ci
Guryevsk|Kemerovo, Russia|54.298|85.938|Asia/Novokuznetsk|guryevsk|kemerovo russia ru
Gbarnga|Bong, Liberia|7.01|-9.49|Africa/Monrovia|gbarnga|bong liberia lr
Honda|Tolima, Colombia|5.19|-74.75|America/Bogota|honda|tolima colombia co
Brunswick|Georgia, United States of America|31.15|-81.492|America/New_York|brunswick|georgia united states of america us ga usa
Itaberaba|Bahia, Brazil|-12.52|-40.3|America/Bahia|itaberaba|bahia brazil br
Olgiy|Bayan-Ölgiy, Mongolia|48.934|89.95|Asia/Hovd|olgiy|bayan mongolia mn
Jacareacanga|Pará, Brazil|-6.267|-57.65|America/Santarem|jacareacanga|para brazil br
Santa Rosa de Copan|Copán, Honduras|14.77|-88.78|America/Tegucigalpa|santa rosa de copan|honduras hn
Hopkinsville|Kentucky, United States of America|36.865|-87.489|America/Chicago|hopkinsville|kentucky united states of america us ky usa
Vryburg|North West, South Africa|-26.96|24.73|Africa/Johannesburg|vryburg|north west south africa za
Businga|Équateur, Congo (Kinshasa)|3.34|20.87|Africa/Kinshasa|businga|equateur congo kinshasa cd
Yalutorovsk|Tyumen', Russia|56.674|66.298|Asia/Yekaterinburg|yalutorovsk|tyumen russia ru
Salgueiro|Pernambuco, Brazil|-8.06|-39.13|America/Recife|salgueiro|pernambuco brazil br
Masasi|Mtwara, Tanzania|-10.73|38.8|Africa/Dar_es_Salaam|masasi|mtwara tanzania tz
Izaz|Aleppo (Halab), Syria|36.589|37.044|Asia/Damascus|izaz|aleppo halab syria sy
Masindi|Uganda|1.674|31.715|Africa/Kampala|masindi|uganda ug
Butte|Montana, United States of America|46.004|-112.534|America/Denver|butte|montana united states of america us mt usa
Bouar|Nana-Mambéré, Central African Republic|5.95|15.6|Africa/Bangui|bouar|nana mambere central african republic cf
Kribi|Sud, Cameroon|2.94|9.91|Africa/Douala|kribi|sud cameroon cm
Moose Jaw|Saskatchewan, Canada|50.4|-105.55|America/Regina|moose jaw|saskatchewan canada ca
Bezhetsk|Tver', Russia|57.765|36.69|Europe/Moscow|bezhetsk|tver russia ru
Bodø|Nordland, Norway|67.247|14.399|Europe/Oslo|bodo|nordland norway no
Mansa|Luapula, Zambia|-11.2|28.89|Africa/Lusaka|mansa|luapula zambia zm
Bristol|Virginia, United States of America|36.612|-82.176|America/New_York|bristol|virginia united states of america us va usa
Neuchatel|Neuchâtel, Switzerland|46.999|6.923|Europe/Zurich|neuchatel|switzerland ch
Faro|Portugal|37.017|-7.933|Europe/Lisbon|faro|portugal pt
Kotovsk|Tambov, Russia|52.595|41.504|Europe/Moscow|kotovsk|tambov russia ru
Krabi|Thailand|8.052|98.912|Asia/Bangkok|krabi|thailand th
Kasulu|Kigoma, Tanzania|-4.58|30.1|Africa/Dar_es_Salaam|kasulu|kigoma tanzania tz
Joacaba|Santa Catarina, Brazil|-27.17|-51.5|America/Sao_Paulo|joacaba|santa catarina brazil br
Kouvola|Southern Finland, Finland|60.876|26.709|Europe/Helsinki|kouvola|southern finland fi
Rivas|Nicaragua, Nicaragua|11.44|-85.82|America/Managua|rivas|nicaragua ni
Pingxiang|Guangxi, China|22.097|106.757|Asia/Shanghai|pingxiang|guangxi china cn
Rio Grande|Tierra del Fuego, Argentina|-53.791|-67.699|America/Argentina/Ushuaia|rio grande|tierra del fuego argentina ar
Klamath Falls|Oregon, United States of America|42.225|-121.781|America/Los_Angeles|klamath falls|oregon united states of america us or usa
Skellefteå|Västerbotten, Sweden|64.772|20.95|Europe/Stockholm|skelleftea|vasterbotten sweden se
Dumfries|Dumfries and Galloway, United Kingdom|55.067|-3.55|Europe/London|dumfries|and galloway united kingdom gb uk england scotland wales britain
Itapipoca|Ceará, Brazil|-3.5|-39.58|America/Fortaleza|itapipoca|ceara brazil br
Kohtla-Jarve|Ida-Viru, Estonia|59.4|27.283|Europe/Tallinn|kohtla jarve|ida viru estonia ee
Douglas|Isle of Man|54.15|-4.48|Europe/Isle_of_Man|douglas|isle of man im
Maroantsetra|Toamasina, Madagascar|-15.433|49.733|Indian/Antananarivo|maroantsetra|toamasina madagascar mg
Watertown|New York, United States of America|43.975|-75.911|America/New_York|watertown|new york united states of america us ny usa
Jeremie|Grand'Anse, Haiti|18.634|-74.118|America/Port-au-Prince|jeremie|grandanse haiti ht
Arendal|Aust-Agder, Norway|58.465|8.766|Europe/Oslo|arendal|aust agder norway no
Esik|Almaty, Kazakhstan|43.369|77.444|Asia/Almaty|esik|almaty kazakhstan kz
Osorio|Rio Grande do Sul, Brazil|-29.88|-50.27|America/Sao_Paulo|osorio|rio grande do sul brazil br
Gisborne|New Zealand|-38.645|178.015|Pacific/Auckland|gisborne|new zealand nz
Sassandra|Bas-Sassandra, Ivory Coast|4.95|-6.083|Africa/Abidjan|sassandra|bas ivory coast ci
Yendi|Northern, Ghana|9.434|-0.017|Africa/Accra|yendi|northern ghana gh
Orangeville|Ontario, Canada|43.917|-80.083|America/Toronto|orangeville|ontario canada ca
Pallisa|Uganda|1.145|33.709|Africa/Kampala|pallisa|uganda ug
Quixada|Ceará, Brazil|-4.97|-39.02|America/Fortaleza|quixada|ceara brazil br
Koneurgench|Tashauz, Turkmenistan|42.317|59.167|Asia/Ashgabat|koneurgench|tashauz turkmenistan tm
Nacogdoches|Texas, United States of America|31.604|-94.655|America/Chicago|nacogdoches|texas united states of america us tx usa
Alta Gracia|Córdoba, Argentina|-31.66|-64.43|America/Argentina/Cordoba|alta gracia|cordoba argentina ar
Sasovo|Ryazan', Russia|54.349|41.909|Europe/Moscow|sasovo|ryazan russia ru
Huaura|Lima, Peru|-11.06|-77.6|America/Lima|huaura|lima peru pe
Jaguaquara|Bahia, Brazil|-13.53|-39.97|America/Bahia|jaguaquara|bahia brazil br
Bougouni|Sikasso, Mali|11.42|-7.49|Africa/Bamako|bougouni|sikasso mali ml
Saint George's|Grenada|12.053|-61.742|America/Grenada|st georges|grenada gd
Mirnyy|Sakha (Yakutia), Russia|62.54|113.961|Asia/Yakutsk|mirnyy|sakha yakutia russia ru
Oak Ridge|Tennessee, United States of America|36.011|-84.27|America/New_York|oak ridge|tennessee united states of america us tn usa
Dubbo|New South Wales, Australia|-32.26|148.597|Australia/Sydney|dubbo|new south wales australia au
Nacaome|Valle, Honduras|13.53|-87.49|America/Tegucigalpa|nacaome|valle honduras hn
Karpinsk|Sverdlovsk, Russia|59.76|60.01|Asia/Yekaterinburg|karpinsk|sverdlovsk russia ru
Aqsay|West Kazakhstan, Kazakhstan|51.171|53.035|Asia/Oral|aqsay|west kazakhstan kz
Ticul|Yucatán, Mexico|20.4|-89.53|America/Merida|ticul|yucatan mexico mx
Nebbi|Uganda|2.476|31.102|Africa/Kampala|nebbi|uganda ug
Presidente Dutra|Maranhão, Brazil|-5.25|-44.52|America/Fortaleza|presidente dutra|maranhao brazil br
Telimele|Kindia, Guinea|10.905|-13.043|Africa/Conakry|telimele|kindia guinea gn
Krong Koh Kong|Kaôh Kong, Cambodia|11.618|102.985|Asia/Phnom_Penh|krong koh kong|kaoh cambodia kh
Villa Constitucion|Santa Fe, Argentina|-33.23|-60.35|America/Argentina/Cordoba|villa constitucion|santa fe argentina ar
Serdobsk|Penza, Russia|52.462|44.222|Europe/Moscow|serdobsk|penza russia ru
Nova Vicosa|Bahia, Brazil|-17.88|-39.37|America/Bahia|nova vicosa|bahia brazil br
Gyzlarbat|Balkan, Turkmenistan|38.976|56.278|Asia/Ashgabat|gyzlarbat|balkan turkmenistan tm
Grajau|Maranhão, Brazil|-5.81|-46.15|America/Fortaleza|grajau|maranhao brazil br
Aral|Qyzylorda, Kazakhstan|46.8|61.667|Asia/Qyzylorda|aral|qyzylorda kazakhstan kz
Inongo|Bandundu, Congo (Kinshasa)|-1.94|18.28|Africa/Kinshasa|inongo|bandundu congo kinshasa cd
Kearney|Nebraska, United States of America|40.701|-99.081|America/Chicago|kearney|nebraska united states of america us ne usa
Kombissiri|Bazéga, Burkina Faso|12.064|-1.334|Africa/Ouagadougou|kombissiri|bazega burkina faso bf
Taree|New South Wales, Australia|-31.898|152.462|Australia/Sydney|taree|new south wales australia au
Rovaniemi|Lapland, Finland|66.5|25.716|Europe/Helsinki|rovaniemi|lapland finland fi
Kapiri Mposhi|Central, Zambia|-13.97|28.66|Africa/Lusaka|kapiri mposhi|central zambia zm
Wuyuan|Nei Mongol, China|41.09|108.272|Asia/Shanghai|wuyuan|nei mongol china cn
Villa Angela|Chaco, Argentina|-27.583|-60.717|America/Argentina/Cordoba|villa angela|chaco argentina ar
Mavinga|Cuando Cubango, Angola|-15.79|20.36|Africa/Luanda|mavinga|cuando cubango angola ao
Maydh|Somaliland|10.98|47.098|Africa/Mogadishu|maydh|somaliland 99
Campbell River|British Columbia, Canada|50.017|-125.25|America/Vancouver|campbell river|british columbia canada ca
Loei|Thailand|17.492|101.732|Asia/Bangkok|loei|thailand th
Barabinsk|Novosibirsk, Russia|55.357|78.352|Asia/Novosibirsk|barabinsk|novosibirsk russia ru
Warrnambool|Victoria, Australia|-38.38|142.47|Australia/Melbourne|warrnambool|victoria australia au
Saint John's|Antigua and Barbuda|17.118|-61.85|America/Antigua|st johns|antigua and barbuda ag
Chapadinha|Maranhão, Brazil|-3.74|-43.36|America/Fortaleza|chapadinha|maranhao brazil br
Palmas|Paraná, Brazil|-26.48|-52|America/Sao_Paulo|palmas|parana brazil br
Ita|Asunción, Paraguay|-25.51|-57.36|America/Asuncion|ita|asuncion paraguay py
Winona|Minnesota, United States of America|44.05|-91.639|America/Chicago|winona|minnesota united states of america us mn usa
Melton|Victoria, Australia|-37.69|144.57|Australia/Melbourne|melton|victoria australia au
Stoeng Treng|Stœng Trêng, Cambodia|13.523|105.974|Asia/Phnom_Penh|stoeng treng|cambodia kh
Am Timan|Salamat, Chad|11.033|20.283|Africa/Ndjamena|am timan|salamat chad td
Borzya|Chita, Russia|50.389|116.519|Asia/Chita|borzya|chita russia ru
Prince Albert|Saskatchewan, Canada|53.2|-105.75|America/Regina|prince albert|saskatchewan canada ca
Sumbe|Cuanza Sul, Angola|-11.21|13.85|Africa/Luanda|sumbe|cuanza sul angola ao
Bell Ville|Córdoba, Argentina|-32.6|-62.68|America/Argentina/Cordoba|bell ville|cordoba argentina ar
Novo Horizonte|São Paulo, Brazil|-21.46|-49.22|America/Sao_Paulo|novo horizonte|sao paulo brazil br
Buurhakaba|Bay, Somalia|2.784|44.083|Africa/Mogadishu|buurhakaba|bay somalia so
Jinotepe|Carazo, Nicaragua|11.846|-86.195|America/Managua|jinotepe|carazo nicaragua ni
Hamar|Hedmark, Norway|60.82|11.069|Europe/Oslo|hamar|hedmark norway no
Diffa|Niger|13.317|12.609|Africa/Niamey|diffa|niger ne
Gaya|Dosso, Niger|11.888|3.447|Africa/Niamey|gaya|dosso niger ne
Santarem|Santarém, Portugal|39.231|-8.682|Europe/Lisbon|santarem|portugal pt
Brumado|Bahia, Brazil|-14.21|-41.67|America/Bahia|brumado|bahia brazil br
San Marino|San Marino|43.917|12.467|Europe/San_Marino|san marino|sm
Chalatenango|El Salvador|14.072|-89.094|America/El_Salvador|chalatenango|el salvador sv
Flores|Petén, Guatemala|16.934|-89.883|America/Guatemala|flores|peten guatemala gt
Bac Kan|Vietnam|22.133|105.833|Asia/Ho_Chi_Minh|bac kan|vietnam vn
Quesada|Alajuela, Costa Rica|10.33|-84.44|America/Costa_Rica|quesada|alajuela costa rica cr
Taua|Ceará, Brazil|-5.999|-40.31|America/Fortaleza|taua|ceara brazil br
Shawnee|Oklahoma, United States of America|35.343|-96.934|America/Chicago|shawnee|oklahoma united states of america us ok usa
Goroka|Eastern Highlands, Papua New Guinea|-6.083|145.385|Pacific/Port_Moresby|goroka|eastern highlands papua new guinea pg
Omutninsk|Kirov, Russia|58.659|52.159|Europe/Kirov|omutninsk|kirov russia ru
Tunceli|Turkey|39.117|39.533|Europe/Istanbul|tunceli|turkey tr
Gladstone|Queensland, Australia|-23.853|151.247|Australia/Brisbane|gladstone|queensland australia au
Nouna|Kossi, Burkina Faso|12.729|-3.86|Africa/Ouagadougou|nouna|kossi burkina faso bf
Owando|Cuvette, Congo (Brazzaville)|-0.48|15.92|Africa/Brazzaville|owando|cuvette congo brazzaville cg
Segezha|Karelia, Russia|63.755|34.324|Europe/Moscow|segezha|karelia russia ru
Courtenay|British Columbia, Canada|49.683|-125|America/Vancouver|courtenay|british columbia canada ca
Guaira|Paraná, Brazil|-24.09|-54.27|America/Sao_Paulo|guaira|parana brazil br
La Grange|Georgia, United States of America|33.036|-85.032|America/New_York|la grange|georgia united states of america us ga usa
Nabire|Papua, Indonesia|-3.352|135.513|Asia/Jayapura|nabire|papua indonesia id
Mitilini|Voreio Aigaio, Greece|39.11|26.555|Europe/Athens|mitilini|voreio aigaio greece gr
Traverse City|Michigan, United States of America|44.768|-85.622|America/Detroit|traverse city|michigan united states of america us mi usa
Beja|Portugal|38.014|-7.863|Europe/Lisbon|beja|portugal pt
Bourem|Gao, Mali|16.9|-0.35|Africa/Bamako|bourem|gao mali ml
Jipijapa|Manabi, Ecuador|-1.35|-80.58|America/Guayaquil|jipijapa|manabi ecuador ec
Tak|Thailand|16.885|99.129|Asia/Bangkok|tak|thailand th
Talas|Kyrgyzstan|42.518|72.243|Asia/Bishkek|talas|kyrgyzstan kg
Moanda|Haut-Ogooué, Gabon|-1.566|13.2|Africa/Libreville|moanda|haut ogooue gabon ga
I-n-Salah|Tamanghasset, Algeria|27.217|2.467|Africa/Algiers|i n salah|tamanghasset algeria dz
Cananea|Sonora, Mexico|30.99|-110.3|America/Hermosillo|cananea|sonora mexico mx
Bangassou|Mbomou, Central African Republic|4.734|22.817|Africa/Bangui|bangassou|mbomou central african republic cf
Rosario do Sul|Rio Grande do Sul, Brazil|-30.25|-54.92|America/Sao_Paulo|rosario do sul|rio grande brazil br
Kisii|Nyanza, Kenya|-0.67|34.76|Africa/Nairobi|kisii|nyanza kenya ke
Carbondale|Illinois, United States of America|37.727|-89.22|America/Chicago|carbondale|illinois united states of america us il usa
Kaka|Ahal, Turkmenistan|37.35|59.6|Asia/Ashgabat|kaka|ahal turkmenistan tm
Pilar|Ñeembucú, Paraguay|-26.869|-58.3|America/Asuncion|pilar|neembucu paraguay py
Imbituba|Santa Catarina, Brazil|-28.23|-48.66|America/Sao_Paulo|imbituba|santa catarina brazil br
Hobbs|New Mexico, United States of America|32.713|-103.141|America/Denver|hobbs|new mexico united states of america us nm usa
Svendborg|Syddanmark, Denmark|55.07|10.617|Europe/Copenhagen|svendborg|syddanmark denmark dk
Hillerod|Hovedstaden, Denmark|55.933|12.317|Europe/Copenhagen|hillerod|hovedstaden denmark dk
Guasdualito|Apure, Venezuela|7.24|-70.74|America/Caracas|guasdualito|apure venezuela ve
Algha|Aqtöbe, Kazakhstan|49.903|57.335|Asia/Aqtobe|algha|aqtobe kazakhstan kz
Phrae|Thailand|18.153|100.163|Asia/Bangkok|phrae|thailand th
Escuinapa|Sinaloa, Mexico|22.85|-105.8|America/Mazatlan|escuinapa|sinaloa mexico mx
Mineiros|Goiás, Brazil|-17.57|-52.56|America/Sao_Paulo|mineiros|goias brazil br
Victoria|Seychelles|-4.617|55.45|Indian/Mahe|victoria|seychelles sc
Aracati|Ceará, Brazil|-4.56|-37.77|America/Fortaleza|aracati|ceara brazil br
Blagodarnyy|Stavropol', Russia|45.105|43.434|Europe/Moscow|blagodarnyy|stavropol russia ru
Beaufort West|Western Cape, South Africa|-32.35|22.57|Africa/Johannesburg|beaufort west|western cape south africa za
Llallagua|Potosí, Bolivia|-18.42|-66.64|America/La_Paz|llallagua|potosi bolivia bo
Lismore|New South Wales, Australia|-28.817|153.293|Australia/Sydney|lismore|new south wales australia au
Voi|Coast, Kenya|-3.37|38.57|Africa/Nairobi|voi|coast kenya ke
Arvayheer|Övörhangay, Mongolia|46.25|102.767|Asia/Ulaanbaatar|arvayheer|ovorhangay mongolia mn
Sion|Valais, Switzerland|46.239|7.354|Europe/Zurich|sion|valais switzerland ch
Linden|Upper Takutu-Upper Essequibo, Guyana|5.99|-58.27|America/Guyana|linden|upper takutu essequibo guyana gy
Gaoua|Poni, Burkina Faso|10.325|-3.174|Africa/Ouagadougou|gaoua|poni burkina faso bf
Kotelnich|Kirov, Russia|58.304|48.314|Europe/Kirov|kotelnich|kirov russia ru
Lindi|Tanzania|-10|39.7|Africa/Dar_es_Salaam|lindi|tanzania tz
Ifakara|Morogoro, Tanzania|-8.13|36.68|Africa/Dar_es_Salaam|ifakara|morogoro tanzania tz
Mocimboa|Cabo Delgado, Mozambique|-11.32|40.35|Africa/Maputo|mocimboa|cabo delgado mozambique mz
Artvin|Turkey|41.183|41.818|Europe/Istanbul|artvin|coruh turkey tr
Savetskaya Gavan|Khabarovsk, Russia|48.97|140.275|Asia/Vladivostok|savetskaya gavan|khabarovsk russia ru
Kolpashevo|Tomsk, Russia|58.3|82.995|Asia/Tomsk|kolpashevo|tomsk russia ru
Morrinhos|Goiás, Brazil|-17.73|-49.11|America/Sao_Paulo|morrinhos|goias brazil br
Sao Luiz Gonzaga|Rio Grande do Sul, Brazil|-28.41|-54.96|America/Sao_Paulo|sao luiz gonzaga|rio grande do sul brazil br
Emporia|Kansas, United States of America|38.404|-96.181|America/Chicago|emporia|kansas united states of america us ks usa
Camocim|Ceará, Brazil|-2.9|-40.85|America/Fortaleza|camocim|ceara brazil br
Tripoli|Peloponnisos, Greece|37.509|22.379|Europe/Athens|tripoli|peloponnisos greece gr
Mongo|Guéra, Chad|12.184|18.7|Africa/Ndjamena|mongo|guera chad td
Huatabampo|Sonora, Mexico|26.83|-109.63|America/Hermosillo|huatabampo|sonora mexico mx
Burlington|Iowa, United States of America|40.808|-91.113|America/Chicago|burlington|iowa united states of america us ia usa
Djenne|Mopti, Mali|13.9|-4.55|Africa/Bamako|djenne|mopti mali ml
Slavgorod|Altay, Russia|53.005|78.67|Asia/Barnaul|slavgorod|altay russia ru
Mount Isa|Queensland, Australia|-20.724|139.49|Australia/Brisbane|mt isa|queensland australia au
Nykoping|Södermanland, Sweden|58.764|17.015|Europe/Stockholm|nykoping|sodermanland sweden se
Tunduma|Mbeya, Tanzania|-9.285|32.775|Africa/Dar_es_Salaam|tunduma|mbeya tanzania tz
Maues|Amazonas, Brazil|-3.39|-57.72|America/Manaus|maues|amazonas brazil br
Touba|Bafing, Ivory Coast|8.28|-7.684|Africa/Abidjan|touba|bafing ivory coast ci
Garden City|Kansas, United States of America|37.975|-100.864|America/Chicago|garden city|kansas united states of america us ks usa
Slantsy|Leningrad, Russia|59.112|28.075|Europe/Moscow|slantsy|leningrad russia ru
Bayan Obo|Nei Mongol, China|41.768|109.971|Asia/Shanghai|bayan obo|nei mongol china cn
Superior|Wisconsin, United States of America|46.721|-92.104|America/Chicago|superior|wisconsin united states of america us wi usa
Casma|Ancash, Peru|-9.44|-78.21|America/Lima|casma|ancash peru pe
Ubaitaba|Bahia, Brazil|-14.3|-39.33|America/Bahia|ubaitaba|bahia brazil br
Silvassa|Dadra and Nagar Haveli, India|20.267|73.017|Asia/Kolkata|silvassa|dadra and nagar haveli india in
Beckley|West Virginia, United States of America|37.78|-81.183|America/New_York|beckley|west virginia united states of america us wv usa
Juanjui|San Martín, Peru|-7.17|-76.74|America/Lima|juanjui|san martin peru pe
Nandi|Western, Fiji|-17.8|177.417|Pacific/Fiji|nandi|western fiji fj
Mason City|Iowa, United States of America|43.154|-93.201|America/Chicago|mason city|iowa united states of america us ia usa
Brandon|Manitoba, Canada|49.833|-99.95|America/Winnipeg|brandon|manitoba canada ca
Zheleznogorsk Ilimskiy|Irkutsk, Russia|56.576|104.123|Asia/Irkutsk|zheleznogorsk ilimskiy|irkutsk russia ru
Oktyabrsk|Aqtöbe, Kazakhstan|49.473|57.445|Asia/Aqtobe|oktyabrsk|aqtobe kazakhstan kz
Mednogorsk|Orenburg, Russia|51.419|57.579|Asia/Yekaterinburg|mednogorsk|orenburg russia ru
Swakopmund|Erongo, Namibia|-22.669|14.535|Africa/Windhoek|swakopmund|erongo namibia na
Dembi Dolo|Addis Ababa, Ethiopia|8.534|34.8|Africa/Addis_Ababa|dembi dolo|addis ababa ethiopia et
Shalqar|Aqtöbe, Kazakhstan|47.836|59.614|Asia/Aqtobe|shalqar|aqtobe kazakhstan kz
Cayambe|Pichincha, Ecuador|0.05|-78.16|America/Guayaquil|cayambe|pichincha ecuador ec
Tonghua|Jilin, China|41.68|125.75|Asia/Shanghai|tonghua|jilin china cn
Nanuque|Minas Gerais, Brazil|-17.84|-40.35|America/Sao_Paulo|nanuque|minas gerais brazil br
Palapye|Central, Botswana|-22.56|27.13|Africa/Gaborone|palapye|central botswana bw
Colider|Mato Grosso, Brazil|-10.817|-55.451|America/Cuiaba|colider|mato grosso brazil br
Conceicao do Araguaia|Pará, Brazil|-8.25|-49.29|America/Belem|conceicao do araguaia|para brazil br
Nikolayevsk na Amure|Khabarovsk, Russia|53.15|140.73|Asia/Vladivostok|nikolayevsk na amure|khabarovsk russia ru
Kartaly|Chelyabinsk, Russia|53.047|60.682|Asia/Yekaterinburg|kartaly|chelyabinsk russia ru
Tuquerres|Nariño, Colombia|1.09|-77.62|America/Bogota|tuquerres|narino colombia co
Geraldton|Western Australia, Australia|-28.767|114.6|Australia/Perth|geraldton|western australia au
Lumberton|North Carolina, United States of America|34.627|-79.012|America/New_York|lumberton|north carolina united states of america us nc usa
Nevyansk|Sverdlovsk, Russia|57.49|60.215|Asia/Yekaterinburg|nevyansk|sverdlovsk russia ru
Sumter|South Carolina, United States of America|33.921|-80.342|America/New_York|sumter|south carolina united states of america us sc usa
Key West|Florida, United States of America|24.555|-81.783|America/New_York|key west|florida united states of america us fl usa
Zeya|Amur, Russia|53.75|127.267|Asia/Yakutsk|zeya|amur russia ru
Aripuana|Mato Grosso, Brazil|-9.17|-60.64|America/Cuiaba|aripuana|mato grosso brazil br
Doba|Logone Oriental, Chad|8.65|16.85|Africa/Ndjamena|doba|logone oriental chad td
Siliana|Tunisia|36.083|9.383|Africa/Tunis|siliana|tunisia tn
Alice Springs|Northern Territory, Australia|-23.701|133.88|Australia/Darwin|alice springs|northern territory australia au
Bregenz|Vorarlberg, Austria|47.517|9.767|Europe/Vienna|bregenz|vorarlberg austria at
Constitucion|Maule, Chile|-35.33|-72.42|America/Santiago|constitucion|maule chile cl
Leo|Sissili, Burkina Faso|11.094|-2.098|Africa/Ouagadougou|leo|sissili burkina faso bf
Bafoulabe|Kayes, Mali|13.8|-10.82|Africa/Bamako|bafoulabe|kayes mali ml
La Union|La Unión, El Salvador|13.332|-87.839|America/El_Salvador|la union|el salvador sv
Lusambo|Kasaï-Oriental, Congo (Kinshasa)|-4.97|23.43|Africa/Lubumbashi|lusambo|kasai oriental congo kinshasa cd
Frutal|Minas Gerais, Brazil|-20.03|-48.94|America/Sao_Paulo|frutal|minas gerais brazil br
Bor|Jungoli, South Sudan|6.207|31.559|Africa/Juba|bor|jungoli south sudan ss
Kristianstad|Skåne, Sweden|56.034|14.133|Europe/Stockholm|kristianstad|skane sweden se
Karasuk|Novosibirsk, Russia|53.727|78.022|Asia/Novosibirsk|karasuk|novosibirsk russia ru
Tskhinvali|Shida Kartli, Georgia|42.232|43.975|Asia/Tbilisi|tskhinvali|shida kartli georgia ge
Nadym|Yamal-Nenets, Russia|65.53|72.515|Asia/Yekaterinburg|nadym|yamal nenets russia ru
Nueve de Julio|Ciudad de Buenos Aires, Argentina|-35.446|-60.89|America/Argentina/Buenos_Aires|nueve de julio|ciudad buenos aires argentina ar
Kyrenia|Cyprus|35.326|33.333|Asia/Famagusta|kyrenia|cyprus cy
Pugachev|Saratov, Russia|52.015|48.794|Europe/Saratov|pugachev|saratov russia ru
Bunbury|Western Australia, Australia|-33.344|115.65|Australia/Perth|bunbury|western australia au
Treinta y Tres|Uruguay|-33.23|-54.38|America/Montevideo|treinta y tres|uruguay uy
Chacabuco|Ciudad de Buenos Aires, Argentina|-34.65|-60.49|America/Argentina/Buenos_Aires|chacabuco|ciudad de buenos aires argentina ar
Dund-Us|Hovd, Mongolia|48.017|91.633|Asia/Hovd|dund us|hovd mongolia mn
Voinjama|Lofa, Liberia|8.417|-9.75|Africa/Monrovia|voinjama|lofa liberia lr
Timimoun|Adrar, Algeria|29.237|0.27|Africa/Algiers|timimoun|adrar algeria dz
Caboolture|Queensland, Australia|-27.083|152.95|Australia/Brisbane|caboolture|queensland australia au
Petatlan|Guerrero, Mexico|17.52|-101.27|America/Mexico_City|petatlan|guerrero mexico mx
Wete|Kaskazini-Pemba, Tanzania|-5.063|39.726|Africa/Dar_es_Salaam|wete|kaskazini pemba tanzania tz
Aliwal North|Eastern Cape, South Africa|-30.69|26.71|Africa/Johannesburg|aliwal north|eastern cape south africa za
Örnsköldsvik|Västernorrland, Sweden|63.318|18.717|Europe/Stockholm|ornskoldsvik|vasternorrland sweden se
Dongola|Northern, Sudan|19.167|30.483|Africa/Khartoum|dongola|northern sudan sd
Canavieiras|Bahia, Brazil|-15.64|-38.96|America/Bahia|canavieiras|bahia brazil br
Viseu|Portugal|40.657|-7.91|Europe/Lisbon|viseu|portugal pt
Sibut|Kémo, Central African Republic|5.734|19.083|Africa/Bangui|sibut|kemo central african republic cf
Huamachuco|La Libertad, Peru|-7.81|-78.05|America/Lima|huamachuco|la libertad peru pe
Alenquer|Pará, Brazil|-1.94|-54.79|America/Santarem|alenquer|para brazil br
Ft. Dodge|Iowa, United States of America|42.507|-94.18|America/Chicago|ft dodge|iowa united states of america us ia usa
Obidos|Pará, Brazil|-1.91|-55.52|America/Santarem|obidos|para brazil br
Bayankhongor|Bayanhongor, Mongolia|46.3|100.983|Asia/Ulaanbaatar|bayankhongor|bayanhongor mongolia mn
Ambanja|Antsiranana, Madagascar|-13.683|48.45|Indian/Antananarivo|ambanja|antsiranana madagascar mg
Paso Robles|California, United States of America|35.627|-120.69|America/Los_Angeles|paso robles|california united states of america us ca usa
Rocha|Uruguay|-34.483|-54.333|America/Montevideo|rocha|uruguay uy
Arlon|Belgium|49.683|5.817|Europe/Brussels|arlon|belgium be
Amahai|Maluku, Indonesia|-3.328|128.94|Asia/Jayapura|amahai|maluku indonesia id
Juneau|Alaska, United States of America|58.314|-134.42|America/Juneau|juneau|alaska united states of america us ak usa
Saint-Georges|Québec, Canada|46.117|-70.667|America/Montreal|st georges|quebec canada ca
Lubao|Kasaï-Oriental, Congo (Kinshasa)|-5.39|25.75|Africa/Lubumbashi|lubao|kasai oriental congo kinshasa cd
Sabinas Hidalgo|Nuevo León, Mexico|26.51|-100.18|America/Monterrey|sabinas hidalgo|nuevo leon mexico mx
Ouesso|Sangha, Congo (Brazzaville)|1.61|16.05|Africa/Brazzaville|ouesso|sangha congo brazzaville cg
Tuxpan|Nayarit, Mexico|21.93|-105.27|America/Mazatlan|tuxpan|nayarit mexico mx
Bafata|Bafatá, Guinea Bissau|12.167|-14.666|Africa/Bissau|bafata|guinea bissau gw
Gillette|Wyoming, United States of America|44.283|-105.505|America/Denver|gillette|wyoming united states of america us wy usa
Kita|Kayes, Mali|13.05|-9.483|Africa/Bamako|kita|kayes mali ml
Thung Song|Nakhon Si Thammarat, Thailand|8.154|99.729|Asia/Bangkok|thung song|nakhon si thammarat thailand th
Timika|Papua, Indonesia|-4.55|136.89|Asia/Jayapura|timika|papua indonesia id
Jaguarao|Rio Grande do Sul, Brazil|-32.56|-53.37|America/Sao_Paulo|jaguarao|rio grande do sul brazil br
Diapaga|Tapoa, Burkina Faso|12.077|1.796|Africa/Ouagadougou|diapaga|tapoa burkina faso bf
Dalnerechensk|Primor'ye, Russia|45.927|133.722|Asia/Vladivostok|dalnerechensk|primorye russia ru
Gualeguay|Entre Ríos, Argentina|-33.15|-59.34|America/Argentina/Cordoba|gualeguay|entre rios argentina ar
Tarma|Junín, Peru|-11.41|-75.73|America/Lima|tarma|junin peru pe
Shieli|Qyzylorda, Kazakhstan|44.167|66.75|Asia/Qyzylorda|shieli|qyzylorda kazakhstan kz
San Lorenzo|Corrientes, Argentina|-28.12|-58.77|America/Argentina/Cordoba|san lorenzo|corrientes argentina ar
Severobaykalsk|Buryat, Russia|55.634|109.313|Asia/Irkutsk|severobaykalsk|buryat russia ru
Koko|Kebbi, Nigeria|11.423|4.517|Africa/Lagos|koko|kebbi nigeria ng
Buy|Kostroma, Russia|58.485|41.524|Europe/Moscow|buy|kostroma russia ru
Pimenta Bueno|Rondônia, Brazil|-11.64|-61.21|America/Porto_Velho|pimenta bueno|rondonia brazil br
La Ligua|Valparaíso, Chile|-32.46|-71.24|America/Santiago|la ligua|valparaiso chile cl
Januaria|Minas Gerais, Brazil|-15.48|-44.37|America/Sao_Paulo|januaria|minas gerais brazil br
Velsk|Arkhangel'sk, Russia|61.067|42.097|Europe/Moscow|velsk|arkhangelsk russia ru
Kafue|Southern, Zambia|-15.78|28.18|Africa/Lusaka|kafue|southern zambia zm
Champoton|Campeche, Mexico|19.35|-90.72|America/Merida|champoton|campeche mexico mx
Sept-Îles|Québec, Canada|50.316|-66.36|America/Montreal|sept iles|quebec canada ca
Tarawa|Kiribati|1.338|173.018|Pacific/Tarawa|tarawa|kiribati ki
Cristalina|Goiás, Brazil|-16.77|-47.61|America/Sao_Paulo|cristalina|goias brazil br
San Fernando|Tamaulipas, Mexico|24.85|-98.16|America/Monterrey|san fernando|tamaulipas mexico mx
Laramie|Wyoming, United States of America|41.311|-105.591|America/Denver|laramie|wyoming united states of america us wy usa
Lucapa|Lunda Norte, Angola|-8.42|20.74|Africa/Luanda|lucapa|lunda norte angola ao
Qacha's Nek|Eastern Cape, South Africa|-30.117|28.702|Africa/Maseru|qachas nek|eastern cape south africa za
Tongue|Labe, Guinea|11.44|-11.67|Africa/Conakry|tongue|labe guinea gn
Tupiza|Potosí, Bolivia|-21.44|-65.72|America/La_Paz|tupiza|potosi bolivia bo
Okha|Sakhalin, Russia|53.574|142.948|Asia/Sakhalin|okha|sakhalin russia ru
Roseburg|Oregon, United States of America|43.218|-123.356|America/Los_Angeles|roseburg|oregon united states of america us or usa
Balyqshy|Atyrau, Kazakhstan|47.067|51.867|Asia/Atyrau|balyqshy|atyrau kazakhstan kz
Bozoum|Ouham-Pendé, Central African Republic|6.317|16.383|Africa/Bangui|bozoum|ouham pende central african republic cf
Caibarien|Villa Clara, Cuba|22.516|-79.472|America/Havana|caibarien|villa clara cuba cu
At Tafilah|Tafilah, Jordan|30.833|35.6|Asia/Amman|at tafilah|jordan jo
Hios|Voreio Aigaio, Greece|38.368|26.136|Europe/Athens|hios|voreio aigaio greece gr
Volksrust|Mpumalanga, South Africa|-27.36|29.89|Africa/Johannesburg|volksrust|mpumalanga south africa za
Ust Kut|Irkutsk, Russia|56.765|105.76|Asia/Irkutsk|ust kut|irkutsk russia ru
Freeport|The Bahamas|26.533|-78.7|America/Nassau|freeport|the bahamas bs
Cedar City|Utah, United States of America|37.677|-113.061|America/Denver|cedar city|utah united states of america us ut usa
Nola|Sangha-Mbaéré, Central African Republic|3.534|16.067|Africa/Bangui|nola|sangha mbaere central african republic cf
Ottumwa|Iowa, United States of America|41.013|-92.415|America/Chicago|ottumwa|iowa united states of america us ia usa
Paranaiba|Mato Grosso do Sul, Brazil|-19.68|-51.2|America/Campo_Grande|paranaiba|mato grosso do sul brazil br
Savanna-la-Mar|Westmoreland, Jamaica|18.164|-77.948|America/Jamaica|savanna la mar|westmoreland jamaica jm
Harper|Maryland, Liberia|4.375|-7.717|Africa/Monrovia|harper|maryland liberia lr md
Carlsbad|New Mexico, United States of America|32.421|-104.228|America/Denver|carlsbad|new mexico united states of america us nm usa
Dodge City|Kansas, United States of America|37.76|-100.018|America/Chicago|dodge city|kansas united states of america us ks usa
Chiromo|Nsanje, Malawi|-16.55|35.133|Africa/Blantyre|chiromo|nsanje malawi mw
Mouila|Ngounié, Gabon|-1.866|11.017|Africa/Libreville|mouila|ngounie gabon ga
Popondetta|Northern, Papua New Guinea|-8.769|148.248|Pacific/Port_Moresby|popondetta|northern papua new guinea pg
Diamantina|Minas Gerais, Brazil|-18.24|-43.61|America/Sao_Paulo|diamantina|minas gerais brazil br
Castro|Los Lagos, Chile|-42.481|-73.762|America/Santiago|castro|los lagos chile cl
Albany|Western Australia, Australia|-35.017|117.892|Australia/Perth|albany|western australia au
Brockville|Ontario, Canada|44.589|-75.695|America/Toronto|brockville|ontario canada ca
Sol-lletsk|Orenburg, Russia|51.16|55|Asia/Yekaterinburg|sol lletsk|orenburg russia ru
Hervey Bay|Queensland, Australia|-25.289|152.841|Australia/Brisbane|hervey bay|queensland australia au
San Marcos|Guatemala|14.966|-91.8|America/Guatemala|san marcos|guatemala gt
Rawson|Chubut, Argentina|-43.3|-65.1|America/Argentina/Catamarca|rawson|chubut argentina ar
Kalispell|Montana, United States of America|48.198|-114.316|America/Denver|kalispell|montana united states of america us mt usa
Tame|Arauca, Colombia|6.46|-71.74|America/Bogota|tame|arauca colombia co
Oxford|Mississippi, United States of America|34.367|-89.519|America/Chicago|oxford|mississippi united states of america us ms usa
Starkville|Mississippi, United States of America|33.45|-88.818|America/Chicago|starkville|mississippi united states of america us ms usa
Mohales Hoek|Mohale's Hoek, Lesotho|-30.159|27.48|Africa/Maseru|mohales hoek|lesotho ls
Bria|Haute-Kotto, Central African Republic|6.533|21.983|Africa/Bangui|bria|haute kotto central african republic cf
Nelidovo|Tver', Russia|56.224|32.773|Europe/Moscow|nelidovo|tver russia ru
Tenosique|Tabasco, Mexico|17.48|-91.43|America/Mexico_City|tenosique|tabasco mexico mx
Bartlesville|Oklahoma, United States of America|36.747|-95.981|America/Chicago|bartlesville|oklahoma united states of america us ok usa
Pinheiro|Maranhão, Brazil|-2.52|-45.09|America/Fortaleza|pinheiro|maranhao brazil br
Puyo|Pastaza, Ecuador|-1.483|-77.987|America/Guayaquil|puyo|pastaza ecuador ec
Aberdeen|South Dakota, United States of America|45.465|-98.486|America/Chicago|aberdeen|south dakota united states of america us sd usa
Ponca City|Oklahoma, United States of America|36.707|-97.085|America/Chicago|ponca city|oklahoma united states of america us ok usa
Ebebiyin|Wouleu-Ntem, Gabon|2.153|11.33|Africa/Malabo|ebebiyin|wouleu ntem gabon ga
Asino|Tomsk, Russia|56.993|86.163|Asia/Tomsk|asino|tomsk russia ru
Ati|Batha, Chad|13.217|18.333|Africa/Ndjamena|ati|batha chad td
North Platte|Nebraska, United States of America|41.136|-100.771|America/Chicago|north platte|nebraska united states of america us ne usa
Boende|Équateur, Congo (Kinshasa)|-0.22|20.86|Africa/Kinshasa|boende|equateur congo kinshasa cd
Topki|Kemerovo, Russia|55.28|85.611|Asia/Novokuznetsk|topki|kemerovo russia ru
Vicksburg|Mississippi, United States of America|32.352|-90.878|America/Chicago|vicksburg|mississippi united states of america us ms usa
Tralee|Kerry, Ireland|52.267|-9.717|Europe/Dublin|tralee|kerry ireland ie
Lensk|Sakha (Yakutia), Russia|60.725|114.947|Asia/Yakutsk|lensk|sakha yakutia russia ru
Salinas|Guayas, Ecuador|-2.2|-80.98|America/Guayaquil|salinas|guayas ecuador ec
Moron|Hövsgöl, Mongolia|49.645|100.154|Asia/Ulaanbaatar|moron|hovsgol mongolia mn
Cottica|Sipaliwini, Suriname|3.85|-54.233|America/Paramaribo|cottica|sipaliwini suriname sr
Ramallah|Palestine|31.903|35.206|Asia/Hebron|ramallah|palestine ps
Mossendjo|Niari, Congo (Brazzaville)|-2.94|12.72|Africa/Brazzaville|mossendjo|niari congo brazzaville cg
Illapel|Coquimbo, Chile|-31.63|-71.17|America/Santiago|illapel|coquimbo chile cl
Norfolk|Nebraska, United States of America|42.029|-97.434|America/Chicago|norfolk|nebraska united states of america us ne usa
Ranong|Thailand|9.962|98.638|Asia/Bangkok|ranong|thailand th
Kingsville|Texas, United States of America|27.516|-97.856|America/Chicago|kingsville|texas united states of america us tx usa
Ciudad Altamirano|Guerrero, Mexico|18.32|-100.65|America/Mexico_City|ciudad altamirano|guerrero mexico mx
Rolim de Moura|Rondônia, Brazil|-11.73|-61.781|America/Porto_Velho|rolim de moura|rondonia brazil br
Mtsensk|Orel, Russia|53.265|36.547|Europe/Moscow|mtsensk|orel russia ru
San Ignacio|Santa Cruz, Bolivia|-16.37|-60.96|America/La_Paz|san ignacio|santa cruz bolivia bo
Ardmore|Oklahoma, United States of America|34.181|-97.129|America/Chicago|ardmore|oklahoma united states of america us ok usa
Yambio|West Equatoria, South Sudan|4.571|28.416|Africa/Juba|yambio|west equatoria south sudan ss
Baubau|Sulawesi Tenggara, Indonesia|-5.47|122.616|Asia/Makassar|baubau|sulawesi tenggara indonesia id
Aberdeen|Washington, United States of America|46.975|-123.814|America/Los_Angeles|aberdeen|washington united states of america us wa usa
Phnum Tbeng Meanchey|Preah Vihéar, Cambodia|13.817|104.967|Asia/Phnom_Penh|phnum tbeng meanchey|preah vihear cambodia kh
Sao Francisco do Sul|Santa Catarina, Brazil|-26.24|-48.6|America/Sao_Paulo|sao francisco do sul|santa catarina brazil br
Angangxi|Heilongjiang, China|47.16|123.8|Asia/Shanghai|angangxi|heilongjiang china cn
Rouyn-Noranda|Québec, Canada|48.25|-79.033|America/Montreal|rouyn noranda|quebec canada ca
Castries|Saint Lucia|14.002|-61|America/St_Lucia|castries|st lucia lc
Sosnogorsk|Komi, Russia|63.595|53.894|Europe/Moscow|sosnogorsk|komi russia ru
Fatick|Senegal|14.344|-16.416|Africa/Dakar|fatick|senegal sn
Ancud|Los Lagos, Chile|-41.87|-73.83|America/Santiago|ancud|los lagos chile cl
Suchboatar|Selenge, Mongolia|50.25|106.2|Asia/Ulaanbaatar|suchboatar|selenge mongolia mn
Plattsburg|New York, United States of America|44.695|-73.458|America/New_York|plattsburg|new york united states of america us ny usa
Orangeburg|South Carolina, United States of America|33.497|-80.862|America/New_York|orangeburg|south carolina united states of america us sc usa
Asosa|Benshangul-Gumaz, Ethiopia|10.067|34.533|Africa/Addis_Ababa|asosa|benshangul gumaz ethiopia et
Labasa|Western, Fiji|-16.417|179.383|Pacific/Fiji|labasa|western fiji fj
Tatarsk|Novosibirsk, Russia|55.222|75.967|Asia/Novosibirsk|tatarsk|novosibirsk russia ru
Bakal|Chelyabinsk, Russia|54.946|58.796|Asia/Yekaterinburg|bakal|chelyabinsk russia ru
Cauquenes|Maule, Chile|-35.96|-72.32|America/Santiago|cauquenes|maule chile cl
Tena|Tungurahua, Ecuador|-0.98|-77.81|America/Guayaquil|tena|tungurahua ecuador ec
Al Jawf|Al Kufrah, Libya|24.2|23.29|Africa/Tripoli|al jawf|kufrah libya ly
Tara|Omsk, Russia|56.898|74.378|Asia/Omsk|tara|omsk russia ru
Moyeni|Quthing, Lesotho|-30.411|27.716|Africa/Maseru|moyeni|quthing lesotho ls
Campo Maior|Piauí, Brazil|-4.82|-42.18|America/Fortaleza|campo maior|piaui brazil br
Ometepec|Guerrero, Mexico|16.68|-98.42|America/Mexico_City|ometepec|guerrero mexico mx
Mushie|Bandundu, Congo (Kinshasa)|-3.02|16.92|Africa/Kinshasa|mushie|bandundu congo kinshasa cd
Faribault|Minnesota, United States of America|44.29|-93.268|America/Chicago|faribault|minnesota united states of america us mn usa
Aybak|Samangan, Afghanistan|36.261|68.04|Asia/Kabul|aybak|samangan afghanistan af
Big Spring|Texas, United States of America|32.243|-101.475|America/Chicago|big spring|texas united states of america us tx usa
St.-Benoit|La Réunion, France|-21.034|55.713|Indian/Reunion|st benoit|la reunion france re
Victoria Falls|Matabeleland North, Zimbabwe|-17.93|25.84|Africa/Harare|victoria falls|matabeleland north zimbabwe zw
Felipe Carrillo Puerto|Quintana Roo, Mexico|19.58|-88.05|America/Cancun|felipe carrillo puerto|quintana roo mexico mx
Svay Rieng|Cambodia|11.08|105.801|Asia/Phnom_Penh|svay rieng|cambodia kh
Guaranda|Bolivar, Ecuador|-1.61|-79.01|America/Guayaquil|guaranda|bolivar ecuador ec
Zorgo|Ganzourgou, Burkina Faso|12.243|-0.611|Africa/Ouagadougou|zorgo|ganzourgou burkina faso bf
Ypacarai|Asunción, Paraguay|-25.41|-57.28|America/Asuncion|ypacarai|asuncion paraguay py
Diu|Dadra and Nagar Haveli, India|20.72|70.99|Asia/Kolkata|diu|dadra and nagar haveli india in
Wuchuan|Nei Mongol, China|41.096|111.441|Asia/Shanghai|wuchuan|nei mongol china cn
Fria|Boke, Guinea|10.38|-13.55|Africa/Conakry|fria|boke guinea gn
Parras|Coahuila, Mexico|25.42|-102.18|America/Monterrey|parras|coahuila mexico mx
Marquette|Michigan, United States of America|46.547|-87.407|America/Detroit|marquette|michigan united states of america us mi usa
Al Ghaydah|Al Mahrah, Yemen|16.239|52.164|Asia/Aden|al ghaydah|mahrah yemen ye
Sensuntepeque|Cabañas, El Salvador|13.88|-88.63|America/El_Salvador|sensuntepeque|cabanas el salvador sv
Coos Bay|Oregon, United States of America|43.367|-124.217|America/Los_Angeles|coos bay|oregon united states of america us or usa
Kibaha|Pwani, Tanzania|-6.767|38.917|Africa/Dar_es_Salaam|kibaha|pwani tanzania tz
Shemonaikha|East Kazakhstan, Kazakhstan|50.632|81.905|Asia/Almaty|shemonaikha|east kazakhstan kz
Santa Cruz Del Quiche|Quiché, Guatemala|15.033|-91.133|America/Guatemala|santa cruz del quiche|guatemala gt
Iguape|São Paulo, Brazil|-24.72|-47.57|America/Sao_Paulo|iguape|sao paulo brazil br
El Seibo|El Seybo, Dominican Republic|18.764|-69.035|America/Santo_Domingo|el seibo|seybo dominican republic do
Douglas|Arizona, United States of America|31.359|-109.548|America/Phoenix|douglas|arizona united states of america us az usa
Gjirokaster|Gjirokastër, Albania|40.079|20.149|Europe/Tirane|gjirokaster|albania al
Zug|Switzerland|47.179|8.487|Europe/Zurich|zug|switzerland ch
Enterprise|Alabama, United States of America|31.328|-85.844|America/Chicago|enterprise|alabama united states of america us al usa
Nasca|Ica, Peru|-14.83|-74.94|America/Lima|nasca|ica peru pe
Laurel|Mississippi, United States of America|31.697|-89.139|America/Chicago|laurel|mississippi united states of america us ms usa
Ipora|Goiás, Brazil|-16.45|-51.13|America/Sao_Paulo|ipora|goias brazil br
Sena Madureira|Acre, Brazil|-9.07|-68.67|America/Rio_Branco|sena madureira|acre brazil br
Atkarsk|Saratov, Russia|51.876|44.996|Europe/Saratov|atkarsk|saratov russia ru
Timaru|Canterbury, New Zealand|-44.382|171.219|Pacific/Auckland|timaru|canterbury new zealand nz
Rehoboth|Hardap, Namibia|-23.32|17.08|Africa/Windhoek|rehoboth|hardap namibia na
Baglung|Dhawalagiri, Nepal|28.267|83.583|Asia/Kathmandu|baglung|dhawalagiri nepal np
Fray Bentos|Río Negro, Uruguay|-33.139|-58.304|America/Montevideo|fray bentos|rio negro uruguay uy
Whitehorse|Yukon, Canada|60.717|-135.05|America/Whitehorse|whitehorse|yukon canada ca
Dubasari|Transnistria, Moldova|47.263|29.161|Europe/Chisinau|dubasari|transnistria moldova md
Gitega|Muramvya, Burundi|-3.426|29.844|Africa/Bujumbura|gitega|muramvya burundi bi
Kariba|Mashonaland West, Zimbabwe|-16.53|28.8|Africa/Harare|kariba|mashonaland west zimbabwe zw
Chachapoyas|Amazonas, Peru|-6.23|-77.87|America/Lima|chachapoyas|amazonas peru pe
Ayapel|Córdoba, Colombia|8.33|-75.15|America/Bogota|ayapel|cordoba colombia co
Dzaoudzi|Moyotte, France|-12.787|45.275|Indian/Mayotte|dzaoudzi|moyotte france yt
Siwa|Matruh, Egypt|29.2|25.517|Africa/Cairo|siwa|matruh egypt eg
Blenheim|Marlborough, New Zealand|-41.521|173.959|Pacific/Auckland|blenheim|marlborough new zealand nz
Otjiwarongo|Otjozondjupa, Namibia|-20.46|16.64|Africa/Windhoek|otjiwarongo|otjozondjupa namibia na
Lambarene|Moyen-Ogooué, Gabon|-0.7|10.217|Africa/Libreville|lambarene|moyen ogooue gabon ga
Puerto Armuelles|Chiriquí, Panama|8.28|-82.87|America/Panama|puerto armuelles|chiriqui panama pa
Basoko|Orientale, Congo (Kinshasa)|1.24|23.59|Africa/Lubumbashi|basoko|orientale congo kinshasa cd
Majuro|Marshall Islands|7.103|171.38|Pacific/Majuro|majuro|marshall islands mh
Kirovsk|Murmansk, Russia|67.609|33.669|Europe/Moscow|kirovsk|murmansk russia ru
Svetogorsk|Leningrad, Russia|61.101|28.918|Europe/Moscow|svetogorsk|leningrad russia ru
Nueva Gerona|Isla de la Juventud, Cuba|21.884|-82.8|America/Havana|nueva gerona|isla de la juventud cuba cu
Dudinka|Taymyr, Russia|69.418|86.225|Asia/Krasnoyarsk|dudinka|taymyr russia ru
Yako|Passoré, Burkina Faso|12.954|-2.263|Africa/Ouagadougou|yako|passore burkina faso bf
Paragould|Arkansas, United States of America|36.057|-90.503|America/Chicago|paragould|arkansas united states of america us ar usa
Kuta|Bali, Indonesia|-8.715|115.184|Asia/Makassar|kuta|bali indonesia id
Mercedes|Corrientes, Argentina|-29.18|-58.08|America/Argentina/Cordoba|mercedes|corrientes argentina ar
La Union|Los Ríos, Chile|-40.29|-73.09|America/Santiago|la union|los rios chile cl
Tunuyan|Mendoza, Argentina|-33.566|-69.017|America/Argentina/Mendoza|tunuyan|mendoza argentina ar
Madingou|Bouenza, Congo (Brazzaville)|-4.164|13.554|Africa/Brazzaville|madingou|bouenza congo brazzaville cg
Pativilca|Lima, Peru|-10.7|-77.8|America/Lima|pativilca|lima peru pe
Toktogul|Jalal-Abad, Kyrgyzstan|41.883|72.937|Asia/Bishkek|toktogul|jalal abad kyrgyzstan kg
Cameta|Pará, Brazil|-2.24|-49.51|America/Belem|cameta|para brazil br
Pontes e Lacerda|Mato Grosso, Brazil|-15.22|-59.35|America/Cuiaba|pontes e lacerda|mato grosso brazil br
Kasangulu|Bas-Congo, Congo (Kinshasa)|-4.58|15.18|Africa/Kinshasa|kasangulu|bas congo kinshasa cd
Owen Sound|Ontario, Canada|44.567|-80.85|America/Toronto|owen sound|ontario canada ca
Bolobo|Bandundu, Congo (Kinshasa)|-2.16|16.24|Africa/Kinshasa|bolobo|bandundu congo kinshasa cd
Dawmat al Jandal|Al Jawf, Saudi Arabia|29.815|39.866|Asia/Riyadh|dawmat al jandal|jawf saudi arabia sa
Miracema|Rio de Janeiro, Brazil|-21.41|-42.2|America/Sao_Paulo|miracema|rio de janeiro brazil br
Nova Cruz|Rio Grande do Norte, Brazil|-6.47|-35.44|America/Fortaleza|nova cruz|rio grande do norte brazil br
Bogotol|Krasnoyarsk, Russia|56.216|89.518|Asia/Krasnoyarsk|bogotol|krasnoyarsk russia ru
Bocaiuva|Minas Gerais, Brazil|-17.11|-43.81|America/Sao_Paulo|bocaiuva|minas gerais brazil br
Clarksburg|West Virginia, United States of America|39.283|-80.337|America/New_York|clarksburg|west virginia united states of america us wv usa
Aleysk|Altay, Russia|52.492|82.778|Asia/Barnaul|aleysk|altay russia ru
Moyo|Uganda|3.65|31.72|Africa/Kampala|moyo|uganda ug
Kourou|Guinaa, France|5.16|-52.65|America/Cayenne|kourou|guinaa france gf
Gimbi|Addis Ababa, Ethiopia|9.167|35.833|Africa/Addis_Ababa|gimbi|addis ababa ethiopia et
Barra do Bugres|Mato Grosso, Brazil|-15.07|-57.19|America/Cuiaba|barra do bugres|mato grosso brazil br
Frederikshavn|Nordjylland, Denmark|57.434|10.533|Europe/Copenhagen|frederikshavn|nordjylland denmark dk
Tocopilla|Antofagasta, Chile|-22.09|-70.19|America/Santiago|tocopilla|antofagasta chile cl
Curanilahue|Bío-Bío, Chile|-37.48|-73.34|America/Santiago|curanilahue|bio chile cl
Reggane|Adrar, Algeria|26.7|0.167|Africa/Algiers|reggane|adrar algeria dz
Itapecuru Mirim|Maranhão, Brazil|-3.4|-44.36|America/Fortaleza|itapecuru mirim|maranhao brazil br
Pirgos|Dytiki Ellada, Greece|37.684|21.45|Europe/Athens|pirgos|dytiki ellada greece gr
Baraki Barak|Logar, Afghanistan|33.967|68.967|Asia/Kabul|baraki barak|logar afghanistan af
Visby|Gotland, Sweden|57.634|18.3|Europe/Stockholm|visby|gotland sweden se
Djibo|Soum, Burkina Faso|14.099|-1.627|Africa/Ouagadougou|djibo|soum burkina faso bf
Neiba|Bahoruco, Dominican Republic|18.467|-71.417|America/Santo_Domingo|neiba|bahoruco dominican republic do
Tadjoura|Tadjourah, Djibouti|11.783|42.9|Africa/Djibouti|tadjoura|tadjourah djibouti dj
Almenara|Minas Gerais, Brazil|-16.17|-40.7|America/Sao_Paulo|almenara|minas gerais brazil br
Lenger|South Kazakhstan, Kazakhstan|42.19|69.88|Asia/Almaty|lenger|south kazakhstan kz
Tibati|Adamaoua, Cameroon|6.467|12.633|Africa/Douala|tibati|adamaoua cameroon cm
Mocoa|Putumayo, Colombia|1.15|-76.63|America/Bogota|mocoa|putumayo colombia co
Ghat|Libya|24.965|10.173|Africa/Tripoli|ghat|libya ly
Santa Cruz|Rio Grande do Norte, Brazil|-6.22|-36.03|America/Fortaleza|santa cruz|rio grande do norte brazil br
Frauenfeld|Thurgau, Switzerland|47.568|9.108|Europe/Zurich|frauenfeld|thurgau switzerland ch
Kizel|Perm', Russia|59.064|57.634|Asia/Yekaterinburg|kizel|perm russia ru
Heredia|Costa Rica|9.992|-84.12|America/Costa_Rica|heredia|costa rica cr
Beaufort|South Carolina, United States of America|32.432|-80.69|America/New_York|beaufort|south carolina united states of america us sc usa
Tashtagol|Kemerovo, Russia|52.792|87.868|Asia/Novokuznetsk|tashtagol|kemerovo russia ru
Fort McMurray|Alberta, Canada|56.733|-111.383|America/Edmonton|ft mcmurray|alberta canada ca
Kabalo|Katanga, Congo (Kinshasa)|-6.05|26.91|Africa/Lubumbashi|kabalo|katanga congo kinshasa cd
Vannersborg|Västra Götaland, Sweden|58.363|12.33|Europe/Stockholm|vannersborg|vastra gotaland sweden se
Ukiah|California, United States of America|39.154|-123.211|America/Los_Angeles|ukiah|california united states of america us ca usa
Santa Vitoria do Palmar|Rio Grande do Sul, Brazil|-33.52|-53.37|America/Sao_Paulo|santa vitoria do palmar|rio grande sul brazil br
Mount Gambier|South Australia, Australia|-37.831|140.765|Australia/Adelaide|mt gambier|south australia au
Biharamulo|Kagera, Tanzania|-2.63|31.31|Africa/Dar_es_Salaam|biharamulo|kagera tanzania tz
Armidale|New South Wales, Australia|-30.512|151.667|Australia/Sydney|armidale|new south wales australia au
Bologoye|Tver', Russia|57.872|34.052|Europe/Moscow|bologoye|tver russia ru
Nsanje|Malawi|-16.917|35.267|Africa/Blantyre|nsanje|malawi mw
Katima Mulilo|Caprivi, Namibia|-17.5|24.26|Africa/Windhoek|katima mulilo|caprivi namibia na
Colonia del Sacramento|Colonia, Uruguay|-34.48|-57.84|America/Montevideo|colonia del sacramento|uruguay uy
Kayunga|Uganda|0.703|32.889|Africa/Kampala|kayunga|uganda ug
Caacupe|Cordillera, Paraguay|-25.387|-57.14|America/Asuncion|caacupe|cordillera paraguay py
Pires do Rio|Goiás, Brazil|-17.3|-48.28|America/Sao_Paulo|pires do rio|goias brazil br
Wewak|East Sepik, Papua New Guinea|-3.553|143.637|Pacific/Port_Moresby|wewak|east sepik papua new guinea pg
Mendi|Southern Highlands, Papua New Guinea|-6.144|143.645|Pacific/Port_Moresby|mendi|southern highlands papua new guinea pg
Gavarr|Gegharkunik, Armenia|40.359|45.127|Asia/Yerevan|gavarr|gegharkunik armenia am
San Jose del Guaviare|Meta, Colombia|2.57|-72.64|America/Bogota|san jose del guaviare|meta colombia co
Sao Lourenco do Sul|Rio Grande do Sul, Brazil|-31.37|-51.98|America/Sao_Paulo|sao lourenco do sul|rio grande brazil br
Kaedi|Matam, Senegal|16.15|-13.5|Africa/Nouakchott|kaedi|matam senegal sn
Yasothon|Thailand|15.788|104.151|Asia/Bangkok|yasothon|thailand th
Gallup|New Mexico, United States of America|35.524|-108.734|America/Denver|gallup|new mexico united states of america us nm usa
Khromtau|Aqtöbe, Kazakhstan|50.27|58.45|Asia/Aqtobe|khromtau|aqtobe kazakhstan kz
Trat|Thailand|12.237|102.509|Asia/Bangkok|trat|thailand th
Dolores|Ciudad de Buenos Aires, Argentina|-36.33|-57.69|America/Argentina/Buenos_Aires|dolores|ciudad de buenos aires argentina ar
Boaco|Nicaragua|12.47|-85.66|America/Managua|boaco|nicaragua ni
Ngozi|Burundi|-2.912|29.825|Africa/Bujumbura|ngozi|burundi bi
Kilkenny|Ireland|52.655|-7.252|Europe/Dublin|kilkenny|ireland ie
El Dorado|Arkansas, United States of America|33.214|-92.663|America/Chicago|el dorado|arkansas united states of america us ar usa
Aranyaprathet|Sa Kaeo, Thailand|13.682|102.497|Asia/Bangkok|aranyaprathet|sa kaeo thailand th
Socorro|Santander, Colombia|6.46|-73.27|America/Bogota|socorro|santander colombia co
Nakhon Nayok|Thailand|14.2|101.216|Asia/Bangkok|nakhon nayok|thailand th
Itupiranga|Pará, Brazil|-5.12|-49.3|America/Belem|itupiranga|para brazil br
Augusta|Maine, United States of America|44.311|-69.78|America/New_York|augusta|maine united states of america us me usa
El Tur|Janub Sina', Egypt|28.239|33.615|Africa/Cairo|el tur|janub sina egypt eg
Kruje|Durrës, Albania|41.519|19.797|Europe/Tirane|kruje|durres albania al
Jardim|Mato Grosso do Sul, Brazil|-21.48|-56.15|America/Campo_Grande|jardim|mato grosso do sul brazil br
Covilha|Castelo Branco, Portugal|40.283|-7.5|Europe/Lisbon|covilha|castelo branco portugal pt
Brainerd|Minnesota, United States of America|46.358|-94.201|America/Chicago|brainerd|minnesota united states of america us mn usa
Motul|Yucatán, Mexico|21.1|-89.28|America/Merida|motul|yucatan mexico mx
Isikul|Omsk, Russia|54.929|71.268|Asia/Omsk|isikul|omsk russia ru
Alice|Texas, United States of America|27.75|-98.07|America/Chicago|alice|texas united states of america us tx usa
Barstow|California, United States of America|34.899|-117.022|America/Los_Angeles|barstow|california united states of america us ca usa
Whyalla|South Australia, Australia|-33.025|137.561|Australia/Adelaide|whyalla|south australia au
Santa Rita|Trujillo, Venezuela|10.532|-71.504|America/Caracas|santa rita|trujillo venezuela ve
Trinidad|Flores, Uruguay|-33.544|-56.901|America/Montevideo|trinidad|flores uruguay uy
Jauja|Junín, Peru|-11.8|-75.5|America/Lima|jauja|junin peru pe
Chascomus|Ciudad de Buenos Aires, Argentina|-35.566|-58.017|America/Argentina/Buenos_Aires|chascomus|ciudad de buenos aires argentina ar
Sotouboua|Centre, Togo|8.557|0.985|Africa/Lome|sotouboua|centre togo tg
Iturama|Minas Gerais, Brazil|-19.73|-50.2|America/Sao_Paulo|iturama|minas gerais brazil br
Bur Safaga|Al Bahr al Ahmar, Egypt|26.734|33.933|Africa/Cairo|bur safaga|al bahr ahmar egypt eg
Acarau|Ceará, Brazil|-2.89|-40.12|America/Fortaleza|acarau|ceara brazil br
Khorugh|Gorno-Badakhshan, Tajikistan|37.488|71.548|Asia/Dushanbe|khorugh|gorno badakhshan tajikistan tj
Boralday|Almaty, Kazakhstan|43.334|76.829|Asia/Almaty|boralday|almaty kazakhstan kz
Sibiti|Lékoumou, Congo (Brazzaville)|-3.69|13.35|Africa/Brazzaville|sibiti|lekoumou congo brazzaville cg
Sicuani|Cusco, Peru|-14.29|-71.23|America/Lima|sicuani|cusco peru pe
Bukama|Katanga, Congo (Kinshasa)|-9.21|25.84|Africa/Lubumbashi|bukama|katanga congo kinshasa cd
Rutana|Burundi|-3.931|29.993|Africa/Bujumbura|rutana|burundi bi
Gamboma|Plateaux, Congo (Brazzaville)|-1.879|15.85|Africa/Brazzaville|gamboma|plateaux congo brazzaville cg
Impfondo|Likouala, Congo (Brazzaville)|1.64|18.04|Africa/Brazzaville|impfondo|likouala congo brazzaville cg
As Sulayyil|Ar Riyad, Saudi Arabia|20.462|45.572|Asia/Riyadh|as sulayyil|ar riyad saudi arabia sa
Madisonville|Kentucky, United States of America|37.333|-87.502|America/Chicago|madisonville|kentucky united states of america us ky usa
Saint-Laurent-du-Maroni|Guinaa, France|5.498|-54.033|America/Cayenne|st laurent du maroni|guinaa france gf
Maralal|Rift Valley, Kenya|1.11|36.68|Africa/Nairobi|maralal|rift valley kenya ke
Nogales|Arizona, United States of America|31.34|-110.934|America/Phoenix|nogales|arizona united states of america us az usa
Cumberland|Maryland, United States of America|39.653|-78.763|America/New_York|cumberland|maryland united states of america us md usa
Vaduz|Liechtenstein|47.134|9.517|Europe/Vaduz|vaduz|liechtenstein li
Punata|Cochabamba, Bolivia|-17.55|-65.84|America/La_Paz|punata|cochabamba bolivia bo
Coronel Suarez|Ciudad de Buenos Aires, Argentina|-37.467|-61.917|America/Argentina/Buenos_Aires|coronel suarez|ciudad de buenos aires argentina ar
Bondo|Orientale, Congo (Kinshasa)|3.81|23.67|Africa/Lubumbashi|bondo|orientale congo kinshasa cd
Whakatane|Bay of Plenty, New Zealand|-37.983|177|Pacific/Auckland|whakatane|bay of plenty new zealand nz
Macas|Morona Santiago, Ecuador|-2.31|-78.12|America/Guayaquil|macas|morona santiago ecuador ec
Hays|Kansas, United States of America|38.879|-99.322|America/Chicago|hays|kansas united states of america us ks usa
Krasnoarmeysk|Saratov, Russia|51.017|45.697|Europe/Saratov|krasnoarmeysk|saratov russia ru
Val d'Or|Québec, Canada|48.117|-77.767|America/Montreal|val dor|quebec canada ca
Penonome|Coclé, Panama|8.51|-80.36|America/Panama|penonome|cocle panama pa
Tekax|Yucatán, Mexico|20.2|-89.28|America/Merida|tekax|yucatan mexico mx
Krasnouralsk|Sverdlovsk, Russia|58.352|60.052|Asia/Yekaterinburg|krasnouralsk|sverdlovsk russia ru
Artashat|Ararat, Armenia|39.954|44.551|Asia/Yerevan|artashat|ararat armenia am
Moyale|Eastern, Kenya|3.52|39.05|Africa/Nairobi|moyale|eastern kenya ke
Andoany|Antsiranana, Madagascar|-13.4|48.267|Indian/Antananarivo|andoany|antsiranana madagascar mg
Waterville|Maine, United States of America|44.552|-69.646|America/New_York|waterville|maine united states of america us me usa
Kalachinsk|Omsk, Russia|55.049|74.568|Asia/Omsk|kalachinsk|omsk russia ru
Gusinoozyorsk|Buryat, Russia|51.281|106.5|Asia/Irkutsk|gusinoozyorsk|buryat russia ru
Natchez|Mississippi, United States of America|31.555|-91.388|America/Chicago|natchez|mississippi united states of america us ms usa
Onega|Arkhangel'sk, Russia|63.927|38.077|Europe/Moscow|onega|arkhangelsk russia ru
Makinsk|Aqmola, Kazakhstan|52.64|70.41|Asia/Almaty|makinsk|aqmola kazakhstan kz
Uray|Khanty-Mansiy, Russia|60.14|64.755|Asia/Yekaterinburg|uray|khanty mansiy russia ru
Kawambwa|Luapula, Zambia|-9.78|29.08|Africa/Lusaka|kawambwa|luapula zambia zm
Chilecito|La Rioja, Argentina|-29.166|-67.5|America/Argentina/La_Rioja|chilecito|la rioja argentina ar
Katoomba|New South Wales, Australia|-33.707|150.32|Australia/Sydney|katoomba|new south wales australia au
Somoto|Madriz, Nicaragua|13.476|-86.583|America/Managua|somoto|madriz nicaragua ni
Brookings|South Dakota, United States of America|44.307|-96.788|America/Chicago|brookings|south dakota united states of america us sd usa
Viljandi|Estonia|58.364|25.59|Europe/Tallinn|viljandi|estonia ee
Petrovsk Zabaykalskiy|Chita, Russia|51.283|108.833|Asia/Chita|petrovsk zabaykalskiy|chita russia ru
Brownwood|Texas, United States of America|31.708|-98.982|America/Chicago|brownwood|texas united states of america us tx usa
Savonlinna|Southern Savonia, Finland|61.867|28.883|Europe/Helsinki|savonlinna|southern savonia finland fi
San Lorenzo|Esmeraldas, Ecuador|1.27|-78.86|America/Guayaquil|san lorenzo|esmeraldas ecuador ec
Scottsbluff|Nebraska, United States of America|41.868|-103.661|America/Denver|scottsbluff|nebraska united states of america us ne usa
Lake City|Florida, United States of America|30.19|-82.64|America/New_York|lake city|florida united states of america us fl usa
Gjøvik|Oppland, Norway|60.8|10.7|Europe/Oslo|gjovik|oppland norway no
Phayao|Thailand|19.171|99.908|Asia/Bangkok|phayao|thailand th
Toguchin|Novosibirsk, Russia|55.238|84.378|Asia/Novosibirsk|toguchin|novosibirsk russia ru
Bururi|Burundi|-3.951|29.617|Africa/Bujumbura|bururi|burundi bi
Pita|Mamou, Guinea|11.08|-12.401|Africa/Conakry|pita|mamou guinea gn
Esquel|Chubut, Argentina|-42.9|-71.317|America/Argentina/Catamarca|esquel|chubut argentina ar
Sing Buri|Thailand|14.887|100.401|Asia/Bangkok|sing buri|thailand th
Victoria|Entre Ríos, Argentina|-32.61|-60.18|America/Argentina/Cordoba|victoria|entre rios argentina ar
Morondava|Toliary, Madagascar|-20.283|44.283|Indian/Antananarivo|morondava|toliary madagascar mg
Hakha|Chin, Myanmar|22.65|93.617|Asia/Rangoon|hakha|haka chin myanmar mm
Tidjikdja|Tagant, Mauritania|18.55|-11.417|Africa/Nouakchott|tidjikdja|tagant mauritania mr
Kracheh|Krâchéh, Cambodia|12.469|106.024|Asia/Phnom_Penh|kracheh|cambodia kh
Tash Komur|Jalal-Abad, Kyrgyzstan|41.342|72.231|Asia/Bishkek|tash komur|jalal abad kyrgyzstan kg
Madaoua|Tahoua, Niger|14.076|5.959|Africa/Niamey|madaoua|tahoua niger ne
Roseau|Saint George, Dominica|15.301|-61.387|America/Dominica|roseau|st george dominica dm
Kampong Thum|Kâmpóng Thum, Cambodia|12.712|104.889|Asia/Phnom_Penh|kampong thum|cambodia kh
Mangai|Bandundu, Congo (Kinshasa)|-4.04|19.53|Africa/Kinshasa|mangai|bandundu congo kinshasa cd
Lapa|Paraná, Brazil|-25.76|-49.73|America/Sao_Paulo|lapa|parana brazil br
Lincoln|Ciudad de Buenos Aires, Argentina|-34.88|-61.54|America/Argentina/Buenos_Aires|lincoln|ciudad de buenos aires argentina ar
Cyangugu|Western, Rwanda|-2.48|28.9|Africa/Kigali|cyangugu|western rwanda rw
Tshela|Bas-Congo, Congo (Kinshasa)|-4.97|12.93|Africa/Kinshasa|tshela|bas congo kinshasa cd
McAlester|Oklahoma, United States of America|34.933|-95.766|America/Chicago|mcalester|oklahoma united states of america us ok usa
New Glasgow|Nova Scotia, Canada|45.583|-62.633|America/Halifax|new glasgow|nova scotia canada ca
Kebili|Tunisia|33.69|8.971|Africa/Tunis|kebili|tunisia tn
Paracuru|Ceará, Brazil|-3.4|-39.04|America/Fortaleza|paracuru|ceara brazil br
Naryan Mar|Nenets, Russia|67.647|53.057|Europe/Moscow|naryan mar|nenets russia ru
Mananjary|Fianarantsoa, Madagascar|-21.217|48.333|Indian/Antananarivo|mananjary|fianarantsoa madagascar mg
General Guemes|Salta, Argentina|-24.667|-65.05|America/Argentina/Salta|general guemes|salta argentina ar
Ojinaga|Chihuahua, Mexico|29.54|-104.41|America/Ojinaga|ojinaga|chihuahua mexico mx
Atoyac|Guerrero, Mexico|17.2|-100.43|America/Mexico_City|atoyac|guerrero mexico mx
Niquelandia|Goiás, Brazil|-14.47|-48.47|America/Sao_Paulo|niquelandia|goias brazil br
Corner Brook|Newfoundland and Labrador, Canada|48.95|-57.933|America/St_Johns|corner brook|newfoundland and labrador canada ca
Tolu|Sucre, Colombia|9.536|-75.572|America/Bogota|tolu|sucre colombia co
Kampene|Maniema, Congo (Kinshasa)|-3.6|26.67|Africa/Lubumbashi|kampene|maniema congo kinshasa cd
Nzeto|Zaire, Angola|-7.23|12.86|Africa/Luanda|nzeto|zaire angola ao
Babanusa|South Kordofan, Sudan|11.333|27.8|Africa/Khartoum|babanusa|south kordofan sudan sd
Canelones|Uruguay|-34.538|-56.284|America/Montevideo|canelones|uruguay uy
Okahandja|Otjozondjupa, Namibia|-21.98|16.91|Africa/Windhoek|okahandja|otjozondjupa namibia na
Erymentau|Aqmola, Kazakhstan|51.63|73.105|Asia/Almaty|erymentau|aqmola kazakhstan kz
Yitulihe|Nei Mongol, China|50.652|121.517|Asia/Shanghai|yitulihe|nei mongol china cn
Makamba|Burundi|-4.133|29.8|Africa/Bujumbura|makamba|burundi bi
San Borja|El Beni, Bolivia|-14.82|-66.85|America/La_Paz|san borja|el beni bolivia bo
Puerto Varas|Los Lagos, Chile|-41.33|-72.99|America/Santiago|puerto varas|los lagos chile cl
Selma|Alabama, United States of America|32.408|-87.021|America/Chicago|selma|alabama united states of america us al usa
Crestview|Florida, United States of America|30.754|-86.573|America/Chicago|crestview|florida united states of america us fl usa
Camacupa|Bié, Angola|-12.02|17.47|Africa/Luanda|camacupa|bie angola ao
Sin-Ni|P'yongan-namdo, North Korea|39.488|125.464|Asia/Pyongyang|sin ni|pyongan namdo north korea kp
Eirunepe|Amazonas, Brazil|-6.66|-69.874|America/Eirunepe|eirunepe|amazonas brazil br
Zwedru|GrandGedeh, Liberia|6.07|-8.13|Africa/Monrovia|zwedru|grandgedeh liberia lr
Kayanza|Burundi|-2.9|29.567|Africa/Bujumbura|kayanza|burundi bi
Mobaye|Basse-Kotto, Central African Republic|4.32|21.18|Africa/Bangui|mobaye|basse kotto central african republic cf
Pijijiapan|Chiapas, Mexico|15.69|-93.22|America/Mexico_City|pijijiapan|chiapas mexico mx
Lai|Tandjilé, Chad|9.395|16.305|Africa/Ndjamena|lai|tandjile chad td
Tchibanga|Nyanga, Gabon|-2.857|11.027|Africa/Libreville|tchibanga|nyanga gabon ga
Erenhot|Nei Mongol, China|43.662|111.965|Asia/Shanghai|erenhot|nei mongol china cn
Lillehammer|Oppland, Norway|61.133|10.5|Europe/Oslo|lillehammer|oppland norway no
Mzimba|Malawi|-11.9|33.6|Africa/Blantyre|mzimba|malawi mw
Bikin|Khabarovsk, Russia|46.82|134.265|Asia/Vladivostok|bikin|khabarovsk russia ru
Dublin|Georgia, United States of America|32.537|-82.918|America/New_York|dublin|georgia united states of america us ga usa
Kumo|Gombe, Nigeria|10.046|11.213|Africa/Lagos|kumo|gombe nigeria ng
Zemio|Haut-Mbomou, Central African Republic|5.034|25.133|Africa/Bangui|zemio|haut mbomou central african republic cf
Narvik|Nordland, Norway|68.383|17.29|Europe/Oslo|narvik|nordland norway no
Uthai Thani|Thailand|15.382|100.026|Asia/Bangkok|uthai thani|thailand th
Camiri|Santa Cruz, Bolivia|-20.05|-63.52|America/La_Paz|camiri|santa cruz bolivia bo
Lumphat|Rôtânôkiri, Cambodia|13.507|106.981|Asia/Phnom_Penh|lumphat|rotanokiri cambodia kh
Harstad|Troms, Norway|68.788|16.516|Europe/Oslo|harstad|troms norway no
Marinette|Wisconsin, United States of America|45.1|-87.63|America/Chicago|marinette|wisconsin united states of america us wi usa
Zapala|Neuquén, Argentina|-38.9|-70.067|America/Argentina/Salta|zapala|neuquen argentina ar
Grootfontein|Otjozondjupa, Namibia|-19.567|18.117|Africa/Windhoek|grootfontein|otjozondjupa namibia na
Mo i Rana|Nordland, Norway|66.317|14.167|Europe/Oslo|mo i rana|nordland norway no
Durango|Colorado, United States of America|37.276|-107.88|America/Denver|durango|colorado united states of america us co usa
Babati|Arusha, Tanzania|-4.22|35.75|Africa/Dar_es_Salaam|babati|arusha tanzania tz
Ushtobe|Almaty, Kazakhstan|45.265|77.97|Asia/Almaty|ushtobe|almaty kazakhstan kz
Albert Lea|Minnesota, United States of America|43.648|-93.369|America/Chicago|albert lea|minnesota united states of america us mn usa
Son La|Vietnam|21.328|103.91|Asia/Ho_Chi_Minh|son la|vietnam vn
Arcata|California, United States of America|40.885|-124.088|America/Los_Angeles|arcata|california united states of america us ca usa
Zhosaly|Qyzylorda, Kazakhstan|45.488|64.078|Asia/Qyzylorda|zhosaly|qyzylorda kazakhstan kz
Dandeldhura|Mahakali, Nepal|29.3|80.6|Asia/Kathmandu|dandeldhura|mahakali nepal np
Kos|Notio Aigaio, Greece|36.894|27.289|Europe/Athens|kos|notio aigaio greece gr
Balcarce|Ciudad de Buenos Aires, Argentina|-37.833|-58.25|America/Argentina/Buenos_Aires|balcarce|ciudad de buenos aires argentina ar
Kambove|Katanga, Congo (Kinshasa)|-10.87|26.6|Africa/Lubumbashi|kambove|katanga congo kinshasa cd
Maryborough|Queensland, Australia|-25.549|152.721|Australia/Brisbane|maryborough|queensland australia au
Kimbe|West New Britain, Papua New Guinea|-5.55|150.143|Pacific/Port_Moresby|kimbe|west new britain papua guinea pg
Shangdu|Nei Mongol, China|41.549|113.534|Asia/Shanghai|shangdu|nei mongol china cn
Kwinana|Western Australia, Australia|-32.239|115.77|Australia/Perth|kwinana|western australia au
Pochutla|Oaxaca, Mexico|15.73|-96.47|America/Mexico_City|pochutla|oaxaca mexico mx
Ashtarak|Aragatsotn, Armenia|40.302|44.359|Asia/Yerevan|ashtarak|aragatsotn armenia am
Levin|Manawatu-Wanganui, New Zealand|-40.612|175.277|Pacific/Auckland|levin|manawatu wanganui new zealand nz
Villamontes|Tarija, Bolivia|-21.25|-63.5|America/La_Paz|villamontes|tarija bolivia bo
Veinticinco de Mayo|Ciudad de Buenos Aires, Argentina|-35.43|-60.18|America/Argentina/Buenos_Aires|veinticinco de mayo|ciudad buenos aires argentina ar
Kasongo-Lunda|Bandundu, Congo (Kinshasa)|-6.48|16.83|Africa/Kinshasa|kasongo lunda|bandundu congo kinshasa cd
Agordat|Gash Barka, Eritrea|15.549|37.887|Africa/Asmara|agordat|gash barka eritrea er
Gubakha|Perm', Russia|58.869|57.589|Asia/Yekaterinburg|gubakha|perm russia ru
Itaberai|Goiás, Brazil|-16.02|-49.81|America/Sao_Paulo|itaberai|goias brazil br
Lezhe|Lezhë, Albania|41.788|19.654|Europe/Tirane|lezhe|albania al
Camana|Arequipa, Peru|-16.62|-72.72|America/Lima|camana|arequipa peru pe
Basseterre|Saint Kitts and Nevis|17.302|-62.717|America/St_Kitts|basseterre|st kitts and nevis kn
Omagh|United Kingdom|54.6|-7.3|Europe/London|omagh|united kingdom gb uk england scotland wales britain
Sunbury|Victoria, Australia|-37.57|144.71|Australia/Melbourne|sunbury|victoria australia au
Mansa Konko|Lower River, The Gambia|13.377|-15.679|Africa/Banjul|mansa konko|lower river the gambia gm
De Aar|Northern Cape, South Africa|-30.65|24|Africa/Johannesburg|de aar|northern cape south africa za
Ceres|Goiás, Brazil|-15.303|-49.605|America/Sao_Paulo|ceres|goias brazil br
Yellowknife|Northwest Territories, Canada|62.442|-114.397|America/Yellowknife|yellowknife|northwest territories canada ca
Xique-Xique|Bahia, Brazil|-10.82|-42.73|America/Bahia|xique xique|bahia brazil br
Orodara|Kénédougou, Burkina Faso|10.974|-4.908|Africa/Ouagadougou|orodara|kenedougou burkina faso bf
Chancay|Lima, Peru|-11.56|-77.27|America/Lima|chancay|lima peru pe
Hinche|Centre, Haiti|19.143|-72.004|America/Port-au-Prince|hinche|centre haiti ht
Poplar Bluff|Missouri, United States of America|36.76|-90.403|America/Chicago|poplar bluff|missouri united states of america us mo usa
Aldan|Sakha (Yakutia), Russia|58.603|125.389|Asia/Yakutsk|aldan|sakha yakutia russia ru
Kualakapuas|Kalimantan Tengah, Indonesia|-3.1|114.35|Asia/Pontianak|kualakapuas|kalimantan tengah indonesia id
Burnie|Tasmania, Australia|-41.067|145.917|Australia/Hobart|burnie|tasmania australia au
Montrose|Colorado, United States of America|38.477|-107.866|America/Denver|montrose|colorado united states of america us co usa
Quarai|Rio Grande do Sul, Brazil|-30.38|-56.46|America/Sao_Paulo|quarai|rio grande do sul brazil br
Nara|Bamako, Mali|15.18|-7.28|Africa/Bamako|nara|bamako mali ml
Lijiang|Yunnan, China|26.8|100.267|Asia/Shanghai|lijiang|yunnan china cn
Willmar|Minnesota, United States of America|45.122|-95.043|America/Chicago|willmar|minnesota united states of america us mn usa
Mbala|Northern, Zambia|-8.84|31.37|Africa/Lusaka|mbala|northern zambia zm
Nzega|Tabora, Tanzania|-4.21|33.18|Africa/Dar_es_Salaam|nzega|tabora tanzania tz
Banamba|Bamako, Mali|13.55|-7.45|Africa/Bamako|banamba|bamako mali ml
Mchinji|Malawi|-13.8|32.9|Africa/Blantyre|mchinji|malawi mw
Charata|Chaco, Argentina|-27.216|-61.2|America/Argentina/Cordoba|charata|chaco argentina ar
Lobos|Ciudad de Buenos Aires, Argentina|-35.185|-59.095|America/Argentina/Buenos_Aires|lobos|ciudad de buenos aires argentina ar
Tindouf|Algeria|27.674|-8.148|Africa/Algiers|tindouf|algeria dz
Allende|Coahuila, Mexico|28.33|-100.85|America/Monterrey|allende|coahuila mexico mx
Polyarnyy|Murmansk, Russia|69.205|33.45|Europe/Moscow|polyarnyy|murmansk russia ru
Maracaju|Mato Grosso do Sul, Brazil|-21.61|-55.18|America/Campo_Grande|maracaju|mato grosso do sul brazil br
Penzance|Cornwall, United Kingdom|50.134|-5.55|Europe/London|penzance|cornwall united kingdom gb uk england scotland wales britain
Diego de Almagro|Atacama, Chile|-26.37|-70.05|America/Santiago|diego de almagro|atacama chile cl
Hassi Messaoud|Ouargla, Algeria|31.702|6.054|Africa/Algiers|hassi messaoud|ouargla algeria dz
Fort St. John|British Columbia, Canada|56.25|-120.833|America/Dawson_Creek|ft st john|british columbia canada ca
Kirksville|Missouri, United States of America|40.194|-92.583|America/Chicago|kirksville|missouri united states of america us mo usa
Kedougou|Tambacounda, Senegal|12.56|-12.18|Africa/Dakar|kedougou|tambacounda senegal sn
San Felipe|Baja California, Mexico|31.024|-114.85|America/Tijuana|san felipe|baja california mexico mx
Orange Walk|Belize|18.09|-88.56|America/Belize|orange walk|belize bz
Tsetserleg|Arhangay, Mongolia|47.477|101.45|Asia/Ulaanbaatar|tsetserleg|arhangay mongolia mn
Muramvya|Burundi|-3.261|29.612|Africa/Bujumbura|muramvya|burundi bi
Yangambi|Orientale, Congo (Kinshasa)|0.77|24.43|Africa/Lubumbashi|yangambi|orientale congo kinshasa cd
Sonson|Antioquia, Colombia|5.717|-75.317|America/Bogota|sonson|antioquia colombia co
Tlaxiaco|Oaxaca, Mexico|17.27|-97.68|America/Mexico_City|tlaxiaco|oaxaca mexico mx
Cranbrook|British Columbia, Canada|49.517|-115.767|America/Edmonton|cranbrook|british columbia canada ca
Victoria|La Araucanía, Chile|-38.24|-72.34|America/Santiago|victoria|la araucania chile cl
Qarazhal|Qaraghandy, Kazakhstan|48.025|70.8|Asia/Almaty|qarazhal|qaraghandy kazakhstan kz
Bella Union|Artigas, Uruguay|-30.26|-57.6|America/Montevideo|bella union|artigas uruguay uy
Devonport|Tasmania, Australia|-41.193|146.331|Australia/Hobart|devonport|tasmania australia au
Po|Nahouri, Burkina Faso|11.169|-1.135|Africa/Ouagadougou|po|nahouri burkina faso bf
Edmundston|New Brunswick, Canada|47.379|-68.333|America/Moncton|edmundston|new brunswick canada ca
Anxi|Gansu, China|40.5|95.8|Asia/Shanghai|anxi|gansu china cn
Pala|Mayo-Kebbi Est, Chad|9.35|14.967|Africa/Ndjamena|pala|mayo kebbi est chad td
Kukes|Kukës, Albania|42.083|20.434|Europe/Tirane|kukes|albania al
Chiredzi|Masvingo, Zimbabwe|-21.05|31.66|Africa/Harare|chiredzi|masvingo zimbabwe zw
Manicore|Amazonas, Brazil|-5.812|-61.297|America/Manaus|manicore|amazonas brazil br
Kavalerovo|Primor'ye, Russia|44.27|135.05|Asia/Vladivostok|kavalerovo|primorye russia ru
Baturite|Ceará, Brazil|-4.33|-38.88|America/Fortaleza|baturite|ceara brazil br
Rumbek|Lakes, South Sudan|6.8|29.683|Africa/Juba|rumbek|lakes south sudan ss
Dzuunmod|Töv, Mongolia|47.711|106.947|Asia/Ulaanbaatar|dzuunmod|tov mongolia mn
Watsa|Orientale, Congo (Kinshasa)|3.04|29.53|Africa/Lubumbashi|watsa|orientale congo kinshasa cd
Sale|Victoria, Australia|-38.11|147.06|Australia/Melbourne|sale|victoria australia au
Luebo|Kasaï-Occidental, Congo (Kinshasa)|-5.35|21.41|Africa/Lubumbashi|luebo|kasai occidental congo kinshasa cd
Zongo|Équateur, Congo (Kinshasa)|4.33|18.615|Africa/Kinshasa|zongo|equateur congo kinshasa cd
Dong Ha|Quảng Trị, Vietnam|16.85|107.133|Asia/Ho_Chi_Minh|dong ha|quang tri vietnam vn
Abaza|Khakass, Russia|52.669|90.095|Asia/Krasnoyarsk|abaza|khakass russia ru
Tougan|Sourou, Burkina Faso|13.069|-3.07|Africa/Ouagadougou|tougan|sourou burkina faso bf
Acatlan|Puebla, Mexico|18.2|-98.05|America/Mexico_City|acatlan|puebla mexico mx
La Paz|Honduras|14.32|-87.684|America/Tegucigalpa|la paz|honduras hn
Bua Yai|Nakhon Ratchasima, Thailand|15.584|102.419|Asia/Bangkok|bua yai|nakhon ratchasima thailand th
Pakwach|Nebbi, Uganda|2.47|31.48|Africa/Kampala|pakwach|nebbi uganda ug
Elko|Nevada, United States of America|40.833|-115.762|America/Los_Angeles|elko|nevada united states of america us nv usa
Ilam|Mechi, Nepal|26.908|87.926|Asia/Kathmandu|ilam|mechi nepal np
Boulsa|Namentenga, Burkina Faso|12.657|-0.569|Africa/Ouagadougou|boulsa|namentenga burkina faso bf
Bay City|Texas, United States of America|28.981|-95.964|America/Chicago|bay city|texas united states of america us tx usa
Taupo|Auckland, New Zealand|-38.693|176.077|Pacific/Auckland|taupo|auckland new zealand nz
Bugt|Nei Mongol, China|48.784|121.933|Asia/Shanghai|bugt|nei mongol china cn
Waycross|Georgia, United States of America|31.214|-82.355|America/New_York|waycross|georgia united states of america us ga usa
Lamu|Coast, Kenya|-2.262|40.92|Africa/Nairobi|lamu|coast kenya ke
25 de Mayo|Río Negro, Argentina|-37.8|-67.683|America/Argentina/Salta|25 de mayo|rio negro argentina ar
Uzhur|Krasnoyarsk, Russia|55.329|89.821|Asia/Krasnoyarsk|uzhur|krasnoyarsk russia ru
Haiya|Red Sea, Sudan|18.336|36.384|Africa/Khartoum|haiya|red sea sudan sd
Libenge|Équateur, Congo (Kinshasa)|3.66|18.62|Africa/Kinshasa|libenge|equateur congo kinshasa cd
Eldorado|Misiones, Argentina|-26.2|-54.6|America/Argentina/Cordoba|eldorado|misiones argentina ar
Hun|Al Jufrah, Libya|29.117|15.933|Africa/Tripoli|hun|al jufrah libya ly
Bulgan|Mongolia|48.811|103.532|Asia/Ulaanbaatar|bulgan|mongolia mn
Mehtar Lam|Laghman, Afghanistan|34.65|70.167|Asia/Kabul|mehtar lam|laghman afghanistan af
Muglad|South Kordofan, Sudan|11.034|27.733|Africa/Khartoum|muglad|south kordofan sudan sd
Ongwediva|Oshana, Namibia|-17.78|15.77|Africa/Windhoek|ongwediva|oshana namibia na
Loikaw|Kayah, Myanmar|19.665|97.206|Asia/Rangoon|loikaw|kayah myanmar mm
Luena|Moxico, Angola|-11.79|19.9|Africa/Luanda|luena|moxico angola ao
Puerto Suarez|Santa Cruz, Bolivia|-18.95|-57.85|America/La_Paz|puerto suarez|santa cruz bolivia bo
Mpika|Northern, Zambia|-11.83|31.46|Africa/Lusaka|mpika|northern zambia zm
Granja|Ceará, Brazil|-3.12|-40.84|America/Fortaleza|granja|ceara brazil br
Broken Hill|New South Wales, Australia|-31.95|141.433|Australia/Broken_Hill|broken hill|new south wales australia au
Kangaba|Bamako, Mali|11.94|-8.44|Africa/Bamako|kangaba|bamako mali ml
Sligo|Ireland|54.267|-8.483|Europe/Dublin|sligo|ireland ie
Ar Rutbah|Al-Anbar, Iraq|33.038|40.284|Asia/Baghdad|ar rutbah|al anbar iraq iq
Dutse|Jigawa, Nigeria|11.799|9.35|Africa/Lagos|dutse|jigawa nigeria ng
Wadi Halfa|Northern, Sudan|21.8|31.35|Africa/Khartoum|wadi halfa|northern sudan sd
Kavieng|New Ireland, Papua New Guinea|-2.581|150.813|Pacific/Port_Moresby|kavieng|new ireland papua guinea pg
Requena|Loreto, Peru|-5.07|-73.91|America/Lima|requena|loreto peru pe
Lodwar|Rift Valley, Kenya|3.13|35.57|Africa/Nairobi|lodwar|rift valley kenya ke
Santiago Ixcuintla|Nayarit, Mexico|21.82|-105.22|America/Mazatlan|santiago ixcuintla|nayarit mexico mx
Kemi|Lapland, Finland|65.733|24.582|Europe/Helsinki|kemi|lapland finland fi
Campoalegre|Huila, Colombia|2.69|-75.33|America/Bogota|campoalegre|huila colombia co
Harnosand|Västernorrland, Sweden|62.634|17.934|Europe/Stockholm|harnosand|vasternorrland sweden se
Demba|Kasaï-Occidental, Congo (Kinshasa)|-5.51|22.26|Africa/Lubumbashi|demba|kasai occidental congo kinshasa cd
Vila Real|Portugal|41.294|-7.737|Europe/Lisbon|vila real|portugal pt
Kirsanov|Tambov, Russia|52.657|42.717|Europe/Moscow|kirsanov|tambov russia ru
Ambriz|Bengo, Angola|-7.855|13.125|Africa/Luanda|ambriz|bengo angola ao
Centralia|Washington, United States of America|46.716|-122.953|America/Los_Angeles|centralia|washington united states of america us wa usa
Traralgon|Victoria, Australia|-38.2|146.53|Australia/Melbourne|traralgon|victoria australia au
Pinas|El Oro, Ecuador|-3.67|-79.65|America/Guayaquil|pinas|el oro ecuador ec
Nkhata Bay|Malawi|-11.6|34.3|Africa/Blantyre|nkhata bay|malawi mw
Zaghouan|Tunisia|36.4|10.147|Africa/Tunis|zaghouan|tunisia tn
Monte Cristi|Dominican Republic|19.867|-71.65|America/Santo_Domingo|monte cristi|dominican republic do
Lebowakgomo|Limpopo, South Africa|-24.2|29.5|Africa/Johannesburg|lebowakgomo|limpopo south africa za
Keetmanshoop|Karas, Namibia|-26.574|18.13|Africa/Windhoek|keetmanshoop|karas namibia na
Villarica|La Araucanía, Chile|-39.28|-72.23|America/Santiago|villarica|la araucania chile cl
Tolanaro|Toliary, Madagascar|-25.027|46.99|Indian/Antananarivo|tolanaro|toliary madagascar mg
Marib|Ma'rib, Yemen|15.421|45.334|Asia/Aden|marib|yemen ye
Guanhaes|Minas Gerais, Brazil|-18.78|-42.95|America/Sao_Paulo|guanhaes|minas gerais brazil br
Nevelsk|Sakhalin, Russia|46.68|141.87|Asia/Sakhalin|nevelsk|sakhalin russia ru
Mossel Bay|Western Cape, South Africa|-34.17|22.13|Africa/Johannesburg|mossel bay|western cape south africa za
Salamanca|Coquimbo, Chile|-31.78|-70.98|America/Santiago|salamanca|coquimbo chile cl
Morombe|Toliary, Madagascar|-21.739|43.366|Indian/Antananarivo|morombe|toliary madagascar mg
Masterton|Manawatu-Wanganui, New Zealand|-40.944|175.646|Pacific/Auckland|masterton|manawatu wanganui new zealand nz
Pendleton|Oregon, United States of America|45.673|-118.787|America/Los_Angeles|pendleton|oregon united states of america us or usa
Miahuatlan|Oaxaca, Mexico|16.33|-96.6|America/Mexico_City|miahuatlan|oaxaca mexico mx
Karratha|Western Australia, Australia|-20.73|116.87|Australia/Perth|karratha|western australia au
Lebu|Bío-Bío, Chile|-37.61|-73.65|America/Santiago|lebu|bio chile cl
Ben Gardane|Médenine, Tunisia|33.14|11.22|Africa/Tunis|ben gardane|medenine tunisia tn
Shimanovsk|Amur, Russia|52.002|127.697|Asia/Yakutsk|shimanovsk|amur russia ru
Bellinzona|Ticino, Switzerland|46.197|9.02|Europe/Zurich|bellinzona|ticino switzerland ch
Kamenka|Penza, Russia|53.195|44.044|Europe/Moscow|kamenka|penza russia ru
Marovoay|Mahajanga, Madagascar|-16.1|46.633|Indian/Antananarivo|marovoay|mahajanga madagascar mg
Jyekundo|Gansu, China|33.017|96.733|Asia/Shanghai|jyekundo|gansu china cn
Cuilapa|Santa Rosa, Guatemala|14.279|-90.298|America/Guatemala|cuilapa|santa rosa guatemala gt
Mulanje|Malawi|-16.033|35.5|Africa/Blantyre|mulanje|malawi mw
Goulburn|New South Wales, Australia|-34.75|149.71|Australia/Sydney|goulburn|new south wales australia au
Mandali|Diyala, Iraq|33.744|45.546|Asia/Baghdad|mandali|diyala iraq iq
Riviere-du-Loup|Québec, Canada|47.833|-69.533|America/Montreal|riviere du loup|quebec canada ca
Contamana|Loreto, Peru|-7.34|-75.02|America/Lima|contamana|loreto peru pe
Atasu|Qaraghandy, Kazakhstan|48.69|71.65|Asia/Almaty|atasu|qaraghandy kazakhstan kz
Ntungamo|Uganda|-0.879|30.264|Africa/Kampala|ntungamo|uganda ug
Dajabon|Dajabón, Dominican Republic|19.548|-71.705|America/Santo_Domingo|dajabon|dominican republic do
Sabaneta|Santiago Rodríguez, Dominican Republic|19.505|-71.345|America/Santo_Domingo|sabaneta|santiago rodriguez dominican republic do
Mizdah|Libya|31.434|12.983|Africa/Tripoli|mizdah|libya ly
Butha-Buthe|Leribe, Lesotho|-28.75|28.25|Africa/Maseru|butha buthe|leribe lesotho ls
Gobabis|Omaheke, Namibia|-22.455|18.963|Africa/Windhoek|gobabis|omaheke namibia na
Kakonko|Kigoma, Tanzania|-3.28|30.96|Africa/Dar_es_Salaam|kakonko|kigoma tanzania tz
Hermanus|Western Cape, South Africa|-34.41|19.23|Africa/Johannesburg|hermanus|western cape south africa za
Oytal|Zhambyl, Kazakhstan|42.915|73.255|Asia/Almaty|oytal|zhambyl kazakhstan kz
Xaignabouri|Laos|19.25|101.75|Asia/Vientiane|xaignabouri|laos la
Tucano|Bahia, Brazil|-10.97|-38.79|America/Bahia|tucano|bahia brazil br
Molde|Møre og Romsdal, Norway|62.748|7.183|Europe/Oslo|molde|more og romsdal norway no
San Francisco Gotera|Morazán, El Salvador|13.7|-88.1|America/El_Salvador|san francisco gotera|morazan el salvador sv
Dispur|Assam, India|26.144|91.767|Asia/Kolkata|dispur|assam india in
Palatka|Florida, United States of America|29.648|-81.651|America/New_York|palatka|florida united states of america us fl usa
Lgov|Kursk, Russia|51.695|35.274|Europe/Moscow|lgov|kursk russia ru
Nyahanga|Mwanza, Tanzania|-2.383|33.55|Africa/Dar_es_Salaam|nyahanga|mwanza tanzania tz
Dzuunharaa|Selenge, Mongolia|48.867|106.467|Asia/Ulaanbaatar|dzuunharaa|selenge mongolia mn
Ilave|Callao, Peru|-16.08|-69.67|America/Lima|ilave|callao peru pe
Dickinson|North Dakota, United States of America|46.884|-102.789|America/Denver|dickinson|north dakota united states of america us nd usa
Vanino|Khabarovsk, Russia|49.087|140.242|Asia/Vladivostok|vanino|khabarovsk russia ru
Bodaybo|Irkutsk, Russia|57.965|114.329|Asia/Irkutsk|bodaybo|irkutsk russia ru
Marsabit|Eastern, Kenya|2.33|37.98|Africa/Nairobi|marsabit|eastern kenya ke
Nchelenge|Luapula, Zambia|-9.35|28.73|Africa/Lusaka|nchelenge|luapula zambia zm
Sparti|Peloponnisos, Greece|37.074|22.43|Europe/Athens|sparti|peloponnisos greece gr
Tocache|San Martín, Peru|-8.18|-76.52|America/Lima|tocache|san martin peru pe
Ico|Ceará, Brazil|-6.4|-38.85|America/Fortaleza|ico|ceara brazil br
Sechura|Piura, Peru|-5.56|-80.82|America/Lima|sechura|piura peru pe
Viana|Maranhão, Brazil|-3.21|-45|America/Fortaleza|viana|maranhao brazil br
Baruun Urt|Sühbaatar, Mongolia|46.7|113.283|Asia/Choibalsan|baruun urt|suhbaatar mongolia mn
Yoro|Honduras|15.06|-87.29|America/Tegucigalpa|yoro|honduras hn
Eldorado|Sinaloa, Mexico|24.33|-107.37|America/Mazatlan|eldorado|sinaloa mexico mx
Camrose|Alberta, Canada|53.017|-112.817|America/Edmonton|camrose|alberta canada ca
Nikel|Murmansk, Russia|69.413|30.219|Europe/Moscow|nikel|murmansk russia ru
North Battleford|Saskatchewan, Canada|52.767|-108.283|America/Regina|north battleford|saskatchewan canada ca
Kodinskiy|Krasnoyarsk, Russia|58.698|99.178|Asia/Krasnoyarsk|kodinskiy|krasnoyarsk russia ru
Caxito|Bengo, Angola|-8.58|13.66|Africa/Luanda|caxito|bengo angola ao
Villa Hayes|Presidente Hayes, Paraguay|-25.09|-57.53|America/Asuncion|villa hayes|presidente paraguay py
Dedza|Malawi|-14.367|34.333|Africa/Blantyre|dedza|malawi mw
San Gabriel|Carchi, Ecuador|0.61|-77.84|America/Guayaquil|san gabriel|carchi ecuador ec
Portalegre|Portugal|39.29|-7.423|Europe/Lisbon|portalegre|portugal pt
Viana Do Castelo|Viana do Castelo, Portugal|41.696|-8.844|Europe/Lisbon|viana do castelo|portugal pt
Poronaysk|Sakhalin, Russia|49.242|143.085|Asia/Sakhalin|poronaysk|sakhalin russia ru
Kibiti|Pwani, Tanzania|-7.73|38.95|Africa/Dar_es_Salaam|kibiti|pwani tanzania tz
Pembroke|Québec, Canada|45.85|-77.117|America/Montreal|pembroke|quebec canada ca
Gawler|South Australia, Australia|-34.607|138.726|Australia/Adelaide|gawler|south australia au
Huanta|Ayacucho, Peru|-12.95|-74.25|America/Lima|huanta|ayacucho peru pe
Monte Plata|Dominican Republic|18.807|-69.784|America/Santo_Domingo|monte plata|dominican republic do
Satipo|Junín, Peru|-11.26|-74.69|America/Lima|satipo|junin peru pe
Deming|New Mexico, United States of America|32.261|-107.756|America/Denver|deming|new mexico united states of america us nm usa
Las Vegas|New Mexico, United States of America|35.597|-105.223|America/Denver|las vegas|new mexico united states of america us nm usa
Aarau|Aargau, Switzerland|47.39|8.034|Europe/Zurich|aarau|aargau switzerland ch
Plast|Chelyabinsk, Russia|54.369|60.809|Asia/Yekaterinburg|plast|chelyabinsk russia ru
Chainat|Chai Nat, Thailand|15.179|100.126|Asia/Bangkok|chainat|chai nat thailand th
Itambe|Bahia, Brazil|-15.24|-40.63|America/Bahia|itambe|bahia brazil br
Kuala Lipis|Pahang, Malaysia|4.184|102.042|Asia/Kuala_Lumpur|kuala lipis|pahang malaysia my
Herisau|Appenzell Ausserrhoden, Switzerland|47.383|9.283|Europe/Zurich|herisau|appenzell ausserrhoden switzerland ch
At Bashy|Naryn, Kyrgyzstan|41.172|75.797|Asia/Bishkek|at bashy|naryn kyrgyzstan kg
Yeniseysk|Krasnoyarsk, Russia|58.452|92.157|Asia/Krasnoyarsk|yeniseysk|krasnoyarsk russia ru
Burrel|Dibër, Albania|41.626|20.016|Europe/Tirane|burrel|diber albania al
Puerto Escondido|Oaxaca, Mexico|15.859|-97.066|America/Mexico_City|puerto escondido|oaxaca mexico mx
Scottsdale|Arizona, United States of America|33.692|-111.868|America/Phoenix|scottsdale|arizona united states of america us az usa
Nyunzu|Katanga, Congo (Kinshasa)|-5.95|28.017|Africa/Lubumbashi|nyunzu|katanga congo kinshasa cd
Canas|Guanacaste, Costa Rica|10.43|-85.1|America/Costa_Rica|canas|guanacaste costa rica cr
Cardenas|San Luis Potosí, Mexico|22|-99.67|America/Mexico_City|cardenas|san luis potosi mexico mx
Makokou|Ogooué-Ivindo, Gabon|0.567|12.867|Africa/Libreville|makokou|ogooue ivindo gabon ga
Nguigmi|Diffa, Niger|14.253|13.111|Africa/Niamey|nguigmi|diffa niger ne
Aracuai|Minas Gerais, Brazil|-16.86|-42.07|America/Sao_Paulo|aracuai|minas gerais brazil br
Udachnyy|Sakha (Yakutia), Russia|66.423|112.397|Asia/Yakutsk|udachnyy|sakha yakutia russia ru
Santa Lucia|Canelones, Uruguay|-34.47|-56.4|America/Montevideo|santa lucia|canelones uruguay uy
Takeo|Takêv, Cambodia|10.984|104.783|Asia/Phnom_Penh|takeo|takev cambodia kh
Antsohihy|Mahajanga, Madagascar|-14.866|47.983|Indian/Antananarivo|antsohihy|mahajanga madagascar mg
Sao Cabriel da Cachoeira|Amazonas, Brazil|-0.133|-67.083|America/Manaus|sao cabriel da cachoeira|amazonas brazil br
Daru|Papua New Guinea|-9.109|143.234|Pacific/Port_Moresby|daru|papua new guinea pg
Compostela|Nayarit, Mexico|21.23|-104.9|America/Mazatlan|compostela|nayarit mexico mx
Manga|Zoundwéogo, Burkina Faso|11.662|-1.065|Africa/Ouagadougou|manga|zoundweogo burkina faso bf
Sarande|Vlorë, Albania|39.877|20|Europe/Tirane|sarande|vlore albania al
Santa Barbara|Santa Bárbara, Honduras|14.919|-88.236|America/Tegucigalpa|santa barbara|honduras hn
Carmelo|Colonia, Uruguay|-33.99|-58.3|America/Montevideo|carmelo|colonia uruguay uy
Cherepanovo|Novosibirsk, Russia|54.234|83.369|Asia/Novosibirsk|cherepanovo|novosibirsk russia ru
Boulder City|Nevada, United States of America|35.979|-114.832|America/Los_Angeles|boulder city|nevada united states of america us nv usa
Eldama Ravine|Rift Valley, Kenya|0.05|35.72|Africa/Nairobi|eldama ravine|rift valley kenya ke
Mao|Kanem, Chad|14.119|15.313|Africa/Ndjamena|mao|kanem chad td
Hereford|Texas, United States of America|34.822|-102.399|America/Chicago|hereford|texas united states of america us tx usa
Frontera|Tabasco, Mexico|18.58|-92.65|America/Mexico_City|frontera|tabasco mexico mx
Chaghcharan|Ghor, Afghanistan|34.517|65.25|Asia/Kabul|chaghcharan|ghor afghanistan af
Paro|Thimphu, Bhutan|27.383|89.517|Asia/Thimphu|paro|thimphu bhutan bt
Salyan|Rapti, Nepal|28.35|82.183|Asia/Kathmandu|salyan|sallyan rapti nepal np
Ramechhap|Janakpur, Nepal|27.326|86.087|Asia/Kathmandu|ramechhap|janakpur nepal np
Bhimphedi|Narayani, Nepal|27.551|85.13|Asia/Kathmandu|bhimphedi|narayani nepal np
Gikongoro|Southern, Rwanda|-2.483|29.567|Africa/Kigali|gikongoro|southern rwanda rw
Farafangana|Fianarantsoa, Madagascar|-22.817|47.833|Indian/Antananarivo|farafangana|fianarantsoa madagascar mg
Mitchell|South Dakota, United States of America|43.714|-98.026|America/Chicago|mitchell|south dakota united states of america us sd usa
Escanaba|Michigan, United States of America|45.746|-87.064|America/Detroit|escanaba|michigan united states of america us mi usa
Jamestown|North Dakota, United States of America|46.906|-98.703|America/Chicago|jamestown|north dakota united states of america us nd usa
Slyudyanka|Irkutsk, Russia|51.654|103.699|Asia/Irkutsk|slyudyanka|irkutsk russia ru
Mariestad|Västra Götaland, Sweden|58.705|13.828|Europe/Stockholm|mariestad|vastra gotaland sweden se
Solothurn|Switzerland|47.212|7.537|Europe/Zurich|solothurn|switzerland ch
Derzhavinsk|Aqmola, Kazakhstan|51.102|66.307|Asia/Almaty|derzhavinsk|aqmola kazakhstan kz
Peshkopi|Dibër, Albania|41.683|20.433|Europe/Tirane|peshkopi|diber albania al
Swift Current|Saskatchewan, Canada|50.284|-107.767|America/Regina|swift current|saskatchewan canada ca
Nuuk|Kommuneqarfik Sermersooq, Greenland|64.198|-51.733|America/Godthab|nuuk|kommuneqarfik sermersooq greenland gl
Terrace|British Columbia, Canada|54.5|-128.583|America/Vancouver|terrace|british columbia canada ca
Akureyi|Akureyri, Iceland|65.667|-18.1|Atlantic/Reykjavik|akureyi|akureyri iceland is
Ijevan|Tavush, Armenia|40.876|45.149|Asia/Yerevan|ijevan|tavush armenia am
Prince Rupert|British Columbia, Canada|54.317|-130.33|America/Vancouver|prince rupert|british columbia canada ca
Tecpan|Guerrero, Mexico|17.25|-100.68|America/Mexico_City|tecpan|guerrero mexico mx
Izamal|Yucatán, Mexico|20.93|-89.02|America/Merida|izamal|yucatan mexico mx
Nieuw Nickerie|Nickerie, Suriname|5.95|-56.99|America/Paramaribo|nieuw nickerie|suriname sr
Villa Union|Sinaloa, Mexico|23.2|-106.23|America/Mazatlan|villa union|sinaloa mexico mx
Sikonge|Tabora, Tanzania|-5.63|32.77|Africa/Dar_es_Salaam|sikonge|tabora tanzania tz
Ust' Ordynskiy|Ust-Orda Buryat, Russia|52.833|104.7|Asia/Irkutsk|ust ordynskiy|orda buryat russia ru
Alpena|Michigan, United States of America|45.062|-83.433|America/Detroit|alpena|michigan united states of america us mi usa
Kok Yangak|Jalal-Abad, Kyrgyzstan|41.031|73.206|Asia/Bishkek|kok yangak|jalal abad kyrgyzstan kg
Kiboga|Uganda|0.916|31.774|Africa/Kampala|kiboga|uganda ug
Karema|Rukwa, Tanzania|-6.816|30.433|Africa/Dar_es_Salaam|karema|rukwa tanzania tz
Yankton|South Dakota, United States of America|42.882|-97.392|America/Chicago|yankton|south dakota united states of america us sd usa
Paraguari|Paraguarí, Paraguay|-25.62|-57.16|America/Asuncion|paraguari|paraguay py
Ipu|Ceará, Brazil|-4.32|-40.72|America/Fortaleza|ipu|ceara brazil br
Gabu|Gabú, Guinea Bissau|12.28|-14.234|Africa/Bissau|gabu|guinea bissau gw
Pimentel|Lambayeque, Peru|-6.83|-79.93|America/Lima|pimentel|lambayeque peru pe
Nioro du Sahel|Kayes, Mali|15.23|-9.59|Africa/Bamako|nioro du sahel|kayes mali ml
Faranah|Guinea|10.04|-10.75|Africa/Conakry|faranah|guinea gn
Mumbwa|Central, Zambia|-14.98|27.07|Africa/Lusaka|mumbwa|central zambia zm
Port Antonio|Portland, Jamaica|18.159|-76.38|America/Jamaica|port antonio|portland jamaica jm
Tórshavn|Eysturoyar, Faroe Islands|62.03|-6.82|Atlantic/Faroe|torshavn|eysturoyar faroe islands fo
Karokh|Hirat, Afghanistan|34.487|62.592|Asia/Kabul|karokh|hirat afghanistan af
Basse Santa Su|Upper River, The Gambia|13.31|-14.223|Africa/Banjul|basse santa su|upper river the gambia gm
Yorkton|Saskatchewan, Canada|51.217|-102.467|America/Regina|yorkton|saskatchewan canada ca
Abadla|Béchar, Algeria|31.017|-2.733|Africa/Algiers|abadla|bechar algeria dz
Koulamoutou|Ogooué-Lolo, Gabon|-1.133|12.483|Africa/Libreville|koulamoutou|ogooue lolo gabon ga
Belmopan|Cayo, Belize|17.252|-88.767|America/Belize|belmopan|cayo belize bz
Coronel Bogado|Itapúa, Paraguay|-27.17|-56.25|America/Asuncion|coronel bogado|itapua paraguay py
Alausi|Chimborazo, Ecuador|-2.19|-78.85|America/Guayaquil|alausi|chimborazo ecuador ec
San Jose|Escuintla, Guatemala|13.94|-90.82|America/Guatemala|san jose|escuintla guatemala gt
Kouroussa|Kankan, Guinea|10.653|-9.892|Africa/Conakry|kouroussa|kankan guinea gn
Lüderitz|Karas, Namibia|-26.648|15.159|Africa/Windhoek|luderitz|karas namibia na
El Daba|Matruh, Egypt|31.034|28.433|Africa/Cairo|el daba|matruh egypt eg
Zaysan|East Kazakhstan, Kazakhstan|47.475|84.86|Asia/Almaty|zaysan|east kazakhstan kz
Vyazemskiy|Khabarovsk, Russia|47.533|134.747|Asia/Vladivostok|vyazemskiy|khabarovsk russia ru
Murray Bridge|South Australia, Australia|-35.13|139.26|Australia/Adelaide|murray bridge|south australia au
Schwyz|Switzerland|47.02|8.648|Europe/Zurich|schwyz|switzerland ch
Paraiso|Tabasco, Mexico|18.4|-93.23|America/Mexico_City|paraiso|tabasco mexico mx
Boutilimit|Trarza, Mauritania|17.55|-14.7|Africa/Nouakchott|boutilimit|trarza mauritania mr
Anatuya|Santiago del Estero, Argentina|-28.466|-62.833|America/Argentina/Cordoba|anatuya|santiago del estero argentina ar
Eseka|Centre, Cameroon|3.65|10.767|Africa/Douala|eseka|centre cameroon cm
Sironko|Budadiri, Uganda|1.25|34.3|Africa/Kampala|sironko|budadiri uganda ug
Cholpon Ata|Ysyk-Köl, Kyrgyzstan|42.651|77.081|Asia/Bishkek|cholpon ata|ysyk kol kyrgyzstan kg
Bemidji|Minnesota, United States of America|47.474|-94.88|America/Chicago|bemidji|minnesota united states of america us mn usa
Corovode|Berat, Albania|40.517|20.233|Europe/Tirane|corovode|berat albania al
Lamphun|Thailand|18.503|99.074|Asia/Bangkok|lamphun|thailand th
Ayorou|Niamey, Niger|14.732|0.919|Africa/Niamey|ayorou|niamey niger ne
Ballina|New South Wales, Australia|-28.861|153.568|Australia/Sydney|ballina|new south wales australia au
Koundara|Boke, Guinea|12.48|-13.296|Africa/Conakry|koundara|boke guinea gn
Fonte Boa|Amazonas, Brazil|-2.514|-66.092|America/Manaus|fonte boa|amazonas brazil br
Bitam|Wouleu-Ntem, Gabon|2.084|11.483|Africa/Libreville|bitam|wouleu ntem gabon ga
Ihosy|Fianarantsoa, Madagascar|-22.4|46.117|Indian/Antananarivo|ihosy|fianarantsoa madagascar mg
Kinkala|Pool, Congo (Brazzaville)|-4.356|14.762|Africa/Brazzaville|kinkala|pool congo brazzaville cg
Urzhar|East Kazakhstan, Kazakhstan|47.1|81.605|Asia/Almaty|urzhar|east kazakhstan kz
Guapi|Cauca, Colombia|2.56|-77.86|America/Bogota|guapi|cauca colombia co
Kem|Karelia, Russia|64.954|34.568|Europe/Moscow|kem|karelia russia ru
Tillaberi|Niamey, Niger|14.212|1.453|Africa/Niamey|tillaberi|niamey niger ne
Quesnel|British Columbia, Canada|52.984|-122.483|America/Vancouver|quesnel|british columbia canada ca
Beitbridge|Matabeleland South, Zimbabwe|-22.21|29.99|Africa/Harare|beitbridge|matabeleland south zimbabwe zw
Bandarbeyla|Bari, Somalia|9.483|50.817|Africa/Mogadishu|bandarbeyla|bari somalia so
Ang Thong|Thailand|14.583|100.45|Asia/Bangkok|ang thong|thailand th
Zareh Sharan|Paktika, Afghanistan|32.85|68.417|Asia/Kabul|zareh sharan|paktika afghanistan af
Pierre|South Dakota, United States of America|44.368|-100.351|America/Chicago|pierre|south dakota united states of america us sd usa
St. Ann's Bay|Saint Ann, Jamaica|18.433|-77.2|America/Jamaica|st anns bay|ann jamaica jm
La Grande|Oregon, United States of America|45.325|-118.087|America/Los_Angeles|la grande|oregon united states of america us or usa
Pedreiras|Maranhão, Brazil|-4.57|-44.67|America/Fortaleza|pedreiras|maranhao brazil br
Mar de Ajo|Ciudad de Buenos Aires, Argentina|-36.716|-56.677|America/Argentina/Buenos_Aires|mar de ajo|ciudad buenos aires argentina ar
Santiago Tuxtla|Veracruz, Mexico|18.47|-95.3|America/Mexico_City|santiago tuxtla|veracruz mexico mx
Frias|Santiago del Estero, Argentina|-28.65|-65.15|America/Argentina/Catamarca|frias|santiago del estero argentina ar
Rayevskiy|Bashkortostan, Russia|54.067|54.927|Asia/Yekaterinburg|rayevskiy|bashkortostan russia ru
Tsumeb|Oshikoto, Namibia|-19.24|17.71|Africa/Windhoek|tsumeb|oshikoto namibia na
Colinas|Maranhão, Brazil|-6.04|-44.24|America/Fortaleza|colinas|maranhao brazil br
Dumas|Texas, United States of America|35.862|-101.967|America/Chicago|dumas|texas united states of america us tx usa
Chanaral|Atacama, Chile|-29.03|-71.43|America/Santiago|chanaral|atacama chile cl
Vicuna|Coquimbo, Chile|-30.029|-70.74|America/Santiago|vicuna|coquimbo chile cl
Dalandzadgad|Ömnögovi, Mongolia|43.584|104.44|Asia/Ulaanbaatar|dalandzadgad|omnogovi mongolia mn
Echuca|New South Wales, Australia|-36.13|144.75|Australia/Melbourne|echuca|new south wales australia au
Brooks|Alberta, Canada|50.567|-111.9|America/Edmonton|brooks|alberta canada ca
Chota|Cajamarca, Peru|-6.55|-78.65|America/Lima|chota|cajamarca peru pe
El Cayo|Cayo, Belize|17.156|-89.061|America/Belize|el cayo|belize bz
San Carlos|Nicaragua, Nicaragua|11.2|-84.833|America/Managua|san carlos|nicaragua ni
Koulikoro|Bamako, Mali|12.883|-7.55|Africa/Bamako|koulikoro|bamako mali ml
Magdalena|Sonora, Mexico|30.617|-111.05|America/Hermosillo|magdalena|sonora mexico mx
Faya Largeau|Bet, Chad|17.917|19.117|Africa/Ndjamena|faya largeau|bet chad td
Joaquin V. Gonzalez|Salta, Argentina|-25.083|-64.183|America/Argentina/Salta|joaquin v gonzalez|salta argentina ar
Horqueta|Concepción, Paraguay|-23.34|-57.05|America/Asuncion|horqueta|concepcion paraguay py
Nueva Imperial|La Araucanía, Chile|-38.74|-72.96|America/Santiago|nueva imperial|la araucania chile cl
Kiruna|Norrbotten, Sweden|67.85|20.217|Europe/Stockholm|kiruna|norrbotten sweden se
Goure|Zinder, Niger|13.987|10.27|Africa/Niamey|goure|zinder niger ne
Forster-Tuncurry|New South Wales, Australia|-32.193|152.527|Australia/Sydney|forster tuncurry|new south wales australia au
Beyla|Nzerekore, Guinea|8.687|-8.657|Africa/Conakry|beyla|nzerekore guinea gn
Karoi|Mashonaland West, Zimbabwe|-16.82|29.68|Africa/Harare|karoi|mashonaland west zimbabwe zw
Santa Maria da Vitoria|Bahia, Brazil|-13.39|-44.21|America/Bahia|santa maria da vitoria|bahia brazil br
Ulundi|KwaZulu-Natal, South Africa|-28.33|31.41|Africa/Johannesburg|ulundi|kwazulu natal south africa za
Eisenstadt|Burgenland, Austria|47.833|16.533|Europe/Vienna|eisenstadt|burgenland austria at
Obock|Djibouti|11.973|43.286|Africa/Djibouti|obock|djibouti dj
Dolbeau|Québec, Canada|48.867|-72.233|America/Montreal|dolbeau|quebec canada ca
Juan Aldama|Zacatecas, Mexico|24.29|-103.39|America/Mexico_City|juan aldama|zacatecas mexico mx
Lamas|San Martín, Peru|-6.43|-76.52|America/Lima|lamas|san martin peru pe
Thompson|Manitoba, Canada|55.75|-97.867|America/Winnipeg|thompson|manitoba canada ca
Macia|Gaza, Mozambique|-25.02|33.09|Africa/Maputo|macia|gaza mozambique mz
Rio Bueno|Los Ríos, Chile|-40.34|-72.96|America/Santiago|rio bueno|los rios chile cl
Dabola|Faranah, Guinea|10.748|-11.109|Africa/Conakry|dabola|faranah guinea gn
Guerrero Negro|Baja California Sur, Mexico|27.99|-114.17|America/Mazatlan|guerrero negro|baja california sur mexico mx
Menongue|Cuando Cubango, Angola|-14.667|17.7|Africa/Luanda|menongue|cuando cubango angola ao
Kumi|Uganda|1.461|33.936|Africa/Kampala|kumi|uganda ug
Muynoq|Karakalpakstan, Uzbekistan|43.768|59.021|Asia/Samarkand|muynoq|karakalpakstan uzbekistan uz
Champasak|Laos|14.883|105.867|Asia/Vientiane|champasak|laos la
Palatka|Maga Buryatdan, Russia|60.1|150.9|Asia/Magadan|palatka|maga buryatdan russia ru
Peto|Yucatán, Mexico|20.13|-88.92|America/Merida|peto|yucatan mexico mx
Kisoro|Uganda|-1.354|29.698|Africa/Kampala|kisoro|uganda ug
Lisburn|Dungannon, United Kingdom|54.52|-6.67|Europe/London|lisburn|dungannon united kingdom gb uk england scotland wales britain
Obo|Haut-Mbomou, Central African Republic|5.4|26.5|Africa/Bangui|obo|haut mbomou central african republic cf
Liestal|Basel-Landschaft, Switzerland|47.483|7.737|Europe/Zurich|liestal|basel landschaft switzerland ch
Bati|Amhara, Ethiopia|11.184|40.017|Africa/Addis_Ababa|bati|amhara ethiopia et
Los Lagos|Los Ríos, Chile|-39.85|-72.83|America/Santiago|los lagos|rios chile cl
Bollnäs|Gävleborg, Sweden|61.352|16.367|Europe/Stockholm|bollnas|gavleborg sweden se
Williston|North Dakota, United States of America|48.157|-103.628|America/Chicago|williston|north dakota united states of america us nd usa
Kamuli|Uganda|0.947|33.12|Africa/Kampala|kamuli|uganda ug
Tecuala|Nayarit, Mexico|22.4|-105.46|America/Mazatlan|tecuala|nayarit mexico mx
Diebougou|Bougouriba, Burkina Faso|10.952|-3.248|Africa/Ouagadougou|diebougou|bougouriba burkina faso bf
Camabatela|Cuanza Norte, Angola|-8.19|15.37|Africa/Luanda|camabatela|cuanza norte angola ao
Bubanza|Burundi|-3.083|29.367|Africa/Bujumbura|bubanza|burundi bi
Ziniare|Oubritenga, Burkina Faso|12.577|-1.293|Africa/Ouagadougou|ziniare|oubritenga burkina faso bf
Librazhd|Elbasan, Albania|41.2|20.367|Europe/Tirane|librazhd|elbasan albania al
Mariental|Hardap, Namibia|-24.62|17.96|Africa/Windhoek|mariental|hardap namibia na
Sunchales|Santa Fe, Argentina|-30.933|-61.567|America/Argentina/Cordoba|sunchales|santa fe argentina ar
Kingston|Tasmania, Australia|-42.991|147.308|Australia/Hobart|kingston|tasmania australia au
Garbahaarey|Gedo, Somalia|3.327|42.227|Africa/Mogadishu|garbahaarey|gedo somalia so
Tovuz|Azerbaijan|40.992|45.629|Asia/Baku|tovuz|azerbaijan az
Ayaviri|Callao, Peru|-14.88|-70.6|America/Lima|ayaviri|callao peru pe
Chaguaramas|Anzoátegui, Venezuela|9.216|-63.752|America/Caracas|chaguaramas|anzoategui venezuela ve
Isla Mujeres|Quintana Roo, Mexico|21.208|-86.711|America/Cancun|isla mujeres|quintana roo mexico mx
Mikumi|Morogoro, Tanzania|-7.4|36.98|Africa/Dar_es_Salaam|mikumi|morogoro tanzania tz
Port Lincoln|South Australia, Australia|-34.733|135.867|Australia/Adelaide|port lincoln|south australia au
Ondorhaan|Hentiy, Mongolia|47.317|110.65|Asia/Ulaanbaatar|ondorhaan|hentiy mongolia mn
Port Pirie|South Australia, Australia|-33.191|137.99|Australia/Adelaide|port pirie|south australia au
Inta|Komi, Russia|66.037|60.167|Europe/Moscow|inta|komi russia ru
Uyar|Krasnoyarsk, Russia|55.81|94.315|Asia/Krasnoyarsk|uyar|krasnoyarsk russia ru
Kyakhta|Buryat, Russia|50.353|106.453|Asia/Irkutsk|kyakhta|buryat russia ru
Williams Lake|British Columbia, Canada|52.117|-122.15|America/Vancouver|williams lake|british columbia canada ca
Forecariah|Kindia, Guinea|9.43|-13.098|Africa/Conakry|forecariah|kindia guinea gn
Woodward|Oklahoma, United States of America|36.433|-99.398|America/Chicago|woodward|oklahoma united states of america us ok usa
San Martin|Meta, Colombia|3.69|-73.69|America/Bogota|san martin|meta colombia co
Livingston|Izabal, Guatemala|15.831|-88.756|America/Guatemala|livingston|izabal guatemala gt
Ermoupoli|Notio Aigaio, Greece|37.45|24.933|Europe/Athens|ermoupoli|notio aigaio greece gr
Moloundou|Sangha, Congo (Brazzaville)|2.034|15.217|Africa/Brazzaville|moloundou|sangha congo brazzaville cg
Porvoo|Eastern Uusimaa, Finland|60.4|25.666|Europe/Helsinki|porvoo|eastern uusimaa finland fi
Cliza|Cochabamba, Bolivia|-17.59|-65.93|America/La_Paz|cliza|cochabamba bolivia bo
Qalat|Zabul, Afghanistan|32.112|66.887|Asia/Kabul|qalat|zabul afghanistan af
Cadillac|Michigan, United States of America|44.251|-85.414|America/Detroit|cadillac|michigan united states of america us mi usa
Maqat|Atyrau, Kazakhstan|47.648|53.327|Asia/Atyrau|maqat|atyrau kazakhstan kz
Belomorsk|Karelia, Russia|64.525|34.766|Europe/Moscow|belomorsk|karelia russia ru
Puerto Lopez|Meta, Colombia|4.09|-72.96|America/Bogota|puerto lopez|meta colombia co
Douglas|Georgia, United States of America|31.508|-82.851|America/New_York|douglas|georgia united states of america us ga usa
Uglegorsk|Sakhalin, Russia|49.083|142.033|Asia/Sakhalin|uglegorsk|sakhalin russia ru
Ascension|Santa Cruz, Bolivia|-15.7|-63.08|America/La_Paz|ascension|santa cruz bolivia bo
Alta|Finnmark, Norway|69.967|23.242|Europe/Oslo|alta|finnmark norway no
Dikhil|Djibouti|11.104|42.372|Africa/Djibouti|dikhil|djibouti dj
Pago Pago|American Samoa|-14.277|-170.707|Pacific/Pago_Pago|pago pago|american samoa as
Cajabamba|Cajamarca, Peru|-7.62|-78.04|America/Lima|cajabamba|cajamarca peru pe
Iron Mountain|Michigan, United States of America|45.822|-88.064|America/Menominee|iron mountain|michigan united states of america us mi usa
Los Alamos|New Mexico, United States of America|35.891|-106.298|America/Denver|los alamos|new mexico united states of america us nm usa
Horsham|Victoria, Australia|-36.71|142.19|Australia/Melbourne|horsham|victoria australia au
Dundo|Lunda Norte, Angola|-7.38|20.83|Africa/Luanda|dundo|lunda norte angola ao
Nerchinsk|Chita, Russia|52.009|116.549|Asia/Chita|nerchinsk|chita russia ru
Kasaji|Katanga, Congo (Kinshasa)|-10.366|23.45|Africa/Lubumbashi|kasaji|katanga congo kinshasa cd
Tepelene|Gjirokastër, Albania|40.283|20.033|Europe/Tirane|tepelene|gjirokaster albania al
Barras|Piauí, Brazil|-4.25|-42.3|America/Fortaleza|barras|piaui brazil br
Chuquicamata|Antofagasta, Chile|-22.32|-68.93|America/Santiago|chuquicamata|antofagasta chile cl
Miandrivazo|Toliary, Madagascar|-19.516|45.467|Indian/Antananarivo|miandrivazo|toliary madagascar mg
Broome|Western Australia, Australia|-17.962|122.231|Australia/Perth|broome|western australia au
Nacozari Viejo|Sonora, Mexico|30.42|-109.65|America/Hermosillo|nacozari viejo|sonora mexico mx
Qabala|Azerbaijan|40.981|47.846|Asia/Baku|qabala|azerbaijan az
Musina|Limpopo, South Africa|-22.34|30.03|Africa/Johannesburg|musina|limpopo south africa za
Malargue|Mendoza, Argentina|-35.466|-69.583|America/Argentina/Mendoza|malargue|mendoza argentina ar
Dolo Bay|Somali, Ethiopia|4.183|42.083|Africa/Addis_Ababa|dolo bay|somali ethiopia et
Haapsalu|Lääne, Estonia|58.943|23.541|Europe/Tallinn|haapsalu|laane estonia ee
Dolinsk|Sakhalin, Russia|47.35|142.8|Asia/Sakhalin|dolinsk|sakhalin russia ru
Corriverton|Mahaica-Berbice, Guyana|5.9|-57.17|America/Guyana|corriverton|mahaica berbice guyana gy
Nagele|Addis Ababa, Ethiopia|5.317|39.583|Africa/Addis_Ababa|nagele|addis ababa ethiopia et
Rurrenabaque|La Paz, Bolivia|-14.46|-67.56|America/La_Paz|rurrenabaque|la paz bolivia bo
Macara|Loja, Ecuador|-4.38|-79.95|America/Guayaquil|macara|loja ecuador ec
Beeville|Texas, United States of America|28.406|-97.751|America/Chicago|beeville|texas united states of america us tx usa
Griffith|New South Wales, Australia|-34.29|146.04|Australia/Sydney|griffith|new south wales australia au
Burley|Idaho, United States of America|42.536|-113.792|America/Boise|burley|idaho united states of america us id usa
Mont-Laurier|Québec, Canada|46.55|-75.5|America/Montreal|mont laurier|quebec canada ca
Papasquiaro|Durango, Mexico|24.83|-105.34|America/Monterrey|papasquiaro|durango mexico mx
Alotau|Milne Bay, Papua New Guinea|-10.302|150.459|Pacific/Port_Moresby|alotau|milne bay papua new guinea pg
Uyuni|Potosí, Bolivia|-20.46|-66.83|America/La_Paz|uyuni|potosi bolivia bo
Pichilemu|Libertador General Bernardo O'Higgins, Chile|-34.38|-72|America/Santiago|pichilemu|libertador general bernardo ohiggins chile cl
Oum Hadjer|Batha, Chad|13.3|19.683|Africa/Ndjamena|oum hadjer|batha chad td
Zamora|Zamora Chinchipe, Ecuador|-4.07|-78.97|America/Guayaquil|zamora|chinchipe ecuador ec
Ontario|Oregon, United States of America|44.027|-116.962|America/Boise|ontario|oregon united states of america us or usa
Vernon|Texas, United States of America|34.151|-99.29|America/Chicago|vernon|texas united states of america us tx usa
Wetaskiwin|Alberta, Canada|52.967|-113.383|America/Edmonton|wetaskiwin|alberta canada ca
Severnyy|Komi, Russia|67.608|64.123|Europe/Moscow|severnyy|komi russia ru
Gramsh|Elbasan, Albania|40.867|20.2|Europe/Tirane|gramsh|elbasan albania al
Omaruru|Erongo, Namibia|-21.436|15.951|Africa/Windhoek|omaruru|erongo namibia na
Port Morant|Saint Thomas, Jamaica|17.891|-76.329|America/Jamaica|port morant|st thomas jamaica jm
Itigi|Singida, Tanzania|-5.7|34.48|Africa/Dar_es_Salaam|itigi|singida tanzania tz
La Cruz|Sinaloa, Mexico|23.92|-106.9|America/Mazatlan|la cruz|sinaloa mexico mx
Waku Kungo|Cuanza Sul, Angola|-11.36|15.12|Africa/Luanda|waku kungo|cuanza sul angola ao
Rio Colorado|La Pampa, Argentina|-38.967|-64.083|America/Argentina/Salta|rio colorado|la pampa argentina ar
Cerrillos|Salta, Argentina|-24.9|-65.483|America/Argentina/Salta|cerrillos|salta argentina ar
Junin|Junín, Peru|-11.15|-76.01|America/Lima|junin|peru pe
Aginskoye|Aga Buryat, Russia|51.103|114.523|Asia/Chita|aginskoye|aga buryat russia ru
Leninobod|Leninabad, Tajikistan|39.75|69|Asia/Dushanbe|leninobod|leninabad tajikistan tj
Ivdel|Sverdlovsk, Russia|60.694|60.413|Asia/Yekaterinburg|ivdel|sverdlovsk russia ru
Fort-Liberte|Nord-Est, Haiti|19.666|-71.845|America/Port-au-Prince|ft liberte|nord est haiti ht
Belabo|Est, Cameroon|4.934|13.3|Africa/Douala|belabo|est cameroon cm
Paso de los Toros|Tacuarembó, Uruguay|-32.81|-56.51|America/Montevideo|paso de los toros|tacuarembo uruguay uy
Samana|Samaná, Dominican Republic|19.212|-69.332|America/Santo_Domingo|samana|dominican republic do
Sanniquellie|Nimba, Liberia|7.371|-8.685|Africa/Monrovia|sanniquellie|nimba liberia lr
Monte Quemado|Santiago del Estero, Argentina|-25.8|-62.867|America/Argentina/Cordoba|monte quemado|santiago del estero argentina ar
Mwanza|Malawi|-15.617|34.517|Africa/Blantyre|mwanza|malawi mw
Wangaratta|Victoria, Australia|-36.36|146.3|Australia/Melbourne|wangaratta|victoria australia au
Humahuaca|Jujuy, Argentina|-23.2|-65.35|America/Argentina/Jujuy|humahuaca|jujuy argentina ar
Caracarai|Roraima, Brazil|1.816|-61.128|America/Boa_Vista|caracarai|roraima brazil br
Aldama|Tamaulipas, Mexico|22.92|-98.07|America/Monterrey|aldama|tamaulipas mexico mx
Belen|Catamarca, Argentina|-27.65|-67.033|America/Argentina/Catamarca|belen|catamarca argentina ar
Bartica|Pomeroon-Supenaam, Guyana|6.41|-58.63|America/Guyana|bartica|pomeroon supenaam guyana gy
Gympie|Queensland, Australia|-26.189|152.671|Australia/Brisbane|gympie|queensland australia au
Kerouane|Kankan, Guinea|9.27|-9.02|Africa/Conakry|kerouane|kankan guinea gn
Delemont|Jura, Switzerland|47.37|7.345|Europe/Zurich|delemont|jura switzerland ch
Collipulli|La Araucanía, Chile|-37.96|-72.43|America/Santiago|collipulli|la araucania chile cl
Roebourne|Western Australia, Australia|-20.783|117.133|Australia/Perth|roebourne|western australia au
Glenwood Springs|Colorado, United States of America|39.547|-107.325|America/Denver|glenwood springs|colorado united states of america us co usa
Bella Vista|Amambay, Paraguay|-22.13|-56.52|America/Asuncion|bella vista|amambay paraguay py
Otar|Almaty, Kazakhstan|43.535|75.214|Asia/Almaty|otar|almaty kazakhstan kz
Vanimo|Sandaun, Papua New Guinea|-2.69|141.304|Pacific/Port_Moresby|vanimo|sandaun papua new guinea pg
Qasr-e Shirin|Kermanshah, Iran|34.512|45.577|Asia/Tehran|qasr e shirin|kermanshah iran ir
Koror|Palau|7.345|134.47|Pacific/Palau|koror|palau pw
Steinkjer|Nord-Trøndelag, Norway|64.017|11.5|Europe/Oslo|steinkjer|nord trondelag norway no
Port Augusta|South Australia, Australia|-32.49|137.77|Australia/Adelaide|port augusta|south australia au
Vernal|Utah, United States of America|40.455|-109.528|America/Denver|vernal|utah united states of america us ut usa
Angra do Heroismo|Azores, Portugal|38.65|-27.217|Atlantic/Azores|angra do heroismo|azores portugal pt
Chitipa|Malawi|-9.716|33.267|Africa/Blantyre|chitipa|malawi mw
Santa Rosalia|Baja California Sur, Mexico|27.317|-112.283|America/Mazatlan|santa rosalia|baja california sur mexico mx
Mpigi|Uganda|0.225|32.314|Africa/Kampala|mpigi|uganda ug
Tamuin|San Luis Potosí, Mexico|21.98|-98.75|America/Mexico_City|tamuin|san luis potosi mexico mx
Pedernales|Dominican Republic|18.038|-71.741|America/Santo_Domingo|pedernales|dominican republic do
Bowen|Queensland, Australia|-20.001|148.209|Australia/Brisbane|bowen|queensland australia au
Middelburg|Eastern Cape, South Africa|-31.5|25.01|Africa/Johannesburg|middelburg|eastern cape south africa za
Coffeyville|Kansas, United States of America|37.038|-95.626|America/Chicago|coffeyville|kansas united states of america us ks usa
Nazyvayevsk|Omsk, Russia|55.567|71.35|Asia/Omsk|nazyvayevsk|omsk russia ru
Spencer|Iowa, United States of America|43.145|-95.147|America/Chicago|spencer|iowa united states of america us ia usa
Portel|Pará, Brazil|-1.95|-50.82|America/Belem|portel|para brazil br
Kenora|Ontario, Canada|49.767|-94.467|America/Winnipeg|kenora|ontario canada ca
Guymon|Oklahoma, United States of America|36.686|-101.48|America/Chicago|guymon|oklahoma united states of america us ok usa
Ngorongoro|Arusha, Tanzania|-3.25|35.52|Africa/Dar_es_Salaam|ngorongoro|arusha tanzania tz
International Falls|Minnesota, United States of America|48.601|-93.411|America/Chicago|international falls|minnesota united states of america us mn usa
Pozo Almonte|Tarapacá, Chile|-20.27|-69.8|America/Santiago|pozo almonte|tarapaca chile cl
Tomah|Wisconsin, United States of America|43.985|-90.504|America/Chicago|tomah|wisconsin united states of america us wi usa
Nelson|British Columbia, Canada|49.484|-117.283|America/Vancouver|nelson|british columbia canada ca
Ascension|Chihuahua, Mexico|31.1|-107.98|America/Ciudad_Juarez|ascension|chihuahua mexico mx
Loreto|Baja California Sur, Mexico|26.013|-111.352|America/Mazatlan|loreto|baja california sur mexico mx
Ngara|Kagera, Tanzania|-2.47|30.65|Africa/Dar_es_Salaam|ngara|kagera tanzania tz
Tierra Amarilla|Atacama, Chile|-27.48|-70.28|America/Santiago|tierra amarilla|atacama chile cl
Port Lavaca|Texas, United States of America|28.616|-96.63|America/Chicago|port lavaca|texas united states of america us tx usa
Karusi|Karuzi, Burundi|-3.1|30.163|Africa/Bujumbura|karusi|karuzi burundi bi
Lihue|Hawaii, United States of America|21.982|-159.371|Pacific/Honolulu|lihue|hawaii united states of america us hi usa
Kavaratti|Lakshadweep, India|10.563|72.637|Asia/Kolkata|kavaratti|lakshadweep india in
Permet|Gjirokastër, Albania|40.234|20.352|Europe/Tirane|permet|gjirokaster albania al
Mariehamn|Finström, Aland|60.097|19.949|Europe/Mariehamn|mariehamn|finstrom aland ax
Kempsey|New South Wales, Australia|-31.087|152.822|Australia/Sydney|kempsey|new south wales australia au
Dawson Creek|British Columbia, Canada|55.767|-120.233|America/Dawson_Creek|dawson creek|british columbia canada ca
Bloemhof|North West, South Africa|-27.65|25.59|Africa/Johannesburg|bloemhof|north west south africa za
Mogocha|Chita, Russia|53.733|119.767|Asia/Chita|mogocha|chita russia ru
Luganville|Sanma, Vanuatu|-15.513|167.177|Pacific/Efate|luganville|sanma vanuatu vu
Juarez|Ciudad de Buenos Aires, Argentina|-37.666|-59.8|America/Argentina/Buenos_Aires|juarez|ciudad de buenos aires argentina ar
San Ramon|Junín, Peru|-11.13|-75.34|America/Lima|san ramon|junin peru pe
Songo|Uíge, Angola|-7.35|14.85|Africa/Luanda|songo|uige angola ao
Kimpese|Bas-Congo, Congo (Kinshasa)|-5.55|14.433|Africa/Kinshasa|kimpese|bas congo kinshasa cd
Shilka|Chita, Russia|51.871|116.031|Asia/Chita|shilka|chita russia ru
Cacheu|Guinea Bissau|12.269|-16.165|Africa/Bissau|cacheu|guinea bissau gw
Amos|Québec, Canada|48.567|-78.117|America/Montreal|amos|quebec canada ca
Zmeinogorsk|Altay, Russia|51.157|82.195|Asia/Barnaul|zmeinogorsk|altay russia ru
Santiago|Ica, Peru|-14.19|-75.74|America/Lima|santiago|ica peru pe
Ntcheu|Malawi|-14.817|34.633|Africa/Blantyre|ntcheu|malawi mw
Mbulu|Arusha, Tanzania|-3.85|35.53|Africa/Dar_es_Salaam|mbulu|arusha tanzania tz
Bogue|Brakna, Mauritania|16.59|-14.27|Africa/Nouakchott|bogue|brakna mauritania mr
Puerto Natales|Magallanes y Antártica Chilena, Chile|-51.718|-72.512|America/Punta_Arenas|puerto natales|magallanes y antartica chilena chile cl
Puerto Quijarro|Santa Cruz, Bolivia|-17.78|-57.77|America/La_Paz|puerto quijarro|santa cruz bolivia bo
Solenzo|Banwa, Burkina Faso|12.183|-4.083|Africa/Ouagadougou|solenzo|banwa burkina faso bf
Kiama|New South Wales, Australia|-34.71|150.84|Australia/Sydney|kiama|new south wales australia au
Greenville|Sinoe, Liberia|5.011|-9.039|Africa/Monrovia|greenville|sinoe liberia lr
Taksimo|Buryat, Russia|56.332|114.89|Asia/Irkutsk|taksimo|buryat russia ru
Riverton|Wyoming, United States of America|43.028|-108.395|America/Denver|riverton|wyoming united states of america us wy usa
Lithgow|New South Wales, Australia|-33.496|150.153|Australia/Sydney|lithgow|new south wales australia au
Makoua|Cuvette, Congo (Brazzaville)|-0.01|15.64|Africa/Brazzaville|makoua|cuvette congo brazzaville cg
Komatipoort|Mpumalanga, South Africa|-25.41|31.94|Africa/Johannesburg|komatipoort|mpumalanga south africa za
Anadyr|Chukchi Autonomous Okrug, Russia|64.737|177.475|Asia/Anadyr|anadyr|chukchi autonomous okrug russia ru
Bongaree|Queensland, Australia|-27.079|153.151|Australia/Brisbane|bongaree|queensland australia au
Portland|Victoria, Australia|-38.34|141.59|Australia/Melbourne|portland|victoria australia au
Hancock|Michigan, United States of America|47.127|-88.581|America/Detroit|hancock|michigan united states of america us mi usa
Sukhothai|Thailand|17.012|99.752|Asia/Bangkok|sukhothai|thailand th
Havre|Montana, United States of America|48.545|-109.678|America/Denver|havre|montana united states of america us mt usa
Caldera|Atacama, Chile|-27.07|-70.83|America/Santiago|caldera|atacama chile cl
Green River|Wyoming, United States of America|41.515|-109.465|America/Denver|green river|wyoming united states of america us wy usa
Qulan|Zhambyl, Kazakhstan|42.92|72.705|Asia/Almaty|qulan|zhambyl kazakhstan kz
Sesheke|Western, Zambia|-17.47|24.3|Africa/Lusaka|sesheke|western zambia zm
Nogliki|Sakhalin, Russia|51.833|143.167|Asia/Sakhalin|nogliki|sakhalin russia ru
Mpwapwa|Dodoma, Tanzania|-6.35|36.48|Africa/Dar_es_Salaam|mpwapwa|dodoma tanzania tz
Hinton|Alberta, Canada|53.4|-117.583|America/Edmonton|hinton|alberta canada ca
Eumseong|Chungcheongbuk-do, South Korea|36.935|127.69|Asia/Seoul|eumseong|chungcheongbuk do south korea kr
Rreshen|Lezhë, Albania|41.783|19.817|Europe/Tirane|rreshen|lezhe albania al
Maitland|New South Wales, Australia|-32.721|151.555|Australia/Sydney|maitland|new south wales australia au
Warwick|Queensland, Australia|-28.229|152.02|Australia/Brisbane|warwick|queensland australia au
Sovetsk|Kirov, Russia|57.578|48.958|Europe/Kirov|sovetsk|kirov russia ru
Embi|Aqtöbe, Kazakhstan|48.827|58.144|Asia/Aqtobe|embi|aqtobe kazakhstan kz
Moba|Katanga, Congo (Kinshasa)|-7.06|29.72|Africa/Lubumbashi|moba|katanga congo kinshasa cd
Kurtamysh|Kurgan, Russia|54.909|64.433|Asia/Yekaterinburg|kurtamysh|kurgan russia ru
Senanga|Western, Zambia|-16.12|23.27|Africa/Lusaka|senanga|western zambia zm
Tarin Kowt|Uruzgan, Afghanistan|32.633|65.867|Asia/Kabul|tarin kowt|uruzgan afghanistan af
Gyangze|Xizang, China|28.95|89.633|Asia/Shanghai|gyangze|xizang china cn
Viseu|Pará, Brazil|-1.196|-46.14|America/Belem|viseu|para brazil br
Portachuelo|Santa Cruz, Bolivia|-17.36|-63.4|America/La_Paz|portachuelo|santa cruz bolivia bo
Santa Cruz Cabralia|Bahia, Brazil|-16.28|-39.03|America/Bahia|santa cruz cabralia|bahia brazil br
Vera|Santa Fe, Argentina|-29.466|-60.217|America/Argentina/Cordoba|vera|santa fe argentina ar
Hadiboh|Hadramawt, Yemen|12.652|54.024|Asia/Aden|hadiboh|hadramawt yemen ye
Barcelos|Amazonas, Brazil|-0.975|-62.924|America/Manaus|barcelos|amazonas brazil br
Hammerfest|Finnmark, Norway|70.661|23.688|Europe/Oslo|hammerfest|finnmark norway no
Mazowe|Mashonaland Central, Zimbabwe|-17.52|30.97|Africa/Harare|mazowe|mashonaland central zimbabwe zw
Luau|Moxico, Angola|-10.71|22.23|Africa/Luanda|luau|moxico angola ao
Las Tablas|Los Santos, Panama|7.76|-80.28|America/Panama|las tablas|los santos panama pa
Pallasovka|Volgograd, Russia|50.048|46.877|Europe/Volgograd|pallasovka|volgograd russia ru
Makale|Sulawesi Selatan, Indonesia|-3.097|119.853|Asia/Makassar|makale|sulawesi selatan indonesia id
Robore|Santa Cruz, Bolivia|-18.33|-59.76|America/La_Paz|robore|santa cruz bolivia bo
Winslow|Arizona, United States of America|35.285|-110.701|America/Denver|winslow|arizona united states of america us az usa
Catio|Tombali, Guinea Bissau|11.217|-15.167|Africa/Bissau|catio|tombali guinea bissau gw
Ayutla|Guerrero, Mexico|16.9|-99.22|America/Mexico_City|ayutla|guerrero mexico mx
Choele Choel|Río Negro, Argentina|-39.267|-65.683|America/Argentina/Salta|choele choel|rio negro argentina ar
Kailua-Kona|Hawaii, United States of America|19.641|-155.996|Pacific/Honolulu|kailua kona|hawaii united states of america us hi usa
Kupina|Novosibirsk, Russia|54.359|77.274|Asia/Novosibirsk|kupina|novosibirsk russia ru
Bogande|Gnagna, Burkina Faso|12.969|-0.138|Africa/Ouagadougou|bogande|gnagna burkina faso bf
Palmer|Alaska, United States of America|61.6|-149.113|America/Anchorage|palmer|alaska united states of america us ak usa
Selkirk|Manitoba, Canada|50.15|-96.883|America/Winnipeg|selkirk|manitoba canada ca
Dalby|Queensland, Australia|-27.194|151.266|Australia/Brisbane|dalby|queensland australia au
Nikolayevsk|Volgograd, Russia|50.016|45.426|Europe/Volgograd|nikolayevsk|volgograd russia ru
Astoria|Oregon, United States of America|46.188|-123.83|America/Los_Angeles|astoria|oregon united states of america us or usa
Same|Kilimanjaro, Tanzania|-4.07|37.72|Africa/Dar_es_Salaam|same|kilimanjaro tanzania tz
Safford|Arizona, United States of America|32.834|-109.707|America/Phoenix|safford|arizona united states of america us az usa
Olyokminsk|Sakha (Yakutia), Russia|60.503|120.393|Asia/Yakutsk|olyokminsk|sakha yakutia russia ru
Richmond|New South Wales, Australia|-33.6|150.74|Australia/Sydney|richmond|new south wales australia au
Innisfail|Queensland, Australia|-17.531|146.039|Australia/Brisbane|innisfail|queensland australia au
Mandritsara|Mahajanga, Madagascar|-15.833|48.817|Indian/Antananarivo|mandritsara|mahajanga madagascar mg
Obluchye|Yevrey, Russia|49|131.083|Asia/Vladivostok|obluchye|yevrey russia ru
Coalcoman|Michoacán, Mexico|18.78|-103.15|America/Mexico_City|coalcoman|michoacan mexico mx
Tshabong|Kgalagadi, Botswana|-26.009|22.4|Africa/Gaborone|tshabong|kgalagadi botswana bw
Phangnga|Thailand|8.451|98.534|Asia/Bangkok|phangnga|thailand th
Steinbach|Manitoba, Canada|49.517|-96.683|America/Winnipeg|steinbach|manitoba canada ca
Fort William|Highland, United Kingdom|56.816|-5.112|Europe/London|ft william|highland united kingdom gb uk england scotland wales britain
Djambala|Plateaux, Congo (Brazzaville)|-2.54|14.75|Africa/Brazzaville|djambala|plateaux congo brazzaville cg
Eyl|Nugaal, Somalia|7.983|49.833|Africa/Mogadishu|eyl|nugaal somalia so
Rhinelander|Wisconsin, United States of America|45.64|-89.412|America/Chicago|rhinelander|wisconsin united states of america us wi usa
San Justo|Santa Fe, Argentina|-30.783|-60.583|America/Argentina/Cordoba|san justo|santa fe argentina ar
Killarney|Kerry, Ireland|52.05|-9.517|Europe/Dublin|killarney|kerry ireland ie
Busselton|Western Australia, Australia|-33.656|115.349|Australia/Perth|busselton|western australia au
Gornyak|Altay, Russia|50.988|81.488|Asia/Barnaul|gornyak|altay russia ru
Mubende|Uganda|0.59|31.37|Africa/Kampala|mubende|uganda ug
Kuruman|Northern Cape, South Africa|-27.45|23.42|Africa/Johannesburg|kuruman|northern cape south africa za
Mwingi|Eastern, Kenya|-0.93|38.07|Africa/Nairobi|mwingi|eastern kenya ke
Igrim|Khanty-Mansiy, Russia|63.193|64.419|Asia/Yekaterinburg|igrim|khanty mansiy russia ru
Lundazi|Eastern, Zambia|-12.29|33.17|Africa/Lusaka|lundazi|eastern zambia zm
Tessenei|Gash Barka, Eritrea|15.11|36.657|Africa/Asmara|tessenei|gash barka eritrea er
Cafayate|Salta, Argentina|-26.083|-65.967|America/Argentina/Salta|cafayate|salta argentina ar
Presque Isle|Maine, United States of America|46.793|-68.002|America/New_York|presque isle|maine united states of america us me usa
Crescent City|California, United States of America|41.756|-124.2|America/Los_Angeles|crescent city|california united states of america us ca usa
Bairnsdale|Victoria, Australia|-37.83|147.61|Australia/Melbourne|bairnsdale|victoria australia au
Petoskey|Michigan, United States of America|45.374|-84.955|America/Detroit|petoskey|michigan united states of america us mi usa
Juan Jose Castelli|Chaco, Argentina|-25.95|-60.617|America/Argentina/Cordoba|juan jose castelli|chaco argentina ar
Greymouth|West Coast, New Zealand|-42.473|171.209|Pacific/Auckland|greymouth|west coast new zealand nz
Sarnen|Obwalden, Switzerland|46.899|8.243|Europe/Zurich|sarnen|obwalden switzerland ch
Kundiawa|Chimbu, Papua New Guinea|-6.023|144.96|Pacific/Port_Moresby|kundiawa|chimbu papua new guinea pg
Port Alfred|Eastern Cape, South Africa|-33.6|26.88|Africa/Johannesburg|port alfred|eastern cape south africa za
Gore|Addis Ababa, Ethiopia|8.149|35.537|Africa/Addis_Ababa|gore|addis ababa ethiopia et
Orlu|Imo, Nigeria|5.784|7.033|Africa/Lagos|orlu|imo nigeria ng
Craig|Colorado, United States of America|40.517|-107.55|America/Denver|craig|colorado united states of america us co usa
Weyburn|Saskatchewan, Canada|49.667|-103.85|America/Regina|weyburn|saskatchewan canada ca
Alvorada|Tocantins, Brazil|-12.47|-49.082|America/Araguaina|alvorada|tocantins brazil br
Aleksandrovsk Sakhalinskiy|Sakhalin, Russia|50.897|142.156|Asia/Sakhalin|aleksandrovsk sakhalinskiy|sakhalin russia ru
Filadelfia|Boquerón, Paraguay|-22.34|-60.03|America/Asuncion|filadelfia|boqueron paraguay py
San José|Santa Cruz, Bolivia|-17.85|-60.78|America/La_Paz|san jose|santa cruz bolivia bo
Huarmey|Ancash, Peru|-10.07|-78.16|America/Lima|huarmey|ancash peru pe
Bolama|Guinea Bissau|11.583|-15.483|Africa/Bissau|bolama|guinea bissau gw
Price|Utah, United States of America|39.6|-110.81|America/Denver|price|utah united states of america us ut usa
Ust Nera|Sakha (Yakutia), Russia|64.567|143.2|Asia/Ust-Nera|ust nera|sakha yakutia russia ru
Porto Nacional|Tocantins, Brazil|-10.7|-48.42|America/Araguaina|porto nacional|tocantins brazil br
Menaka|Gao, Mali|15.917|2.4|Africa/Bamako|menaka|gao mali ml
Mae Hong Son|Thailand|19.301|97.969|Asia/Bangkok|mae hong son|thailand th
Villanueva|Zacatecas, Mexico|22.35|-102.88|America/Mexico_City|villanueva|zacatecas mexico mx
Swan Hill|Victoria, Australia|-35.34|143.54|Australia/Melbourne|swan hill|victoria australia au
Jumla|Karnali, Nepal|29.25|82.217|Asia/Kathmandu|jumla|karnali nepal np
Novo Airao|Amazonas, Brazil|-2.621|-60.944|America/Manaus|novo airao|amazonas brazil br
Motupe|Lambayeque, Peru|-6.15|-79.71|America/Lima|motupe|lambayeque peru pe
Namsos|Nord-Trøndelag, Norway|64.483|11.5|Europe/Oslo|namsos|nord trondelag norway no
Puquio|Ayacucho, Peru|-14.7|-74.13|America/Lima|puquio|ayacucho peru pe
B'abda|Mount Lebanon, Lebanon|33.833|35.533|Asia/Beirut|babda|mt lebanon lb
Port Hedland|Western Australia, Australia|-20.31|118.606|Australia/Perth|port hedland|western australia au
Mbamba Bay|Ruvuma, Tanzania|-11.283|34.767|Africa/Blantyre|mbamba bay|ruvuma tanzania tz
Chamical|La Rioja, Argentina|-30.35|-66.317|America/Argentina/La_Rioja|chamical|la rioja argentina ar
Cody|Wyoming, United States of America|44.523|-109.057|America/Denver|cody|wyoming united states of america us wy usa
Bosobolo|Équateur, Congo (Kinshasa)|4.19|19.88|Africa/Kinshasa|bosobolo|equateur congo kinshasa cd
Sinop|Mato Grosso, Brazil|-11.85|-55.46|America/Cuiaba|sinop|mato grosso brazil br
Swellendam|Western Cape, South Africa|-34.02|20.43|Africa/Johannesburg|swellendam|western cape south africa za
Taltal|Antofagasta, Chile|-25.4|-70.47|America/Santiago|taltal|antofagasta chile cl
Kuybyshevskiy|Khatlon, Tajikistan|37.979|68.689|Asia/Dushanbe|kuybyshevskiy|khatlon tajikistan tj
Zhangaozen|Mangghystau, Kazakhstan|43.3|52.8|Asia/Aqtau|zhangaozen|mangghystau kazakhstan kz
Ashburton|Canterbury, New Zealand|-43.898|171.73|Pacific/Auckland|ashburton|canterbury new zealand nz
Kemijarvi|Lapland, Finland|66.667|27.417|Europe/Helsinki|kemijarvi|lapland finland fi
Labrador City|Newfoundland and Labrador, Canada|52.941|-66.916|America/Goose_Bay|labrador city|newfoundland and canada ca
Kulunda|Altay, Russia|52.583|78.947|Asia/Barnaul|kulunda|altay russia ru
Mokhotlong|Lesotho|-29.291|29.078|Africa/Maseru|mokhotlong|lesotho ls
Baie-Comeau|Québec, Canada|49.223|-68.158|America/Montreal|baie comeau|quebec canada ca
Nueva Ocotepeque|Ocotepeque, Honduras|14.437|-89.182|America/Tegucigalpa|nueva ocotepeque|honduras hn
Buyant-Uhaa|Dornogovi, Mongolia|44.867|110.15|Asia/Ulaanbaatar|buyant uhaa|dornogovi mongolia mn
Sitia|Kriti, Greece|35.2|26.099|Europe/Athens|sitia|kriti greece gr
Marrupa|Nassa, Mozambique|-13.198|37.499|Africa/Maputo|marrupa|nassa mozambique mz
Otuzco|La Libertad, Peru|-7.9|-78.57|America/Lima|otuzco|la libertad peru pe
Tocantinopolis|Tocantins, Brazil|-6.32|-47.42|America/Araguaina|tocantinopolis|tocantins brazil br
Ondjiva|Cunene, Angola|-17.07|15.73|Africa/Luanda|ondjiva|cunene angola ao
Dauphin|Manitoba, Canada|51.15|-100.05|America/Winnipeg|dauphin|manitoba canada ca
Kapuskasing|Ontario, Canada|49.417|-82.433|America/Toronto|kapuskasing|ontario canada ca
Corozal|Belize|18.398|-88.388|America/Belize|corozal|belize bz
Al Quwayiyah|Ar Riyad, Saudi Arabia|24.074|45.281|Asia/Riyadh|al quwayiyah|ar riyad saudi arabia sa
Virginia|Minnesota, United States of America|47.524|-92.536|America/Chicago|virginia|minnesota united states of america us mn usa
Golyshmanovo|Tyumen', Russia|56.382|68.371|Asia/Yekaterinburg|golyshmanovo|tyumen russia ru
Trinidad|Colorado, United States of America|37.171|-104.506|America/Denver|trinidad|colorado united states of america us co usa
Altdorf|Uri, Switzerland|46.879|8.638|Europe/Zurich|altdorf|uri switzerland ch
Gadabay|Azerbaijan|40.566|45.816|Asia/Baku|gadabay|azerbaijan az
Luba|Bioko Sur, Equatorial Guinea|3.45|8.55|Africa/Malabo|luba|bioko sur equatorial guinea gq
Loncoche|La Araucanía, Chile|-39.37|-72.63|America/Santiago|loncoche|la araucania chile cl
Amherst|Nova Scotia, Canada|45.817|-64.217|America/Halifax|amherst|nova scotia canada ca
Sechura|Amazonas, Peru|-5.235|-78.501|America/Lima|sechura|amazonas peru pe
Carahue|La Araucanía, Chile|-38.709|-73.17|America/Santiago|carahue|la araucania chile cl
Apodi|Rio Grande do Norte, Brazil|-5.65|-37.8|America/Fortaleza|apodi|rio grande do norte brazil br
La Libertad|Petén, Guatemala|16.78|-90.12|America/Guatemala|la libertad|peten guatemala gt
Lamar|Colorado, United States of America|38.086|-102.619|America/Denver|lamar|colorado united states of america us co usa
Challapata|Oruro, Bolivia|-18.9|-66.78|America/La_Paz|challapata|oruro bolivia bo
Chos Malal|Neuquén, Argentina|-37.383|-70.267|America/Argentina/Salta|chos malal|neuquen argentina ar
Aqsu|Aqmola, Kazakhstan|52.45|71.96|Asia/Almaty|aqsu|aqmola kazakhstan kz
Aguelhok|Kidal, Mali|19.455|0.856|Africa/Bamako|aguelhok|kidal mali ml
Wasilla|Alaska, United States of America|61.582|-149.439|America/Anchorage|wasilla|alaska united states of america us ak usa
Shamva|Mashonaland Central, Zimbabwe|-17.32|31.57|Africa/Harare|shamva|mashonaland central zimbabwe zw
Lonquimay|La Araucanía, Chile|-38.433|-71.233|America/Santiago|lonquimay|la araucania chile cl
Dangriga|Stann Creek, Belize|16.97|-88.22|America/Belize|dangriga|stann creek belize bz
San Antonio Oeste|Río Negro, Argentina|-40.733|-64.933|America/Argentina/Salta|san antonio oeste|rio negro argentina ar
Evinayong|Centro Sur, Equatorial Guinea|1.45|10.567|Africa/Malabo|evinayong|centro sur equatorial guinea gq
Rawlins|Wyoming, United States of America|41.791|-107.234|America/Denver|rawlins|wyoming united states of america us wy usa
Bredasdorp|Western Cape, South Africa|-34.53|20.03|Africa/Johannesburg|bredasdorp|western cape south africa za
Achacachi|La Paz, Bolivia|-16.083|-68.667|America/La_Paz|achacachi|la paz bolivia bo
Santa Barbara|Chihuahua, Mexico|26.8|-105.82|America/Chihuahua|santa barbara|chihuahua mexico mx
Katakwi|Usuk, Uganda|1.891|33.966|Africa/Kampala|katakwi|usuk uganda ug
Miles City|Montana, United States of America|46.409|-105.84|America/Denver|miles city|montana united states of america us mt usa
Aleg|Brakna, Mauritania|17.058|-13.909|Africa/Nouakchott|aleg|brakna mauritania mr
Charters Towers|Queensland, Australia|-20.081|146.259|Australia/Brisbane|charters towers|queensland australia au
Singleton|New South Wales, Australia|-32.569|151.16|Australia/Sydney|singleton|new south wales australia au
Mwinilunga|North-Western, Zambia|-11.74|24.44|Africa/Lusaka|mwinilunga|north western zambia zm
El Fuerte|Sinaloa, Mexico|26.42|-108.62|America/Mazatlan|el fuerte|sinaloa mexico mx
Kirs|Kirov, Russia|59.314|52.245|Europe/Kirov|kirs|kirov russia ru
Alliance|Nebraska, United States of America|42.101|-102.87|America/Denver|alliance|nebraska united states of america us ne usa
Muisne|Esmeraldas, Ecuador|0.61|-80.02|America/Guayaquil|muisne|esmeraldas ecuador ec
Gwanda|Matabeleland South, Zimbabwe|-20.94|29.01|Africa/Harare|gwanda|matabeleland south zimbabwe zw
Crookston|Minnesota, United States of America|47.774|-96.608|America/Chicago|crookston|minnesota united states of america us mn usa
Villa Ahumada|Chihuahua, Mexico|30.61|-106.51|America/Chihuahua|villa ahumada|chihuahua mexico mx
Yeghegnadzor|Vayots Dzor, Armenia|39.761|45.333|Asia/Yerevan|yeghegnadzor|vayots dzor armenia am
Biryusinsk|Irkutsk, Russia|55.961|97.814|Asia/Irkutsk|biryusinsk|irkutsk russia ru
Montpelier|Vermont, United States of America|44.26|-72.576|America/New_York|montpelier|vermont united states of america us vt usa
Obando|Guainía, Colombia|3.854|-67.906|America/Bogota|obando|guainia colombia co
Katherine|Northern Territory, Australia|-14.467|132.267|Australia/Darwin|katherine|northern territory australia au
Muswellbrook|New South Wales, Australia|-32.27|150.89|Australia/Sydney|muswellbrook|new south wales australia au
Santa Cruz|Galápagos, Ecuador|-0.533|-90.35|Pacific/Galapagos|santa cruz|galapagos ecuador ec
Ndalatando|Cuanza Norte, Angola|-9.3|14.91|Africa/Luanda|ndalatando|cuanza norte angola ao
Shannon|Clare, Ireland|52.704|-8.864|Europe/Dublin|shannon|clare ireland ie
Dalnegorsk|Primor'ye, Russia|44.537|135.517|Asia/Vladivostok|dalnegorsk|primorye russia ru
Bethanie|Karas, Namibia|-26.5|17.15|Africa/Windhoek|bethanie|karas namibia na
Ketchikan|Alaska, United States of America|55.356|-131.664|America/Sitka|ketchikan|alaska united states of america us ak usa
Putina|Callao, Peru|-15.47|-69.43|America/Lima|putina|callao peru pe
Socorro|New Mexico, United States of America|34.062|-106.899|America/Denver|socorro|new mexico united states of america us nm usa
Halacho|Yucatán, Mexico|20.48|-90.08|America/Merida|halacho|yucatan mexico mx
Sitka|Alaska, United States of America|57.06|-135.328|America/Sitka|sitka|alaska united states of america us ak usa
Masindi-Port|Masindi, Uganda|1.7|32.07|Africa/Kampala|masindi port|uganda ug
Magdagachi|Amur, Russia|53.45|125.8|Asia/Yakutsk|magdagachi|amur russia ru
Puerto Aisen|Aisén del General Carlos Ibáñez del Campo, Chile|-45.4|-72.7|America/Coyhaique|puerto aisen|del general carlos ibanez campo chile cl
Pokrovsk|Sakha (Yakutia), Russia|61.493|129.127|Asia/Yakutsk|pokrovsk|sakha yakutia russia ru
Moree|New South Wales, Australia|-29.47|149.83|Australia/Sydney|moree|new south wales australia au
Uliastay|Dzavhan, Mongolia|47.75|96.817|Asia/Hovd|uliastay|dzavhan mongolia mn
Puerto Carreno|Vichada, Colombia|6.185|-67.493|America/Bogota|puerto carreno|vichada colombia co
McCook|Nebraska, United States of America|40.206|-100.626|America/Chicago|mccook|nebraska united states of america us ne usa
Powell River|British Columbia, Canada|49.884|-124.55|America/Vancouver|powell river|british columbia canada ca
Winnemucca|Nevada, United States of America|40.973|-117.735|America/Los_Angeles|winnemucca|nevada united states of america us nv usa
Kilindoni|Pwani, Tanzania|-7.916|39.65|Africa/Dar_es_Salaam|kilindoni|pwani tanzania tz
Pecos|Texas, United States of America|31.416|-103.5|America/Chicago|pecos|texas united states of america us tx usa
Bajram Curri|Kukës, Albania|42.333|20.083|Europe/Tirane|bajram curri|kukes albania al
Valparaiso|Zacatecas, Mexico|22.77|-103.57|America/Mexico_City|valparaiso|zacatecas mexico mx
Robertsport|Grand Cape Mount, Liberia|6.753|-11.369|Africa/Monrovia|robertsport|grand cape mt liberia lr
Senmonorom|Môndól Kiri, Cambodia|12.45|107.2|Asia/Phnom_Penh|senmonorom|mondol kiri cambodia kh
Gracias|Lempira, Honduras|14.583|-88.583|America/Tegucigalpa|gracias|lempira honduras hn
Port Maria|Saint Mary, Jamaica|18.377|-76.9|America/Jamaica|port maria|st mary jamaica jm
Oakleigh|Victoria, Australia|-37.913|145.102|Australia/Melbourne|oakleigh|victoria australia au
Erseke|Korçë, Albania|40.333|20.683|Europe/Tirane|erseke|korce albania al
San Juan Bautista|Misiones, Paraguay|-26.68|-57.15|America/Asuncion|san juan bautista|misiones paraguay py
Grafton|New South Wales, Australia|-29.712|152.938|Australia/Sydney|grafton|new south wales australia au
Dryden|Ontario, Canada|49.783|-92.833|America/Winnipeg|dryden|ontario canada ca
Dilolo|Katanga, Congo (Kinshasa)|-10.7|22.333|Africa/Lubumbashi|dilolo|katanga congo kinshasa cd
London|Kentucky, United States of America|37.129|-84.083|America/New_York|london|kentucky united states of america us ky usa
Canatlan|Durango, Mexico|24.52|-104.78|America/Monterrey|canatlan|durango mexico mx
Kodiak|Alaska, United States of America|57.79|-152.407|America/Anchorage|kodiak|alaska united states of america us ak usa
Ewo|Cuvette-Ouest, Congo (Brazzaville)|-0.88|14.82|Africa/Brazzaville|ewo|cuvette ouest congo brazzaville cg
Chosan|Chagang-do, North Korea|40.825|125.801|Asia/Pyongyang|chosan|chagang do north korea kp
Falmouth|Trelawny, Jamaica|18.48|-77.656|America/Jamaica|falmouth|trelawny jamaica jm
Kasane|North-West, Botswana|-17.81|25.15|Africa/Gaborone|kasane|north west botswana bw
Maridi|West Equatoria, South Sudan|4.915|29.477|Africa/Juba|maridi|west equatoria south sudan ss
Kalabo|Western, Zambia|-14.99|22.68|Africa/Lusaka|kalabo|western zambia zm
Abong Mbang|Est, Cameroon|3.984|13.183|Africa/Douala|abong mbang|est cameroon cm
Castillos|Rocha, Uruguay|-34.17|-53.83|America/Montevideo|castillos|rocha uruguay uy
Las Lomitas|Formosa, Argentina|-24.7|-60.6|America/Argentina/Cordoba|las lomitas|formosa argentina ar
Balancan|Tabasco, Mexico|17.8|-91.53|America/Mexico_City|balancan|tabasco mexico mx
Namanga|Rift Valley, Kenya|-2.54|36.8|Africa/Nairobi|namanga|rift valley kenya ke
Bentiu|Unity, South Sudan|9.233|29.833|Africa/Juba|bentiu|unity south sudan ss
Guide|Gansu, China|36.045|101.424|Asia/Shanghai|guide|gansu china cn
Prieska|Northern Cape, South Africa|-29.66|22.73|Africa/Johannesburg|prieska|northern cape south africa za
Revelstoke|British Columbia, Canada|51|-118.183|America/Vancouver|revelstoke|british columbia canada ca
Olmos|Lambayeque, Peru|-5.98|-79.75|America/Lima|olmos|lambayeque peru pe
Oshikango|Ohangwena, Namibia|-17.4|15.88|Africa/Windhoek|oshikango|ohangwena namibia na
Roatan|Islas de la Bahía, Honduras|16.33|-86.519|America/Tegucigalpa|roatan|islas de la bahia honduras hn
An Nabk|Al Jawf, Saudi Arabia|31.333|37.333|Asia/Riyadh|an nabk|al jawf saudi arabia sa
Kingaroy|Queensland, Australia|-26.539|151.841|Australia/Brisbane|kingaroy|queensland australia au
Colesberg|Northern Cape, South Africa|-30.72|25.1|Africa/Johannesburg|colesberg|northern cape south africa za
Victor Harbor|South Australia, Australia|-35.56|138.617|Australia/Adelaide|victor harbor|south australia au
Emerald|Queensland, Australia|-23.512|148.167|Australia/Brisbane|emerald|queensland australia au
Chegdomyn|Khabarovsk, Russia|51.118|133.024|Asia/Vladivostok|chegdomyn|khabarovsk russia ru
Chinsali|Northern, Zambia|-10.55|32.06|Africa/Lusaka|chinsali|northern zambia zm
Stans|Nidwalden, Switzerland|46.95|8.383|Europe/Zurich|stans|nidwalden switzerland ch
Gaoual|Boke, Guinea|11.754|-13.213|Africa/Conakry|gaoual|boke guinea gn
Colac|Victoria, Australia|-38.34|143.58|Australia/Melbourne|colac|victoria australia au
Almirante|Bocas del Toro, Panama|9.3|-82.4|America/Panama|almirante|bocas del toro panama pa
Fort Stockton|Texas, United States of America|30.892|-102.885|America/Chicago|ft stockton|texas united states of america us tx usa
Yarmouth|Nova Scotia, Canada|43.831|-66.113|America/Halifax|yarmouth|nova scotia canada ca
Moengo|Marowijne, Suriname|5.63|-54.41|America/Paramaribo|moengo|marowijne suriname sr
Mahmud-E Eraqi|Kapisa, Afghanistan|35.017|69.333|Asia/Kabul|mahmud e eraqi|kapisa afghanistan af
Merowe|Northern, Sudan|18.483|31.817|Africa/Khartoum|merowe|northern sudan sd
Carnarvon|Western Australia, Australia|-24.9|113.65|Australia/Perth|carnarvon|western australia au
Keflavík|Suðurnes, Iceland|64.017|-22.567|Atlantic/Reykjavik|keflavik|sudurnes iceland is
Reyes|El Beni, Bolivia|-14.31|-67.37|America/La_Paz|reyes|el beni bolivia bo
Susuman|Maga Buryatdan, Russia|62.783|148.167|Asia/Magadan|susuman|maga buryatdan russia ru
Trujillo|Colón, Honduras|15.91|-85.96|America/Tegucigalpa|trujillo|colon honduras hn
Moranbah|Queensland, Australia|-22.002|148.038|Australia/Brisbane|moranbah|queensland australia au
Ndele|Bamingui-Bangoran, Central African Republic|8.409|20.653|Africa/Bangui|ndele|bamingui bangoran central african republic cf
San Pedro|Paraguay|-24.09|-57.08|America/Asuncion|san pedro|paraguay py
Luan Chau|Điện Biên, Vietnam|21.74|103.343|Asia/Ho_Chi_Minh|luan chau|dien bien vietnam vn
Goranboy|Azerbaijan|40.61|46.79|Asia/Baku|goranboy|azerbaijan az
Salum|Matruh, Egypt|31.567|25.15|Africa/Cairo|salum|matruh egypt eg
Devils Lake|North Dakota, United States of America|48.112|-98.86|America/Chicago|devils lake|north dakota united states of america us nd usa
Richfield|Utah, United States of America|38.772|-112.083|America/Denver|richfield|utah united states of america us ut usa
Oldeani|Arusha, Tanzania|-3.35|35.55|Africa/Dar_es_Salaam|oldeani|arusha tanzania tz
Vicente Guerrero|Baja California, Mexico|30.764|-116.009|America/Tijuana|vicente guerrero|baja california mexico mx
Illizi|Algeria|26.483|8.467|Africa/Algiers|illizi|algeria dz
Bossembele|Bangui, Central African Republic|5.267|17.65|Africa/Bangui|bossembele|bangui central african republic cf
Kaoma|Western, Zambia|-14.78|24.8|Africa/Lusaka|kaoma|western zambia zm
Gamba|Ogooué-Maritime, Gabon|-2.65|10|Africa/Libreville|gamba|ogooue maritime gabon ga
Salaverry|La Libertad, Peru|-8.22|-78.99|America/Lima|salaverry|la libertad peru pe
Oranjemund|Karas, Namibia|-28.549|16.43|Africa/Windhoek|oranjemund|karas namibia na
Esperance|Western Australia, Australia|-33.857|121.889|Australia/Perth|esperance|western australia au
Carhue|Ciudad de Buenos Aires, Argentina|-37.183|-62.733|America/Argentina/Buenos_Aires|carhue|ciudad de buenos aires argentina ar
Bestobe|Aqmola, Kazakhstan|52.5|73.1|Asia/Almaty|bestobe|aqmola kazakhstan kz
Lobamba|Manzini, Swaziland|-26.467|31.2|Africa/Mbabane|lobamba|manzini swaziland sz
Kaiapoi|Canterbury, New Zealand|-43.378|172.64|Pacific/Auckland|kaiapoi|canterbury new zealand nz
Soro|Sjaælland, Denmark|55.433|11.567|Europe/Copenhagen|soro|sjaaelland denmark dk
Ayr|Queensland, Australia|-19.57|147.399|Australia/Brisbane|ayr|queensland australia au
Parkes|New South Wales, Australia|-33.13|148.17|Australia/Sydney|parkes|new south wales australia au
Okandja|Haut-Ogooué, Gabon|-0.683|13.783|Africa/Libreville|okandja|haut ogooue gabon ga
Wick|Highland, United Kingdom|58.433|-3.083|Europe/London|wick|highland united kingdom gb uk england scotland wales britain
Tayynsha|North Kazakhstan, Kazakhstan|53.848|69.764|Asia/Almaty|tayynsha|north kazakhstan kz
Pedro Luro|Ciudad de Buenos Aires, Argentina|-39.483|-62.683|America/Argentina/Buenos_Aires|pedro luro|ciudad de buenos aires argentina ar
Esil|Aqmola, Kazakhstan|51.957|66.377|Asia/Almaty|esil|aqmola kazakhstan kz
Cherlak|Omsk, Russia|54.16|74.82|Asia/Omsk|cherlak|omsk russia ru
Quellon|Los Lagos, Chile|-43.1|-73.6|America/Santiago|quellon|los lagos chile cl
Melekeok|Palau|7.487|134.627|Pacific/Palau|melekeok|palau pw
Hamilton|Victoria, Australia|-37.731|142.023|Australia/Melbourne|hamilton|victoria australia au
Valdez|Esmeraldas, Ecuador|1.267|-78.985|America/Guayaquil|valdez|esmeraldas ecuador ec
Nicuadala|Zambezia, Mozambique|-17.608|36.82|Africa/Maputo|nicuadala|zambezia mozambique mz
Calbuco|Los Lagos, Chile|-41.752|-73.142|America/Santiago|calbuco|los lagos chile cl
Nakasongola|Uganda|1.309|32.456|Africa/Kampala|nakasongola|uganda ug
Karibib|Erongo, Namibia|-21.939|15.853|Africa/Windhoek|karibib|erongo namibia na
Banff|Alberta, Canada|51.178|-115.572|America/Edmonton|banff|alberta canada ca
Oguz|Azerbaijan|41.071|47.458|Asia/Baku|oguz|azerbaijan az
Vallegrande|Santa Cruz, Bolivia|-18.49|-64.11|America/La_Paz|vallegrande|santa cruz bolivia bo
Inverell|New South Wales, Australia|-29.767|151.113|Australia/Sydney|inverell|new south wales australia au
Zhanibek|West Kazakhstan, Kazakhstan|49.428|46.877|Asia/Oral|zhanibek|west kazakhstan kz
Raton|New Mexico, United States of America|36.897|-104.44|America/Denver|raton|new mexico united states of america us nm usa
Ulladulla|New South Wales, Australia|-35.35|150.47|Australia/Sydney|ulladulla|new south wales australia au
Rosario|Maranhão, Brazil|-2.94|-44.26|America/Fortaleza|rosario|maranhao brazil br
Khandyga|Sakha (Yakutia), Russia|62.666|135.6|Asia/Khandyga|khandyga|sakha yakutia russia ru
Farim|Oio, Guinea Bissau|12.493|-15.227|Africa/Bissau|farim|oio guinea bissau gw
Parry Sound|Ontario, Canada|45.334|-80.033|America/Toronto|parry sound|ontario canada ca
Kishkenekol|North Kazakhstan, Kazakhstan|53.637|72.341|Asia/Almaty|kishkenekol|north kazakhstan kz
Golfito|Puntarenas, Costa Rica|8.65|-83.15|America/Costa_Rica|golfito|puntarenas costa rica cr
Dalhart|Texas, United States of America|36.061|-102.519|America/Chicago|dalhart|texas united states of america us tx usa
Kirensk|Irkutsk, Russia|57.786|108.112|Asia/Irkutsk|kirensk|irkutsk russia ru
Lander|Wyoming, United States of America|42.833|-108.733|America/Denver|lander|wyoming united states of america us wy usa
Tagum|Davao del Norte, Philippines|7.382|125.802|Asia/Manila|tagum|davao del norte philippines ph
Timiryazevskiy|Tomsk, Russia|56.493|84.904|Asia/Tomsk|timiryazevskiy|tomsk russia ru
Gorom Gorom|Oudalan, Burkina Faso|14.45|-0.233|Africa/Ouagadougou|gorom gorom|oudalan burkina faso bf
Biltine|Wadi Fira, Chad|14.533|20.917|Africa/Ndjamena|biltine|wadi fira chad td
Stephenville|Newfoundland and Labrador, Canada|48.55|-58.567|America/St_Johns|stephenville|newfoundland and labrador canada ca
Oamaru|Otago, New Zealand|-45.097|170.971|Pacific/Auckland|oamaru|otago new zealand nz
Springbok|Northern Cape, South Africa|-29.667|17.883|Africa/Johannesburg|springbok|northern cape south africa za
Ghadamis|Libya|30.133|9.5|Africa/Tripoli|ghadamis|libya ly
Zixing|Hunan, China|25.97|113.4|Asia/Shanghai|zixing|hunan china cn
Awjilah|Ajdabiya, Libya|29.108|21.287|Africa/Tripoli|awjilah|ajdabiya libya ly
Bir Anzarane|Oued el Dahab, Morocco|23.884|-14.533|Africa/El_Aaiun|bir anzarane|oued el dahab morocco ma
Horta|Azores, Portugal|38.535|-28.645|Atlantic/Azores|horta|azores portugal pt
Cankuzo|Burundi|-3.167|30.517|Africa/Bujumbura|cankuzo|burundi bi
Kenai|Alaska, United States of America|60.554|-151.258|America/Anchorage|kenai|alaska united states of america us ak usa
Jimani|Independencia, Dominican Republic|18.493|-71.851|America/Santo_Domingo|jimani|independencia dominican republic do
Chilca|Lima, Peru|-12.52|-76.74|America/Lima|chilca|lima peru pe
Khilok|Chita, Russia|51.35|110.45|Asia/Chita|khilok|chita russia ru
Quirihue|Bío-Bío, Chile|-36.28|-72.53|America/Santiago|quirihue|bio chile cl
Sodankylä|Lapland, Finland|67.417|26.6|Europe/Helsinki|sodankyla|lapland finland fi
Puke|Shkodër, Albania|42.033|19.883|Europe/Tirane|puke|shkoder albania al
Belen|Concepción, Paraguay|-23.469|-57.24|America/Asuncion|belen|concepcion paraguay py
Skovorodino|Amur, Russia|53.983|123.917|Asia/Yakutsk|skovorodino|amur russia ru
Bocas del Toro|Panama|9.335|-82.247|America/Panama|bocas del toro|panama pa
Truth or Consequences|New Mexico, United States of America|33.134|-107.253|America/Denver|truth or consequences|new mexico united states of america us nm usa
Mongomo|Wele-Nzás, Equatorial Guinea|1.634|11.317|Africa/Malabo|mongomo|wele nzas equatorial guinea gq
Ingeniero Guillermo N. Juarez|Formosa, Argentina|-23.9|-61.85|America/Argentina/Cordoba|ingeniero guillermo n juarez|formosa argentina ar
Yeppoon|Queensland, Australia|-23.133|150.757|Australia/Brisbane|yeppoon|queensland australia au
Coracora|Ayacucho, Peru|-15.02|-73.79|America/Lima|coracora|ayacucho peru pe
Alpine|Texas, United States of America|30.361|-103.665|America/Chicago|alpine|texas united states of america us tx usa
Young|New South Wales, Australia|-34.31|148.29|Australia/Sydney|young|new south wales australia au
Melut|Upper Nile, South Sudan|10.434|32.2|Africa/Juba|melut|upper nile south sudan ss
Ironwood|Michigan, United States of America|46.456|-90.159|America/Menominee|ironwood|michigan united states of america us mi usa
Sembe|Sangha, Congo (Brazzaville)|1.64|14.58|Africa/Brazzaville|sembe|sangha congo brazzaville cg
Punta Gorda|Toledo, Belize|16.1|-88.81|America/Belize|punta gorda|toledo belize bz
La Sarre|Québec, Canada|48.8|-79.2|America/Montreal|la sarre|quebec canada ca
Outjo|Kunene, Namibia|-20.11|16.14|Africa/Windhoek|outjo|kunene namibia na
San Carlos|Negros Occidental, Philippines|10.55|123.38|Asia/Manila|san carlos|negros occidental philippines ph
San Matias|Santa Cruz, Bolivia|-16.36|-58.42|America/La_Paz|san matias|santa cruz bolivia bo
Tillamook|Oregon, United States of America|45.455|-123.843|America/Los_Angeles|tillamook|oregon united states of america us or usa
Dalaba|Mamou, Guinea|10.656|-12.272|Africa/Conakry|dalaba|mamou guinea gn
Ban Houayxay|Bokeo, Laos|20.277|100.413|Asia/Vientiane|ban houayxay|bokeo laos la
Verkhnevilyuysk|Sakha (Yakutia), Russia|63.446|120.317|Asia/Yakutsk|verkhnevilyuysk|sakha yakutia russia ru
El Calafate|Santa Cruz, Argentina|-50.333|-72.3|America/Argentina/Rio_Gallegos|el calafate|santa cruz argentina ar
Fort Nelson|British Columbia, Canada|58.817|-122.533|America/Fort_Nelson|ft nelson|british columbia canada ca
Ertis|Pavlodar, Kazakhstan|53.345|75.45|Asia/Almaty|ertis|pavlodar kazakhstan kz
Ghanzi|Botswana|-21.7|21.64|Africa/Gaborone|ghanzi|botswana bw
Lucea|Hanover, Jamaica|18.443|-78.179|America/Jamaica|lucea|hanover jamaica jm
Leeton|New South Wales, Australia|-34.545|146.397|Australia/Sydney|leeton|new south wales australia au
Gunnison|Colorado, United States of America|38.545|-106.928|America/Denver|gunnison|colorado united states of america us co usa
Igarka|Krasnoyarsk, Russia|67.467|86.583|Asia/Krasnoyarsk|igarka|krasnoyarsk russia ru
Needles|California, United States of America|34.848|-114.613|America/Los_Angeles|needles|california united states of america us ca usa
Diekirch|Luxembourg|49.883|6.167|Europe/Luxembourg|diekirch|luxembourg lu
Sidney|Nebraska, United States of America|41.14|-102.978|America/Denver|sidney|nebraska united states of america us ne usa
Goundam|Timbuktu, Mali|16.417|-3.667|Africa/Bamako|goundam|timbuktu mali ml
Rinconada|Jujuy, Argentina|-22.433|-66.167|America/Argentina/Jujuy|rinconada|jujuy argentina ar
Gunnedah|New South Wales, Australia|-30.987|150.262|Australia/Sydney|gunnedah|new south wales australia au
Flin Flon|Manitoba, Canada|54.767|-101.883|America/Winnipeg|flin flon|manitoba canada ca
Brandfort|Orange Free State, South Africa|-28.7|26.47|Africa/Johannesburg|brandfort|orange free state south africa za
Brokopondo|Suriname|5.04|-55.02|America/Paramaribo|brokopondo|suriname sr
Gizo|Choiseul, Solomon Islands|-8.1|156.835|Pacific/Guadalcanal|gizo|choiseul solomon islands sb
Siteki|Lubombo, Swaziland|-26.455|31.952|Africa/Mbabane|siteki|lubombo swaziland sz
Doctor Pedro P. Pena|Formosa, Argentina|-22.48|-62.3|America/Asuncion|doctor pedro p pena|formosa argentina ar
Atherton|Queensland, Australia|-17.27|145.469|Australia/Brisbane|atherton|queensland australia au
Umba|Murmansk, Russia|66.681|34.346|Europe/Moscow|umba|murmansk russia ru
Iqaluit|Nunavut, Canada|63.75|-68.5|America/Iqaluit|iqaluit|nunavut canada ca
Bathurst|New South Wales, Australia|-33.42|149.57|Australia/Sydney|bathurst|new south wales australia au
Narrabri|New South Wales, Australia|-30.332|149.787|Australia/Sydney|narrabri|new south wales australia au
Kirundo|Burundi|-2.585|30.097|Africa/Bujumbura|kirundo|burundi bi
Dinguiraye|Faranah, Guinea|11.299|-10.726|Africa/Conakry|dinguiraye|faranah guinea gn
Powell|Wyoming, United States of America|44.759|-108.758|America/Denver|powell|wyoming united states of america us wy usa
Houlton|Maine, United States of America|46.126|-67.84|America/New_York|houlton|maine united states of america us me usa
Chepes|La Rioja, Argentina|-31.35|-66.6|America/Argentina/La_Rioja|chepes|la rioja argentina ar
Deniliquin|New South Wales, Australia|-35.53|144.95|Australia/Sydney|deniliquin|new south wales australia au
Phongsali|Phôngsali, Laos|21.683|102.1|Asia/Vientiane|phongsali|laos la
Ingham|Queensland, Australia|-18.65|146.167|Australia/Brisbane|ingham|queensland australia au
Urubamba|Cusco, Peru|-13.304|-72.117|America/Lima|urubamba|cusco peru pe
Tazovskiy|Yamal-Nenets, Russia|67.467|78.7|Asia/Yekaterinburg|tazovskiy|yamal nenets russia ru
Port St. Johns|Eastern Cape, South Africa|-31.628|29.528|Africa/Johannesburg|port st johns|eastern cape south africa za
Muineachan|Monaghan, Ireland|54.25|-6.967|Europe/Dublin|muineachan|monaghan ireland ie
Maintirano|Mahajanga, Madagascar|-18.067|44.017|Indian/Antananarivo|maintirano|mahajanga madagascar mg
Mitu|Vaupés, Colombia|1.198|-70.174|America/Bogota|mitu|vaupes colombia co
Rabaul|East New Britain, Papua New Guinea|-4.205|152.143|Pacific/Port_Moresby|rabaul|east new britain papua guinea pg
Antigonish|Nova Scotia, Canada|45.627|-61.998|America/Halifax|antigonish|nova scotia canada ca
Mundybash|Kemerovo, Russia|53.233|87.317|Asia/Novokuznetsk|mundybash|kemerovo russia ru
Tessalit|Kidal, Mali|20.201|1.089|Africa/Bamako|tessalit|kidal mali ml
Kargat|Novosibirsk, Russia|55.196|80.281|Asia/Novosibirsk|kargat|novosibirsk russia ru
Neiafu|Tonga|-18.65|-173.983|Pacific/Tongatapu|neiafu|tonga to
Kontcha|Adamaoua, Cameroon|7.967|12.233|Africa/Douala|kontcha|adamaoua cameroon cm
Aiquile|Cochabamba, Bolivia|-18.19|-65.18|America/La_Paz|aiquile|cochabamba bolivia bo
Smithers|British Columbia, Canada|54.767|-127.167|America/Vancouver|smithers|british columbia canada ca
Maryborough|Victoria, Australia|-37.05|143.73|Australia/Melbourne|maryborough|victoria australia au
Douglas|Wyoming, United States of America|42.756|-105.385|America/Denver|douglas|wyoming united states of america us wy usa
Kirkwall|Moray, United Kingdom|58.967|-2.95|Europe/London|kirkwall|moray united kingdom gb uk england scotland wales britain
Lorengau|Manus, Papua New Guinea|-2.032|147.28|Pacific/Port_Moresby|lorengau|manus papua new guinea pg
Eyumojok|Sud-Ouest, Cameroon|5.75|8.983|Africa/Douala|eyumojok|sud ouest cameroon cm
Carnarvon|Northern Cape, South Africa|-30.95|22.133|Africa/Johannesburg|carnarvon|northern cape south africa za
Fderik|Tiris Zemmour, Mauritania|22.679|-12.707|Africa/Nouakchott|fderik|tiris zemmour mauritania mr
Bilibino|Chukchi Autonomous Okrug, Russia|68.05|166.333|Asia/Anadyr|bilibino|chukchi autonomous okrug russia ru
Piggs Peak|Hhohho, Swaziland|-25.961|31.247|Africa/Mbabane|piggs peak|hhohho swaziland sz
Vegreville|Alberta, Canada|53.5|-112.05|America/Edmonton|vegreville|alberta canada ca
Cowra|New South Wales, Australia|-33.83|148.68|Australia/Sydney|cowra|new south wales australia au
Ingeniero Jacobacci|Río Negro, Argentina|-41.3|-69.583|America/Argentina/Salta|ingeniero jacobacci|rio negro argentina ar
Tiksi|Sakha (Yakutia), Russia|71.627|128.835|Asia/Yakutsk|tiksi|sakha yakutia russia ru
Komsomolets|Qostanay, Kazakhstan|53.751|62.05|Asia/Qyzylorda|komsomolets|qostanay kazakhstan kz
Chadron|Nebraska, United States of America|42.828|-103.003|America/Denver|chadron|nebraska united states of america us ne usa
Glarus|Switzerland|47.05|9.067|Europe/Zurich|glarus|switzerland ch
Childress|Texas, United States of America|34.425|-100.214|America/Chicago|childress|texas united states of america us tx usa
Cooma|New South Wales, Australia|-36.24|149.12|Australia/Sydney|cooma|new south wales australia au
Appenzell|Appenzell Innerrhoden, Switzerland|47.333|9.417|Europe/Zurich|appenzell|innerrhoden switzerland ch
Kerema|Gulf, Papua New Guinea|-7.927|145.838|Pacific/Port_Moresby|kerema|gulf papua new guinea pg
Birao|Vakaga, Central African Republic|10.284|22.783|Africa/Bangui|birao|vakaga central african republic cf
Beni Ounif|Béchar, Algeria|32.049|-1.251|Africa/Algiers|beni ounif|bechar algeria dz
Kasempa|North-Western, Zambia|-13.46|25.82|Africa/Lusaka|kasempa|north western zambia zm
Batemans Bay|New South Wales, Australia|-35.69|150.207|Australia/Sydney|batemans bay|new south wales australia au
Lerwick|Aberdeen, United Kingdom|60.15|-1.15|Europe/London|lerwick|aberdeen united kingdom gb uk england scotland wales britain
Vossavangen|Hordaland, Norway|60.63|6.441|Europe/Oslo|vossavangen|hordaland norway no
Okhotsk|Khabarovsk, Russia|59.383|143.217|Asia/Vladivostok|okhotsk|khabarovsk russia ru
Dombarovskiy|Orenburg, Russia|50.755|59.54|Asia/Yekaterinburg|dombarovskiy|orenburg russia ru
Vilyuysk|Sakha (Yakutia), Russia|63.755|121.625|Asia/Yakutsk|vilyuysk|sakha yakutia russia ru
Saravan|Laos|15.716|106.427|Asia/Vientiane|saravan|laos la
Caazapa|Caazapá, Paraguay|-26.2|-56.38|America/Asuncion|caazapa|paraguay py
Norway House|Manitoba, Canada|53.967|-97.833|America/Winnipeg|norway house|manitoba canada ca
Mali|Labe, Guinea|12.084|-12.301|Africa/Conakry|mali|labe guinea gn
Ararat|Victoria, Australia|-37.28|142.91|Australia/Melbourne|ararat|victoria australia au
Stettler|Alberta, Canada|52.333|-112.683|America/Edmonton|stettler|alberta canada ca
Tura|Evenk, Russia|64.283|100.25|Asia/Krasnoyarsk|tura|evenk russia ru
Bethel|Alaska, United States of America|60.793|-161.756|America/Anchorage|bethel|alaska united states of america us ak usa
San Ramon|El Beni, Bolivia|-13.29|-64.71|America/La_Paz|san ramon|el beni bolivia bo
San Quintin|Baja California, Mexico|30.484|-115.95|America/Tijuana|san quintin|baja california mexico mx
Cuencame|Durango, Mexico|24.87|-103.7|America/Monterrey|cuencame|durango mexico mx
Usakos|Erongo, Namibia|-22|15.58|Africa/Windhoek|usakos|erongo namibia na
Mudgee|New South Wales, Australia|-32.59|149.58|Australia/Sydney|mudgee|new south wales australia au
Bulaevo|North Kazakhstan, Kazakhstan|54.905|70.44|Asia/Almaty|bulaevo|north kazakhstan kz
Aqadyr|Qaraghandy, Kazakhstan|48.275|72.86|Asia/Almaty|aqadyr|qaraghandy kazakhstan kz
Qaminis|Benghazi, Libya|31.661|20.015|Africa/Tripoli|qaminis|benghazi libya ly
Queenstown|Otago, New Zealand|-45.03|168.663|Pacific/Auckland|queenstown|otago new zealand nz
Northam|Western Australia, Australia|-31.657|116.653|Australia/Perth|northam|western australia au
La Esperanza|Intibucá, Honduras|14.333|-88.167|America/Tegucigalpa|la esperanza|intibuca honduras hn
Moab|Utah, United States of America|38.574|-109.549|America/Denver|moab|utah united states of america us ut usa
Hohenau|Itapúa, Paraguay|-27.08|-55.75|America/Asuncion|hohenau|itapua paraguay py
Bathurst|New Brunswick, Canada|47.6|-65.65|America/Moncton|bathurst|new brunswick canada ca
28 de Noviembre|Santa Cruz, Argentina|-51.65|-72.3|America/Argentina/Rio_Gallegos|28 de noviembre|santa cruz argentina ar
Kieta|North Solomons, Papua New Guinea|-6.216|155.633|Pacific/Bougainville|kieta|north solomons papua new guinea pg
Olovyannaya|Chita, Russia|50.95|115.567|Asia/Chita|olovyannaya|chita russia ru
Glendive|Montana, United States of America|47.109|-104.71|America/Denver|glendive|montana united states of america us mt usa
Turgay|Qostanay, Kazakhstan|49.626|63.499|Asia/Qyzylorda|turgay|qostanay kazakhstan kz
San Carlos|Santa Cruz, Bolivia|-17.4|-63.73|America/La_Paz|san carlos|santa cruz bolivia bo
Tucumcari|New Mexico, United States of America|35.17|-103.726|America/Denver|tucumcari|new mexico united states of america us nm usa
Polygyros|Kentriki Makedonia, Greece|40.381|23.453|Europe/Athens|polygyros|kentriki makedonia greece gr
Gar|Xizang, China|32.2|79.983|Asia/Shanghai|gar|xizang china cn
Quibala|Cuanza Sul, Angola|-10.73|14.98|Africa/Luanda|quibala|cuanza sul angola ao
Byron Bay|New South Wales, Australia|-28.657|153.613|Australia/Sydney|byron bay|new south wales australia au
Kununurra|Western Australia, Australia|-15.767|128.733|Australia/Perth|kununurra|western australia au
Sisimiut|Qeqqata Kommunia, Greenland|66.95|-53.667|America/Godthab|sisimiut|qeqqata kommunia greenland gl
Lascano|Rocha, Uruguay|-33.67|-54.2|America/Montevideo|lascano|rocha uruguay uy
Ferfer|Hiiraan, Somalia|5.085|45.165|Africa/Mogadishu|ferfer|hiiraan somalia so
New Liskeard|Ontario, Canada|47.5|-79.667|America/Toronto|new liskeard|ontario canada ca
Kalangala|Uganda|-0.309|32.225|Africa/Kampala|kalangala|uganda ug
Kibale|Uganda|0.8|31.067|Africa/Kampala|kibale|uganda ug
Xiangkhoang|Laos|19.334|103.367|Asia/Vientiane|xiangkhoang|laos la
Sarmiento|Chubut, Argentina|-45.6|-69.083|America/Argentina/Catamarca|sarmiento|chubut argentina ar
Huize|Yunnan, China|26.35|103.417|Asia/Shanghai|huize|yunnan china cn
Falfurrias|Texas, United States of America|27.227|-98.145|America/Chicago|falfurrias|texas united states of america us tx usa
Vadsø|Finnmark, Norway|70.097|29.766|Europe/Oslo|vadso|finnmark norway no
Chernyshevskiy|Sakha (Yakutia), Russia|63.013|112.471|Asia/Yakutsk|chernyshevskiy|sakha yakutia russia ru
Combarbala|Coquimbo, Chile|-31.18|-71|America/Santiago|combarbala|coquimbo chile cl
Kachiry|Pavlodar, Kazakhstan|53.08|76.09|Asia/Almaty|kachiry|pavlodar kazakhstan kz
Shar|East Kazakhstan, Kazakhstan|49.6|81.055|Asia/Almaty|shar|east kazakhstan kz
Puerto Baquerizo Moreno|Galápagos, Ecuador|-0.9|-89.6|Pacific/Galapagos|puerto baquerizo moreno|galapagos ecuador ec
Desaguadero|Callao, Peru|-16.565|-69.045|America/Lima|desaguadero|callao peru pe
Teyateyaneng|Berea, Lesotho|-29.153|27.753|Africa/Maseru|teyateyaneng|berea lesotho ls
Meadow Lake|Saskatchewan, Canada|54.13|-108.435|America/Regina|meadow lake|saskatchewan canada ca
Polson|Montana, United States of America|47.688|-114.157|America/Denver|polson|montana united states of america us mt usa
Karasburg|Karas, Namibia|-28.02|18.74|Africa/Windhoek|karasburg|karas namibia na
San Juan del Sur|Nicaragua, Nicaragua|11.25|-85.86|America/Managua|san juan del sur|nicaragua ni
Selfoss|Biskupstungnahreppur, Iceland|63.933|-20.997|Atlantic/Reykjavik|selfoss|biskupstungnahreppur iceland is
McMinns Lagoon|Northern Territory, Australia|-12.533|131.05|Australia/Darwin|mcminns lagoon|northern territory australia au
Homer|Alaska, United States of America|59.643|-151.548|America/Anchorage|homer|alaska united states of america us ak usa
Kapoeta|East Equatoria, South Sudan|4.772|33.59|Africa/Juba|kapoeta|east equatoria south sudan ss
Peace River|Alberta, Canada|56.233|-117.283|America/Edmonton|peace river|alberta canada ca
Punakha|Bhutan|27.633|89.833|Asia/Thimphu|punakha|bhutan bt
Wangdue Prodrang|Wangdi Phodrang, Bhutan|27.433|89.917|Asia/Thimphu|wangdue prodrang|wangdi phodrang bhutan bt
Qasr Farafra|Al Wadi at Jadid, Egypt|27.067|27.967|Africa/Cairo|qasr farafra|al wadi at jadid egypt eg
La Victoria|Alto Paraguay, Paraguay|-22.29|-57.94|America/Asuncion|la victoria|alto paraguay py
Zambezi|North-Western, Zambia|-13.54|23.11|Africa/Lusaka|zambezi|north western zambia zm
Nephi|Utah, United States of America|39.71|-111.835|America/Denver|nephi|utah united states of america us ut usa
Artemovsk|Krasnoyarsk, Russia|54.349|93.436|Asia/Krasnoyarsk|artemovsk|krasnoyarsk russia ru
Ust Kamchatsk|Kamchatka, Russia|56.214|162.435|Asia/Kamchatka|ust kamchatsk|kamchatka russia ru
El Alamein|Matruh, Egypt|30.817|28.95|Africa/Cairo|el alamein|matruh egypt eg
Nieuw Amsterdam|Commewijne, Suriname|5.91|-55.07|America/Paramaribo|nieuw amsterdam|commewijne suriname sr
The Pas|Manitoba, Canada|53.817|-101.233|America/Winnipeg|the pas|manitoba canada ca
Qarqaraly|Qaraghandy, Kazakhstan|49.425|75.465|Asia/Almaty|qarqaraly|qaraghandy kazakhstan kz
Hearst|Ontario, Canada|49.7|-83.667|America/Toronto|hearst|ontario canada ca
Tumut|New South Wales, Australia|-35.31|148.22|Australia/Sydney|tumut|new south wales australia au
Ros Comain|Roscommon, Ireland|53.633|-8.183|Europe/Dublin|ros comain|roscommon ireland ie
Opuwo|Kunene, Namibia|-18.06|13.82|Africa/Windhoek|opuwo|kunene namibia na
Cubal|Benguela, Angola|-13.04|14.24|Africa/Luanda|cubal|benguela angola ao
Pevek|Chukchi Autonomous Okrug, Russia|69.701|170.313|Asia/Anadyr|pevek|chukchi autonomous okrug russia ru
Shira|Khakass, Russia|54.491|89.953|Asia/Krasnoyarsk|shira|khakass russia ru
Creston|British Columbia, Canada|49.1|-116.517|America/Creston|creston|british columbia canada ca
Tranqueras|Rivera, Uruguay|-31.2|-55.75|America/Montevideo|tranqueras|rivera uruguay uy
Turukhansk|Krasnoyarsk, Russia|65.838|87.955|Asia/Krasnoyarsk|turukhansk|krasnoyarsk russia ru
Makhambet|Atyrau, Kazakhstan|47.671|51.58|Asia/Atyrau|makhambet|atyrau kazakhstan kz
Grand Turk|Turks and Caicos Islands|21.466|-71.136|America/Grand_Turk|grand turk|turks and caicos islands tc
Puerto Lempira|Gracias a Dios, Honduras|15.262|-83.772|America/Tegucigalpa|puerto lempira|gracias a dios honduras hn
Funafuti|Tuvalu|-8.517|179.217|Pacific/Funafuti|funafuti|tuvalu tv
Uncia|Potosí, Bolivia|-18.47|-66.57|America/La_Paz|uncia|potosi bolivia bo
Suntar|Sakha (Yakutia), Russia|62.144|117.632|Asia/Yakutsk|suntar|sakha yakutia russia ru
Camargo|Chuquisaca, Bolivia|-20.64|-65.21|America/La_Paz|camargo|chuquisaca bolivia bo
Tula|Tamaulipas, Mexico|23|-99.72|America/Monterrey|tula|tamaulipas mexico mx
Bagdarin|Buryat, Russia|54.433|113.6|Asia/Irkutsk|bagdarin|buryat russia ru
Klaksvik|Eysturoyar, Faroe Islands|62.237|-6.539|Atlantic/Faroe|klaksvik|eysturoyar faroe islands fo
Cobram|Victoria, Australia|-35.92|145.65|Australia/Melbourne|cobram|victoria australia au
Bansang|Maccarthy Island, The Gambia|13.434|-14.65|Africa/Banjul|bansang|maccarthy island the gambia gm
Palikir|Federated States of Micronesia|6.917|158.15|Pacific/Pohnpei|palikir|federated states of micronesia fm
Sangar|Sakha (Yakutia), Russia|63.924|127.474|Asia/Yakutsk|sangar|sakha yakutia russia ru
Betanzos|Potosí, Bolivia|-19.56|-65.45|America/La_Paz|betanzos|potosi bolivia bo
Marathon|Ontario, Canada|48.75|-86.367|America/Toronto|marathon|ontario canada ca
Scone|New South Wales, Australia|-32.08|150.85|Australia/Sydney|scone|new south wales australia au
Stawell|Victoria, Australia|-37.06|142.76|Australia/Melbourne|stawell|victoria australia au
Makarov|Sakhalin, Russia|48.634|142.8|Asia/Sakhalin|makarov|sakhalin russia ru
Sioux Lookout|Ontario, Canada|50.263|-91.917|America/Winnipeg|sioux lookout|ontario canada ca
Otavi|Otjozondjupa, Namibia|-19.64|17.342|Africa/Windhoek|otavi|otjozondjupa namibia na
Roma|Queensland, Australia|-26.559|148.791|Australia/Brisbane|roma|queensland australia au
Berri|South Australia, Australia|-34.283|140.6|Australia/Adelaide|berri|south australia au
Bar Harbor|Maine, United States of America|44.388|-68.204|America/New_York|bar harbor|maine united states of america us me usa
Abra Pampa|Jujuy, Argentina|-22.717|-65.7|America/Argentina/Jujuy|abra pampa|jujuy argentina ar
Aktau|Mangghystau, Kazakhstan|43.623|51.237|Asia/Aqtau|aktau|mangghystau kazakhstan kz
Wonthaggi|Victoria, Australia|-38.609|145.59|Australia/Melbourne|wonthaggi|victoria australia au
Victorica|La Pampa, Argentina|-36.216|-65.45|America/Argentina/Salta|victorica|la pampa argentina ar
Willcox|Arizona, United States of America|32.253|-109.831|America/Phoenix|willcox|arizona united states of america us az usa
Cochrane|Ontario, Canada|49.067|-81.017|America/Toronto|cochrane|ontario canada ca
Cochrane|Aisén del General Carlos Ibáñez del Campo, Chile|-47.266|-72.55|America/Coyhaique|cochrane|aisen del general carlos ibanez campo chile cl
Ilulissat|Qaasuitsup Kommunia, Greenland|69.217|-51.1|America/Godthab|ilulissat|qaasuitsup kommunia greenland gl
La Paz|Mendoza, Argentina|-33.466|-67.55|America/Argentina/Mendoza|la paz|mendoza argentina ar
Biloela|Queensland, Australia|-24.394|150.496|Australia/Brisbane|biloela|queensland australia au
Qusmuryn|Qostanay, Kazakhstan|52.458|64.6|Asia/Qyzylorda|qusmuryn|qostanay kazakhstan kz
Liverpool|Nova Scotia, Canada|44.04|-64.72|America/Halifax|liverpool|nova scotia canada ca
Kindersley|Saskatchewan, Canada|51.467|-109.133|America/Regina|kindersley|saskatchewan canada ca
Mitla|Oaxaca, Mexico|16.917|-96.4|America/Mexico_City|mitla|oaxaca mexico mx
Happy Valley - Goose Bay|Newfoundland and Labrador, Canada|53.3|-60.3|America/Goose_Bay|happy valley goose bay|newfoundland and labrador canada ca
La Cruz|Guanacaste, Costa Rica|11.07|-85.63|America/Costa_Rica|la cruz|guanacaste costa rica cr
Attapu|Laos|14.808|106.839|Asia/Vientiane|attapu|laos la
Bekiy|Toliary, Madagascar|-24.216|45.317|Indian/Antananarivo|bekiy|toliary madagascar mg
Comandante Fontana|Formosa, Argentina|-25.333|-59.683|America/Argentina/Cordoba|comandante fontana|formosa argentina ar
Bayghanin|Aqtöbe, Kazakhstan|48.692|55.874|Asia/Aqtobe|bayghanin|aqtobe kazakhstan kz
El Maiten|Chubut, Argentina|-42.05|-71.167|America/Argentina/Catamarca|el maiten|chubut argentina ar
Batagay|Sakha (Yakutia), Russia|67.656|134.635|Asia/Vladivostok|batagay|sakha yakutia russia ru
Kyaukphyu|Rakhine, Myanmar|19.429|93.549|Asia/Rangoon|kyaukphyu|rakhine myanmar mm
Goodland|Kansas, United States of America|39.348|-101.711|America/Denver|goodland|kansas united states of america us ks usa
Goondiwindi|New South Wales, Australia|-28.555|150.325|Australia/Brisbane|goondiwindi|new south wales australia au
Sokolo|Ségou, Mali|14.734|-6.133|Africa/Bamako|sokolo|segou mali ml
Bishop|California, United States of America|37.364|-118.394|America/Los_Angeles|bishop|california united states of america us ca usa
Black River|Saint Elizabeth, Jamaica|18.031|-77.852|America/Jamaica|black river|st elizabeth jamaica jm
Melville|Saskatchewan, Canada|50.933|-102.8|America/Regina|melville|saskatchewan canada ca
Poffader|Northern Cape, South Africa|-29.133|19.383|Africa/Johannesburg|poffader|northern cape south africa za
Dillon|Montana, United States of America|45.216|-112.684|America/Denver|dillon|montana united states of america us mt usa
San Javier|Santa Cruz, Bolivia|-16.29|-62.5|America/La_Paz|san javier|santa cruz bolivia bo
Omsukchan|Maga Buryatdan, Russia|62.533|155.8|Asia/Magadan|omsukchan|maga buryatdan russia ru
Svolvær|Nordland, Norway|68.233|14.567|Europe/Oslo|svolvaer|nordland norway no
Osakarovka|Qaraghandy, Kazakhstan|50.58|72.57|Asia/Almaty|osakarovka|qaraghandy kazakhstan kz
Apolo|La Paz, Bolivia|-14.72|-68.42|America/La_Paz|apolo|la paz bolivia bo
Novyy Uoyin|Buryat, Russia|56.135|111.734|Asia/Irkutsk|novyy uoyin|buryat russia ru
Ndende|Ngounié, Gabon|-2.383|11.383|Africa/Libreville|ndende|ngounie gabon ga
Bensonville|Montserrado, Liberia|6.433|-10.6|Africa/Monrovia|bensonville|bentol montserrado liberia lr
Forbes|New South Wales, Australia|-33.39|148.02|Australia/Sydney|forbes|new south wales australia au
Brus Laguna|Gracias a Dios, Honduras|15.75|-84.48|America/Tegucigalpa|brus laguna|gracias a dios honduras hn
Xinguara|Pará, Brazil|-7.101|-49.948|America/Belem|xinguara|para brazil br
Araouane|Timbuktu, Mali|18.9|-3.53|Africa/Bamako|araouane|timbuktu mali ml
Manjimup|Western Australia, Australia|-34.233|116.15|Australia/Perth|manjimup|western australia au
San Antonio de los Cobres|Salta, Argentina|-24.183|-66.35|America/Argentina/Salta|san antonio de los cobres|salta argentina ar
Mitzik|Wouleu-Ntem, Gabon|0.784|11.567|Africa/Libreville|mitzik|wouleu ntem gabon ga
Mayumba|Nyanga, Gabon|-3.417|10.65|Africa/Libreville|mayumba|nyanga gabon ga
Narrogin|Western Australia, Australia|-32.933|117.167|Australia/Perth|narrogin|western australia au
Proserpine|Queensland, Australia|-20.416|148.583|Australia/Brisbane|proserpine|queensland australia au
Hardin|Montana, United States of America|45.732|-107.612|America/Denver|hardin|montana united states of america us mt usa
Zholymbet|Aqmola, Kazakhstan|51.75|71.71|Asia/Almaty|zholymbet|aqmola kazakhstan kz
St-Augustin|Québec, Canada|51.242|-58.647|America/Blanc-Sablon|st augustin|quebec canada ca
Grevenmacher|Luxembourg|49.7|6.333|Europe/Luxembourg|grevenmacher|luxembourg lu
Wabag|Enga, Papua New Guinea|-5.49|143.718|Pacific/Port_Moresby|wabag|enga papua new guinea pg
Deer Lake|Newfoundland and Labrador, Canada|49.174|-57.427|America/St_Johns|deer lake|newfoundland and labrador canada ca
Mbe|Nord, Cameroon|7.85|13.6|Africa/Douala|mbe|nord cameroon cm
Witu|Coast, Kenya|-2.38|40.43|Africa/Nairobi|witu|coast kenya ke
Kerma|Northern, Sudan|19.634|30.417|Africa/Khartoum|kerma|northern sudan sd
Tobol|Qostanay, Kazakhstan|52.698|62.575|Asia/Qyzylorda|tobol|qostanay kazakhstan kz
Ely|Nevada, United States of America|39.247|-114.888|America/Los_Angeles|ely|nevada united states of america us nv usa
Shonzhy|Almaty, Kazakhstan|43.542|79.47|Asia/Almaty|shonzhy|almaty kazakhstan kz
Vitim|Sakha (Yakutia), Russia|59.451|112.558|Asia/Yakutsk|vitim|sakha yakutia russia ru
Kimhyonggwon|Ryanggang, North Korea|40.818|128.155|Asia/Pyongyang|kimhyonggwon|ryanggang north korea kp
Sapouy|Ziro, Burkina Faso|11.554|-1.774|Africa/Ouagadougou|sapouy|ziro burkina faso bf
Esperanza|Sonora, Mexico|27.58|-109.93|America/Hermosillo|esperanza|sonora mexico mx
Hay River|Northwest Territories, Canada|60.85|-115.7|America/Yellowknife|hay river|northwest territories canada ca
Perito Moreno|Santa Cruz, Argentina|-46.6|-70.933|America/Argentina/Rio_Gallegos|perito moreno|santa cruz argentina ar
Windsor|Nova Scotia, Canada|44.981|-64.129|America/Halifax|windsor|nova scotia canada ca
Vergara|Treinta y Tres, Uruguay|-32.93|-53.95|America/Montevideo|vergara|treinta y tres uruguay uy
Deer Lake|Ontario, Canada|52.617|-94.067|America/Winnipeg|deer lake|ontario canada ca
Mt. Shasta|California, United States of America|41.31|-122.309|America/Los_Angeles|mt shasta|california united states of america us ca usa
Teli|Tuva, Russia|51.033|90.233|Asia/Krasnoyarsk|teli|tuva russia ru
Ulaan-Uul|Dornogovi, Mongolia|44.334|111.233|Asia/Ulaanbaatar|ulaan uul|dornogovi mongolia mn
Manica|Mozambique|-18.97|32.88|Africa/Maputo|manica|mozambique mz
Cherskiy|Sakha (Yakutia), Russia|68.75|161.33|Asia/Srednekolymsk|cherskiy|sakha yakutia russia ru
Santo Tomas|Cusco, Peru|-14.46|-72.08|America/Lima|santo tomas|cusco peru pe
Golela|Shiselweni, Swaziland|-27.296|31.9|Africa/Mbabane|golela|shiselweni swaziland sz
Seymour|Victoria, Australia|-37.034|145.127|Australia/Melbourne|seymour|victoria australia au
Ely|Minnesota, United States of America|47.9|-91.826|America/Chicago|ely|minnesota united states of america us mn usa
Palana|Kamchatka, Russia|59.084|159.95|Asia/Kamchatka|palana|kamchatka russia ru
Rosario|San Pedro, Paraguay|-24.42|-57.1|America/Asuncion|rosario|san pedro paraguay py
Brownsweg|Brokopondo, Suriname|5.02|-55.17|America/Paramaribo|brownsweg|brokopondo suriname sr
Zyryanka|Sakha (Yakutia), Russia|65.736|150.89|Asia/Srednekolymsk|zyryanka|sakha yakutia russia ru
Atikokan|Ontario, Canada|48.75|-91.617|America/Atikokan|atikokan|ontario canada ca
De Kastri|Khabarovsk, Russia|51.467|140.783|Asia/Vladivostok|de kastri|khabarovsk russia ru
Finnsnes|Troms, Norway|69.241|18.009|Europe/Oslo|finnsnes|troms norway no
Merimbula|New South Wales, Australia|-36.9|149.9|Australia/Sydney|merimbula|new south wales australia au
Georgetown|Maccarthy Island, The Gambia|13.551|-14.767|Africa/Banjul|georgetown|maccarthy island the gambia gm
Dehibat|Tataouine, Tunisia|32.017|10.7|Africa/Tunis|dehibat|tataouine tunisia tn
Ciudad Cortes|Puntarenas, Costa Rica|8.96|-83.53|America/Costa_Rica|ciudad cortes|puntarenas costa rica cr
Chapaev|West Kazakhstan, Kazakhstan|50.191|51.145|Asia/Oral|chapaev|west kazakhstan kz
Jasper|Alberta, Canada|52.883|-118.083|America/Edmonton|jasper|alberta canada ca
Gaspe|Québec, Canada|48.837|-64.493|America/Montreal|gaspe|quebec canada ca
Santa Barbara|Bío-Bío, Chile|-37.67|-72.02|America/Santiago|santa barbara|bio chile cl
Tennant Creek|Northern Territory, Australia|-19.65|134.2|Australia/Darwin|tennant creek|northern territory australia au
Srednekolymsk|Sakha (Yakutia), Russia|67.45|153.71|Asia/Srednekolymsk|srednekolymsk|sakha yakutia russia ru
Magdalena|El Beni, Bolivia|-13.26|-64.053|America/La_Paz|magdalena|el beni bolivia bo
Qazaly|Qyzylorda, Kazakhstan|45.763|62.108|Asia/Qyzylorda|qazaly|qyzylorda kazakhstan kz
La Ronge|Saskatchewan, Canada|55.1|-105.3|America/Regina|la ronge|saskatchewan canada ca
Ouadda|Haute-Kotto, Central African Republic|8.067|22.4|Africa/Bangui|ouadda|haute kotto central african republic cf
Darregueira|Ciudad de Buenos Aires, Argentina|-37.7|-63.167|America/Argentina/Buenos_Aires|darregueira|ciudad de buenos aires argentina ar
Barrow|Alaska, United States of America|71.291|-156.789|America/Anchorage|barrow|alaska united states of america us ak usa
Kaberamaido|Uganda|1.739|33.159|Africa/Kampala|kaberamaido|uganda ug
Ugolnye Kopi|Chukchi Autonomous Okrug, Russia|64.733|177.7|Asia/Anadyr|ugolnye kopi|ugolnyye chukchi autonomous okrug russia ru
Smithton|Tasmania, Australia|-40.833|145.117|Australia/Hobart|smithton|tasmania australia au
Lukulu|Western, Zambia|-14.39|23.24|Africa/Lusaka|lukulu|western zambia zm
Gander|Newfoundland and Labrador, Canada|48.95|-54.55|America/St_Johns|gander|newfoundland and labrador canada ca
Vanhynsdorp|Western Cape, South Africa|-31.617|18.733|Africa/Johannesburg|vanhynsdorp|western cape south africa za
Ligonha|Nampula, Mozambique|-15.176|37.74|Africa/Maputo|ligonha|nampula mozambique mz
Puerto Deseado|Santa Cruz, Argentina|-47.75|-65.9|America/Argentina/Rio_Gallegos|puerto deseado|santa cruz argentina ar
Krasnogorsk|Sakhalin, Russia|48.462|142.09|Asia/Sakhalin|krasnogorsk|sakhalin russia ru
Bol|Lac, Chad|13.459|14.715|Africa/Ndjamena|bol|lac chad td
Mopipi|Central, Botswana|-21.18|24.88|Africa/Gaborone|mopipi|central botswana bw
Salmon|Idaho, United States of America|45.176|-113.895|America/Boise|salmon|idaho united states of america us id usa
Valdez|Alaska, United States of America|61.136|-146.348|America/Anchorage|valdez|alaska united states of america us ak usa
Sebba|Yagha, Burkina Faso|13.436|0.53|Africa/Ouagadougou|sebba|yagha burkina faso bf
Zhigansk|Sakha (Yakutia), Russia|66.77|123.371|Asia/Yakutsk|zhigansk|sakha yakutia russia ru
Fort Shevchenko|Mangghystau, Kazakhstan|44.517|50.267|Asia/Aqtau|ft shevchenko|mangghystau kazakhstan kz
Channel-Port aux Basques|Newfoundland and Labrador, Canada|47.567|-59.15|America/St_Johns|channel port aux basques|newfoundland and labrador canada ca
Louang Namtha|Laos|20.95|101.417|Asia/Vientiane|louang namtha|laos la
Quime|La Paz, Bolivia|-16.98|-67.22|America/La_Paz|quime|la paz bolivia bo
Qaqortoq|Kommune Kujalleq, Greenland|60.729|-46.036|America/Godthab|qaqortoq|kommune kujalleq greenland gl
Fort Chipewyan|Alberta, Canada|58.717|-111.15|America/Edmonton|ft chipewyan|alberta canada ca
Groningen|Saramacca, Suriname|5.797|-55.481|America/Paramaribo|groningen|saramacca suriname sr
Khatanga|Taymyr, Russia|72.041|102.465|Asia/Krasnoyarsk|khatanga|taymyr russia ru
Derby|Western Australia, Australia|-17.3|123.967|Australia/Perth|derby|western australia au
Caballococha|Loreto, Peru|-3.916|-70.508|America/Lima|caballococha|loreto peru pe
Thermopolis|Wyoming, United States of America|43.646|-108.215|America/Denver|thermopolis|wyoming united states of america us wy usa
Mekambo|Ogooué-Ivindo, Gabon|1.017|13.933|Africa/Libreville|mekambo|ogooue ivindo gabon ga
Glasgow|Montana, United States of America|48.184|-106.635|America/Denver|glasgow|montana united states of america us mt usa
Katanning|Western Australia, Australia|-33.7|117.55|Australia/Perth|katanning|western australia au
Anna Regina|Cuyuni-Mazaruni, Guyana|7.27|-58.5|America/Guyana|anna regina|cuyuni mazaruni guyana gy
Buur Gaabo|Jubbada Hoose, Somalia|-1.201|41.852|Africa/Mogadishu|buur gaabo|jubbada hoose somalia so
Mobridge|South Dakota, United States of America|45.54|-100.435|America/Chicago|mobridge|south dakota united states of america us sd usa
Luangwa|Tete, Mozambique|-15.62|30.41|Africa/Lusaka|luangwa|tete mozambique mz
Ust Maya|Sakha (Yakutia), Russia|60.457|134.543|Asia/Khandyga|ust maya|sakha yakutia russia ru
In Amguel|Tamanghasset, Algeria|23.694|5.165|Africa/Algiers|in amguel|tamanghasset algeria dz
Central Coast|New South Wales, Australia|-33.42|151.3|Australia/Sydney|central coast|new south wales australia au
Charagua|Santa Cruz, Bolivia|-19.8|-63.22|America/La_Paz|charagua|santa cruz bolivia bo
Inuvik|Northwest Territories, Canada|68.35|-133.7|America/Inuvik|inuvik|northwest territories canada ca
Nome|Alaska, United States of America|64.506|-165.406|America/Nome|nome|alaska united states of america us ak usa
Taoudenni|Timbuktu, Mali|22.667|-3.983|Africa/Bamako|taoudenni|timbuktu mali ml
Digby|Nova Scotia, Canada|44.623|-65.76|America/Halifax|digby|nova scotia canada ca
San Lorenzo|Tarija, Bolivia|-21.48|-64.77|America/La_Paz|san lorenzo|tarija bolivia bo
Qal eh-ye Now|Badghis, Afghanistan|34.983|63.133|Asia/Kabul|qal eh ye now|badghis afghanistan af
Saranpaul|Khanty-Mansiy, Russia|64.25|60.97|Asia/Yekaterinburg|saranpaul|khanty mansiy russia ru
Mandalgovi|Dundgovi, Mongolia|45.75|106.266|Asia/Ulaanbaatar|mandalgovi|dundgovi mongolia mn
Mabaruma|Barima-Waini, Guyana|8.2|-59.78|America/Guyana|mabaruma|barima waini guyana gy
General Conesa|Río Negro, Argentina|-40.1|-64.433|America/Argentina/Salta|general conesa|rio negro argentina ar
Lac La Biche|Alberta, Canada|54.772|-111.965|America/Edmonton|lac la biche|alberta canada ca
Samaipata|Santa Cruz, Bolivia|-18.18|-63.77|America/La_Paz|samaipata|santa cruz bolivia bo
Pampa del Infierno|Chaco, Argentina|-26.517|-61.167|America/Argentina/Cordoba|pampa del infierno|chaco argentina ar
Seward|Alaska, United States of America|60.126|-149.47|America/Anchorage|seward|alaska united states of america us ak usa
La Paloma|Rocha, Uruguay|-34.67|-54.17|America/Montevideo|la paloma|rocha uruguay uy
Bongandanga|Équateur, Congo (Kinshasa)|1.51|21.05|Africa/Kinshasa|bongandanga|equateur congo kinshasa cd
Longreach|Queensland, Australia|-23.45|144.25|Australia/Brisbane|longreach|queensland australia au
Lillooet|British Columbia, Canada|50.684|-121.933|America/Vancouver|lillooet|british columbia canada ca
Kotzebue|Alaska, United States of America|66.899|-162.597|America/Nome|kotzebue|alaska united states of america us ak usa
Kanab|Utah, United States of America|37.047|-112.525|America/Denver|kanab|utah united states of america us ut usa
Villalonga|Ciudad de Buenos Aires, Argentina|-39.883|-62.583|America/Argentina/Buenos_Aires|villalonga|ciudad de buenos aires argentina ar
Weipa|Queensland, Australia|-12.667|141.867|Australia/Brisbane|weipa|queensland australia au
Mongbwalu|Orientale, Congo (Kinshasa)|1.95|30.033|Africa/Lubumbashi|mongbwalu|orientale congo kinshasa cd
Kailu|Nei Mongol, China|43.584|121.2|Asia/Shanghai|kailu|nei mongol china cn
Ygatimi|Canindeyú, Paraguay|-24.08|-55.5|America/Asuncion|ygatimi|canindeyu paraguay py
Abai|Caazapá, Paraguay|-26.03|-55.94|America/Asuncion|abai|caazapa paraguay py
Sinnamary|Guinaa, France|5.38|-52.96|America/Cayenne|sinnamary|guinaa france gf
Montpelier|Idaho, United States of America|42.323|-111.297|America/Boise|montpelier|idaho united states of america us id usa
George Town|Cayman Islands|19.28|-81.33|America/Cayman|george town|cayman islands ky
Port Burwell|Newfoundland and Labrador, Canada|60.266|-64.741|America/Goose_Bay|port burwell|newfoundland and labrador canada ca
Arroyos y Esteros|Cordillera, Paraguay|-25.05|-57.09|America/Asuncion|arroyos y esteros|cordillera paraguay py
Kerewan|Lower River, The Gambia|13.494|-16.095|Africa/Banjul|kerewan|lower river the gambia gm
Hlatikulu|Shiselweni, Swaziland|-27|31.417|Africa/Mbabane|hlatikulu|shiselweni swaziland sz
Barclayville|GrandKru, Liberia|4.8|-8.167|Africa/Monrovia|barclayville|grandkru liberia lr
Clare|South Australia, Australia|-33.833|138.6|Australia/Adelaide|clare|south australia au
Kirkenes|Finnmark, Norway|69.725|30.052|Europe/Oslo|kirkenes|finnmark norway no
Tonantins|Amazonas, Brazil|-2.873|-67.802|America/Manaus|tonantins|amazonas brazil br
Entre Rios|Tarija, Bolivia|-21.53|-64.19|America/La_Paz|entre rios|tarija bolivia bo
Newman|Western Australia, Australia|-23.367|119.733|Australia/Perth|newman|western australia au
Chapleau|Ontario, Canada|47.834|-83.4|America/Toronto|chapleau|ontario canada ca
Nautla|Veracruz, Mexico|20.217|-96.783|America/Mexico_City|nautla|veracruz mexico mx
Mistassini|Québec, Canada|50.417|-73.867|America/Montreal|mistassini|quebec canada ca
Burns Lake|British Columbia, Canada|54.217|-125.767|America/Vancouver|burns lake|british columbia canada ca
Aigua|Maldonado, Uruguay|-34.2|-54.75|America/Montevideo|aigua|maldonado uruguay uy
Rørvik|Nord-Trøndelag, Norway|64.868|11.205|Europe/Oslo|rorvik|nord trondelag norway no
Yomou|Nzerekore, Guinea|7.57|-9.27|Africa/Conakry|yomou|nzerekore guinea gn
Rivercess|River Cess, Liberia|5.465|-9.578|Africa/Monrovia|rivercess|river cess liberia lr
Chumbicha|Catamarca, Argentina|-28.867|-66.233|America/Argentina/Catamarca|chumbicha|catamarca argentina ar
Mkokotoni|Kaskazini-Unguja, Tanzania|-5.879|39.26|Africa/Dar_es_Salaam|mkokotoni|kaskazini unguja tanzania tz
Garoowe|Nugaal, Somalia|8.4|48.5|Africa/Mogadishu|garoowe|nugaal somalia so
Huasco|Atacama, Chile|-28.47|-71.22|America/Santiago|huasco|atacama chile cl
Shelburne|Nova Scotia, Canada|43.766|-65.319|America/Halifax|shelburne|nova scotia canada ca
Parowan|Utah, United States of America|37.843|-112.827|America/Denver|parowan|utah united states of america us ut usa
Rarotonga|Cook Islands|-21.25|-159.75|Pacific/Rarotonga|rarotonga|cook islands ck
Gobernador Gregores|Santa Cruz, Argentina|-48.767|-70.25|America/Argentina/Rio_Gallegos|gobernador gregores|santa cruz argentina ar
Chokurdakh|Sakha (Yakutia), Russia|70.618|147.895|Asia/Srednekolymsk|chokurdakh|sakha yakutia russia ru
Nelson House|Manitoba, Canada|55.8|-98.85|America/Winnipeg|nelson house|manitoba canada ca
Nata|Central, Botswana|-20.209|26.19|Africa/Gaborone|nata|central botswana bw
Bourke|New South Wales, Australia|-30.1|145.933|Australia/Sydney|bourke|new south wales australia au
Fuerte Olimpo|Alto Paraguay, Paraguay|-21.07|-57.9|America/Asuncion|fuerte olimpo|alto paraguay py
Mezen|Arkhangel'sk, Russia|65.852|44.24|Europe/Moscow|mezen|arkhangelsk russia ru
Palopo|Sulawesi Selatan, Indonesia|-3.1|120.236|Asia/Makassar|palopo|sulawesi selatan indonesia id
Wallaroo|South Australia, Australia|-33.933|137.633|Australia/Adelaide|wallaroo|south australia au
Jose Batlle y Ordonez|Lavalleja, Uruguay|-33.47|-55.12|America/Montevideo|jose batlle y ordonez|lavalleja uruguay uy
Baltasar Brum|Artigas, Uruguay|-30.73|-57.32|America/Montevideo|baltasar brum|artigas uruguay uy
Baures|El Beni, Bolivia|-13.58|-63.58|America/La_Paz|baures|el beni bolivia bo
Severo Kurilsk|Sakhalin, Russia|50.69|156.085|Asia/Srednekolymsk|severo kurilsk|sakhalin russia ru
Rankin Inlet|Nunavut, Canada|62.817|-92.095|America/Rankin_Inlet|rankin inlet|nunavut canada ca
Athabasca|Alberta, Canada|54.717|-113.267|America/Edmonton|athabasca|alberta canada ca
Uspallata|Mendoza, Argentina|-32.593|-69.346|America/Argentina/Mendoza|uspallata|mendoza argentina ar
El Dorado|Bolívar, Venezuela|6.733|-61.633|America/Caracas|el dorado|bolivar venezuela ve
Puerto Williams|Magallanes y Antártica Chilena, Chile|-54.933|-67.617|America/Punta_Arenas|puerto williams|magallanes y antartica chilena chile cl
Karungu|Nyanza, Kenya|-0.85|34.15|Africa/Nairobi|karungu|nyanza kenya ke
Yuscaran|El Paraíso, Honduras|13.944|-86.851|America/Tegucigalpa|yuscaran|el paraiso honduras hn
Maria Elena|Antofagasta, Chile|-22.35|-69.67|America/Santiago|maria elena|antofagasta chile cl
Maradah|Ajdabiya, Libya|29.234|19.217|Africa/Tripoli|maradah|ajdabiya libya ly
Tarabuco|Chuquisaca, Bolivia|-19.18|-64.92|America/La_Paz|tarabuco|chuquisaca bolivia bo
Coroico|La Paz, Bolivia|-16.19|-67.72|America/La_Paz|coroico|la paz bolivia bo
Dondo|Cuanza Norte, Angola|-9.69|14.43|Africa/Luanda|dondo|cuanza norte angola ao
Jurado|Chocó, Colombia|7.122|-77.756|America/Bogota|jurado|choco colombia co
Puerto San Julian|Santa Cruz, Argentina|-49.3|-67.717|America/Argentina/Rio_Gallegos|puerto san julian|santa cruz argentina ar
Sohano|North Solomons, Papua New Guinea|-5.43|154.671|Pacific/Bougainville|sohano|north solomons papua new guinea pg
Prudhoe Bay|Alaska, United States of America|70.292|-148.669|America/Anchorage|prudhoe bay|alaska united states of america us ak usa
Boffa|Boke, Guinea|10.185|-14.043|Africa/Conakry|boffa|boke guinea gn
Saryshaghan|Qaraghandy, Kazakhstan|46.12|73.619|Asia/Almaty|saryshaghan|qaraghandy kazakhstan kz
Maltahöhe|Hardap, Namibia|-24.84|16.94|Africa/Windhoek|maltahohe|hardap namibia na
Muconda|Lunda Sul, Angola|-10.6|21.32|Africa/Luanda|muconda|lunda sul angola ao
Gimli|Manitoba, Canada|50.633|-97|America/Winnipeg|gimli|manitoba canada ca
Lead|South Dakota, United States of America|44.351|-103.766|America/Denver|lead|south dakota united states of america us sd usa
Nauta|Loreto, Peru|-4.57|-73.78|America/Lima|nauta|loreto peru pe
Port Hardy|British Columbia, Canada|50.717|-127.5|America/Vancouver|port hardy|british columbia canada ca
Tolten|La Araucanía, Chile|-39.217|-73.212|America/Santiago|tolten|la araucania chile cl
Padilla|Chuquisaca, Bolivia|-19.3|-64.31|America/La_Paz|padilla|chuquisaca bolivia bo
Nagchu|Xizang, China|31.48|92.05|Asia/Shanghai|nagchu|xizang china cn
Mariscal Estigarribia|Boquerón, Paraguay|-22.03|-60.61|America/Asuncion|mariscal estigarribia|jose f boqueron paraguay py
Egvekinot|Chukchi Autonomous Okrug, Russia|66.322|-179.184|Asia/Anadyr|egvekinot|chukchi autonomous okrug russia ru
Al Qunaytirah|Golan, Syria|33.126|35.824|Asia/Damascus|al qunaytirah|golan syria sy
Donegal|Ireland|54.65|-8.117|Europe/Dublin|donegal|ireland ie
Mwenga|Sud-Kivu, Congo (Kinshasa)|-3.038|28.433|Africa/Lubumbashi|mwenga|sud kivu congo kinshasa cd
El Manteco|Bolívar, Venezuela|7.35|-62.533|America/Caracas|el manteco|bolivar venezuela ve
Stanley|Falkland Islands|-51.7|-57.85|Atlantic/Stanley|stanley|falkland islands fk
Sauðárkrókur|Akrahreppur, Iceland|65.746|-19.639|Atlantic/Reykjavik|saudarkrokur|akrahreppur iceland is
Sorata|La Paz, Bolivia|-15.79|-68.66|America/La_Paz|sorata|la paz bolivia bo
Wiarton|Ontario, Canada|44.734|-81.133|America/Toronto|wiarton|ontario canada ca
Wawa|Ontario, Canada|48|-84.783|America/Toronto|wawa|ontario canada ca
White Sulphur Springs|West Virginia, United States of America|37.794|-80.303|America/New_York|white sulphur springs|west virginia united states of america us wv usa
Hokitika|West Coast, New Zealand|-42.726|170.968|Pacific/Auckland|hokitika|west coast new zealand nz
Pozo Colorado|Presidente Hayes, Paraguay|-23.43|-58.86|America/Asuncion|pozo colorado|presidente hayes paraguay py
Apalachicola|Florida, United States of America|29.726|-84.993|America/New_York|apalachicola|florida united states of america us fl usa
Biggar|Saskatchewan, Canada|52.05|-107.983|America/Regina|biggar|saskatchewan canada ca
Orocue|Casanare, Colombia|4.795|-71.34|America/Bogota|orocue|casanare colombia co
Kitty Hawk|North Carolina, United States of America|36.077|-75.705|America/New_York|kitty hawk|north carolina united states of america us nc usa
Onverwacht|Para, Suriname|5.6|-55.2|America/Paramaribo|onverwacht|para suriname sr
Roura|Guinaa, France|4.73|-52.33|America/Cayenne|roura|guinaa france gf
Merredin|Western Australia, Australia|-31.483|118.267|Australia/Perth|merredin|western australia au
Mejillones|Antofagasta, Chile|-23.1|-70.45|America/Santiago|mejillones|antofagasta chile cl
Evensk|Maga Buryatdan, Russia|61.95|159.233|Asia/Magadan|evensk|maga buryatdan russia ru
Gila Bend|Arizona, United States of America|32.95|-112.725|America/Phoenix|gila bend|arizona united states of america us az usa
Port Douglas|Queensland, Australia|-16.485|145.459|Australia/Brisbane|port douglas|queensland australia au
Konza|Rift Valley, Kenya|-1.75|37.12|Africa/Nairobi|konza|rift valley kenya ke
Puerto Villamil|Galápagos, Ecuador|-0.933|-91.017|Pacific/Galapagos|puerto villamil|galapagos ecuador ec
Tonopah|Nevada, United States of America|38.067|-117.229|America/Los_Angeles|tonopah|nevada united states of america us nv usa
Bordertown|South Australia, Australia|-36.316|140.767|Australia/Adelaide|bordertown|south australia au
Leikanger|Sogn og Fjordane, Norway|61.183|6.85|Europe/Oslo|leikanger|hermansverk sogn og fjordane norway no
Plumtree|Matabeleland South, Zimbabwe|-20.48|27.82|Africa/Harare|plumtree|matabeleland south zimbabwe zw
Marka|Shabeellaha Hoose, Somalia|1.777|44.853|Africa/Mogadishu|marka|shabeellaha hoose somalia so
Katwe|Kasese, Uganda|-0.13|29.92|Africa/Kampala|katwe|kasese uganda ug
Ísafjörður|Vestfirðir, Iceland|66.083|-23.15|Atlantic/Reykjavik|isafjordur|vestfirdir iceland is
Amapa|Amapá, Brazil|2.05|-50.8|America/Belem|amapa|brazil br
Lehututu|Kgalagadi, Botswana|-23.97|21.87|Africa/Gaborone|lehututu|kgalagadi botswana bw
Unalaska|Alaska, United States of America|53.869|-166.532|America/Nome|unalaska|alaska united states of america us ak usa
Bukachacha|Chita, Russia|52.983|116.917|Asia/Chita|bukachacha|chita russia ru
Abuna|Rondônia, Brazil|-9.695|-65.36|America/Porto_Velho|abuna|rondonia brazil br
Saskylakh|Sakha (Yakutia), Russia|71.917|114.083|Asia/Yakutsk|saskylakh|sakha yakutia russia ru
Hudson Bay|Saskatchewan, Canada|52.85|-102.383|America/Regina|hudson bay|saskatchewan canada ca
Charleville|Queensland, Australia|-26.4|146.25|Australia/Brisbane|charleville|queensland australia au
Westport|West Coast, New Zealand|-41.774|171.567|Pacific/Auckland|westport|west coast new zealand nz
Yazdan|South Khorasan, Iran|33.506|60.894|Asia/Tehran|yazdan|south khorasan iran ir
Coro Coro|La Paz, Bolivia|-17.17|-68.45|America/La_Paz|coro coro|la paz bolivia bo
Taedong|P'yongan-bukto, North Korea|40.617|125.45|Asia/Pyongyang|taedong|pyongan bukto north korea kp
Arviat|Nunavut, Canada|61.109|-94.059|America/Rankin_Inlet|arviat|nunavut canada ca
Paamiut|Kommuneqarfik Sermersooq, Greenland|62.004|-49.635|America/Godthab|paamiut|kommuneqarfik sermersooq greenland gl
Beringovskiy|Chukchi Autonomous Okrug, Russia|63.065|179.307|Asia/Anadyr|beringovskiy|chukchi autonomous okrug russia ru
La Palma|Darién, Panama|8.398|-78.14|America/Panama|la palma|darien panama pa
Tasiilaq|Greenland|65.602|-37.634|America/Godthab|tasiilaq|greenland gl
Paso Rio Mayo|Chubut, Argentina|-45.683|-70.267|America/Argentina/Catamarca|paso rio mayo|chubut argentina ar
Egilsstaðir|Austur-Hérað, Iceland|65.267|-14.395|Atlantic/Reykjavik|egilsstadir|austur herad iceland is
Tom Price|Western Australia, Australia|-22.693|117.793|Australia/Perth|tom price|western australia au
Monticello|Utah, United States of America|37.872|-109.342|America/Denver|monticello|utah united states of america us ut usa
Yamba|New South Wales, Australia|-29.423|153.353|Australia/Sydney|yamba|new south wales australia au
Attawapiskat|Ontario, Canada|52.917|-82.433|America/Toronto|attawapiskat|ontario canada ca
Van Horn|Texas, United States of America|31.042|-104.832|America/Chicago|van horn|texas united states of america us tx usa
Al Bayda|Al Jabal al Akhdar, Libya|32.76|21.62|Africa/Tripoli|al bayda|jabal akhdar libya ly
Tumby Bay|South Australia, Australia|-34.383|136.083|Australia/Adelaide|tumby bay|south australia au
Novy Port|Yamal-Nenets, Russia|67.698|72.928|Asia/Yekaterinburg|novy port|novyy yamal nenets russia ru
Borgarnes|Vesturland, Iceland|64.57|-21.862|Atlantic/Reykjavik|borgarnes|vesturland iceland is
Calais|Maine, United States of America|45.166|-67.242|America/New_York|calais|maine united states of america us me usa
Puerto Villarroel|Cochabamba, Bolivia|-16.87|-64.78|America/La_Paz|puerto villarroel|cochabamba bolivia bo
Mount Barker|Western Australia, Australia|-34.633|117.667|Australia/Perth|mt barker|western australia au
Red Lake|Ontario, Canada|51.034|-93.833|America/Winnipeg|red lake|ontario canada ca
Capitol Hill|Northern Mariana Islands|15.211|145.751|Pacific/Saipan|capitol hill|northern mariana islands mp
Nokaneng|North-West, Botswana|-19.67|22.27|Africa/Gaborone|nokaneng|north west botswana bw
Provideniya|Chukchi Autonomous Okrug, Russia|64.423|-173.226|Asia/Anadyr|provideniya|chukchi autonomous okrug russia ru
Al Jaghbub|Al Butnan, Libya|29.75|24.517|Africa/Tripoli|al jaghbub|butnan libya ly
Nasir|Upper Nile, South Sudan|8.6|33.067|Africa/Juba|nasir|upper nile south sudan ss
Moosonee|Ontario, Canada|51.281|-80.658|America/Toronto|moosonee|ontario canada ca
El Qasr|Al Wadi at Jadid, Egypt|25.7|28.883|Africa/Cairo|el qasr|al wadi at jadid egypt eg
Dillingham|Alaska, United States of America|59.057|-158.48|America/Anchorage|dillingham|alaska united states of america us ak usa
Hofn|Sveitarfélagið Hornafjörður, Iceland|64.272|-15.214|Atlantic/Reykjavik|hofn|sveitarfelagid hornafjordur iceland is
Scottsdale|Tasmania, Australia|-41.149|147.517|Australia/Hobart|scottsdale|tasmania australia au
Omboue|Ogooué-Maritime, Gabon|-1.566|9.25|Africa/Libreville|omboue|ogooue maritime gabon ga
Labutta|Ayeyarwady, Myanmar|16.162|94.701|Asia/Rangoon|labutta|ayeyarwady myanmar mm
Wrangell|Alaska, United States of America|56.471|-132.372|America/Sitka|wrangell|alaska united states of america us ak usa
Queenstown|Tasmania, Australia|-42.083|145.55|Australia/Hobart|queenstown|tasmania australia au
Tofino|British Columbia, Canada|49.152|-125.903|America/Vancouver|tofino|british columbia canada ca
Hudur|Bakool, Somalia|4.183|43.867|Africa/Mogadishu|hudur|xuddur bakool somalia so
Cordova|Alaska, United States of America|60.543|-145.757|America/Anchorage|cordova|alaska united states of america us ak usa
Mato Grosso|Brazil|-15|-59.95|America/Cuiaba|mato grosso|brazil br
Igloolik|Nunavut, Canada|69.257|-81.794|America/Iqaluit|igloolik|nunavut canada ca
Trancas|Tucumán, Argentina|-26.217|-65.283|America/Argentina/Tucuman|trancas|tucuman argentina ar
Inukjuak|Québec, Canada|58.47|-78.136|America/Montreal|inukjuak|quebec canada ca
Little Current|Ontario, Canada|45.967|-81.933|America/Toronto|little current|ontario canada ca
Baker Lake|Nunavut, Canada|64.317|-96.017|America/Rankin_Inlet|baker lake|nunavut canada ca
Chiradzulu|Malawi|-15.7|35.183|Africa/Blantyre|chiradzulu|malawi mw
Matagami|Québec, Canada|49.75|-77.633|America/Montreal|matagami|quebec canada ca
Saint-Georges|Amapá, France|3.91|-51.81|America/Cayenne|st georges|amapa france gf
Pond Inlet|Nunavut, Canada|72.685|-78|America/Iqaluit|pond inlet|nunavut canada ca
Alto Rio Sanguer|Chubut, Argentina|-45.033|-70.833|America/Argentina/Catamarca|alto rio sanguer|chubut argentina ar
Kalbarri|Western Australia, Australia|-27.666|114.167|Australia/Perth|kalbarri|western australia au
Manja|Toliary, Madagascar|-21.433|44.333|Indian/Antananarivo|manja|toliary madagascar mg
Geita|Mwanza, Tanzania|-2.866|32.167|Africa/Dar_es_Salaam|geita|mwanza tanzania tz
Kipili|Rukwa, Tanzania|-7.433|30.6|Africa/Dar_es_Salaam|kipili|rukwa tanzania tz
Sierra Colorado|Río Negro, Argentina|-40.583|-67.8|America/Argentina/Salta|sierra colorado|rio negro argentina ar
Ust Kuyga|Sakha (Yakutia), Russia|70.017|135.6|Asia/Vladivostok|ust kuyga|sakha yakutia russia ru
Eldikan|Sakha (Yakutia), Russia|60.8|135.183|Asia/Khandyga|eldikan|sakha yakutia russia ru
Penola|South Australia, Australia|-37.383|140.817|Australia/Adelaide|penola|south australia au
Chibemba|Huíla, Angola|-15.75|14.08|Africa/Luanda|chibemba|huila angola ao
Tajarhi|Murzuq, Libya|24.37|14.471|Africa/Tripoli|tajarhi|murzuq libya ly
Bu'aale|Jubbada Dhexe, Somalia|1.083|42.583|Africa/Mogadishu|buaale|jubbada dhexe somalia so
Nuqui|Chocó, Colombia|5.685|-77.275|America/Bogota|nuqui|choco colombia co
Dawwah|Ash Sharqiyah, Oman|20.633|58.908|Asia/Muscat|dawwah|ash sharqiyah oman om
Cambridge Bay|Nunavut, Canada|69.117|-105.033|America/Cambridge_Bay|cambridge bay|nunavut canada ca
Alexander Bay|Northern Cape, South Africa|-28.608|16.503|Africa/Johannesburg|alexander bay|northern cape south africa za
Cap-Chat|Québec, Canada|49.1|-66.683|America/Montreal|cap chat|quebec canada ca
Lokhwabe|Kgalagadi, Botswana|-24.17|21.83|Africa/Gaborone|lokhwabe|kgalagadi botswana bw
Totness|Coronie, Suriname|5.89|-56.32|America/Paramaribo|totness|coronie suriname sr
Kumaka|Upper Demerara-Berbice, Guyana|3.9|-58.38|America/Guyana|kumaka|upper demerara berbice guyana gy
Gingin|Western Australia, Australia|-31.35|115.9|Australia/Perth|gingin|western australia au
John Day|Oregon, United States of America|44.417|-118.952|America/Los_Angeles|john day|oregon united states of america us or usa
Ayoun el Atrous|Hodh el Gharbi, Mauritania|16.667|-9.617|Africa/Nouakchott|ayoun el atrous|hodh gharbi mauritania mr
Machinga|Malawi|-14.967|35.517|Africa/Blantyre|machinga|malawi mw
Thessalon|Ontario, Canada|46.25|-83.55|America/Toronto|thessalon|ontario canada ca
Chibia|Huíla, Angola|-15.19|13.69|Africa/Luanda|chibia|huila angola ao
Tsau|North-West, Botswana|-20.16|22.46|Africa/Gaborone|tsau|north west botswana bw
Bella Bella|British Columbia, Canada|52.148|-128.117|America/Vancouver|bella bella|british columbia canada ca
Tombstone|Arizona, United States of America|31.713|-110.067|America/Phoenix|tombstone|arizona united states of america us az usa
Verkhoyansk|Sakha (Yakutia), Russia|67.545|133.385|Asia/Vladivostok|verkhoyansk|sakha yakutia russia ru
Cobalt|Ontario, Canada|47.384|-79.683|America/Toronto|cobalt|ontario canada ca
Peterborough|South Australia, Australia|-32.966|138.833|Australia/Adelaide|peterborough|south australia au
Qasigiannguit|Qaasuitsup Kommunia, Greenland|68.819|-51.179|America/Godthab|qasigiannguit|qaasuitsup kommunia greenland gl
Qardho|Bari, Somalia|9.5|49.166|Africa/Mogadishu|qardho|bari somalia so
Cape Dorset|Nunavut, Canada|64.313|-76.539|America/Iqaluit|cape dorset|nunavut canada ca
Pangnirtung|Nunavut, Canada|66.133|-65.75|America/Pangnirtung|pangnirtung|nunavut canada ca
Dawson City|Yukon, Canada|64.067|-139.417|America/Dawson|dawson city|yukon canada ca
Lubutu|Maniema, Congo (Kinshasa)|-0.733|26.583|Africa/Lubumbashi|lubutu|maniema congo kinshasa cd
Fulacunda|Quinara, Guinea Bissau|11.773|-15.195|Africa/Bissau|fulacunda|quinara guinea bissau gw
Cangamba|Moxico, Angola|-13.7|19.86|Africa/Luanda|cangamba|moxico angola ao
Tarutung|Sumatera Utara, Indonesia|2.017|98.967|Asia/Jakarta|tarutung|sumatera utara indonesia id
Chumikan|Khabarovsk, Russia|54.711|135.315|Asia/Vladivostok|chumikan|khabarovsk russia ru
Kugluktuk|Nunavut, Canada|67.799|-115.125|America/Cambridge_Bay|kugluktuk|nunavut canada ca
Uummannaq|Greenland|70.675|-52.123|America/Godthab|uummannaq|greenland gl
Geraldton|Ontario, Canada|49.717|-86.967|America/Toronto|geraldton|ontario canada ca
Ayan|Khabarovsk, Russia|56.454|138.167|Asia/Vladivostok|ayan|khabarovsk russia ru
Gillam|Manitoba, Canada|56.35|-94.7|America/Winnipeg|gillam|manitoba canada ca
Kuujjuaq|Québec, Canada|58.1|-68.4|America/Montreal|kuujjuaq|quebec canada ca
Villa Rumipal|Córdoba, Argentina|-32.183|-64.483|America/Argentina/Cordoba|villa rumipal|cordoba argentina ar
Ceduna|South Australia, Australia|-32.099|133.662|Australia/Adelaide|ceduna|south australia au
San Vicente del Caguan|Caquetá, Colombia|2.07|-74.64|America/Bogota|san vicente del caguan|caqueta colombia co
Lake Louise|Alberta, Canada|51.434|-116.183|America/Edmonton|lake louise|alberta canada ca
Kuujjuarapik|Québec, Canada|55.281|-77.766|America/Montreal|kuujjuarapik|quebec canada ca
Longyearbyen|Svalbard, Svalbard and Jan Mayen Islands|78.217|15.55|Arctic/Longyearbyen|longyearbyen|svalbard and jan mayen islands sj
Las Lajas|Neuquén, Argentina|-38.516|-70.367|America/Argentina/Salta|las lajas|neuquen argentina ar
Port Denison|Western Australia, Australia|-29.283|114.917|Australia/Perth|port denison|western australia au
Quissico|Inhambane, Mozambique|-24.726|34.766|Africa/Maputo|quissico|inhambane mozambique mz
Halls Creek|Western Australia, Australia|-18.267|127.767|Australia/Perth|halls creek|western australia au
Celeken|Balkan, Turkmenistan|39.436|53.123|Asia/Ashgabat|celeken|balkan turkmenistan tm
Nipigon|Ontario, Canada|49.017|-88.25|America/Nipigon|nipigon|ontario canada ca
Cloncurry|Queensland, Australia|-20.7|140.5|Australia/Brisbane|cloncurry|queensland australia au
San Rafael|Santa Cruz, Bolivia|-16.78|-60.68|America/La_Paz|san rafael|santa cruz bolivia bo
Capitan Pablo Lagerenza|Alto Paraguay, Paraguay|-19.916|-60.783|America/Asuncion|capitan pablo lagerenza|alto paraguay py
Buluko|Nord-Kivu, Congo (Kinshasa)|-0.757|28.528|Africa/Lubumbashi|buluko|nord kivu congo kinshasa cd
Nacunday|Alto Paraná, Paraguay|-26.02|-54.77|America/Asuncion|nacunday|alto parana paraguay py
Winton|Queensland, Australia|-22.4|143.033|Australia/Brisbane|winton|queensland australia au
Oatlands|Tasmania, Australia|-42.3|147.367|Australia/Hobart|oatlands|tasmania australia au
Santo Antonio|Sao Tome and Principe|1.645|7.412|Africa/Sao_Tome|santo antonio|sao tome and principe st
Nain|Newfoundland and Labrador, Canada|56.547|-61.686|America/Goose_Bay|nain|newfoundland and labrador canada ca
Sixaola|Limón, Costa Rica|9.52|-82.62|America/Costa_Rica|sixaola|limon costa rica cr
Los Blancos|Salta, Argentina|-23.6|-62.6|America/Argentina/Salta|los blancos|salta argentina ar
Kaabong|Uganda|3.52|34.12|Africa/Kampala|kaabong|uganda ug
Upernavik|Qaasuitsup Kommunia, Greenland|72.709|-56.142|America/Godthab|upernavik|qaasuitsup kommunia greenland gl
Puerto Acosta|La Paz, Bolivia|-15.5|-69.167|America/La_Paz|puerto acosta|la paz bolivia bo
Mirbat|Dhofar, Oman|16.992|54.692|Asia/Muscat|mirbat|dhofar oman om
Dickson|Taymyr, Russia|73.507|80.545|Asia/Krasnoyarsk|dickson|taymyr russia ru
Gjoa Haven|Nunavut, Canada|68.633|-95.917|America/Cambridge_Bay|gjoa haven|nunavut canada ca
Susques|Jujuy, Argentina|-23.417|-66.483|America/Argentina/Jujuy|susques|jujuy argentina ar
Klyuchi|Kamchatka, Russia|56.3|160.85|Asia/Kamchatka|klyuchi|kamchatka russia ru
Exmouth|Western Australia, Australia|-21.931|114.123|Australia/Perth|exmouth|western australia au
Talkeetna|Alaska, United States of America|62.324|-150.109|America/Anchorage|talkeetna|alaska united states of america us ak usa
Fort McPherson|Northwest Territories, Canada|67.492|-134.895|America/Yellowknife|ft mcpherson|northwest territories canada ca
Grand Canyon|Arizona, United States of America|36.055|-112.139|America/Phoenix|grand canyon|arizona united states of america us az usa
Barcaldine|Queensland, Australia|-23.566|145.283|Australia/Brisbane|barcaldine|queensland australia au
Argentia|Newfoundland and Labrador, Canada|47.3|-53.99|America/St_Johns|argentia|newfoundland and labrador canada ca
Denali Park|Alaska, United States of America|63.733|-148.914|America/Anchorage|denali park|alaska united states of america us ak usa
Omolon|Chukchi Autonomous Okrug, Russia|65.25|160.5|Asia/Anadyr|omolon|chukchi autonomous okrug russia ru
Fulin|Sichuan, China|29.35|102.717|Asia/Shanghai|fulin|sichuan china cn
Soroti|Uganda|1.71|33.6|Africa/Kampala|soroti|uganda ug
Wagin|Western Australia, Australia|-33.3|117.35|Australia/Perth|wagin|western australia au
Wallace|Idaho, United States of America|47.474|-115.927|America/Los_Angeles|wallace|idaho united states of america us id usa
Besalampy|Mahajanga, Madagascar|-16.75|44.483|Indian/Antananarivo|besalampy|mahajanga madagascar mg
Sica Sica|La Paz, Bolivia|-17.33|-67.73|America/La_Paz|sica sica|la paz bolivia bo
Norseman|Western Australia, Australia|-32.2|121.767|Australia/Perth|norseman|western australia au
Kotlit|Alaska, United States of America|63.035|-163.553|America/Nome|kotlit|alaska united states of america us ak usa
Yelimane|Kayes, Mali|15.134|-10.567|Africa/Bamako|yelimane|kayes mali ml
Cacolo|Lunda Sul, Angola|-10.15|19.26|Africa/Luanda|cacolo|lunda sul angola ao
Juina|Mato Grosso, Brazil|-11.4|-59.5|America/Cuiaba|juina|mato grosso brazil br
General Eugenio Alejandrino Garay|Boquerón, Paraguay|-20.52|-62.21|America/Asuncion|general eugenio alejandrino garay|boqueron paraguay py
Churchill|Manitoba, Canada|58.766|-94.166|America/Winnipeg|churchill|manitoba canada ca
Principe da Beira|Rondônia, Brazil|-12.417|-64.417|America/Porto_Velho|principe da beira|rondonia brazil br
Jaque|Darién, Panama|7.519|-78.166|America/Panama|jaque|darien panama pa
Skagway|Alaska, United States of America|59.458|-135.314|America/Juneau|skagway|alaska united states of america us ak usa
Cuevo|Santa Cruz, Bolivia|-20.45|-63.53|America/La_Paz|cuevo|santa cruz bolivia bo
Govorovo|Sakha (Yakutia), Russia|70.211|125.993|Asia/Yakutsk|govorovo|sakha yakutia russia ru
Tarapoto|San Martín, Peru|-6.51|-76.48|America/Lima|tarapoto|san martin peru pe
Dirj|Ghadamis, Libya|30.168|10.457|Africa/Tripoli|dirj|ghadamis libya ly
Yulara|Northern Territory, Australia|-25.241|130.989|Australia/Darwin|yulara|northern territory australia au
Ouyen|Victoria, Australia|-35.066|142.317|Australia/Melbourne|ouyen|victoria australia au
Tuktoyaktuk|Northwest Territories, Canada|69.455|-133.049|America/Yellowknife|tuktoyaktuk|northwest territories canada ca
Chelyuskin|Taymyr, Russia|77.717|104.25|Asia/Krasnoyarsk|chelyuskin|taymyr russia ru
Iracoubo|Guinaa, France|5.48|-53.22|America/Cayenne|iracoubo|guinaa france gf
Repulse Bay|Nunavut, Canada|66.529|-86.283|America/Rankin_Inlet|repulse bay|nunavut canada ca
Hoskins|West New Britain, Papua New Guinea|-5.475|150.41|Pacific/Port_Moresby|hoskins|west new britain papua guinea pg
Shamattawa|Manitoba, Canada|55.85|-92.083|America/Winnipeg|shamattawa|manitoba canada ca
San Juan de Nicaragua|Nicaragua, Nicaragua|10.92|-83.7|America/Managua|san juan de nicaragua|ni
Luanza|Katanga, Congo (Kinshasa)|-8.7|28.7|Africa/Lubumbashi|luanza|katanga congo kinshasa cd
Baddeck|Nova Scotia, Canada|46.1|-60.754|America/Halifax|baddeck|nova scotia canada ca
Meningie|South Australia, Australia|-35.7|139.333|Australia/Adelaide|meningie|south australia au
Coral Harbour|Nunavut, Canada|64.154|-83.177|America/Coral_Harbour|coral harbour|nunavut canada ca
Fort Yukon|Alaska, United States of America|66.565|-145.274|America/Anchorage|ft yukon|alaska united states of america us ak usa
Selawik|Alaska, United States of America|66.604|-160.009|America/Anchorage|selawik|alaska united states of america us ak usa
Vatican City|Lazio, Vatican (Holy Sea)|41.9|12.448|Europe/Rome|vatican city|lazio holy sea va
Georgetown|Queensland, Australia|-18.3|143.533|Australia/Brisbane|georgetown|queensland australia au
La Scie|Newfoundland and Labrador, Canada|49.967|-55.583|America/St_Johns|la scie|newfoundland and labrador canada ca
Nyimba|Eastern, Zambia|-14.55|30.81|Africa/Lusaka|nyimba|eastern zambia zm
Watson Lake|Yukon, Canada|60.117|-128.8|America/Whitehorse|watson lake|yukon canada ca
Calulo|Cuanza Sul, Angola|-10|14.9|Africa/Luanda|calulo|cuanza sul angola ao
Bavaro|La Altagracia, Dominican Republic|18.717|-68.45|America/Santo_Domingo|bavaro|la altagracia dominican republic do
Uelen|Chukchi Autonomous Okrug, Russia|66.154|-169.811|Asia/Anadyr|uelen|chukchi autonomous okrug russia ru
Taloyoak|Nunavut, Canada|69.533|-93.533|America/Cambridge_Bay|taloyoak|nunavut canada ca
Mohembo|North-West, Botswana|-18.3|21.8|Africa/Gaborone|mohembo|north west botswana bw
Mountain Village|Alaska, United States of America|62.086|-163.729|America/Nome|mountain village|alaska united states of america us ak usa
Altata|Sinaloa, Mexico|24.636|-107.916|America/Mazatlan|altata|sinaloa mexico mx
Yerema|Irkutsk, Russia|60.381|107.779|Asia/Irkutsk|yerema|irkutsk russia ru
Comallo|Río Negro, Argentina|-41.033|-70.267|America/Argentina/Salta|comallo|rio negro argentina ar
Unalakleet|Alaska, United States of America|63.873|-160.788|America/Anchorage|unalakleet|alaska united states of america us ak usa
Wyndham|Western Australia, Australia|-15.374|128.36|Australia/Perth|wyndham|western australia au
Natashquan|Québec, Canada|50.191|-61.811|America/Montreal|natashquan|quebec canada ca
Satadougou|Kayes, Mali|12.617|-11.407|Africa/Bamako|satadougou|kayes mali ml
Rodeo|San Juan, Argentina|-30.216|-69.14|America/Argentina/San_Juan|rodeo|san juan argentina ar
Serebryansk|East Kazakhstan, Kazakhstan|49.7|83.425|Asia/Almaty|serebryansk|east kazakhstan kz
Zhaltyr|Aqmola, Kazakhstan|51.632|69.833|Asia/Almaty|zhaltyr|aqmola kazakhstan kz
Pannawonica|Western Australia, Australia|-21.637|116.325|Australia/Perth|pannawonica|western australia au
Buchans|Newfoundland and Labrador, Canada|48.817|-56.867|America/St_Johns|buchans|newfoundland and labrador canada ca
Gambell|Alaska, United States of America|63.78|-171.731|America/Nome|gambell|alaska united states of america us ak usa
Linxi|Nei Mongol, China|43.517|118.033|Asia/Shanghai|linxi|nei mongol china cn
Sand Point|Alaska, United States of America|55.34|-160.497|America/Anchorage|sand point|alaska united states of america us ak usa
Djanet|Illizi, Algeria|24.553|9.482|Africa/Algiers|djanet|illizi algeria dz
Lavrentiya|Chukchi Autonomous Okrug, Russia|65.583|-171.025|Asia/Anadyr|lavrentiya|chukchi autonomous okrug russia ru
Meekatharra|Western Australia, Australia|-26.6|118.483|Australia/Perth|meekatharra|western australia au
Hall Beach|Nunavut, Canada|68.767|-81.236|America/Iqaluit|hall beach|nunavut canada ca
Norman Wells|Northwest Territories, Canada|65.284|-126.85|America/Yellowknife|norman wells|northwest territories canada ca
Ravensthorpe|Western Australia, Australia|-33.583|120.033|Australia/Perth|ravensthorpe|western australia au
Kimba|South Australia, Australia|-33.15|136.433|Australia/Adelaide|kimba|south australia au
Massangena|Gaza, Mozambique|-21.537|32.956|Africa/Maputo|massangena|gaza mozambique mz
Calatrava|Litoral, Equatorial Guinea|1.116|9.419|Africa/Malabo|calatrava|litoral equatorial guinea gq
Hooper Bay|Alaska, United States of America|61.531|-166.097|America/Nome|hooper bay|alaska united states of america us ak usa
Streaky Bay|South Australia, Australia|-32.812|134.215|Australia/Adelaide|streaky bay|south australia au
Las Plumas|Chubut, Argentina|-43.416|-67.25|America/Argentina/Catamarca|las plumas|chubut argentina ar
Arctic Bay|Nunavut, Canada|73.033|-85.167|America/Rankin_Inlet|arctic bay|nunavut canada ca
Dibaya|Kasaï-Occidental, Congo (Kinshasa)|-6.51|22.87|Africa/Lubumbashi|dibaya|kasai occidental congo kinshasa cd
Panda|Inhambane, Mozambique|-24.063|34.73|Africa/Maputo|panda|inhambane mozambique mz
McMurdo Station|Antarctica|-77.732|166.869|Antarctica/McMurdo|mcmurdo station|antarctica aq
Tunduru|Ruvuma, Tanzania|-11.09|37.37|Africa/Dar_es_Salaam|tunduru|ruvuma tanzania tz
Ype Jhu|Canindeyú, Paraguay|-23.91|-55.46|America/Asuncion|ype jhu|canindeyu paraguay py
Fort Good Hope|Northwest Territories, Canada|66.267|-128.633|America/Yellowknife|ft good hope|northwest territories canada ca
Big Delta|Alaska, United States of America|64.153|-145.842|America/Anchorage|big delta|alaska united states of america us ak usa
Mingan|Québec, Canada|50.302|-64.017|America/Montreal|mingan|quebec canada ca
Tinogasta|Catamarca, Argentina|-28.067|-67.567|America/Argentina/Catamarca|tinogasta|catamarca argentina ar
Onslow|Western Australia, Australia|-21.658|115.096|Australia/Perth|onslow|western australia au
Sabaya|Oruro, Bolivia|-19.016|-68.383|America/La_Paz|sabaya|oruro bolivia bo
Mikhalkino|Koryak, Russia|69.424|161.481|Asia/Srednekolymsk|mikhalkino|koryak russia ru
Ubomba|KwaZulu-Natal, South Africa|-27.566|32.083|Africa/Johannesburg|ubomba|kwazulu natal south africa za
Quilpie|Queensland, Australia|-26.617|144.25|Australia/Brisbane|quilpie|queensland australia au
Gastre|Chubut, Argentina|-42.283|-69.233|America/Argentina/Catamarca|gastre|chubut argentina ar
Kangerlussuaq|Qeqqata Kommunia, Greenland|67.014|-50.71|America/Godthab|kangerlussuaq|qeqqata kommunia greenland gl
Chiramba|Sofala, Mozambique|-16.892|34.656|Africa/Maputo|chiramba|sofala mozambique mz
Llica|Potosí, Bolivia|-19.85|-68.25|America/La_Paz|llica|potosi bolivia bo
Lata|Temotu, Solomon Islands|-10.738|165.857|Pacific/Guadalcanal|lata|temotu solomon islands sb
Kangirsuk|Québec, Canada|60.025|-69.999|America/Montreal|kangirsuk|quebec canada ca
Mereeg|Galguduud, Somalia|3.767|47.3|Africa/Mogadishu|mereeg|galguduud somalia so
Mendocino|California, United States of America|39.308|-123.799|America/Los_Angeles|mendocino|california united states of america us ca usa
Sandspit|British Columbia, Canada|53.24|-131.833|America/Vancouver|sandspit|british columbia canada ca
Cowell|South Australia, Australia|-33.683|136.917|Australia/Adelaide|cowell|south australia au
Calucinga|Bié, Angola|-11.32|16.2|Africa/Luanda|calucinga|bie angola ao
Andamooka|South Australia, Australia|-30.431|137.166|Australia/Adelaide|andamooka|south australia au
Punta Prieta|Baja California, Mexico|28.934|-114.167|America/Tijuana|punta prieta|baja california mexico mx
Berens River|Manitoba, Canada|52.367|-97.033|America/Winnipeg|berens river|manitoba canada ca
Fort Smith|Alberta, Canada|60|-111.883|America/Yellowknife|ft smith|alberta canada ca
Caluula|Bari, Somalia|11.967|50.75|Africa/Mogadishu|caluula|bari somalia so
Tournavista|Huánuco, Peru|-8.932|-74.705|America/Lima|tournavista|huanuco peru pe
Pine Creek|Northern Territory, Australia|-13.816|131.817|Australia/Darwin|pine creek|northern territory australia au
Cartwright|Newfoundland and Labrador, Canada|53.701|-57.012|America/Goose_Bay|cartwright|newfoundland and labrador canada ca
Aniak|Alaska, United States of America|61.579|-159.522|America/Anchorage|aniak|alaska united states of america us ak usa
Telsen|Chubut, Argentina|-42.4|-66.95|America/Argentina/Catamarca|telsen|chubut argentina ar
Mys Shmidta|Chukchi Autonomous Okrug, Russia|68.934|-179.5|Asia/Anadyr|mys shmidta|chukchi autonomous okrug russia ru
Oymyakon|Sakha (Yakutia), Russia|0|0|Asia/Ust-Nera|oymyakon|sakha yakutia russia ru
Galena|Alaska, United States of America|64.733|-156.927|America/Anchorage|galena|alaska united states of america us ak usa
Lynn Lake|Manitoba, Canada|56.85|-101.05|America/Winnipeg|lynn lake|manitoba canada ca
Puerto Pinasco|Presidente Hayes, Paraguay|-22.64|-57.79|America/Asuncion|puerto pinasco|presidente hayes paraguay py
Schefferville|Québec, Canada|54.8|-66.817|America/Montreal|schefferville|quebec canada ca
Ittoqqortoormiit|Kommuneqarfik Sermersooq, Greenland|70.483|-21.967|America/Scoresbysund|ittoqqortoormiit|kommuneqarfik sermersooq greenland gl
Chitado|Cunene, Angola|-17.32|13.92|Africa/Luanda|chitado|cunene angola ao
Point Hope|Alaska, United States of America|68.348|-166.808|America/Nome|point hope|alaska united states of america us ak usa
Selibaby|Guidimaka, Mauritania|15.167|-12.183|Africa/Nouakchott|selibaby|guidimaka mauritania mr
Eidsvold|Queensland, Australia|-25.366|151.133|Australia/Brisbane|eidsvold|queensland australia au
Trout River|Newfoundland and Labrador, Canada|49.484|-58.117|America/St_Johns|trout river|newfoundland and labrador canada ca
Woomera|South Australia, Australia|-31.15|136.8|Australia/Adelaide|woomera|south australia au
Holman|Northwest Territories, Canada|70.733|-117.75|America/Yellowknife|holman|northwest territories canada ca
Forteau|Newfoundland and Labrador, Canada|51.45|-56.95|America/St_Johns|forteau|newfoundland and labrador canada ca
Fort Resolution|Northwest Territories, Canada|61.167|-113.683|America/Yellowknife|ft resolution|northwest territories canada ca
Fada|Bet, Chad|17.185|21.59|Africa/Ndjamena|fada|bet chad td
Xangongo|Cunene, Angola|-16.74|14.97|Africa/Luanda|xangongo|cunene angola ao
Dhuusa Mareeb|Galguduud, Somalia|5.742|46.508|Africa/Mogadishu|dhuusa mareeb|galguduud somalia so
Kullorsuaq|Greenland|74.578|-57.225|America/Godthab|kullorsuaq|greenland gl
Wilcannia|New South Wales, Australia|-31.566|143.383|Australia/Sydney|wilcannia|new south wales australia au
Hopedale|Newfoundland and Labrador, Canada|55.45|-60.217|America/Goose_Bay|hopedale|newfoundland and labrador canada ca
Qaanaaq|Qaasuitsup Kommunia, Greenland|77.483|-69.332|America/Thule|qaanaaq|qaasuitsup kommunia greenland gl
Pukatawagan|Manitoba, Canada|55.733|-101.317|America/Winnipeg|pukatawagan|manitoba canada ca
Cuangar|Kavango, Namibia|-17.61|18.62|Africa/Luanda|cuangar|kavango namibia na
Mount Magnet|Western Australia, Australia|-28.066|117.817|Australia/Perth|mt magnet|western australia au
Hughenden|Queensland, Australia|-20.85|144.2|Australia/Brisbane|hughenden|queensland australia au
Tsavo|Coast, Kenya|-2.983|38.467|Africa/Nairobi|tsavo|coast kenya ke
Sherlovaya Gora|Chita, Russia|50.531|116.301|Asia/Chita|sherlovaya gora|chita russia ru
Comondante Luis Piedrabuena|Santa Cruz, Argentina|-49.975|-68.903|America/Argentina/Rio_Gallegos|comondante luis piedrabuena|santa cruz argentina ar
Yakossi|Mbomou, Central African Republic|5.617|23.317|Africa/Bangui|yakossi|mbomou central african republic cf
Boulia|Queensland, Australia|-22.9|139.9|Australia/Brisbane|boulia|queensland australia au
Korf|Kamchatka, Russia|60.332|165.818|Asia/Kamchatka|korf|kamchatka russia ru
Trepassey|Newfoundland and Labrador, Canada|46.737|-53.363|America/St_Johns|trepassey|newfoundland and labrador canada ca
Nizhneyansk|Sakha (Yakutia), Russia|71.433|136.067|Asia/Vladivostok|nizhneyansk|sakha yakutia russia ru
Déline|Northwest Territories, Canada|65.183|-123.417|America/Yellowknife|deline|northwest territories canada ca
Espungabera|Manica, Mozambique|-20.45|32.77|Africa/Maputo|espungabera|manica mozambique mz
Kimmirut|Nunavut, Canada|62.85|-69.883|America/Iqaluit|kimmirut|nunavut canada ca
Hydaburg|Alaska, United States of America|55.214|-132.801|America/Sitka|hydaburg|alaska united states of america us ak usa
Chonchi|Los Lagos, Chile|-42.61|-73.81|America/Santiago|chonchi|los lagos chile cl
Toconao|Antofagasta, Chile|-23.183|-68.017|America/Santiago|toconao|antofagasta chile cl
Chesterfield Inlet|Nunavut, Canada|63.338|-90.7|America/Rankin_Inlet|chesterfield inlet|nunavut canada ca
Kivalina|Alaska, United States of America|67.731|-164.486|America/Nome|kivalina|alaska united states of america us ak usa
Moroto|Uganda|2.54|34.64|Africa/Kampala|moroto|uganda ug
Akjoujt|Inchiri, Mauritania|19.747|-14.391|Africa/Nouakchott|akjoujt|inchiri mauritania mr
Hoonah|Alaska, United States of America|58.115|-135.439|America/Juneau|hoonah|alaska united states of america us ak usa
Rio Verde|Magallanes y Antártica Chilena, Chile|-52.65|-71.467|America/Punta_Arenas|rio verde|magallanes y antartica chilena chile cl
Kaltukatjara|Northern Territory, Australia|-25.788|128.997|Australia/Perth|kaltukatjara|northern territory australia au
Lethem|Upper Demerara-Berbice, Guyana|3.39|-59.8|America/Guyana|lethem|upper demerara berbice guyana gy
Tununak|Alaska, United States of America|60.585|-165.256|America/Nome|tununak|alaska united states of america us ak usa
Tmassah|Murzuq, Libya|26.367|15.8|Africa/Tripoli|tmassah|murzuq libya ly
Bir Lehlou|Western Sahara|26.119|-9.653|Africa/El_Aaiun|bir lehlou|western sahara eh
Eastmain|Québec, Canada|52.233|-78.517|America/Montreal|eastmain|quebec canada ca
Laverton|Western Australia, Australia|-28.627|122.404|Australia/Perth|laverton|western australia au
Manyoni|Singida, Tanzania|-5.78|34.9|Africa/Dar_es_Salaam|manyoni|singida tanzania tz
Basse-terre|Guadeloupe, France|16.23|-61.44|America/Guadeloupe|basse terre|guadeloupe france gp
Dease Lake|British Columbia, Canada|58.45|-130.033|America/Vancouver|dease lake|british columbia canada ca
Bugrino|Nenets, Russia|68.808|49.304|Europe/Moscow|bugrino|nenets russia ru
Shoyna|Nenets, Russia|67.867|44.133|Europe/Moscow|shoyna|nenets russia ru
Umm al Abid|Sabha, Libya|27.517|15.033|Africa/Tripoli|umm al abid|sabha libya ly
Cazombo|Moxico, Angola|-11.89|22.9|Africa/Luanda|cazombo|moxico angola ao
Put Lenina|Sakha (Yakutia), Russia|68.517|107.8|Asia/Yakutsk|put lenina|sakha yakutia russia ru
Enurmino|Chukchi Autonomous Okrug, Russia|66.95|-171.817|Asia/Anadyr|enurmino|chukchi autonomous okrug russia ru
Richmond|Queensland, Australia|-20.716|143.133|Australia/Brisbane|richmond|queensland australia au
Paulatuk|Northwest Territories, Canada|69.383|-123.983|America/Yellowknife|paulatuk|northwest territories canada ca
Yaupi|Morona Santiago, Ecuador|-2.854|-77.936|America/Guayaquil|yaupi|morona santiago ecuador ec
King Salmon|Alaska, United States of America|58.689|-156.661|America/Anchorage|king salmon|alaska united states of america us ak usa
Tanana|Alaska, United States of America|65.172|-152.079|America/Anchorage|tanana|alaska united states of america us ak usa
Ikela|Équateur, Congo (Kinshasa)|-1.183|23.267|Africa/Kinshasa|ikela|equateur congo kinshasa cd
Kulusuk|Kommuneqarfik Sermersooq, Greenland|65.567|-37.183|America/Godthab|kulusuk|kommuneqarfik sermersooq greenland gl
Chevery|Québec, Canada|50.481|-59.61|America/Blanc-Sablon|chevery|quebec canada ca
Birdsville|Queensland, Australia|-25.9|139.367|Australia/Brisbane|birdsville|queensland australia au
Fort Simpson|Northwest Territories, Canada|61.85|-121.333|America/Yellowknife|ft simpson|northwest territories canada ca
Amderma|Nenets, Russia|69.763|61.668|Europe/Moscow|amderma|nenets russia ru
Brochet|Manitoba, Canada|57.883|-101.667|America/Winnipeg|brochet|manitoba canada ca
Cat Lake|Ontario, Canada|51.717|-91.8|America/Winnipeg|cat lake|ontario canada ca
Gubkin|Belgorod, Russia|51.274|37.384|Europe/Moscow|gubkin|belgorod russia ru
Radisson|Québec, Canada|53.784|-77.617|America/Montreal|radisson|quebec canada ca
Ivanhoe|New South Wales, Australia|-32.9|144.3|Australia/Sydney|ivanhoe|new south wales australia au
Port-Menier|Québec, Canada|49.823|-64.348|America/Montreal|port menier|quebec canada ca
Morawa|Western Australia, Australia|-29.216|116|Australia/Perth|morawa|western australia au
Ambler|Alaska, United States of America|67.086|-157.851|America/Anchorage|ambler|alaska united states of america us ak usa
Shishmaref|Alaska, United States of America|66.257|-166.072|America/Nome|shishmaref|alaska united states of america us ak usa
Koyuk|Alaska, United States of America|64.94|-161.157|America/Anchorage|koyuk|alaska united states of america us ak usa
Quinhagak|Alaska, United States of America|59.749|-161.916|America/Anchorage|quinhagak|alaska united states of america us ak usa
Tasiusaq|Greenland|73.369|-56.06|America/Godthab|tasiusaq|greenland gl
Theodore|Queensland, Australia|-24.949|150.083|Australia/Brisbane|theodore|queensland australia au
Timbedra|Hodh ech Chargui, Mauritania|16.25|-8.167|Africa/Nouakchott|timbedra|hodh ech chargui mauritania mr
Nimule|East Equatoria, South Sudan|3.6|32.05|Africa/Juba|nimule|east equatoria south sudan ss
Kenge|Bandundu, Congo (Kinshasa)|-4.83|16.9|Africa/Kinshasa|kenge|bandundu congo kinshasa cd
Resolute|Nunavut, Canada|74.683|-94.9|America/Resolute|resolute|nunavut canada ca
Adelaide River|Northern Territory, Australia|-13.25|131.1|Australia/Darwin|adelaide river|northern territory australia au
Togiak|Alaska, United States of America|59.07|-160.378|America/Anchorage|togiak|alaska united states of america us ak usa
Kanyato|Kigoma, Tanzania|-4.457|30.261|Africa/Dar_es_Salaam|kanyato|kigoma tanzania tz
Abau|Central, Papua New Guinea|-10.043|148.565|Pacific/Port_Moresby|abau|central papua new guinea pg
Goodnews Bay|Alaska, United States of America|59.121|-161.587|America/Anchorage|goodnews bay|alaska united states of america us ak usa
Leonara|Western Australia, Australia|-28.882|121.328|Australia/Perth|leonara|western australia au
St. Anthony|Newfoundland and Labrador, Canada|51.384|-55.6|America/St_Johns|st anthony|newfoundland and labrador canada ca
Cantwell|Alaska, United States of America|63.392|-148.951|America/Anchorage|cantwell|alaska united states of america us ak usa
Gingoog|Misamis Oriental, Philippines|8.83|125.13|Asia/Manila|gingoog|misamis oriental philippines ph
I-n-Amenas|Illizi, Algeria|28.05|9.55|Africa/Algiers|i n amenas|illizi algeria dz
Kingston South East|South Australia, Australia|-36.833|139.85|Australia/Adelaide|kingston south east|australia au
Zouar|Bet, Chad|20.459|16.528|Africa/Ndjamena|zouar|bet chad td
Nuussuaq|Qaasuitsup Kommunia, Greenland|74.121|-57.067|America/Godthab|nuussuaq|qaasuitsup kommunia greenland gl
Thargomindah|Queensland, Australia|-28|143.817|Australia/Brisbane|thargomindah|queensland australia au
Mapai|Gaza, Mozambique|-22.843|31.963|Africa/Maputo|mapai|gaza mozambique mz
Atqasuk|Alaska, United States of America|70.469|-157.396|America/Anchorage|atqasuk|alaska united states of america us ak usa
Meander River|Alberta, Canada|59.033|-117.683|America/Edmonton|meander river|alberta canada ca
Charana|La Paz, Bolivia|-17.6|-69.467|America/La_Paz|charana|la paz bolivia bo
Port Hope Simpson|Newfoundland and Labrador, Canada|52.533|-56.3|America/St_Johns|port hope simpson|newfoundland and labrador canada ca
Kalima|Maniema, Congo (Kinshasa)|-2.51|26.43|Africa/Lubumbashi|kalima|maniema congo kinshasa cd
Kangersuatsiaq|Greenland|72.38|-55.549|America/Godthab|kangersuatsiaq|greenland gl
Three Springs|Western Australia, Australia|-29.533|115.75|Australia/Perth|three springs|western australia au
Kaltag|Alaska, United States of America|64.327|-158.722|America/Anchorage|kaltag|alaska united states of america us ak usa
Sayhut|Al Mahrah, Yemen|15.211|51.245|Asia/Aden|sayhut|al mahrah yemen ye
Southern Cross|Western Australia, Australia|-31.216|119.317|Australia/Perth|southern cross|western australia au
Camooweal|Queensland, Australia|-19.917|138.117|Australia/Brisbane|camooweal|queensland australia au
Burketown|Queensland, Australia|-17.716|139.567|Australia/Brisbane|burketown|queensland australia au
Quipungo|Huíla, Angola|-14.83|14.55|Africa/Luanda|quipungo|huila angola ao
Oxford House|Manitoba, Canada|54.95|-95.267|America/Winnipeg|oxford house|manitoba canada ca
Bicheno|Tasmania, Australia|-41.878|148.289|Australia/Hobart|bicheno|tasmania australia au
Lusanga|Bandundu, Congo (Kinshasa)|-5.583|16.517|Africa/Kinshasa|lusanga|bandundu congo kinshasa cd
Vilanculos|Inhambane, Mozambique|-22|35.317|Africa/Maputo|vilanculos|inhambane mozambique mz
Whittier|Alaska, United States of America|60.784|-148.678|America/Anchorage|whittier|alaska united states of america us ak usa
Hurdiyo|Bari, Somalia|10.582|51.123|Africa/Mogadishu|hurdiyo|bari somalia so
Tsiigehtchic|Northwest Territories, Canada|67.433|-133.75|America/Yellowknife|tsiigehtchic|northwest territories canada ca
Villa O'Higgins|Santa Cruz, Chile|-48.468|-72.56|America/Coyhaique|villa ohiggins|santa cruz chile cl
Androka|Toliary, Madagascar|-25.022|44.075|Indian/Antananarivo|androka|toliary madagascar mg
Wainwright|Alaska, United States of America|70.637|-160.038|America/Anchorage|wainwright|alaska united states of america us ak usa
Karumba|Queensland, Australia|-17.483|140.833|Australia/Brisbane|karumba|queensland australia au
Vikhorevka|Irkutsk, Russia|56.093|101.243|Asia/Irkutsk|vikhorevka|irkutsk russia ru
Newhalen|Alaska, United States of America|59.72|-154.897|America/Anchorage|newhalen|alaska united states of america us ak usa
Windorah|Queensland, Australia|-25.433|142.65|Australia/Brisbane|windorah|queensland australia au
Al Qunfudhah|Makkah, Saudi Arabia|19.126|41.079|Asia/Riyadh|al qunfudhah|makkah saudi arabia sa
Ivugivik|Québec, Canada|62.417|-77.9|America/Montreal|ivugivik|quebec canada ca
Cold Bay|Alaska, United States of America|55.2|-162.715|America/Nome|cold bay|alaska united states of america us ak usa
Esperanza Station|Antarctica|-63.375|-57.026|America/Argentina/Ushuaia|esperanza station|antarctica aq
Stony Rapids|Saskatchewan, Canada|59.267|-105.833|America/Regina|stony rapids|saskatchewan canada ca
Kobuk|Alaska, United States of America|66.907|-156.881|America/Anchorage|kobuk|alaska united states of america us ak usa
Luiana|Cuando Cubango, Angola|-17.37|23|Africa/Luanda|luiana|cuando cubango angola ao
La Esmeralda|Amazonas, Venezuela|3.174|-65.547|America/Caracas|la esmeralda|amazonas venezuela ve
Cuito Caunavale|Cuando Cubango, Angola|-15.16|19.17|Africa/Luanda|cuito caunavale|cuando cubango angola ao
Bafwasende|Orientale, Congo (Kinshasa)|1.084|27.267|Africa/Lubumbashi|bafwasende|orientale congo kinshasa cd
Progress|Amur, Russia|49.75|129.617|Asia/Yakutsk|progress|amur russia ru
Narsarsuaq|Kommune Kujalleq, Greenland|61.167|-45.417|America/Godthab|narsarsuaq|kommune kujalleq greenland gl
Bedourie|Queensland, Australia|-24.35|139.467|Australia/Brisbane|bedourie|queensland australia au
Telukbutun|Kepulauan Riau, Indonesia|4.217|108.2|Asia/Jakarta|telukbutun|kepulauan riau indonesia id
McGrath|Alaska, United States of America|62.957|-155.596|America/Anchorage|mcgrath|alaska united states of america us ak usa
Tanacross|Alaska, United States of America|63.386|-143.346|America/Anchorage|tanacross|alaska united states of america us ak usa
Bifoum|Moyen-Ogooué, Gabon|-0.333|10.383|Africa/Libreville|bifoum|moyen ogooue gabon ga
Casey Station|Antarctica|-66.286|110.536|Antarctica/Casey|casey station|antarctica aq
Amundsen–Scott South Pole Station|Antarctica|-89.983|139.267|Antarctica/McMurdo|amundsen scott south pole station|antarctica aq
Fort Severn|Ontario, Canada|55.983|-87.65|America/Toronto|ft severn|ontario canada ca
Rigolet|Newfoundland and Labrador, Canada|54.177|-58.447|America/Goose_Bay|rigolet|newfoundland and labrador canada ca
Lansdowne House|Ontario, Canada|52.217|-87.883|America/Toronto|lansdowne house|ontario canada ca
Gulkana|Alaska, United States of America|62.271|-145.382|America/Anchorage|gulkana|alaska united states of america us ak usa
Chignik|Alaska, United States of America|56.296|-158.402|America/Anchorage|chignik|alaska united states of america us ak usa
Base Presidente Montalva|Antarctica|-62.183|-58.908|America/Punta_Arenas|base presidente montalva|teniente rodolfo marsh station antarctica aq
Mirny Station|Antarctica|-66.576|93.006|Antarctica/Vostok|mirny station|antarctica aq
Perryville|Alaska, United States of America|55.919|-159.151|America/Anchorage|perryville|alaska united states of america us ak usa
Yakutat|Alaska, United States of America|59.547|-139.727|America/Yakutat|yakutat|alaska united states of america us ak usa
Sharbaqty|Pavlodar, Kazakhstan|52.5|78.15|Asia/Almaty|sharbaqty|pavlodar kazakhstan kz
Salluit|Québec, Canada|62.183|-75.66|America/Montreal|salluit|quebec canada ca
Eagle|Alaska, United States of America|64.788|-141.2|America/Anchorage|eagle|alaska united states of america us ak usa
Marambio Station|Antarctica|-64.233|-56.65|America/Argentina/Ushuaia|marambio station|vicecomodoro antarctica aq
Lutselke|Northwest Territories, Canada|62.4|-110.733|America/Yellowknife|lutselke|northwest territories canada ca
Port Heiden|Alaska, United States of America|56.949|-158.627|America/Anchorage|port heiden|alaska united states of america us ak usa
Koyukuk|Alaska, United States of America|64.88|-157.701|America/Anchorage|koyukuk|alaska united states of america us ak usa
Kaktovik|Alaska, United States of America|70.088|-143.603|America/Anchorage|kaktovik|alaska united states of america us ak usa
Mucusso|Cuando Cubango, Angola|-18.02|21.43|Africa/Luanda|mucusso|cuando cubango angola ao
El Agheila|Ajdabiya, Libya|30.257|19.2|Africa/Tripoli|el agheila|ajdabiya libya ly
Lemsid|Laâyoune - Boujdour - Sakia El Hamra, Morocco|26.548|-13.848|Africa/El_Aaiun|lemsid|laayoune boujdour sakia el hamra morocco ma
Vorontsovo|Taymyr, Russia|71.698|83.564|Asia/Krasnoyarsk|vorontsovo|taymyr russia ru
Emmonak|Alaska, United States of America|62.777|-164.523|America/Nome|emmonak|alaska united states of america us ak usa
Circle|Alaska, United States of America|65.826|-144.061|America/Anchorage|circle|alaska united states of america us ak usa
Grytviken|South Georgia and the Islands|-54.281|-36.508|Atlantic/South_Georgia|grytviken|south georgia and the islands gs
Mekoryuk|Alaska, United States of America|60.389|-166.19|America/Nome|mekoryuk|alaska united states of america us ak usa
Wales|Alaska, United States of America|65.61|-168.088|America/Nome|wales|alaska united states of america us ak usa
Alert|Nunavut, Canada|82.483|-62.25|America/Pangnirtung|alert|nunavut canada ca
Allakaket|Alaska, United States of America|66.565|-152.645|America/Anchorage|allakaket|alaska united states of america us ak usa
Karluk|Alaska, United States of America|57.572|-154.455|America/Anchorage|karluk|alaska united states of america us ak usa
Burylbaytal|Zhambyl, Kazakhstan|44.939|74.03|Asia/Almaty|burylbaytal|zhambyl kazakhstan kz
Fox Bay|Falkland Islands|-51.951|-60.087|Atlantic/Stanley|fox bay|falkland islands fk
Uranium City|Saskatchewan, Canada|59.567|-108.617|America/Regina|uranium city|saskatchewan canada ca
Teller|Alaska, United States of America|65.264|-166.361|America/Nome|teller|alaska united states of america us ak usa
Hughes|Alaska, United States of America|66.049|-154.255|America/Anchorage|hughes|alaska united states of america us ak usa
Rothera Station|Antarctica|-67.565|-68.124|Antarctica/Rothera|rothera station|antarctica aq
Dumont d'Urville Station|Antarctica|-66.775|139.964|Antarctica/DumontDUrville|dumont durville station|antarctica aq
Churchill Falls|Newfoundland and Labrador, Canada|53.526|-63.981|America/Goose_Bay|churchill falls|newfoundland and labrador canada ca
Ituni|Upper Takutu-Upper Essequibo, Guyana|5.43|-58.25|America/Guyana|ituni|upper takutu essequibo guyana gy
Nyac|Alaska, United States of America|61.004|-159.94|America/Anchorage|nyac|alaska united states of america us ak usa
Nenana|Alaska, United States of America|64.564|-149.093|America/Anchorage|nenana|alaska united states of america us ak usa
Burwash Landing|Yukon, Canada|61.35|-139|America/Whitehorse|burwash landing|yukon canada ca
Piso Firme|Santa Cruz, Bolivia|-13.683|-61.867|America/La_Paz|piso firme|santa cruz bolivia bo
Pilot Point|Alaska, United States of America|57.565|-157.569|America/Anchorage|pilot point|alaska united states of america us ak usa
Savissivik|Greenland|76.019|-65.112|America/Thule|savissivik|greenland gl
Atka|Alaska, United States of America|52.196|-174.2|America/Adak|atka|alaska united states of america us ak usa
Zucchelli Station|Antarctica|-74.619|164.219|Antarctica/McMurdo|zucchelli station|terra nova bay antarctica aq
Belgrano Station|Antarctica|-77.866|-34.617|Antarctica/Rothera|belgrano station|general antarctica aq
Nyingchi|Xizang, China|29.533|94.417|Asia/Shanghai|nyingchi|xizang china cn
Mukhomornoye|Chukchi Autonomous Okrug, Russia|66.417|173.333|Asia/Anadyr|mukhomornoye|chukchi autonomous okrug russia ru
King Sejong Station|Antarctica|-62.225|-58.772|America/Punta_Arenas|king sejong station|antarctica aq
Showa Station|Antarctica|-69.03|39.746|Antarctica/Syowa|showa station|antarctica aq
Kingoonya|South Australia, Australia|-30.9|135.3|Australia/Adelaide|kingoonya|south australia au
Dulan|Gansu, China|36.167|98.267|Asia/Shanghai|dulan|gansu china cn
As Sidr|Surt, Libya|30.67|18.267|Africa/Tripoli|as sidr|surt libya ly
Scott Base|Antarctica|-77.847|166.749|Antarctica/McMurdo|scott base|antarctica aq
Davis Station|Antarctica|-68.778|78.141|Antarctica/Davis|davis station|antarctica aq
Halley Station|Antarctica|-76.092|-26.474|Antarctica/Rothera|halley station|antarctica aq
Zhongshan Station|Antarctica|-69.434|76.339|Antarctica/Mawson|zhongshan station|antarctica aq
Capitan Arturo Prat Station|Antarctica|-62.5|-59.683|America/Punta_Arenas|capitan arturo prat station|antarctica aq
Carlini Station|Antarctica|-62.224|-58.65|America/Punta_Arenas|carlini station|teniente jubany antarctica aq
Mawson Station|Antarctica|-67.615|62.875|Antarctica/Mawson|mawson station|antarctica aq
Neumayer Station III|Antarctica|-70.89|-7.838|Etc/UTC|neumayer station iii|antarctica aq
Nuevo Rocafuerte|Loreto, Peru|-0.933|-75.4|America/Guayaquil|nuevo rocafuerte|loreto peru pe
Novolazarevskaya Station|Antarctica|-71.301|-11.85|Etc/UTC|novolazarevskaya station|antarctica aq
False Pass|Alaska, United States of America|54.851|-163.415|America/Nome|false pass|alaska united states of america us ak usa
Artigas Base|Antarctica|-62.174|-58.864|America/Punta_Arenas|artigas base|antarctica aq
Maitri Station|Antarctica|-70.782|11.73|Antarctica/Troll|maitri station|antarctica aq
Lake Minchumina|Alaska, United States of America|63.883|-152.312|America/Anchorage|lake minchumina|alaska united states of america us ak usa
Palmer Station|Antarctica|-64.762|-64.047|America/Argentina/Ushuaia|palmer station|antarctica aq
Gen. O'Higgins Station|Antarctica|-63.328|-57.89|America/Argentina/Ushuaia|gen ohiggins station|general bernado antarctica aq
Orcadas Station|Antarctica|-60.733|-44.733|America/Argentina/Ushuaia|orcadas station|antarctica aq
Great Wall Station|Antarctica|-62.216|-58.967|America/Punta_Arenas|great wall station|antarctica aq
Troll Station|Antarctica|-72.016|2.533|Antarctica/Troll|troll station|antarctica aq
Lumbala Nguimbo|Moxico, Angola|-14.1|21.44|Africa/Luanda|lumbala nguimbo|moxico angola ao
Red Devil|Alaska, United States of America|61.761|-157.313|America/Anchorage|red devil|alaska united states of america us ak usa
Grise Fiord|Nunavut, Canada|76.442|-82.95|America/Iqaluit|grise fiord|nunavut canada ca
Escudero Base|Antarctica|-62.195|-58.953|America/Punta_Arenas|escudero base|station antarctica aq
Camp Sobral|Antarctica|-81.179|-40.502|America/Argentina/Ushuaia|camp sobral|doctor antarctica aq
Cuya|Tarapacá, Chile|-19.117|-70.133|America/Santiago|cuya|tarapaca chile cl
Kovda|Murmansk, Russia|66.69|32.87|Europe/Moscow|kovda|murmansk russia ru
Vostok|Antarctica|-78.466|106.8|Antarctica/Vostok|vostok|antarctica aq
San Martín Station|Antarctica|-68.116|-67.1|America/Argentina/Ushuaia|san martin station|antarctica aq
Nikolski|Alaska, United States of America|52.938|-168.868|America/Nome|nikolski|alaska united states of america us ak usa
Concordia Research Station|Antarctica|-74.666|124.167|Australia/Perth|concordia research station|antarctica aq
Aboa Station|Antarctica|-75.05|-13.417|Etc/UTC|aboa station|antarctica aq
Wiseman|Alaska, United States of America|67.41|-150.107|America/Anchorage|wiseman|alaska united states of america us ak usa
Newcastle Waters|Northern Territory, Australia|-17.553|133.467|Australia/Darwin|newcastle waters|northern territory australia au
Erldunda|Northern Territory, Australia|-25.233|133.2|Australia/Darwin|erldunda|northern territory australia au
Villa Martin|Potosí, Bolivia|-20.767|-67.783|America/La_Paz|villa martin|potosi bolivia bo
Puerto Heath|La Paz, Bolivia|-12.5|-68.667|America/La_Paz|puerto heath|la paz bolivia bo
Uruara|Pará, Brazil|-3.83|-54.03|America/Santarem|uruara|para brazil br
Island Lake|Manitoba, Canada|53.967|-94.767|America/Winnipeg|island lake|manitoba canada ca
Big Beaver House|Ontario, Canada|52.95|-89.883|America/Winnipeg|big beaver house|ontario canada ca
Lagunas|Tarapacá, Chile|-20.983|-69.683|America/Santiago|lagunas|tarapaca chile cl
Berenice|Al Bahr al Ahmar, Egypt|23.946|35.484|Africa/Cairo|berenice|al bahr ahmar egypt eg
Timmiarmiut|Kommune Kujalleq, Greenland|62.533|-42.217|America/Godthab|timmiarmiut|kommune kujalleq greenland gl
Nord|Nationalparken, Greenland|81.717|-17.8|America/Godthab|nord|nationalparken greenland gl
Zillah|Al Jufrah, Libya|28.55|17.583|Africa/Tripoli|zillah|al jufrah libya ly
Chegga|Tiris Zemmour, Mauritania|25.38|-5.78|Africa/Nouakchott|chegga|tiris zemmour mauritania mr
Magta Lajar|Brakna, Mauritania|17|-13.5|Africa/Nouakchott|magta lajar|brakna mauritania mr
Bir Mogrein|Tiris Zemmour, Mauritania|25.233|-11.583|Africa/Nouakchott|bir mogrein|tiris zemmour mauritania mr
Sierra Mojada|Coahuila, Mexico|27.288|-103.287|America/Matamoros|sierra mojada|coahuila mexico mx
Hodrogo|Dzavhan, Mongolia|48.966|96.783|Asia/Hovd|hodrogo|dzavhan mongolia mn
Dawra|Laâyoune - Boujdour - Sakia El Hamra, Morocco|27.463|-12.992|Africa/El_Aaiun|dawra|laayoune boujdour sakia el hamra morocco ma
Djado|Agadez, Niger|21.015|12.308|Africa/Niamey|djado|agadez niger ne
El Porvenir|Kuna Yala, Panama|9.542|-78.972|America/Panama|el porvenir|kuna yala panama pa
Puca Urco|Loreto, Peru|-2.333|-71.917|America/Lima|puca urco|loreto peru pe
Andoas|Loreto, Peru|-2.902|-76.402|America/Lima|andoas|loreto peru pe
Soldado Bartra|Loreto, Peru|-2.516|-75.767|America/Lima|soldado bartra|loreto peru pe
Gueppi|Loreto, Peru|-0.117|-75.23|America/Lima|gueppi|loreto peru pe
Zvezdnyy|Chukchi Autonomous Okrug, Russia|70.957|-179.59|Asia/Anadyr|zvezdnyy|chukchi autonomous okrug russia ru
Zemlya Bunge|Sakha (Yakutia), Russia|74.898|142.105|Asia/Vladivostok|zemlya bunge|sakha yakutia russia ru
Khorgo|Sakha (Yakutia), Russia|73.483|113.63|Asia/Yakutsk|khorgo|sakha yakutia russia ru
Omchak|Maga Buryatdan, Russia|61.633|147.917|Asia/Magadan|omchak|maga buryatdan russia ru
Pakhachi|Kamchatka, Russia|60.582|169.05|Asia/Kamchatka|pakhachi|kamchatka russia ru
Varnek|Nenets, Russia|69.73|60.064|Europe/Moscow|varnek|nenets russia ru
Peregrebnoye|Khanty-Mansiy, Russia|62.967|65.086|Asia/Yekaterinburg|peregrebnoye|khanty mansiy russia ru
Laryak|Khanty-Mansiy, Russia|61.101|80.251|Asia/Yekaterinburg|laryak|khanty mansiy russia ru
Yessey|Evenk, Russia|68.484|102.167|Asia/Krasnoyarsk|yessey|evenk russia ru
Ulkan|Irkutsk, Russia|55.9|107.783|Asia/Irkutsk|ulkan|irkutsk russia ru
Podkamennaya|Krasnoyarsk, Russia|61.6|90.124|Asia/Krasnoyarsk|podkamennaya|krasnoyarsk russia ru
Agapa|Taymyr, Russia|71.45|89.25|Asia/Krasnoyarsk|agapa|taymyr russia ru
Nyukzha|Amur, Russia|56.531|121.613|Asia/Yakutsk|nyukzha|amur russia ru
Shalaurova|Sakha (Yakutia), Russia|73.22|143.183|Asia/Vladivostok|shalaurova|sakha yakutia russia ru
Tunguskhaya|Sakha (Yakutia), Russia|64.9|125.25|Asia/Yakutsk|tunguskhaya|sakha yakutia russia ru
Natara|Sakha (Yakutia), Russia|68.411|123.925|Asia/Yakutsk|natara|sakha yakutia russia ru
Zhilinda|Sakha (Yakutia), Russia|70.134|114|Asia/Yakutsk|zhilinda|sakha yakutia russia ru
Trofimovsk|Sakha (Yakutia), Russia|72.6|127.034|Asia/Yakutsk|trofimovsk|sakha yakutia russia ru
Tukchi|Khabarovsk, Russia|57.367|139.5|Asia/Vladivostok|tukchi|khabarovsk russia ru
Siglan|Maga Buryatdan, Russia|59.034|152.417|Asia/Magadan|siglan|maga buryatdan russia ru
Karamken|Maga Buryatdan, Russia|60.2|151.167|Asia/Magadan|karamken|maga buryatdan russia ru
Strelka|Maga Buryatdan, Russia|61.867|152.25|Asia/Magadan|strelka|maga buryatdan russia ru
Utkholok|Kamchatka, Russia|57.55|157.233|Asia/Kamchatka|utkholok|kamchatka russia ru
Bol'sheretsk|Kamchatka, Russia|52.439|156.359|Asia/Kamchatka|bolsheretsk|kamchatka russia ru
Il'pyrskiy|Kamchatka, Russia|59.967|164.172|Asia/Kamchatka|ilpyrskiy|kamchatka russia ru
Krasino|Arkhangel'sk, Russia|70.731|54.421|Europe/Moscow|krasino|arkhangelsk russia ru
Matochkin Shar|Arkhangel'sk, Russia|73.27|56.45|Europe/Moscow|matochkin shar|arkhangelsk russia ru
Indiga|Nenets, Russia|67.69|49.017|Europe/Moscow|indiga|nenets russia ru
Gyda|Yamal-Nenets, Russia|70.881|78.466|Asia/Yekaterinburg|gyda|yamal nenets russia ru
Numto|Khanty-Mansiy, Russia|63.667|71.333|Asia/Yekaterinburg|numto|khanty mansiy russia ru
Komsa|Krasnoyarsk, Russia|61.868|89.258|Asia/Krasnoyarsk|komsa|krasnoyarsk russia ru
Starorybnoye|Taymyr, Russia|72.767|104.8|Asia/Krasnoyarsk|starorybnoye|taymyr russia ru
Mikhaylova|Taymyr, Russia|75.095|86.982|Asia/Krasnoyarsk|mikhaylova|taymyr russia ru
Chagda|Sakha (Yakutia), Russia|60.1|133.9|Asia/Khandyga|chagda|sakha yakutia russia ru
Terbyas|Sakha (Yakutia), Russia|64.376|120.547|Asia/Yakutsk|terbyas|sakha yakutia russia ru
Menkere|Sakha (Yakutia), Russia|67.989|123.35|Asia/Yakutsk|menkere|sakha yakutia russia ru
Sagastyr|Sakha (Yakutia), Russia|73.378|126.592|Asia/Yakutsk|sagastyr|sakha yakutia russia ru
Ust Olensk|Sakha (Yakutia), Russia|72.998|119.773|Asia/Yakutsk|ust olensk|sakha yakutia russia ru
Olenek|Sakha (Yakutia), Russia|68.525|112.45|Asia/Yakutsk|olenek|sakha yakutia russia ru
Khakhar|Khabarovsk, Russia|57.667|135.43|Asia/Vladivostok|khakhar|khabarovsk russia ru
Manily|Kamchatka, Russia|62.55|165.3|Asia/Kamchatka|manily|kamchatka russia ru
Rusanovo|Arkhangel'sk, Russia|70.598|56.372|Europe/Moscow|rusanovo|arkhangelsk russia ru
Montana|Alaska, United States of America|62.08|-150.073|America/Anchorage|montana|alaska united states of america us ak usa
Qeqertasuaq|Qaasuitsup Kommunia, Greenland|69.244|-53.565|America/Godthab|qeqertasuaq|qaasuitsup kommunia greenland gl
Wasa Station|Antarctica|-73.05|-13.417|Etc/UTC|wasa station|antarctica aq
Svea Station|Antarctica|-74.583|-11.217|Etc/UTC|svea station|antarctica aq
Signy Research Station|Antarctica|-60.631|-45.601|America/Argentina/Ushuaia|signy research station|island antarctica aq
Elephant Island|Antarctica|-62|-58|America/Argentina/Ushuaia|elephant island|south shetland islands antarctica aq
Peter I Island|Antarctica|-68.833|90.5|Antarctica/Vostok|peter i island|antarctica aq
Agdam|Tovuz, Azerbaijan|40.905|45.556|Asia/Baku|agdam|tovuz azerbaijan az
Ennadai|Nunavut, Canada|61.133|-100.883|America/Rankin_Inlet|ennadai|nunavut canada ca
Nordvik|Taymyr, Russia|74.017|111.51|Asia/Krasnoyarsk|nordvik|taymyr russia ru
Logashkino|Sakha (Yakutia), Russia|70.85|153.9|Asia/Srednekolymsk|logashkino|sakha yakutia russia ru
Ambarchik|Sakha (Yakutia), Russia|69.651|162.334|Asia/Srednekolymsk|ambarchik|sakha yakutia russia ru
Chernobyl|Kyiv, Ukraine|51.389|30.099|Europe/Kyiv|chernobyl|kyiv ukraine ua
Fortin Falcon|Presidente Hayes, Paraguay|-23.05|-59.85|America/Asuncion|fortin falcon|presidente hayes paraguay py
Kavache|Sakha (Yakutia), Russia|70.733|136.217|Asia/Vladivostok|kavache|sakha yakutia russia ru`;
